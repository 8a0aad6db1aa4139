import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { describeValueError } from '@/components/entry/value-error-message';
import { Text } from '@/components/ui/text';
import { setInputText } from '@/domain/entry-editor/edit-draft';
import { listTextSuggestions } from '@/domain/entry-editor/field-history';
import type { FieldState } from '@/domain/entry-editor/resolve-draft';
import { findValueError } from '@/domain/entry-editor/validate-draft';
import { createSameNameFilter } from '@/domain/fields/entry-name';
import { type ControlKind, getControlKind, listScaleValues } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { FieldDef } from '@tare/protocol/field';

import { ChoiceControl } from './choice-control';
import { describeValueSource } from './editor-messages';
import { BooleanControl, DateControl, type FieldControlProps } from './field-controls';
import { ReplacedMeterRow } from './lower-reading';
import { ScaleControl } from './scale-control';
import { TextSuggestions } from './text-suggestions';
import { hasUnitInLabel, TypedControl } from './typed-control';

const CONTROLS: Readonly<Record<ControlKind, ComponentType<FieldControlProps>>> = {
	quantity: TypedControl,
	scale: ScaleControl,
	text: TypedControl,
	choices: ChoiceControl,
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
}

/** Hints at the field's saved value or, for a new entry, its last one in an entry of the same name. */
function getLastValueHint(
	{ translate }: Formatter,
	{ topic, draft, resolvedDraft, history, savedEntry }: EntryForm,
	field: FieldDef,
): string | undefined {
	const hasSameName = createSameNameFilter(topic, resolvedDraft.values);
	const lastEntry =
		savedEntry ?? history.find((entry) => field.id in entry.values && hasSameName(entry));
	const lastValue = lastEntry?.values[field.id];
	const valueText =
		lastValue === undefined ? '' : formatFieldInput(field, lastValue, draft.locale);
	if (valueText === '' || valueText.length > MAX_HINT_LENGTH) return undefined;
	return translate(
		savedEntry
			? msg({
					message: `Was ${valueText}`,
					comment: 'Short hint: the value before this edit',
				})
			: msg({
					message: `Last ${valueText}`,
					comment: 'Short hint: the previous entry’s value',
				}),
	);
}

/** A value between or outside the steps of a scale, such as 8.5 from the note, needs an input. */
function selectControlKind(
	{ field, value, inputText }: FieldState,
	isActive: boolean,
): ControlKind {
	const controlKind = getControlKind(field);
	const isOffScale = inputText !== '' && !listScaleValues(field).some((step) => step === value);
	return controlKind === 'scale' && (isOffScale || isActive) ? 'quantity' : controlKind;
}

/** A field's label and input, with its error or the source of its value. */
export function FieldRow({ form, state }: FieldRowProps): ReactNode {
	const { t } = useLingui();
	const { resolvedDraft, activeInput, history } = form;
	const { field, inputText } = state;
	const formatter = useFormatter();
	const isActive = activeInput.kind === 'field' && activeInput.fieldId === field.id;
	const controlKind = selectControlKind(state, isActive);
	const hasPills = controlKind === 'scale' || controlKind === 'choices';
	const isStacked = useHasLargeText() || hasPills || inputText.length > MAX_INLINE_TEXT_LENGTH;
	const Control = CONTROLS[controlKind];
	const error = findValueError(form.visibleErrors, field.id);
	const caption = error
		? describeValueError(formatter, field, error)
		: describeValueSource(formatter, state);
	const hasSuggestions =
		controlKind === 'text' && (isActive || (field.isEntryName === true && inputText === ''));
	const lastValueHint = getLastValueHint(formatter, form, field);
	const lowerReading = form.lowerReadings.find((reading) => reading.field.id === field.id);

	function changeText(text: string): void {
		form.updateDraft((draft) => setInputText(draft, resolvedDraft, field, text));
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
						<Text tone="muted">
							{' '}
							· {t({ message: 'required', comment: 'Follows the name of a field' })}
						</Text>
					)}
					{controlKind === 'scale' && inputText === '' && lastValueHint !== undefined && (
						<Text tone="muted"> · {lastValueHint}</Text>
					)}
				</Text>
				<Control
					state={state}
					color={form.topic.color}
					history={history}
					placeholder={lastValueHint ?? '–'}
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
				<Text
					variant="caption"
					tone={error ? 'danger' : 'muted'}
					className={cn('pb-3', hasPills ? '-mt-2' : '-mt-3.5')}
				>
					{caption}
				</Text>
			)}
			{hasSuggestions && (
				<TextSuggestions
					suggestions={listTextSuggestions(history, field, inputText)}
					onSelect={changeText}
				/>
			)}
			{lowerReading && !isActive && <ReplacedMeterRow form={form} reading={lowerReading} />}
		</View>
	);
}
