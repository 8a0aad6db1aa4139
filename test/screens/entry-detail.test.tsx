import { screen } from 'expo-router/testing-library';

import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { buildEntry, buildField, buildValues } from '@test/support/builders';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic({
		fields: [
			buildField({ name: 'Dose', unit: 'g' }),
			buildField({ name: 'Bean', type: 'text', shouldPrefill: true }),
		],
	});
});

async function renderEntry(overrides) {
	const entry = await device.addEntry(topic, { Dose: 18.2, Bean: 'Guji' }, overrides);
	await renderApp(device, `/entry/${entry.id}`);
	return entry;
}

test('shows each value once, then its rank among earlier ones', async () => {
	await device.addEntry(topic, { Dose: 17 }, { measuredAt: new Date(2027, 0, 7).getTime() });

	await renderEntry();

	expect(await screen.findByText('Highest so far')).toBeOnTheScreen();
	expect(screen.getAllByText('18.2 g')).toHaveLength(1);
});

test('numbers an entry without values within its day', async () => {
	const countedTopic = await device.addTopic({ name: 'Teas', fields: [] });
	await device.addEntry(countedTopic, {}, { measuredAt: new Date(2027, 0, 9, 7).getTime() });
	const entry = await device.addEntry(countedTopic, {});

	await renderApp(device, `/entry/${entry.id}`);

	expect(await screen.findByText('Entry 2 of the day')).toBeOnTheScreen();
});

test('shows the values over the photo as well as in the list after "View data"', async () => {
	await renderEntry({ photoFileName: 'photo.jpg' });
	expect(screen.getAllByText('18.2 g')).toHaveLength(1);

	await pressButton('View data');

	expect(screen.getAllByText('18.2 g')).toHaveLength(2);
});

test('opens with the values over the photo after "View data" in the Feed', async () => {
	await device.addEntry(topic, { Dose: 18.2 }, { photoFileName: 'photo.jpg' });
	await renderApp(device);

	await pressButton(/View data/);

	expect(screen.getByRole('button', { name: 'Hide data' })).toBeOnTheScreen();
});

test('changes only the note when only the note is edited', async () => {
	const { id, measuredAt } = await renderEntry({ rawText: '18 g' });
	device.adapters.clock.advanceDays(1);

	await pressButton('Edit');
	await enterText('Note', '18 g, sweet');
	await pressButton('Save changes');

	expect(screen).toHavePathname(`/entry/${id}`);
	expect(device.state.entries.get(id)).toMatchObject({
		rawText: '18 g, sweet',
		values: buildValues(topic, { Dose: 18.2, Bean: 'Guji' }),
		measuredAt,
	});
});

test('starts "Log again" with the kept values of that entry', async () => {
	await device.addEntry(topic, { Bean: 'Huila' });
	await renderEntry({ measuredAt: new Date(2026, 5, 1).getTime() });

	await pressButton('Log again');

	expect(screen.getByLabelText('Bean')).toHaveDisplayValue('Guji');
	expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
});

test('returns to the Feed in one step after a "Log again"', async () => {
	await device.addEntry(topic, { Dose: 18.2, Bean: 'Guji' });
	await renderApp(device);
	await pressButton('Dose');
	await pressButton('Log again');
	await pressButton('Save entry');

	await pressButton('Back');

	expect(screen).toHavePathname('/');
});

test('opens the photo over the entry after "View whole photo"', async () => {
	await renderEntry({ photoFileName: 'photo.jpg' });

	await pressButton('Entry options');
	await pressButton('View whole photo');

	expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
});

test.each([
	['confirmed', 0],
	['no-screen-lock', 0],
	['rejected', 1],
])('after a deletion whose confirmation is %s, has %i entries', async (result, expectedCount) => {
	device.adapters.confirm.result = result;
	await renderEntry();

	await pressButton('Entry options');
	await pressButton('Delete entry');
	await pressButton('Delete');

	expect(device.state.entries.size).toBe(expectedCount);
});

describe('a received entry', () => {
	let entry;

	beforeEach(async () => {
		const source = { authorName: 'Coach', topic };
		entry = buildEntry(
			topic,
			{ Dose: 18 },
			{ topicId: RECEIVED_TOPIC_ID, origin: 'nearby', source },
		);
		await device.putRows('entries', [entry]);
	});

	test('cannot be edited, even through a link', async () => {
		await renderApp(device, `/entry/${entry.id}/edit`);

		expect(screen).toHavePathname(`/entry/${entry.id}`);
		expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
	});

	test('can be removed', async () => {
		await renderApp(device, `/entry/${entry.id}`);

		await pressButton('Entry options');
		await pressButton('Remove from this phone');
		await pressButton('Remove');

		expect(device.state.entries.size).toBe(0);
	});

	test('offers a topic of the same shape', async () => {
		await renderApp(device, `/entry/${entry.id}`);

		await pressButton('Create a topic like this');

		expect(screen.getByLabelText('Topic name')).toHaveDisplayValue('Coffee');
	});
});
