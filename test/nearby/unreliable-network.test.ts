import fc from 'fast-check';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import {
	createNearbyDevices,
	listReceivedTexts,
	pairDevices,
	restartWithFakeTimers,
	sendText,
} from '@test/support/nearby';

const SEED = 20270109;
const MESSAGE_COUNT = 1000;
const BATCH_MESSAGE_COUNT = 20;
const MAX_CHUNK_LENGTH = 24;
/** Fewer than one batch needs, so that each fault interrupts a handshake or a delivery. */
const MAX_CHUNK_COUNT_BEFORE_FAULT = 200;

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

/** Returns a seeded generator of integers from 0 to `limit` - 1. */
function createIntegerGenerator() {
	const [integers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), {
		seed: SEED,
		numRuns: 1,
	});
	return (limit) => integers.next().value % limit;
}

/** Like a killed process, the app commits nothing from the fault until it has restarted. */
function createCrashFault(device, nearbyNetwork) {
	const { keyValueStorage } = device.adapters;
	return {
		inject() {
			keyValueStorage.shouldFailWrite = () => true;
			nearbyNetwork.setTrafficBlocked(true);
		},
		async recover() {
			await restartWithFakeTimers(device);
			keyValueStorage.shouldFailWrite = () => false;
			nearbyNetwork.setTrafficBlocked(false);
		},
	};
}

function listFaults({ nearbyNetwork, barista, coach }) {
	const disconnection = { inject: nearbyNetwork.dropConnections, recover: () => undefined };
	const packetLoss = {
		inject: () => nearbyNetwork.setTrafficBlocked(true),
		recover: () => nearbyNetwork.setTrafficBlocked(false),
	};
	const crashes = [barista, coach].map((device) => createCrashFault(device, nearbyNetwork));
	return [disconnection, packetLoss, ...crashes];
}

test('delivers 1,000 messages once and in order through disconnections, split frames and restarts', async () => {
	const devices = await createNearbyDevices();
	const { nearbyNetwork, barista, coach } = devices;
	const getInteger = createIntegerGenerator();
	jest.useFakeTimers();
	// Removes the jitter of the backoff.
	jest.spyOn(Math, 'random').mockReturnValue(0.5);
	await pairDevices(barista, coach);

	const faults = listFaults(devices);
	const directions = [
		{ sender: barista, recipient: coach, sentTexts: [] },
		{ sender: coach, recipient: barista, sentTexts: [] },
	];
	let fault;
	let remainingChunkCount = Infinity;
	let injectedFaultCount = 0;
	let sentMessageCount = 0;
	nearbyNetwork.splitChunks(() => {
		if (remainingChunkCount-- === 0) {
			injectedFaultCount++;
			fault.inject();
		}
		return 1 + getInteger(MAX_CHUNK_LENGTH);
	});

	async function sendNextMessage() {
		const { sender, recipient, sentTexts } = directions[getInteger(directions.length)];
		const text = `Message ${sentMessageCount}`;
		const [{ status }] = await Promise.allSettled([sendText(sender, recipient, text)]);
		// A crashed app queues nothing.
		if (status === 'rejected') return;
		sentTexts.push(text);
		sentMessageCount++;
	}

	while (sentMessageCount < MESSAGE_COUNT) {
		fault = faults[getInteger(faults.length)];
		remainingChunkCount = getInteger(MAX_CHUNK_COUNT_BEFORE_FAULT);
		const batchLength = Math.min(BATCH_MESSAGE_COUNT, MESSAGE_COUNT - sentMessageCount);
		for (let index = 0; index < batchLength; index++) await sendNextMessage();
		await jest.advanceTimersByTimeAsync(getInteger(30) * SECOND_MS);
		remainingChunkCount = Infinity;
		await fault.recover();
		await jest.advanceTimersByTimeAsync(getInteger(120) * SECOND_MS);
	}
	await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

	expect(injectedFaultCount).toBeGreaterThan(25);
	for (const { sender, recipient, sentTexts } of directions) {
		expect(listReceivedTexts(recipient)).toEqual(sentTexts);
		expect(sender.state.outbox.size).toBe(0);
	}
});
