import { compareNames } from '@/domain/compare-names';
import type { Entry } from '@/domain/entry';
import {
	findChoice,
	getTextKey,
	joinChoices,
	removeDuplicateTexts,
	splitChoices,
} from '@/domain/fields/choices';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';
import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@tare/protocol/limits';

/** Replaces one value of a text field, in any case. If `newText` is in use, the two merge. */
export interface TextRename {
	readonly field: FieldDef;
	readonly oldText: string;
	readonly newText: string;
}

export type RenameError =
	| { readonly code: 'required' | 'has-comma' }
	| { readonly code: 'text-too-long'; readonly maxLength: number };

export interface TextValue {
	readonly text: string;
	readonly entries: readonly Entry[];
}

export function listTextFields({ fields }: Topic): FieldDef[] {
	return fields.filter(({ type }) => getTypeTraits(type).isText);
}

export function validateRename({ field, oldText, newText }: TextRename): RenameError | undefined {
	const maxLength = findChoice(field.choices ?? [], oldText) ? MAX_NAME_LENGTH : MAX_TEXT_LENGTH;
	if (newText.trim() === '') return { code: 'required' };
	if (newText.length > maxLength) return { code: 'text-too-long', maxLength };
	return field.allowsMultipleChoices && newText.includes(',') ? { code: 'has-comma' } : undefined;
}

function renameChoices({ oldText, newText }: TextRename, choices: readonly string[]): string[] {
	const oldKey = getTextKey(oldText);
	return removeDuplicateTexts(
		choices.map((choice) => (getTextKey(choice) === oldKey ? newText : choice)),
	);
}

/** Renames within one value of the field, which can hold several choices. */
export function renameText(rename: TextRename, text: string): string {
	const choices = splitChoices(rename.field, text);
	return findChoice(choices, rename.oldText) ? joinChoices(renameChoices(rename, choices)) : text;
}

/** Returns `values` itself if the rename changes nothing in it. */
export function renameValues(rename: TextRename, values: FieldValues): FieldValues {
	const text = values[rename.field.id];
	if (typeof text !== 'string') return values;
	const renamedText = renameText(rename, text);
	return renamedText === text ? values : { ...values, [rename.field.id]: renamedText };
}

export function renameInTopic(rename: TextRename, topic: Topic): Topic {
	return {
		...topic,
		fields: topic.fields.map((field) =>
			field.id === rename.field.id && field.choices
				? { ...field, choices: renameChoices(rename, field.choices) }
				: field,
		),
		oneTapValues: topic.oneTapValues && renameValues(rename, topic.oneTapValues),
	};
}

/** Lists the choices and used values of `field` alphabetically, so that similar ones are adjacent. */
export async function listTextValues(
	{ field, entries }: { readonly field: FieldDef; readonly entries: readonly Entry[] },
	slicer: TimeSlicer,
): Promise<TextValue[]> {
	const valueByKey = new Map<string, { text: string; entries: Entry[] }>(
		field.choices?.map((text) => [getTextKey(text), { text, entries: [] }]),
	);
	await slicer.visitItems(entries, (entry) => {
		for (const text of splitChoices(field, String(entry.values[field.id] ?? ''))) {
			const value = valueByKey.get(getTextKey(text));
			if (value) value.entries.push(entry);
			else valueByKey.set(getTextKey(text), { text, entries: [entry] });
		}
	});
	return [...valueByKey.values()].sort((left, right) => compareNames(left.text, right.text));
}
