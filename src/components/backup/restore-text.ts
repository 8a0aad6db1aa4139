import type { Formatter } from '@/domain/format/formatter';
import type { RecordCounts } from '@/services/backup/put-backup';
import type { DialogRequest } from '@/stores/dialog-store';

export function describeMerge(
	{ formatCount }: Formatter,
	counts: RecordCounts,
	updatedEntryCount: number,
): string {
	const { topic, helper, reminder, message } = counts;
	const addedEntryCount = counts.entry - updatedEntryCount;
	const changes = [
		addedEntryCount > 0 && `Adds ${formatCount(addedEntryCount, 'entry', 'entries')}.`,
		updatedEntryCount > 0 && `Updates ${formatCount(updatedEntryCount, 'entry', 'entries')}.`,
		topic > 0 && `Adds or updates ${formatCount(topic, 'topic', 'topics')}.`,
		helper > 0 && `Adds or updates ${formatCount(helper, 'helper', 'helpers')}.`,
		reminder > 0 && `Adds or updates ${formatCount(reminder, 'reminder', 'reminders')}.`,
		message > 0 && `Adds ${formatCount(message, 'message', 'messages')}.`,
	].filter(Boolean);
	if (changes.length === 0) return 'Keeps what is on this phone. There is nothing to add.';
	return ['Keeps what is on this phone.', ...changes].join(' ');
}

export function describeReplace({ formatCount }: Formatter, erasedCount: number): string {
	const summary = 'Keeps only what is in the backup.';
	if (erasedCount === 0) return summary;
	return `${summary} Erases ${formatCount(erasedCount, 'entry', 'entries')} from this phone.`;
}

export function createReplaceRequest(
	{ formatCount }: Formatter,
	erasedCount: number,
): DialogRequest {
	const erasure =
		erasedCount > 0
			? `, and ${formatCount(erasedCount, 'entry is', 'entries are')} erased for good`
			: '';
	return {
		title: 'Replace your journal?',
		description: `Your topics, entries and messages go back to how they are in the backup${erasure}. Paired phones, communities and what you received stay.`,
		confirmLabel: 'Replace',
		isDestructive: true,
	};
}
