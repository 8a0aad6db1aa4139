import type { Entry } from '@/domain/entry';
import { RecordNotFoundError } from '@/domain/errors';
import type { Topic } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';

/** The content of one CSV file. */
export interface CsvTable {
	readonly name: string;
	readonly fields: readonly FieldDef[];
	readonly entries: readonly Entry[];
}

interface MutableTable extends CsvTable {
	readonly fields: FieldDef[];
	readonly entries: Entry[];
}

function createTable(
	{ topicId, source }: Entry,
	topicById: ReadonlyMap<string, Topic>,
): MutableTable {
	if (source) {
		return { name: `${source.topic.name} from ${source.authorName}`, fields: [], entries: [] };
	}
	const topic = topicById.get(topicId);
	if (!topic) throw new RecordNotFoundError('topics', topicId);
	return { name: topic.name, fields: [...topic.fields], entries: [] };
}

/** Groups own entries by topic, and received entries by author and topic name, in the given order. */
export function groupIntoTables(
	entries: readonly Entry[],
	topicById: ReadonlyMap<string, Topic>,
): CsvTable[] {
	const tableByKey = new Map<string, MutableTable>();
	for (const entry of entries) {
		const { topicId, authorKey, source } = entry;
		const tableKey = source ? `${topicId}:${authorKey}:${source.topic.name}` : topicId;
		const table = tableByKey.get(tableKey) ?? createTable(entry, topicById);
		tableByKey.set(tableKey, table);
		table.entries.push(entry);
		if (!source) continue;

		// Each received entry carries only the fields that its author shared.
		const isNewField = (field: FieldDef): boolean =>
			table.fields.every(({ id }) => id !== field.id);
		const { fields } = topicById.get(topicId) ?? source.topic;
		table.fields.push(...fields.filter(isNewField));
	}
	return [...tableByKey.values()];
}
