import { range } from 'd3-array';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { chunkItems } from '@/domain/chunk-items';
import type { Topic } from '@/domain/topic';
import { useAdapters } from '@/hooks/use-app';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useActiveTopics } from '@/hooks/use-topics';

import { TileMenu } from './tile-menu';
import { TopicTile } from './topic-tile';

const ROW_COUNT = 2;
const PAGE_PADDING = 16;
const TILE_GAP = 8;

/** One, two or four tiles take fewer columns, so that they leave no gap. */
function getColumnCount(tileCount: number, hasLargeText: boolean): number {
	return Math.min(tileCount, hasLargeText || tileCount === 4 ? 2 : 3);
}

interface PageIndicatorProps {
	readonly pageCount: number;
	readonly pageIndex: number;
}

function PageIndicator({ pageCount, pageIndex }: PageIndicatorProps): ReactNode {
	return (
		<View aria-hidden className="flex-row flex-wrap justify-center gap-1.5 pt-1.5">
			{range(pageCount).map((index) => (
				<View
					key={index}
					className={cn(
						'h-1.5 rounded-full',
						index === pageIndex ? 'w-4 bg-foreground' : 'w-1.5 bg-muted opacity-50',
					)}
				/>
			))}
		</View>
	);
}

/** The active topics' tiles in the user's order, in pages that scroll to the screen's edges. */
export function TopicTiles(): ReactNode {
	const { haptics } = useAdapters();
	const topics = useActiveTopics();
	const { width: pageWidth } = useWindowDimensions();
	const columnCount = getColumnCount(topics.length, useHasLargeText());
	const [pageIndex, setPageIndex] = useState(0);
	const { item: menuTopic, openSheet, sheetProps } = useSheetItem<Topic>();
	if (topics.length === 0) return null;

	const pages = chunkItems(topics, columnCount * ROW_COUNT);
	const tileWidth = Math.floor(
		(pageWidth - 2 * PAGE_PADDING + TILE_GAP) / columnCount - TILE_GAP,
	);

	function openMenu(topic: Topic): void {
		haptics.playEffect('selection');
		openSheet(topic);
	}

	function renderPage({ item: pageTopics }: { readonly item: readonly Topic[] }): ReactElement {
		return (
			<View
				className="flex-row flex-wrap content-start py-1"
				style={{ width: pageWidth, paddingLeft: PAGE_PADDING, gap: TILE_GAP }}
			>
				{pageTopics.map((topic) => (
					<TopicTile
						key={topic.id}
						topic={topic}
						width={tileWidth}
						onLongPress={() => openMenu(topic)}
					/>
				))}
			</View>
		);
	}

	return (
		<View style={{ marginHorizontal: -PAGE_PADDING }}>
			<FlatList
				horizontal
				pagingEnabled
				showsHorizontalScrollIndicator={false}
				initialNumToRender={1}
				data={pages}
				renderItem={renderPage}
				getItemLayout={(_pages, index) => ({
					index,
					length: pageWidth,
					offset: index * pageWidth,
				})}
				onScroll={({ nativeEvent }) =>
					setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
				}
			/>
			{pages.length > 1 && <PageIndicator pageCount={pages.length} pageIndex={pageIndex} />}
			{menuTopic && <TileMenu topic={menuTopic} {...sheetProps} />}
		</View>
	);
}
