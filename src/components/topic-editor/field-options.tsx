import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { useFormatter } from '@/hooks/use-formatter';

import type { FieldInputProps } from './field-input-props';
import { NumericOptions } from './numeric-options';
import { TextOptions } from './text-options';
import { findErrorMessage } from './topic-error-messages';

interface FieldOptionsProps extends FieldInputProps {
	readonly canBeRequired: boolean;
}

/** The properties of a field that can change after its topic has entries. */
export function FieldOptions({ canBeRequired, ...inputProps }: FieldOptionsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, field, errors, onChange } = inputProps;
	const { isNumeric, isText } = getTypeTraits(field.type);
	return (
		<>
			{isNumeric && <NumericOptions {...inputProps} />}
			{isText && <TextOptions {...inputProps} />}
			<TextField
				isOnCard
				label={t`Aliases`}
				placeholder={t({ message: 'None', context: 'No aliases' })}
				hint={t`Other words you write for this field in a note, with commas between them.`}
				value={draft.aliasText}
				autoCapitalize="none"
				autoCorrect={false}
				errorMessage={findErrorMessage(formatter, errors, 'aliases', field.id)}
				onChangeText={(aliasText) => onChange({ aliasText })}
			/>
			<View className="px-1">
				<SwitchRow
					title={t`Required`}
					description={
						canBeRequired
							? t`An entry can’t be saved without it.`
							: t`A new field is optional, since earlier entries don’t have it.`
					}
					isOn={draft.required}
					isDisabled={!canBeRequired}
					onChange={(required) => onChange({ required })}
				/>
				<SwitchRow
					title={t`Keep last value`}
					description={t`A new entry starts with it filled in.`}
					isOn={draft.shouldPrefill ?? false}
					onChange={(shouldPrefill) => onChange({ shouldPrefill })}
				/>
				<SwitchRow
					title={t`Hide field`}
					description={t`Its saved values are kept.`}
					isOn={draft.isHidden ?? false}
					onChange={(isHidden) => onChange({ isHidden })}
				/>
			</View>
		</>
	);
}
