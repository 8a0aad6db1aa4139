import type { Entry } from '@/domain/entry';
import type { FieldValue } from '@tare/protocol/field';

/** The properties that have their own array in an `EntryPage`. */
type ColumnName =
	| 'id'
	| 'topicId'
	| 'authorKey'
	| 'measuredAt'
	| 'createdAt'
	| 'updatedAt'
	| 'revision'
	| 'values'
	| 'rawText';

/** Every other property. A page stores those that differ from `DEFAULT_PROPERTIES`. */
type SparseProperties = Omit<Entry, ColumnName>;

/**
 * One array per property, which parses faster on Hermes than one per entry. Topic ids, author
 * keys and field ids are indexes into `strings`.
 */
interface EntryPage {
	readonly strings: string[];
	readonly ids: string[];
	readonly topicIdIndexes: number[];
	readonly authorKeyIndexes: number[];
	readonly measuredAt: number[];
	readonly createdAfterMs: number[];
	readonly updatedAfterMs: number[];
	readonly revisions: number[];
	/** How many consecutive elements of `fieldIdIndexes` and `fieldValues` each entry has. */
	readonly valueCounts: number[];
	readonly fieldIdIndexes: number[];
	readonly fieldValues: FieldValue[];
	readonly sparsePropertiesByIndex: Record<number, Partial<SparseProperties>>;
	readonly rawTexts: (string | null)[];
}

/** `satisfies` makes a new property of `Entry` a compile error here and in `decodeEntries`. */
const DEFAULT_PROPERTIES: SparseProperties = {
	photoFileName: undefined,
	visibility: 'private',
	grants: [],
	formerGrants: undefined,
	isWithheld: undefined,
	origin: 'own',
	source: undefined,
	editCount: undefined,
	replacedMeterIds: undefined,
} satisfies Record<keyof SparseProperties, unknown> & SparseProperties;

const SPARSE_PROPERTY_NAMES = Object.keys(DEFAULT_PROPERTIES) as (keyof SparseProperties)[];

function isEmptyArray(value: unknown): boolean {
	return Array.isArray(value) && value.length === 0;
}

function encodeSparseProperties(entry: Entry): Partial<SparseProperties> | null {
	let properties: Record<string, unknown> | null = null;
	for (const name of SPARSE_PROPERTY_NAMES) {
		const value = entry[name];
		const defaultValue = DEFAULT_PROPERTIES[name];
		if (value === defaultValue || (isEmptyArray(value) && isEmptyArray(defaultValue))) continue;
		properties ??= {};
		properties[name] = value;
	}
	return properties;
}

export function encodeEntries(entries: readonly Entry[]): EntryPage {
	// Users' text comes last, because UTF-8 decoding is faster up to the first non-ASCII byte.
	const page: EntryPage = {
		strings: [],
		ids: [],
		topicIdIndexes: [],
		authorKeyIndexes: [],
		measuredAt: [],
		createdAfterMs: [],
		updatedAfterMs: [],
		revisions: [],
		valueCounts: [],
		fieldIdIndexes: [],
		fieldValues: [],
		sparsePropertiesByIndex: {},
		rawTexts: [],
	};
	const indexByString = new Map<string, number>();

	function getStringIndex(text: string): number {
		const index = indexByString.get(text);
		if (index !== undefined) return index;
		indexByString.set(text, page.strings.length);
		return page.strings.push(text) - 1;
	}

	entries.forEach((entry, index) => {
		page.ids.push(entry.id);
		page.topicIdIndexes.push(getStringIndex(entry.topicId));
		page.authorKeyIndexes.push(getStringIndex(entry.authorKey));
		page.measuredAt.push(entry.measuredAt);
		page.createdAfterMs.push(entry.createdAt - entry.measuredAt);
		page.updatedAfterMs.push(entry.updatedAt - entry.createdAt);
		page.revisions.push(entry.revision);
		page.rawTexts.push(entry.rawText ?? null);

		const valueStartIndex = page.fieldValues.length;
		for (const fieldId in entry.values) {
			const value = entry.values[fieldId];
			if (value === undefined) continue;
			page.fieldIdIndexes.push(getStringIndex(fieldId));
			page.fieldValues.push(value);
		}
		page.valueCounts.push(page.fieldValues.length - valueStartIndex);

		const sparseProperties = encodeSparseProperties(entry);
		if (sparseProperties) page.sparsePropertiesByIndex[index] = sparseProperties;
	});
	return page;
}

/* eslint-disable @typescript-eslint/no-non-null-assertion -- The page is authenticated, so every index is in range. */
export function decodeEntries(content: unknown): Entry[] {
	const page = content as EntryPage;
	const { strings, fieldIdIndexes, fieldValues } = page;
	let valueIndex = 0;

	return page.ids.map((id, index) => {
		const values: Record<string, FieldValue> = {};
		const valueEndIndex = valueIndex + page.valueCounts[index]!;
		for (; valueIndex < valueEndIndex; valueIndex += 1) {
			values[strings[fieldIdIndexes[valueIndex]!]!] = fieldValues[valueIndex]!;
		}
		const sparseProperties = page.sparsePropertiesByIndex[index];
		const properties = sparseProperties
			? { ...DEFAULT_PROPERTIES, ...sparseProperties }
			: DEFAULT_PROPERTIES;
		const measuredAt = page.measuredAt[index]!;
		const createdAt = measuredAt + page.createdAfterMs[index]!;
		return {
			id,
			topicId: strings[page.topicIdIndexes[index]!]!,
			values,
			measuredAt,
			createdAt,
			updatedAt: createdAt + page.updatedAfterMs[index]!,
			revision: page.revisions[index]!,
			authorKey: strings[page.authorKeyIndexes[index]!]!,
			rawText: page.rawTexts[index] ?? undefined,
			photoFileName: properties.photoFileName,
			visibility: properties.visibility,
			grants: properties.grants,
			formerGrants: properties.formerGrants,
			isWithheld: properties.isWithheld,
			origin: properties.origin,
			editCount: properties.editCount,
			source: properties.source,
			replacedMeterIds: properties.replacedMeterIds,
		} satisfies Record<keyof Entry, unknown>;
	});
}
