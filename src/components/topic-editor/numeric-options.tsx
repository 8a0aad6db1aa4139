import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { SwitchRow } from '@/components/ui/list-row';
import { PillPicker } from '@/components/ui/pill-picker';
import { Text } from '@/components/ui/text';
import { getTypeTraits, type Meaning } from '@/domain/fields/field-behavior';
import { useFormatter } from '@/hooks/use-formatter';

import type { FieldInputProps } from './field-input-props';
import { MEANING_LABELS } from './field-types';
import { findErrorMessage } from './topic-error-messages';

const MEANING_HINTS: Readonly<Record<Meaning, MessageDescriptor>> = {
	level: msg`A level is averaged, like a weight or a temperature.`,
	amount: msg`An amount is added up, like a distance or a drink.`,
	meter: msg`The change between readings counts, like on an electricity meter or an odometer.`,
};

interface LimitFieldProps extends FieldInputProps {
	readonly bound: 'min' | 'max';
	readonly label: string;
}

function LimitField({ bound, label, draft, field, errors, onChange }: LimitFieldProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const errorMessage = findErrorMessage(formatter, errors, bound, field.id);
	const textKey = bound === 'min' ? 'minText' : 'maxText';
	const isUnreadable = errorMessage !== undefined && field[bound] === undefined;
	return (
		<ValueField
			isOnCard
			label={label}
			placeholder={t({ message: 'None', context: 'No limit' })}
			field={{ ...field, min: undefined, max: undefined }}
			value={draft[textKey]}
			errorMessage={isUnreadable ? describeExpectedValue(formatter, field) : errorMessage}
			onChangeText={(limitText) => onChange({ [textKey]: limitText })}
			className="flex-1"
		/>
	);
}

/** The meaning, scale and limits of a number or duration. */
export function NumericOptions(inputProps: FieldInputProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, field, errors, onChange } = inputProps;
	const { meanings, canBeScale } = getTypeTraits(field.type);
	const { meaning = 'level' } = field;
	const scaleMessage = findErrorMessage(formatter, errors, 'scale', field.id);

	function setIsScale(isScale: boolean): void {
		const limits = { minText: draft.minText || '1', maxText: draft.maxText || '5' };
		onChange(isScale ? { isScale, ...limits } : { isScale });
	}

	return (
		<>
			<View className="gap-1">
				<PillPicker
					title={t`Meaning`}
					options={meanings.map((value) => ({ value, label: t(MEANING_LABELS[value]) }))}
					selectedValue={meaning}
					onSelect={(value) => onChange({ meaning: value })}
				/>
				<Text variant="caption" tone="muted" className="px-1">
					{t(MEANING_HINTS[meaning])}
				</Text>
			</View>
			{canBeScale && meaning !== 'meter' && (
				<View className="-my-2 px-1">
					<SwitchRow
						title={t`Scale`}
						description={t`Pick from min to max with one tap.`}
						isOn={field.isScale ?? false}
						onChange={setIsScale}
					/>
				</View>
			)}
			<View className="gap-2">
				<View className="flex-row gap-3">
					<LimitField {...inputProps} bound="min" label={t`Min`} />
					<LimitField {...inputProps} bound="max" label={t`Max`} />
				</View>
				<Text variant="caption" tone={scaleMessage ? 'danger' : 'muted'} className="px-1">
					{scaleMessage ??
						t`Min and max catch typing mistakes: a value outside them can’t be saved. To watch a range, set a target.`}
				</Text>
			</View>
		</>
	);
}
