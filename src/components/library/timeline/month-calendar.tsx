import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { getSampleDay } from '@/domain/format/sample-day';
import { createCalendarMonth } from '@/domain/query/calendar';
import { listLocaleWeekdays } from '@/domain/reminders/weekdays';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { CalendarCell, MAX_CELL_FONT_SCALE } from './calendar-cell';
import { MonthStepper } from './month-stepper';
import type { HeatMapData } from './use-heat-map-data';

interface MonthCalendarProps {
	readonly heatMap: HeatMapData;
	readonly initialMonth: number;
	readonly selectedDay?: number;
	readonly onSelectDay: (dayStart: number) => void;
}

/** One month of the heat map. Its minimum width keeps seven targets 44 points wide. */
export function MonthCalendar({
	heatMap,
	initialMonth,
	selectedDay,
	onSelectDay,
}: MonthCalendarProps): ReactNode {
	const { firstWeekday, formatDate } = useFormatter();
	const hasLargeText = useHasLargeText();
	const [monthStart, setMonthStart] = useState(initialMonth);
	const { weeks, entryCount } = createCalendarMonth(heatMap.entries, monthStart, firstWeekday);
	return (
		<View className="w-full min-w-77 self-center">
			<MonthStepper
				monthStart={monthStart}
				entryCount={entryCount}
				interval={{ start: heatMap.firstMonth, end: heatMap.lastMonth }}
				onChange={setMonthStart}
			/>
			<View aria-hidden className="flex-row pt-2 pb-1">
				{listLocaleWeekdays(firstWeekday).map((weekday) => (
					<Text
						key={weekday}
						variant="caption"
						tone="muted"
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
						className="flex-1 text-center"
					>
						{formatDate(getSampleDay(weekday), 'shortWeekday')}
					</Text>
				))}
			</View>
			{weeks.map((week, weekIndex) => (
				<View key={weekIndex} className={cn('flex-row', hasLargeText ? 'h-16' : 'h-12')}>
					{week.map((day, dayIndex) => (
						<View key={dayIndex} className="flex-1">
							{day && (
								<CalendarCell
									heatMap={heatMap}
									day={day}
									isSelected={day.dayStart === selectedDay}
									onPress={() => onSelectDay(day.dayStart)}
								/>
							)}
						</View>
					))}
				</View>
			))}
		</View>
	);
}
