import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { defineFormula } from '@/domain/templates/template-fields';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { saveHelper } from '@/services/helper/helper-service';
import { buildEntry, buildTopic, getFieldId } from '@test/support/builders';
import { buildAlertInput } from '@test/support/helper-builders';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { fireEntryAlerts } from './alert-service';

async function createAlertFixture(overrides, topicOverrides) {
	const device = await createTestDevice();
	const { notifications, clock } = device.adapters;
	notifications.permission = 'granted';
	const topic = await device.addTopic(topicOverrides);
	const helper = await saveHelper(device.services, buildAlertInput(topic, overrides));
	return {
		device,
		notifications,
		clock,
		topic,
		logValues: async (values) =>
			fireEntryAlerts(device.services, await device.addEntry(topic, values)),
		editHelper: (changes) =>
			saveHelper(device.services, buildAlertInput(topic, changes), helper.id),
		getLastFiredAt: () => device.state.helpers.get(helper.id).lastFiredAt,
	};
}

describe('threshold', () => {
	test.each([
		['>', 30, 0],
		['>', 30.1, 1],
		['≥', 30, 1],
		['≥', 29.9, 0],
		['<', 30, 0],
		['<', 0, 1],
		['≤', 30, 1],
		['≤', 30.1, 0],
	])('%s 30 with the value %d shows %d notifications', async (operator, Time, expectedCount) => {
		const { notifications, logValues } = await createAlertFixture({
			threshold: { operator, value: 30 },
		});

		await logValues({ Time });

		expect(notifications.shownAlerts).toHaveLength(expectedCount);
	});

	test('a missing value is not below the threshold', async () => {
		const { notifications, logValues } = await createAlertFixture({
			threshold: { operator: '<', value: 30 },
		});

		await logValues({ Dose: 18 });

		expect(notifications.shownAlerts).toEqual([]);
	});

	test('applies to a calculated field', async () => {
		const { fields } = buildTopic();
		const ratio = defineFormula('Ratio', [fields[1].id, '÷', fields[0].id]);
		const { notifications, logValues } = await createAlertFixture(
			{ fieldId: ratio.id, threshold: { operator: '≥', value: 2 } },
			{ fields, formulas: [ratio] },
		);

		await logValues({ Dose: 18, Yield: 36 });

		expect(notifications.shownAlerts).toHaveLength(1);
	});

	test('a disabled alert does not fire', async () => {
		const { notifications, logValues } = await createAlertFixture({ enabled: false });

		await logValues({ Time: 35 });

		expect(notifications.shownAlerts).toEqual([]);
	});

	test('a received entry with the same field ids fires nothing', async () => {
		const { device, notifications, topic } = await createAlertFixture();
		const entry = buildEntry(
			topic,
			{ Time: 35 },
			{ topicId: RECEIVED_TOPIC_ID, origin: 'nearby' },
		);

		await fireEntryAlerts(device.services, entry);

		expect(notifications.shownAlerts).toEqual([]);
	});
});

describe('rate limit', () => {
	test.each([
		['1 ms before an hour has passed', HOUR_MS - 1, 1],
		['exactly an hour later', HOUR_MS, 2],
		['after the clock is set back', -MINUTE_MS, 2],
	])(
		'counts the notifications for a second entry %s',
		async (_title, elapsedMs, expectedCount) => {
			const { notifications, clock, logValues } = await createAlertFixture();
			await logValues({ Time: 35 });

			clock.advanceMs(elapsedMs);
			await logValues({ Time: 36 });

			expect(notifications.shownAlerts).toHaveLength(expectedCount);
		},
	);

	test('returns a rate-limited alert for the in-app banner', async () => {
		const { clock, logValues } = await createAlertFixture();
		await logValues({ Time: 35 });

		clock.advanceMs(2 * MINUTE_MS);

		expect(await logValues({ Time: 36 })).toMatchObject([{ value: 36 }]);
	});

	test('a suppressed alert does not extend the hour', async () => {
		const { clock, logValues, getLastFiredAt } = await createAlertFixture();
		const firedAt = clock.getTime();
		await logValues({ Time: 35 });

		clock.advanceMs(30 * MINUTE_MS);
		await logValues({ Time: 36 });

		expect(getLastFiredAt()).toBe(firedAt);
	});

	test('does not resume when a clock that was set back reaches lastFiredAt again', async () => {
		const { device, notifications, clock, logValues, getLastFiredAt } =
			await createAlertFixture();
		await logValues({ Time: 35 });
		device.adapters.appLifecycle.setForeground(false);
		clock.advanceMs(-3 * HOUR_MS);
		device.adapters.appLifecycle.setForeground(true);
		await waitUntil(() => getLastFiredAt() < clock.getTime());

		clock.advanceMs(3 * HOUR_MS + MINUTE_MS);
		await logValues({ Time: 36 });

		expect(notifications.shownAlerts).toHaveLength(2);
	});

	test('survives a restart', async () => {
		const { device, notifications, logValues } = await createAlertFixture();
		await logValues({ Time: 35 });

		await device.restartApp();
		await logValues({ Time: 36 });

		expect(notifications.shownAlerts).toHaveLength(1);
	});

	test('holds for concurrent saves', async () => {
		const { notifications, logValues } = await createAlertFixture();

		await Promise.all([logValues({ Time: 35 }), logValues({ Time: 36 })]);

		expect(notifications.shownAlerts).toHaveLength(1);
	});

	test.each([
		['is reset by a new value', () => ({ threshold: { operator: '>', value: 33 } }), 2],
		['is reset by a new operator', () => ({ threshold: { operator: '≥', value: 30 } }), 2],
		['is reset by a new field', (topic) => ({ fieldId: getFieldId(topic, 'Yield') }), 2],
		['is not reset by a new window', () => ({ windowDays: 7 }), 1],
	])('%s', async (_title, getChanges, expectedCount) => {
		const { notifications, topic, logValues, editHelper } = await createAlertFixture();
		await logValues({ Time: 35 });

		await editHelper(getChanges(topic));
		await logValues({ Time: 36, Yield: 40 });

		expect(notifications.shownAlerts).toHaveLength(expectedCount);
	});

	test('does not limit another helper', async () => {
		const { device, notifications, topic, logValues } = await createAlertFixture();
		await saveHelper(
			device.services,
			buildAlertInput(topic, { threshold: { operator: '>', value: 40 } }),
		);

		await logValues({ Time: 35 });
		await logValues({ Time: 45 });

		expect(notifications.shownAlerts).toHaveLength(2);
	});
});

describe('delivery', () => {
	test('the notification names no topic, field or value', async () => {
		const { notifications, logValues } = await createAlertFixture();

		await logValues({ Time: 35 });

		const [{ title, body }] = notifications.shownAlerts;
		expect(`${title} ${body}`).not.toMatch(/coffee|time|\d/i);
	});

	test.each(['denied', 'undetermined'])(
		'returns the alert for a banner if permission is %s',
		async (permission) => {
			const { notifications, logValues } = await createAlertFixture();
			notifications.permission = permission;

			expect(await logValues({ Time: 35 })).toMatchObject([{ value: 35 }]);
			expect(notifications.shownAlerts).toEqual([]);
		},
	);

	test('returns the alert for a banner if the notification fails', async () => {
		const { notifications, logValues } = await createAlertFixture();
		jest.spyOn(notifications, 'showAlert').mockRejectedValue(new Error('showAlert failed'));

		expect(await logValues({ Time: 35 })).toMatchObject([{ value: 35 }]);
	});

	test('notifies even if lastFiredAt cannot be written', async () => {
		const { device, notifications, topic } = await createAlertFixture();
		const entry = await device.addEntry(topic, { Time: 35 });
		jest.spyOn(device.adapters.keyValueStorage, 'setMany').mockRejectedValue(
			new Error('disk full'),
		);

		await fireEntryAlerts(device.services, entry);

		expect(notifications.shownAlerts).toHaveLength(1);
	});
});
