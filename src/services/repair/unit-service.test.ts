import { createAnswerPoints } from '@/domain/community/data-request';
import { convertPairedValues, pairFields } from '@/domain/community/field-mapping';
import { DatabaseWriteError } from '@/domain/errors';
import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import { saveEntry } from '@/services/entry/entry-service';
import { saveHelper } from '@/services/helper/helper-service';
import { getOutgoingEntry } from '@/services/sharing/outgoing-entry';
import { updateTopic } from '@/services/topic/topic-service';
import { exportArchive, REPLACE, restoreArchive } from '@test/support/backup';
import { buildGrant, buildValues, getFieldId } from '@test/support/builders';
import { buildAlertInput } from '@test/support/helper-builders';
import { importFile } from '@test/support/import-file';
import { quarantineValues } from '@test/support/recovery';
import { createParticipant, exchangeRecords, linkParticipants } from '@test/support/shared-topic';
import { createTestDevice } from '@test/support/test-device';

import { changeUnit, listUnpairedNames } from './unit-service';

let device, topic, doseId, entry;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	doseId = getFieldId(topic, 'Dose');
	entry = await device.addEntry(topic, { Dose: 18 });
});

function changeDoseUnit(toUnit, method = 'convert', { services, state } = device) {
	const fromUnit = state.topics.get(topic.id).fields[0].unit;
	return changeUnit(services, topic.id, { fieldIds: [doseId], fromUnit, toUnit, method });
}

function listDoses({ state } = device) {
	const { unit } = state.topics.get(topic.id).fields[0];
	return [...state.entries.values()].map(({ values }) => `${values[doseId]} ${unit}`).sort();
}

function addDoseAlert({ services } = device) {
	return saveHelper(services, buildAlertInput(topic, { fieldId: doseId }));
}

async function copyDevice() {
	const copy = await createTestDevice();
	await restoreArchive(copy, await exportArchive(device));
	copy.adapters.clock.advanceDays(0.01);
	return copy;
}

test('converts an alert’s threshold', async () => {
	const { id } = await addDoseAlert();

	await changeDoseUnit('mg');

	expect(device.state.helpers.get(id).threshold.value).toBe(30_000);
});

test('a failed write changes nothing', async () => {
	jest.spyOn(device.adapters.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('full'));

	await expect(changeDoseUnit('mg')).rejects.toThrow(DatabaseWriteError);

	await device.restartApp();
	expect(listDoses()).toEqual(['18 g']);
});

describe('a merge', () => {
	test.each([
		['convert', ['18000 mg', '20000 mg']],
		['relabel', ['18 mg', '20 mg']],
	])('applies a %s to the entries of an earlier backup', async (method, expected) => {
		const otherDevice = await copyDevice();
		await otherDevice.addEntry(topic, { Dose: 20 });
		await changeDoseUnit('mg', method);

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(listDoses()).toEqual(expected);
	});

	test('converts a later edit that was made in the old unit', async () => {
		const otherDevice = await copyDevice();
		await saveEntry(otherDevice.services, {
			...entry,
			values: buildValues(topic, { Dose: 19 }),
		});
		await changeDoseUnit('mg');
		await changeDoseUnit('kg');

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(listDoses()).toEqual(['0.019 kg']);
	});

	test('converts the limits and alerts of a newer topic in the old unit', async () => {
		const otherDevice = await copyDevice();
		const fields = topic.fields.map((field) => ({ ...field, max: 50 }));
		await updateTopic(otherDevice.services, topic.id, { ...topic, fields });
		const { id } = await addDoseAlert(otherDevice);
		await changeDoseUnit('kg');
		device.adapters.clock.advanceDays(1);

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(device.state.topics.get(topic.id).fields[0]).toMatchObject({
			unit: 'kg',
			max: 0.05,
		});
		expect(device.state.helpers.get(id).threshold.value).toBe(0.03);
	});

	test('keeps the journal’s unit if only the backup has changed it', async () => {
		const otherDevice = await copyDevice();
		await otherDevice.addEntry(topic, { Dose: 20 });
		await changeDoseUnit('oz', 'convert', otherDevice);

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(listDoses()).toEqual(['18 g', '20 g']);
	});

	test('converts nothing twice on a phone that restored the change', async () => {
		const oldDevice = await copyDevice();
		await oldDevice.addEntry(topic, { Dose: 20 });
		await changeDoseUnit('kg');
		const newDevice = await copyDevice();
		await device.addEntry(topic, { Dose: 0.021 });

		await restoreArchive(newDevice, await exportArchive(oldDevice));
		await restoreArchive(newDevice, await exportArchive(device));

		expect(listDoses(newDevice)).toEqual(['0.018 kg', '0.02 kg', '0.021 kg']);
	});
});

describe('rows that return from quarantine', () => {
	test('get the changes that they missed, and no earlier one', async () => {
		const { id } = await addDoseAlert();
		await changeDoseUnit('kg');
		const recoverPages = await quarantineValues(device, 'entries', 'helpers');
		await changeDoseUnit('mg');

		await recoverPages();

		expect(listDoses()).toEqual(['18000 mg']);
		expect(device.state.helpers.get(id).threshold.value).toBe(30_000);
	});

	test('take the unit of a backup that has replaced the journal', async () => {
		const archive = await exportArchive(device);
		await changeDoseUnit('kg');
		await device.addEntry(topic, { Dose: 0.02 });
		const recoverPages = await quarantineValues(device, 'entries');
		await restoreArchive(device, archive, REPLACE);

		await recoverPages();

		expect(listDoses()).toEqual(['18 g', '20 g']);
	});
});

test.each([
	['convert', ['0.5291 oz', '0.5644 oz', '0.6349 oz']],
	['relabel', ['15 oz', '16 oz', '18 oz']],
])(
	'after a %s, the next export of an imported log adds only its new row',
	async (method, expected) => {
		const file = 'Date,Dose (g)\n2026-01-13,15';
		await importFile(device, file, { topicId: topic.id });
		await changeDoseUnit('oz', method);

		await importFile(device, `${file}\n2026-01-14,16`);

		expect(listDoses()).toEqual(expected);
	},
);

test.each([
	['convert', 18],
	['relabel', 0.018],
])('after a %s to mg, a queued answer in grams is %d', async (method, expected) => {
	const destination = { kind: 'requester', communityId: 'c', publicKey: 'k', requestId: 'r' };
	const grants = [buildGrant(topic, destination, { frozenReading: entry })];
	const fieldPair = { localField: topic.fields[0], communityField: topic.fields[0] };
	await device.putRows('entries', [{ ...entry, visibility: 'public', grants }]);
	await device.putRows('requestResponses', [
		{ id: 'r', communityId: 'c', answer: { fieldPair } },
	]);

	await changeDoseUnit('mg', method);

	const { sharedEntry } = getOutgoingEntry(device.state, entry.id, destination);
	const { answer } = device.state.requestResponses.get('r');
	expect(createAnswerPoints([sharedEntry], answer.fieldPair)[0].value).toBe(expected);
});

test('a linked community topic still gets its own unit', async () => {
	const snapshot = restrictTopic(topic, [doseId]);

	await changeDoseUnit('kg');

	const pairs = pairFields(device.state.topics.get(topic.id), snapshot, { [doseId]: doseId });
	expect(convertPairedValues(pairs, device.state.entries.get(entry.id).values)).toEqual({
		[doseId]: 18,
	});
});

describe('in a shared topic', () => {
	let parent, partner;

	beforeEach(async () => {
		parent = await createParticipant('Parent', 'ml');
		partner = await createParticipant('Partner', 'ml');
		await linkParticipants(parent, partner);
		await parent.addEntry({ Amount: 12 });
		await partner.addEntry({ Amount: 130 });
		await exchangeRecords(parent, partner);
	});

	function changeAmountUnit(method) {
		const fieldIds = [getFieldId(parent.topic, 'Amount')];
		const change = { fieldIds, fromUnit: 'ml', toUnit: 'cl', method };
		return changeUnit(parent.device.services, parent.topic.id, change);
	}

	test('the partner’s entries follow the unit', async () => {
		await changeAmountUnit('convert');

		expect(parent.listPartnerAmounts()).toEqual([13]);
	});

	test('converting sends nothing', async () => {
		await changeAmountUnit('convert');

		expect(parent.device.state.outbox.size).toBe(0);
	});

	test('relabelling corrects the partner’s copies', async () => {
		await changeAmountUnit('relabel');
		await exchangeRecords(parent, partner);

		expect(partner.listPartnerAmounts()).toEqual([120]);
	});

	test('names the partner whose values would no longer convert', () => {
		const fields = parent.topic.fields.map((field) => ({ ...field, unit: 'scoops' }));

		const names = listUnpairedNames(parent.device.state, parent.topic, {
			...parent.topic,
			fields,
		});

		expect(names).toEqual(['Partner']);
	});
});
