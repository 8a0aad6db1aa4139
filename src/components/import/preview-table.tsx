import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ImportPlan } from '@/domain/import/import-plan';
import { useFormatter } from '@/hooks/use-formatter';
import type { PreviewRow } from '@/services/import/preview-import';

import { createPreviewColumns, type PreviewColumn } from './preview-columns';
import { describeRowErrors } from './row-error-message';

const SCREEN_PADDING = 16;
const ROW_PADDING = 10;

interface TableCellProps {
	readonly column: PreviewColumn;
	readonly children: ReactNode;
}

function TableCell({ column, children }: TableCellProps): ReactNode {
	return (
		<View
			className={cn('px-1.5', column.isNumeric && 'items-end')}
			style={{ flexBasis: column.minWidth, flexGrow: column.minWidth, flexShrink: 1 }}
		>
			{children}
		</View>
	);
}

interface TableRowProps {
	readonly row: PreviewRow;
	readonly rowIndex: number;
	readonly columns: readonly PreviewColumn[];
	/** Keeps the row's message readable without scrolling sideways. */
	readonly viewportWidth: number;
}

function TableRow({ row, rowIndex, columns, viewportWidth }: TableRowProps): ReactNode {
	const formatter = useFormatter();
	const isSkipped = row.errors.length > 0;
	const message = row.isDuplicate
		? 'Already in this topic.'
		: describeRowErrors(formatter, row.errors);
	const cellLabels = columns.flatMap(({ title, cells }) => {
		const { text = '', detail = '' } = cells[rowIndex] ?? {};
		return text ? `${title} ${text} ${detail}`.trim() : [];
	});
	return (
		<View
			accessible
			role="group"
			aria-label={`${cellLabels.join(', ')}. ${message}`.trim()}
			className={cn(
				'min-h-12 justify-center gap-1 border-t border-separator py-2',
				isSkipped && 'bg-danger/8',
			)}
		>
			<View className="flex-row items-center px-2.5">
				{columns.map((column, columnIndex) => {
					const { text, detail, isInvalid } = column.cells[rowIndex] ?? {};
					const validTone = columnIndex === 0 || row.isDuplicate ? 'muted' : 'foreground';
					return (
						<TableCell key={columnIndex} column={column}>
							<Text
								variant={isInvalid ? 'smallLabel' : 'small'}
								tone={isInvalid ? 'danger' : validTone}
								numberOfLines={2}
								className="tabular-nums"
							>
								{text}
							</Text>
							{detail !== undefined && (
								<Text variant="caption" tone="muted">
									{detail}
								</Text>
							)}
						</TableCell>
					);
				})}
			</View>
			{message !== '' && (
				<Text
					variant="caption"
					tone={isSkipped ? 'danger' : 'muted'}
					className="px-4"
					style={{ width: viewportWidth }}
				>
					{message}
				</Text>
			)}
		</View>
	);
}

interface PreviewTableProps {
	readonly plan: ImportPlan;
	readonly rows: readonly PreviewRow[];
}

export function PreviewTable({ plan, rows }: PreviewTableProps): ReactNode {
	const formatter = useFormatter();
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const viewportWidth = windowWidth - 2 * SCREEN_PADDING;
	const columns = createPreviewColumns(formatter, plan, rows);
	const contentWidth = sum(columns, ({ minWidth }) => minWidth) * fontScale + 2 * ROW_PADDING;
	return (
		<Card>
			<ScrollView horizontal tabIndex={0} bounces={false}>
				<View style={{ width: Math.max(contentWidth, viewportWidth) }}>
					<View aria-hidden className="flex-row items-end px-2.5 py-3">
						{columns.map((column, columnIndex) => (
							<TableCell key={columnIndex} column={column}>
								<Text
									variant="caption"
									tone="muted"
									numberOfLines={2}
									className={cn('font-medium', column.isNumeric && 'text-right')}
								>
									{column.title}
								</Text>
							</TableCell>
						))}
					</View>
					{rows.map((row, rowIndex) => (
						<TableRow
							key={row.rowNumber}
							row={row}
							rowIndex={rowIndex}
							columns={columns}
							viewportWidth={viewportWidth}
						/>
					))}
				</View>
			</ScrollView>
		</Card>
	);
}
