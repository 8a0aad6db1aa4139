import { buildField } from '@test/support/builders';
import { getTemplateFields, PARSE_OPTIONS } from '@test/support/parser-topics';

import { parseScreenshot } from './parse-screenshot';

const fields = [
	buildField({ id: 'weight', name: 'Weight', unit: 'kg' }),
	buildField({ id: 'fat', name: 'Body fat', unit: '%' }),
	buildField({ id: 'scale', name: 'Scale', type: 'text' }),
];

function buildLine(text, left, top, height = 50) {
	return { text, frame: { left, top, width: 200, height } };
}

function parseLines(...lines) {
	return parseScreenshot(lines, fields, { locale: 'en-GB', referenceTime: new Date(2027, 0, 9) })
		.values;
}

test.each([
	['above', 500, 440],
	['below', 500, 560],
	['left of', 50, 500],
	['right of', 720, 500],
])('pairs a value with the label %s it', (_position, left, top) => {
	expect(parseLines(buildLine('21.3', 500, 500), buildLine('Body fat', left, top))).toEqual({
		fat: 21.3,
	});
});

test('ignores the battery level in the status bar', () => {
	expect(parseLines(buildLine('87%', 900, 40, 40), buildLine('78 kg', 400, 500))).toEqual({
		weight: 78,
	});
});

test('converts from a unit that is a separate line', () => {
	expect(parseLines(buildLine('176', 400, 500), buildLine('lb', 610, 500))).toEqual({
		weight: 79.83,
	});
});

test('converts from a unit in the label', () => {
	expect(parseLines(buildLine('Weight (lb)', 50, 500), buildLine('176', 800, 500))).toEqual({
		weight: 79.83,
	});
});

test.each(['Goal weight', 'Muscle'])('ignores a value captioned "%s"', (caption) => {
	expect(parseLines(buildLine(caption, 50, 500), buildLine('58 kg', 800, 500))).toEqual({});
});

test.each([
	['Yesterday', 'Today'],
	['Max', 'Average'],
])('reads the second column of a table with the columns %s and %s', (first, second) => {
	const headings = [buildLine(first, 500, 400), buildLine(second, 800, 400)];
	const cells = [buildLine('80 kg', 500, 500), buildLine('78 kg', 800, 500)];
	expect(parseLines(...headings, buildLine('Weight', 50, 500), ...cells)).toEqual({ weight: 78 });
});

test('reads words next to the label of a text field', () => {
	expect(parseLines(buildLine('Scale', 50, 500), buildLine('Bathroom', 800, 500))).toEqual({
		scale: 'Bathroom',
	});
});

test('returns no values for no lines', () => {
	expect(parseLines()).toEqual({});
});

describe('values that compete for a field', () => {
	function parseTemplateLines(templateKey, lines) {
		return parseScreenshot(lines, getTemplateFields(templateKey), PARSE_OPTIONS).values;
	}

	function buildRow(caption, value, top) {
		return [buildLine(caption, 50, top), buildLine(value, 800, top)];
	}

	test('prefers a duration to a score', () => {
		const lines = [
			...buildRow('Sleep score', '82', 400),
			...buildRow('Time asleep', '7h 42m', 600),
		];

		expect(parseTemplateLines('sleep', lines)).toEqual({ Duration: 27_720 });
	});

	test.each([
		['sleep', '7h 42m', 'Deep sleep', '58 min', { Duration: 27_720 }],
		['body-weight', '74.3 kg', 'Fat-free Body Weight', '60.6 kg', { Weight: 74.3 }],
	])(
		'prefers the large value of %s, %s, to "%s"',
		(templateKey, mainValue, caption, value, expected) => {
			const lines = [buildLine(mainValue, 400, 300, 150), ...buildRow(caption, value, 900)];

			expect(parseTemplateLines(templateKey, lines)).toEqual(expected);
		},
	);

	test('does not take the next caption for the unit of a duration', () => {
		const lines = ['Moving Time', '52:06', 'Calories', '640'].map((text, index) =>
			buildLine(text, 50, 400 + 70 * index),
		);

		expect(parseTemplateLines('running', lines)).toEqual({ Time: 3126 });
	});
});
