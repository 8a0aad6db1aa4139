import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import { deleteTopic } from '@/services/topic/topic-service';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildValues } from '@test/support/builders';
import { buildDoseAlert } from '@test/support/coffee-topic';
import { createParticipant, deliverRecords, linkParticipants } from '@test/support/shared-topic';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { UNDO_TIMEOUT_MS } from './one-tap-service';
import { makePendingEntryPrivate } from './pending-entries';

async function tapTopic({ device, topic }, valueByFieldName) {
	const { oneTap } = device.services;
	const oneTapValues = buildValues(topic, valueByFieldName);
	await oneTap.addEntry({ ...topic, oneTapValues }, getStartingAudience(device.state, topic));
	return oneTap.store.getState().undoableIds.at(-1);
}

describe('a private topic with an alert', () => {
	let device;
	let topic;
	let entryId;

	function setWritesFailing(isFailing) {
		device.adapters.keyValueStorage.shouldFailWrite = () => isFailing;
	}

	beforeEach(async () => {
		device = await createTestDevice();
		device.adapters.notifications.permission = 'granted';
		topic = await device.addTopic();
		await device.putRows('helpers', [buildDoseAlert(topic, 10)]);
		entryId = await tapTopic({ device, topic }, { Dose: 18 });
	});

	test('keeps a tap, at its own time, if the app closes before the timeout', async () => {
		device.adapters.clock.advanceDays(1);

		await device.restartApp();

		const entry = await waitUntil(() => device.state.entries.get(entryId));
		expect(entry).toMatchObject({
			measuredAt: TEST_START_TIME,
			values: buildValues(topic, { Dose: 18 }),
		});
	});

	test('commits and alerts when the app leaves the foreground', async () => {
		device.adapters.appLifecycle.setForeground(false);

		await waitUntil(() => device.adapters.notifications.shownAlerts.length === 1);
		expect(device.state.entries.has(entryId)).toBe(true);
	});

	test('neither saves nor alerts for an undone tap', async () => {
		await device.services.oneTap.undoEntry(entryId);
		await device.restartApp();
		await device.services.oneTap.commitEntries();

		expect(device.state.entries.size).toBe(0);
		expect(device.adapters.notifications.shownAlerts).toEqual([]);
	});

	test('saves a tap once if two commits overlap', async () => {
		const { oneTap } = device.services;

		await Promise.all([oneTap.commitEntries(), oneTap.commitEntries()]);

		expect([...device.state.entries.values()]).toMatchObject([{ revision: 1 }]);
	});

	test('retries a commit whose write failed', async () => {
		setWritesFailing(true);
		await device.services.oneTap.commitEntries();
		setWritesFailing(false);

		await device.services.oneTap.commitEntries();

		expect(device.state.entries.has(entryId)).toBe(true);
	});

	test('offers Undo again if its write fails', async () => {
		const { oneTap } = device.services;
		setWritesFailing(true);

		await expect(oneTap.undoEntry(entryId)).rejects.toThrow();

		expect(oneTap.store.getState().undoableIds).toEqual([entryId]);
	});

	test('drops a tap whose topic has been deleted', async () => {
		await deleteTopic(device.services, topic.id);

		await device.services.oneTap.commitEntries();

		expect([device.state.entries.size, device.state.pendingEntries.size]).toEqual([0, 0]);
	});
});

describe('a shared topic', () => {
	let sender;
	let partner;
	let entryId;

	beforeEach(async () => {
		sender = await createParticipant('Sender');
		partner = await createParticipant('Partner');
		await linkParticipants(sender, partner);
		jest.useFakeTimers();
		entryId = await tapTopic(sender, { Amount: 120 });
	});

	async function deliverAfter(durationMs) {
		await jest.advanceTimersByTimeAsync(durationMs);
		jest.useRealTimers();
		return deliverRecords(sender, partner);
	}

	test('sends nothing while a tap can be undone', async () => {
		expect(await deliverAfter(UNDO_TIMEOUT_MS - 1)).toEqual([]);
	});

	test('sends a tap once its timeout has passed', async () => {
		await deliverAfter(UNDO_TIMEOUT_MS);

		expect(partner.listPartnerAmounts()).toEqual([120]);
	});

	test('never sends an undone tap', async () => {
		await sender.device.services.oneTap.undoEntry(entryId);

		expect(await deliverAfter(UNDO_TIMEOUT_MS)).toEqual([]);
	});

	test('never sends a tap that was made private before its timeout', async () => {
		await makePendingEntryPrivate(sender.device.services, entryId);

		expect(await deliverAfter(UNDO_TIMEOUT_MS)).toEqual([]);
		expect(sender.device.state.entries.get(entryId).visibility).toBe('private');
	});
});
