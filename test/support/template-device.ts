import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { buildDatedEntries } from './series';
import { createTestDevice } from './test-device';

/** Starts an app with the metric template `templateKey` and the entries of `buildDatedEntries`. */
export async function createTemplateDevice(templateKey, rows) {
	const device = await createTestDevice();
	const { name, fields, formulas, headlineFieldIds } = createTopicTemplates({
		...TEST_LOCALE_SETTINGS,
		measurementSystem: 'metric',
	}).find(({ key }) => key === templateKey);
	const topic = await device.addTopic({ name, fields, formulas, headlineFieldIds });
	await device.putRows('entries', buildDatedEntries(topic, rows));
	return { device, topic };
}
