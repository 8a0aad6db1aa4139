import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useBackupExport } from '@/hooks/backup/use-backup-export';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getSettings } from '@/stores/selectors';

import { ExportProgress } from './export-progress';

export function BackupSection(): ReactNode {
	const { formatDate } = useFormatter();
	const lastExportAt = useJournal((state) => getSettings(state).lastExportAt);
	const hasQuarantinedPages = useJournal((state) => state.quarantinedPages.size > 0);
	const { startExport, fraction } = useBackupExport();

	return (
		<Section
			title="Backup"
			footnote="Your journal isn’t backed up to any cloud. Anyone who has an exported file can read it, so keep it somewhere private."
		>
			<ListGroup>
				<View>
					<ListRow
						icon={Archive}
						title="Export backup"
						description={
							lastExportAt === undefined
								? 'No backup yet'
								: `Last exported ${formatDate(lastExportAt, 'dayMonthYear')}`
						}
						onPress={startExport}
					/>
					{fraction !== undefined && (
						<View className="pb-3">
							<ExportProgress fraction={fraction} />
						</View>
					)}
				</View>
				<ListRow
					icon={ArchiveRestore}
					title="Restore backup"
					onPress={() => router.push('/restore')}
				/>
				{hasQuarantinedPages && (
					<ListRow
						icon={LifeBuoy}
						title="Set aside"
						description="Part of your journal can’t be read"
						onPress={() => router.push('/quarantine')}
					/>
				)}
			</ListGroup>
		</Section>
	);
}
