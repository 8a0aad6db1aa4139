import { createMessageRows } from '@/components/messages/message-rows';
import { isBackupDue } from '@/domain/backup/backup-reminder';
import { getMessageTime } from '@/domain/message';
import { saveEntry } from '@/services/entry/entry-service';
import { saveHelper } from '@/services/helper/helper-service';
import { sendTextMessage } from '@/services/message/message-service';
import { saveReminder } from '@/services/reminder/reminder-service';
import { updateTopic } from '@/services/topic/topic-service';
import { getIdentity, getSettings } from '@/stores/selectors';
import { exportArchive, receiveText, restoreArchive } from '@test/support/backup';
import { buildAlertInput, buildReminderInput } from '@test/support/helper-builders';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

let device;
let clock;
let topic;
let entry;

async function runWithClockAhead(operation) {
	clock.advanceDays(365);
	const result = await operation();
	clock.advanceDays(-364);
	return result;
}

beforeEach(async () => {
	device = await createTestDevice();
	({ clock } = device.adapters);
	topic = await device.addTopic();
	entry = await device.addEntry(topic, { Dose: 18 });
});

describe('after an edit and an export with the clock a year ahead', () => {
	let alert;
	let reminder;
	let otherDevice;
	let futureArchive;

	/** Writes `mark` into a record of each kind. */
	async function editRecords({ services }, mark) {
		await saveEntry(services, { ...entry, rawText: String(mark) });
		await updateTopic(services, topic.id, { ...topic, name: String(mark) });
		await saveHelper(
			services,
			buildAlertInput(topic, { threshold: { operator: '>', value: mark } }),
			alert.id,
		);
		await saveReminder(services, buildReminderInput(topic, { minute: mark }), reminder.id);
	}

	function readMarks({ state }) {
		return [
			Number(state.entries.get(entry.id).rawText),
			Number(state.topics.get(topic.id).name),
			state.helpers.get(alert.id).threshold.value,
			state.reminders.get(reminder.id).minute,
		];
	}

	beforeEach(async () => {
		alert = await saveHelper(device.services, buildAlertInput(topic));
		reminder = await saveReminder(device.services, buildReminderInput(topic));
		await editRecords(device, 1);
		otherDevice = await createTestDevice({ displayName: null, clock });
		await restoreArchive(otherDevice, await exportArchive(device));
		futureArchive = await runWithClockAhead(async () => {
			await editRecords(device, 2);
			return exportArchive(device);
		});
	});

	test('merging that backup keeps later edits', async () => {
		await editRecords(device, 3);

		await restoreArchive(device, futureArchive);

		expect(readMarks(device)).toEqual([3, 3, 3, 3]);
	});

	test('merging that backup keeps the later edits of another phone', async () => {
		await editRecords(otherDevice, 3);

		await restoreArchive(otherDevice, futureArchive);

		expect(readMarks(otherDevice)).toEqual([3, 3, 3, 3]);
	});

	test('merging that backup updates a phone that has only the earlier version', async () => {
		await restoreArchive(otherDevice, futureArchive);

		expect(readMarks(otherDevice)).toEqual([2, 2, 2, 2]);
	});

	test('later edits reach a phone that merged that backup', async () => {
		await restoreArchive(otherDevice, futureArchive);
		await editRecords(device, 3);

		await restoreArchive(otherDevice, await exportArchive(device));

		expect(readMarks(otherDevice)).toEqual([3, 3, 3, 3]);
	});

	test('the later edits of another phone are merged', async () => {
		await editRecords(otherDevice, 3);

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(readMarks(device)).toEqual([3, 3, 3, 3]);
	});

	test('a backup is due 30 days after a new entry', async () => {
		await device.addEntry(topic, { Dose: 19 });
		clock.advanceDays(30);

		const isDue = isBackupDue({
			settings: getSettings(device.state),
			journalCreatedAt: getIdentity(device.state).createdAt,
			currentTime: clock.getTime(),
			hasMatchingEntry: (isMatch) => device.state.entryList.getAll().some(isMatch),
		});

		expect(isDue).toBe(true);
	});
});

describe('after a message with the clock a year ahead', () => {
	let messages;

	beforeEach(async () => {
		const coach = await addAbsentPeer(device, 'Coach');
		await runWithClockAhead(() => sendTextMessage(device.services, coach, 'First'));
		await receiveText(device, coach, 'Second');
		await sendTextMessage(device.services, coach, 'Third');
		messages = [...device.state.messages.values()].sort(
			(left, right) => left.createdAt - right.createdAt,
		);
	});

	test('new messages follow it', () => {
		expect(messages.map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
	});

	test('new messages have the current time', () => {
		expect(messages.slice(1).map(getMessageTime)).toEqual([clock.getTime(), clock.getTime()]);
	});

	test('new messages start their own day', () => {
		expect(createMessageRows(messages).map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([
			true,
			true,
			false,
		]);
	});
});
