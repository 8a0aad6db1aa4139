import { useLingui } from '@lingui/react/macro';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { subMonths } from 'date-fns/subMonths';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, VirtualizedList } from 'react-native';

import { LIST_PADDING } from '@/components/library/result-list';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { QueryResult } from '@/domain/query/run-query';
import { useSheetItem } from '@/hooks/use-sheet-item';

import { HeatMapMonth, MONTH_WIDTH } from './heat-map-month';
import { MonthCalendar } from './month-calendar';
import { useHeatMapData } from './use-heat-map-data';

interface HeatMapProps {
	readonly result: QueryResult;
	/** The start of a day. */
	readonly selectedDay?: number;
	readonly onSelectDay: (dayStart: number) => void;
}

/** Entries per day, by month, scrolling back to the oldest result. A month opens at full size. */
export function HeatMap({ result, selectedDay, onSelectDay }: HeatMapProps): ReactNode {
	const { t } = useLingui();
	const heatMap = useHeatMapData(result);
	const { firstMonth, lastMonth } = heatMap;
	const { item: openedMonth, openSheet, sheetProps } = useSheetItem<Date>();
	const listRef = useRef<VirtualizedList<Date>>(null);
	const cardWidth = useWindowDimensions().width - 2 * LIST_PADDING;
	const visibleMonthCount = Math.round(cardWidth / MONTH_WIDTH);
	const monthCount = differenceInCalendarMonths(lastMonth, firstMonth) + 1;
	const selectedIndex = differenceInCalendarMonths(lastMonth, selectedDay ?? lastMonth);

	useEffect(() => {
		const offset = Math.max(selectedIndex - 1, 0) * MONTH_WIDTH;
		listRef.current?.scrollToOffset({ offset, animated: false });
	}, [selectedIndex, lastMonth]);

	function selectDay(dayStart: number): void {
		sheetProps.onClose();
		onSelectDay(dayStart);
	}

	return (
		<Card className="gap-2 py-3.5">
			<VirtualizedList<Date>
				ref={listRef}
				horizontal
				inverted
				contentContainerStyle={{ paddingHorizontal: 9 }}
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				initialNumToRender={visibleMonthCount + 1}
				windowSize={3}
				data={heatMap}
				getItemCount={() => Math.max(monthCount, visibleMonthCount)}
				getItem={(_data, index) => subMonths(lastMonth, index)}
				getItemLayout={(_data, index) => ({
					index,
					length: MONTH_WIDTH,
					offset: index * MONTH_WIDTH,
				})}
				keyExtractor={(month) => month.toISOString()}
				renderItem={({ item: month }) => (
					<HeatMapMonth
						heatMap={heatMap}
						monthStart={month.getTime()}
						selectedDay={selectedDay}
						onPress={() => openSheet(month)}
					/>
				)}
			/>
			<Text variant="caption" tone="muted" className="px-4">
				{t`Entries per day. Tap a month to jump to a day.`}
			</Text>
			{openedMonth && (
				<Sheet title={t`Jump to a day`} {...sheetProps}>
					<MonthCalendar
						key={openedMonth.getTime()}
						heatMap={heatMap}
						initialMonth={openedMonth.getTime()}
						selectedDay={selectedDay}
						onSelectDay={selectDay}
					/>
				</Sheet>
			)}
		</Card>
	);
}
