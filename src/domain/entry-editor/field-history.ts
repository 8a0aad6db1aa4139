import type { Entry } from '@/domain/entry';
import {
	findChoice,
	getTextKey,
	removeDuplicateTexts,
	splitChoices,
} from '@/domain/fields/choices';
import { createSameNameFilter } from '@/domain/fields/entry-name';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';

/** The number of a topic's newest entries that hints, kept values and suggestions come from. */
export const HISTORY_ENTRY_COUNT = 500;

const MAX_SUGGESTION_COUNT = 8;
const MAX_OTHER_VALUE_COUNT = 4;

/** Newest first. */
export type ValueHistory = readonly Pick<Entry, 'values'>[];

export function findLastValue(entries: ValueHistory, field: FieldDef): FieldValue | undefined {
	return entries.find(({ values }) => values[field.id] !== undefined)?.values[field.id];
}

function getLastValues(entries: ValueHistory, fields: readonly FieldDef[]): FieldValues {
	const lastValues: Record<string, FieldValue> = {};
	for (const field of fields) {
		const value = field.isHidden ? undefined : findLastValue(entries, field);
		if (value !== undefined) lastValues[field.id] = value;
	}
	return lastValues;
}

/** Returns the last value of each field with "Keep last value", among entries with the name in `values`. */
export function getKeptValuesForName(
	entries: ValueHistory,
	fields: readonly FieldDef[],
	values: FieldValues,
): FieldValues {
	const keptFields = fields.filter(({ shouldPrefill }) => shouldPrefill);
	if (keptFields.length === 0) return {};
	return getLastValues(entries.filter(createSameNameFilter({ fields }, values)), keptFields);
}

/** Returns what a new entry starts with: the last name if that is kept, and that name's kept values. */
export function getKeptValues(entries: ValueHistory, fields: readonly FieldDef[]): FieldValues {
	const nameFields = fields.filter(
		({ isEntryName, shouldPrefill }) => isEntryName && shouldPrefill,
	);
	return getKeptValuesForName(entries, fields, getLastValues(entries, nameFields));
}

/** Returns what "Log again" starts with: the name and the kept values of `entry`. */
export function getRepeatedValues(
	entry: Pick<Entry, 'values'>,
	fields: readonly FieldDef[],
): FieldValues {
	const repeatedFields = fields.filter(
		(field) => field.isEntryName === true || field.shouldPrefill,
	);
	return getLastValues([entry], repeatedFields);
}

/**
 * Returns the distinct earlier values of a text field that contain `inputText`, newest first and
 * ignoring case. The field's choices are left out, since they are always shown.
 */
export function listTextSuggestions(
	entries: ValueHistory,
	field: FieldDef,
	inputText: string,
): string[] {
	const earlierTexts = removeDuplicateTexts(
		entries.flatMap(({ values }) => splitChoices(field, String(values[field.id] ?? ''))),
	);
	// A complete earlier value, such as a kept one, offers its alternatives instead of filtering.
	const query = earlierTexts.includes(inputText) ? '' : getTextKey(inputText);
	return earlierTexts
		.filter((text) => text !== inputText && getTextKey(text).includes(query))
		.filter((text) => !findChoice(field.choices ?? [], text))
		.slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the most recent distinct values of `field` other than `value`. */
export function listOtherValues(
	entries: ValueHistory,
	field: FieldDef,
	value: FieldValue,
): FieldValue[] {
	const values = new Set(entries.flatMap((entry) => entry.values[field.id] ?? []));
	values.delete(value);
	return [...values].slice(0, MAX_OTHER_VALUE_COUNT);
}
