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

interface TableRowProps {
	readonly entry: Entry;
	readonly columns: readonly TableColumn[];
	readonly isLast: boolean;
}

export function TableRow({ entry, columns, isLast }: TableRowProps): ReactNode {
	const cells = columns.map((column) => ({
		column,
		text: column.getText(entry),
		detail: column.getDetail?.(entry),
	}));
	const cellLabels = cells
		.filter(({ text }) => text !== '')
		.map(({ column, text, detail }) =>
			[column.title, text, detail ?? column.unit].join(' ').trim(),
		);
	return (
		<Touchable
			aria-label={cellLabels.join(', ')}
			onPress={() => router.push(`/entry/${entry.id}`)}
			className={cn(
				'min-h-12 flex-row items-center bg-surface py-1.5',
				isLast ? 'rounded-b-3xl' : 'border-b border-separator',
			)}
			style={{ paddingHorizontal: ROW_PADDING }}
		>
			{cells.map(({ column, text, detail }, index) => (
				<View key={index} className="px-1.5" style={getCellStyle(column)}>
					<Text
						variant="small"
						tone={text === '' ? 'muted' : 'foreground'}
						numberOfLines={column.isNumeric ? 1 : 3}
						adjustsFontSizeToFit={column.isNumeric}
						className={cn(column.isNumeric && 'text-right tabular-nums')}
					>
						{text === '' ? '–' : text}
					</Text>
					{detail !== undefined && (
						<Text variant="caption" tone="muted">
							{detail}
						</Text>
					)}
				</View>
			))}
		</Touchable>
	);
}
