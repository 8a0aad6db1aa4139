import { openEditDraft, storeDraft } from '@/services/entry/draft-service';
import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { sendTextMessage } from '@/services/message/message-service';
import { deleteReminder, saveReminder } from '@/services/reminder/reminder-service';
import { deleteTopic, updateTopic } from '@/services/topic/topic-service';
import { getIdentity, getTopicEntryList } from '@/stores/selectors';
import {
	exportArchive,
	MERGE,
	readJournalContent,
	receiveEntry,
	receiveText,
	REPLACE,
	restoreArchive,
} from '@test/support/backup';
import { buildField, buildGrant } from '@test/support/builders';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

const MERGE_WITH_DELETED = { ...MERGE, includesDeleted: true };

let device;
let topic;
let entry;
let coach;
let archive;

const listRows = ({ state }, collectionName) => [...state[collectionName].values()];

async function editEntry(targetDevice, changes) {
	targetDevice.adapters.clock.advanceMs(5000);
	return (await saveEntry(targetDevice.services, { ...entry, ...changes })).entry;
}

function shareWithCoach() {
	return editEntry(device, { visibility: 'public', grants: [buildGrant(topic, coach.person)] });
}

async function restoreOnNewDevice(sourceArchive) {
	const newDevice = await createTestDevice({ displayName: null, clock: device.adapters.clock });
	await restoreArchive(newDevice, sourceArchive);
	return newDevice;
}

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	entry = await device.addEntry(topic, { Dose: 18 }, { rawText: 'Original' });
	coach = await addAbsentPeer(device, 'Coach');
	archive = await exportArchive(device);
});

describe('a restore before onboarding', () => {
	test('takes the display name and moves the entries to a new key', async () => {
		const newDevice = await restoreOnNewDevice(archive);

		const identity = getIdentity(newDevice.state);
		expect(identity.displayName).toBe('Home barista');
		expect(identity.id).not.toBe(entry.authorKey);
		expect(newDevice.state.entries.get(entry.id).authorKey).toBe(identity.id);
	});

	test('makes shared entries private', async () => {
		await shareWithCoach();

		const newDevice = await restoreOnNewDevice(await exportArchive(device));

		expect(listRows(newDevice, 'entries')).toMatchObject([
			{ visibility: 'private', grants: [] },
		]);
	});

	test('marks unsent messages as failed and queues nothing', async () => {
		await sendTextMessage(device.services, coach, 'Still queued');

		const newDevice = await restoreOnNewDevice(await exportArchive(device));

		expect(listRows(newDevice, 'messages')).toMatchObject([{ state: 'failed' }]);
		expect(newDevice.state.outbox.size).toBe(0);
	});
});

test('a restore onto a journal that the user emptied brings everything back', async () => {
	const expectedContent = readJournalContent(device);
	await deleteTopic(device.services, topic.id);

	await restoreArchive(device, archive);

	expect(readJournalContent(device)).toEqual(expectedContent);
});

describe('a merge', () => {
	test('numbers a topic whose name is taken, once however often it is repeated', async () => {
		const otherDevice = await createTestDevice();
		await otherDevice.addTopic({ name: 'coffee' });

		await restoreArchive(otherDevice, archive);
		await restoreArchive(otherDevice, archive);

		expect(listRows(otherDevice, 'topics').map(({ name }) => name)).toEqual([
			'coffee',
			'Coffee 2',
		]);
	});

	test('keeps an entry that is newer on the phone', async () => {
		await editEntry(device, { rawText: 'Edited' });

		await restoreArchive(device, archive);

		expect(listRows(device, 'entries')).toMatchObject([{ rawText: 'Edited' }]);
	});

	test('takes an entry that is newer in the backup', async () => {
		const otherDevice = await restoreOnNewDevice(archive);
		await editEntry(otherDevice, { rawText: 'Edited elsewhere' });

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(listRows(device, 'entries')).toMatchObject([{ rawText: 'Edited elsewhere' }]);
	});

	test('keeps an edit that was made after the clock was set back', async () => {
		device.adapters.clock.advanceDays(-1);
		await editEntry(device, { rawText: 'Edited' });

		await restoreArchive(device, archive);

		expect(listRows(device, 'entries')).toMatchObject([{ rawText: 'Edited' }]);
	});

	test('discards the draft of an entry that it overwrites', async () => {
		await storeDraft(device.services, openEditDraft(device.services, entry));
		const otherDevice = await restoreOnNewDevice(archive);
		await editEntry(otherDevice, { rawText: 'Edited elsewhere' });

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(device.state.drafts.size).toBe(0);
	});

	test('of the current journal keeps its grants and queued sends', async () => {
		await shareWithCoach();
		const expectedContent = readJournalContent(device);

		await restoreArchive(device, await exportArchive(device));

		expect(readJournalContent(device)).toEqual(expectedContent);
		expect(device.state.outbox.size).toBe(1);
	});

	test('leaves a deleted topic and its entries deleted', async () => {
		const otherTopic = await device.addTopic({ name: 'Tea' });
		await deleteTopic(device.services, topic.id);

		await restoreArchive(device, archive);

		expect(readJournalContent(device)).toMatchObject({ topics: [otherTopic], entries: [] });
	});

	test('brings back a deleted entry on request', async () => {
		await deleteEntry(device.services, entry.id);

		await restoreArchive(device, archive, MERGE_WITH_DELETED);

		expect(listRows(device, 'entries')).toMatchObject([{ id: entry.id }]);
		expect(device.state.deletedEntries.size).toBe(0);
	});

	test('switches off a restored reminder that duplicates a time', async () => {
		const input = { topicId: topic.id, hour: 8, minute: 0, weekdays: [1], enabled: true };
		const reminder = await saveReminder(device.services, input);
		archive = await exportArchive(device);
		await deleteReminder(device.services, reminder.id);
		await saveReminder(device.services, input);

		await restoreArchive(device, archive, MERGE_WITH_DELETED);

		expect(device.state.reminders.get(reminder.id).enabled).toBe(false);
	});

	test('that would exceed 50 fields adds one separate topic, however often it is repeated', async () => {
		const otherDevice = await restoreOnNewDevice(archive);
		for (const [prefix, targetDevice] of Object.entries({ A: device, B: otherDevice })) {
			const addedFields = Array.from({ length: 30 }, (_, index) =>
				buildField({ name: `${prefix}${index}` }),
			);
			const wideTopic = await updateTopic(targetDevice.services, topic.id, {
				...topic,
				fields: [...topic.fields, ...addedFields],
			});
			await targetDevice.addEntry(wideTopic, { [`${prefix}29`]: 1 });
		}
		archive = await exportArchive(otherDevice);

		await restoreArchive(device, archive);
		await restoreArchive(device, archive);

		const summaries = listRows(device, 'topics').map(({ id, name, fields }) => [
			name,
			fields.at(-1).name,
			getTopicEntryList(device.state, id).entryCount,
		]);
		expect(summaries).toEqual([
			['Coffee', 'A29', 2],
			['Coffee 2', 'B29', 1],
		]);
	});
});

describe('a replace', () => {
	test('with the wrong backup does not keep a merge from adding the erased entries', async () => {
		const otherDevice = await createTestDevice();
		await otherDevice.addTopic({ name: 'Tea' });
		await restoreArchive(device, await exportArchive(otherDevice), REPLACE);

		await restoreArchive(device, archive);

		expect(listRows(device, 'entries')).toMatchObject([{ id: entry.id }]);
	});

	test('removes own records that the backup lacks', async () => {
		const expectedContent = readJournalContent(device);
		await device.addEntry(await device.addTopic({ name: 'Tea' }), { Dose: 3 });
		await editEntry(device, { rawText: 'Edited' });
		await sendTextMessage(device.services, coach, 'Written later');

		await restoreArchive(device, archive, REPLACE);

		expect(readJournalContent(device)).toEqual(expectedContent);
	});

	test('keeps peers and what they sent', async () => {
		await receiveText(device, coach, 'Hello');
		await receiveEntry(device, coach, 'Try this');

		await restoreArchive(device, archive, REPLACE);

		const { peers, conversations, messages, entries } = device.state;
		expect([peers.size, conversations.size, messages.size, entries.size]).toEqual([1, 1, 2, 2]);
	});

	test('cancels queued sends', async () => {
		await shareWithCoach();
		await sendTextMessage(device.services, coach, 'Still queued');

		await restoreArchive(device, await exportArchive(device), REPLACE);

		expect(device.state.outbox.size).toBe(0);
		expect(listRows(device, 'messages')).toMatchObject([
			{ state: 'failed' },
			{ state: 'failed' },
		]);
	});
});

describe('a restored revision is not below that of a copy sent after the backup', () => {
	let sentRevision;

	beforeEach(async () => {
		await editEntry(device, { rawText: 'Edited' });
		sentRevision = (await shareWithCoach()).revision;
	});

	test('if the entry is replaced', async () => {
		await restoreArchive(device, archive, REPLACE);

		expect(device.state.entries.get(entry.id).revision).toBeGreaterThanOrEqual(sentRevision);
	});

	test('if the entry was deleted', async () => {
		await deleteEntry(device.services, entry.id);

		await restoreArchive(device, archive, MERGE_WITH_DELETED);

		expect(device.state.entries.get(entry.id).revision).toBeGreaterThanOrEqual(sentRevision);
	});
});
