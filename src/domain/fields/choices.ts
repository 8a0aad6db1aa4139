import type { FieldDef } from '@tare/protocol/field';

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
