import { InvalidInputError } from '@/domain/errors';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import { getNextVersion } from '@/domain/record-version';
import { findLockedFieldErrors, renewRedefinedFieldIds } from '@/domain/revise-topic';
import type { Topic, TopicInput } from '@/domain/topic';
import { isNameUsed } from '@/domain/unique-name';
import { validateTopic } from '@/domain/validate-topic';
import { keepLastBackupCopy } from '@/services/automatic-backup/keep-last-backup-copy';
import { deleteRecord } from '@/services/delete-record';
import { removeEntry } from '@/services/entry/entry-service';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { removeTopicLinks } from '@/services/shared-topic/end-link';
import { getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { createTopicName } from './topic-names';

function assertNoErrors(errors: readonly { readonly code: string }[]): void {
	if (errors.length > 0) throw new InvalidInputError('topic', errors);
}

/** Adds a topic as part of a larger change. A name that is taken gets a number. */
export function insertTopic(transaction: Transaction, input: TopicInput): Topic {
	assertNoErrors(validateTopic(input));
	const topic = {
		...input,
		id: transaction.createUuid(),
		name: createTopicName(transaction, input.name),
		...getNextVersion(undefined, transaction.currentTime),
	};
	transaction.putRow('topics', topic);
	return topic;
}

export function createTopic(context: ServiceContext, input: TopicInput): Promise<Topic> {
	return runTransaction(context, (transaction) => insertTopic(transaction, input));
}

/** Also removes the helpers of each field that the update removes or redefines. */
export function updateTopic(
	context: ServiceContext,
	topicId: string,
	input: TopicInput,
): Promise<Topic> {
	return runTransaction(context, (transaction) => {
		const savedTopic = transaction.getRow('topics', topicId);
		assertNoErrors(validateTopic(input));
		const otherNames = transaction
			.getRows('topics')
			.flatMap(({ id, name }) => (id === topicId ? [] : name));
		if (input.name !== savedTopic.name && isNameUsed(input.name, otherNames)) {
			assertNoErrors([{ code: 'topic-name-used' }]);
		}
		if (getTopicEntryList(transaction.state, topicId).entryCount > 0) {
			assertNoErrors(findLockedFieldErrors(input.fields, savedTopic.fields));
		}

		const topic = {
			...renewRedefinedFieldIds(input, savedTopic.fields, transaction.createUuid),
			id: topicId,
			sortIndex: savedTopic.sortIndex,
			archivedAt: savedTopic.archivedAt,
			unitChanges: savedTopic.unitChanges,
			...getNextVersion(savedTopic, transaction.currentTime),
		};
		transaction.putRow('topics', topic);
		transaction.removeMatchingRows(
			'helpers',
			(helper) => helper.topicId === topicId && !findHelperColumn(topic, helper),
		);
		return topic;
	});
}

/** Removes a topic with its entries, links, drafts, helpers and reminders. */
export function removeTopic(transaction: Transaction, topicId: string): void {
	const entries = getTopicEntryList(transaction.state, topicId).getAll();
	if (entries.length > 0) keepLastBackupCopy(transaction, 'bulk-deletion');
	// Partners get a stop instead of withdrawals, and decide whether their copies count.
	removeTopicLinks(transaction, topicId);
	for (const entry of entries) removeEntry(transaction, entry);
	for (const name of ['drafts', 'helpers', 'reminders'] as const) {
		transaction.removeMatchingRows(name, (row) => row.topicId === topicId);
	}
	transaction.removeMatchingRows('importLayouts', (row) => row.topicId === topicId);
	deleteRecord(transaction, 'topics', topicId);
}

export function deleteTopic(context: ServiceContext, topicId: string): Promise<void> {
	return runTransaction(context, (transaction) => removeTopic(transaction, topicId));
}
