import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Entry } from '@/domain/entry';

import type { TableColumn } from './table-columns';

export const ROW_PADDING = 10;

/** Shares the row's width between the columns in proportion to their minimum widths. */
export function getCellStyle({ minWidth }: TableColumn): ViewStyle {
	return { width: minWidth, flexGrow: minWidth };
}

interface TableCellProps {
	readonly entry: Entry;
	readonly column: TableColumn;
}

function TableCell({ entry, column }: TableCellProps): ReactNode {
	const { title, unit = '', isNumeric } = column;
	const text = column.getText(entry);
	const detail = column.getDetail?.(entry);
	const isEmpty = text === '';
	return (
		<View className="px-1.5" style={getCellStyle(column)}>
			<Text
				aria-label={isEmpty ? `${title} empty` : `${title} ${text} ${unit}`.trim()}
				variant="small"
				tone={isEmpty ? 'muted' : 'foreground'}
				numberOfLines={isNumeric ? 1 : 3}
				adjustsFontSizeToFit={isNumeric}
				className={cn(isNumeric && 'text-right tabular-nums')}
			>
				{isEmpty ? '–' : text}
			</Text>
			{detail !== undefined && (
				<Text variant="caption" tone="muted">
					{detail}
				</Text>
			)}
		</View>
	);
}

interface TableRowProps {
	readonly entry: Entry;
	readonly columns: readonly TableColumn[];
	readonly isFirst: boolean;
	readonly isLast: boolean;
}

export function TableRow({ entry, columns, isFirst, isLast }: TableRowProps): ReactNode {
	return (
		<Touchable
			onPress={() => router.push(`/entry/${entry.id}`)}
			className={cn(
				'min-h-12 flex-row items-center border-t bg-surface py-1.5',
				isFirst ? 'border-surface' : 'border-separator',
				isLast && 'rounded-b-3xl',
			)}
			style={{ paddingHorizontal: ROW_PADDING }}
		>
			{columns.map((column, index) => (
				<TableCell key={index} entry={entry} column={column} />
			))}
		</Touchable>
	);
}
