import { createSeries } from '@/domain/series/create-series';
import { listSplits } from '@/domain/series/split';
import { summarizeGroups } from '@/domain/series/summarize-groups';
import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import { TimeSlicer } from '@/domain/time-slicer';
import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { runTransaction } from '@/services/run-transaction';
import { putOwnEntry } from '@/services/sharing/entry-sends';
import { setEntryVisibility, shareEntry } from '@/services/sharing/sharing-service';
import { getTopicEntryList } from '@/stores/selectors';
import { getSeriesSource } from '@/stores/series-source';
import { exportArchive, readArchiveText, restoreArchive } from '@test/support/backup';
import { buildGrant, buildValues, getFieldId } from '@test/support/builders';
import { getCorrespondent } from '@test/support/nearby';
import {
	createParticipant,
	deliverRecords,
	exchangeRecords,
	linkParticipants,
} from '@test/support/shared-topic';
import { createTestDevice } from '@test/support/test-device';

import { confirmNewPhone } from './link-service';

let parent, partner, entry;

beforeEach(async () => {
	parent = await createParticipant('Parent', 'ml');
	partner = await createParticipant('Partner', 'l');
	await linkParticipants(parent, partner);
	entry = await partner.addEntry({ Amount: 0.12, Mood: 'Sleepy' });
	await deliverRecords(partner, parent);
});

async function editPartnerEntry(amount) {
	const values = buildValues(partner.topic, { Amount: amount });
	await saveEntry(partner.device.services, { ...entry, values });
	await deliverRecords(partner, parent);
}

describe('the entry of a partner', () => {
	test('has their name and the user’s unit, also after a restart', async () => {
		await parent.device.restartApp();

		expect(parent.listPartnerEntries()).toMatchObject([
			{
				values: buildValues(parent.topic, { Amount: 120 }),
				source: { authorName: 'Partner' },
			},
		]);
	});

	test('has its own group in a split by person', async () => {
		await parent.addEntry({ Amount: 90 });
		await parent.addEntry({ Amount: 60 });
		const source = getSeriesSource(parent.device.state, parent.topic);
		const interval = { start: entry.measuredAt, end: entry.measuredAt };
		const series = createSeries(source, parent.topic.fields[0], interval);
		const [split] = listSplits(parent.topic, source.isShared);

		const groups = await summarizeGroups([series], split, 1, new TimeSlicer());

		expect(groups.map(({ value, summaries }) => [value, summaries[0].sum])).toEqual([
			['', 150],
			['Partner', 120],
		]);
	});

	test('keeps the mark of a replaced meter', async () => {
		const replacedMeterIds = [getFieldId(partner.topic, 'Amount')];

		await saveEntry(partner.device.services, { ...entry, replacedMeterIds });
		await deliverRecords(partner, parent);

		expect(parent.listPartnerEntries()[0].replacedMeterIds).toEqual([
			getFieldId(parent.topic, 'Amount'),
		]);
	});

	test('adds no message on either phone', () => {
		expect([parent, partner].map(({ device }) => device.state.messages.size)).toEqual([0, 0]);
	});

	test('is not doubled by an attachment of it', async () => {
		const grant = buildGrant(partner.topic, getCorrespondent(parent.device).person);

		await shareEntry(partner.device.services, entry.id, [grant]);
		await deliverRecords(partner, parent);

		expect(parent.device.state.entryList.getAll()).toEqual(parent.listPartnerEntries());
		expect(parent.listPartnerAmounts()).toEqual([120]);
	});

	test('cannot be edited', async () => {
		const write = runTransaction(parent.device.services, (transaction) =>
			putOwnEntry(transaction, parent.listPartnerEntries()[0]),
		);

		await expect(write).rejects.toThrow(SharingForbiddenError);
	});

	test('is not among the entries that posts and data requests choose from', () => {
		expect(getTopicEntryList(parent.device.state, parent.topic.id).entryCount).toBe(0);
	});

	test('is not passed on to a third person', async () => {
		const coach = await createParticipant('Coach');
		await parent.addEntry({ Amount: 90 });

		await linkParticipants(parent, coach, { includesEarlierEntries: true });

		expect(coach.listPartnerAmounts()).toEqual([90]);
	});

	test('is not in the backup', async () => {
		expect(readArchiveText(await exportArchive(parent.device))).not.toMatch(/Sleepy|Partner/);
	});

	test('stays removed after its author edits it', async () => {
		await deleteEntry(parent.device.services, parent.listPartnerEntries()[0].id);

		await editPartnerEntry(0.15);

		expect(parent.device.state.entries.size).toBe(0);
	});

	test('remains after its deletion, marked and no longer counted', async () => {
		await deleteEntry(partner.device.services, entry.id);

		await deliverRecords(partner, parent);

		expect(parent.device.state.entryList.getAll()).toMatchObject([
			{ source: { isWithdrawn: true } },
		]);
		expect(parent.listPartnerEntries()).toEqual([]);
	});
});

test('nothing of an entry crosses if it is made private before the phones meet', async () => {
	const { id } = await partner.addEntry({ Amount: 0.1 });

	await setEntryVisibility(partner.device.services, id, 'private');

	expect(await deliverRecords(partner, parent)).toEqual([]);
});

test('120 entries that were saved one by one go in three records', async () => {
	for (let amount = 1; amount <= 120; amount += 1) await parent.addEntry({ Amount: amount });

	const records = await deliverRecords(parent, partner);

	expect(records.map(({ entries }) => entries.length)).toEqual([50, 50, 20]);
});

describe('the new phone of a partner', () => {
	async function linkNewPhone(choices) {
		const device = await createTestDevice({ displayName: 'Partner' });
		await restoreArchive(device, await exportArchive(partner.device));
		const newPhone = { device, topic: partner.topic, buildChoices: partner.buildChoices };
		await linkParticipants(parent, newPhone, choices, { includesEarlierEntries: true });
		return newPhone;
	}

	function linkReplacement() {
		return linkNewPhone({ formerLinkId: parent.listLinks()[0].id });
	}

	test('doubles no entry', async () => {
		await linkReplacement();

		expect(parent.listPartnerAmounts()).toEqual([120]);
	});

	test('can be confirmed after its entries have arrived', async () => {
		await linkNewPhone();
		const [formerLink, link] = parent.listLinks();

		await confirmNewPhone(parent.device.services, link.id, formerLink.id);

		expect(parent.listPartnerAmounts()).toEqual([120]);
	});

	test('brings back no copy that the user removed', async () => {
		await deleteEntry(parent.device.services, parent.listPartnerEntries()[0].id);

		await linkReplacement();

		expect(parent.listPartnerAmounts()).toEqual([]);
	});

	test('can withdraw an entry that the old phone sent', async () => {
		const newPhone = await linkReplacement();

		await deleteEntry(newPhone.device.services, entry.id);
		await deliverRecords(newPhone, parent);

		expect(parent.listPartnerAmounts()).toEqual([]);
	});

	test('does not send an entry that was kept private on the old phone', async () => {
		await partner.addEntry({ Amount: 0.2 }, { visibility: 'private', grants: [] });

		await linkReplacement();

		expect(parent.listPartnerAmounts()).toEqual([120]);
	});

	test('gets exactly the entries that the old phone was granted', async () => {
		const { id } = await parent.addEntry({ Amount: 90 });
		await parent.addEntry({ Amount: 60 }, { visibility: 'private', grants: [] });

		const { device } = await linkReplacement();

		expect(
			device.state.entryList.getAll().flatMap(({ source }) => source?.remoteId ?? []),
		).toEqual([id]);
	});

	test('ends sending to the old phone', async () => {
		await linkReplacement();

		await parent.addEntry({ Amount: 90 });

		expect(await exchangeRecords(parent, partner)).toMatchObject([{ kind: 'topic-stop' }]);
	});
});
