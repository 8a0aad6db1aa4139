import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getSampleDay } from '@/domain/format/sample-day';
import { listLocaleWeekdays } from '@/domain/reminders/weekdays';
import { toggleItem } from '@/domain/toggle-item';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface WeekdayPickerProps {
	readonly weekdays: readonly number[];
	readonly onChange: (weekdays: readonly number[]) => void;
}

/** The minimum width keeps seven targets 44 points wide on the narrowest phone. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	return (
		<View
			role="group"
			aria-label={t`Days`}
			className={cn(
				'w-full min-w-77 flex-row self-center',
				hasLargeText && 'flex-wrap gap-y-2',
			)}
		>
			{listLocaleWeekdays(formatter.firstWeekday).map((weekday) => {
				const isSelected = weekdays.includes(weekday);
				const day = getSampleDay(weekday);
				return (
					<Touchable
						key={weekday}
						role="checkbox"
						aria-label={formatter.formatDate(day, 'weekday')}
						aria-checked={isSelected}
						onPress={() => onChange(toggleItem(weekdays, weekday))}
						className={cn(
							'min-h-11 items-center justify-center',
							hasLargeText ? 'w-1/4' : 'flex-1',
						)}
					>
						<View
							className={cn(
								'items-center justify-center rounded-full px-0.5',
								hasLargeText ? 'size-18' : 'size-10',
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
