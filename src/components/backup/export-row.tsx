import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { useBackupExport } from '@/hooks/backup/use-backup-export';
import type { ExportMethod } from '@/services/backup/save-export';

import { ExportProgress } from './export-progress';

interface ExportRowProps {
	readonly method: ExportMethod;
	readonly icon: LucideIcon;
	readonly title: string;
	readonly description: string;
}

export function ExportRow({ method, ...rowProps }: ExportRowProps): ReactNode {
	const { startExport, fraction } = useBackupExport(method);
	return (
		<View>
			<ListRow {...rowProps} onPress={startExport} />
			{fraction !== undefined && (
				<View className="pb-3">
					<ExportProgress fraction={fraction} />
				</View>
			)}
		</View>
	);
}
