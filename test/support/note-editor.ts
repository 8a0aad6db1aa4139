import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { enterText, renderApp, settleApp } from './render-app';
import { buildDatedEntries } from './series';
import { createTestDevice } from './test-device';

const TEMPLATE_KEYS = ['espresso', 'blood-pressure', 'lifting', 'running', 'meter'];
const PAUSE_MS = 600;

/** Each topic's id is its template's key, and its field ids are the fields' names. */
export async function createMultiTopicDevice() {
	const device = await createTestDevice();
	const templates = createTopicTemplates({
		...TEST_LOCALE_SETTINGS,
		measurementSystem: 'metric',
	});
	for (const [index, id] of TEMPLATE_KEYS.entries()) {
		const { name, fields, formulas, headlineFieldIds } = templates.find(
			({ key }) => key === id,
		);
		const createdAt = TEST_START_TIME - index;
		await device.addTopic({ id, name, fields, formulas, headlineFieldIds, createdAt });
	}
	return device;
}

export function addHistory(device, topicId, rows) {
	return device.putRows('entries', buildDatedEntries(device.state.topics.get(topicId), rows));
}

export async function writeNote(note) {
	await enterText('Note', note);
	await settleApp(PAUSE_MS);
}

/** Without `topicId`, opens the editor as the round button does. */
export async function startEntry(device, note, topicId) {
	await renderApp(device, topicId ? `/entry/new?topicId=${topicId}` : '/entry/new');
	await writeNote(note);
}

export function listEntries(device) {
	return device.state.entryList.getAll().toReversed();
}
