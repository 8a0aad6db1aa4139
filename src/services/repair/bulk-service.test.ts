import { InvalidInputError } from '@/domain/errors';
import { exportArchive, restoreArchive } from '@test/support/backup';
import { buildField, buildGrant, buildValues, getFieldId } from '@test/support/builders';
import { addAbsentPeer, deliverQueuedItems } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

import { deleteEntries, moveEntries, setEntriesValue } from './bulk-service';

let device, topic, entryIds;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	const { person } = await addAbsentPeer(device, 'Coach');
	const audience = { visibility: 'public', grants: [buildGrant(topic, person)] };
	const sharedEntry = await device.addEntry(topic, { Dose: 18, Yield: 40 }, audience);
	const privateEntry = await device.addEntry(topic, { Dose: 900 }, { rawText: 'Batch brew' });
	entryIds = [sharedEntry.id, privateEntry.id];
	await deliverQueuedItems(device);
});

const listEntries = () => entryIds.map((id) => device.state.entries.get(id));

function setDose(value) {
	const fieldId = getFieldId(topic, 'Dose');
	return setEntriesValue(device.services, entryIds, { topicId: topic.id, fieldId, value });
}

function addTargetTopic(...fields) {
	return device.addTopic({ name: 'Filter', fields: fields.map(buildField) });
}

describe('setting a value', () => {
	test('queues an update of the shared entry only', async () => {
		await setDose(20);

		expect([...device.state.outbox.values()]).toMatchObject([{ recordId: entryIds[0] }]);
	});

	test('clears the field if the value is absent', async () => {
		await setDose(undefined);

		expect(listEntries().map(({ values }) => values)).toEqual([
			buildValues(topic, { Yield: 40 }),
			{},
		]);
	});

	test('is not undone by merging an earlier backup', async () => {
		const archive = await exportArchive(device);
		await setDose(20);

		await restoreArchive(device, archive);

		expect(listEntries()[1].values).toEqual(buildValues(topic, { Dose: 20 }));
	});
});

describe('a move', () => {
	test('converts what fits, and keeps the rest in the note', async () => {
		const target = await addTargetTopic({ name: 'dose', unit: 'kg', max: 0.1 });

		await moveEntries(device.services, entryIds, target.id, 'en-GB');

		expect(listEntries().map(({ values, rawText }) => [values, rawText])).toEqual([
			[buildValues(target, { dose: 0.018 }), 'Yield: 40 g'],
			[{}, 'Batch brew\nDose: 900 g'],
		]);
	});

	test('ends the grants and cancels a queued update', async () => {
		await setDose(20);

		await moveEntries(device.services, entryIds, (await addTargetTopic()).id, 'en-GB');

		expect(listEntries()[0]).toMatchObject({ visibility: 'private', grants: [] });
		expect(device.state.outbox.size).toBe(0);
	});

	test('moves nothing if one entry lacks a required value', async () => {
		const target = await addTargetTopic({ name: 'Yield', unit: 'g', required: true });

		const move = moveEntries(device.services, entryIds, target.id, 'en-GB');

		await expect(move).rejects.toThrow(InvalidInputError);
		expect(listEntries().map(({ topicId }) => topicId)).toEqual([topic.id, topic.id]);
	});
});

test('deleted entries stay deleted through a merge', async () => {
	const archive = await exportArchive(device);
	await deleteEntries(device.services, entryIds);

	await restoreArchive(device, archive);

	expect(device.state.entries.size).toBe(0);
});
