import { sum } from 'd3-array';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CollapsingHeader } from '@/components/library/collapsing-header';
import {
	LIST_PADDING,
	PAGE_ENTRY_COUNT,
	ResultList,
	type ResultViewProps,
} from '@/components/library/result-list';
import type { SortOrder } from '@/domain/query/library-query';
import { useQueryState } from '@/hooks/library/use-query-state';
import { useFormatter } from '@/hooks/use-formatter';

import { HeaderCell } from './header-cell';
import { createTableColumns } from './table-columns';
import { ROW_PADDING, TableRow } from './table-row';

const INITIAL_HEADER_ROW_HEIGHT = 45;

interface TableViewProps extends ResultViewProps {
	readonly onSort: (sortOrder: SortOrder) => void;
}

export function TableView({ result, headerLayout, onSort }: TableViewProps): ReactNode {
	const { query } = result.request;
	const formatter = useFormatter();
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const [headerRowHeight, setHeaderRowHeight] = useState(INITIAL_HEADER_ROW_HEIGHT);
	const [entryLimit, setEntryLimit] = useQueryState(query, PAGE_ENTRY_COUNT);
	const entries = result.getFirst(entryLimit);
	const columns = createTableColumns(formatter, result);
	const columnsWidth = sum(columns, ({ minWidth }) => minWidth) * Math.max(fontScale, 1);
	const contentWidth = columnsWidth + 2 * (ROW_PADDING + LIST_PADDING);

	return (
		<ScrollView
			horizontal
			bounces={false}
			keyboardShouldPersistTaps="handled"
			className="flex-1"
		>
			<View style={{ width: Math.max(contentWidth, windowWidth) }}>
				<CollapsingHeader layout={headerLayout} top={headerLayout.height}>
					<View
						className="bg-background"
						style={{ paddingHorizontal: LIST_PADDING }}
						onLayout={(event) => setHeaderRowHeight(event.nativeEvent.layout.height)}
					>
						<View
							className="flex-row rounded-t-3xl border-b border-separator bg-surface"
							style={{ paddingHorizontal: ROW_PADDING }}
						>
							{columns.map((column, index) => (
								<HeaderCell
									key={index}
									column={column}
									currentOrder={query.sortOrder}
									onSort={onSort}
								/>
							))}
						</View>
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
							isFirst={index === 0}
							isLast={index === result.entryCount - 1}
						/>
					)}
					keyExtractor={(entry) => entry.id}
					onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
				>
					<View style={{ height: headerRowHeight }} />
				</ResultList>
			</View>
		</ScrollView>
	);
}
