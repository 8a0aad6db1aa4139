import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getSampleDay } from '@/domain/format/sample-day';
import { useFormatter } from '@/hooks/use-formatter';

import { listLocaleWeekdays } from './reminder-text';

interface WeekdayPickerProps {
	readonly weekdays: readonly number[];
	readonly onChange: (weekdays: readonly number[]) => void;
}

/** The negative margin keeps seven targets 44 points wide on the narrowest phone. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
	const formatter = useFormatter();

	function toggleWeekday(weekday: number): void {
		const otherWeekdays = weekdays.filter((other) => other !== weekday);
		onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
	}

	return (
		<View role="group" aria-label="Days" className="-mx-2.5 flex-row">
			{listLocaleWeekdays(formatter).map((weekday) => {
				const isSelected = weekdays.includes(weekday);
				const day = getSampleDay(weekday);
				return (
					<Touchable
						key={weekday}
						role="checkbox"
						aria-label={formatter.formatDate(day, 'weekday')}
						aria-checked={isSelected}
						onPress={() => toggleWeekday(weekday)}
						className="min-h-11 flex-1 items-center justify-center"
					>
						<View
							className={cn(
								'size-10.5 items-center justify-center rounded-full px-0.5',
								isSelected ? 'bg-accent' : 'border border-separator',
							)}
						>
							<Text
								variant={isSelected ? 'smallLabel' : 'small'}
								tone={isSelected ? 'inverse' : 'muted'}
								numberOfLines={1}
								adjustsFontSizeToFit
							>
								{formatter.formatDate(day, 'shortWeekday')}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
