import { randomBytes } from 'node:crypto';

import { saveEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { sendTextMessage } from '@/services/message/message-service';
import { setEntryVisibility } from '@/services/sharing/sharing-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildGrant, buildValues } from '@test/support/builders';
import { publishDoses, startTopicWithTwoMembers } from '@test/support/community';
import { startThrottlingProxy } from '@test/support/throttling-proxy';
import { waitUntil } from '@test/support/wait-until';

const KILOBYTE = 1000;
const SLOW_RATE = 16 * KILOBYTE;
/** Takes longer than the 10 s timeout at `SLOW_RATE`. */
const PHOTO_BYTE_LENGTH = 180 * KILOBYTE;
/** Takes over 40 s at `SLOW_RATE`, so a test acts long before it can arrive. */
const LARGE_PHOTO_BYTE_LENGTH = 700 * KILOBYTE;

let proxy, scenario, community, author, reader, topic;

beforeEach(async () => {
	proxy = await startThrottlingProxy();
	scenario = await startTopicWithTwoMembers({ proxy });
	({ community, author, reader, topic } = scenario);
	reader.setForeground(false);
});

afterEach(() => proxy.close());

async function storePhoto(byteLength) {
	const bytes = new Uint8Array(randomBytes(byteLength));
	bytes.set(JPEG_BYTES);
	return storePhotoBytes(author.adapters, bytes);
}

async function postPhoto(byteLength) {
	return author.addPost(topic, { Dose: 18 }, { photoFileName: await storePhoto(byteLength) });
}

async function sendPhoto(byteLength) {
	return author.addEntry(
		topic,
		{ Dose: 18 },
		{
			visibility: 'public',
			grants: [buildGrant(topic, reader.correspondent.person)],
			photoFileName: await storePhoto(byteLength),
		},
	);
}

/** Lets the author's items reach the service at full speed, then connects the reader slowly. */
async function connectReaderSlowly() {
	await author.waitForEmptyOutbox();
	proxy.bytesPerSecond = SLOW_RATE;
	reader.setForeground(true);
}

function recordConnectionStates(member) {
	const states = [];
	member.services.communities.store.subscribe(() =>
		states.push(member.getConnectionStatus().state),
	);
	return states;
}

function waitForUploadFraction() {
	return waitUntil(() => [...author.services.transferStore.getState().values()][0]);
}

function waitForDownloadFraction() {
	const { store } = reader.services.communities;
	return waitUntil(() => store.getState().downloadByCommunityId[community.url]?.fraction);
}

async function expectReceivedPhoto(entry) {
	const photoFileName = await waitUntil(() => reader.listReceivedEntries()[0]?.photoFileName);
	const receivedBytes = await readPhotoBytes(reader.adapters, photoFileName);
	const sentBytes = await readPhotoBytes(author.adapters, entry.photoFileName);
	expect(Buffer.compare(receivedBytes, sentBytes)).toBe(0);
}

describe('sending at 16 KB/s', () => {
	beforeEach(() => {
		proxy.bytesPerSecond = SLOW_RATE;
	});

	test.each([
		['post', postPhoto, PHOTO_BYTE_LENGTH],
		// Base64 makes a message a third larger.
		['message', sendPhoto, PHOTO_BYTE_LENGTH * 0.75],
	])(
		'completes a photo %s that takes longer than the timeout',
		async (_kind, sharePhoto, byteLength) => {
			const states = recordConnectionStates(author);

			const entry = await sharePhoto(byteLength);
			await author.waitForEmptyOutbox();

			expect(states).not.toContain('unreachable');
			proxy.bytesPerSecond = Infinity;
			reader.setForeground(true);
			await expectReceivedPhoto(entry);
		},
	);

	test('shows the progress of a photo', async () => {
		await postPhoto(LARGE_PHOTO_BYTE_LENGTH);

		expect(await waitForUploadFraction()).toBeLessThan(1);
	});

	test('lets a text overtake a photo', async () => {
		await sendPhoto(LARGE_PHOTO_BYTE_LENGTH);

		await sendTextMessage(author.services, reader.correspondent, 'Hello');

		await waitUntil(() => author.state.outbox.size === 1);
		expect(author.listRows('messages').filter(({ state }) => state === 'sent')).toMatchObject([
			{ text: 'Hello' },
		]);
	});

	test('never publishes a post that becomes Only me during its upload', async () => {
		const entry = await postPhoto(LARGE_PHOTO_BYTE_LENGTH);
		await waitForUploadFraction();

		await setEntryVisibility(author.services, entry.id, 'private');

		await waitUntil(() => author.services.transferStore.getState().size === 0);
		expect(proxy.upload.forwardedByteLength).toBeLessThan(LARGE_PHOTO_BYTE_LENGTH);
		expect(await community.listPosts()).toEqual([]);
	});
});

test('resumes the upload of a post’s photo after a broken connection', async () => {
	proxy.bytesPerSecond = 20 * SLOW_RATE;
	const entry = await postPhoto(LARGE_PHOTO_BYTE_LENGTH);
	await waitUntil(() => proxy.upload.forwardedByteLength > LARGE_PHOTO_BYTE_LENGTH / 2);

	proxy.dropConnections();
	await author.waitForEmptyOutbox();

	expect(proxy.upload.forwardedByteLength).toBeLessThan(1.4 * LARGE_PHOTO_BYTE_LENGTH);
	proxy.bytesPerSecond = Infinity;
	reader.setForeground(true);
	await expectReceivedPhoto(entry);
});

describe('receiving at 16 KB/s', () => {
	// On a stalled link, the service would wait 30 s for its sockets' closing handshakes.
	afterEach(() => proxy.dropConnections());

	test('completes a message that takes longer than the timeout', async () => {
		const entry = await sendPhoto(PHOTO_BYTE_LENGTH * 0.75);
		const states = recordConnectionStates(reader);

		await connectReaderSlowly();

		await expectReceivedPhoto(entry);
		expect(states).not.toContain('unreachable');
	});

	test('stays connected and shows the progress of a message', async () => {
		await sendPhoto(LARGE_PHOTO_BYTE_LENGTH);

		await connectReaderSlowly();

		expect(await waitForDownloadFraction()).toBeLessThan(1);
		await reader.waitForState('connected');
		expect(reader.listRows('messages')).toEqual([]);
	});

	test('lets a text overtake a photo', async () => {
		await sendPhoto(LARGE_PHOTO_BYTE_LENGTH);
		await author.waitForEmptyOutbox();
		await sendTextMessage(author.services, reader.correspondent, 'Hello');

		await connectReaderSlowly();

		expect(await reader.waitForRow('messages')).toMatchObject({ text: 'Hello' });
	});

	test('applies a small update only after the entry that it changes', async () => {
		const entry = await sendPhoto(LARGE_PHOTO_BYTE_LENGTH);
		await author.waitForEmptyOutbox();
		const values = buildValues(topic, { Dose: 19 });
		await saveEntry(author.services, { ...entry, values, photoFileName: undefined });
		await connectReaderSlowly();
		await reader.waitForState('connected');

		proxy.bytesPerSecond = Infinity;

		await waitUntil(() => author.state.sentItems.size === 0);
		expect(reader.listReceivedEntries()).toMatchObject([{ values }]);
	});

	test('downloads a message again after a restart interrupts it', async () => {
		const entry = await sendPhoto(LARGE_PHOTO_BYTE_LENGTH);
		await connectReaderSlowly();
		await reader.waitForState('connected');

		await reader.restartApp();
		proxy.bytesPerSecond = Infinity;

		await expectReceivedPhoto(entry);
	});

	test('sends without waiting for catch-up', async () => {
		await publishDoses(scenario, Array(400).fill(18));
		await sendTextMessage(reader.services, author.correspondent, 'Hello');

		await connectReaderSlowly();

		await reader.waitForEmptyOutbox();
		expect(reader.getConnectionStatus().state).toBe('connecting');
	});

	test('times out after 10 s without progress', async () => {
		await sendPhoto(LARGE_PHOTO_BYTE_LENGTH);
		await connectReaderSlowly();
		await waitForDownloadFraction();
		const startTime = performance.now();

		proxy.bytesPerSecond = 0;

		await reader.waitForState('unreachable');
		// The socket's own heartbeat would take 45 s.
		expect(performance.now() - startTime).toBeLessThan(40_000);
	});
});
