import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Entry } from '@/domain/entry';
import { getRepeatedValues } from '@/domain/entry-editor/field-history';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface EntryMenuProps extends SheetControlProps {
	readonly entry: Entry;
	readonly topic: TopicSnapshot;
	readonly onViewPhoto: () => void;
	readonly onDelete: () => void;
}

function describeKeptFields(entry: Entry, topic: TopicSnapshot): string | undefined {
	const keptValues = getRepeatedValues(entry, topic.fields);
	const names = topic.fields.filter(({ id }) => id in keptValues).map(({ name }) => name);
	return names.length > 0 ? `Keeps ${names.join(', ')}` : undefined;
}

function listMenuItems({ entry, topic, onViewPhoto, onDelete }: EntryMenuProps): MenuItem[] {
	const photoItems = entry.photoFileName
		? [{ title: 'View whole photo', icon: Maximize2, onPress: onViewPhoto }]
		: [];
	const deleteItem = { icon: Trash, isDestructive: true, onPress: onDelete };
	if (entry.origin !== 'own')
		return [...photoItems, { ...deleteItem, title: 'Remove from this phone' }];
	return [
		{
			title: 'Log again',
			description: describeKeptFields(entry, topic),
			icon: Repeat,
			// A push would leave one screen to go back through for each entry of a series.
			onPress: () =>
				router.replace(`/entry/new?topicId=${entry.topicId}&copyEntryId=${entry.id}`),
		},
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
