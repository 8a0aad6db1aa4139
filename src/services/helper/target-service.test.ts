import { InvalidInputError } from '@/domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { fireEntryAlerts } from '@/services/alert/alert-service';
import { renameTextValue } from '@/services/repair/rename-service';
import { changeUnit } from '@/services/repair/unit-service';
import { getOutgoingEntry } from '@/services/sharing/outgoing-entry';
import { duplicateTopic } from '@/services/topic/duplicate-topic';
import { deleteTopic, updateTopic } from '@/services/topic/topic-service';
import { listEntryAlerts } from '@/stores/entry-alerts';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { exportArchive, restoreArchive } from '@test/support/backup';
import { buildGrant, buildPeerDestination, getFieldId } from '@test/support/builders';
import { buildAlertInput, buildTargetInput } from '@test/support/helper-builders';
import { quarantineValues } from '@test/support/recovery';
import { createTemplateDevice } from '@test/support/template-device';
import { createTestDevice } from '@test/support/test-device';

import { saveHelper } from './helper-service';
import { replaceTargets, saveTarget } from './target-service';

let device, topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
});

function setTarget(fieldName, overrides, { services } = device) {
	return saveTarget(services, buildTargetInput(topic, fieldName, overrides));
}

function listHelpers({ state } = device) {
	return [...state.helpers.values()];
}

/** Resolves to the alerts for the banner, which are all of them without permission. */
async function logValues(values, overrides) {
	device.adapters.clock.advanceMs(MINUTE_MS);
	return fireEntryAlerts(device.services, await device.addEntry(topic, values, overrides));
}

test.each([
	['without a bound', 'Dose', {}],
	['whose minimum exceeds its maximum', 'Dose', { min: 20, max: 18 }],
	['that counts entries in each entry', undefined, { min: 1 }],
])('rejects a target %s', async (_title, fieldName, overrides) => {
	await expect(setTarget(fieldName, overrides)).rejects.toThrow(InvalidInputError);
});

describe('lifecycle', () => {
	test('a backup restores targets, names and calendar windows', async () => {
		await saveHelper(
			device.services,
			buildAlertInput(topic, { entryName: 'Kenya', calendarWindow: 'week' }),
		);
		await setTarget(undefined, { period: 'day', max: 3, hasAlert: true });
		const newDevice = await createTestDevice();

		await restoreArchive(newDevice, await exportArchive(device));

		expect(listHelpers(newDevice)).toEqual(listHelpers());
	});

	test.each([
		['later', HOUR_MS, 22],
		['earlier', -HOUR_MS, 20],
	])('a merge of a column’s %s target keeps only the newer', async (_title, offsetMs, max) => {
		const otherDevice = await createTestDevice();
		await restoreArchive(otherDevice, await exportArchive(device));
		otherDevice.adapters.clock.advanceMs(offsetMs);
		await setTarget('Dose', { max: 20 });
		await setTarget('Dose', { max: 22 }, otherDevice);

		await restoreArchive(device, await exportArchive(otherDevice));

		expect(listHelpers()).toMatchObject([{ max }]);
	});

	test('a merge does not bring back a removed target', async () => {
		await setTarget('Dose', { max: 20 });
		const archive = await exportArchive(device);
		await replaceTargets(device.services, topic.id, []);

		await restoreArchive(device, archive);

		expect(listHelpers()).toEqual([]);
	});

	test('recovered targets return, except one that was set again', async () => {
		await setTarget('Dose', { max: 20 });
		await setTarget('Yield', { max: 40 });
		const repairStorage = await quarantineValues(device, 'helpers');
		await setTarget('Dose', { max: 22 });

		await repairStorage();

		expect(listHelpers().map(({ max }) => max)).toEqual([22, 40]);
	});

	test('removing a field removes only its target', async () => {
		await setTarget('Yield', { max: 40 });
		await setTarget(undefined, { period: 'day', max: 3 });
		const fields = topic.fields.filter(({ name }) => name !== 'Yield');

		await updateTopic(device.services, topic.id, { ...topic, fields });

		expect(listHelpers()).toMatchObject([{ max: 3 }]);
	});

	test('deleting a topic deletes its targets', async () => {
		await setTarget('Dose', { max: 20 });

		await deleteTopic(device.services, topic.id);

		expect(listHelpers()).toEqual([]);
	});

	test('a duplicate has the target on its own field', async () => {
		await setTarget('Dose', { max: 20 });

		const copy = await duplicateTopic(device.services, topic.id);

		expect(listHelpers()[1]).toMatchObject(buildTargetInput(copy, 'Dose', { max: 20 }));
	});

	test('a change of unit converts both bounds', async () => {
		({ device, topic } = await createTemplateDevice('reef-tank', []));
		await setTarget('Temperature', { min: 0, max: 25 });
		const fieldIds = [getFieldId(topic, 'Temperature')];

		await changeUnit(device.services, topic.id, {
			fieldIds,
			fromUnit: '°C',
			toUnit: '°F',
			method: 'convert',
		});

		expect(listHelpers()).toMatchObject([{ min: 32, max: 77 }]);
	});

	test('a shared entry carries no target', async () => {
		await setTarget('Dose', { max: 19.375 });
		const grant = buildGrant(topic, buildPeerDestination());
		const entry = await device.addEntry(
			topic,
			{ Dose: 18.5 },
			{ visibility: 'public', grants: [grant] },
		);

		const payload = JSON.stringify(getOutgoingEntry(device.state, entry.id, grant.destination));

		expect(payload).toContain('18.5');
		expect(payload).not.toContain('19.375');
	});
});

describe('alert', () => {
	test.each([
		[16.9, ['<']],
		[17, []],
		[19, []],
		[19.1, ['>']],
	])('of the range 17 to 19 with the value %d crosses %j', async (Dose, expectedOperators) => {
		await setTarget('Dose', { min: 17, max: 19, hasAlert: true });

		const alerts = await logValues({ Dose });

		expect(alerts.map(({ threshold }) => threshold.operator)).toEqual(expectedOperators);
	});

	test('needs its switch', async () => {
		await setTarget('Dose', { max: 19 });

		expect(await logValues({ Dose: 25 })).toEqual([]);
	});

	test('notifies once an hour', async () => {
		device.adapters.notifications.permission = 'granted';
		await setTarget('Dose', { min: 17, max: 19, hasAlert: true });

		await logValues({ Dose: 25 });
		await logValues({ Dose: 10 });

		expect(device.adapters.notifications.shownAlerts).toHaveLength(1);
	});

	test('never fires for a period’s minimum', async () => {
		await setTarget(undefined, { period: 'day', min: 2, max: 3, hasAlert: true });

		expect(await logValues({ Dose: 18 })).toEqual([]);
	});

	test('fires for a backdated entry that takes its period over the maximum', async () => {
		await setTarget(undefined, { period: 'week', max: 1, hasAlert: true });
		await logValues({ Dose: 18 });

		const alerts = await logValues({ Dose: 18 }, { measuredAt: TEST_START_TIME - DAY_MS });

		expect(alerts).toMatchObject([{ value: 2, unit: 'week' }]);
	});

	test('is not shown on the entries from before the maximum was passed', async () => {
		await setTarget(undefined, { period: 'day', max: 1, hasAlert: true });
		const firstEntry = await device.addEntry(topic, { Dose: 18 });

		await logValues({ Dose: 18 });

		expect(listEntryAlerts(device.state, firstEntry, 1)).toEqual([]);
	});

	test('fires when a meter’s reading takes the day before over the maximum', async () => {
		({ device, topic } = await createTemplateDevice('meter', [
			['2027-01-08T00:00', { Reading: 100 }],
		]));
		await setTarget('Reading', { period: 'day', max: 10, hasAlert: true });

		const alerts = await logValues(
			{ Reading: 115 },
			{ measuredAt: Date.parse('2027-01-09T06:00') },
		);

		// 24 of the 30 hours are on 8 January.
		expect(alerts).toMatchObject([{ value: 12 }]);
	});
});

describe('an alert for one name', () => {
	beforeEach(async () => {
		({ device, topic } = await createTemplateDevice('espresso', []));
		await saveHelper(device.services, buildAlertInput(topic, { entryName: 'Kenya' }));
	});

	test.each([
		['kenya', 1],
		['Brazil', 0],
	])('with an entry of %s fires %d times', async (Bean, expectedCount) => {
		expect(await logValues({ Dose: 18, Yield: 36, Time: 35, Bean })).toHaveLength(
			expectedCount,
		);
	});

	test('follows a rename', async () => {
		const field = topic.fields.find(({ isEntryName }) => isEntryName);

		await renameTextValue(device.services, topic.id, {
			field,
			oldText: 'kenya',
			newText: 'Nyeri',
		});

		expect(listHelpers()).toMatchObject([{ entryName: 'Nyeri' }]);
	});
});
