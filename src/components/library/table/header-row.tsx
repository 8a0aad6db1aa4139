import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { SortOrder } from '@/domain/query/library-query';

import { ROW_PADDING } from './cell-style';
import { HeaderCell } from './header-cell';
import { PinnedCell } from './pinned-cell';
import type { TableColumns } from './table-columns';

interface HeaderRowProps {
	readonly columns: TableColumns;
	readonly pinOffset: SharedValue<number>;
	readonly currentOrder: SortOrder;
	readonly onSort: (sortOrder: SortOrder) => void;
}

export function HeaderRow({ columns, pinOffset, ...sortProps }: HeaderRowProps): ReactNode {
	const [dateColumn, ...valueColumns] = columns;
	return (
		<View
			className="flex-row overflow-hidden rounded-t-3xl border-b border-separator bg-surface"
			style={{ paddingHorizontal: ROW_PADDING }}
		>
			<PinnedCell column={dateColumn} pinOffset={pinOffset}>
				<HeaderCell column={dateColumn} {...sortProps} />
			</PinnedCell>
			{valueColumns.map((column, index) => (
				<HeaderCell key={index} column={column} {...sortProps} />
			))}
		</View>
	);
}
