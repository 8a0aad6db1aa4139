import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListCell } from '@/components/ui/list-cell';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { chunkItems } from '@/domain/chunk-items';
import type { Topic } from '@/domain/topic';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useActiveTopics, useArchivedTopics } from '@/hooks/use-topics';

import { TopicCard } from './topic-card';
import { TopicMenu } from './topic-menu';
import { TopicsHeader } from './topics-header';

const MAX_SINGLE_COLUMN_TOPIC_COUNT = 4;
const LIST_PADDING = 16;
const CARD_GAP = 12;

function TopicListFooter(): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const archivedCount = useArchivedTopics().length;
	return (
		<ListGroup>
			{archivedCount > 0 && (
				<ListRow
					icon={Archive}
					title={t`Archived`}
					valueText={formatter.formatNumber(archivedCount)}
					onPress={() => router.push('/topic/archived')}
				/>
			)}
			<ListRow
				icon={FileSpreadsheet}
				title={t`Import a spreadsheet`}
				description={t`Bring in older records`}
				onPress={() => router.push('/import')}
			/>
		</ListGroup>
	);
}

export function TopicList(): ReactNode {
	const { haptics } = useAdapters();
	const topics = useActiveTopics();
	const hasLargeText = useHasLargeText();
	const { width: windowWidth } = useWindowDimensions();
	const { item: menuTopic, openSheet, sheetProps } = useSheetItem<Topic>();
	const listRef = useRef<FlashListRef<Topic[]>>(null);
	useScrollToTop(listRef);
	const columnCount = topics.length > MAX_SINGLE_COLUMN_TOPIC_COUNT && !hasLargeText ? 2 : 1;
	const cardWidth = (windowWidth - 2 * LIST_PADDING + CARD_GAP) / columnCount - CARD_GAP;

	function openMenu(topic: Topic): void {
		haptics.playEffect('selection');
		openSheet(topic);
	}

	function renderRow({ item: rowTopics }: { readonly item: readonly Topic[] }): ReactElement {
		return (
			<View className="flex-row" style={{ gap: CARD_GAP, paddingBottom: CARD_GAP }}>
				{rowTopics.map((topic) => (
					<TopicCard
						key={topic.id}
						topic={topic}
						width={cardWidth}
						layout={columnCount > 1 || hasLargeText ? 'stacked' : 'row'}
						onLongPress={() => openMenu(topic)}
					/>
				))}
			</View>
		);
	}

	return (
		<>
			<FlashList
				CellRendererComponent={ListCell}
				ref={listRef}
				data={chunkItems(topics, columnCount)}
				renderItem={renderRow}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={
					<View className="pt-4 pb-2">
						<TopicsHeader canReorder={topics.length > 1} />
					</View>
				}
				ListFooterComponent={<TopicListFooter />}
				contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: 24 }}
			/>
			{menuTopic && <TopicMenu topic={menuTopic} {...sheetProps} />}
		</>
	);
}
