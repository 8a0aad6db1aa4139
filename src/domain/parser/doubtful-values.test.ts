import {
	brewFields,
	buildFields,
	knitFields,
	parseText,
	runFields,
} from '@test/support/parser-topics';

const bakeFields = buildFields({
	loaves: {},
	oven: { unit: '°C' },
	proof: { type: 'duration' },
	sales: { unit: '£' },
});

describe('a similar value in a later clause', () => {
	test.each([
		'she did 20 rows and I did 12',
		'rows started at 20 and ended at 30',
		'20 rows, then 24',
	])('empties the field in "%s"', (text) => {
		expect(parseText(text, knitFields).values).toEqual({});
	});

	test.each(['20 rows, down from 30', '20 rows, stopped at 9', '20 rows and 12 biscuits'])(
		'leaves the field filled in "%s"',
		(text) => {
			expect(parseText(text, knitFields).values).toEqual({ rows: 20 });
		},
	);
});

test.each([
	'my sister ran 10 km',
	'the guy next to me did 10 km',
	'the flight is 8 hours',
	'the loop takes 40 min',
	'took 15 min to find parking',
	'the start was 10 min late',
	'2 km from the station',
	'class was 6:15',
	'distance was better in 2019',
])('reads no value of the entry from "%s"', (text) => {
	expect(parseText(text, runFields).values).toEqual({});
});

test.each(['with my sister 6 km', 'my wife joined me for 6 km', 'wife and I did 6 km'])(
	'reads the shared value of "%s"',
	(text) => {
		expect(parseText(text, runFields).values).toEqual({ distance: 6 });
	},
);

test.each(['kitchen was 17°C', 'lunch cost £7', 'the kids ate it in 5 minutes'])(
	'does not fill a field with a specific name from "%s"',
	(text) => {
		expect(parseText(text, bakeFields).values).toEqual({});
	},
);

test('does not take the air temperature for that of the water', () => {
	const fields = buildFields({ 'water temperature': { unit: '°C' } });
	expect(parseText('air temp 31°C', fields).values).toEqual({});
});

test.each([
	[`25'10"`, { time: 1510 }],
	[`2'6"`, { length: 76.2 }],
])('lets the magnitude decide the prime marks of %s', (text, expected) => {
	expect(parseText(text, knitFields).values).toEqual(expected);
});

test('does not choose between fields of one unit in a sentence of unknown words', () => {
	expect(parseText('the cup ended up holding 40g', brewFields).values).toEqual({});
});

test.each([
	['a score for hours', 'sleep 7/10', { sleep: { type: 'duration' } }],
	['a consumption for a volume', '6.5 l/100km', { fuel: { unit: 'l' } }],
	['a previous value for the current one', 'down from 82 kg', { weight: { unit: 'kg' } }],
	['a remainder for an amount', '12 puffs remaining', { puffs: {} }],
	['a frequency for an amount', 'watered 3 times', { watered: { unit: 'ml' } }],
	['a question for an answer', 'fasted?', { fasted: { type: 'bool' } }],
])('does not take %s in "%s"', (_kind, text, overridesByName) => {
	expect(parseText(text, buildFields(overridesByName)).values).toEqual({});
});
