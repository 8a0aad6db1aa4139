import { least } from 'd3-array';

import { isUnsent, type Message } from '@/domain/message';
import type { OutgoingEntry } from '@/domain/sharing/create-shared-entry';
import { getDestinationKey } from '@/domain/sharing/destination';
import { findItemEntryId } from '@/domain/sharing/outbox-item';
import { useJournal } from '@/hooks/use-journal';

/**
 * Returns the version of an attached entry that the state of `message` describes, if a later version
 * has not come as far.
 */
export function useHeldEntry(message: Message): OutgoingEntry | undefined {
	const outbox = useJournal((state) => state.outbox);
	const sentItems = useJournal((state) => state.sentItems);
	const messages = useJournal((state) => state.messages);
	if (isUnsent(message)) return undefined;

	const undeliveredItems = message.state === 'delivered' ? sentItems.values() : [];
	const heldEntries = [...undeliveredItems, ...outbox.values()]
		.filter((item) => findItemEntryId(item, messages.get(item.recordId)) === message.entryId)
		.filter(({ destination }) => getDestinationKey(destination) === message.conversationId)
		.flatMap(({ heldEntry }) => heldEntry ?? []);
	return least(heldEntries, ({ sharedEntry }) => sharedEntry.revision);
}
