import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useReportFailure } from '@/hooks/use-report-failure';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { reorderTopics } from '@/services/topic/reorder-topics';

import { moveId, TopicOrderRow } from './topic-order-row';

const ROW_LINE_HEIGHT = 24;
const ROW_SPACING = 36;

interface TopicOrderListProps {
	readonly topics: readonly Topic[];
}

/** Reorders topics by dragging, or through a menu that a screen reader can use. Each move is saved. */
export function TopicOrderList({ topics }: TopicOrderListProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const reportFailure = useReportFailure();
	const rowHeight = ROW_LINE_HEIGHT * useWindowDimensions().fontScale + ROW_SPACING;
	const { item: menuTopic, openSheet, sheetProps } = useSheetItem<Topic>();
	const savedIds = topics.map(({ id }) => id);
	const shownIds = useSharedValue<readonly string[]>(savedIds);
	useEffect(() => shownIds.set(topics.map(({ id }) => id)), [shownIds, topics]);

	function saveOrder(topicIds: readonly string[]): void {
		services.adapters.haptics.playEffect('selection');
		reorderTopics(services, topicIds).catch((error: unknown) => {
			shownIds.set(savedIds);
			return reportFailure(t`Couldn’t save the order`, error);
		});
	}

	function listMoves({ id }: Topic): MenuItem[] {
		const index = savedIds.indexOf(id);
		return [
			{ title: t`Move to the top`, icon: ArrowUpToLine, toIndex: 0 },
			{ title: t`Move up`, icon: ArrowUp, toIndex: index - 1 },
			{ title: t`Move down`, icon: ArrowDown, toIndex: index + 1 },
			{ title: t`Move to the bottom`, icon: ArrowDownToLine, toIndex: topics.length - 1 },
		]
			.filter(({ toIndex }) => toIndex !== index && topics[toIndex] !== undefined)
			.map(({ toIndex, ...item }) => ({
				...item,
				onPress: () => saveOrder(moveId(savedIds, id, toIndex)),
			}));
	}

	return (
		<View style={{ height: topics.length * rowHeight }}>
			{topics.map((topic) => (
				<TopicOrderRow
					key={topic.id}
					topic={topic}
					shownIds={shownIds}
					height={rowHeight}
					onPress={() => openSheet(topic)}
					onDrop={saveOrder}
				/>
			))}
			{menuTopic && (
				<MenuSheet title={menuTopic.name} items={listMoves(menuTopic)} {...sheetProps} />
			)}
		</View>
	);
}
