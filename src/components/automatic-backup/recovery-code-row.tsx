import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';

import { RecoveryCodeView } from './recovery-code-view';

interface RecoveryCodeRowProps {
	readonly recoveryCode: string;
}

export function RecoveryCodeRow({ recoveryCode }: RecoveryCodeRowProps): ReactNode {
	const { t } = useLingui();
	const confirmOwner = useConfirmOwner();
	const [isOwnerConfirmed, setIsOwnerConfirmed] = useState(false);
	const confirmAction = useAsyncAction(
		() =>
			confirmOwner({
				title: t`Show your recovery code?`,
				description: t`Anyone who has it and a copy can read your journal.`,
				confirmLabel: t`Show`,
			}).then(setIsOwnerConfirmed),
		t`Couldn’t check that it’s you`,
	);

	return (
		<>
			<ListRow icon={KeyRound} title={t`Recovery code`} onPress={confirmAction.run} />
			<Sheet
				title={t`Recovery code`}
				description={t`Keep it away from this phone and the backup folder.`}
				isOpen={isOwnerConfirmed}
				onClose={() => setIsOwnerConfirmed(false)}
			>
				<RecoveryCodeView recoveryCode={recoveryCode} />
				<Notice
					icon={Info}
				>{t`7-Zip can open a copy with it too. Type it there in capitals, with hyphens between the groups.`}</Notice>
			</Sheet>
		</>
	);
}
