import { agreeDirection } from '@/domain/shared-topic/link-terms';
import { addPartnerFields } from '@/domain/shared-topic/partner-fields';
import { isOpenLink, type PartnerLink } from '@/domain/shared-topic/partner-link';
import { isSameDestination } from '@/domain/sharing/destination';
import type { Correspondent } from '@/services/message/append-message';
import { getLocalId } from '@/services/sharing/received-entry';
import type { Transaction } from '@/stores/transaction';
import type { LinkRecord } from '@tare/protocol/direct-payload';

import { closeLink } from './end-link';
import { enqueueGrantedEntries, revokeLinkGrants } from './link-grants';
import { enqueueStop, requeueLinkItems } from './link-items';
import { markContact } from './link-rows';
import { putPartnerEntry, withdrawPartnerEntry } from './partner-entries';

/** Applies to the unanswered invitations of one person. Further ones are declined. */
const MAX_INVITATION_COUNT = 10;

type RecordOfKind<Kind> = Extract<LinkRecord, { kind: Kind }>;

function listSenderLinks(transaction: Transaction, { person }: Correspondent): PartnerLink[] {
	return transaction
		.getRows('partnerLinks')
		.filter((row) => isSameDestination(row.person, person));
}

function receiveInvitation(
	transaction: Transaction,
	sender: Correspondent,
	{ offer, sentAt }: RecordOfKind<'topic-invitation'>,
): void {
	const { person, name } = sender;
	const id = getLocalId(sender, offer.linkId);
	if (listSenderLinks(transaction, sender).some(({ remoteId }) => remoteId === offer.linkId))
		return;

	const otherInvitations = transaction
		.getRows('topicInvitations')
		.filter((row) => row.id !== id && isSameDestination(row.person, person));
	if (otherInvitations.length >= MAX_INVITATION_COUNT) {
		enqueueStop(transaction, person, offer.linkId);
		return;
	}
	const pastTime = Math.min(sentAt, transaction.currentTime);
	transaction.putRow('topicInvitations', { id, person, name, offer, sentAt: pastTime });
}

function receiveStop(transaction: Transaction, sender: Correspondent, linkId: string): void {
	transaction.removeRow('topicInvitations', getLocalId(sender, linkId));
	for (const link of listSenderLinks(transaction, sender).filter(isOpenLink)) {
		if (link.id === linkId || link.remoteId === linkId) closeLink(transaction, link);
	}
}

async function receiveAcceptance(
	transaction: Transaction,
	invitedLink: PartnerLink,
	record: RecordOfKind<'topic-acceptance'>,
): Promise<void> {
	const { person, terms, remoteId, topicId } = invitedLink;
	if (remoteId !== undefined) {
		if (remoteId !== record.senderLinkId) enqueueStop(transaction, person, record.senderLinkId);
		return;
	}

	const direction = agreeDirection(terms.direction, record.direction);
	if (direction === 'receive') revokeLinkGrants(transaction, invitedLink);
	const link: PartnerLink = {
		...invitedLink,
		remoteId: record.senderLinkId,
		state: 'active',
		terms: { ...terms, direction },
		localFieldIdByFieldId: record.recipientFieldIdByFieldId,
		isCounted: true,
	};
	const topic = transaction.getRow('topics', topicId);
	transaction.putRow('partnerLinks', addPartnerFields(link, topic, record.fields));
	transaction.removeRow('topicInvitations', getLocalId(link, record.senderLinkId));
	await enqueueGrantedEntries(transaction, link);
}

/** Entries can overtake an acceptance that had to be sent again, so an invited link takes them too. */
function receiveBatch(
	transaction: Transaction,
	link: PartnerLink,
	{ entries, withdrawals }: RecordOfKind<'topic-entries'>,
	photoFileName: string | undefined,
): void {
	for (const withdrawal of withdrawals) withdrawPartnerEntry(transaction, link, withdrawal);
	if (!isOpenLink(link) || link.terms.direction === 'send') return;

	entries.forEach((entry, index) =>
		putPartnerEntry(transaction, link, entry, index === 0 ? photoFileName : undefined),
	);
	const fields = entries.flatMap((entry) => entry.topic.fields);
	const updatedLink = addPartnerFields(link, transaction.getRow('topics', link.topicId), fields);
	if (updatedLink !== link) transaction.putRow('partnerLinks', updatedLink);
}

/** Applies a record from an authenticated `sender`. One for no open link is answered with a stop. */
export async function receiveLinkRecord(
	transaction: Transaction,
	sender: Correspondent,
	record: LinkRecord,
	photoFileName?: string,
): Promise<void> {
	if (record.kind === 'topic-invitation') {
		receiveInvitation(transaction, sender, record);
		return;
	}
	if (record.kind === 'topic-stop') {
		receiveStop(transaction, sender, record.linkId);
		return;
	}

	const savedLink = listSenderLinks(transaction, sender).find(
		({ id, topicId }) => id === record.linkId && transaction.findRow('topics', topicId),
	);
	if (!savedLink || !isOpenLink(savedLink))
		enqueueStop(transaction, sender.person, record.linkId);
	if (!savedLink) return;

	const link = { ...savedLink, name: sender.name };
	if (link.name !== savedLink.name) transaction.putRow('partnerLinks', link);
	if (record.kind === 'topic-entries') receiveBatch(transaction, link, record, photoFileName);
	else if (isOpenLink(link)) await receiveAcceptance(transaction, link, record);
	markContact(transaction, link.id, record.sentAt);
	requeueLinkItems(transaction, sender.person, ['recipient-left', 'refused']);
}
