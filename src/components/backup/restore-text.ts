import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import type { RecordCounts } from '@/services/backup/put-backup';
import type { DialogRequest } from '@/stores/dialog-store';

/** `count` is `recordCount`, formatted. */
type ChangeMessage = (recordCount: number, count: string) => MessageDescriptor;

const CHANGE_MESSAGES = {
	addedEntry: (recordCount, count) =>
		msg`${plural(recordCount, { one: `Adds ${count} entry.`, other: `Adds ${count} entries.` })}`,
	updatedEntry: (recordCount, count) =>
		msg`${plural(recordCount, {
			one: `Updates ${count} entry.`,
			other: `Updates ${count} entries.`,
		})}`,
	topic: (recordCount, count) =>
		msg`${plural(recordCount, {
			one: `Adds or updates ${count} topic.`,
			other: `Adds or updates ${count} topics.`,
		})}`,
	helper: (recordCount, count) =>
		msg`${plural(recordCount, {
			one: `Adds or updates ${count} helper.`,
			other: `Adds or updates ${count} helpers.`,
		})}`,
	reminder: (recordCount, count) =>
		msg`${plural(recordCount, {
			one: `Adds or updates ${count} reminder.`,
			other: `Adds or updates ${count} reminders.`,
		})}`,
	message: (recordCount, count) =>
		msg`${plural(recordCount, {
			one: `Adds ${count} message.`,
			other: `Adds ${count} messages.`,
		})}`,
} satisfies Record<string, ChangeMessage>;

export function describeMerge(
	{ formatNumber, translate }: Formatter,
	counts: RecordCounts,
	updatedEntryCount: number,
): string {
	function describeChange(getMessage: ChangeMessage, recordCount: number): string {
		return recordCount > 0 ? translate(getMessage(recordCount, formatNumber(recordCount))) : '';
	}

	const changes = [
		describeChange(CHANGE_MESSAGES.addedEntry, counts.entry - updatedEntryCount),
		describeChange(CHANGE_MESSAGES.updatedEntry, updatedEntryCount),
		describeChange(CHANGE_MESSAGES.topic, counts.topic),
		describeChange(CHANGE_MESSAGES.helper, counts.helper),
		describeChange(CHANGE_MESSAGES.reminder, counts.reminder),
		describeChange(CHANGE_MESSAGES.message, counts.message),
	].filter(Boolean);
	if (changes.length === 0)
		return translate(msg`Keeps what is on this phone. There is nothing to add.`);
	return [translate(msg`Keeps what is on this phone.`), ...changes].join(' ');
}

export function describeReplace(
	{ formatNumber, translate }: Formatter,
	erasedCount: number,
): string {
	if (erasedCount === 0) return translate(msg`Keeps only what is in the backup.`);
	const count = formatNumber(erasedCount);
	return translate(
		msg`Keeps only what is in the backup. ${plural(erasedCount, {
			one: `Erases ${count} entry from this phone.`,
			other: `Erases ${count} entries from this phone.`,
		})}`,
	);
}

export function createReplaceRequest(
	{ formatNumber, translate }: Formatter,
	erasedCount: number,
): DialogRequest {
	const count = formatNumber(erasedCount);
	const description =
		erasedCount === 0
			? msg`Your topics, entries and messages go back to how they are in the backup. Paired phones, communities and what you received stay.`
			: msg`${plural(erasedCount, {
					one: `Your topics, entries and messages go back to how they are in the backup, and ${count} entry is erased for good.`,
					other: `Your topics, entries and messages go back to how they are in the backup, and ${count} entries are erased for good.`,
				})} Paired phones, communities and what you received stay.`;
	return {
		title: translate(msg`Replace your journal?`),
		description: translate(description),
		confirmLabel: translate(msg`Replace`),
		isDestructive: true,
	};
}
