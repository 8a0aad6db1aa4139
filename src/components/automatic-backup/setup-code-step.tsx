import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import {
	type BackupTarget,
	enableAutomaticBackup,
} from '@/services/automatic-backup/automatic-backup-settings';

import { RecoveryCodeView } from './recovery-code-view';

interface SetupCodeStepProps {
	readonly target: BackupTarget;
}

export function SetupCodeStep({ target }: SetupCodeStepProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const [isCodeKept, setIsCodeKept] = useState(false);
	const enableAction = useAsyncAction(
		() => enableAutomaticBackup(services, target),
		t`Couldn’t turn on automatic backup`,
	);

	const footer = (
		<>
			<View className="px-1">
				<ChoiceRow
					role="checkbox"
					title={t`I’ve kept this code`}
					isSelected={isCodeKept}
					onPress={() => setIsCodeKept(!isCodeKept)}
				/>
			</View>
			<Button
				label={t`Turn on`}
				isDisabled={!isCodeKept}
				isPending={enableAction.isPending}
				onPress={enableAction.run}
			/>
		</>
	);
	return (
		<ScrollBody footer={footer}>
			<PageTitle
				title={t`Your recovery code`}
				subtitle={t`You’ll need it to restore on a new phone.`}
			/>
			<Card className="px-3 pt-3 pb-1">
				<RecoveryCodeView recoveryCode={target.recoveryCode} />
			</Card>
			<Notice
				icon={NotebookPen}
			>{t`Write it down or put it in a password manager, away from this phone and the backup folder.`}</Notice>
			<Notice
				icon={KeyRound}
			>{t`Without it nobody can open your copies, and it can’t be reset.`}</Notice>
		</ScrollBody>
	);
}
