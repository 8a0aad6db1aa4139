import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getKeyboardType } from '@/components/entry/keyboard-type';
import { describeValueError } from '@/components/entry/value-error-message';
import { SwitchRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { isNumericField } from '@/domain/columns';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatFieldInput } from '@/domain/parser/field-input';
import { useFormatter } from '@/hooks/use-formatter';

import type { FieldInputProps } from './field-input-props';
import { findErrorMessage } from './topic-error-messages';

interface LimitFieldProps extends FieldInputProps {
	readonly bound: 'min' | 'max';
	readonly label: string;
}

function LimitField({ bound, label, draft, field, errors, onChange }: LimitFieldProps): ReactNode {
	const formatter = useFormatter();
	const text = draft[`${bound}Text`];
	const limit = field[bound];
	const errorMessage = findErrorMessage(errors, bound, field.id);

	/** Shows how "7:30", or a value in another unit, was read. */
	function describeReading(): string | undefined {
		if (limit === undefined) return undefined;
		const valueText = formatFieldInput(field, limit, formatter.locale);
		const readingText = joinValueAndUnit({ text: valueText, unit: field.unit });
		return [valueText, readingText].includes(text.trim())
			? undefined
			: `Read as ${readingText}`;
	}

	return (
		<TextField
			isOnCard
			label={label}
			placeholder="None"
			value={text}
			keyboardType={getKeyboardType({ ...field, min: undefined })}
			autoCapitalize="none"
			autoCorrect={false}
			hint={describeReading()}
			errorMessage={
				errorMessage !== undefined && limit === undefined
					? describeValueError(formatter, field, {
							code: 'invalid-type',
							expectedType: field.type,
						})
					: errorMessage
			}
			onChangeText={(limitText) => onChange({ [`${bound}Text`]: limitText })}
			className="flex-1"
		/>
	);
}

interface FieldOptionsProps extends FieldInputProps {
	readonly canBeRequired: boolean;
}

/** The properties of a field that can change after its topic has entries. */
export function FieldOptions({ canBeRequired, ...inputProps }: FieldOptionsProps): ReactNode {
	const { draft, field, errors, onChange } = inputProps;
	return (
		<>
			{isNumericField(field) && (
				<View className="gap-2">
					<View className="flex-row gap-3">
						<LimitField {...inputProps} bound="min" label="Min" />
						<LimitField {...inputProps} bound="max" label="Max" />
					</View>
					<Text variant="caption" tone="muted" className="px-1">
						Min and max catch typing mistakes: a value outside them can’t be saved. To
						watch a range, add an alert to the topic.
					</Text>
				</View>
			)}
			<TextField
				isOnCard
				label="Aliases"
				placeholder="None"
				hint="Other words you write for this field in a note, with commas between them."
				value={draft.aliasText}
				autoCapitalize="none"
				autoCorrect={false}
				errorMessage={findErrorMessage(errors, 'aliases', field.id)}
				onChangeText={(aliasText) => onChange({ aliasText })}
			/>
			<View className="px-1">
				<SwitchRow
					title="Required"
					description={
						canBeRequired
							? 'An entry can’t be saved without it.'
							: 'A new field is optional, since earlier entries don’t have it.'
					}
					isOn={draft.required}
					isDisabled={!canBeRequired}
					onChange={(required) => onChange({ required })}
				/>
				<SwitchRow
					title="Keep last value"
					description="A new entry starts with it filled in."
					isOn={draft.shouldPrefill ?? false}
					onChange={(shouldPrefill) => onChange({ shouldPrefill })}
				/>
				<SwitchRow
					title="Hide field"
					description="Its saved values are kept."
					isOn={draft.isHidden ?? false}
					onChange={(isHidden) => onChange({ isHidden })}
				/>
			</View>
		</>
	);
}
