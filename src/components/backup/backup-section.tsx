import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AutomaticBackupRow } from '@/components/automatic-backup/automatic-backup-row';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getSettings } from '@/stores/selectors';

import { ExportRow } from './export-row';

export function BackupSection(): ReactNode {
	const { t } = useLingui();
	const { formatDate } = useFormatter();
	const lastExportAt = useJournal((state) => getSettings(state).lastExportAt);
	const lastExportDate =
		lastExportAt === undefined ? undefined : formatDate(lastExportAt, 'dayMonthYear');
	const hasQuarantinedPages = useJournal((state) => state.quarantinedPages.size > 0);

	return (
		<Section
			title={t`Backup`}
			footnote={t`Tare is left out of your phone’s cloud backup. Anyone who has an exported or shared file can read it, so keep it somewhere private.`}
		>
			<ListGroup>
				<AutomaticBackupRow />
				<ExportRow
					method="save"
					icon={Archive}
					title={t`Export backup`}
					description={
						lastExportDate === undefined
							? t`Not exported yet`
							: t`Last exported ${lastExportDate}`
					}
				/>
				<ExportRow
					method="share"
					icon={Share}
					title={t`Share backup`}
					description={t`Send the file to another app`}
				/>
				<ListRow
					icon={ArchiveRestore}
					title={t`Restore backup`}
					onPress={() => router.push('/restore')}
				/>
				{hasQuarantinedPages && (
					<ListRow
						icon={LifeBuoy}
						title={t`Set aside`}
						description={t`Part of your journal can’t be read`}
						onPress={() => router.push('/quarantine')}
					/>
				)}
			</ListGroup>
		</Section>
	);
}
