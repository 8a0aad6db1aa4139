import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { listTextSuggestions } from '@/domain/entry-editor/field-history';
import {
	addChoice,
	findChoice,
	removeDuplicateTexts,
	splitChoices,
	toggleChoice,
} from '@/domain/fields/choices';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

import type { FieldControlProps } from './field-controls';
import { TextSuggestions } from './text-suggestions';

/** A choice that is being typed. The field's value already includes it, so saving cannot lose it. */
interface NewChoice {
	readonly text: string;
	/** The field's value before the typing began. */
	readonly baseValue: string;
}

/** A pill per choice, and one that adds another. */
export function ChoiceControl({ state, history, onChangeText }: FieldControlProps): ReactNode {
	const { t } = useLingui();
	const { field, inputText } = state;
	const fieldName = field.name;
	const [newChoice, setNewChoice] = useState<NewChoice>();
	const selectedChoices = splitChoices(field, inputText);
	const shownChoices = removeDuplicateTexts([
		...(field.choices ?? []),
		...splitChoices(field, newChoice?.baseValue ?? inputText),
	]);

	function finishWithValue(value: string): void {
		setNewChoice(undefined);
		onChangeText(value);
	}

	function renderNewChoice({ text, baseValue }: NewChoice): ReactNode {
		return (
			<View className="gap-1 pt-1">
				<TextField
					isOnCard
					isLabelHidden
					autoFocus
					label={t`New choice for ${fieldName}`}
					placeholder={t`New choice`}
					value={text}
					maxLength={MAX_NAME_LENGTH}
					returnKeyType="done"
					onChangeText={(typedText) => {
						setNewChoice({ text: typedText, baseValue });
						onChangeText(addChoice(field, baseValue, typedText));
					}}
					onSubmitEditing={() => setNewChoice(undefined)}
				/>
				<TextSuggestions
					suggestions={listTextSuggestions(history, field, text)}
					onSelect={(suggestion) =>
						finishWithValue(addChoice(field, baseValue, suggestion))
					}
				/>
			</View>
		);
	}

	return (
		<View className="w-full pb-3">
			<View
				role="group"
				aria-label={fieldName}
				className="flex-row flex-wrap items-center gap-x-2"
			>
				{shownChoices.map((choice) => (
					<Pill
						key={choice}
						role={field.allowsMultipleChoices ? 'checkbox' : 'radio'}
						label={choice}
						isSelected={findChoice(selectedChoices, choice) !== undefined}
						onPress={() => finishWithValue(toggleChoice(field, inputText, choice))}
					/>
				))}
				{!newChoice && (
					<Touchable
						aria-label={t`Add a choice to ${fieldName}`}
						onPress={() => setNewChoice({ text: '', baseValue: inputText })}
						className="py-1"
					>
						<View className="min-h-9 min-w-11 items-center justify-center rounded-3xl bg-default">
							<Icon icon={Plus} size={16} />
						</View>
					</Touchable>
				)}
			</View>
			{newChoice && renderNewChoice(newChoice)}
		</View>
	);
}
