import { buildEntry } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { stopApp } from './app';
import { keepReadableData } from './keep-readable-data';

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	await device.putRows(
		'entries',
		Array.from({ length: 300 }, (_, index) => buildEntry(topic, { Dose: index })),
	);
	await stopApp(device.app);
});

async function recoverFromDamage(keyPrefix) {
	device.adapters.keyValueStorage.damageValue(keyPrefix);
	await keepReadableData(device.adapters);
	await device.restartApp();
}

test('keeps the entries of the undamaged pages', async () => {
	await recoverFromDamage('entries/');

	expect(device.state.entries.size).toBe(300 - 256);
});

test('keeps everything if only the manifest is damaged', async () => {
	await recoverFromDamage('manifest/');

	expect([device.state.topics.size, device.state.entries.size]).toEqual([1, 300]);
});

test('reconstructs a lost topic from its entries', async () => {
	await recoverFromDamage('topics/');

	expect(device.state.topics.get(topic.id)).toMatchObject({
		name: 'Recovered topic 1',
		fields: [{ id: topic.fields[0].id, type: 'number' }],
	});
});

test('removes the draft of a new entry that is already saved', async () => {
	await device.restartApp();
	const [id] = device.state.entries.keys();
	await device.putRows('drafts', [{ id, topicId: topic.id, isNew: true }]);
	await stopApp(device.app);

	await recoverFromDamage('manifest/');

	expect(device.state.drafts.size).toBe(0);
});

test('discards nothing when a read fails for a reason other than damage', async () => {
	const { keyValueStorage } = device.adapters;
	const expectedValues = [...keyValueStorage.values];
	jest.spyOn(keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));

	await expect(keepReadableData(device.adapters)).rejects.toThrow('I/O error');

	expect([...keyValueStorage.values]).toEqual(expectedValues);
});
