import { buildField, buildTopic } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { getColumns, getColumnsWithNameFirst, getColumnValue, getHeadlineColumns } from './columns';
import { formatValueText } from './format/value-format';
import { defineFormula } from './templates/template-fields';

const GRAMS = { unit: 'g' };
const KILOMETRES = { unit: 'km' };
const DURATION = { type: 'duration' };

function findCalculatedColumn(left, operator, right) {
	const topic = buildTopic({
		fields: [buildField({ id: 'left', ...left }), buildField({ id: 'right', ...right })],
		formulas: [defineFormula('result', ['left', operator, 'right'])],
	});
	return getColumns(topic).find(({ id }) => id === 'result');
}

test.each([
	['2.22', GRAMS, 40, '÷', GRAMS, 18],
	['5:16 /km', DURATION, 2590, '÷', KILOMETRES, 8.2],
	['12 km/h', KILOMETRES, 6, '÷', DURATION, 1800],
	['1.5 g/s', GRAMS, 45, '÷', DURATION, 30],
	['480 g', {}, 8, '×', GRAMS, 60],
	['1:30 min', DURATION, 120, '−', DURATION, 30],
])('calculates %s', (expected, leftField, left, operator, rightField, right) => {
	const column = findCalculatedColumn(leftField, operator, rightField);

	expect(
		formatValueText(createTestFormatter(), column, getColumnValue(column, { left, right })),
	).toBe(expected);
});

test.each([
	['a missing operand', { left: 40 }],
	['a zero divisor', { left: 40, right: 0 }],
])('%s gives no value', (_description, values) => {
	expect(getColumnValue(findCalculatedColumn(GRAMS, '÷', GRAMS), values)).toBeUndefined();
});

test('a sum has no floating-point error', () => {
	expect(getColumnValue(findCalculatedColumn(GRAMS, '+', GRAMS), { left: 0.1, right: 0.2 })).toBe(
		0.3,
	);
});

test('a sum of different units has no column', () => {
	expect(findCalculatedColumn(GRAMS, '+', { unit: 'kg' })).toBeUndefined();
});

test('a hidden headline field gives way to the first visible numeric field', () => {
	const fields = [buildField({ isHidden: true }), buildField({ type: 'text' }), buildField()];

	expect(getHeadlineColumns(buildTopic({ fields, headlineFieldIds: [fields[0].id] }))).toEqual([
		fields[2],
	]);
});

test('getColumnsWithNameFirst moves only the entry name', () => {
	const fields = [
		buildField({ name: 'Reps' }),
		buildField({ name: 'Weight' }),
		buildField({ name: 'Exercise', type: 'text', isEntryName: true }),
	];

	const columns = getColumnsWithNameFirst(buildTopic({ fields }));

	expect(columns.map(({ name }) => name)).toEqual(['Exercise', 'Reps', 'Weight']);
});
