import { randomUUID } from 'node:crypto';

import { copyTopicSnapshot } from '@/domain/revise-topic';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { sortTopics } from '@/domain/topic';
import { validateTopic } from '@/domain/validate-topic';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import { exportArchive, readJournalContent, restoreArchive } from '@test/support/backup';
import { buildField, buildTopic } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

async function restoreOnNewDevice(device) {
	const newDevice = await createTestDevice();
	await restoreArchive(newDevice, await exportArchive(device));
	return newDevice;
}

test('a backup keeps every setting of every template', async () => {
	const device = await createTestDevice();
	const topics = createTopicTemplates(TEST_LOCALE_SETTINGS).map((template) =>
		buildTopic({ ...copyTopicSnapshot(template, randomUUID), archivedAt: TEST_START_TIME }),
	);
	await device.putRows('topics', topics);

	expect(readJournalContent(await restoreOnNewDevice(device))).toEqual(
		readJournalContent(device),
	);
});

test('a backup keeps the order of the topics', async () => {
	const device = await createTestDevice();
	await device.addTopic({ name: 'Third' });
	await device.addTopic({ name: 'Second', sortIndex: 1 });
	await device.addTopic({ name: 'First', sortIndex: 0 });

	const { topics } = (await restoreOnNewDevice(device)).state;

	expect(sortTopics(topics.values()).map(({ name }) => name)).toEqual([
		'First',
		'Second',
		'Third',
	]);
});

test('a backup and a restart keep the mark of a replaced meter', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic({ fields: [buildField({ meaning: 'meter' })] });
	const replacedMeterIds = [topic.fields[0].id];
	const entry = await device.addEntry(topic, { Value: 5 }, { replacedMeterIds });

	const newDevice = await restoreOnNewDevice(device);
	await newDevice.restartApp();

	expect(newDevice.state.entries.get(entry.id)).toMatchObject({ replacedMeterIds });
});

test('a merge of versions that are named by different fields gives a valid topic', async () => {
	const device = await createTestDevice();
	const buildNameField = (name) => buildField({ name, type: 'text', isEntryName: true });
	const topic = await device.addTopic({ fields: [buildNameField('Bean')] });
	const archive = await exportArchive(device);
	await device.putRows('topics', [
		{ ...topic, fields: [buildNameField('Roaster')], updatedAt: topic.updatedAt + 1 },
	]);

	await restoreArchive(device, archive);

	expect(validateTopic(device.state.topics.get(topic.id))).toEqual([]);
});
