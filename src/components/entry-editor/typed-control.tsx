import { type ReactNode, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { getKeyboardType } from '@/components/entry/keyboard-type';
import { hasTypedUnit } from '@/components/entry/parsed-value-text';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { FieldDef } from '@tare/protocol/field';

import type { FieldControlProps } from './field-controls';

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
	placeholder,
	onChangeText,
	onFocusChange,
}: FieldControlProps): ReactNode {
	const { field, inputText } = state;
	const { isText } = getTypeTraits(field.type);
	const inputRef = useRef<NativeTextInput>(null);
	const [isFocused, setIsFocused] = useState(false);

	function changeFocus(isInputFocused: boolean): void {
		setIsFocused(isInputFocused);
		onFocusChange(isInputFocused);
	}

	/** Typing then replaces a number, and continues a text. */
	function focusInput(): void {
		inputRef.current?.focus();
		inputRef.current?.setSelection(isText ? inputText.length : 0, inputText.length);
	}

	return (
		<>
			<View
				className={cn(
					'flex-1 flex-row items-center gap-1',
					isStacked ? 'min-w-full' : 'min-w-[45%]',
				)}
			>
				<TextInput
					ref={inputRef}
					aria-label={field.name}
					accessibilityHint={field.unit}
					value={inputText}
					placeholder={placeholder}
					onChangeText={onChangeText}
					keyboardType={getKeyboardType(field)}
					autoCapitalize={isText ? 'sentences' : 'none'}
					autoCorrect={isText}
					// On Android, a right-aligned single-line input keeps a drag from scrolling the form.
					multiline
					scrollEnabled={false}
					submitBehavior="blurAndSubmit"
					onFocus={() => changeFocus(true)}
					onBlur={() => changeFocus(false)}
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
			{/* Covers the parent row. A press beside a right-aligned value would put the caret before it. */}
			{!isFocused && (
				<Pressable
					aria-hidden
					accessible={false}
					tabIndex={-1}
					onPress={focusInput}
					className="absolute inset-0"
				/>
			)}
		</>
	);
}
