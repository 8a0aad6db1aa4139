import { screen } from 'expo-router/testing-library';

import { setEntryVisibility } from '@/services/sharing/sharing-service';
import { buildGrant, getFieldId } from '@test/support/builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { addAbsentPeer, deliverQueuedItems } from '@test/support/sharing';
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

function addSharedEntry(content, grantOverrides) {
	const grants = [buildGrant(topic, coach.person, grantOverrides)];
	return device.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants, ...content });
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

	describe('with a value in a field that was added after sharing', () => {
		beforeEach(async () => {
			const { id } = await addSharedEntry({}, { fieldIds: [getFieldId(topic, 'Dose')] });
			await renderApp(device, `/entry/${id}/edit`);
			await enterText(/^Yield/, '40');
		});

		test('says that the value stays behind', () => {
			expect(screen.getByText(/^Coach won’t get Yield/)).toBeOnTheScreen();
		});

		test('grants the field after a preview', async () => {
			await pressButton('Preview and include');
			await pressButton('Send when I save');
			await pressButton(/^Save/);

			expect(getGrants()[0].fieldIds).toContain(getFieldId(topic, 'Yield'));
		});
	});

	test.each([
		['Send when I save', true],
		['Go back', false],
	])('"%s" in the preview of a replaced photo grants it: %s', async (buttonName, isGranted) => {
		const { id } = await addSharedEntry({ photoFileName: 'cup.jpg' });
		await renderApp(device, `/entry/${id}/edit`);
		for (const name of ['Photo', 'Take a photo', 'Take photo']) await pressButton(name);

		await pressButton(buttonName);
		await pressButton(/^Save/);

		expect(getGrants()[0].includesPhoto).toBe(isGranted);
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

	test('says who loses a note that is switched off', async () => {
		const { id } = await addSharedEntry({ rawText: 'Sweet' });
		await deliverQueuedItems(device);
		await renderApp(device, `/entry/${id}`);
		await pressButton('Share');
		await previewForCoach();

		await pressControl('switch', 'Include the note');

		expect(screen.getByText('Sending removes it for Coach.')).toBeOnTheScreen();
	});

	test('"Share with" tells two phones of one name apart', async () => {
		device.adapters.clock.advanceDays(1);
		await addAbsentPeer(device, 'Coach');
		await renderApp(device, `/entry/${(await addSharedEntry()).id}`);

		await pressButton('Share');

		expect(screen.getByText('Nearby · Seen yesterday')).toBeOnTheScreen();
	});

	test('Delete says that copies remain of an entry that is Only me again', async () => {
		const { id } = await addSharedEntry();
		await deliverQueuedItems(device);
		await setEntryVisibility(device.services, id, 'private');
		await renderApp(device, `/entry/${id}`);

		await pressButton('Entry options');
		await pressButton(/^Delete/);

		expect(screen.getByText(/Copies already sent remain/)).toBeOnTheScreen();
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
