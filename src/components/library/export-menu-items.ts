import { msg } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';

import type { MenuItem } from '@/components/ui/menu-sheet';
import type { Formatter } from '@/domain/format/formatter';
import type { ExportMethod } from '@/services/backup/save-export';

export function createExportMenuItems(
	{ translate }: Formatter,
	onExport: (method: ExportMethod) => void,
): MenuItem[] {
	return [
		{
			icon: Download,
			title: translate(msg`Save as a file`),
			description: translate(msg`CSV, for a spreadsheet`),
			onPress: () => onExport('save'),
		},
		{
			icon: Share,
			title: translate(msg`Share with another app`),
			description: translate(msg`Anyone who has the file can read it.`),
			onPress: () => onExport('share'),
		},
	];
}
