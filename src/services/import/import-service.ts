import { InvalidInputError } from '@/domain/errors';
import type { ConvertedRow } from '@/domain/import/converted-row';
import { getEntryTimes } from '@/domain/import/entry-times';
import { isSavedTopic } from '@/domain/import/import-plan';
import { mapInBatches } from '@/domain/import/map-in-batches';
import { selectNewRows } from '@/domain/import/select-new-rows';
import type { ProgressListener } from '@/domain/progress-listener';
import type { Topic, TopicInput } from '@/domain/topic';
import { removeEntry } from '@/services/entry/entry-service';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { insertTopic, removeTopic } from '@/services/topic/topic-service';
import { getIdentity, getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import { validateValues } from '@tare/protocol/validate-values';

export interface ImportResult {
	readonly topic: Topic;
	readonly isNewTopic: boolean;
	readonly entryIds: readonly string[];
	/** The rows that were already in the topic. */
	readonly duplicateCount: number;
}

interface EntryRow extends ConvertedRow {
	readonly id: string;
}

function insertEntries(transaction: Transaction, topic: Topic, rows: readonly EntryRow[]): void {
	const { state, currentTime } = transaction;
	const authorKey = getIdentity(state).id;
	rows.forEach((row, rowIndex) => {
		const { id, values, note, rowNumber } = row;
		// The topic may have been edited since the rows were converted.
		const errors = validateValues(topic.fields, values);
		if (errors.length > 0) throw new InvalidInputError(`row ${rowNumber}`, errors);
		const { measuredAt, createdAt } = getEntryTimes(row, rows.length - rowIndex, currentTime);
		transaction.putRow('entries', {
			id,
			topicId: topic.id,
			values,
			rawText: note,
			visibility: 'private',
			grants: [],
			measuredAt,
			origin: 'own',
			authorKey,
			revision: 1,
			createdAt,
			updatedAt: createdAt,
		});
	});
}

/** Adds the rows that `target` lacks, and `target` itself if it is new, in one transaction. */
export async function importRows(
	context: ServiceContext,
	target: Topic | TopicInput,
	rows: readonly ConvertedRow[],
	onProgress?: ProgressListener,
): Promise<ImportResult> {
	// Each id is a native call, so they are created in batches before the synchronous transaction.
	const { createUuid } = context.adapters.cryptography;
	const entryRows = await mapInBatches(rows, (row) => ({ ...row, id: createUuid() }), {
		cellCountPerItem: 1,
		onProgress,
	});

	return runTransaction(context, (transaction) => {
		const isNewTopic = !isSavedTopic(target);
		const topic = isNewTopic
			? insertTopic(transaction, { ...target, name: target.name.trim() })
			: transaction.getRow('topics', target.id);
		const entries = getTopicEntryList(transaction.state, topic.id).getAll();
		const newRows = selectNewRows(entryRows, entries);
		insertEntries(transaction, topic, newRows);
		const entryIds = newRows.map(({ id }) => id);
		return { topic, isNewTopic, entryIds, duplicateCount: rows.length - newRows.length };
	});
}

/** Removes an import's entries, and the topic that it created unless that has other entries. */
export async function undoImport(
	context: ServiceContext,
	{ topic, isNewTopic, entryIds }: ImportResult,
): Promise<void> {
	const importedIds = new Set(entryIds);
	await runTransaction(context, (transaction) => {
		const entries = getTopicEntryList(transaction.state, topic.id).getAll();
		const importedEntries = entries.filter(({ id }) => importedIds.has(id));
		if (isNewTopic && importedEntries.length === entries.length) {
			removeTopic(transaction, topic.id);
			return;
		}
		for (const entry of importedEntries) removeEntry(transaction, entry);
	});
}
