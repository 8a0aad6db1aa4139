import { getVisibleFields } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** The number of a topic's newest entries that hints, kept values and suggestions come from. */
export const HISTORY_ENTRY_COUNT = 500;

const MAX_SUGGESTION_COUNT = 6;

/** `entries` is newest first, here and below. */
export function findLastValue(entries: readonly Entry[], field: FieldDef): FieldValue | undefined {
	return entries.find(({ values }) => values[field.id] !== undefined)?.values[field.id];
}

/** Returns the last value of each field that has "Keep last value" on. */
export function getKeptValues(entries: readonly Entry[], topic: TopicSnapshot): FieldValues {
	const keptValues: Record<string, FieldValue> = {};
	for (const field of getVisibleFields(topic)) {
		const value = field.shouldPrefill ? findLastValue(entries, field) : undefined;
		if (value !== undefined) keptValues[field.id] = value;
	}
	return keptValues;
}

/** Returns the distinct earlier values of a text field that contain `inputText`, newest first. */
export function listTextSuggestions(
	entries: readonly Entry[],
	field: FieldDef,
	inputText: string,
): string[] {
	const earlierTexts = new Set(
		entries.map(({ values }) => values[field.id]).filter((value) => typeof value === 'string'),
	);
	// A complete earlier value, such as a kept one, offers its alternatives instead of filtering.
	const query = earlierTexts.has(inputText) ? '' : inputText.trim().toLowerCase();
	return [...earlierTexts]
		.filter((text) => text !== inputText && text.toLowerCase().includes(query))
		.slice(0, MAX_SUGGESTION_COUNT);
}
