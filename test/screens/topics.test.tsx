import { act, fireEvent, screen } from 'expo-router/testing-library';

import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { DAY_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildEntry, buildField, buildTopic, getFieldId } from '@test/support/builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

/** Creates a Coffee topic with one entry a day, the last of them today. */
async function createCoffeeDevice(doses = []) {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	for (const [index, Dose] of doses.entries()) {
		const measuredAt = TEST_START_TIME - (doses.length - 1 - index) * DAY_MS;
		await device.addEntry(topic, { Dose }, { measuredAt });
	}
	return { device, topic };
}

function getOnlyTopic(device) {
	expect(device.state.topics.size).toBe(1);
	return [...device.state.topics.values()][0];
}

function buildDoseAlert(topic, value, overrides) {
	return {
		id: `alert-${value}`,
		kind: 'alert',
		topicId: topic.id,
		fieldId: getFieldId(topic, 'Dose'),
		threshold: { operator: '>', value },
		windowDays: 30,
		enabled: true,
		createdAt: TEST_START_TIME,
		updatedAt: TEST_START_TIME,
		...overrides,
	};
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

	test('explains that the type and unit are fixed once there are entries', async () => {
		await openEditor([18]);

		expandField('Dose');

		expect(screen.getByText(/the type and unit are fixed/)).toBeOnTheScreen();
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

describe('the topic screen', () => {
	test('shows the average', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('18 g')).toBeOnTheScreen();
	});

	test('shows the fitted change over the days with values', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('↑ +4 g')).toBeOnTheScreen();
		expect(screen.getByText('in 3 days')).toBeOnTheScreen();
	});

	test('summarises the values and the enabled alerts for screen readers', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);
		await device.putRows('helpers', [
			buildDoseAlert(topic, 21),
			buildDoseAlert(topic, 22, { enabled: false }),
		]);

		await renderApp(device, `/topic/${topic.id}`);

		expect(
			screen.getByLabelText(
				/Dose: lowest 15 g, highest 20 g, latest 19 g\. Alert above 21 g\.$/,
			),
		).toBeOnTheScreen();
	});

	test('says that a field has no values instead of showing zero', async () => {
		const { device, topic } = await createCoffeeDevice([18]);
		await renderApp(device, `/topic/${topic.id}`);

		await pressControl('radio', 'Yield');

		expect(screen.getByText('No values yet')).toBeOnTheScreen();
	});

	test('lists the entries of a topic with nothing to chart', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic({
			fields: [buildField({ name: 'Bean', type: 'text' })],
		});
		await device.addEntry(topic, { Bean: 'Kenya' });

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('Nothing to chart')).toBeOnTheScreen();
		expect(screen.getByText('Kenya')).toBeOnTheScreen();
	});
});

describe('during the background load', () => {
	/** Entries measured up to `newestUnloadedTimestamp` may be missing. */
	async function createLoadingDevice(newestUnloadedTimestamp = TEST_START_TIME - DAY_MS) {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);
		device.services.journal.store.setState({ isFullyLoaded: false, newestUnloadedTimestamp });
		return { device, topic };
	}

	test('a topic card shows its last value', async () => {
		const { device } = await createLoadingDevice();

		await renderApp(device, '/topics');

		expect(screen.getByText('19 g')).toBeOnTheScreen();
	});

	test('a topic card shows no value while a newer entry may be unloaded', async () => {
		const { device } = await createLoadingDevice(TEST_START_TIME + 1);

		await renderApp(device, '/topics');

		expect(screen.getByRole('button', { name: /^Coffee/ })).not.toHaveTextContent(/19/);
	});

	test('the topic screen offers New entry', async () => {
		const { device, topic } = await createLoadingDevice();

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
	});

	test('the chart shows no average of the loaded entries alone', async () => {
		const { device, topic } = await createLoadingDevice();

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('Loading your entries…')).toBeOnTheScreen();
		expect(screen.queryByText(/^Average/)).toBeNull();
	});

	test('the editor of a topic with entries opens', async () => {
		const { device, topic } = await createLoadingDevice();

		await renderApp(device, `/topic/${topic.id}/edit`);

		expect(screen.getByRole('button', { name: 'Save topic' })).toBeOnTheScreen();
	});
});
