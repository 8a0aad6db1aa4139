import { RecordNotFoundError } from '@/domain/errors';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { ServiceContext } from '@/services/service-context';
import { buildLinkPayload } from '@/services/shared-topic/build-link-payload';
import type { DirectPayload } from '@tare/protocol/direct-payload';

import { loadOutgoingEntry } from './outgoing-entry';

/** Builds the payload of an item whose destination is a person. */
export async function buildDirectPayload(
	context: ServiceContext,
	item: OutboxItem,
): Promise<DirectPayload> {
	const { kind, recordId, destination, linkId } = item;
	if (linkId !== undefined) return buildLinkPayload(context, item, linkId);
	if (kind === 'entry') {
		const { sharedEntry, photo } = await loadOutgoingEntry(context, recordId, destination);
		return { record: { kind: 'entry-update', entry: sharedEntry }, photo };
	}

	const message = context.journal.store.getState().messages.get(recordId);
	if (!message) throw new RecordNotFoundError('messages', recordId);
	const { id: messageId, sentAt, text, entryId } = message;
	if (!entryId) return { record: { kind: 'text', messageId, sentAt, text } };

	const { sharedEntry, photo } = await loadOutgoingEntry(context, entryId, destination);
	return { record: { kind: 'attachment', messageId, sentAt, entry: sharedEntry }, photo };
}
