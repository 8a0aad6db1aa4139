import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isSameField, type SortOrder } from '@/domain/query/library-query';

import { getCellStyle } from './cell-style';
import type { TableColumn } from './table-columns';

const CELL_CLASS_NAME = 'min-h-11 px-1.5 pt-3.5 pb-2';

interface HeaderCellProps {
	readonly column: TableColumn;
	readonly currentOrder: SortOrder;
	readonly onSort: (sortOrder: SortOrder) => void;
}

/** Pressing it sorts by its column; pressing it again reverses the order. */
export function HeaderCell({ column, currentOrder, onSort }: HeaderCellProps): ReactNode {
	const { t } = useLingui();
	const { title, unit, isNumeric, sortOrder } = column;
	const isSorted = sortOrder !== undefined && isSameField(sortOrder.field, currentOrder.field);
	const isAscending = currentOrder.direction === 'ascending';
	const content = (
		<>
			<View className={cn('flex-row items-center gap-0.5', isNumeric && 'flex-row-reverse')}>
				<Text
					variant="caption"
					tone={isSorted ? 'foreground' : 'muted'}
					numberOfLines={2}
					className={cn('shrink font-medium', isNumeric && 'text-right')}
				>
					{title}
				</Text>
				{isSorted && <Icon icon={isAscending ? ArrowUp : ArrowDown} size={12} />}
			</View>
			{unit !== undefined && (
				<Text
					variant="caption"
					tone="muted"
					numberOfLines={1}
					className={cn(isNumeric && 'text-right')}
				>
					{unit}
				</Text>
			)}
		</>
	);
	if (!sortOrder) {
		return (
			<View className={CELL_CLASS_NAME} style={getCellStyle(column)}>
				{content}
			</View>
		);
	}

	const columnName = unit ? `${title} ${unit}` : title;
	const sortedLabel = isAscending
		? t`Sort by ${columnName}, now ascending`
		: t`Sort by ${columnName}, now descending`;
	const reversedDirection = isAscending ? 'descending' : 'ascending';
	return (
		<Touchable
			aria-label={isSorted ? sortedLabel : t`Sort by ${columnName}`}
			onPress={() =>
				onSort(isSorted ? { ...sortOrder, direction: reversedDirection } : sortOrder)
			}
			className={CELL_CLASS_NAME}
			style={getCellStyle(column)}
		>
			{content}
		</Touchable>
	);
}
