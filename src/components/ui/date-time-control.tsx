import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { useAdapters } from '@/hooks/use-app';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useFormatter } from '@/hooks/use-formatter';

import { ListRow } from './list-row';

interface DateTimeControlProps {
	readonly mode: 'date' | 'time';
	readonly accessibilityLabel: string;
	readonly timestamp: number;
	/** Receives `timestamp` with only the part that `mode` names changed. */
	readonly onChange: (date: Date) => void;
}

/** The system's date or time picker, in the app's theme and the phone's locale. */
export function DateTimeControl({ timestamp, ...pickerProps }: DateTimeControlProps): ReactNode {
	const { DateTimePicker } = useAdapters();
	const { formatDate, formatTime } = useFormatter();
	const colorScheme = useColorScheme();
	const isDate = pickerProps.mode === 'date';
	return (
		<DateTimePicker
			{...pickerProps}
			value={new Date(timestamp)}
			valueLabel={isDate ? formatDate(timestamp, 'dayMonthYear') : formatTime(timestamp)}
			colorScheme={colorScheme}
		/>
	);
}

interface DateTimeRowProps extends Omit<DateTimeControlProps, 'accessibilityLabel'> {
	readonly title: string;
}

export function DateTimeRow({ title, ...controlProps }: DateTimeRowProps): ReactNode {
	const control = <DateTimeControl {...controlProps} accessibilityLabel={title} />;
	return <ListRow title={title} trailing={control} />;
}

interface DateRowProps {
	readonly title: string;
	readonly date: string;
	readonly onChange: (date: string) => void;
}

/** A `DateTimeRow` for a calendar date in `YYYY-MM-DD` form. */
export function DateRow({ title, date, onChange }: DateRowProps): ReactNode {
	return (
		<DateTimeRow
			mode="date"
			title={title}
			timestamp={parseISO(date).getTime()}
			onChange={(nextDate) => onChange(formatISO(nextDate, { representation: 'date' }))}
		/>
	);
}
