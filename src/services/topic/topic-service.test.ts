import { buildField, buildTopic } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { createTopic, deleteTopic, updateTopic } from './topic-service';

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await createTopic(device.services, buildTopic());
});

function updateFields(fields) {
	return updateTopic(device.services, topic.id, { ...topic, fields });
}

function updateFirstField(changes) {
	const [firstField, ...otherFields] = topic.fields;
	return updateFields([{ ...firstField, ...changes }, ...otherFields]);
}

test.each([
	[{ name: ' ' }, 'name-missing'],
	[{ name: 'yield' }, 'name-duplicated'],
	[{ min: 10, max: 5 }, 'min-above-max'],
])('rejects a field with %p', async (changes, expectedCode) => {
	await expect(updateFirstField(changes)).rejects.toThrow(expectedCode);
});

test('changing a unit before the first entry gives the field a new id', async () => {
	const { fields } = await updateFirstField({ unit: 'oz' });

	expect(fields[0].id).not.toBe(topic.fields[0].id);
});

test('redefining a field removes its helpers', async () => {
	await device.putRows('helpers', [
		{ id: 'helper', kind: 'trend', topicId: topic.id, fieldId: topic.fields[0].id },
	]);

	await updateFirstField({ unit: 'oz' });

	expect(device.state.helpers.size).toBe(0);
});

describe('once a topic has entries', () => {
	beforeEach(() => device.addEntry(topic, { Dose: 18 }));

	test.each([{ unit: 'oz' }, { type: 'text' }])('rejects the change %p', async (changes) => {
		await expect(updateFirstField(changes)).rejects.toThrow('field-redefined');
	});

	test('rejects removing a field', async () => {
		await expect(updateFields(topic.fields.slice(1))).rejects.toThrow('field-removed');
	});

	test('rejects a new required field', async () => {
		await expect(
			updateFields([...topic.fields, buildField({ required: true })]),
		).rejects.toThrow('new-field-required');
	});

	test('accepts a new optional field', async () => {
		const { fields } = await updateFields([...topic.fields, buildField()]);

		expect(fields).toHaveLength(4);
	});

	test('a renamed and hidden field keeps its id', async () => {
		const { fields } = await updateFirstField({ name: 'Coffee', isHidden: true });

		expect(fields[0].id).toBe(topic.fields[0].id);
	});

	test('deleting the topic deletes its entries and no others', async () => {
		const otherEntry = await device.addEntry(await device.addTopic(), { Dose: 20 });

		await deleteTopic(device.services, topic.id);

		expect(device.state.entryList.getAll()).toEqual([otherEntry]);
	});
});

describe('a name that another topic has', () => {
	test('gets a number in a new topic', async () => {
		const { name } = await createTopic(device.services, buildTopic({ name: 'coffee' }));

		expect(name).toBe('coffee 2');
	});

	test('is rejected in a rename', async () => {
		await device.addTopic({ name: 'Tea' });

		await expect(
			updateTopic(device.services, topic.id, { ...topic, name: 'tea ' }),
		).rejects.toMatchObject({
			errors: [{ code: 'topic-name-used' }],
		});
	});

	test('does not prevent an edit of a topic that already has it', async () => {
		await device.addTopic({ name: topic.name });

		const { color } = await updateTopic(device.services, topic.id, {
			...topic,
			color: 'slate',
		});

		expect(color).toBe('slate');
	});
});
