import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseNote } from '../../src/domain/parser/parse-note';
import { parseScreenshot } from '../../src/domain/parser/parse-screenshot';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/parser');
const REFERENCE_TIME = new Date(2027, 0, 9, 9);

export function readFixture(fileName) {
	return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

/** The fixtures round converted values to three decimals. */
function isEqualValue(actual, expected) {
	if (typeof expected !== 'number') return actual === expected;
	return Math.abs(actual - expected) <= Math.max(Math.abs(expected) * 0.0005, 0.0006);
}

export function scoreCase({ topic, locale, text, lines, expected }, topics) {
	const { fields } = topics[topic];
	const options = { locale, referenceTime: REFERENCE_TIME };
	const { values } = lines
		? parseScreenshot(lines, fields, options)
		: parseNote(text, fields, options);
	const isCorrect = (fieldId) => isEqualValue(values[fieldId], expected[fieldId]);
	return {
		isExact: fields.every(({ id }) => isCorrect(id)),
		filledCount: Object.keys(values).length,
		correctCount: Object.keys(values).filter(isCorrect).length,
	};
}
