import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';

import { getCellStyle, ROW_PADDING } from './cell-style';
import { PinnedCell } from './pinned-cell';
import type { TableColumn, TableColumns } from './table-columns';

function SummaryCell({ column }: { readonly column: TableColumn }): ReactNode {
	const { summary, isNumeric } = column;
	return (
		<View className={cn('p-1.5', isNumeric && 'items-end')} style={getCellStyle(column)}>
			{summary && (
				<>
					<Text
						aria-label={summary.accessibilityLabel}
						variant="smallLabel"
						numberOfLines={1}
						adjustsFontSizeToFit
						className="max-w-full tabular-nums"
					>
						{summary.text}
					</Text>
					<Text aria-hidden variant="caption" tone="muted" numberOfLines={1}>
						{summary.caption}
					</Text>
				</>
			)}
		</View>
	);
}

interface SummaryRowProps {
	readonly columns: TableColumns;
	readonly pinOffset: SharedValue<number>;
}

/** The count of all results, and each column's average or total over them. */
export function SummaryRow({ columns, pinOffset }: SummaryRowProps): ReactNode {
	const [dateColumn, ...valueColumns] = columns;
	return (
		<View
			className="flex-row border-b-2 border-separator bg-surface"
			style={{ paddingHorizontal: ROW_PADDING }}
		>
			<PinnedCell column={dateColumn} pinOffset={pinOffset}>
				<SummaryCell column={dateColumn} />
			</PinnedCell>
			{valueColumns.map((column, index) => (
				<SummaryCell key={index} column={column} />
			))}
		</View>
	);
}
