import { screen } from 'expo-router/testing-library';

import { buildGrant } from '@test/support/builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

let device;
let topic;
let coach;

beforeEach(async () => {
	jest.useRealTimers();
	device = await createTestDevice();
	topic = await device.addTopic({ defaultVisibility: 'public' });
	coach = await addAbsentPeer(device, 'Coach');
});

function addSharedEntry() {
	const grants = [buildGrant(topic, coach.person)];
	return device.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants });
}

async function previewForCoach() {
	await pressControl('checkbox', /Coach/);
	await pressButton('Preview');
}

function getGrants() {
	return device.state.entryList.getAll()[0].grants;
}

describe('the editor', () => {
	test('a public default picks no recipient', async () => {
		await renderApp(device, `/entry/new?topicId=${topic.id}`);

		await enterText(/^Dose/, '18');
		await pressButton('Save entry');

		expect(getGrants()).toEqual([]);
	});

	test('a note written after the preview is not granted', async () => {
		await renderApp(device, `/entry/new?topicId=${topic.id}`);
		await enterText(/^Dose/, '18');
		await pressButton(/Choose who gets it/);
		await previewForCoach();
		await pressButton('Send when I save');

		await enterText('Note', 'Never previewed');
		await pressButton('Save entry');

		expect(getGrants()).toMatchObject([{ destination: coach.person, includesNote: false }]);
	});

	test('says who receives the update', async () => {
		await renderApp(device, `/entry/${(await addSharedEntry()).id}/edit`);

		await enterText(/^Dose/, '19');

		expect(screen.getByText('Saving sends the update to Coach.')).toBeOnTheScreen();
	});

	test('says that sent copies remain on going back to Only me', async () => {
		await renderApp(device, `/entry/${(await addSharedEntry()).id}/edit`);

		await pressControl('radio', 'Only me');

		expect(screen.getByText(/Copies already sent remain/)).toBeOnTheScreen();
	});
});

describe('Entry detail', () => {
	test('switching the note off leaves it out of the grant', async () => {
		const { id } = await device.addEntry(
			topic,
			{ Dose: 18 },
			{ visibility: 'public', rawText: 'Sweet' },
		);
		await renderApp(device, `/entry/${id}`);
		await pressButton('Share');
		await previewForCoach();

		await pressControl('switch', 'Include the note');
		await pressButton('Send');

		expect(getGrants()).toMatchObject([{ includesNote: false }]);
	});

	test('a tap on the disabled Share button leads to the recipients by way of Public', async () => {
		const { id } = await device.addEntry(topic, { Dose: 18 }, { visibility: 'private' });
		await renderApp(device, `/entry/${id}`);

		await pressButton('Why sharing is off');
		await pressButton('Make it Public');

		expect(device.state.entries.get(id)).toMatchObject({ visibility: 'public', grants: [] });
		expect(screen.getByRole('checkbox', { name: /Coach/ })).toBeOnTheScreen();
	});

	test('going back to Only me cancels queued sends', async () => {
		await renderApp(device, `/entry/${(await addSharedEntry()).id}`);

		await pressControl('radio', 'Only me');
		await pressButton('Make it Only me');

		expect(device.state.outbox.size).toBe(0);
	});

	test('cancels a queued send to one person', async () => {
		await renderApp(device, `/entry/${(await addSharedEntry()).id}`);

		await pressButton('Cancel sending to Coach');
		await pressButton('Don’t send');

		expect(getGrants()).toEqual([]);
	});

	test('shows the reason for a refusal until the user sends again', async () => {
		const { id } = await addSharedEntry();
		const [item] = device.state.outbox.values();
		await device.putRows('outbox', [
			{ ...item, failure: { code: 'refused', reason: 'Storage is full.' } },
		]);
		await renderApp(device, `/entry/${id}`);
		expect(screen.getByText('Not sent: Storage is full.')).toBeOnTheScreen();

		await pressButton('Send again to Coach');

		expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
	});
});
