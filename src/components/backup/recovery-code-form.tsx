import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '@/domain/backup/recovery-code';

interface RecoveryCodeFormProps {
	readonly fileName: string;
	/** The code that has just failed to open the file. */
	readonly rejectedCode?: string;
	readonly onSubmit: (recoveryCode: string) => void;
}

export function RecoveryCodeForm({
	fileName,
	rejectedCode,
	onSubmit,
}: RecoveryCodeFormProps): ReactNode {
	const { t } = useLingui();
	const [text, setText] = useState(rejectedCode ?? '');
	const [malformedText, setMalformedText] = useState<string>();

	function getErrorMessage(): string | undefined {
		if (text === malformedText)
			return t`A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.`;
		if (text === rejectedCode)
			return t`That code doesn’t open this backup. Check each character.`;
		return undefined;
	}

	function submitCode(): void {
		const recoveryCode = parseRecoveryCode(text);
		if (recoveryCode) onSubmit(recoveryCode);
		else setMalformedText(text);
	}

	return (
		<ScrollBody footer={<Button label={t`Open backup`} onPress={submitCode} />}>
			<PageTitle title={t`This backup is locked`} subtitle={fileName} />
			<TextField
				label={t`Recovery code`}
				hint={t`Capitals and hyphens are optional.`}
				value={text}
				errorMessage={getErrorMessage()}
				autoFocus
				autoCapitalize="characters"
				autoCorrect={false}
				multiline
				submitBehavior="blurAndSubmit"
				returnKeyType="done"
				onChangeText={setText}
				onSubmitEditing={submitCode}
			/>
			<Notice
				icon={KeyRound}
			>{t`Tare showed you the code when you turned on automatic backup. If you still have that phone, find it in Settings under Automatic backup.`}</Notice>
		</ScrollBody>
	);
}
