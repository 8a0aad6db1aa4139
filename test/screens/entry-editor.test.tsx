import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBlankDraft } from '@/services/entry/draft-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildField, buildValues } from '@test/support/builders';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const FIELDS = [
	buildField({ name: 'Weight', unit: 'kg' }),
	buildField({ name: 'Time', type: 'duration' }),
	buildField({ name: 'Gym', type: 'text' }),
	buildField({ name: 'Belt', type: 'bool' }),
	buildField({ name: 'Started', type: 'date' }),
];

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic({ name: 'Lifting', fields: FIELDS });
});

function renderEditor() {
	return renderApp(device, `/entry/new?topicId=${topic.id}`);
}

async function saveEntry() {
	await pressButton('Save entry');
	return device.state.entryList.getNewest(1)[0];
}

describe('the note', () => {
	test('shows the source of a converted value on its chip', async () => {
		await renderEditor();

		await enterText('Note', '6 lb');

		expect(screen.getByRole('button', { name: 'Weight 6 lb → 2.722 kg' })).toBeOnTheScreen();
	});

	test('removes a value through its chip', async () => {
		await renderEditor();
		await enterText('Note', '60 kg');

		await pressButton('Weight 60 kg');
		await pressButton(/Remove value/);

		expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
	});

	test('takes keys from the digit row at the caret', async () => {
		await renderEditor();
		await enterText('Note', '6 kg');
		const input = screen.getByLabelText('Note');
		fireEvent(input, 'focus');
		fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });

		for (const name of ['.', '5'])
			fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');

		expect(input).toHaveDisplayValue('6.5 kg');
	});
});

describe('the form', () => {
	test('saves a value of each type', async () => {
		await renderEditor();

		await enterText('Weight', '-2.5');
		await enterText('Time', '43:10');
		await enterText('Gym', 'Garage');
		await pressControl('radio', 'Belt: No');
		await pressButton('Started: Add date');
		fireEvent(screen.getByLabelText('Started'), 'change', new Date(2026, 11, 1));

		expect((await saveEntry()).values).toEqual(
			buildValues(topic, {
				Weight: -2.5,
				Time: 2590,
				Gym: 'Garage',
				Belt: false,
				Started: '2026-12-01',
			}),
		);
	});

	test('shows the last value as a hint, and does not save it', async () => {
		await device.addEntry(topic, { Weight: 60 });
		device.adapters.clock.advanceDays(1);
		await renderEditor();
		await enterText('Note', 'Rest day');

		expect(screen.getByPlaceholderText('Last 60')).toBeOnTheScreen();
		expect((await saveEntry()).values).toEqual({});
	});

	test('shows the error of an unfinished value once its input loses focus', async () => {
		await renderEditor();
		fireEvent(screen.getByLabelText('Time'), 'focus');
		await enterText('Time', '45');

		fireEvent(screen.getByLabelText('Time'), 'blur');

		expect(screen.getByText('Add a unit, such as 45 min, or write 43:10.')).toBeOnTheScreen();
	});

	test('offers the earlier values of a text field', async () => {
		await device.addEntry(topic, { Gym: 'Garage' });
		await renderEditor();

		fireEvent(screen.getByLabelText('Gym'), 'focus');
		await pressButton('Garage');

		expect(screen.getByLabelText('Gym')).toHaveDisplayValue('Garage');
	});
});

describe('saving', () => {
	test.each([
		['Time', '45', 'Add a unit, such as 45 min, or write 43:10.'],
		['Note', ' ', 'Write a note, enter a value or add a photo.'],
	])('is blocked when %s is %p', async (label, text, expectedMessage) => {
		await renderEditor();
		await enterText(label, text);

		expect(await saveEntry()).toBeUndefined();
		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	test('makes one entry from a double tap', async () => {
		await renderEditor();
		await enterText('Note', '60 kg');
		const button = screen.getByRole('button', { name: 'Save entry' });

		fireEvent.press(button);
		fireEvent.press(button);
		await settleApp();

		expect(device.state.entryList.getAll()).toMatchObject([{ revision: 1 }]);
	});

	test('reports a failed write and keeps the note', async () => {
		await renderEditor();
		await enterText('Note', '60 kg');
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await saveEntry();

		expect(screen.getByText('Couldn’t save the entry')).toBeOnTheScreen();
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('60 kg');
	});
});

describe('drafts', () => {
	test('asks before closing, then deletes the draft', async () => {
		await renderEditor();
		await enterText('Note', '60 kg');

		await pressButton('Close');
		await pressButton('Discard');

		expect(screen).toHavePathname('/');
		expect(device.state.drafts.size).toBe(0);
	});

	test('starts over when a restored draft is discarded', async () => {
		await device.putRows('drafts', [
			{ ...createBlankDraft(device.services, topic), note: '60 kg' },
		]);
		await renderEditor();

		await pressButton('Start over');
		await pressButton('Discard');

		expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
		expect(device.state.drafts.size).toBe(0);
	});
});

describe('images', () => {
	const WEIGHT_LINE = {
		text: 'Weight 60 kg',
		frame: { left: 40, top: 400, width: 300, height: 40 },
	};

	function listFiles() {
		return [...device.adapters.fileSystem.files.values()];
	}

	test('stores a camera photo only in re-encoded form', async () => {
		await renderEditor();

		await pressButton('Photo');
		await pressButton('Take a photo');
		await pressButton('Take photo');
		await saveEntry();

		expect(listFiles()).toEqual([JPEG_BYTES]);
	});

	test('keeps the camera off a screen that opens over the editor', async () => {
		await renderEditor();
		await pressButton('Photo');
		await pressButton('Take a photo');

		act(() => router.push('/about'));
		await settleApp();

		expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
	});

	test('saves the values of a screenshot without the image or its text', async () => {
		device.adapters.textRecognizer.recognizeText.mockResolvedValue([WEIGHT_LINE]);
		await renderEditor();

		await pressButton('Read from screenshot');

		expect(await saveEntry()).toMatchObject({
			values: buildValues(topic, { Weight: 60 }),
			rawText: undefined,
		});
		expect(listFiles()).toEqual([]);
	});

	test('replaces the values of the first screenshot with those of the second', async () => {
		device.adapters.textRecognizer.recognizeText
			.mockResolvedValueOnce([WEIGHT_LINE])
			.mockResolvedValueOnce([{ ...WEIGHT_LINE, text: 'Time 43:10' }]);
		await renderEditor();

		await pressButton('Read from screenshot');
		await pressButton('Read from screenshot');

		expect((await saveEntry()).values).toEqual(buildValues(topic, { Time: 2590 }));
	});

	test('ignores the result of a cancelled reading', async () => {
		device.adapters.textRecognizer.recognizeText = () =>
			new Promise((resolve) => setTimeout(resolve, 5000, [WEIGHT_LINE]));
		await renderEditor();
		await enterText('Note', 'Rest day');
		await pressButton('Read from screenshot');

		await pressButton('Cancel');
		await settleApp(5000);

		expect((await saveEntry()).values).toEqual({});
	});

	test('keeps a screenshot that the user attaches', async () => {
		device.adapters.textRecognizer.recognizeText.mockResolvedValue([WEIGHT_LINE]);
		await renderEditor();

		await pressButton('Read from screenshot');
		await pressButton('Attach as photo');
		await saveEntry();

		expect(listFiles()).toEqual([JPEG_BYTES]);
	});

	test.each([
		['No values found', () => Promise.resolve([])],
		['Couldn’t read that image', () => Promise.reject(new Error('not an image'))],
	])('reports %p and deletes the image', async (expectedTitle, recognizeText) => {
		device.adapters.textRecognizer.recognizeText = recognizeText;
		await renderEditor();

		await pressButton('Read from screenshot');

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		expect(listFiles()).toEqual([]);
	});

	test('leads to the system settings when photo access is denied', async () => {
		device.adapters.images.pickStatus = 'permission-denied';
		await renderEditor();

		await pressButton('Read from screenshot');
		await pressButton('Open Settings');

		expect(device.adapters.system.openSettings).toHaveBeenCalledTimes(1);
	});
});
