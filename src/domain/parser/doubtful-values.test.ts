import {
	brewFields,
	buildFields,
	getTemplateFields,
	knitFields,
	parseText,
	runFields,
} from '@test/support/parser-topics';

test.each(['20 rows, down from 30', '20 rows, stopped at 9', '20 rows and 12 biscuits'])(
	'keeps the labelled value of "%s" despite a similar number',
	(text) => {
		expect(parseText(text, knitFields).values).toEqual({ rows: 20 });
	},
);

test.each([
	'my sister ran 10 km',

	'the flight is 8 hours',

	'the start was 10 min late',

	'class was 6:15',
	'8 km, 120 km total',
])('reads no value of the entry from "%s"', (text) => {
	expect(parseText(text, runFields).values).toEqual({});
});

test.each(['with my sister 6 km', 'my wife joined me for 6 km', 'wife and I did 6 km'])(
	'reads the shared value of "%s"',
	(text) => {
		expect(parseText(text, runFields).values).toEqual({ distance: 6 });
	},
);

test('does not fill a field with a specific name from another subject', () => {
	const fields = buildFields({ loaves: {}, oven: { unit: '°C' } });
	expect(parseText('kitchen was 17°C', fields).values).toEqual({});
});

test('does not take the air temperature for that of the water', () => {
	const fields = buildFields({ 'water temperature': { unit: '°C' } });
	expect(parseText('air temp 31°C', fields).values).toEqual({});
});

test.each(['38g from 18g', '270g each', 'two 20 lb bags', 'drove 45 min', 'grind 5 to 10'])(
	'reads no value from "%s"',
	(text) => {
		expect(parseText(text, brewFields).values).toEqual({});
	},
);

test.each([
	['a score for hours', 'sleep 7/10', { sleep: { type: 'duration' } }],
	['a consumption for a volume', '6.5 l/100km', { fuel: { unit: 'l' } }],
	['a previous value for the current one', 'down from 82 kg', { weight: { unit: 'kg' } }],
	['a remainder for an amount', '12 puffs remaining', { puffs: {} }],

	['a question for an answer', 'fasted?', { fasted: { type: 'bool' } }],
])('does not take %s in "%s"', (_kind, text, overridesByName) => {
	expect(parseText(text, buildFields(overridesByName)).values).toEqual({});
});

describe('questions', () => {
	test('asks which field a plausible number belongs to', () => {
		const { questions } = parseText('18 in 38 out 30s, on 9', getTemplateFields('espresso'));

		expect(questions).toEqual([
			{
				start: 21,
				end: 22,
				text: '9',
				options: [
					{ fieldId: 'Rating', value: 9 },
					{ fieldId: 'Grind', value: 9 },
				],
			},
		]);
	});

	test('asks about each of two values for one field', () => {
		const { questions } = parseText('91°C, 94°C', brewFields);

		expect(questions.map(({ text }) => text)).toEqual(['91°C', '94°C']);
	});

	test('offers each unit of a bare duration', () => {
		const [{ options }] = parseText('time 45', knitFields).questions;

		expect(options.map(({ value }) => value)).toEqual([2700, 162_000, 45]);
	});

	test.each(['day 3', 'V60', 'next time grind 12', 'with 2 friends'])(
		'asks nothing about "%s"',
		(text) => {
			expect(
				parseText(`18 in 38 out 30s, ${text}`, getTemplateFields('espresso')).questions,
			).toEqual([]);
		},
	);
});

test.each([
	['espresso', '180g 40g 27s', { Dose: 180, Yield: 40, Time: 27 }],
	['espresso', '18g 400g 27s', { Dose: 18, Yield: 400, Time: 27 }],
	['blood-pressure', '1322/89', { Systolic: 1322, Diastolic: 89 }],
	['blood-pressure', '120/80 640', { Systolic: 120, Diastolic: 80, Pulse: 640 }],
	['body-weight', '824', { Weight: 824 }],
])('gives a typing slip in %s, "%s", the field of its position', (templateKey, text, expected) => {
	expect(parseText(text, getTemplateFields(templateKey)).values).toEqual(expected);
});

test.each([
	['body-weight', '80 kg early morning', { Weight: 80 }],
	['espresso', 'trying new beans 18 g in 40 g out in 27 s', { Dose: 18, Yield: 40, Time: 27 }],
])('lets a unit or label outweigh the weak cue in %s, "%s"', (templateKey, text, expected) => {
	expect(parseText(text, getTemplateFields(templateKey)).values).toEqual(expected);
});

test("does not take a word of the topic's subject for an unknown unit", () => {
	expect(parseText('5x5 87.5 PR!', getTemplateFields('lifting')).values.Weight).toBe(87.5);
});

test('converts millilitres to grams for water only', () => {
	const fields = buildFields({ milk: { unit: 'g' }, water: { unit: 'g' } });

	expect(parseText('100 ml milk, 300 ml water', fields).values).toEqual({ water: 300 });
});
