import type { Entry, EntryInput } from '@/domain/entry';
import { InvalidInputError } from '@/domain/errors';
import { extendChoices } from '@/domain/fields/choices';
import { getNextVersion } from '@/domain/record-version';
import type { Topic } from '@/domain/topic';
import { validateEntryValues } from '@/domain/validate-entry';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { enqueueWithdrawals } from '@/services/shared-topic/link-items';
import { cancelEntrySends, getNewEntryOptions, putOwnEntry } from '@/services/sharing/entry-sends';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import { MAX_TEXT_LENGTH, MAX_TIMESTAMP, MIN_TIMESTAMP } from '@tare/protocol/limits';

export interface SaveEntryResult {
	readonly entry: Entry;
	readonly isNew: boolean;
}

function assertValidEntry(input: EntryInput, topic: Topic, savedEntry?: Entry): void {
	const { values, rawText = '', measuredAt } = input;
	const errors: { code: string }[] = validateEntryValues(
		topic.fields,
		values,
		savedEntry?.values,
	);
	if (rawText.length > MAX_TEXT_LENGTH) errors.push({ code: 'note-too-long' });
	if (!Number.isInteger(measuredAt) || measuredAt < MIN_TIMESTAMP || measuredAt > MAX_TIMESTAMP) {
		errors.push({ code: 'invalid-measured-at' });
	}
	if (savedEntry && savedEntry.topicId !== input.topicId) errors.push({ code: 'topic-changed' });
	if (errors.length > 0) throw new InvalidInputError('entry', errors);
}

/** Adds to `topic` the choices that were typed while logging. An unchanged value restores no removed one. */
function putNewChoices(
	transaction: Transaction,
	topic: Topic,
	{ values }: EntryInput,
	savedEntry?: Entry,
): void {
	const fields = topic.fields.map((field) =>
		values[field.id] === savedEntry?.values[field.id]
			? field
			: extendChoices(field, values[field.id]),
	);
	if (fields.every((field, index) => field === topic.fields[index])) return;
	const updatedAt = Math.max(transaction.currentTime, topic.updatedAt);
	transaction.putRow('topics', { ...topic, fields, updatedAt });
}

function putEntry(transaction: Transaction, input: EntryInput): SaveEntryResult {
	const savedEntry = transaction.findRow('entries', input.id);
	const topic = transaction.getRow('topics', input.topicId);
	assertValidEntry(input, topic, savedEntry);
	putNewChoices(transaction, topic, input, savedEntry);

	const entry = putOwnEntry(transaction, {
		id: input.id,
		topicId: input.topicId,
		values: input.values,
		rawText: input.rawText?.trim() ? input.rawText.trim() : undefined,
		photoFileName: input.photoFileName,
		visibility: input.visibility,
		grants: input.grants,
		measuredAt: input.measuredAt,
		replacedMeterIds: input.replacedMeterIds,
		origin: 'own',
		authorKey: getIdentity(transaction.state).id,
		...getNextVersion(savedEntry, transaction.currentTime),
	});
	transaction.removeMatchingRows('drafts', (draft) => draft.id === input.id);
	return { entry, isNew: !savedEntry };
}

/**
 * Creates the entry with `input.id`, or updates it, so saving twice makes one entry. The same
 * transaction removes its draft and queues its sends. With `hasNewId`, the caller guarantees that no
 * earlier run stored that id, so a private entry, or one for partners, need not wait for the full load.
 */
export function saveEntry(
	context: ServiceContext,
	input: EntryInput,
	{ hasNewId } = { hasNewId: false },
): Promise<SaveEntryResult> {
	const options = hasNewId ? getNewEntryOptions(input.grants) : undefined;
	return runTransaction(context, (transaction) => putEntry(transaction, input), options);
}

/** Saves all of `inputs` or none, as `saveEntry` saves one. */
export function saveEntries(
	context: ServiceContext,
	inputs: readonly EntryInput[],
	{ hasNewId }: { readonly hasNewId: boolean },
): Promise<SaveEntryResult[]> {
	return runTransaction(
		context,
		(transaction) => inputs.map((input) => putEntry(transaction, input)),
		hasNewId ? getNewEntryOptions(inputs.flatMap(({ grants }) => grants)) : undefined,
	);
}

/** Replaces an own or received entry with a tombstone, cancels its sends and withdraws it. */
export function removeEntry(transaction: Transaction, entry: Entry): void {
	cancelEntrySends(transaction, entry.id, entry.grants);
	enqueueWithdrawals(transaction, entry, entry.grants);
	transaction.removeRow('entries', entry.id);
	transaction.removeRow('drafts', entry.id);
	transaction.putRow('deletedEntries', { id: entry.id, deletedAt: transaction.currentTime });
}

export async function deleteEntry(context: ServiceContext, entryId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		removeEntry(transaction, transaction.getRow('entries', entryId));
	});
}
