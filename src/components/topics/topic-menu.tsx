import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useRepairMenuItems } from '@/components/repair/use-repair-menu-items';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Topic } from '@/domain/topic';
import { getPartnersHref } from '@/hooks/shared-topic/link-hrefs';

import { useTopicDeletion } from './use-topic-deletion';

interface TopicMenuProps extends SheetControlProps {
	readonly topic: Topic;
	/** False on a screen that has its own New entry button. */
	readonly offersNewEntry?: boolean;
	readonly onConfirmDeletion?: () => void;
}

export function TopicMenu({
	topic,
	offersNewEntry = true,
	onConfirmDeletion,
	...sheetProps
}: TopicMenuProps): ReactNode {
	const { t } = useLingui();
	const requestDeletion = useTopicDeletion();
	const repairItems = useRepairMenuItems(topic);
	const newEntryItem: MenuItem = {
		title: t`New entry`,
		icon: Plus,
		onPress: () => router.push(`/entry/new?topicId=${topic.id}`),
	};
	const items: MenuItem[] = [
		...(offersNewEntry ? [newEntryItem] : []),
		{
			title: t`Edit topic`,
			icon: Pencil,
			onPress: () => router.push(`/topic/${topic.id}/edit`),
		},
		{
			title: t`Keep together with…`,
			icon: UsersRound,
			onPress: () => router.push(getPartnersHref(topic.id)),
		},
		{
			title: t`Import entries`,
			icon: FileSpreadsheet,
			onPress: () => router.push(`/import?topicId=${topic.id}`),
		},
		...repairItems,
		{
			title: t`Delete topic`,
			icon: Trash,
			isDestructive: true,
			onPress: () => requestDeletion(topic, onConfirmDeletion),
		},
	];
	return <MenuSheet title={topic.name} items={items} {...sheetProps} />;
}
