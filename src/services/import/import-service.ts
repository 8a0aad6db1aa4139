import { InvalidInputError } from '@/domain/errors';
import type { ConvertedRow } from '@/domain/import/converted-row';
import { getEntryTimes } from '@/domain/import/entry-times';
import { findReplacedMeters } from '@/domain/import/find-replaced-meters';
import type { ImportLayout } from '@/domain/import/import-layout';
import { getTargetTopic, isSavedTopic } from '@/domain/import/plan/import-plan';
import { getLayoutChoices } from '@/domain/import/plan/remember-layout';
import { addOffsetRanges } from '@/domain/import/utc-offsets';
import type { ProgressListener } from '@/domain/progress-listener';
import { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';
import { removeEntry } from '@/services/entry/entry-service';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { insertTopic, removeTopic } from '@/services/topic/topic-service';
import { getIdentity, getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import { validateValues } from '@tare/protocol/validate-values';

import { compareWithTopic } from './compare-with-topic';
import type { ImportPreview, PlanPreview } from './preview-import';

/** What one plan added. */
export interface ImportResult {
	readonly topic: Topic;
	readonly isNewTopic: boolean;
	/** The plan's valid rows, whether or not they were added. */
	readonly rows: readonly ConvertedRow[];
	readonly entryIds: readonly string[];
	/** The rows that were already in the topic. */
	readonly duplicateCount: number;
	/** The conflicting rows that were left out. */
	readonly omittedCount: number;
	readonly layoutId: string;
	/** The layout that this import replaced. */
	readonly previousLayout: ImportLayout | undefined;
}

interface ImportOptions {
	/** Leaves out each row at whose time the topic has other values. */
	readonly omitsConflicts?: boolean;
	readonly onProgress?: ProgressListener;
}

interface EntryRow extends ConvertedRow {
	readonly id: string;
}

function insertEntries(
	transaction: Transaction,
	topic: Topic,
	rows: readonly EntryRow[],
	meterIdsByRow: ReadonlyMap<ConvertedRow, readonly string[]>,
): void {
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
			replacedMeterIds: meterIdsByRow.get(row),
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

function saveLayout(
	transaction: Transaction,
	topicId: string,
	{ plan, rows }: PlanPreview,
	{ options, excludedPartNames }: ImportPreview,
): Pick<ImportResult, 'layoutId' | 'previousLayout'> {
	const choices = getLayoutChoices(plan, options);
	const previousLayout = transaction
		.getRows('importLayouts')
		.find(
			(layout) =>
				layout.topicId === topicId &&
				String(layout.columnKeys) === String(choices.columnKeys) &&
				layout.sourceName === choices.sourceName &&
				layout.firstRowHash === choices.firstRowHash,
		);
	const layoutId = previousLayout?.id ?? transaction.createUuid();
	transaction.putRow('importLayouts', {
		...choices,
		id: layoutId,
		topicId,
		excludedPartNames: plan.sheet.partName === undefined ? undefined : excludedPartNames,
		offsetRanges: addOffsetRanges(previousLayout?.offsetRanges ?? [], rows),
		importedAt: transaction.currentTime,
	});
	return { layoutId, previousLayout };
}

/** Adds the new topics and the rows that each topic lacks, and remembers the layout, in one transaction. */
export async function commitImport(
	context: ServiceContext,
	preview: ImportPreview,
	{ omitsConflicts = false, onProgress }: ImportOptions = {},
): Promise<ImportResult[]> {
	// Each id is a native call, so they are created in slices before the synchronous transaction.
	const { createUuid } = context.adapters.cryptography;
	const slicer = new TimeSlicer();
	const parts: { part: PlanPreview; rows: EntryRow[] }[] = [];
	for (const part of preview.parts) {
		const reportProgress = (fraction: number): void =>
			onProgress?.((parts.length + fraction) / preview.parts.length);
		parts.push({
			part,
			rows: await slicer.mapItems(
				part.rows,
				(row) => ({ ...row, id: createUuid() }),
				reportProgress,
			),
		});
	}

	const addedStatuses = omitsConflicts ? ['new'] : ['new', 'conflict'];
	return runTransaction(context, (transaction) =>
		parts
			.filter(({ rows }) => rows.length > 0)
			.map(({ part, rows }) => {
				const target = getTargetTopic(part.plan);
				const isNewTopic = !isSavedTopic(target);
				const topic = isNewTopic
					? insertTopic(transaction, target)
					: transaction.getRow('topics', target.id);
				const statuses = compareWithTopic(transaction.state, target, rows);
				const addedRows = rows.filter((_, index) =>
					addedStatuses.includes(statuses[index] ?? ''),
				);
				const duplicateCount = statuses.filter((status) => status === 'duplicate').length;
				insertEntries(
					transaction,
					topic,
					addedRows,
					findReplacedMeters(topic.fields, rows),
				);
				return {
					topic,
					isNewTopic,
					rows,
					entryIds: addedRows.map(({ id }) => id),
					duplicateCount,
					omittedCount: rows.length - addedRows.length - duplicateCount,
					...saveLayout(transaction, topic.id, part, preview),
				};
			}),
	);
}

function undoResult(
	transaction: Transaction,
	{ topic, isNewTopic, entryIds, layoutId, previousLayout }: ImportResult,
): void {
	if (previousLayout) transaction.putRow('importLayouts', previousLayout);
	else transaction.removeRow('importLayouts', layoutId);

	const importedIds = new Set(entryIds);
	const entries = getTopicEntryList(transaction.state, topic.id).getAll();
	const importedEntries = entries.filter(({ id }) => importedIds.has(id));
	if (isNewTopic && importedEntries.length === entries.length) {
		removeTopic(transaction, topic.id);
		return;
	}
	for (const entry of importedEntries) removeEntry(transaction, entry);
}

/** Removes an import's entries and choices, and each topic that it created unless that has other entries. */
export async function undoImport(
	context: ServiceContext,
	results: readonly ImportResult[],
): Promise<void> {
	await runTransaction(context, (transaction) => {
		for (const result of results) undoResult(transaction, result);
	});
}
