import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { Entry } from '@/domain/entry';

interface EntryMenuProps {
	readonly entry: Entry;
	readonly onDelete: () => void;
}

function listMenuItems({ entry, onDelete }: EntryMenuProps): MenuItem[] {
	const deleteItem = { icon: Trash, isDestructive: true, onPress: onDelete };
	if (entry.origin !== 'own') return [{ ...deleteItem, title: 'Remove from this phone' }];
	return [
		{
			title: 'Log again',
			description: 'Start a new entry with this one’s kept values.',
			icon: Repeat,
			onPress: () =>
				router.push(`/entry/new?topicId=${entry.topicId}&copyEntryId=${entry.id}`),
		},
		{
			title: 'Open topic',
			icon: ChartLine,
			onPress: () => router.push(`/topic/${entry.topicId}`),
		},
		{ ...deleteItem, title: 'Delete entry' },
	];
}

export function EntryMenu(props: EntryMenuProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton
				icon={EllipsisVertical}
				variant={props.entry.photoFileName ? 'overPhoto' : 'plain'}
				accessibilityLabel="Entry options"
				onPress={() => setIsOpen(true)}
			/>
			<MenuSheet
				title="This entry"
				items={listMenuItems(props)}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
