import { act, fireEvent, screen } from 'expo-router/testing-library';

import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { buildEntry, buildField, buildTopic } from '@test/support/builders';
import { buildDoseAlert, createCoffeeDevice } from '@test/support/coffee-topic';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

function getOnlyTopic(device) {
	expect(device.state.topics.size).toBe(1);
	return [...device.state.topics.values()][0];
}

describe('a new topic', () => {
	test('stores the typed field and opens its first entry', async () => {
		const device = await createTestDevice();
		await renderApp(device, '/topic/new');

		await pressButton(/^Start from scratch/);
		await enterText('Topic name', 'Kettle');
		await enterText('Field name', 'Water');
		await enterText('Unit', '°C');
		await pressButton('More options');
		await enterText('Max', '100');
		await pressButton('Create topic');

		expect(getOnlyTopic(device)).toMatchObject({
			name: 'Kettle',
			defaultVisibility: 'private',
			fields: [{ name: 'Water', type: 'number', unit: '°C', max: 100 }],
		});
		expect(screen).toHavePathname('/entry/new');
	});

	test('copies the shape of a received entry under new field ids', async () => {
		const device = await createTestDevice();
		const sourceTopic = buildTopic({ fields: [buildField({ id: 'sent', name: 'Dose' })] });
		const entry = buildEntry(
			sourceTopic,
			{ Dose: 18 },
			{
				topicId: RECEIVED_TOPIC_ID,
				origin: 'nearby',
				source: { authorName: 'Coach', topic: sourceTopic },
			},
		);
		await device.putRows('entries', [entry]);
		await renderApp(device, `/topic/new?sourceEntryId=${entry.id}`);

		await pressButton('Create topic');

		expect(getOnlyTopic(device).fields).toMatchObject([
			{ id: expect.not.stringMatching('sent'), name: 'Dose' },
		]);
	});
});

describe('the editor', () => {
	async function openEditor(doses) {
		const { device, topic } = await createCoffeeDevice(doses);
		await renderApp(device, `/topic/${topic.id}/edit`);
		return { device, topic };
	}

	/** A later row, for the headline, can show the same name. */
	function expandField(name) {
		fireEvent.press(screen.getAllByRole('button', { name })[0]);
	}

	test('does not save two fields with one name', async () => {
		const { device, topic } = await openEditor();

		expandField('Yield');
		await enterText('Field name', 'dose');
		await pressButton('Save topic');

		expect(screen.getAllByText('Another field has this name.')).toHaveLength(2);
		expect(getOnlyTopic(device)).toEqual(topic);
	});

	test('explains that the type is fixed once there are entries', async () => {
		await openEditor([18]);

		expandField('Dose');

		expect(screen.getByText(/the type is fixed/)).toBeOnTheScreen();
		expect(screen.queryByLabelText('Unit')).toBeNull();
	});

	test('keeps a new field optional once there are entries', async () => {
		await openEditor([18]);

		await pressButton('Add field');
		await pressButton('More options');

		expect(screen.getByRole('switch', { name: 'Required' })).toBeDisabled();
	});

	test('hides a field that has values', async () => {
		const { device } = await openEditor([18]);

		expandField('Dose');
		await pressControl('switch', 'Hide field');
		await pressButton('Save topic');

		expect(getOnlyTopic(device).fields[0].isHidden).toBe(true);
	});

	test('reorders fields with labelled buttons', async () => {
		const { device } = await openEditor();

		await pressButton('Reorder');
		await pressButton('Move Time up');
		await pressButton('Save topic');

		expect(getOnlyTopic(device).fields.map(({ name }) => name)).toEqual([
			'Dose',
			'Time',
			'Yield',
		]);
	});

	test('asks before a changed unit removes an alert', async () => {
		const { device, topic } = await openEditor();
		await act(() => device.putRows('helpers', [buildDoseAlert(topic, 20)]));

		expandField('Dose');
		await enterText('Unit', 'oz');
		await pressButton('Save topic');

		expect(screen.getByText('Remove 1 helper too?')).toBeOnTheScreen();
	});

	test('asks before discarding changes', async () => {
		await openEditor();

		await enterText('Topic name', 'Tea');
		await pressButton('Close');

		expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
	});
});

describe('deleting a topic', () => {
	test('names the entry count', async () => {
		const { device } = await createCoffeeDevice([17, 18]);
		await renderApp(device, '/topics');

		fireEvent(screen.getByRole('button', { name: /^Coffee/ }), 'longPress');
		await pressButton('Delete topic');

		expect(screen.getByText(/This erases its 2 entries/)).toBeOnTheScreen();
	});

	test('closes an edited topic without a second question', async () => {
		const { device, topic } = await createCoffeeDevice([18]);
		await renderApp(device, `/topic/${topic.id}/edit`);

		await enterText('Topic name', 'Tea');
		await pressButton('Delete topic');
		await pressButton('Delete');

		expect(device.state.topics.size).toBe(0);
		expect(screen).toHavePathname('/');
	});

	test('keeps the topic if the owner is not confirmed', async () => {
		const { device, topic } = await createCoffeeDevice([18]);
		device.adapters.confirm.result = 'rejected';
		await renderApp(device, `/topic/${topic.id}`);

		await pressButton('Topic actions');
		await pressButton('Delete topic');
		await pressButton('Delete');

		expect(getOnlyTopic(device)).toEqual(topic);
	});
});
