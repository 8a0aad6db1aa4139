import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';

import { RangeMark } from '@/components/targets/range-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Entry } from '@/domain/entry';
import { findOutsidePositions, type OutsidePosition } from '@/domain/targets/range-position';
import { useTargets } from '@/hooks/targets/use-targets';
import { useEntryValues } from '@/hooks/use-entry-values';

import { getCellStyle, ROW_PADDING } from './cell-style';
import { PinnedCell } from './pinned-cell';
import type { TableColumn, TableColumns } from './table-columns';

interface TableCellProps {
	readonly entry: Entry;
	readonly column: TableColumn;
	readonly position?: OutsidePosition;
}

function TableCell({ entry, column, position }: TableCellProps): ReactNode {
	const { t } = useLingui();
	const { title, unit = '', isNumeric } = column;
	const text = column.getText(entry);
	const detail = column.getDetail?.(entry);
	const isEmpty = text === '';
	return (
		<View className="justify-center p-1.5" style={getCellStyle(column)}>
			<Text
				aria-label={
					isEmpty
						? t({
								message: `${title} empty`,
								comment: 'A table cell without a value, after its column’s title',
							})
						: `${title} ${text} ${unit}`.trim()
				}
				variant="small"
				tone={isEmpty ? 'muted' : 'foreground'}
				numberOfLines={isNumeric ? 1 : 3}
				adjustsFontSizeToFit={isNumeric}
				className={cn(isNumeric && 'text-right tabular-nums')}
			>
				{isEmpty ? '–' : text}
			</Text>
			{position && (
				<View
					className={cn(
						'absolute right-1.5',
						position === 'above' ? 'top-1' : 'bottom-1',
					)}
				>
					<RangeMark position={position} size={11} />
				</View>
			)}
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
	readonly columns: TableColumns;
	readonly pinOffset: SharedValue<number>;
	readonly isFirst: boolean;
	readonly isLast: boolean;
	readonly onLongPress: (entry: Entry) => void;
}

export function TableRow({
	entry,
	columns,
	pinOffset,
	isFirst,
	isLast,
	onLongPress,
}: TableRowProps): ReactNode {
	const [dateColumn, ...valueColumns] = columns;
	const resolvedEntry = { ...entry, values: useEntryValues(entry) };
	const outsidePositions = findOutsidePositions(useTargets(entry.topicId), resolvedEntry.values);
	return (
		<Touchable
			onPress={() => router.push(`/entry/${entry.id}`)}
			onLongPress={() => onLongPress(entry)}
			className={cn(
				'min-h-12 flex-row border-t bg-surface',
				isFirst ? 'border-surface' : 'border-separator',
				isLast && 'overflow-hidden rounded-b-3xl',
			)}
			style={{ paddingHorizontal: ROW_PADDING }}
		>
			<PinnedCell column={dateColumn} pinOffset={pinOffset}>
				<TableCell entry={entry} column={dateColumn} />
			</PinnedCell>
			{valueColumns.map((column, index) => (
				<TableCell
					key={index}
					entry={resolvedEntry}
					column={column}
					position={outsidePositions.get(column.fieldId ?? '')}
				/>
			))}
		</Touchable>
	);
}
