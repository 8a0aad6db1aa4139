import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

async function openTopicScreen(device, getPath) {
	const [topicId] = device.state.topics.keys();
	act(() => router.replace(getPath(topicId)));
	await settleApp();
}

function openNewEntry(device) {
	return openTopicScreen(device, (topicId) => `/entry/new?topicId=${topicId}`);
}

function openOverview(device) {
	return openTopicScreen(device, (topicId) => `/topic/${topicId}`);
}

async function startFromScratch(topicName) {
	const device = await createTestDevice();
	await renderApp(device, '/topic/new');
	await pressButton(/^Start from scratch/);
	await enterText('Topic name', topicName);
	return device;
}

test('two coffees count as 2 in a topic without fields', async () => {
	const device = await startFromScratch('Coffees');
	await pressButton('Remove New field');
	await pressButton('Create topic');

	await pressButton('Save entry');
	await openNewEntry(device);
	await pressButton('Save entry');
	await openOverview(device);

	expect(screen.getByLabelText(/Entry count per day: 2\./)).toBeOnTheScreen();
});

test('a field in millilitres is added up without being told to', async () => {
	const device = await startFromScratch('Drinks');
	await enterText('Field name', 'Water');
	await enterText('Unit', 'ml');
	await pressButton('Create topic');

	await enterText('Note', '250');
	await pressButton('Save entry');
	await openNewEntry(device);
	await enterText('Note', '0.5 l with lunch');
	await pressButton('Save entry');
	await openOverview(device);

	expect(screen.getByText('750 ml')).toBeOnTheScreen();
});

test('a yes/no symptom counts only the yeses', async () => {
	const device = await startFromScratch('Migraines');
	await enterText('Field name', 'Aura');
	await pressControl('radio', 'Yes or no');
	await pressButton('Create topic');

	for (const answer of ['Yes', 'No', 'Yes']) {
		await pressControl('radio', `Aura: ${answer}`);
		await pressButton('Save entry');
		await openNewEntry(device);
	}
	await openOverview(device);

	expect(screen.getByLabelText(/per day: 2\./)).toBeOnTheScreen();
});
