import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-formatter';

import type { FieldInputProps } from './field-input-props';
import { findErrorMessage } from './topic-error-messages';

/** The choices of a text field, and whether it names the entry. */
export function TextOptions({ draft, field, errors, onChange }: FieldInputProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	return (
		<>
			<TextField
				isOnCard
				multiline
				numberOfLines={draft.choiceText.split('\n').length}
				label={t`Choices`}
				placeholder={t({ message: 'None', context: 'No choices' })}
				hint={t`One on each line. You can add more while you log.`}
				value={draft.choiceText}
				errorMessage={findErrorMessage(formatter, errors, 'choices', field.id)}
				onChangeText={(choiceText) => onChange({ choiceText })}
			/>
			<View className="-my-2 px-1">
				{field.choices && !field.isEntryName && (
					<SwitchRow
						title={t`Allow several`}
						description={t`An entry can have more than one choice.`}
						isOn={field.allowsMultipleChoices ?? false}
						onChange={(allowsMultipleChoices) => onChange({ allowsMultipleChoices })}
					/>
				)}
				<SwitchRow
					title={t`Names the entry`}
					description={t`Like an exercise or a bean. Entries are compared with others of the same name.`}
					isOn={field.isEntryName ?? false}
					isDisabled={field.isHidden}
					onChange={(isEntryName) => onChange({ isEntryName })}
				/>
			</View>
		</>
	);
}
