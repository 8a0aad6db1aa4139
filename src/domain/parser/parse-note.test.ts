import { array, assert, constantFrom, integer, oneof, property, string } from 'fast-check';

import { validateValue } from '@tare/protocol/validate-values';
import {
	brewFields,
	buildFields,
	knitFields,
	liftFields,
	parseText,
	runFields,
} from '@test/support/parser-topics';

describe('labels', () => {
	test.each([
		['18 g in, 40 g out in 27 s', { dose: 18, yield: 40, time: 27 }],
		['18 g, 27 s', { dose: 18, time: 27 }],
		['yield 40 dose 18', { dose: 18, yield: 40 }],
		['40 yield 18 dose', { dose: 18, yield: 40 }],
		['yield/dose 40/18', { dose: 18, yield: 40 }],
		['temp dropped to 91', { temperature: 91 }],
		['17g gave me 44g in only 19s', { dose: 17, yield: 44, time: 19 }],
		['forgot the time, grind 12, 18g', { grind: 12, dose: 18 }],
		['bean Santos 17.5 in 36 out', { bean: 'Santos', dose: 17.5, yield: 36 }],
		['temp. 91', { temperature: 91 }],
		['temprature 91', { temperature: 91 }],
		['rated 7', { rating: 7 }],
		['grind from 12 to 11', { grind: 11 }],
		['rating 5, actually 6', { rating: 6 }],
		['bean: Lot 14, 18g', { bean: 'Lot 14', dose: 18 }],
		['bean "No. 9" 18g', { bean: 'No. 9', dose: 18 }],
		['roasted 3 days ago', { roasted: '2027-01-06' }],
		['roasted 29 Feb', { roasted: '2024-02-29' }],
		['no milk or sugar', { milk: false, sugar: false }],
		['milk no sugar', { milk: true, sugar: false }],
		['sugar-free', { sugar: false }],
		['grind 11 yesterday, grind 12 today', { grind: 12 }],
		['grind was 11 last week, 12 today', { grind: 12 }],
		['grind 12 now, 11 before', { grind: 12 }],
		['grind 11 no more like 12', { grind: 12 }],
		['grind 21\n*12', { grind: 12 }],
	])('reads "%s"', (text, expected) => {
		expect(parseText(text, brewFields).values).toEqual(expected);
	});

	test.each([
		['2hrs 11 rows 3 stitches', { time: 7200, rows: 11, stitches: 3 }],
		['2hrs 11 rows 3', { time: 7860, rows: 3 }],
		['96 sts', { stitches: 96 }],
		['11 cm long now, need 17', { length: 11 }],
		['another 22 rows of 2x2 rib', { rows: 22 }],

		['5 more rows than last time', {}],
	])('tells a count from its neighbours in "%s"', (text, expected) => {
		expect(parseText(text, knitFields).values).toEqual(expected);
	});

	test('reads a label that is also a linking word', () => {
		const fields = buildFields({ average: {} });
		expect(parseText('the average fell to 39', fields).values).toEqual({ average: 39 });
	});

	test.each(['current 150mA', 'current 150 mA', 'hardness 12 dH', 'hardness 2 mmol/l'])(
		'does not take the unknown unit of "%s" for that of the field',
		(text) => {
			const fields = buildFields({ current: { unit: 'A' }, hardness: { unit: 'ppm' } });
			expect(parseText(text, fields).values).toEqual({});
		},
	);

	test('never fills a hidden field', () => {
		const fields = buildFields({ dose: { unit: 'g', isHidden: true } });
		expect(parseText('dose 18 g', fields).values).toEqual({});
	});

	test('reads a negated count as zero', () => {
		expect(parseText('no eggs today', buildFields({ eggs: {} })).values).toEqual({ eggs: 0 });
	});
});

describe('a value outside the limits', () => {
	test.each(['temperature 150', '150°C', '18 g in, 40 g out in 27 s at 150 °C'])(
		'reaches validation from "%s"',
		(text) => {
			expect(parseText(text, brewFields).values.temperature).toBe(150);
		},
	);

	test('reaches validation as a lone number for the only numeric field', () => {
		const fields = buildFields({ level: { max: 100 } });
		expect(parseText('150', fields).values).toEqual({ level: 150 });
	});

	test('does not replace a value within the limits', () => {
		expect(parseText('20°C, 93°C', brewFields).values).toEqual({ temperature: 93 });
	});
});

describe('ambiguous text', () => {
	test.each([
		['3x8 @ 60', { sets: 3, reps: 8, weight: 60 }],
		['100x5', { weight: 100, reps: 5 }],
		['3 sets of 8', { sets: 3, reps: 8 }],
	])('reads "%s" whatever the order of the fields', (text, expected) => {
		expect(parseText(text, liftFields).values).toEqual(expected);
	});

	test.each([
		['2 hr', { time: 7200 }],
		['150 hr', { pulse: 150 }],
		['10k in 52m', { distance: 10, time: 3120 }],
		['12km 1h05 hr 145', { distance: 12, time: 3900, pulse: 145 }],
		['9 km, just under 52 minutes', { distance: 9, time: 3120 }],
		['10k, 520m', { distance: 10, climb: 520 }],
		['distance 5 in 27:30', { distance: 5, time: 1650 }],
		['18:30 5k 27:10', { distance: 5, time: 1630 }],
		['parkrun 22:10', { time: 1330 }],
		['did the 5k in 22:10', { distance: 5, time: 1330 }],
		['Treadmill: 30 min', { time: 1800 }],
		['sunrise 7:42, 5k', { distance: 5 }],
	])('lets the fields and the context decide "%s"', (text, expected) => {
		expect(parseText(text, runFields).values).toEqual(expected);
	});

	test('reads a unit that contains a number', () => {
		const fields = buildFields({ fuel: { unit: 'l' }, consumption: { unit: 'L/100km' } });
		expect(parseText('6.2 l/100km', fields).values).toEqual({ consumption: 6.2 });
	});

	test('lets the limits decide a colon duration', () => {
		const fields = buildFields({ proof: { type: 'duration', min: 3600 } });
		expect(parseText('proof 7:40', fields).values).toEqual({ proof: 27_600 });
	});

	test.each([
		['en-GB', '2026-02-03'],
		['en-US', '2026-03-02'],
	])('reads 3/2 under %s as %s', (locale, expected) => {
		expect(parseText('roasted 3/2', brewFields, locale).values).toEqual({ roasted: expected });
	});

	test.each([
		'day 3',
		'V60',
		'1:2',
		'at 7:05',
		'£4.50',
		'room was 20°C',
		'grind 8-10',
		'aiming for 36g',
		'2g less',
		'2x18g',
		'up at 3 in the morning',
		'need milk',
		'bean was stale',
		'next time use 18g and grind 12',
		'grind 12 last week',
		'grind 11 or 12',
		'grind 11, grind 12',
		'91°C, 94°C',

		'8/10, 6/10',
		'grind 11 to 12',
		'rating +2',
		'down about 2g',
		'keep it below 94°C',
		"didn't reach 94°C",
		'has to be 94°C',
		'aiming for 36g in 28s',
		'the 20g basket',
		'my 5/4 wetsuit',
	])('reads no value from "%s"', (text) => {
		expect(parseText(text, brewFields).values).toEqual({});
	});

	test('does not take the amount of an unknown substance for a named one', () => {
		const fields = buildFields({ energy: { unit: 'kcal' }, protein: { unit: 'g' } });
		expect(parseText('200g chicken, 330 kcal', fields).values).toEqual({ energy: 330 });
	});

	test('does not take a labelled change for a value', () => {
		const fields = buildFields({ grind: { aliases: ['clicks'] } });
		expect(parseText('One click coarser.', fields).values).toEqual({});
	});

	test('does not take hours for a heart rate in a topic without a duration', () => {
		const fields = buildFields({ pulse: { unit: 'bpm', aliases: ['hr'] } });
		expect(parseText('2 hr after lunch', fields).values).toEqual({});
	});

	test('stops reading 20 values after one for each numeric field', () => {
		const text = `${'day 1, '.repeat(25)}dose 18, yield 40`;
		expect(parseText(text, brewFields).values).toEqual({ dose: 18 });
	});
});

describe('match ranges', () => {
	test('cover each value in text order', () => {
		expect(parseText('☕️ yield 40 g, 18g', brewFields).matchRanges).toEqual([
			{ fieldId: 'yield', start: 9, end: 13 },
			{ fieldId: 'dose', start: 15, end: 18 },
		]);
	});

	test('carry the typed text of a converted value', () => {
		expect(parseText('about 6 lb', liftFields).matchRanges).toEqual([
			{ fieldId: 'weight', start: 6, end: 10, conversionSource: '6 lb' },
		]);
	});
});

describe('arbitrary text', () => {
	const fragments = `dose bean roasted milk in no from to half an g lb h m k x ° £ / : - . , " ' ½ ² ★ jan ago 0 1e999`;
	const notes = array(
		oneof(
			constantFrom(...fragments.split(' '), '\n', '9'.repeat(307), '9'.repeat(320)),
			constantFrom(' '),
			integer({ min: 0, max: 99 }).map(String),
			string({ unit: 'binary', maxLength: 2 }),
		),
		{ maxLength: 40, size: 'max' },
	).map((parts) => parts.join(''));
	const topics = constantFrom(brewFields, liftFields, runFields);
	const propertyOptions = { seed: 3, numRuns: 2000 };

	test("yields only finite values of each field's type", () => {
		assert(
			property(notes, topics, (text, fields) => {
				const { values } = parseText(text, fields);
				const errorCodes = fields.map(
					(field) => validateValue(field, values[field.id])?.code,
				);
				expect(errorCodes).not.toContain('invalid-type');
			}),
			propertyOptions,
		);
	});

	test('yields only non-empty ranges inside the text', () => {
		assert(
			property(notes, topics, (text, fields) => {
				const { matchRanges } = parseText(text, fields);
				expect(
					matchRanges.filter(({ start, end }) => start >= end || end > text.length),
				).toEqual([]);
			}),
			propertyOptions,
		);
	});
});
