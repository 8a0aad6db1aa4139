import { DAY_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { getFieldId } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

/** Creates a Coffee topic with one entry a day, the last of them today. */
export async function createCoffeeDevice(doses = []) {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	for (const [index, Dose] of doses.entries()) {
		const measuredAt = TEST_START_TIME - (doses.length - 1 - index) * DAY_MS;
		await device.addEntry(topic, { Dose }, { measuredAt });
	}
	return { device, topic };
}

export function buildDoseAlert(topic, value, overrides) {
	return {
		id: `alert-${value}`,
		kind: 'alert',
		topicId: topic.id,
		fieldId: getFieldId(topic, 'Dose'),
		threshold: { operator: '>', value },
		windowDays: 30,
		enabled: true,
		createdAt: TEST_START_TIME,
		updatedAt: TEST_START_TIME,
		...overrides,
	};
}
