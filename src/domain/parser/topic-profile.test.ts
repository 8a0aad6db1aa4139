import {
	buildFields,
	getTemplateFields,
	parseText,
	parseWithHistory,
} from '@test/support/parser-topics';

import { buildTopicProfile, PROFILE_ENTRY_COUNT } from './topic-profile';

const espressoFields = getTemplateFields('espresso');
const liftingFields = getTemplateFields('lifting');

function buildEntries(fieldId, values) {
	return values.map((value) => ({ values: { [fieldId]: value } }));
}

describe('numbers', () => {
	test('the usual ranges choose between fields of one unit', () => {
		const fields = buildFields({ flour: { unit: 'g' }, salt: { unit: 'g' } });
		const entries = [500, 520, 480, 500].map((flour) => ({
			values: { flour, salt: flour / 50 },
		}));

		expect(parseWithHistory('11 g', fields, entries).values).toEqual({ salt: 11 });
	});

	test('the usual range gives a bare duration its unit', () => {
		const fields = buildFields({ time: { type: 'duration' } });
		const entries = buildEntries('time', [1800, 2400, 3000]);

		expect(parseWithHistory('time 45', fields, entries).values).toEqual({ time: 2700 });
	});

	test('one answered question teaches the word beside the value', () => {
		const entries = [
			{
				rawText: '18 in 38 out 30s, on 9',
				values: { Dose: 18, Yield: 38, Time: 30, Grind: 9 },
			},
		];

		expect(
			parseWithHistory('18 in 36 out 27s, on 8', espressoFields, entries).values.Grind,
		).toBe(8);
	});

	test('an unusual value still fills the only field of its unit', () => {
		const entries = buildEntries('Weight', Array(40).fill(100));

		expect(parseWithHistory('curls 12kg 3x12', liftingFields, entries).values.Weight).toBe(12);
	});

	test('a small integer fills no field by its magnitude alone', () => {
		const entries = buildEntries('Rating', Array(40).fill(9));

		expect(parseWithHistory('18 in, on 9', espressoFields, entries).values).toEqual({
			Dose: 18,
		});
	});

	test.each([
		['18:40 in 29s', { Dose: 18, Yield: 40, Time: 29 }],
		['18:40 17g 36g 29s', { Dose: 17, Yield: 36, Time: 29 }],
	])('the usual ranges tell a pair from a time of day in "%s"', (text, expected) => {
		expect(parseText(text, espressoFields).values).toEqual(expected);
	});

	test('an outlier does not widen the usual range', () => {
		const entries = buildEntries('Dose', [1, ...Array(48).fill(18), 50]);

		expect(
			buildTopicProfile(espressoFields, entries).fieldProfiles.get('Dose').usualRange,
		).toEqual([18, 18]);
	});

	test('only the newest entries count', () => {
		const entries = buildEntries('Dose', [
			...Array(PROFILE_ENTRY_COUNT).fill(18),
			...Array(500).fill(9),
		]);

		expect(
			buildTopicProfile(espressoFields, entries).fieldProfiles.get('Dose').usualRange,
		).toEqual([18, 18]);
	});
});

describe('names', () => {
	const entries = buildEntries('Exercise', [
		'Bench press',
		'Front squat',
		'Pull-up',
		'Suitcase carry',
		'Farmer carry',
	]);

	test.each([
		['in another case', 'BENCH PRESS 3x8', 'Bench press'],
		['in the plural', 'pull ups 3x8', 'Pull-up'],
		['by one of its words', 'suitcase 3x8', 'Suitcase carry'],
	])('finds an earlier name %s', (_form, text, expected) => {
		expect(parseWithHistory(text, liftingFields, entries).values.Exercise).toBe(expected);
	});

	test('does not add a modifier that the note lacks', () => {
		expect(parseWithHistory('squat 3x8', liftingFields, entries).values.Exercise).toBe('squat');
	});

	test('keeps a variant of a lift apart from the earlier plain name', () => {
		const history = [{ values: { Exercise: 'Squat' } }];

		const { values } = parseWithHistory('zercher squat 3x8', liftingFields, history);

		expect(values.Exercise).toBe('zercher squat');
	});

	test('asks about a word that two earlier names share', () => {
		const { questions } = parseWithHistory('carry 3x8', liftingFields, entries);

		expect(questions[0].options.map(({ value }) => value)).toEqual([
			'Suitcase carry',
			'Farmer carry',
		]);
	});

	test("knows a template's common names in the first entry", () => {
		expect(parseText('squat 5x5 80kg', liftingFields).values).toEqual({
			Exercise: 'squat',
			Sets: 5,
			Reps: 5,
			Weight: 80,
		});
	});

	test.each(['suitcase squat', 'yoke'])('asks about the new name "%s"', (name) => {
		const { values, questions } = parseText(`${name} 3x5 60kg`, liftingFields);

		expect(values.Exercise).toBeUndefined();
		expect(questions).toMatchObject([
			{ text: name, options: [{ fieldId: 'Exercise', value: name }] },
		]);
	});

	test('joins the choices that a note names, without a negated one', () => {
		const { values } = parseText('tired but happy, not stressed', getTemplateFields('mood'));

		expect(values).toEqual({ Feelings: 'Tired, Happy' });
	});

	test('does not repeat an earlier remark', () => {
		const fields = buildFields({ level: {}, note: { type: 'text' } });

		expect(
			parseWithHistory('level 5, tired', fields, buildEntries('note', ['tired'])).values,
		).toEqual({ level: 5 });
	});
});
