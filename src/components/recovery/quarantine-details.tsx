import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useJournal } from '@/hooks/use-journal';
import { eraseQuarantine, retryQuarantinedPages } from '@/services/recovery/quarantine-service';

import { AffectedPartList } from './affected-part-list';

export function QuarantineDetails(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const showBanner = useBanner();
	const confirmOwner = useConfirmOwner();
	const pages = useJournal((state) => state.quarantinedPages);
	const photoCount = useJournal((state) => state.quarantinedPhotos.size);

	const retryAction = useAsyncAction(
		async () => {
			const pageCount = await retryQuarantinedPages(services);
			if (pageCount === 0) showBanner({ title: t`It still can’t be read` });
			else
				showBanner({
					title:
						pageCount < pages.size
							? t`Part of it is back in your journal`
							: t`It’s all back in your journal`,
				});
		},
		t`Couldn’t try again`,
	);

	const eraseAction = useAsyncAction(
		async () => {
			const isConfirmed = await confirmOwner({
				title: t`Erase what is set aside?`,
				description: t`It can never come back, unless it is in a backup. The rest of your journal stays.`,
				confirmLabel: t`Erase`,
				isDestructive: true,
			});
			if (!isConfirmed) return;
			await eraseQuarantine(services);
			navigateBack();
		},
		t`Couldn’t erase it`,
	);

	return (
		<ScrollBody
			footer={
				<Button
					label={t`Try to read it now`}
					isPending={retryAction.isPending}
					onPress={retryAction.run}
				/>
			}
		>
			<PageTitle
				title={t({
					message: 'Set aside',
					comment: 'Heading: the unreadable data that has been set aside',
				})}
				subtitle={t`Tare couldn’t read this part of your journal. It tries again each time it starts, and puts back whatever it can.`}
			/>
			<AffectedPartList pages={[...pages.values()]} photoCount={photoCount} />
			<Section
				title={t`If it stays unreadable`}
				footnote={t`Keep your earlier backups: new ones won’t include this.`}
			>
				<ListGroup>
					<ListRow
						icon={ArchiveRestore}
						title={t`Merge a backup`}
						description={t`Fill the gap from one you exported`}
						onPress={() => router.push('/restore')}
					/>
					<ListRow
						icon={Trash}
						isDestructive
						title={t`Erase what is set aside`}
						onPress={eraseAction.run}
					/>
				</ListGroup>
			</Section>
		</ScrollBody>
	);
}
