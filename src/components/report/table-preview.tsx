import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';

import { type ReportTable, sumWidths, type TableColumn, type TableRow } from './report-table';

const MAX_ROW_COUNT = 30;
const TEXT_CLASS_NAME = 'text-[11px] leading-4';

interface CellsProps {
	readonly columns: readonly TableColumn[];
	/** Absent for the header. */
	readonly row?: TableRow;
}

function Cells({ columns, row }: CellsProps): ReactNode {
	const texts = columns.map(({ title, cells }) => (row ? cells[row.index] : title));
	return (
		<View
			accessible
			role="group"
			aria-label={texts.filter(Boolean).join(', ')}
			className={cn('flex-row', !row && 'items-end')}
		>
			{columns.map(({ isNumeric, minWidth }, index) => (
				<View key={index} style={{ flex: minWidth }}>
					<Text
						variant="caption"
						tone={row?.isNested ? 'muted' : 'foreground'}
						className={cn(
							TEXT_CLASS_NAME,
							!row && 'font-medium',
							isNumeric
								? 'text-right tabular-nums'
								: (index > 0 || row?.isNested) && 'pl-2',
						)}
					>
						{texts[index]}
					</Text>
				</View>
			))}
		</View>
	);
}

interface TablePreviewProps {
	readonly table: ReportTable;
	/** A wider table scrolls sideways. */
	readonly availableWidth: number;
}

export function TablePreview({
	table: { columns, rows },
	availableWidth,
}: TablePreviewProps): ReactNode {
	const { t } = useLingui();
	const { formatNumber } = useFormatter();
	const { fontScale } = useWindowDimensions();
	const hiddenCount = rows.length - MAX_ROW_COUNT;
	const count = formatNumber(hiddenCount);
	return (
		<View className="gap-2">
			<ScrollView horizontal>
				<View style={{ width: Math.max(sumWidths(columns) * fontScale, availableWidth) }}>
					<View className="border-b border-foreground py-1">
						<Cells columns={columns} />
					</View>
					{rows.slice(0, MAX_ROW_COUNT).map((row) => (
						<View key={row.index} className="border-b border-separator py-1">
							<Cells columns={columns} row={row} />
							{row.note !== undefined && (
								<Text variant="smallNote" tone="muted" className={TEXT_CLASS_NAME}>
									{row.note}
								</Text>
							)}
						</View>
					))}
				</View>
			</ScrollView>
			{hiddenCount > 0 && (
				<Text variant="caption" tone="muted" className="text-center">
					{t`${plural(hiddenCount, {
						one: `The report continues with ${count} more row.`,
						other: `The report continues with ${count} more rows.`,
					})}`}
				</Text>
			)}
		</View>
	);
}
