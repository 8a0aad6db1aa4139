import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { getKeyboardType } from '@/components/entry/keyboard-type';
import { hasTypedUnit } from '@/components/entry/parsed-value-text';
import { DateTimeControl } from '@/components/ui/date-time-control';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import type { FieldState } from '@/domain/entry-editor/resolve-draft';
import { useAdapters } from '@/hooks/use-app';
import type { FieldDef } from '@tare/protocol/field';

export interface FieldControlProps {
	readonly state: FieldState;
	readonly placeholder: string;
	readonly isInvalid: boolean;
	/** Whether the control is below its label rather than beside it. */
	readonly isStacked: boolean;
	/** Receives text that `parseFieldInput` reads; empty text clears the field. */
	readonly onChangeText: (text: string) => void;
	readonly onFocus: () => void;
	readonly onBlur: () => void;
}

const BOOLEAN_OPTIONS = [
	{ label: 'Yes', value: true },
	{ label: 'No', value: false },
];

const MAX_INLINE_UNIT_LENGTH = 7;

/** Returns whether the unit belongs in the label, because it cannot directly follow the value. */
export function hasUnitInLabel({ unit }: FieldDef, isStacked: boolean): boolean {
	return unit !== undefined && (isStacked || unit.length > MAX_INLINE_UNIT_LENGTH);
}

/** The input of a number, duration or text field. */
export function TypedControl({
	state,
	isInvalid,
	isStacked,
	...inputProps
}: FieldControlProps): ReactNode {
	const { field, inputText } = state;
	const isText = field.type === 'text';
	return (
		<View
			className={cn(
				'flex-1 flex-row items-center gap-1',
				isStacked ? 'min-w-full' : 'min-w-[45%]',
			)}
		>
			<TextInput
				{...inputProps}
				aria-label={field.name}
				accessibilityHint={field.unit}
				value={inputText}
				keyboardType={getKeyboardType(field)}
				autoCapitalize={isText ? 'sentences' : 'none'}
				autoCorrect={isText}
				// On Android, a right-aligned single-line input keeps a drag from scrolling the form.
				multiline
				scrollEnabled={false}
				submitBehavior="blurAndSubmit"
				className={cn(
					'min-h-11 flex-1 px-0 pb-4',
					isStacked ? 'pt-0 text-left' : 'pt-4 text-right',
					inputText ? 'font-medium' : 'font-normal',
					isInvalid && 'text-danger',
				)}
			/>
			{field.unit !== undefined &&
				!hasUnitInLabel(field, isStacked) &&
				!hasTypedUnit(inputText) && (
					<Text aria-hidden tone="muted">
						{field.unit}
					</Text>
				)}
		</View>
	);
}

/** Pressing the selected answer clears it, since an unanswered field differs from "No". */
export function BooleanControl({ state, onChangeText }: FieldControlProps): ReactNode {
	return (
		<View role="radiogroup" aria-label={state.field.name} className="flex-row gap-2 py-1">
			{BOOLEAN_OPTIONS.map(({ label, value }) => (
				<Pill
					key={label}
					label={label}
					accessibilityLabel={`${state.field.name}: ${label}`}
					isSelected={state.value === value}
					onPress={() => onChangeText(state.value === value ? '' : label)}
				/>
			))}
		</View>
	);
}

export function DateControl({ state, onChangeText }: FieldControlProps): ReactNode {
	const { field, value } = state;
	const { clock } = useAdapters();

	function setDate(date: Date | number): void {
		onChangeText(formatISO(date, { representation: 'date' }));
	}

	if (typeof value !== 'string') {
		return (
			<Pill
				icon={CalendarPlus}
				label="Add date"
				accessibilityLabel={`${field.name}: Add date`}
				onPress={() => setDate(clock.getTime())}
			/>
		);
	}
	return (
		<View className="-mr-3 flex-row items-center py-1">
			<DateTimeControl
				mode="date"
				accessibilityLabel={field.name}
				timestamp={parseISO(value).getTime()}
				onChange={setDate}
			/>
			<IconButton
				icon={X}
				accessibilityLabel={`Clear ${field.name}`}
				onPress={() => onChangeText('')}
			/>
		</View>
	);
}
