import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import cases from '@test/fixtures/import/cases.json';
import defaultCases from '@test/fixtures/import/defaults/cases.json';
import { buildField } from '@test/support/builders';
import { importWithDefaults } from '@test/support/import-with-defaults';

import { convertSheet } from './convert-sheet';
import { suggestMapping } from './mapping/suggest-mapping';
import { readSpreadsheet } from './read-spreadsheet';

// The app installs the same decoder; Node 20's own misreads Windows-1252.
Object.assign(globalThis, { TextDecoder });

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/import');
const UNIX_TIME_CASE_ID = 'blood-pressure-unix-milliseconds';

async function readFixtureSheet({ file, sheet: sheetName = undefined }) {
	const sheets = await readSpreadsheet(
		new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, file))),
	);
	return sheets.find(({ name }) => name === sheetName) ?? sheets[0];
}

/** Jest has one time zone, so a local time is expected at its clock reading, without its offset. */
function buildExpectedRow({ measuredAt, values }, caseId) {
	const timeText =
		caseId === UNIX_TIME_CASE_ID ? measuredAt : measuredAt.replace(/[+-]\d\d:\d\d$/, '');
	const valueMatchers = Object.entries(values).map(([name, value]) => [
		name,
		typeof value === 'number' ? expect.closeTo(value, 2) : value,
	]);
	return { measuredAt: new Date(timeText).getTime(), values: Object.fromEntries(valueMatchers) };
}

async function convertFixture(testCase) {
	const { fields, timestampColumns, locale } = testCase;
	const sheet = await readFixtureSheet(testCase);
	return convertSheet(sheet, {
		fields: fields.map(({ name, type, unit }) => buildField({ id: name, name, type, unit })),
		columnIndexByFieldId: Object.fromEntries(
			fields.map(({ name, column }) => [name, sheet.headers.indexOf(column)]),
		),
		timestampColumnIndexes: timestampColumns.map((header) => sheet.headers.indexOf(header)),
		locale,
	});
}

/** Returns each entry's time as in UTC, then its values of the fields whose names match `patterns`. */
function listEntries({ fields, entries }, patterns) {
	const fieldIds = patterns.map(
		(pattern) => fields.find(({ name }) => new RegExp(pattern, 'i').test(name))?.id,
	);
	return entries.map(({ wallTime, measuredAt, values }) => [
		wallTime ?? measuredAt,
		...fieldIds.map((id) => values[id]),
	]);
}

describe.each(cases)('$file', (testCase) => {
	const { id, expected, locale, timestampColumns } = testCase;

	test('converts the valid rows', async () => {
		const { rows } = await convertFixture(testCase);

		expect(rows.map(({ measuredAt, values }) => ({ measuredAt, values }))).toEqual(
			expected.rows.map((row) => buildExpectedRow(row, id)),
		);
	});

	test('lists the skipped rows', async () => {
		const { skippedRows } = await convertFixture(testCase);

		expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual(expected.skippedRowNumbers);
	});

	test('suggests the date and time columns', async () => {
		const sheet = await readFixtureSheet(testCase);

		const { timestampColumnIndexes } = suggestMapping(sheet, [], locale);

		expect(timestampColumnIndexes.map((index) => sheet.headers[index])).toEqual(
			timestampColumns,
		);
	});
});

describe.each(defaultCases)(
	'$file with every default',
	({ file, locale, templateName, expected }) => {
		function importFixture() {
			const bytes = new Uint8Array(
				readFileSync(path.join(FIXTURE_DIRECTORY, 'defaults', file)),
			);
			return importWithDefaults(bytes, {
				fileName: file,
				locale,
				templateName,
				referenceTime: new Date(2027, 0, 9),
			});
		}

		test('fills the expected number of topics and entries', async () => {
			const topics = await importFixture();

			expect(topics).toHaveLength(expected.topicCount ?? 1);
			expect(topics.flatMap(({ entries }) => entries)).toHaveLength(expected.entryCount);
		});

		test.each(expected.entries)(
			'has $values at $measuredAt',
			async ({ measuredAt, values }) => {
				const entries = (await importFixture()).flatMap((topic) =>
					listEntries(topic, Object.keys(values)),
				);

				expect(entries).toContainEqual([
					Date.parse(`${measuredAt}Z`),
					...Object.values(values),
				]);
			},
		);
	},
);
