import { RecordNotFoundError } from '@/domain/errors';
import { findLinkGrant } from '@/domain/shared-topic/earlier-entries';
import { createOfferedTopic } from '@/domain/shared-topic/offered-topic';
import { isSendingLink, type PartnerLink } from '@/domain/shared-topic/partner-link';
import { restrictTopic, SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import { mergeGrants } from '@/domain/sharing/grant';
import type { EntryBatch, OutboxItem } from '@/domain/sharing/outbox-item';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import {
	getOutgoingEntry,
	isValidSharedEntry,
	type LoadedOutgoingEntry,
	loadOutgoingEntry,
} from '@/services/sharing/outgoing-entry';
import type { DirectPayload, DirectRecord } from '@tare/protocol/direct-payload';

function getLink({ journal }: ServiceContext, linkId: string): PartnerLink {
	const link = journal.store.getState().partnerLinks.get(linkId);
	if (!link) throw new RecordNotFoundError('partnerLinks', linkId);
	return link;
}

function buildOffer({ journal, adapters }: ServiceContext, link: PartnerLink): DirectRecord {
	const topic = journal.store.getState().topics.get(link.topicId);
	if (!topic) throw new RecordNotFoundError('topics', link.topicId);
	const { direction, fieldIds, includesNote, includesPhoto } = link.terms;
	const sentAt = adapters.clock.getTime();
	if (link.remoteId === undefined) {
		const offeredTopic = createOfferedTopic(topic, fieldIds);
		const offer = {
			linkId: link.id,
			direction,
			topic: offeredTopic,
			includesNote,
			includesPhoto,
		};
		return { kind: 'topic-invitation', sentAt, offer };
	}

	const { fields } = restrictTopic(topic, direction === 'receive' ? [] : fieldIds);
	const fieldIdPairs = Object.entries(link.localFieldIdByFieldId)
		.filter(([, localFieldId]) => fields.some(({ id }) => id === localFieldId))
		.map(([fieldId, localFieldId]) => [localFieldId, fieldId] as const);
	return {
		kind: 'topic-acceptance',
		sentAt,
		linkId: link.remoteId,
		senderLinkId: link.id,
		direction,
		fields,
		recipientFieldIdByFieldId: Object.fromEntries(fieldIdPairs),
	};
}

/** Commits that the entries are about to leave, so that only those that may have get a withdrawal. */
function markDispatched(context: ServiceContext, linkId: string, batch: EntryBatch): Promise<void> {
	return runTransaction(context, (transaction) => {
		for (const entryId of batch.entryIds) {
			const entry = transaction.findRow('entries', entryId);
			const grant = entry && findLinkGrant(entry.grants, linkId);
			if (!grant || grant.isDispatched) continue;
			const grants = mergeGrants(entry.grants, [{ ...grant, isDispatched: true }]);
			transaction.putRow('entries', { ...entry, grants });
		}
	});
}

/** Returns the entries of `item` that are still granted. One that has gained a photo has its own item. */
async function loadEntries(
	context: ServiceContext,
	link: PartnerLink,
	{ kind, batch }: OutboxItem,
): Promise<LoadedOutgoingEntry[]> {
	if (!batch || !isSendingLink(link)) return [];
	const state = context.journal.store.getState();
	const entryIds = batch.entryIds.filter((entryId) =>
		findLinkGrant(state.entries.get(entryId)?.grants ?? [], link.id),
	);
	if (kind === 'link-entry') {
		return Promise.all(
			entryIds.map((entryId) => loadOutgoingEntry(context, entryId, link.person)),
		);
	}
	return entryIds
		.map((entryId) => getOutgoingEntry(state, entryId, link.person))
		.filter(
			({ sharedEntry, photoFileName }) => !photoFileName && isValidSharedEntry(sharedEntry),
		);
}

/** Builds the payload of an item of the link `linkId`. Throws if nothing is left to send. */
export async function buildLinkPayload(
	context: ServiceContext,
	item: OutboxItem,
	linkId: string,
): Promise<DirectPayload> {
	if (item.kind === 'link-stop') return { record: { kind: 'topic-stop', linkId } };
	if (!item.batch) return { record: buildOffer(context, getLink(context, linkId)) };

	await markDispatched(context, linkId, item.batch);
	const link = getLink(context, linkId);
	const outgoingEntries = await loadEntries(context, link, item);
	const { withdrawals } = item.batch;
	if (link.remoteId === undefined || outgoingEntries.length + withdrawals.length === 0) {
		throw new SharingForbiddenError(`item "${item.id}" has no entry that is still granted`);
	}
	return {
		record: {
			kind: 'topic-entries',
			sentAt: context.adapters.clock.getTime(),
			linkId: link.remoteId,
			entries: outgoingEntries.map(({ sharedEntry }) => sharedEntry),
			withdrawals,
		},
		photo: outgoingEntries[0]?.photo,
	};
}
