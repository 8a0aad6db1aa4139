import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';

import type { MenuItem } from '@/components/ui/menu-sheet';
import type { ExportMethod } from '@/services/backup/save-export';

export function createExportMenuItems(onExport: (method: ExportMethod) => void): MenuItem[] {
	return [
		{
			icon: Download,
			title: 'Save as a file',
			description: 'CSV, for a spreadsheet',
			onPress: () => onExport('save'),
		},
		{
			icon: Share,
			title: 'Share with another app',
			description: 'Anyone who has the file can read it.',
			onPress: () => onExport('share'),
		},
	];
}
