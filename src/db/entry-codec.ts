import type { Entry } from '@/domain/entry';
import type { FieldValue, FieldValues } from '@tare/protocol/field';

/** The properties that a private entry of the user's own, without a photo, leaves out. */
type RareProperties = Pick<Entry, 'photoFileName' | 'visibility' | 'grants' | 'origin' | 'source'>;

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
	rareProperties: RareProperties | null,
];

/** Rows refer to topic ids, author keys and field ids by their index in `strings`. */
interface EntryPage {
	readonly strings: readonly string[];
	readonly rows: readonly EntryRow[];
}

const DEFAULT_PROPERTIES: RareProperties = { visibility: 'private', grants: [], origin: 'own' };

function encodeRareProperties({
	photoFileName,
	visibility,
	grants,
	origin,
	source,
}: Entry): RareProperties | null {
	const isDefault = !photoFileName && visibility === 'private' && origin === 'own';
	return isDefault ? null : { photoFileName, visibility, grants, origin, source };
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
		encodeRareProperties(entry),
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
			rareProperties,
		] = row;
		const { photoFileName, visibility, grants, origin, source } =
			rareProperties ?? DEFAULT_PROPERTIES;
		return {
			id,
			topicId: getElement(strings, topicIdIndex),
			values: decodeValues(encodedValues, strings),
			rawText: rawText ?? undefined,
			photoFileName,
			visibility,
			grants,
			measuredAt,
			origin,
			authorKey: getElement(strings, authorKeyIndex),
			revision,
			createdAt: measuredAt + createdAfterMs,
			updatedAt: measuredAt + createdAfterMs + updatedAfterMs,
			source,
		};
	});
}
