import { getDestinationKey } from '@/domain/sharing/destination';
import { getItemState } from '@/domain/sharing/outbox-item';
import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { cancelMessage, deleteConversation } from '@/services/message/message-service';
import { completeItem } from '@/services/outbox/item-results';
import { expireItems } from '@/services/outbox/outbox-expiry';
import { runTransaction } from '@/services/run-transaction';
import { decodeDirectPayload, encodeDirectPayload } from '@tare/protocol/direct-payload';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildGrant, buildPeerDestination, buildValues } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { buildDirectPayload } from './build-direct-payload';
import { receiveDirectPayload } from './receive-direct-payload';
import { removeDestinations, setEntryVisibility, shareEntry } from './sharing-service';

const coach = buildPeerDestination();
const barista = { person: buildPeerDestination(), name: 'Barista' };
let device;
let topic;
let entry;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
	const grants = [buildGrant(topic, coach, { includesNote: false })];
	entry = await device.addEntry(
		topic,
		{ Dose: 18 },
		{ visibility: 'public', grants, photoFileName },
	);
});

/** Completes the only queued item, and returns its payload as the recipient decodes it. */
async function takeQueuedPayload() {
	const [item] = device.state.outbox.values();
	const bytes = encodeDirectPayload(await buildDirectPayload(device.services, item));
	await runTransaction(device.services, (transaction) =>
		completeItem(transaction, item, 'delivered'),
	);
	return decodeDirectPayload(bytes);
}

async function takeUpdatePayload(dose) {
	await saveEntry(device.services, { ...entry, values: buildValues(topic, { Dose: dose }) });
	return takeQueuedPayload();
}

describe('sending', () => {
	test('a private entry cannot be shared', async () => {
		const { id } = await device.addEntry(topic, { Dose: 18 });

		await expect(shareEntry(device.services, id, [buildGrant(topic, coach)])).rejects.toThrow(
			'private',
		);
	});

	test.each([
		[
			'making the entry private',
			() => setEntryVisibility(device.services, entry.id, 'private'),
		],
		['deleting the entry', () => deleteEntry(device.services, entry.id)],
	])('%s cancels its queued attachment', async (_description, changeEntry) => {
		await changeEntry();

		expect([device.state.outbox.size, device.state.messages.size]).toEqual([0, 0]);
	});

	test('making an entry private erases its grants', async () => {
		await setEntryVisibility(device.services, entry.id, 'private');
		await setEntryVisibility(device.services, entry.id, 'public');

		expect(device.state.entries.get(entry.id).grants).toEqual([]);
	});

	test('cancelling an unsent attachment revokes its grant', async () => {
		const [messageId] = device.state.messages.keys();

		await cancelMessage(device.services, messageId);

		expect(device.state.entries.get(entry.id).grants).toEqual([]);
	});

	test('an edit outside the grant queues no update', async () => {
		await takeQueuedPayload();

		await saveEntry(device.services, { ...entry, rawText: 'not granted' });

		expect(device.state.outbox.size).toBe(0);
	});

	test('sharing again with someone who has the entry queues another attachment', async () => {
		await takeQueuedPayload();

		await shareEntry(device.services, entry.id, entry.grants);

		expect((await takeQueuedPayload()).record.kind).toBe('attachment');
	});

	test('sharing again replaces an attachment that is still queued', async () => {
		await shareEntry(device.services, entry.id, entry.grants);

		expect([device.state.outbox.size, device.state.messages.size]).toEqual([1, 1]);
	});

	test('cancelling a repeated attachment leaves no wider grant behind', async () => {
		await takeQueuedPayload();
		await shareEntry(device.services, entry.id, [buildGrant(topic, coach)]);
		const [{ recordId }] = device.state.outbox.values();

		await cancelMessage(device.services, recordId);

		expect(device.state.entries.get(entry.id).grants).toMatchObject([
			{ includesNote: false, includesPhoto: true },
		]);
		expect(device.state.outbox.size).toBe(0);
	});

	test('deleting a conversation still sends the edit that its repeated attachment carried', async () => {
		await takeQueuedPayload();
		const values = buildValues(topic, { Dose: 19 });
		await saveEntry(device.services, { ...entry, values });
		await shareEntry(device.services, entry.id, entry.grants);

		await deleteConversation(device.services, getDestinationKey(coach));

		expect((await takeQueuedPayload()).record).toMatchObject({
			kind: 'entry-update',
			entry: { values },
		});
	});

	test('an update keeps the value of a field that was hidden after sharing', async () => {
		await takeQueuedPayload();
		const fields = topic.fields.map((field) => ({ ...field, isHidden: field.name === 'Dose' }));
		await device.putRows('topics', [{ ...topic, fields }]);
		const values = buildValues(topic, { Dose: 18, Yield: 40 });

		await saveEntry(device.services, { ...entry, values });

		expect((await takeQueuedPayload()).record.entry.values).toEqual(values);
	});

	test.each([
		['is sent after a preview', true],
		['is not sent without a preview', false],
	])('a replaced photo %s', async (_description, isPreviewed) => {
		await takeQueuedPayload();
		const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
		const grants = isPreviewed ? [{ ...entry.grants[0], photoFileName }] : entry.grants;

		await saveEntry(device.services, { ...entry, photoFileName, grants });

		expect((await takeQueuedPayload()).photo !== undefined).toBe(isPreviewed);
	});

	test('a private entry remembers its former grant across a restart', async () => {
		await takeQueuedPayload();
		await setEntryVisibility(device.services, entry.id, 'private');

		await device.restartApp();

		expect(device.state.entries.get(entry.id).formerGrants).toMatchObject([
			{ destination: coach, includesNote: false, sentAt: expect.any(Number) },
		]);
	});

	test('unpairing reads the outbox twice, however many shares are queued', async () => {
		for (let dose = 0; dose < 10; dose++) {
			await device.addEntry(
				topic,
				{ Dose: dose },
				{ visibility: 'public', grants: entry.grants },
			);
		}

		const { calls } = await runTransaction(device.services, (transaction) => {
			const getRows = jest.spyOn(transaction, 'getRows');
			removeDestinations(transaction, () => true);
			return getRows.mock;
		});

		expect(calls.filter(([name]) => name === 'outbox')).toHaveLength(2);
	});

	test('a delivered message cannot be cancelled', async () => {
		await takeQueuedPayload();
		const [messageId] = device.state.messages.keys();

		expect(await cancelMessage(device.services, messageId)).toBe(false);
	});

	test('a photo added after the granted one was removed is not sent', async () => {
		const { entry: editedEntry } = await saveEntry(device.services, {
			...entry,
			photoFileName: undefined,
		});
		const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);

		await saveEntry(device.services, { ...editedEntry, photoFileName });

		expect((await takeQueuedPayload()).photo).toBeUndefined();
	});

	test('an edit does not send an entry whose attachment has failed', async () => {
		device.adapters.clock.advanceDays(7);
		await expireItems(device.services);

		await saveEntry(device.services, { ...entry, values: buildValues(topic, { Dose: 19 }) });

		expect([...device.state.outbox.values()].map(getItemState)).toEqual(['failed']);
	});

	test('no payload is built for an entry that its recipient would reject', async () => {
		await runTransaction(device.services, (transaction) =>
			transaction.putRow('entries', { ...entry, revision: 2 ** 31 }),
		);

		await expect(takeQueuedPayload()).rejects.toThrow('violates sharedEntrySchema');
	});

	test('no payload is built for an entry made private while its photo is read', async () => {
		jest.spyOn(device.adapters.fileSystem, 'readBytes').mockImplementation(async () => {
			await setEntryVisibility(device.services, entry.id, 'private');
			return JPEG_BYTES;
		});

		await expect(takeQueuedPayload()).rejects.toThrow('entry.visibility must be "public"');
	});
});

describe('receiving', () => {
	let recipient;
	let attachment;

	beforeEach(async () => {
		recipient = await createTestDevice();
		attachment = await takeQueuedPayload();
		await receiveDirectPayload(recipient.services, barista, attachment);
	});

	test('a duplicate adds no message, entry or photo', async () => {
		await receiveDirectPayload(recipient.services, barista, attachment);

		expect([
			recipient.state.messages.size,
			recipient.state.entries.size,
			recipient.adapters.fileSystem.files.size,
		]).toEqual([1, 1, 1]);
	});

	test('a repeated attachment applies its later revision', async () => {
		const { entry: editedEntry } = (await takeUpdatePayload(19)).record;

		await receiveDirectPayload(recipient.services, barista, {
			record: { ...attachment.record, entry: editedEntry },
		});

		expect(recipient.state.entryList.getAll()[0].values).toEqual(editedEntry.values);
	});

	test('an older revision does not replace a newer one', async () => {
		const olderUpdate = await takeUpdatePayload(19);
		await receiveDirectPayload(recipient.services, barista, await takeUpdatePayload(20));

		await receiveDirectPayload(recipient.services, barista, olderUpdate);

		expect(recipient.state.entryList.getAll()[0].values).toEqual(
			buildValues(topic, { Dose: 20 }),
		);
	});

	test('an update does not bring back a removed entry', async () => {
		await deleteEntry(recipient.services, recipient.state.entryList.getAll()[0].id);

		await receiveDirectPayload(recipient.services, barista, await takeUpdatePayload(19));

		expect(recipient.state.entries.size).toBe(0);
	});

	test('another sender cannot overwrite the entry by reusing its id', async () => {
		await receiveDirectPayload(
			recipient.services,
			{ ...barista, person: buildPeerDestination() },
			attachment,
		);

		expect(recipient.state.entries.size).toBe(2);
	});
});
