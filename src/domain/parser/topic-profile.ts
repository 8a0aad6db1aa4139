import { ascending, group, greatest } from 'd3-array';

import { isNumericField } from '@/domain/columns';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

import { createNumericField, listFits, type NumericField } from './numeric-field';
import type { QuantityOptions } from './readers/quantity';
import { readQuantity } from './readers/read-quantity';
import { createUnitLookup } from './readers/read-unit';
import { type Token, tokenizeText } from './readers/tokenize-text';

interface ProfileEntry {
	readonly values: FieldValues;
	readonly rawText?: string;
}

export type ValueRange = readonly [min: number, max: number];

interface FieldProfile {
	/** The number of entries that fill the field. */
	readonly valueCount: number;
	/** The range of a number or duration, without outliers. */
	readonly usualRange: ValueRange | undefined;
	/** The distinct values of a text field, the most recent first. */
	readonly texts: readonly string[];
}

/** What a topic's recent entries tell about its next note. It is derived, and never stored. */
export interface TopicProfile {
	readonly entryCount: number;
	readonly fieldProfiles: ReadonlyMap<string, FieldProfile>;
	/** The field whose value a word usually stood beside, by the keys of `listNeighborKeys`. */
	readonly fieldIdByNeighborKey: ReadonlyMap<string, string>;
	readonly noteWords: ReadonlySet<string>;
}

interface Neighbor {
	readonly key: string;
	/** Undefined if the number beside the word was not saved. */
	readonly fieldId: string | undefined;
}

// These limits make the cost of a profile independent of the journal's size.
export const PROFILE_ENTRY_COUNT = 200;
const PROFILE_NOTE_COUNT = 40;
const PROFILE_NOTE_LENGTH = 300;

/** The fraction of values at each end that is outside the usual range. */
const OUTLIER_FRACTION = 0.04;
/** The fraction of a word's numbers that must have filled one field. */
const MIN_NEIGHBOR_AGREEMENT = 0.6;

/** Returns keys for the words around the tokens from `startIndex` up to `endIndex`: "on_" and "_clicks". */
export function listNeighborKeys(
	tokens: readonly Token[],
	startIndex: number,
	endIndex: number,
): string[] {
	const isSignificant = (token: Token | undefined): token is Token =>
		token?.kind === 'word' || token?.text === '/';
	const adjacent = tokens[startIndex - 1];
	const previous =
		adjacent?.kind === 'symbol' && adjacent.text !== '/' ? tokens[startIndex - 2] : adjacent;
	const next = tokens[endIndex];
	return [
		...(isSignificant(previous) ? [`${previous.text}_`] : []),
		...(isSignificant(next) ? [`_${next.text}`] : []),
	];
}

function buildFieldProfile({ id, type }: FieldDef, entries: readonly ProfileEntry[]): FieldProfile {
	const values = entries.map((entry) => entry.values[id]).filter((value) => value !== undefined);
	const numbers = values.filter((value) => typeof value === 'number').sort(ascending);
	const outlierCount = Math.floor(numbers.length * OUTLIER_FRACTION);
	const min = numbers[outlierCount];
	const max = numbers[numbers.length - 1 - outlierCount];
	return {
		valueCount: values.length,
		usualRange: min === undefined || max === undefined ? undefined : [min, max],
		texts: type === 'text' ? [...new Set(values.map(String))] : [],
	};
}

/** Finds each saved value in its note again, and returns the words beside every number. */
function listNeighbors(
	tokens: readonly Token[],
	values: FieldValues,
	fields: readonly NumericField[],
	options: QuantityOptions,
): Neighbor[] {
	const neighbors: Neighbor[] = [];
	let endIndex = 0;
	tokens.forEach((token, index) => {
		const quantity =
			token.kind === 'number' && index >= endIndex && readQuantity(tokens, index, options);
		if (!quantity) return;
		endIndex = quantity.nextIndex;
		const savedFields = fields.filter((field) => {
			const savedValue = values[field.definition.id];
			if (savedValue === undefined) return false;
			return [...quantity.value.readings, ...listFits(quantity.value, field)].some(
				({ value }) => value === savedValue,
			);
		});
		if (savedFields.length > 1) return;
		for (const key of listNeighborKeys(tokens, index, endIndex))
			neighbors.push({ key, fieldId: savedFields[0]?.definition.id });
	});
	return neighbors;
}

function indexNeighbors(neighbors: readonly Neighbor[]): Map<string, string> {
	const fieldIdByKey = new Map<string, string>();
	for (const [key, uses] of group(neighbors, (neighbor) => neighbor.key)) {
		const commonestUses =
			greatest(group(uses, (use) => use.fieldId).values(), ({ length }) => length) ?? [];
		const fieldId = commonestUses[0]?.fieldId;
		if (fieldId !== undefined && commonestUses.length >= MIN_NEIGHBOR_AGREEMENT * uses.length)
			fieldIdByKey.set(key, fieldId);
	}
	return fieldIdByKey;
}

/** Summarises the first PROFILE_ENTRY_COUNT of `entries`, which must be ordered newest first. */
export function buildTopicProfile(
	fields: readonly FieldDef[],
	entries: readonly ProfileEntry[],
): TopicProfile {
	const recentEntries = entries.slice(0, PROFILE_ENTRY_COUNT);
	const notes = recentEntries
		.filter(({ rawText }) => rawText)
		.slice(0, PROFILE_NOTE_COUNT)
		.map(({ values, rawText = '' }) => ({
			values,
			tokens: tokenizeText(rawText.slice(0, PROFILE_NOTE_LENGTH)),
		}));
	const numericFields = fields.filter(isNumericField).map(createNumericField);
	// The locale is irrelevant, because the saved value selects among a number's readings.
	const options: QuantityOptions = {
		decimalSeparator: '.',
		findUnits: createUnitLookup(
			numericFields.flatMap(({ unit }) => unit ?? []),
			'en-US',
		),
	};
	return {
		entryCount: recentEntries.length,
		fieldProfiles: new Map(
			fields.map((field) => [field.id, buildFieldProfile(field, recentEntries)]),
		),
		fieldIdByNeighborKey: indexNeighbors(
			notes.flatMap(({ tokens, values }) =>
				listNeighbors(tokens, values, numericFields, options),
			),
		),
		noteWords: new Set(
			notes.flatMap(({ tokens }) =>
				tokens.filter(({ kind }) => kind === 'word').map(({ text }) => text),
			),
		),
	};
}
