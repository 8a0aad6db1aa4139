import { buildEntry } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

afterEach(() => jest.restoreAllMocks());

/** Returns how often a commit of `entryCount` entries yields, if every step exceeds a time slice. */
async function countYields(entryCount) {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	const entries = Array.from({ length: entryCount }, () => buildEntry(topic, { Dose: 18 }));
	let time = Date.now();
	jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
	const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

	await device.putRows('entries', entries);

	return setTimeoutSpy.mock.calls.filter(([, delayMs]) => delayMs === 0).length;
}

test('a small commit waits for no timer on a slow phone', async () => {
	expect(await countYields(1)).toBe(0);
});

test('a large commit yields to the event loop', async () => {
	expect(await countYields(500)).toBeGreaterThan(0);
});
