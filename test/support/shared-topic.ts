import { randomUUID } from 'node:crypto';

import { createDefaultTerms } from '@/domain/shared-topic/link-terms';
import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import { createOutboxSender } from '@/services/outbox/outbox-sender';
import { acceptInvitation, invitePartner } from '@/services/shared-topic/link-service';
import { buildDirectPayload } from '@/services/sharing/build-direct-payload';
import { receiveDirectPayload } from '@/services/sharing/receive-direct-payload';
import { getCountedEntryList } from '@/stores/selectors';
import { decodeDirectPayload, encodeDirectPayload } from '@tare/protocol/direct-payload';

import { buildField, getFieldId } from './builders';
import { getCorrespondent, getPublicKey } from './nearby';
import { createTestDevice } from './test-device';
import { waitUntil } from './wait-until';

/** Adds a Feeds topic to `device`, and returns the two with what a test does to them. */
export async function addFeedsTopic(device, unit = 'ml') {
	const topic = await device.addTopic({
		name: 'Feeds',
		fields: [
			buildField({ name: 'Amount', unit, meaning: 'amount' }),
			buildField({ name: 'Mood', type: 'text' }),
		],
	});
	const listCountedEntries = () => getCountedEntryList(device.state, topic.id).getAll();
	const listPartnerEntries = () => listCountedEntries().filter(({ origin }) => origin !== 'own');
	return {
		device,
		topic,
		listCountedEntries,
		listPartnerEntries,
		listPartnerAmounts: () =>
			listPartnerEntries()
				.map(({ values }) => values[getFieldId(topic, 'Amount')])
				.sort((left, right) => left - right),
		listLinks: () => [...device.state.partnerLinks.values()],
		buildChoices: ({ terms, ...choices } = {}) => ({
			...choices,
			terms: { ...createDefaultTerms(topic, 'both'), ...terms },
		}),
		/** Saves an entry with the topic's starting audience. */
		addEntry: (valueByFieldName, overrides) =>
			device.addEntry(topic, valueByFieldName, {
				...getStartingAudience(device.state, topic),
				...overrides,
			}),
	};
}

export async function createParticipant(displayName, unit) {
	return addFeedsTopic(await createTestDevice({ displayName }), unit);
}

/** Runs the outbox of `sender` for `recipient` without a transport, and resolves to the records. */
export async function deliverRecords({ device: sender }, { device: recipient }) {
	const records = [];
	const errors = [];
	const acceptsItem = ({ destination }) => destination.publicKey === getPublicKey(recipient);
	async function sendItem(item) {
		const bytes = encodeDirectPayload(await buildDirectPayload(sender.services, item));
		const payload = decodeDirectPayload(bytes);
		records.push(payload.record);
		await receiveDirectPayload(recipient.services, getCorrespondent(sender), payload);
		return 'delivered';
	}

	const route = { acceptsItem, sendItem, onError: (error) => errors.push(error) };
	const outboxSender = createOutboxSender(sender.services, route, sender.services.transferStore);
	const isQueued = (item) => !item.failure && acceptsItem(item);
	outboxSender.resume();
	await waitUntil(() => errors.length > 0 || ![...sender.state.outbox.values()].some(isQueued));
	outboxSender.pause();
	if (errors.length > 0) throw errors[0];
	return records;
}

export async function exchangeRecords(first, second) {
	return [...(await deliverRecords(first, second)), ...(await deliverRecords(second, first))];
}

export function inviteParticipant(inviter, invitee, choices) {
	const recipient = invitee.device.correspondent ?? getCorrespondent(invitee.device);
	const { device, topic } = inviter;
	return invitePartner(device.services, topic.id, recipient, inviter.buildChoices(choices));
}

export async function acceptFirstInvitation({ device, topic, buildChoices }, choices) {
	const invitationId = await waitUntil(() => [...device.state.topicInvitations.keys()][0]);
	return acceptInvitation(device.services, invitationId, {
		...buildChoices(choices),
		topic: topic.id,
	});
}

/** Links two participants without a transport, and delivers everything that this queues. */
export async function linkParticipants(inviter, invitee, inviterChoices, inviteeChoices) {
	await inviteParticipant(inviter, invitee, inviterChoices);
	await deliverRecords(inviter, invitee);
	await acceptFirstInvitation(invitee, inviteeChoices);
	await exchangeRecords(invitee, inviter);
}

/** Stores `peer` as a paired phone of `participant` that is never on the network. */
export function addPairedPhone({ device }, peer) {
	const { person, name } = getCorrespondent(peer.device);
	const pairedAt = device.adapters.clock.getTime();
	return device.putRows('peers', [
		{
			id: person.publicKey,
			displayName: name,
			pairKey: randomUUID(),
			pairedAt,
			lastSeenAt: pairedAt,
		},
	]);
}
