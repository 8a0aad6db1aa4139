import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import { saveEntry } from '@/services/entry/entry-service';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { unpairPeer } from '@/services/nearby/peer-service';
import { setEntryVisibility } from '@/services/sharing/sharing-service';
import { deleteTopic, updateTopic } from '@/services/topic/topic-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { exportArchive, REPLACE, restoreArchive } from '@test/support/backup';
import { buildField, buildPeerDestination, getFieldId } from '@test/support/builders';
import { getPublicKey } from '@test/support/nearby';
import {
	acceptFirstInvitation,
	createParticipant,
	deliverRecords,
	exchangeRecords,
	inviteParticipant,
	linkParticipants,
} from '@test/support/shared-topic';

import { changeLinkTerms, declineInvitation, endLink, invitePartner } from './link-service';

const PRIVATE_AUDIENCE = { visibility: 'private', grants: [] };
const WITH_EARLIER_ENTRIES = { includesEarlierEntries: true };
let parent, partner;

beforeEach(async () => {
	parent = await createParticipant('Parent');
	partner = await createParticipant('Partner');
});

function getAudience({ device, topic }) {
	return getStartingAudience(device.state, topic);
}

function changeTerms(choices) {
	return changeLinkTerms(
		parent.device.services,
		parent.listLinks()[0].id,
		parent.buildChoices(choices),
	);
}

describe('before both agree', () => {
	test('only the invitation is sent, even after an earlier entry is edited', async () => {
		const { id } = await parent.addEntry({ Amount: 90 });
		await inviteParticipant(parent, partner, WITH_EARLIER_ENTRIES);
		await saveEntry(parent.device.services, {
			...parent.device.state.entries.get(id),
			measuredAt: 1000,
		});

		expect(await deliverRecords(parent, partner)).toMatchObject([{ kind: 'topic-invitation' }]);
	});

	test('a new entry starts as private', async () => {
		await inviteParticipant(parent, partner);

		expect(getAudience(parent)).toEqual(PRIVATE_AUDIENCE);
	});

	test('a decline makes the earlier entries private again', async () => {
		const { id } = await parent.addEntry({ Amount: 90 });
		await inviteParticipant(parent, partner, WITH_EARLIER_ENTRIES);
		await deliverRecords(parent, partner);
		const [invitationId] = partner.device.state.topicInvitations.keys();

		await declineInvitation(partner.device.services, invitationId);
		await deliverRecords(partner, parent);

		expect(parent.device.state.entries.get(id)).toMatchObject(PRIVATE_AUDIENCE);
	});

	test('cancelling removes the invitation from the other phone', async () => {
		const link = await inviteParticipant(parent, partner);
		await deliverRecords(parent, partner);

		await endLink(parent.device.services, link.id, true);
		await deliverRecords(parent, partner);

		expect(partner.device.state.topicInvitations.size).toBe(0);
	});

	test('two invitations that cross and are both accepted make one link', async () => {
		await inviteParticipant(parent, partner);
		await inviteParticipant(partner, parent);
		await exchangeRecords(parent, partner);
		await Promise.all([parent, partner].map((invitee) => acceptFirstInvitation(invitee)));

		await exchangeRecords(parent, partner);

		expect(parent.listLinks()).toMatchObject([
			{ state: 'active', remoteId: partner.listLinks()[0].id },
		]);
	});

	test('a sixth person cannot be invited', async () => {
		const inviteNewPeer = () =>
			invitePartner(
				parent.device.services,
				parent.topic.id,
				{ person: buildPeerDestination(), name: 'Coach' },
				parent.buildChoices(),
			);
		await Promise.all(Array.from({ length: 5 }, inviteNewPeer));

		await expect(inviteNewPeer()).rejects.toThrow('too-many-partners');
	});
});

describe('earlier entries', () => {
	test.each([
		[{}, []],
		[WITH_EARLIER_ENTRIES, [90]],
	])('with the choices %j the partner gets %j', async (choices, expectedAmounts) => {
		await parent.addEntry({ Amount: 90 });

		await linkParticipants(parent, partner, choices);

		expect(partner.listPartnerAmounts()).toEqual(expectedAmounts);
	});

	test('exclude one that was made private while the invitation waited', async () => {
		const { id } = await parent.addEntry({ Amount: 90 });
		await inviteParticipant(parent, partner, WITH_EARLIER_ENTRIES);
		await setEntryVisibility(parent.device.services, id, 'private');
		await deliverRecords(parent, partner);
		await acceptFirstInvitation(partner);

		expect(JSON.stringify(await exchangeRecords(partner, parent))).not.toContain(id);
	});

	test('exclude one that the user saved as private in the shared topic', async () => {
		await linkParticipants(parent, partner);
		await parent.addEntry({ Amount: 90 }, PRIVATE_AUDIENCE);

		await changeTerms(WITH_EARLIER_ENTRIES);

		expect(await deliverRecords(parent, partner)).toEqual([]);
	});

	test('stay private if the partner accepts only to send', async () => {
		const { id } = await parent.addEntry({ Amount: 90 });

		await linkParticipants(parent, partner, WITH_EARLIER_ENTRIES, {
			terms: { direction: 'send' },
		});

		expect(parent.device.state.entries.get(id)).toMatchObject(PRIVATE_AUDIENCE);
	});
});

describe('terms', () => {
	test('the entries of a coach who only receives start as private', async () => {
		await linkParticipants(parent, partner, { terms: { direction: 'send' } });

		expect(getAudience(partner)).toEqual(PRIVATE_AUDIENCE);
	});

	test.each([true, false])(
		'with includesPhoto %s, so is whether a photo arrives',
		async (includesPhoto) => {
			await linkParticipants(parent, partner, { terms: { includesPhoto } });
			const photoFileName = await storePhotoBytes(parent.device.adapters, JPEG_BYTES);

			await parent.addEntry({ Amount: 90 }, { photoFileName });
			await deliverRecords(parent, partner);

			expect(partner.listPartnerEntries()[0].photoFileName !== undefined).toBe(includesPhoto);
		},
	);

	test('a field added later goes only after a new preview', async () => {
		await linkParticipants(parent, partner);
		const field = buildField({ name: 'Medicine', type: 'text' });
		const fields = [...parent.topic.fields, field];
		await updateTopic(parent.device.services, parent.topic.id, { ...parent.topic, fields });

		await parent.addEntry({}, { values: { [field.id]: 'before' } });
		await changeTerms({ terms: { fieldIds: [field.id] } });
		await parent.addEntry({}, { values: { [field.id]: 'after' } });

		const [{ entries }] = await deliverRecords(parent, partner);
		expect(entries.map(({ values }) => values[field.id])).toEqual([undefined, 'after']);
	});

	test.each([
		[false, undefined],
		[true, 'Sleepy'],
	])(
		'with updatesSharedEntries %s, adding notes gives a shared entry the note %s',
		async (updatesSharedEntries, expectedNote) => {
			await linkParticipants(parent, partner);
			await parent.addEntry({ Amount: 90 }, { rawText: 'Sleepy' });
			await deliverRecords(parent, partner);

			await changeTerms({ terms: { includesNote: true }, updatesSharedEntries });
			await deliverRecords(parent, partner);

			expect(partner.listPartnerEntries()[0].rawText).toBe(expectedNote);
		},
	);

	test('a queued entry loses a field that is no longer shared', async () => {
		await linkParticipants(parent, partner);
		await parent.addEntry({ Amount: 90, Mood: 'Fussy' });

		await changeTerms({ terms: { fieldIds: [getFieldId(parent.topic, 'Amount')] } });

		expect(JSON.stringify(await deliverRecords(parent, partner))).not.toContain('Fussy');
	});

	test('a restore into a shared topic sends nothing', async () => {
		await parent.addEntry({ Amount: 90 });
		const archive = await exportArchive(parent.device);
		await linkParticipants(parent, partner);

		await restoreArchive(parent.device, archive, REPLACE);

		expect(await deliverRecords(parent, partner)).toEqual([]);
	});
});

describe('stopping', () => {
	beforeEach(async () => {
		await linkParticipants(parent, partner);
		await parent.addEntry({ Amount: 90 });
		await partner.addEntry({ Amount: 120 });
		await exchangeRecords(parent, partner);
	});

	function stopAsParent(isCounted = true) {
		return endLink(parent.device.services, parent.listLinks()[0].id, isCounted);
	}

	test.each([
		[true, [120]],
		[false, []],
	])('with isCounted %s, the topic counts %j', async (isCounted, expectedAmounts) => {
		await stopAsParent(isCounted);

		expect(parent.listPartnerAmounts()).toEqual(expectedAmounts);
	});

	test('asks the other person whether to keep counting', async () => {
		await stopAsParent();

		await deliverRecords(parent, partner);

		expect(partner.listLinks()).toMatchObject([{ state: 'ended', needsAnswer: true }]);
	});

	test('cancels a queued entry', async () => {
		await parent.addEntry({ Amount: 100 });

		await stopAsParent();

		expect(await deliverRecords(parent, partner)).toMatchObject([{ kind: 'topic-stop' }]);
	});

	test('drops the audience of an entry that was begun earlier', async () => {
		const audience = getAudience(parent);
		await stopAsParent();

		expect((await parent.addEntry({ Amount: 100 }, audience)).grants).toEqual([]);
	});

	test('after unpairing, an entry from the partner is answered with a stop', async () => {
		await unpairPeer(parent.device.services, getPublicKey(partner.device));
		await partner.addEntry({ Amount: 130 });

		await exchangeRecords(partner, parent);

		expect(parent.listPartnerAmounts()).toEqual([120]);
		expect(getAudience(partner)).toEqual(PRIVATE_AUDIENCE);
	});

	test('deleting the topic leaves the partner every entry', async () => {
		await deleteTopic(parent.device.services, parent.topic.id);

		await deliverRecords(parent, partner);

		expect(parent.device.state.entries.size).toBe(0);
		expect(partner.listCountedEntries()).toHaveLength(2);
	});
});
