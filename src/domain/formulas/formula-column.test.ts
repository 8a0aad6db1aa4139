import { getAggregation, hasTotal } from '@/domain/aggregation';
import { defineField, defineFormula } from '@/domain/templates/template-fields';

import { createFormulaColumn, validateFormula } from './formula-column';

const FIELDS = [
	defineField('Sets', 'number', { meaning: 'amount', min: 1 }),
	defineField('Reps', 'number'),
	defineField('Weight', 'number', { unit: 'kg' }),
	defineField('Collars', 'number', { unit: 'g' }),
	defineField('Litres', 'number', { unit: 'l', meaning: 'amount' }),
	defineField('Distance', 'number', { unit: 'km', meaning: 'amount' }),
	defineField('Time', 'duration', { meaning: 'amount' }),
	defineField('Route', 'text'),
];
const VALUES = { Sets: 5, Reps: 5, Weight: 85, Collars: 500, Litres: 3, Distance: 50, Time: 1800 };

function parseFormula(text, unit) {
	const parts = text.split(' ').map((part) => (/^\d/.test(part) ? Number(part) : part));
	return defineFormula('Result', parts, unit);
}

function createColumn(text, unit) {
	return createFormulaColumn(parseFormula(text, unit), FIELDS);
}

test.each([
	['Sets × Reps × Weight', 2125, 'kg'],
	['Weight + Weight × 2', 255, 'kg'],
	['Weight × ( 1 + Reps ÷ 25 )', 102, 'kg'],
	['Weight − 20 − 5', 60, 'kg'],
	['Weight ÷ Reps × Sets', 85, 'kg'],
	['Weight ÷ ( Reps × Sets )', 3.4, 'kg'],
	['− Weight + 100', 15, 'kg'],
	['Weight + Collars ÷ 1000', 85.5, 'kg'],
	['Litres ÷ Distance × 100', 6, 'l/100 km'],
	['100 × Litres ÷ Distance', 6, 'l/100 km'],
	['Litres ÷ ( Distance ÷ 100 )', 6, 'l/100 km'],
	['Distance ÷ Time', 100, 'km/h'],
	['Distance ÷ Litres × 1.5', 25, undefined],
])('%s is %p with the unit %p', (text, expectedValue, expectedUnit) => {
	const { calculation, unit } = createColumn(text);

	expect([calculation.computeValue(VALUES), unit]).toEqual([expectedValue, expectedUnit]);
});

test.each([
	['Sets × Reps × Weight', 480],
	['Sets × 10', undefined],
	['Weight ÷ Sets', undefined],
	['Litres × Reps', undefined],
])('with only Reps and Weight, %s is %p', (text, expectedValue) => {
	const { calculation } = createColumn(text);

	expect(calculation.computeValue({ Reps: 8, Weight: 60 })).toBe(expectedValue);
});

test('a division by zero inside a formula leaves it without a value', () => {
	const { calculation } = createColumn('1 ÷ ( 1 + Weight ÷ ( Sets − Reps ) )');

	expect(calculation.computeValue(VALUES)).toBeUndefined();
});

test.each([
	['Time ÷ 60', 'min', 'number'],
	['Time ÷ Distance ÷ 2', '/500 m', 'duration'],
])('%s with the custom unit %p is a %s', (text, unit, type) => {
	expect(createColumn(text, unit)).toMatchObject({ type, unit });
});

test.each([
	['Weight ×', 'formula-incomplete'],
	['Weight Reps', 'formula-incomplete'],
	['( Weight + 1', 'formula-incomplete'],
	['Weight + 1 )', 'formula-incomplete'],
	['2 × 3', 'formula-incomplete'],
	['Weight × Removed', 'formula-field-missing'],
	['Weight × Route', 'formula-field-missing'],
	['Weight + Collars', 'formula-mixed-units'],
])('rejects %s with %s', (text, expectedCode) => {
	expect(validateFormula(parseFormula(text), FIELDS)).toBe(expectedCode);
});

test.each([
	['Sets × Reps × Weight', 'amount', true],
	['Distance ÷ 2', 'amount', true],
	['Reps × Weight', 'level', true],
	['Distance ÷ Weight', 'level', false],
	['Litres ÷ Distance × 100', 'quotient', false],
])('%s is summarised as %p, with a total: %p', (text, expectedKind, expectedHasTotal) => {
	const column = createColumn(text);

	expect([getAggregation(column).kind, hasTotal(column)]).toEqual([
		expectedKind,
		expectedHasTotal,
	]);
});

test.each([
	['Litres ÷ ( Distance ÷ 100 )', [300, 50]],
	['Distance ÷ Time', [180_000, 1800]],
])('the numerator of %s includes every factor but the divisor', (text, expectedSides) => {
	const { numerator, denominator } = getAggregation(createColumn(text));

	expect([numerator, denominator].map((side) => side.calculation.computeValue(VALUES))).toEqual(
		expectedSides,
	);
});
