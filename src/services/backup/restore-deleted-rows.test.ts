import { deleteHelper, saveHelper } from '@/services/helper/helper-service';
import { deleteConversation, sendTextMessage } from '@/services/message/message-service';
import { deleteReminder, saveReminder } from '@/services/reminder/reminder-service';
import { deleteTopic } from '@/services/topic/topic-service';
import { exportArchive, MERGE, openArchive, restoreArchive } from '@test/support/backup';
import { buildAlertInput, buildReminderInput } from '@test/support/helper-builders';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

import { previewRestore } from './preview-restore';

const MERGE_WITH_DELETED = { ...MERGE, includesDeleted: true };

let device;
let archive;

describe('a merge after an alert, a reminder, a message and an empty topic were deleted', () => {
	const NO_RECORDS = { entry: 0, topic: 0, helper: 0, reminder: 0, message: 0 };
	const DELETED_RECORDS = { entry: 0, topic: 1, helper: 1, reminder: 1, message: 1 };
	const countRows = () =>
		['topics', 'helpers', 'reminders', 'messages'].map((name) => device.state[name].size);

	beforeEach(async () => {
		device = await createTestDevice();
		const { services } = device;
		const topic = await device.addTopic();
		await device.addEntry(topic, { Dose: 18 });
		const coach = await addAbsentPeer(device, 'Coach');
		const emptyTopic = await device.addTopic({ name: 'Tea' });
		const alert = await saveHelper(services, buildAlertInput(topic));
		const reminder = await saveReminder(services, buildReminderInput(topic));
		await sendTextMessage(services, coach, 'Hello');
		archive = await exportArchive(device);
		await deleteTopic(services, emptyTopic.id);
		await deleteHelper(services, alert.id);
		await deleteReminder(services, reminder.id);
		await deleteConversation(services, [...device.state.conversations.keys()][0]);
	});

	test('leaves them deleted', async () => {
		await restoreArchive(device, archive);

		expect(countRows()).toEqual([1, 0, 0, 0]);
	});

	test('brings them back on request', async () => {
		await restoreArchive(device, archive, MERGE_WITH_DELETED);

		expect(countRows()).toEqual([2, 1, 1, 1]);
	});

	test('counts them beforehand', async () => {
		const backup = await openArchive(device, archive);

		expect(previewRestore(device.adapters, device.state, backup)).toMatchObject({
			mergeCounts: NO_RECORDS,
			mergeCountsWithDeleted: DELETED_RECORDS,
		});
	});
});
