import type { Formatter } from '@/domain/format/formatter';
import type { DialogRequest } from '@/stores/dialog-store';

export function describeMerge(
	{ formatCount }: Formatter,
	addedCount: number,
	updatedCount: number,
): string {
	const sentences = ['Keeps what is on this phone.'];
	if (addedCount > 0) sentences.push(`Adds ${formatCount(addedCount, 'entry', 'entries')}.`);
	if (updatedCount > 0) {
		sentences.push(
			`Updates ${formatCount(updatedCount, 'entry that is', 'entries that are')} newer in the backup.`,
		);
	}
	if (addedCount + updatedCount === 0) sentences.push('There are no new entries to add.');
	return sentences.join(' ');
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
