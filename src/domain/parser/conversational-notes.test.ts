import {
	brewFields,
	buildFields,
	knitFields,
	parseText,
	runFields,
} from '@test/support/parser-topics';

const pressureFields = buildFields({ systolic: { unit: 'mmHg' }, diastolic: { unit: 'mmHg' } });

describe('a later value replaces an earlier one', () => {
	test.each([
		'meant to do 10 km but only managed 6',
		'was 8 km in November, now 6',
		'8 km, tell a lie, 6',
		'distance went from 4 up to 6 km',
	])('in "%s"', (text) => {
		expect(parseText(text, runFields).values).toEqual({ distance: 6 });
	});

	test.each(['133/86 sorry 133/68', '145/92 yesterday, 133/68 this morning'])(
		'as a pair in "%s"',
		(text) => {
			expect(parseText(text, pressureFields).values).toEqual({
				systolic: 133,
				diastolic: 68,
			});
		},
	);

	test('unless it has a label of its own', () => {
		expect(parseText('grind 11 temp now 93', brewFields).values).toEqual({
			grind: 11,
			temperature: 93,
		});
	});
});

describe('a number whose clause has no subject', () => {
	test('takes the label of an earlier clause', () => {
		expect(parseText('stitches are a mess, down to 80', knitFields).values).toEqual({
			stitches: 80,
		});
	});

	test('fills the first field if no label precedes it', () => {
		expect(parseText('only managed 8', knitFields).values).toEqual({ rows: 8 });
	});

	test('fills no field with a unit if it can be a score', () => {
		expect(parseText('really good, 9', brewFields).values).toEqual({});
	});

	test('fills nothing if it can be a time of day', () => {
		expect(parseText('stopped at 8', knitFields).values).toEqual({});
	});
});

test.each([
	['a total', '2 km uphill, 4 km downhill, 6 km total'],

	['a value of the present', '30 km with the club, 6 km today'],
	['a value without another subject', 'the lake is 20 km, 6 km'],
])('prefers %s to other values of its unit', (_kind, text) => {
	expect(parseText(text, runFields).values).toEqual({ distance: 6 });
});

test.each([
	['wakes', 'woken 3 times'],
	['level', 'lvl 3'],
	['calm', 'calmness 3'],
	['dropouts', 'dropped out 3 times'],
	['flush', '3rd flush'],
])('finds the label "%s" in "%s"', (name, text) => {
	expect(parseText(text, buildFields({ other: {}, [name]: {} })).values).toEqual({ [name]: 3 });
});

test.each([
	['16 km, 1:29', { distance: 16, time: 5340 }],
	['1 km, 4:29', { distance: 1, time: 269 }],
])('checks the colon duration of "%s" against the distance', (text, expected) => {
	expect(parseText(text, runFields).values).toEqual(expected);
});

test.each([
	'Tomorrow is a rest day, ran 6 km',
	'Tuesday 6 km, legs fine now',
	'6 km last night, legs fine now',
])('keeps the value of "%s" despite the other occasion', (text) => {
	expect(parseText(text, runFields).values).toEqual({ distance: 6 });
});

test.each(['36', 'thirty-six', 'back up to 36'])(
	'gives the lone number of "%s" to the first field',
	(text) => {
		expect(parseText(text, buildFields({ eggs: {}, feed: { unit: 'kg' } })).values).toEqual({
			eggs: 36,
		});
	},
);
