import type { Entry } from '@/domain/entry';
import type { FieldValue, FieldValues } from '@tare/protocol/field';

/** The properties that have their own position in an `EntryRow`. */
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

/** Every other property. A row stores those that differ from `DEFAULT_PROPERTIES`. */
type SparseProperties = Omit<Entry, ColumnName>;

type EntryRow = readonly [
	id: string,
	topicIdIndex: number,
	authorKeyIndex: number,
	measuredAt: number,
	createdAfterMs: number,
	updatedAfterMs: number,
	revision: number,
	fieldIdIndexesAndValues: readonly FieldValue[],
	rawText: string | null,
	sparseProperties: Partial<SparseProperties> | null,
];

/** Rows refer to topic ids, author keys and field ids by their index in `strings`. */
interface EntryPage {
	readonly strings: readonly string[];
	readonly rows: readonly EntryRow[];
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
	const indexByString = new Map<string, number>();

	function getStringIndex(text: string): number {
		const index = indexByString.get(text) ?? indexByString.size;
		if (index === indexByString.size) indexByString.set(text, index);
		return index;
	}

	function encodeValues(values: FieldValues): FieldValue[] {
		const encodedValues: FieldValue[] = [];
		for (const fieldId in values) {
			const value = values[fieldId];
			if (value !== undefined) encodedValues.push(getStringIndex(fieldId), value);
		}
		return encodedValues;
	}

	const rows = entries.map((entry): EntryRow => [
		entry.id,
		getStringIndex(entry.topicId),
		getStringIndex(entry.authorKey),
		entry.measuredAt,
		entry.createdAt - entry.measuredAt,
		entry.updatedAt - entry.createdAt,
		entry.revision,
		encodeValues(entry.values),
		entry.rawText ?? null,
		encodeSparseProperties(entry),
	]);
	return { strings: [...indexByString.keys()], rows };
}

function getElement<Element>(elements: readonly Element[], index: number): Element {
	const element = elements[index];
	if (element === undefined) {
		throw new RangeError(`index must be below ${elements.length}, received ${index}`);
	}
	return element;
}

function decodeValues(
	encodedValues: readonly FieldValue[],
	strings: readonly string[],
): FieldValues {
	const values: Record<string, FieldValue> = {};
	for (let index = 0; index < encodedValues.length; index += 2) {
		values[getElement(strings, encodedValues[index] as number)] = getElement(
			encodedValues,
			index + 1,
		);
	}
	return values;
}

export function decodeEntries(page: unknown): Entry[] {
	const { strings, rows } = page as EntryPage;
	return rows.map((row) => {
		const [
			id,
			topicIdIndex,
			authorKeyIndex,
			measuredAt,
			createdAfterMs,
			updatedAfterMs,
			revision,
			encodedValues,
			rawText,
			sparseProperties,
		] = row;
		const {
			editCount,
			photoFileName,
			visibility,
			grants,
			formerGrants,
			isWithheld,
			origin,
			source,
			replacedMeterIds,
		} = sparseProperties ? { ...DEFAULT_PROPERTIES, ...sparseProperties } : DEFAULT_PROPERTIES;
		return {
			id,
			topicId: getElement(strings, topicIdIndex),
			values: decodeValues(encodedValues, strings),
			rawText: rawText ?? undefined,
			photoFileName,
			visibility,
			grants,
			formerGrants,
			isWithheld,
			measuredAt,
			origin,
			authorKey: getElement(strings, authorKeyIndex),
			revision,
			createdAt: measuredAt + createdAfterMs,
			updatedAt: measuredAt + createdAfterMs + updatedAfterMs,
			editCount,
			source,
			replacedMeterIds,
		} satisfies Record<keyof Entry, unknown>;
	});
}
