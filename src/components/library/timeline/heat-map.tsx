import { clamp } from 'date-fns/clamp';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';

import { TOPIC_TONES } from '@/components/topic/topic-palette';
import { Card } from '@/components/ui/card';
import { DateTimeControl } from '@/components/ui/date-time-control';
import { Text } from '@/components/ui/text';
import { createHeatScale } from '@/domain/query/calendar';
import { isOldestFirst } from '@/domain/query/library-query';
import { findSingleTopic, type QueryResult } from '@/domain/query/run-query';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useFormatter } from '@/hooks/use-formatter';

import { CELL_SIZE, HeatMapWeek } from './heat-map-week';

/** The horizontal padding of the screen and the card together. */
const PADDING_WIDTH = 64;

/** A month's label spans about this many columns. */
const LABEL_WEEK_COUNT = 3;

interface HeatMapProps {
	readonly result: QueryResult;
	readonly selectedDay?: number;
	readonly onSelectDay: (timestamp: number) => void;
}

/**
 * Entries per day, one column per week, scrolling back to the oldest result. The date picker makes
 * the same jump as the cells, with a full-size target.
 */
export function HeatMap({ result, selectedDay, onSelectDay }: HeatMapProps): ReactNode {
	const { query, currentTime } = result.request;
	const { firstWeekday, formatCount, formatDate } = useFormatter();
	const colorScheme = useColorScheme();
	const visibleWeekCount = Math.floor((useWindowDimensions().width - PADDING_WIDTH) / CELL_SIZE);
	const isLabelClipped = (weekIndex: number): boolean =>
		weekIndex < visibleWeekCount && weekIndex + LABEL_WEEK_COUNT > visibleWeekCount;

	const entries = result.getAllNewestFirst();
	const start = entries[entries.length - 1]?.measuredAt ?? currentTime;
	const end = entries[0]?.measuredAt ?? currentTime;
	const firstListedDay = selectedDay ?? (isOldestFirst(query.sortOrder) ? start : end);
	const weekOptions = { weekStartsOn: firstWeekday };
	const lastWeekStart = startOfWeek(end, weekOptions);
	const weekCount = differenceInCalendarWeeks(end, start, weekOptions) + 1;

	const { light, medium, dark } = TOPIC_TONES[findSingleTopic(result)?.color ?? 'slate'];
	const colors = colorScheme === 'dark' ? [`${medium}a6`, medium, light] : [light, medium, dark];
	const getHeatLevel = createHeatScale(entries);
	const getColor = (entryCount: number): string | undefined =>
		colors[getHeatLevel(entryCount) - 1];

	const countText = formatCount(entries.length, 'entry', 'entries');
	const periodText = `${formatDate(start, 'dayMonthYear')} to ${formatDate(end, 'dayMonthYear')}`;
	return (
		<Card className="px-4 pt-4">
			<VirtualizedList<number>
				horizontal
				inverted
				style={{ width: visibleWeekCount * CELL_SIZE, alignSelf: 'center' }}
				snapToInterval={CELL_SIZE}
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				initialNumToRender={visibleWeekCount}
				windowSize={3}
				data={result}
				getItemCount={() => Math.max(weekCount, visibleWeekCount)}
				getItem={(_data, index) => subWeeks(lastWeekStart, index).getTime()}
				getItemLayout={(_data, index) => ({
					index,
					length: CELL_SIZE,
					offset: index * CELL_SIZE,
				})}
				keyExtractor={(weekStart) => String(weekStart)}
				renderItem={({ item: weekStart, index }) => (
					<HeatMapWeek
						result={result}
						weekStart={weekStart}
						showsMonth={!isLabelClipped(index)}
						selectedDay={selectedDay}
						getColor={getColor}
						onSelectDay={onSelectDay}
					/>
				)}
			/>
			<View className="mt-2 min-h-13 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-separator py-1">
				<Text
					variant="smallLabel"
					tone="muted"
					accessibilityHint={`The calendar shows ${countText}, from ${periodText}.`}
				>
					Jump to a day
				</Text>
				<DateTimeControl
					mode="date"
					timestamp={firstListedDay}
					accessibilityLabel="Jump to a day"
					onChange={(date) => onSelectDay(clamp(date, { start, end }).getTime())}
				/>
			</View>
		</Card>
	);
}
