import { getDate } from 'date-fns/getDate';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { describeEntryCount } from '@/components/ui/common-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CalendarDay } from '@/domain/query/calendar';
import { useFormatter } from '@/hooks/use-formatter';

import type { HeatMapData } from './use-heat-map-data';

/** A cell is a seventh of the screen's width, so its text grows less than other text. */
export const MAX_CELL_FONT_SCALE = 1.5;

/** Text keeps a contrast of 4.5:1 on every topic's colour up to this opacity. */
const MAX_FILL_OPACITY = 0.45;

interface CalendarCellProps {
	readonly heatMap: HeatMapData;
	readonly day: CalendarDay;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

/** A day of the month above its entry count. A day without entries is disabled. */
export function CalendarCell({ heatMap, day, isSelected, onPress }: CalendarCellProps): ReactNode {
	const { currentTime, color, getIntensity } = heatMap;
	const { dayStart, entryCount } = day;
	const formatter = useFormatter();
	const { formatLongDate, formatNumber } = formatter;
	const hasEntries = entryCount > 0;
	const unselectedTone = hasEntries ? 'foreground' : 'muted';
	const textProps = {
		tone: isSelected ? 'inverse' : unselectedTone,
		numberOfLines: 1,
		maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
	} as const;
	return (
		<Touchable disabled={!hasEntries} onPress={() => onPress()} className="flex-1 p-0.5">
			<View
				className={cn('flex-1 items-center rounded-xl pt-1.5', isSelected && 'bg-accent')}
			>
				{hasEntries && !isSelected && (
					<View
						className="absolute inset-0 rounded-xl"
						style={{
							backgroundColor: color,
							opacity: getIntensity(entryCount) * MAX_FILL_OPACITY,
						}}
					/>
				)}
				<Text
					{...textProps}
					aria-label={`${formatLongDate(dayStart, currentTime)},`}
					variant={hasEntries ? 'label' : 'body'}
					className="leading-5"
				>
					{formatNumber(getDate(dayStart))}
				</Text>
				{hasEntries && (
					<Text
						{...textProps}
						aria-label={describeEntryCount(formatter, entryCount)}
						variant="caption"
						className="text-[11px] leading-3.5"
					>
						{`×${formatNumber(entryCount)}`}
					</Text>
				)}
			</View>
		</Touchable>
	);
}
