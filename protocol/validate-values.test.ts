import { validateValue, validateValues } from './validate-values';

function buildField(overrides) {
	return {
		id: 'field',
		name: 'Field',
		type: 'number',
		required: false,
		aliases: [],
		...overrides,
	};
}

test.each([
	['number', -1.5],
	['duration', 0],
	['text', 'washed'],
	['bool', false],
	['date', '2024-02-29'],
])('accepts a %s value %p', (type, value) => {
	expect(validateValue(buildField({ type, required: true }), value)).toBeUndefined();
});

test.each([
	['number', '18'],
	['number', Number.NaN],
	['number', Infinity],
	['duration', -1],
	['text', 18],
	['bool', 'yes'],
	['date', '2025-02-29'],
	['date', '1/2/2025'],
])('rejects a %s value %p', (type, value) => {
	expect(validateValue(buildField({ type }), value)).toEqual({
		code: 'invalid-type',
		expectedType: type,
	});
});

test('rejects a missing required value', () => {
	expect(validateValue(buildField({ required: true }), undefined)).toEqual({ code: 'required' });
});

test('does not require a hidden field', () => {
	expect(
		validateValue(buildField({ required: true, isHidden: true }), undefined),
	).toBeUndefined();
});

test.each([
	[-0.1, { code: 'below-min', min: 0 }],
	[0, undefined],
	[100, undefined],
	[100.1, { code: 'above-max', max: 100 }],
])('treats min and max as inclusive for %p', (value, expected) => {
	expect(validateValue(buildField({ min: 0, max: 100 }), value)).toEqual(expected);
});

test.each([
	[2000, undefined],
	[2001, { code: 'text-too-long', maxLength: 2000 }],
])('applies the text limit to %i characters', (length, expected) => {
	expect(validateValue(buildField({ type: 'text' }), 'a'.repeat(length))).toEqual(expected);
});

test('reports a value that belongs to no field', () => {
	expect(validateValues([buildField({})], { other: 1 })).toEqual([
		{ code: 'unknown-field', fieldId: 'other' },
	]);
});
