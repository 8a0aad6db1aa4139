import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { CountGrid } from '@/components/backup/count-grid';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useApp } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { startApp } from '@/services/app/app';
import { salvageStore, type StoreInspection } from '@/services/recovery/salvage-store';

import { AffectedPartList } from './affected-part-list';

interface SalvageScreenProps {
	readonly inspection: StoreInspection;
	readonly onClose: () => void;
}

/** Shows what is readable and what is not, before anything changes. */
export function SalvageScreen({ inspection, onClose }: SalvageScreenProps): ReactNode {
	const { t } = useLingui();
	const { readableRows, unreadablePages, orphanedPhotoNames } = inspection;
	const app = useApp();
	const confirmOwner = useConfirmOwner();
	const hasUnreadablePages = unreadablePages.length > 0;

	const salvageAction = useAsyncAction(
		async () => {
			const isConfirmed = await confirmOwner({
				title: t`Keep what is readable?`,
				description: t`Your journal opens with everything that Tare can read. Nothing is erased.`,
				confirmLabel: t({
					message: 'Keep it',
					context: 'Keep the readable part of the journal',
				}),
			});
			if (!isConfirmed) return;
			await salvageStore(app.adapters, inspection);
			// If the journal still does not open, closing shows the reason.
			await startApp(app).then(onClose);
		},
		t`Couldn’t repair your journal`,
	);

	function handleBack(): void {
		if (!salvageAction.isPending) onClose();
	}
	useHardwareBack(handleBack);

	return (
		<Screen>
			<TopBar onBack={handleBack} />
			<ScrollBody
				footer={
					<Button
						label={t`Continue`}
						isPending={salvageAction.isPending}
						onPress={salvageAction.run}
					/>
				}
			>
				<PageTitle
					title={t`Keep what is readable`}
					subtitle={
						hasUnreadablePages
							? t`The rest is set aside. Nothing is erased.`
							: t`Tare can read all of your journal. Nothing is lost.`
					}
				/>
				<Section title={t`Readable`}>
					<CountGrid
						counts={{
							entry: readableRows.getChanges('entries').size,
							message: readableRows.getChanges('messages').size,
							topic: readableRows.getChanges('topics').size,
						}}
					/>
				</Section>
				{hasUnreadablePages && (
					<>
						<Section
							title={t`To set aside`}
							footnote={t`Tare tries to read this again each time it starts. You’ll find it in Settings, under Backup.`}
						>
							<AffectedPartList
								pages={unreadablePages}
								photoCount={orphanedPhotoNames.length}
							/>
						</Section>
						<Notice
							icon={ArchiveRestore}
						>{t`You can merge a backup later to fill the gap.`}</Notice>
					</>
				)}
			</ScrollBody>
		</Screen>
	);
}
