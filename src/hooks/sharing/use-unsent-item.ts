import { type Destination, isSameDestination } from '@/domain/sharing/destination';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useJournal } from '@/hooks/use-journal';

/** Returns the oldest unsent attachment, post, update or answer of an entry for `destination`. */
export function useUnsentItem(entryId: string, destination: Destination): OutboxItem | undefined {
	const outbox = useJournal((state) => state.outbox);
	const messages = useJournal((state) => state.messages);

	function includesEntry({ kind, recordId }: OutboxItem): boolean {
		if (kind === 'message') return messages.get(recordId)?.entryId === entryId;
		return kind === 'answer' || (kind === 'entry' && recordId === entryId);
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
