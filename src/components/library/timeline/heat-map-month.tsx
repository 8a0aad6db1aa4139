import { useLingui } from '@lingui/react/macro';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { describeEntryCount } from '@/components/ui/common-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type CalendarDay, createCalendarMonth, DAYS_PER_WEEK } from '@/domain/query/calendar';
import { useFormatter } from '@/hooks/use-formatter';

import type { HeatMapData } from './use-heat-map-data';

const CELL_SIZE = 14;
const MONTH_PADDING = 6;

export const MONTH_WIDTH = DAYS_PER_WEEK * CELL_SIZE + 2 * MONTH_PADDING;

interface HeatMapMonthProps {
	readonly heatMap: HeatMapData;
	readonly monthStart: number;
	readonly selectedDay?: number;
	readonly onPress: () => void;
}

/** A month in miniature. Its days are too small to tap, so the whole month is one target. */
export function HeatMapMonth({
	heatMap,
	monthStart,
	selectedDay,
	onPress,
}: HeatMapMonthProps): ReactNode {
	const { t } = useLingui();
	const { entries, currentTime, firstMonth, color, getIntensity } = heatMap;
	const formatter = useFormatter();
	const { firstWeekday, formatDate } = formatter;
	const { weeks, entryCount } = createCalendarMonth(entries, monthStart, firstWeekday);
	const titleStyle = isSameYear(monthStart, currentTime) ? 'shortMonth' : 'shortMonthYear';
	const title = formatDate(monthStart, titleStyle);

	function renderDay(day: CalendarDay): ReactNode {
		if (day.dayStart === selectedDay) return <View className="flex-1 rounded-full bg-accent" />;
		if (day.entryCount === 0) {
			const isFuture = day.dayStart > currentTime;
			return (
				<View className={cn('flex-1 rounded-[3px] bg-default', isFuture && 'opacity-40')} />
			);
		}
		return (
			<View
				className="flex-1 rounded-[3px]"
				style={{ backgroundColor: color, opacity: getIntensity(day.entryCount) }}
			/>
		);
	}

	return (
		<Touchable
			aria-label={`${title}, ${describeEntryCount(formatter, entryCount)}`}
			accessibilityHint={t`Shows its days`}
			disabled={monthStart < firstMonth}
			onPress={() => onPress()}
			style={{ width: MONTH_WIDTH, paddingHorizontal: MONTH_PADDING }}
		>
			<Text
				variant="smallLabel"
				numberOfLines={1}
				maxFontSizeMultiplier={1.3}
				className="px-px pb-1"
			>
				{title}
			</Text>
			{weeks.map((week, weekIndex) => (
				<View key={weekIndex} className="flex-row">
					{week.map((day, dayIndex) => (
						<View
							key={dayIndex}
							className="p-px"
							style={{ width: CELL_SIZE, height: CELL_SIZE }}
						>
							{day && renderDay(day)}
						</View>
					))}
				</View>
			))}
		</Touchable>
	);
}
