import { group } from 'd3-array';

import type { Rows } from '@/db/schema';
import type { Backup, BackupEntry } from '@/domain/backup/backup-format';
import { mergeTopics } from '@/domain/backup/merge-topics';
import type { Helper } from '@/domain/helper';
import { validateHelper } from '@/domain/helpers/validate-helper';
import { isNewerVersion } from '@/domain/record-version';
import { findReminderError } from '@/domain/reminders/validate-reminder';
import { findTarget } from '@/domain/targets/topic-targets';
import { validateTarget } from '@/domain/targets/validate-target';
import type { Topic } from '@/domain/topic';
import { renameDuplicateTopics } from '@/services/topic/topic-names';
import { getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

/** Maps the id of a backup's topic to the id of the topic that receives its records. */
export type TopicIdLookup = (backupTopicId: string) => string;

/** Returns the merged topic or, if no valid one exists, the backup's version as a separate topic. */
function resolveTopic(
	transaction: Transaction,
	topic: Topic,
	restoredEntries: readonly BackupEntry[],
): Topic {
	const savedTopic = transaction.findRow('topics', topic.id);
	if (!savedTopic) return topic;

	const savedEntries = getTopicEntryList(transaction.state, topic.id).getAll();
	const mergedTopic = mergeTopics(
		savedTopic,
		topic,
		[...savedEntries, ...restoredEntries],
		transaction.currentTime,
	);
	if (mergedTopic) return mergedTopic;
	if (restoredEntries.length === 0) return savedTopic;

	return { ...topic, id: transaction.createUuid() };
}

export function putTopics(
	transaction: Transaction,
	backup: Backup,
	restoredEntries: readonly BackupEntry[],
): TopicIdLookup {
	const entriesByTopicId = group(restoredEntries, ({ topicId }) => topicId);
	const targetIdByTopicId = new Map<string, string>();
	for (const topic of backup.topics) {
		const entries = entriesByTopicId.get(topic.id) ?? [];
		// A topic that version 1 deleted has no tombstone of its own, only those of its entries.
		const staysDeleted =
			entries.length === 0 &&
			!transaction.findRow('topics', topic.id) &&
			backup.entries.some(({ topicId }) => topicId === topic.id);
		if (staysDeleted) continue;

		const targetTopic = resolveTopic(transaction, topic, entries);
		transaction.putRow('topics', targetTopic);
		targetIdByTopicId.set(topic.id, targetTopic.id);
	}
	renameDuplicateTopics(transaction);
	return (topicId) => targetIdByTopicId.get(topicId) ?? topicId;
}

function isNewer(
	transaction: Transaction,
	name: 'helpers' | 'reminders',
	row: Rows[typeof name],
): boolean {
	const savedRow = transaction.findRow(name, row.id);
	return !savedRow || isNewerVersion(row, savedRow, transaction.currentTime);
}

/** Of two targets that were set separately for one column, the newer remains. */
function putHelper(transaction: Transaction, helper: Helper): void {
	const savedTarget =
		helper.kind === 'target' && findTarget(transaction.getRows('helpers'), helper);
	if (savedTarget && savedTarget.id !== helper.id) {
		if (!isNewerVersion(helper, savedTarget, transaction.currentTime)) return;
		transaction.removeRow('helpers', savedTarget.id);
	}
	transaction.putRow('helpers', helper);
}

export function putHelpers(
	transaction: Transaction,
	{ helpers }: Backup,
	getTopicId: TopicIdLookup,
): void {
	for (const helper of helpers) {
		if (!isNewer(transaction, 'helpers', helper)) continue;
		putHelper(transaction, { ...helper, topicId: getTopicId(helper.topicId) });
	}
	transaction.removeMatchingRows('helpers', (helper) => {
		const topic = transaction.findRow('topics', helper.topicId);
		if (!topic) return true;
		const errors =
			helper.kind === 'target'
				? validateTarget(helper, topic)
				: validateHelper(helper, topic);
		return errors.length > 0;
	});
}

/** A reminder that would duplicate a time or exceed the limit is restored switched off. */
export function putReminders(
	transaction: Transaction,
	backup: Backup,
	getTopicId: TopicIdLookup,
): void {
	const reminders = backup.reminders
		.filter((reminder) => isNewer(transaction, 'reminders', reminder))
		.map((reminder) => ({ ...reminder, topicId: getTopicId(reminder.topicId) }))
		.filter(({ topicId }) => transaction.findRow('topics', topicId));
	for (const { id } of reminders) transaction.removeRow('reminders', id);
	for (const reminder of reminders) {
		const error = findReminderError(reminder, transaction.getRows('reminders'));
		transaction.putRow('reminders', error ? { ...reminder, enabled: false } : reminder);
	}
}

/** Of two versions of a layout, that of the later import remains. */
export function putImportLayouts(
	transaction: Transaction,
	{ importLayouts }: Backup,
	getTopicId: TopicIdLookup,
): void {
	for (const layout of importLayouts) {
		const topicId = getTopicId(layout.topicId);
		const savedTime = transaction.findRow('importLayouts', layout.id)?.importedAt ?? -Infinity;
		if (layout.importedAt > savedTime && transaction.findRow('topics', topicId)) {
			transaction.putRow('importLayouts', { ...layout, topicId });
		}
	}
}
