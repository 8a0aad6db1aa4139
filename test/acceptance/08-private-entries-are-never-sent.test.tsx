import { screen } from 'expo-router/testing-library';

import { createPairedDevices } from '@test/support/nearby';
import { pressButton, pressControl, renderApp } from '@test/support/render-app';

async function renderPrivateEntry() {
	const { barista, coach } = await createPairedDevices();
	const topic = await barista.addTopic();
	const entry = await barista.addEntry(topic, { Dose: 18, Yield: 40, Time: 27 });
	await renderApp(barista, `/entry/${entry.id}`);
	return { coach, entry };
}

test('Share is disabled on a private entry, with the reason', async () => {
	const { coach } = await renderPrivateEntry();

	expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
	expect(screen.getByText(/Make it Public to share it/)).toBeOnTheScreen();
	expect(coach.state.entries.size).toBe(0);
});

test('switching to Public sends nothing until the user picks someone', async () => {
	const { coach } = await renderPrivateEntry();

	await pressControl('radio', 'Public');

	expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
	expect(coach.state.entries.size).toBe(0);
});

test('the peer receives the entry after it is made Public and sent', async () => {
	const { coach, entry } = await renderPrivateEntry();

	await pressControl('radio', 'Public');
	await pressButton('Share');
	await pressControl('checkbox', /Coach/);
	await pressButton('Preview');
	await pressButton('Send');

	expect(await screen.findByText(/^Delivered/)).toBeOnTheScreen();
	expect(coach.state.entryList.getAll()).toMatchObject([
		{ origin: 'nearby', values: entry.values, source: { authorName: 'Home barista' } },
	]);
});
