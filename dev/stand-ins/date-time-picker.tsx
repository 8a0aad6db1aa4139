import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';

const INPUT_FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** `inputDate` is the input's `valueAsDate`, which holds the chosen date or time in UTC. */
function mergeInputDate(value: Date, mode: DateTimePickerProps['mode'], inputDate: Date): Date {
	if (mode === 'time')
		return set(value, { hours: inputDate.getUTCHours(), minutes: inputDate.getUTCMinutes() });
	return set(value, {
		year: inputDate.getUTCFullYear(),
		month: inputDate.getUTCMonth(),
		date: inputDate.getUTCDate(),
	});
}

/** Shows `valueLabel` like a compact iOS picker, under a transparent input that opens the browser's. */
export function PreviewDateTimePicker({
	mode,
	value,
	valueLabel,
	accessibilityLabel,
	colorScheme,
	onChange,
}: DateTimePickerProps): ReactNode {
	return (
		<span
			className="stand-in-date-time"
			style={{ colorScheme }}
			data-color-scheme={colorScheme}
		>
			<span aria-hidden>{valueLabel}</span>
			<input
				type={mode}
				aria-label={accessibilityLabel}
				value={format(value, INPUT_FORMAT_BY_MODE[mode])}
				onClick={(event) => event.currentTarget.showPicker()}
				onChange={(event) => {
					const inputDate = event.currentTarget.valueAsDate;
					if (inputDate) onChange(mergeInputDate(value, mode, inputDate));
				}}
			/>
		</span>
	);
}
