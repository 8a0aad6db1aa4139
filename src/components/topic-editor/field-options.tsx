import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { SwitchRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { isNumericField } from '@/domain/columns';

import type { FieldInputProps } from './field-input-props';
import { findErrorMessage } from './topic-error-messages';

interface LimitFieldProps extends FieldInputProps {
	readonly bound: 'min' | 'max';
	readonly label: string;
}

function LimitField({ bound, label, draft, field, errors, onChange }: LimitFieldProps): ReactNode {
	const errorMessage = findErrorMessage(errors, bound, field.id);
	const isUnreadable = errorMessage !== undefined && field[bound] === undefined;
	return (
		<ValueField
			isOnCard
			label={label}
			placeholder="None"
			field={{ ...field, min: undefined, max: undefined }}
			value={draft[`${bound}Text`]}
			errorMessage={isUnreadable ? describeExpectedValue(field) : errorMessage}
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
