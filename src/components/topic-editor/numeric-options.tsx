import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { SwitchRow } from '@/components/ui/list-row';
import { PillPicker } from '@/components/ui/pill-picker';
import { Text } from '@/components/ui/text';
import { getTypeTraits, type Meaning } from '@/domain/fields/field-behavior';

import type { FieldInputProps } from './field-input-props';
import { MEANING_LABELS } from './field-types';
import { findErrorMessage } from './topic-error-messages';

const MEANING_HINTS: Readonly<Record<Meaning, string>> = {
	level: 'A level is averaged, like a weight or a temperature.',
	amount: 'An amount is added up, like a distance or a drink.',
	meter: 'The change between readings counts, like on an electricity meter or an odometer.',
};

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

/** The meaning, scale and limits of a number or duration. */
export function NumericOptions(inputProps: FieldInputProps): ReactNode {
	const { draft, field, errors, onChange } = inputProps;
	const { meanings, canBeScale } = getTypeTraits(field.type);
	const { meaning = 'level' } = field;
	const scaleMessage = findErrorMessage(errors, 'scale', field.id);

	function setIsScale(isScale: boolean): void {
		const limits = { minText: draft.minText || '1', maxText: draft.maxText || '5' };
		onChange(isScale ? { isScale, ...limits } : { isScale });
	}

	return (
		<>
			<View className="gap-1">
				<PillPicker
					title="Meaning"
					options={meanings.map((value) => ({ value, label: MEANING_LABELS[value] }))}
					selectedValue={meaning}
					onSelect={(value) => onChange({ meaning: value })}
				/>
				<Text variant="caption" tone="muted" className="px-1">
					{MEANING_HINTS[meaning]}
				</Text>
			</View>
			{canBeScale && meaning !== 'meter' && (
				<View className="-my-2 px-1">
					<SwitchRow
						title="Scale"
						description="Pick from min to max with one tap."
						isOn={field.isScale ?? false}
						onChange={setIsScale}
					/>
				</View>
			)}
			<View className="gap-2">
				<View className="flex-row gap-3">
					<LimitField {...inputProps} bound="min" label="Min" />
					<LimitField {...inputProps} bound="max" label="Max" />
				</View>
				<Text variant="caption" tone={scaleMessage ? 'danger' : 'muted'} className="px-1">
					{scaleMessage ??
						'Min and max catch typing mistakes: a value outside them can’t be saved. To watch a range, add an alert to the topic.'}
				</Text>
			</View>
		</>
	);
}
