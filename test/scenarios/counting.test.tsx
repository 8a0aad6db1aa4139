import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { UNDO_TIMEOUT_MS } from '@/services/entry/one-tap-service';
import {
	enterText,
	getButton,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';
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

describe('one tap', () => {
	const ADD_WATER = 'Add 250 ml to Water';

	async function openFeed(templateKey, rows) {
		const { device, topic } = await createTemplateDevice(templateKey, rows);
		await renderApp(device);
		return { device, topic };
	}

	test('two quick coffees count as 2 at once', async () => {
		await openFeed('coffee-count');
		const tile = getButton('Add 1 to Coffee count');

		fireEvent.press(tile);
		fireEvent.press(tile);
		await settleApp();

		expect(tile).toHaveAccessibilityValue({ text: '2, So far today' });
	});

	test('Undo cancels only the last tap, without a question', async () => {
		const { device } = await openFeed('water');
		await pressButton(ADD_WATER);
		await pressButton(ADD_WATER);

		await pressButton('Undo');
		await settleApp(UNDO_TIMEOUT_MS);

		expect(getButton(ADD_WATER)).toHaveAccessibilityValue({ text: '250 ml, So far today' });
		expect(device.state.entries.size).toBe(1);
	});

	test('Undo is offered for five seconds', async () => {
		await openFeed('water');

		fireEvent.press(getButton(ADD_WATER));
		await settleApp(4999);
		expect(screen.getByText('Added 250 ml to Water')).toBeOnTheScreen();

		await settleApp(1);
		expect(screen.queryByText('Undo')).toBeNull();
	});

	test('another screen counts a tap straight away', async () => {
		await openFeed('water');
		await pressButton(ADD_WATER);

		await pressControl('tab', 'Topics');

		expect(getButton('Water')).toHaveTextContent(/250 ml.*So far today.*1 entry/);
	});

	test('an alert shows only once Undo has passed', async () => {
		const { device, topic } = await openFeed('water');
		const alert = {
			id: 'alert',
			kind: 'alert',
			topicId: topic.id,
			fieldId: 'Amount',
			threshold: { operator: '>', value: 200 },
			enabled: true,
		};
		await act(() => device.putRows('helpers', [alert]));

		await pressButton(ADD_WATER);
		expect(screen.queryByText('Alert')).toBeNull();

		await settleApp(UNDO_TIMEOUT_MS);
		expect(await screen.findByText(/^Amount is 250 ml/)).toBeOnTheScreen();
	});

	test('each day’s taps fold into one row, and a written entry keeps its card', async () => {
		await openFeed('water', [
			['2027-01-08T20:00', { Amount: 200 }],
			['2027-01-09T07:00', { Amount: 250 }],
			['2027-01-09T08:00', { Amount: 330 }, { rawText: 'A can at the station' }],
		]);

		await pressButton(ADD_WATER);

		expect(getButton('2 entries')).toHaveTextContent(/500 ml/);
		expect(getButton('A can at the station')).toHaveTextContent(/330 ml/);
		expect(getButton('1 entry')).toHaveTextContent(/200 ml/);
	});

	test('a folded row opens an entry that could still be undone', async () => {
		await openFeed('water');
		await pressButton(ADD_WATER);

		await pressButton('1 entry');
		await pressButton(/^0?9:41/);

		expect(screen.getByRole('heading', { name: 'This morning' })).toBeOnTheScreen();
	});
});
