import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { useFormatter } from '@/hooks/use-formatter';

interface EntryMenuProps extends SheetControlProps {
	readonly entry: Entry;
	readonly onViewPhoto: () => void;
	readonly onDelete: () => void;
}

function listMenuItems(
	{ translate }: Formatter,
	{ entry, onViewPhoto, onDelete }: EntryMenuProps,
): MenuItem[] {
	const photoItems = entry.photoFileName
		? [{ title: translate(msg`View whole photo`), icon: Maximize2, onPress: onViewPhoto }]
		: [];
	const deleteItem = { icon: Trash, isDestructive: true, onPress: onDelete };
	if (entry.origin !== 'own')
		return [...photoItems, { ...deleteItem, title: translate(msg`Remove from this phone`) }];
	return [
		{
			title: translate(msg`Open topic`),
			description: translate(msg`Chart, helpers and reminders`),
			icon: ChartLine,
			onPress: () => router.push(`/topic/${entry.topicId}`),
		},
		...photoItems,
		{ ...deleteItem, title: translate(msg`Delete entry`) },
	];
}

export function EntryMenu(props: EntryMenuProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { isOpen, onClose } = props;
	return (
		<MenuSheet
			title={t`This entry`}
			items={listMenuItems(formatter, props)}
			isOpen={isOpen}
			onClose={onClose}
		/>
	);
}
