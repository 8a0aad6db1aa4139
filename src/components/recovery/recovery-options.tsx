import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookCheck from 'lucide-react-native/icons/book-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useApp } from '@/hooks/use-app';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { deleteAccount, startApp } from '@/services/app/app';
import { keepReadableData } from '@/services/app/keep-readable-data';

interface RecoveryOptionsProps {
	readonly isPartlyReadable: boolean;
	readonly onRunOption: (runOption: () => Promise<void>) => void;
	readonly onOpenRestore: () => void;
}

/** The ways to continue that overwrite stored data, each after the owner's confirmation. */
export function RecoveryOptions({
	isPartlyReadable,
	onRunOption,
	onOpenRestore,
}: RecoveryOptionsProps): ReactNode {
	const app = useApp();
	const confirmOwner = useConfirmOwner();

	async function confirmKeepingReadableData(): Promise<void> {
		const isConfirmed = await confirmOwner({
			title: 'Keep what is readable?',
			description:
				'The damaged part is removed for good, and anything waiting to be sent is cancelled. You can merge a backup afterwards to fill the gap.',
			confirmLabel: 'Continue',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await keepReadableData(app.adapters);
		await startApp(app);
	}

	async function confirmStartingOver(): Promise<void> {
		const isConfirmed = await confirmOwner({
			title: 'Erase this journal?',
			description:
				'Every entry, photo and message on this phone is erased. This can’t be undone.',
			confirmLabel: 'Erase',
			isDestructive: true,
		});
		if (isConfirmed) await deleteAccount(app);
	}

	return (
		<Section title="If that doesn’t help">
			<ListGroup>
				{isPartlyReadable && (
					<ListRow
						icon={BookCheck}
						title="Keep what is readable"
						description="Continue without the damaged part"
						onPress={() => onRunOption(confirmKeepingReadableData)}
					/>
				)}
				<ListRow
					icon={ArchiveRestore}
					title="Restore a backup"
					description="Replace this journal with one you exported"
					onPress={onOpenRestore}
				/>
				<ListRow
					icon={Trash}
					isDestructive
					title="Erase and start over"
					onPress={() => onRunOption(confirmStartingOver)}
				/>
			</ListGroup>
		</Section>
	);
}
