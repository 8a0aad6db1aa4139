import { screen } from 'expo-router/testing-library';

import { importFile } from '@test/support/import-file';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { buildNamedField, buildWorkbook } from '@test/support/spreadsheets';
import { createTestDevice } from '@test/support/test-device';

const CSV_TEXT = 'Date,Dose (g),Yield (g)\n03/04/2025,18,38\n05/04/2025,19,39';

async function openFile(content = CSV_TEXT, topicOverrides = {}) {
	const device = await createTestDevice();
	const topic = await device.addTopic(topicOverrides);
	device.adapters.documentPicker.nextDocument = { name: 'shots.csv', content };
	await renderApp(device, `/import?topicId=${topic.id}`);
	await pressButton('Choose a file');
	return device;
}

/** Opens `content` on a phone that has only what `earlierContent` imported. */
async function openNextFile(content, earlierContent = undefined) {
	const device = await createTestDevice();
	if (earlierContent) await importFile(device, earlierContent);
	device.adapters.documentPicker.nextDocument = { name: 'log.csv', content };
	await renderApp(device, '/import');
	await pressButton('Choose a file');
	await screen.findByText(/^Step \d/);
	return device;
}

async function pressButtons(...names) {
	for (const name of names) await pressButton(name);
}

test('explains why a file cannot be imported', async () => {
	await openFile('%PDF-1.7');

	expect(screen.getByText('This isn’t a CSV or XLSX file')).toBeOnTheScreen();
});

test('starts at the columns if there is no topic or sheet to choose', async () => {
	await openNextFile(CSV_TEXT);

	expect(screen.getByText('Match the columns')).toBeOnTheScreen();
});

test('applies the chosen date order to the whole column', async () => {
	const device = await openFile();

	await pressButton('Continue');
	await pressControl('radio', /Mar/);
	await pressButtons('Preview rows', 'Import 2 rows');

	expect(device.state.entryList.getAll().map(({ measuredAt }) => measuredAt)).toEqual([
		Date.parse('2025-05-04T12:00'),
		Date.parse('2025-03-04T12:00'),
	]);
});

test('previews the chosen sheet of a workbook', async () => {
	await openFile(buildWorkbook({ January: [['Dose'], [17]], February: [['Dose'], [18], [19]] }));

	await pressButton(/^Sheet/);
	await pressControl('radio', /January/);
	await pressButtons('Continue', 'Preview rows');

	expect(screen.getByText('17 g')).toBeOnTheScreen();
});

test('previews only the first 20 rows', async () => {
	await openFile(`Dose${'\n18'.repeat(25)}`);

	await pressButtons('Continue', 'Preview rows');

	expect(screen.getAllByText('18 g')).toHaveLength(20);
});

test('blocks the preview while a required field has no column', async () => {
	await openFile(CSV_TEXT, {
		fields: [buildNamedField('Dose'), buildNamedField('Grind', { required: true })],
	});

	await pressButton('Continue');

	expect(screen.getByText('Grind is required. Choose a column for it.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Preview rows' })).toBeDisabled();
});

test('creates a topic with an edited unit and converts to it', async () => {
	const device = await openFile('Date,Dose (g)\n2025-01-31,18');

	await pressControl('radio', /New topic/);
	await pressButtons('Continue', /^Dose/);
	await enterText('Unit', 'kg');
	await pressButtons('Done', 'Preview rows', 'Import 1 row');

	const [entry] = device.state.entryList.getAll();
	expect(device.state.topics.get(entry.topicId)).toMatchObject({
		name: 'Shots',
		fields: [{ name: 'Dose', unit: 'kg' }],
	});
	expect(Object.values(entry.values)).toEqual([0.018]);
});

test('returns to the preview after a failed write', async () => {
	const device = await openFile();
	device.adapters.keyValueStorage.shouldFailWrite = () => true;

	await pressButtons('Continue', 'Preview rows', 'Import 2 rows');

	expect(screen.getByText('Couldn’t import your rows')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
});

test.each([
	['confirmed', 0],
	['rejected', 2],
])('an undo that is %s leaves %i entries', async (confirmResult, expectedCount) => {
	const device = await openFile();
	await pressButtons('Continue', 'Preview rows', 'Import 2 rows');
	device.adapters.confirm.result = confirmResult;

	await pressButtons('Undo import', 'Undo');

	expect(device.state.entries.size).toBe(expectedCount);
});

test('adds the new rows of a later export in two taps', async () => {
	const device = await openNextFile(`${CSV_TEXT}\n06/04/2025,20,40`, CSV_TEXT);

	await pressButtons('Continue', 'Import 1 row');

	expect([device.state.topics.size, device.state.entries.size]).toEqual([1, 3]);
});

test('warns of other values at the same time, and can leave those rows out', async () => {
	await openNextFile(`${CSV_TEXT.replace('18', '17')}\n06/04/2025,20,40`, CSV_TEXT);
	await pressButton('Continue');

	await pressControl('switch', 'Leave out 1 row');

	expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeOnTheScreen();
});

test('previews a number without the separator that the file has', async () => {
	await openNextFile('Date,Steps\n2026-01-13,"1,025"');

	await pressButton('Preview rows');

	expect(await screen.findByText('1025')).toBeOnTheScreen();
});

test('applies the chosen year to dates that have none', async () => {
	const device = await openNextFile('Date,Weight\n2 Jan,80');

	await pressButton(/Which year/);
	await pressControl('radio', '2024');
	await pressButtons('Preview rows', 'Import 1 row');

	expect(device.state.entryList.getAll()).toMatchObject([
		{ measuredAt: Date.parse('2024-01-02T12:00') },
	]);
});

test('makes a topic of each name that is switched on', async () => {
	const device = await openNextFile(
		'Date,Metric,Value\n2026-01-13,Mass,72\n2026-01-13,Steps,8412\n2026-01-13,Pulse,58',
	);
	await pressButton('Continue');

	await pressControl('switch', 'Steps');
	await pressButton(/^Mass/);
	await enterText('Topic name', 'Weight');
	await pressButtons('Done', 'Preview rows', 'Import 2 rows');

	expect([...device.state.topics.values()].map(({ name }) => name)).toEqual(['Weight', 'Pulse']);
});

test('lets the user pick among more than 50 columns', async () => {
	const numbers = Array.from({ length: 52 }, (_, index) => index + 1);
	await openNextFile(`Date,${numbers.map((number) => `Probe ${number}`)}\n2026-01-13,${numbers}`);
	expect(screen.getByText(/has 52 columns of values, and a topic holds 50/)).toBeOnTheScreen();

	await pressButton('Switch all off');
	await pressControl('switch', 'Import Probe 52');

	expect(screen.getByText('1 of 52 switched on')).toBeOnTheScreen();
});
