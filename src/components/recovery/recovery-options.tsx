import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookCheck from 'lucide-react-native/icons/book-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useApp } from '@/hooks/use-app';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { deleteAccount } from '@/services/app/app';

interface RecoveryOptionsProps {
	readonly isPartlyReadable: boolean;
	readonly onRunOption: (runOption: () => Promise<void>) => void;
	readonly onOpenSalvage: () => void;
	readonly onOpenRestore: () => void;
}

/** The ways to continue that change stored data, each after the owner's confirmation. */
export function RecoveryOptions({
	isPartlyReadable,
	onRunOption,
	onOpenSalvage,
	onOpenRestore,
}: RecoveryOptionsProps): ReactNode {
	const { t } = useLingui();
	const app = useApp();
	const confirmOwner = useConfirmOwner();

	async function confirmStartingOver(): Promise<void> {
		const isConfirmed = await confirmOwner({
			title: t`Erase this journal?`,
			description: t`Every entry, photo and message in Tare is erased from this phone. This can’t be undone.`,
			confirmLabel: t`Erase`,
			isDestructive: true,
		});
		if (isConfirmed) await deleteAccount(app);
	}

	return (
		<Section title={t`If that doesn’t help`}>
			<ListGroup>
				{isPartlyReadable && (
					<ListRow
						icon={BookCheck}
						title={t`Keep what is readable`}
						description={t`See what is affected first`}
						onPress={onOpenSalvage}
					/>
				)}
				<ListRow
					icon={ArchiveRestore}
					title={t`Restore a backup`}
					description={t`Replace this whole journal`}
					onPress={onOpenRestore}
				/>
				<ListRow
					icon={Trash}
					isDestructive
					title={t`Erase and start over`}
					onPress={() => onRunOption(confirmStartingOver)}
				/>
			</ListGroup>
		</Section>
	);
}
