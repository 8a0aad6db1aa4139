import { sum } from 'd3-array';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { CollapsingHeader } from '@/components/library/collapsing-header';
import {
	LIST_PADDING,
	PAGE_ENTRY_COUNT,
	ResultList,
	type ResultViewProps,
} from '@/components/library/result-list';
import type { SortOrder } from '@/domain/query/library-query';
import { useQueryState } from '@/hooks/library/use-query-state';
import { useResultSummaries } from '@/hooks/library/use-result-summaries';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { ROW_PADDING } from './cell-style';
import { HeaderRow } from './header-row';
import { SummaryRow } from './summary-row';
import { createTableColumns } from './table-columns';
import { TableRow } from './table-row';

const INITIAL_HEADER_ROW_HEIGHT = 45;

interface TableViewProps extends ResultViewProps {
	readonly onSort: (sortOrder: SortOrder) => void;
}

export function TableView({
	result,
	headerLayout,
	onSort,
	onLongPress,
}: TableViewProps): ReactNode {
	const { query } = result.request;
	const formatter = useFormatter();
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const [headerRowHeight, setHeaderRowHeight] = useState(INITIAL_HEADER_ROW_HEIGHT);
	const [entryLimit, setEntryLimit] = useQueryState(query, PAGE_ENTRY_COUNT);
	const entries = result.getFirst(entryLimit);
	const widthScale = Math.max(fontScale, 1);
	// At a large text size, a pinned date would cover half of the window.
	const isDatePinned = !useHasLargeText();
	const visibleWidth = (windowWidth - 2 * ROW_PADDING - LIST_PADDING) / widthScale;
	const summaries = useResultSummaries(result);
	const columns = createTableColumns(
		formatter,
		result,
		{ visibleWidth, isDatePinned },
		summaries,
	);
	const columnsWidth = sum(columns, ({ minWidth }) => minWidth) * widthScale;
	const contentWidth = columnsWidth + 2 * (ROW_PADDING + LIST_PADDING);
	const pinOffset = useSharedValue(0);
	const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
		pinOffset.set(isDatePinned ? Math.max(contentOffset.x - LIST_PADDING, 0) : 0);
	});

	return (
		<Animated.ScrollView
			horizontal
			bounces={false}
			keyboardShouldPersistTaps="handled"
			onScroll={handleScroll}
			style={{ flex: 1 }}
		>
			<View style={{ width: Math.max(contentWidth, windowWidth) }}>
				<CollapsingHeader layout={headerLayout} top={headerLayout.height}>
					<View
						className="bg-background"
						style={{ paddingHorizontal: LIST_PADDING }}
						onLayout={(event) => setHeaderRowHeight(event.nativeEvent.layout.height)}
					>
						<HeaderRow
							columns={columns}
							pinOffset={pinOffset}
							currentOrder={query.sortOrder}
							onSort={onSort}
						/>
					</View>
				</CollapsingHeader>
				<ResultList
					query={query}
					headerLayout={headerLayout}
					data={entries}
					renderItem={({ item, index }) => (
						<TableRow
							entry={item}
							columns={columns}
							pinOffset={pinOffset}
							isFirst={index === 0}
							isLast={index === result.entryCount - 1}
							onLongPress={onLongPress}
						/>
					)}
					keyExtractor={(entry) => entry.id}
					onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
				>
					<View style={{ height: headerRowHeight }} />
					{columns[0].summary && <SummaryRow columns={columns} pinOffset={pinOffset} />}
				</ResultList>
			</View>
		</Animated.ScrollView>
	);
}
