import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';

import type { FieldInputProps } from './field-input-props';
import { findErrorMessage } from './topic-error-messages';

/** The choices of a text field, and whether it names the entry. */
export function TextOptions({ draft, field, errors, onChange }: FieldInputProps): ReactNode {
	return (
		<>
			<TextField
				isOnCard
				multiline
				numberOfLines={draft.choiceText.split('\n').length}
				label="Choices"
				placeholder="None"
				hint="One on each line. You can add more while you log."
				value={draft.choiceText}
				errorMessage={findErrorMessage(errors, 'choices', field.id)}
				onChangeText={(choiceText) => onChange({ choiceText })}
			/>
			<View className="-my-2 px-1">
				{field.choices && !field.isEntryName && (
					<SwitchRow
						title="Allow several"
						description="An entry can have more than one choice."
						isOn={field.allowsMultipleChoices ?? false}
						onChange={(allowsMultipleChoices) => onChange({ allowsMultipleChoices })}
					/>
				)}
				<SwitchRow
					title="Names the entry"
					description="Like an exercise or a bean. Entries are compared with others of the same name."
					isOn={field.isEntryName ?? false}
					isDisabled={field.isHidden}
					onChange={(isEntryName) => onChange({ isEntryName })}
				/>
			</View>
		</>
	);
}
