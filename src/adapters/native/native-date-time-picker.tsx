import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';

/** The system pickers also reset the seconds, which would reorder entries within a minute. */
function mergePickedPart(value: Date, pickedValue: Date, mode: DateTimePickerProps['mode']): Date {
	if (mode === 'time') {
		return set(value, { hours: pickedValue.getHours(), minutes: pickedValue.getMinutes() });
	}
	return set(value, {
		year: pickedValue.getFullYear(),
		month: pickedValue.getMonth(),
		date: pickedValue.getDate(),
	});
}

export function NativeDateTimePicker({
	mode,
	value,
	accessibilityLabel,
	colorScheme,
	valueLabel,
	onChange,
}: DateTimePickerProps): ReactElement {
	function handleValueChange(_event: unknown, pickedValue: Date): void {
		onChange(mergePickedPart(value, pickedValue, mode));
	}

	function openDialog(): void {
		DateTimePickerAndroid.open({ mode, value, onValueChange: handleValueChange });
	}

	if (Platform.OS === 'ios') {
		return (
			<DateTimePicker
				mode={mode}
				value={value}
				display="compact"
				themeVariant={colorScheme}
				accessibilityLabel={accessibilityLabel}
				onValueChange={handleValueChange}
			/>
		);
	}

	return (
		<Pressable
			className="min-h-11 justify-center rounded-full bg-default px-4 active:opacity-60"
			accessibilityRole="button"
			accessibilityLabel={accessibilityLabel}
			accessibilityValue={{ text: valueLabel }}
			onPress={openDialog}
		>
			<Text className="text-base font-medium text-foreground">{valueLabel}</Text>
		</Pressable>
	);
}
