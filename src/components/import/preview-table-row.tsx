import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import type { RowStatus } from '@/domain/import/compare-rows';
import { useFormatter } from '@/hooks/use-formatter';
import type { PreviewRow } from '@/services/import/preview-import';

import type { PreviewColumn } from './preview-columns';
import { describeRowErrors } from './row-error-message';

const STATUS_MESSAGES: Readonly<Partial<Record<RowStatus, MessageDescriptor>>> = {
	duplicate: msg`Already in this topic.`,
	conflict: msg`This topic has other values at this time.`,
};

/** Returns an empty string for a valid new row. */
function describeRow(formatter: Formatter, { status, errors }: PreviewRow): string {
	if (!status) return describeRowErrors(formatter, errors);
	const message = STATUS_MESSAGES[status];
	return message ? formatter.translate(message) : '';
}

interface TableCellProps {
	readonly column: PreviewColumn;
	readonly children: ReactNode;
}

export function TableCell({ column, children }: TableCellProps): ReactNode {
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

export function TableRow({ row, rowIndex, columns, viewportWidth }: TableRowProps): ReactNode {
	const formatter = useFormatter();
	const isSkipped = row.errors.length > 0;
	const message = describeRow(formatter, row);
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
					const validTone =
						columnIndex === 0 || row.status === 'duplicate' ? 'muted' : 'foreground';
					return (
						<TableCell key={columnIndex} column={column}>
							<Text
								variant={isInvalid ? 'smallLabel' : 'small'}
								tone={isInvalid ? 'danger' : validTone}
								numberOfLines={2}
								className={cn('tabular-nums', column.isNumeric && 'text-right')}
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
