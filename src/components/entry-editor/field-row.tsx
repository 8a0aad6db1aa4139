import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { describeValueError } from '@/components/entry/value-error-message';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/domain/entry';
import { setInputText } from '@/domain/entry-editor/edit-draft';
import { findLastValue, listTextSuggestions } from '@/domain/entry-editor/field-history';
import type { FieldState } from '@/domain/entry-editor/resolve-draft';
import { findValueError } from '@/domain/entry-editor/validate-draft';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { FieldDef, FieldType } from '@tare/protocol/field';

import { describeValueSource } from './editor-messages';
import { BooleanControl, DateControl, type FieldControlProps } from './field-controls';
import { hasUnitInLabel, TypedControl } from './typed-control';

const CONTROLS: Readonly<Record<FieldType, ComponentType<FieldControlProps>>> = {
	number: TypedControl,
	duration: TypedControl,
	text: TypedControl,
	bool: BooleanControl,
	date: DateControl,
};

/** A longer hint would wrap inside the input. */
const MAX_HINT_LENGTH = 14;
/** Longer text moves below its label, where it has the row's full width. */
const MAX_INLINE_TEXT_LENGTH = 28;

interface FieldRowProps {
	readonly form: EntryForm;
	readonly state: FieldState;
	/** The topic's newest entries. */
	readonly history: readonly Entry[];
}

function getPlaceholder({ draft }: EntryForm, field: FieldDef, history: readonly Entry[]): string {
	const lastValue = draft.isNew ? findLastValue(history, field) : undefined;
	const hint = lastValue === undefined ? '' : formatFieldInput(field, lastValue, draft.locale);
	return hint && hint.length <= MAX_HINT_LENGTH ? `Last ${hint}` : '–';
}

/** A field's label and input, with its error or the source of its value. */
export function FieldRow({ form, state, history }: FieldRowProps): ReactNode {
	const { session, resolvedDraft, activeInput } = form;
	const { field, inputText } = state;
	const formatter = useFormatter();
	const isStacked = useHasLargeText() || inputText.length > MAX_INLINE_TEXT_LENGTH;
	const Control = CONTROLS[field.type];
	const error = findValueError(form.visibleErrors, field.id);
	const caption = error
		? describeValueError(formatter, field, error)
		: describeValueSource(formatter, state);
	const isActive = activeInput.kind === 'field' && activeInput.fieldId === field.id;
	const suggestions =
		isActive && field.type === 'text' ? listTextSuggestions(history, field, inputText) : [];

	function changeText(text: string): void {
		session.updateDraft((draft) => setInputText(draft, resolvedDraft, field, text));
	}

	return (
		<View>
			<View className="min-h-13 flex-row flex-wrap items-center justify-between gap-x-3">
				<Text
					tone={error ? 'danger' : 'foreground'}
					className={cn('pt-3.5', isStacked ? 'w-full pb-1' : 'max-w-[50%] pb-3.5')}
				>
					{field.name}
					{hasUnitInLabel(field, isStacked) && <Text tone="muted"> ({field.unit})</Text>}
					{field.required && inputText === '' && !error && (
						<Text tone="muted"> · required</Text>
					)}
				</Text>
				<Control
					state={state}
					placeholder={getPlaceholder(form, field, history)}
					isInvalid={error !== undefined}
					isStacked={isStacked}
					onChangeText={changeText}
					onFocusChange={(isFocused) =>
						form.setActiveInput(
							isFocused ? { kind: 'field', fieldId: field.id } : { kind: 'none' },
						)
					}
				/>
			</View>
			{caption !== undefined && (
				<Text variant="caption" tone={error ? 'danger' : 'muted'} className="-mt-3.5 pb-3">
					{caption}
				</Text>
			)}
			{suggestions.length > 0 && (
				<View className="pb-2">
					<PillRow>
						{suggestions.map((text) => (
							<Pill key={text} label={text} onPress={() => changeText(text)} />
						))}
					</PillRow>
				</View>
			)}
		</View>
	);
}
