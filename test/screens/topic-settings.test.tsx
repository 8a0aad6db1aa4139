import { screen } from 'expo-router/testing-library';

import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';

async function openEditor(templateKey, rows = []) {
	const { device, topic } = await createTemplateDevice(templateKey, rows);
	await renderApp(device, `/topic/${topic.id}/edit`);
	return () => device.state.topics.get(topic.id);
}

describe('the topic editor', () => {
	test('previews a tapped formula on the newest entry', async () => {
		await openEditor('lifting', [['2027-01-05T08:00', { Reps: 6, Weight: 85 }]]);
		const keys = [
			'Insert Weight',
			'Times',
			'Open bracket',
			'1',
			'Plus',
			'Insert Reps',
			'Divided by',
			'3',
			'0',
			'Close bracket',
		];

		await pressButton('Add formula');
		for (const key of keys) await pressButton(key);

		expect(screen.getByText('102 kg')).toBeOnTheScreen();
	});

	test('keeps a formula when one of its fields is renamed', async () => {
		await openEditor('lifting');

		await pressButton('Sets');
		await enterText('Field name', 'Rounds');

		expect(screen.getByText('Rounds × Reps × Weight')).toBeOnTheScreen();
	});

	test('gives the cause of an error beside the save button', async () => {
		await openEditor('lifting');
		await pressButton(/^Reps/);
		await pressButton('More options');

		await enterText('Min', '600');
		await pressButton('Save topic');

		expect(
			screen.getByText('Check “Reps”. The minimum is above the maximum.'),
		).toBeOnTheScreen();
	});

	test('saves a one-tap entry', async () => {
		const getTopic = await openEditor('medication');

		await pressButton(/^More/);
		await pressControl('switch', 'One-tap entry');
		await enterText('Dose', '0.2 g');
		await pressButton('Save topic');

		expect(getTopic().oneTapValues).toEqual({ Dose: 200 });
	});

	test('saves the values on cards in the order of picking', async () => {
		const getTopic = await openEditor('running');

		await pressControl('checkbox', 'Pace');
		await pressControl('checkbox', 'Distance');
		await pressButton('Save topic');

		expect(getTopic().cardFieldIds).toEqual(['Pace', 'Distance']);
	});
});

describe('a new topic beside Espresso', () => {
	async function openGallery() {
		const { device } = await createTemplateDevice('espresso', []);
		await renderApp(device, '/topic/new');
		return () => [...device.state.topics.values()].at(-1);
	}

	test('is found by a word that is not in its template’s name', async () => {
		await openGallery();

		await enterText('Search templates', 'Electricity');

		expect(screen.getAllByRole('button', { name: /^(Meter|Water|Fuel)/ })).toHaveLength(1);
	});

	test('gets another colour than its template’s if that is taken', async () => {
		const getNewTopic = await openGallery();

		await pressButton(/^Coffee count/);
		await pressButton('Start logging');

		expect(getNewTopic()).toMatchObject({ name: 'Coffee count', color: 'rose' });
	});

	test('gets an icon that fits its name', async () => {
		const getNewTopic = await openGallery();
		await pressButton(/^Start from scratch/);

		await enterText('Topic name', 'Dog walks');
		await enterText('Field name', 'Distance');
		await pressButton('Create topic');

		expect(getNewTopic().icon).toBe('paw');
	});

	test('cannot take its name', async () => {
		await openGallery();
		await pressButton(/^Start from scratch/);

		await enterText('Topic name', 'espresso');
		await pressButton('Create topic');

		expect(screen.getByText('You already have a topic with this name.')).toBeOnTheScreen();
	});
});
