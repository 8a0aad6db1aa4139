import { type Destination, isSameDestination } from '@/domain/sharing/destination';
import { findItemEntryId, type OutboxItem } from '@/domain/sharing/outbox-item';
import { useJournal } from '@/hooks/use-journal';

/** Returns the oldest unsent attachment, post, update or answer of an entry for `destination`. */
export function useUnsentItem(entryId: string, destination: Destination): OutboxItem | undefined {
	const outbox = useJournal((state) => state.outbox);
	const messages = useJournal((state) => state.messages);

	function includesEntry(item: OutboxItem): boolean {
		if (item.batch) return item.batch.entryIds.includes(entryId);
		return (
			item.kind === 'answer' || findItemEntryId(item, messages.get(item.recordId)) === entryId
		);
	}

	return [...outbox.values()]
		.filter((item) => isSameDestination(item.destination, destination) && includesEntry(item))
		.sort((left, right) => left.sequence - right.sequence)[0];
}

/** Returns the unsent item of a message, a reply, a request or an answer. */
export function useOutboxItem(recordId: string): OutboxItem | undefined {
	const outbox = useJournal((state) => state.outbox);
	return [...outbox.values()].find((item) => item.recordId === recordId);
}

interface UnsentCounts {
	readonly queuedCount: number;
	readonly failedCount: number;
}

/** Counts the unsent texts and entries for `destination`. An attachment and its update are one. */
export function useUnsentCounts(destination: Destination): UnsentCounts {
	const outbox = useJournal((state) => state.outbox);
	const messages = useJournal((state) => state.messages);
	const queuedIds = new Set<string>();
	const failedIds = new Set<string>();
	for (const item of outbox.values()) {
		// A shared topic shows the state of its own items.
		if (item.linkId || !isSameDestination(item.destination, destination)) continue;
		const id = findItemEntryId(item, messages.get(item.recordId)) ?? item.recordId;
		(item.failure ? failedIds : queuedIds).add(id);
	}
	return { queuedCount: queuedIds.size, failedCount: failedIds.size };
}

/** Counts the failed messages of every conversation. */
export function useFailedMessageCount(): number {
	const outbox = useJournal((state) => state.outbox);
	return [...outbox.values()].filter(({ kind, failure }) => kind === 'message' && failure).length;
}
