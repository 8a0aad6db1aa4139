import { useLingui } from '@lingui/react/macro';
import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { SectionTitle } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ImportPlan } from '@/domain/import/plan/import-plan';
import { useFormatter } from '@/hooks/use-formatter';
import type { PreviewRow } from '@/services/import/preview-import';

import { createPreviewColumns } from './preview-columns';
import { TableCell, TableRow } from './preview-table-row';

const SCREEN_PADDING = 16;
const ROW_PADDING = 10;

interface PreviewTableProps {
	readonly title: string;
	readonly plan: ImportPlan;
	readonly rows: readonly PreviewRow[];
}

export function PreviewTable({ title, plan, rows }: PreviewTableProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const viewportWidth = windowWidth - 2 * SCREEN_PADDING;
	const columns = createPreviewColumns(formatter, plan, rows);
	const contentWidth = sum(columns, ({ minWidth }) => minWidth) * fontScale + 2 * ROW_PADDING;
	return (
		<View className="gap-2 pt-1">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<SectionTitle title={title} />
				{contentWidth > viewportWidth && (
					<Text
						aria-hidden
						variant="caption"
						tone="muted"
						className="px-1"
					>{t`Swipe for more →`}</Text>
				)}
			</View>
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
										className={cn(
											'font-medium',
											column.isNumeric && 'text-right',
										)}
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
		</View>
	);
}
