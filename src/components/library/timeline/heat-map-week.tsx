import { getDate } from 'date-fns/getDate';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type CalendarDay, DAYS_PER_WEEK, listCalendarDays } from '@/domain/query/calendar';
import type { QueryResult } from '@/domain/query/run-query';
import { useFormatter } from '@/hooks/use-formatter';

export const CELL_SIZE = 20;

const CELL_STYLE = { width: CELL_SIZE, height: CELL_SIZE };

interface HeatMapWeekProps {
	readonly result: QueryResult;
	readonly weekStart: number;
	readonly showsMonth: boolean;
	readonly selectedDay?: number;
	readonly getColor: (entryCount: number) => string | undefined;
	readonly onSelectDay: (dayStart: number) => void;
}

/** A column of seven days, above the name of any month that starts in it. */
export function HeatMapWeek({
	result,
	weekStart,
	showsMonth,
	selectedDay,
	getColor,
	onSelectDay,
}: HeatMapWeekProps): ReactNode {
	const { currentTime } = result.request;
	const { formatCount, formatDate, formatLongDate } = useFormatter();
	const days = listCalendarDays(result.getAllNewestFirst(), weekStart, DAYS_PER_WEEK);
	const monthStart = days.find(({ dayStart }) => getDate(dayStart) === 1)?.dayStart;

	function renderDay({ dayStart, entryCount }: CalendarDay): ReactNode {
		if (entryCount === 0) {
			return (
				<View key={dayStart} className="p-0.5" style={CELL_STYLE}>
					{dayStart <= currentTime && (
						<View className="flex-1 rounded-[5px] bg-default" />
					)}
				</View>
			);
		}
		const isSelected = selectedDay !== undefined && isSameDay(dayStart, selectedDay);
		const countText = formatCount(entryCount, 'entry', 'entries');
		return (
			<Touchable
				key={dayStart}
				aria-label={`${formatLongDate(dayStart, currentTime)}, ${countText}`}
				onPress={() => onSelectDay(dayStart)}
				className={cn(
					isSelected ? 'rounded-[7px] border-2 border-foreground p-px' : 'p-0.5',
				)}
				style={CELL_STYLE}
			>
				<View
					className="flex-1 rounded-[5px]"
					style={{ backgroundColor: getColor(entryCount) }}
				/>
			</Touchable>
		);
	}

	return (
		<View className="pb-6" style={{ width: CELL_SIZE }}>
			{days.map(renderDay)}
			{showsMonth && monthStart !== undefined && (
				<View aria-hidden className="absolute right-0.5 bottom-0 w-20 items-end">
					<Text
						variant="caption"
						tone="muted"
						numberOfLines={1}
						maxFontSizeMultiplier={1.3}
					>
						{formatDate(
							monthStart,
							isSameYear(monthStart, currentTime) ? 'shortMonth' : 'shortMonthYear',
						)}
					</Text>
				</View>
			)}
		</View>
	);
}
