import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';

import { FooterFade } from '@/components/ui/edge-fade';
import { ListCell } from '@/components/ui/list-cell';

interface GroupedListProps<Row> {
	readonly rows: readonly Row[];
	readonly renderRow: (row: Row) => ReactNode;
	/** The main buttons. They stay at the bottom. */
	readonly footer?: ReactNode;
	/** Scrolls with the list, above its rows. */
	readonly children: ReactNode;
}

/** A screen's body that looks like a `ListGroup`, for any number of rows. */
export function GroupedList<Row extends { readonly id: string }>({
	rows,
	renderRow,
	footer,
	children,
}: GroupedListProps<Row>): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<>
			<FlashList
				CellRendererComponent={ListCell}
				data={rows}
				keyExtractor={(row) => row.id}
				renderItem={({ item: row, index }) => (
					<View
						className={cn(
							'bg-surface px-4',
							index === 0 && 'rounded-t-3xl',
							index === rows.length - 1 && 'rounded-b-3xl',
						)}
					>
						{index > 0 && <View className="h-px bg-separator" />}
						{renderRow(row)}
					</View>
				)}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={<View className="gap-4 pb-4">{children}</View>}
				contentContainerStyle={{
					paddingHorizontal: 16,
					paddingBottom: 24 + (footer ? 0 : insets.bottom),
				}}
			/>
			{Boolean(footer) && (
				<View style={{ marginBottom: insets.bottom }}>
					<FooterFade />
					<View className="gap-2 px-4 py-2">{footer}</View>
				</View>
			)}
		</>
	);
}
