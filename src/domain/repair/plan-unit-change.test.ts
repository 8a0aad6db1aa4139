import fc from 'fast-check';

import { getFormulaColumns } from '@/domain/columns';
import { buildField, buildTopic } from '@test/support/builders';

import { planUnitChange } from './plan-unit-change';
import { convertColumnValue, convertNumber, convertValues, invertUnitChange } from './unit-change';

const SYMBOL_TOKENS = {
	'+': { kind: 'operator', operator: 'add' },
	'-': { kind: 'operator', operator: 'subtract' },
	'*': { kind: 'operator', operator: 'multiply' },
	'/': { kind: 'operator', operator: 'divide' },
	'(': { kind: 'open' },
	')': { kind: 'close' },
};

function parseToken(text) {
	if (/^\d/.test(text)) return { kind: 'constant', value: Number(text) };
	return SYMBOL_TOKENS[text] ?? { kind: 'field', fieldId: text };
}

/** The topic has the number fields a and b, and the duration t. */
function buildFormulaTopic([firstUnit, secondUnit], formulaText, unit) {
	return buildTopic({
		fields: [
			buildField({ id: 'a', name: 'A', unit: firstUnit }),
			buildField({ id: 'b', name: 'B', unit: secondUnit }),
			buildField({ id: 't', name: 'T', type: 'duration' }),
		],
		formulas: [{ id: 'f', name: 'F', tokens: formulaText.split(' ').map(parseToken), unit }],
	});
}

function buildChange(fromUnit, toUnit, overrides) {
	return { fieldIds: ['a'], fromUnit, toUnit, method: 'convert', ...overrides };
}

describe('a formula', () => {
	const VALUES = { a: 80, b: 2, t: 7200 };

	function computeResult(topic, values) {
		const [column] = getFormulaColumns(topic);
		return [column.calculation.computeValue(values), column.unit];
	}

	test.each([
		['a * 5', undefined, ['kg'], 'lb', 882, 'lb'],
		['a - 70', undefined, ['kg'], 'lb', 22.1, 'lb'],
		['a / t', undefined, ['km'], 'mi', 24.855, 'mi/h'],
		['a / t', undefined, ['km'], 'm', 11.111, 'm/s'],
		['t / a', undefined, ['km'], 'mi', 144.84, '/mi'],
		['b / a * 100', undefined, ['km', 'l'], 'mi', 4.023, 'l/100 mi'],
		['a / b / b', 'BMI', ['kg', 'm'], 'lb', 20, 'BMI'],
		['a * 1.6', 'g', ['kg'], 'lb', 128.02, 'g'],
		['a / t', 'kph', ['km'], 'mi', 40, 'kph'],
		['t / a', '/km', ['km'], 'mi', 90, '/km'],
		['a - b', undefined, ['mmHg', 'mmHg'], 'kPa', 78.03, 'mmHg'],
		['a - b', undefined, ['°C', '°C'], '°F', 78, '°C'],
		['a - 20', undefined, ['°F'], '°C', 60.006, '°F'],
	])(
		'%s with unit %s over %j, converted to %s',
		(text, unit, units, toUnit, value, shownUnit) => {
			const topic = buildFormulaTopic(units, text, unit);
			const [previousValue] = computeResult(topic, VALUES);

			const plan = planUnitChange(topic, buildChange(units[0], toUnit));

			expect(computeResult(plan.topic, convertValues(plan.conversion, VALUES))).toEqual([
				expect.closeTo(value, 2),
				shownUnit,
			]);
			expect(convertColumnValue(plan.conversion, 'f', previousValue) / value).toBeCloseTo(
				1,
				2,
			);
		},
	);

	test('is unchanged when both fields of a ratio are converted', () => {
		const topic = buildFormulaTopic(['g', 'g'], 'a / b * 100', '%');

		const plan = planUnitChange(topic, buildChange('g', 'oz', { fieldIds: ['a', 'b'] }));

		expect(plan.topic.formulas).toEqual(topic.formulas);
	});

	test('prevents relabelling only one term of a difference', () => {
		const topic = buildFormulaTopic(['kg', 'kg'], 'a - b');

		const { error } = planUnitChange(topic, buildChange('kg', 'lb', { method: 'relabel' }));

		expect(error).toEqual({ code: 'formula-broken', formulaName: 'F' });
	});
});

test('converts limits and the one-tap amount', () => {
	const fields = [buildField({ id: 'a', unit: '°C', min: -10, max: 100 })];

	const { topic } = planUnitChange(
		buildTopic({ fields, oneTapValues: { a: 37 } }),
		buildChange('°C', '°F'),
	);

	expect(topic).toMatchObject({ fields: [{ min: 14, max: 212 }], oneTapValues: { a: 98.6 } });
});

test('a converted scale becomes a typed number', () => {
	const fields = [buildField({ id: 'a', unit: 'l', min: 0, max: 5, isScale: true })];

	const { topic } = planUnitChange(buildTopic({ fields }), buildChange('l', 'ml'));

	expect(topic.fields[0].isScale).toBeUndefined();
});

test('converts a custom unit by the given factor', () => {
	expect(convertNumber(buildChange('mg/dL', 'mmol/L', { factor: 1 / 18 }), 99)).toBe(5.5);
});

test.each([
	['unit-unchanged', buildChange('kg', 'kg')],
	['field-mismatch', buildChange('g', 'lb')],
	['invalid-factor', buildChange('kg', 'km')],
	['invalid-factor', buildChange('kg', 'plates', { factor: 0 })],
	['unit-too-long', buildChange('kg', 'x'.repeat(41), { method: 'relabel' })],
	['number-too-large', buildChange('kg', 'µg')],
])('rejects with %s: %j', (code, change) => {
	const topic = buildTopic({ fields: [buildField({ id: 'a', unit: 'kg', max: 1e9 })] });

	expect(planUnitChange(topic, change).error).toEqual({ code });
});

test.each([
	[135, 61.23],
	[4623, 2097],
	[4623.1, 2097.003],
])('%d lb keeps only the digits that converting back needs', (value, expected) => {
	expect(convertNumber(buildChange('lb', 'kg'), value)).toBe(expected);
});

test.each([
	['lb', 'kg', 3, undefined],
	['km', 'mi', 3, undefined],
	['°F', '°C', 1, undefined],
	['ml', 'US fl oz', 3, undefined],
	['mg/dL', 'mmol/L', 2, 0.0555],
])(
	'converting %s to %s and back restores a number of up to %i decimals',
	(fromUnit, toUnit, maxDecimalCount, factor) => {
		const change = buildChange(fromUnit, toUnit, { factor });
		const property = fc.property(
			fc.nat(99_999),
			fc.nat(maxDecimalCount),
			(integer, decimalCount) => {
				const value = integer / 10 ** decimalCount;

				expect(convertNumber(invertUnitChange(change), convertNumber(change, value))).toBe(
					value,
				);
			},
		);
		fc.assert(property, { seed: 1, numRuns: 1000 });
	},
);
