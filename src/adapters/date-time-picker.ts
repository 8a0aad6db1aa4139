export interface DateTimePickerProps {
	readonly mode: 'date' | 'time';
	readonly value: Date;
	readonly accessibilityLabel: string;
	readonly colorScheme: 'light' | 'dark';
	/** The formatted `value`, for a platform whose picker is a dialog behind a button. */
	readonly valueLabel: string;
	/** Receives `value` with only the part that `mode` names changed. */
	readonly onChange: (value: Date) => void;
}
