import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Entry } from '@/domain/entry';

interface EntryMenuProps extends SheetControlProps {
	readonly entry: Entry;
	readonly onViewPhoto: () => void;
	readonly onDelete: () => void;
}

function listMenuItems({ entry, onViewPhoto, onDelete }: EntryMenuProps): MenuItem[] {
	const photoItems = entry.photoFileName
		? [{ title: 'View whole photo', icon: Maximize2, onPress: onViewPhoto }]
		: [];
	const deleteItem = { icon: Trash, isDestructive: true, onPress: onDelete };
	if (entry.origin !== 'own')
		return [...photoItems, { ...deleteItem, title: 'Remove from this phone' }];
	return [
		{
			title: 'Open topic',
			description: 'Chart, helpers and reminders',
			icon: ChartLine,
			onPress: () => router.push(`/topic/${entry.topicId}`),
		},
		...photoItems,
		{ ...deleteItem, title: 'Delete entry' },
	];
}

export function EntryMenu(props: EntryMenuProps): ReactNode {
	const { isOpen, onClose } = props;
	return (
		<MenuSheet
			title="This entry"
			items={listMenuItems(props)}
			isOpen={isOpen}
			onClose={onClose}
		/>
	);
}
