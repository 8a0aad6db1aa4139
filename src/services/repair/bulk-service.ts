import type { Entry } from '@/domain/entry';
import { InvalidInputError } from '@/domain/errors';
import { extendChoices } from '@/domain/fields/choices';
import { omitKey } from '@/domain/omit-key';
import { getNextVersion } from '@/domain/record-version';
import { mapDraftValues } from '@/domain/repair/map-draft-values';
import { planMove } from '@/domain/repair/plan-move';
import { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';
import { keepLastBackupCopy } from '@/services/automatic-backup/keep-last-backup-copy';
import { getDraftContext } from '@/services/entry/draft-service';
import { removeEntry } from '@/services/entry/entry-service';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { putOwnEntry } from '@/services/sharing/entry-sends';
import type { Transaction } from '@/stores/transaction';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';

import { putEntryValues } from './put-entry-values';

// Each function here changes all of `entryIds` or, if it rejects, none.

export interface ValueAssignment {
	readonly topicId: string;
	readonly fieldId: string;
	/** Absent to clear the field. */
	readonly value?: FieldValue;
}

/** Leaves out an entry that was removed after it was selected, such as a withdrawn post. */
function listEntries(transaction: Transaction, entryIds: readonly string[]): Entry[] {
	return entryIds.flatMap((id) => transaction.findRow('entries', id) ?? []);
}

function addChoices(fields: readonly FieldDef[], values: FieldValues): FieldDef[] {
	return fields.map((field) => extendChoices(field, values[field.id]));
}

function putFields(transaction: Transaction, topic: Topic, fields: readonly FieldDef[]): void {
	if (fields.every((field, index) => field === topic.fields[index])) return;
	const version = getNextVersion(topic, transaction.currentTime);
	transaction.putRow('topics', { ...topic, fields, ...version });
}

/** `entryIds` are own entries of the topic `topicId`. */
export function setEntriesValue(
	context: ServiceContext,
	entryIds: readonly string[],
	{ topicId, fieldId, value }: ValueAssignment,
): Promise<void> {
	const assignValue = (values: FieldValues): FieldValues =>
		value === undefined ? omitKey(values, fieldId) : { ...values, [fieldId]: value };

	return runTransaction(context, async (transaction) => {
		const topic = transaction.getRow('topics', topicId);
		putFields(transaction, topic, addChoices(topic.fields, assignValue({})));
		await new TimeSlicer().visitItems(listEntries(transaction, entryIds), (entry) => {
			if (entry.values[fieldId] === value) return;
			putEntryValues(transaction, entry, assignValue(entry.values));
			const draft = transaction.findRow('drafts', entry.id);
			if (!draft) return;
			const draftContext = getDraftContext(transaction.state, topic, entry);
			transaction.putRow('drafts', mapDraftValues(draft, draftContext, assignValue));
		});
	});
}

/** Moves own entries as `planMove` describes. Their grants end, and their drafts are discarded. */
export function moveEntries(
	context: ServiceContext,
	entryIds: readonly string[],
	targetTopicId: string,
	locale: string,
): Promise<void> {
	return runTransaction(context, async (transaction) => {
		const { state, currentTime } = transaction;
		const slicer = new TimeSlicer();
		const targetTopic = transaction.getRow('topics', targetTopicId);
		const entries = listEntries(transaction, entryIds);
		const plan = await planMove({ entries, topics: state.topics, targetTopic, locale }, slicer);
		const [error] = plan.errors;
		if (error) throw new InvalidInputError('entryIds', [{ code: error.code }]);

		let { fields } = targetTopic;
		await slicer.visitItems(plan.movedEntries, (entry) => {
			putOwnEntry(transaction, { ...entry, ...getNextVersion(entry, currentTime) });
			if (state.drafts.has(entry.id)) transaction.removeRow('drafts', entry.id);
			fields = addChoices(fields, entry.values);
		});
		putFields(transaction, targetTopic, fields);
	});
}

/** Deletes own entries, and removes received ones. */
export function deleteEntries(context: ServiceContext, entryIds: readonly string[]): Promise<void> {
	return runTransaction(context, async (transaction) => {
		keepLastBackupCopy(transaction, 'bulk-deletion');
		await new TimeSlicer().visitItems(listEntries(transaction, entryIds), (entry) =>
			removeEntry(transaction, entry),
		);
	});
}
