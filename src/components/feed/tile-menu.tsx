import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Topic } from '@/domain/topic';

interface TileMenuProps extends SheetControlProps {
	readonly topic: Topic;
}

export function TileMenu({ topic, ...sheetProps }: TileMenuProps): ReactNode {
	const { t } = useLingui();
	const items: MenuItem[] = [
		{
			title: t`New entry`,
			icon: Plus,
			onPress: () => router.push(`/entry/new?topicId=${topic.id}`),
		},
		{ title: t`Open topic`, icon: ChartLine, onPress: () => router.push(`/topic/${topic.id}`) },
		{
			title: t`Edit topic`,
			icon: Pencil,
			onPress: () => router.push(`/topic/${topic.id}/edit`),
		},
		{ title: t`Reorder topics`, icon: ArrowUpDown, onPress: () => router.push('/topic/order') },
	];
	return <MenuSheet title={topic.name} items={items} {...sheetProps} />;
}
