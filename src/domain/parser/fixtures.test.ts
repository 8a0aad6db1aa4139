import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseNote } from './parse-note';
import { parseScreenshot } from './parse-screenshot';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/parser');
const REFERENCE_TIME = new Date(2027, 0, 9, 9);

function readFixture(fileName) {
	return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

/** The fixtures round converted values to three decimals. */
function isEqualValue(actual, expected) {
	if (typeof expected !== 'number') return actual === expected;
	return Math.abs(actual - expected) <= Math.max(Math.abs(expected) * 0.0005, 0.0006);
}

function isParsedCorrectly({ topic, locale, text, lines, expected }, topics) {
	const { fields } = topics[topic];
	const options = { locale, referenceTime: REFERENCE_TIME };
	const { values } = lines
		? parseScreenshot(lines, fields, options)
		: parseNote(text, fields, options);
	return fields.every(({ id }) => isEqualValue(values[id], expected[id]));
}

const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
	/^(notes|screenshots)/.test(name),
);
const knownFailureIds = readFixture('known-failures.json');

test.each(fileNames)('reads the expected values of %s, apart from known failures', (fileName) => {
	const { topics, cases } = readFixture(fileName);

	const failedCases = cases.filter((testCase) => !isParsedCorrectly(testCase, topics));

	expect(failedCases).toEqual(cases.filter(({ id }) => knownFailureIds.includes(id)));
});
