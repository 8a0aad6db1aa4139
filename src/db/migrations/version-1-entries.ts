import type { Entry } from '@/domain/entry';
import type { FieldValue, FieldValues } from '@tare/protocol/field';

type SparseProperties = Pick<
	Entry,
	'photoFileName' | 'visibility' | 'grants' | 'origin' | 'source'
>;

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
	sparseProperties: SparseProperties | null,
];

/** Rows refer to topic ids, author keys and field ids by their index in `strings`. */
interface EntryPage {
	readonly strings: readonly string[];
	readonly rows: readonly EntryRow[];
}

const DEFAULT_PROPERTIES: SparseProperties = { visibility: 'private', grants: [], origin: 'own' };

/** Decodes a page of entries that format version 1 wrote. */
export function decodeVersion1Entries(content: unknown): Entry[] {
	const { strings, rows } = content as EntryPage;

	function getString(index: number): string {
		const text = strings[index];
		if (text !== undefined) return text;
		throw new RangeError(`index must be below ${strings.length}, received ${index}`);
	}

	function decodeValues(indexesAndValues: readonly FieldValue[]): FieldValues {
		const values: Record<string, FieldValue> = {};
		indexesAndValues.forEach((value, index) => {
			if (index % 2 === 1) values[getString(indexesAndValues[index - 1] as number)] = value;
		});
		return values;
	}

	return rows.map((row) => {
		const [
			id,
			topicIdIndex,
			authorKeyIndex,
			measuredAt,
			createdAfterMs,
			updatedAfterMs,
			revision,
			indexesAndValues,
			rawText,
			sparseProperties,
		] = row;
		const { photoFileName, visibility, grants, origin, source } =
			sparseProperties ?? DEFAULT_PROPERTIES;
		return {
			id,
			topicId: getString(topicIdIndex),
			values: decodeValues(indexesAndValues),
			measuredAt,
			createdAt: measuredAt + createdAfterMs,
			updatedAt: measuredAt + createdAfterMs + updatedAfterMs,
			revision,
			authorKey: getString(authorKeyIndex),
			rawText: rawText ?? undefined,
			photoFileName,
			visibility,
			grants,
			origin,
			source,
		};
	});
}
