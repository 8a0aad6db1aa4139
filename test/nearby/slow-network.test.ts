import { randomBytes } from 'node:crypto';

import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildGrant } from '@test/support/builders';
import {
	createNearbyDevices,
	getCorrespondent,
	listReceivedTexts,
	pairDevices,
	sendText,
} from '@test/support/nearby';

const PHOTO = Buffer.concat([JPEG_BYTES, randomBytes(700_000)]);
const BYTES_PER_SECOND = 16_000;
/** The photo alone takes 43.75 s, so this leaves no time for a restart. */
const TRANSFER_DURATION_MS = 47_000;

let barista;
let coach;

async function sharePhoto(sender, recipient) {
	const topic = await sender.addTopic();
	const photoFileName = await storePhotoBytes(sender.adapters, PHOTO);
	const grants = [buildGrant(topic, getCorrespondent(recipient).person)];
	await sender.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants, photoFileName });
}

async function hasReceivedPhoto({ state, adapters }) {
	const entry = state.entryList.getAll().find(({ origin }) => origin === 'nearby');
	return entry !== undefined && PHOTO.equals(await readPhotoBytes(adapters, entry.photoFileName));
}

beforeEach(async () => {
	const devices = await createNearbyDevices();
	({ barista, coach } = devices);
	jest.useFakeTimers();
	await pairDevices(barista, coach);
	await jest.advanceTimersByTimeAsync(0);
	devices.nearbyNetwork.limitRate(BYTES_PER_SECOND);
	await sharePhoto(barista, coach);
});

afterEach(() => jest.useRealTimers());

test('700 KB photos cross in both directions at 16 KB/s', async () => {
	await sharePhoto(coach, barista);

	await jest.advanceTimersByTimeAsync(TRANSFER_DURATION_MS);

	expect(await Promise.all([barista, coach].map(hasReceivedPhoto))).toEqual([true, true]);
});

test('a text arrives within 3 seconds while a photo is in transit', async () => {
	await jest.advanceTimersByTimeAsync(5000);

	await sendText(barista, coach, 'Photo on its way');
	await jest.advanceTimersByTimeAsync(3000);

	expect(listReceivedTexts(coach)).toEqual(['Photo on its way']);
});

test('the acknowledgement of an overtaking text does not mark the photo delivered', async () => {
	await sendText(barista, coach, 'Photo on its way');

	await jest.advanceTimersByTimeAsync(5000);

	expect([...barista.state.messages.values()].map(({ state }) => state)).toEqual([
		'queued',
		'delivered',
	]);
});

test('progress counts the bytes that have arrived', async () => {
	await jest.advanceTimersByTimeAsync(22_000);

	const [fraction] = barista.services.transferStore.getState().values();
	expect(fraction).toBeCloseTo((22 * BYTES_PER_SECOND) / PHOTO.length, 1);
});
