import { buildDatedEntries } from './series';
import { buildTemplateTopic } from './template-topic';
import { createTestDevice } from './test-device';

/** Starts an app with the metric template `templateKey` and the entries of `buildDatedEntries`. */
export async function createTemplateDevice(templateKey, rows = []) {
	const device = await createTestDevice();
	const topic = await device.addTopic(buildTemplateTopic(templateKey));
	await device.putRows('entries', buildDatedEntries(topic, rows));
	return { device, topic };
}
