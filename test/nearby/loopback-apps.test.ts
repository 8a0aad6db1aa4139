import { randomBytes } from 'node:crypto';

import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { shareEntry } from '@/services/sharing/sharing-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { createFakeNearbyNetwork } from '@test/fakes/fake-nearby-network';
import { createFakeNetwork } from '@test/fakes/fake-network';
import { buildGrant } from '@test/support/builders';
import {
	getCorrespondent,
	listReceivedTexts,
	pairDevices,
	sendText,
	waitForEmptyOutbox,
} from '@test/support/nearby';
import { createTestDevice } from '@test/support/test-device';

import { LOOPBACK_HOST } from './loopback-tcp';
import { createLoopbackTransport } from './stream-pairs';

/** Streams use the phone's socket adapter on a free loopback port. Discovery finds no device. */
function createLoopbackDevice(displayName) {
	return createTestDevice({
		displayName,
		network: createFakeNetwork(LOOPBACK_HOST),
		nearbyTransport: {
			...createFakeNearbyNetwork().createTransport(),
			...createLoopbackTransport(),
		},
	});
}

async function createPairedLoopbackDevices() {
	const barista = await createLoopbackDevice('Home barista');
	const coach = await createLoopbackDevice('Coach');
	await pairDevices(barista, coach);
	return { barista, coach };
}

test('two apps share an entry with a 400 KB photo over TCP', async () => {
	const { barista, coach } = await createPairedLoopbackDevices();
	const photo = Buffer.concat([JPEG_BYTES, randomBytes(400 * 1024)]);
	const photoFileName = await storePhotoBytes(barista.adapters, photo);
	const topic = await barista.addTopic();
	const entry = await barista.addEntry(
		topic,
		{ Dose: 18 },
		{ visibility: 'public', photoFileName },
	);

	await shareEntry(barista.services, entry.id, [
		buildGrant(topic, getCorrespondent(coach).person),
	]);
	await waitForEmptyOutbox(barista);

	const [receivedEntry] = coach.state.entries.values();
	expect(receivedEntry).toMatchObject({ origin: 'nearby', values: entry.values });
	expect(photo.equals(await readPhotoBytes(coach.adapters, receivedEntry.photoFileName))).toBe(
		true,
	);
});

test('two apps deliver their queues over TCP when one returns to the foreground', async () => {
	const { barista, coach } = await createPairedLoopbackDevices();
	coach.adapters.appLifecycle.setForeground(false);
	await sendText(barista, coach, 'Same route on Sunday?');
	await sendText(coach, barista, 'How did the long run go?');

	coach.adapters.appLifecycle.setForeground(true);
	await Promise.all([barista, coach].map(waitForEmptyOutbox));

	expect(listReceivedTexts(coach)).toEqual(['Same route on Sunday?']);
	expect(listReceivedTexts(barista)).toEqual(['How did the long run go?']);
});
