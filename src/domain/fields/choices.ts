import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_CHOICE_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';

/** Two texts are the same value if their keys are equal. */
export function getTextKey(text: string): string {
	return text.trim().toLowerCase();
}

/** Returns the choices that a value of `field` holds: only one, unless it allows several. */
export function splitChoices(
	field: Pick<FieldDef, 'allowsMultipleChoices'>,
	text: string,
): string[] {
	const parts = field.allowsMultipleChoices ? text.split(',') : [text];
	return parts.map((part) => part.trim()).filter((part) => part !== '');
}

export function joinChoices(choices: readonly string[]): string {
	return choices.join(', ');
}

/** Returns the element of `choices` that is the same value as `text`. */
export function findChoice(choices: readonly string[], text: string): string | undefined {
	const textKey = getTextKey(text);
	return choices.find((choice) => getTextKey(choice) === textKey);
}

/** Keeps the first spelling of each value. */
export function removeDuplicateTexts(texts: readonly string[]): string[] {
	const textByKey = new Map<string, string>();
	for (const text of texts) {
		const textKey = getTextKey(text);
		if (!textByKey.has(textKey)) textByKey.set(textKey, text);
	}
	return [...textByKey.values()];
}

/** Returns `value` with the choice in `text` added to its choices, or replacing its only one. */
export function addChoice(field: FieldDef, value: string, text: string): string {
	const addedChoices = splitChoices(field, text).map(
		(choice) => findChoice(field.choices ?? [], choice) ?? choice,
	);
	if (addedChoices.length === 0) return value;
	const keptChoices = field.allowsMultipleChoices ? splitChoices(field, value) : [];
	return joinChoices(removeDuplicateTexts([...keptChoices, ...addedChoices]));
}

/** Returns `value` without `choice` if it has it, and otherwise with it. */
export function toggleChoice(field: FieldDef, value: string, choice: string): string {
	const selectedChoices = splitChoices(field, value);
	const selectedChoice = findChoice(selectedChoices, choice);
	if (selectedChoice === undefined) return addChoice(field, value, choice);
	return joinChoices(selectedChoices.filter((text) => text !== selectedChoice));
}

/** Returns `field` with the new choices in `value` added, as far as they fit, or else `field` itself. */
export function extendChoices(field: FieldDef, value: FieldValue | undefined): FieldDef {
	const { choices = [] } = field;
	if (choices.length === 0 || typeof value !== 'string') return field;
	const newChoices = removeDuplicateTexts(splitChoices(field, value))
		.filter((text) => text.length <= MAX_NAME_LENGTH && !findChoice(choices, text))
		.slice(0, MAX_CHOICE_COUNT - choices.length);
	return newChoices.length === 0 ? field : { ...field, choices: [...choices, ...newChoices] };
}
