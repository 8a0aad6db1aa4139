import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { getSummaryNote, getSummaryValues } from './entry-summary';
import { createRunningTemplate } from './templates/body-templates';
import { createEspressoTemplate } from './templates/food-templates';

const ESPRESSO = createEspressoTemplate(TEST_LOCALE_SETTINGS);
const RUNNING = createRunningTemplate(TEST_LOCALE_SETTINGS);
const ESPRESSO_VALUES = { Dose: 18, Yield: 40, Time: 27, Grind: 13 };

function listSummaryNames(topic, values) {
	return getSummaryValues(topic, values).map(({ column }) => column.name);
}

describe('getSummaryValues', () => {
	test('prefers a value that is calculated from the headline', () => {
		const values = { Distance: 8.2, Time: 2590, 'Heart rate': 152 };

		expect(listSummaryNames(RUNNING, values)).toEqual(['Distance', 'Time', 'Pace']);
	});

	test('ranks any other calculated value after the stored ones', () => {
		expect(listSummaryNames(ESPRESSO, ESPRESSO_VALUES)).toEqual(['Dose', 'Yield', 'Time']);
	});
});

describe('getSummaryNote', () => {
	test.each([
		['18.0 g in, 40 g out in 27 s', undefined],
		['18 g in, 40 g out in 27 s. Sweet. More crema.', 'Sweet. More crema.'],
		['18 40 27\nSweet', 'Sweet'],
	])('removes the list of values from %p', (note, expectedNote) => {
		expect(getSummaryNote(ESPRESSO, ESPRESSO_VALUES, note)).toBe(expectedNote);
	});

	test.each(['18 g in, very sour', '27 s?', '18 g in 😍', 'temp 93'])(
		'keeps all of %p',
		(note) => {
			expect(getSummaryNote(ESPRESSO, ESPRESSO_VALUES, note)).toBe(note);
		},
	);

	test('keeps the numbers in the note of an entry without values', () => {
		expect(getSummaryNote(ESPRESSO, {}, '18 40')).toBe('18 40');
	});
});

describe('the values that the user picked for cards', () => {
	const topic = { ...ESPRESSO, cardFieldIds: ['Ratio', 'Grind'] };

	test('come in the order of picking', () => {
		expect(listSummaryNames(topic, ESPRESSO_VALUES)).toEqual(['Ratio', 'Grind']);
	});

	test('give way to other values, but not to the name, in an entry that has none of them', () => {
		expect(listSummaryNames(topic, { Time: 27, Bean: 'Guji' })).toEqual(['Time']);
	});
});
