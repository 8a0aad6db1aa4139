import { InvalidInputError } from '@/domain/errors';
import { agreeDirection } from '@/domain/shared-topic/link-terms';
import { completeFieldMapping } from '@/domain/shared-topic/partner-fields';
import {
	type FieldMapping,
	isOpenLink,
	type LinkTerms,
	listTopicLinks,
	MAX_PARTNER_COUNT,
	type PartnerLink,
} from '@/domain/shared-topic/partner-link';
import { isSameDestination } from '@/domain/sharing/destination';
import type { TopicInput } from '@/domain/topic';
import type { Correspondent } from '@/services/message/append-message';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { insertTopic } from '@/services/topic/topic-service';
import type { Transaction } from '@/stores/transaction';

import { cancelLinkSends, stopLink } from './end-link';
import { applyTermsToGrants, grantEarlierEntries } from './link-grants';
import { enqueueOffer, enqueueStop, requeueLinkItems } from './link-items';
import { getLinkState } from './link-rows';
import { replaceLink } from './replace-link';

/** What the user confirmed in a preview. */
export interface LinkChoices {
	readonly terms: LinkTerms;
	readonly includesEarlierEntries?: boolean;
	/** Whether parts that `terms` adds also go for the entries that the partner already has. */
	readonly updatesSharedEntries?: boolean;
	/** The link with this person's former phone. */
	readonly formerLinkId?: string;
}

interface AcceptanceChoices extends LinkChoices {
	/** The id of one of the user's topics, or a new topic. */
	readonly topic: string | TopicInput;
	readonly localFieldIdByFieldId?: FieldMapping;
}

async function insertLink(
	transaction: Transaction,
	link: PartnerLink,
	{ includesEarlierEntries, formerLinkId }: LinkChoices,
): Promise<PartnerLink> {
	const otherLinks = listTopicLinks(transaction.state, link.topicId).filter(
		({ id }) => id !== link.id,
	);
	transaction.putRow('partnerLinks', link);
	enqueueOffer(transaction, link);
	for (const { id, person } of otherLinks) {
		const isSamePerson = id === formerLinkId || person.publicKey === link.person.publicKey;
		if (isSamePerson) await replaceLink(transaction, link.id, id);
	}

	const openLinks = listTopicLinks(getLinkState(transaction), link.topicId).filter(isOpenLink);
	if (openLinks.length > MAX_PARTNER_COUNT) {
		throw new InvalidInputError('link', [{ code: 'too-many-partners' }]);
	}
	if (includesEarlierEntries && link.terms.direction !== 'receive') {
		await grantEarlierEntries(transaction, link);
	}
	return link;
}

/** Queues an invitation. Earlier entries, if chosen, are granted now and go once it is accepted. */
export function invitePartner(
	context: ServiceContext,
	topicId: string,
	{ person, name }: Correspondent,
	choices: LinkChoices,
): Promise<PartnerLink> {
	return runTransaction(context, (transaction) => {
		const link: PartnerLink = {
			id: transaction.createUuid(),
			topicId: transaction.getRow('topics', topicId).id,
			person,
			name,
			state: 'invited',
			terms: choices.terms,
			partnerFields: [],
			localFieldIdByFieldId: {},
			createdAt: transaction.currentTime,
			isCounted: true,
		};
		return insertLink(transaction, link, choices);
	});
}

export function acceptInvitation(
	context: ServiceContext,
	invitationId: string,
	choices: AcceptanceChoices,
): Promise<PartnerLink> {
	return runTransaction(context, (transaction) => {
		const { person, name, offer, sentAt } = transaction.getRow(
			'topicInvitations',
			invitationId,
		);
		const { terms, localFieldIdByFieldId = {} } = choices;
		const topic =
			typeof choices.topic === 'string'
				? transaction.getRow('topics', choices.topic)
				: insertTopic(transaction, choices.topic);
		transaction.removeRow('topicInvitations', invitationId);

		// If each has invited the other, both may accept. Keeping the id makes that one link.
		const invitedLink = listTopicLinks(transaction.state, topic.id).find(
			(link) => link.state === 'invited' && isSameDestination(link.person, person),
		);
		if (invitedLink) cancelLinkSends(transaction, invitedLink);

		const partnerFields = offer.direction === 'receive' ? [] : offer.topic.fields;
		const link: PartnerLink = {
			id: invitedLink?.id ?? transaction.createUuid(),
			remoteId: offer.linkId,
			topicId: topic.id,
			person,
			name,
			state: 'active',
			terms: { ...terms, direction: agreeDirection(terms.direction, offer.direction) },
			partnerFields,
			localFieldIdByFieldId: completeFieldMapping(
				topic,
				offer.topic.fields,
				localFieldIdByFieldId,
			),
			createdAt: transaction.currentTime,
			lastContactAt: sentAt,
			isCounted: true,
		};
		return insertLink(transaction, link, choices);
	});
}

export function declineInvitation(context: ServiceContext, invitationId: string): Promise<void> {
	return runTransaction(context, (transaction) => {
		const { person, offer } = transaction.getRow('topicInvitations', invitationId);
		transaction.removeRow('topicInvitations', invitationId);
		enqueueStop(transaction, person, offer.linkId);
	});
}

/** Applies a new preview. The direction stays as both agreed. */
export function changeLinkTerms(
	context: ServiceContext,
	linkId: string,
	{ terms, includesEarlierEntries, updatesSharedEntries = false }: LinkChoices,
): Promise<void> {
	return runTransaction(context, async (transaction) => {
		const savedLink = transaction.getRow('partnerLinks', linkId);
		const { direction } = savedLink.terms;
		if (!isOpenLink(savedLink) || direction === 'receive') {
			throw new InvalidInputError('link', [{ code: 'link-not-sending' }]);
		}

		const link = { ...savedLink, terms: { ...terms, direction } };
		transaction.putRow('partnerLinks', link);
		await applyTermsToGrants(transaction, link, updatesSharedEntries);
		if (includesEarlierEntries) await grantEarlierEntries(transaction, link);
	});
}

export function setFieldMapping(
	context: ServiceContext,
	linkId: string,
	localFieldIdByFieldId: FieldMapping,
): Promise<void> {
	return runTransaction(context, (transaction) => {
		const link = transaction.getRow('partnerLinks', linkId);
		transaction.putRow('partnerLinks', { ...link, localFieldIdByFieldId });
	});
}

/** Records that the partner of `linkId` is the new phone of the partner of `formerLinkId`. */
export function confirmNewPhone(
	context: ServiceContext,
	linkId: string,
	formerLinkId: string,
): Promise<void> {
	return runTransaction(context, (transaction) => replaceLink(transaction, linkId, formerLinkId));
}

/** Ends a link if it is open, and records whether the partner's entries keep counting. */
export function endLink(
	context: ServiceContext,
	linkId: string,
	isCounted: boolean,
): Promise<void> {
	return runTransaction(context, (transaction) =>
		stopLink(transaction, { ...transaction.getRow('partnerLinks', linkId), isCounted }),
	);
}

export function retryLinkSends(context: ServiceContext, linkId: string): Promise<void> {
	return runTransaction(context, (transaction) =>
		requeueLinkItems(transaction, transaction.getRow('partnerLinks', linkId).person),
	);
}
