import fc from 'fast-check';

import { convertSheet } from '@/domain/import/convert-sheet';
import { suggestMapping } from '@/domain/import/mapping/suggest-mapping';
import { readSpreadsheet } from '@/domain/import/read-spreadsheet';
import { buildEntry, buildField, buildTopic } from '@test/support/builders';
import { topicArbitrary } from '@test/support/journal-arbitraries';

import { formatCsvHeader, formatCsvRow } from './csv';

function formatValueCell(type, value) {
	const topic = buildTopic({ fields: [buildField({ type })] });
	return formatCsvRow(topic.fields, buildEntry(topic, { Value: value }))
		.split(',')
		.slice(1, -1)
		.join(',');
}

test('the header has a byte order mark, units, and no formula', () => {
	const fields = [buildField({ name: 'Dose', unit: 'g' }), buildField({ name: '=Total' })];

	expect(formatCsvHeader(fields)).toBe("\ufeffMeasured at,Dose (g),'=Total,Note\r\n");
});

test.each([
	['number', -1234.5, '-1234.5'],
	['duration', 90_027.125, '25:00:27.125'],
	['bool', false, 'false'],
	['text', '=1+1', "'=1+1"],
	['text', '-5', "'-5"],
	['text', 'sweet, thin', '"sweet, thin"'],
	['text', '12" pan', '"12"" pan"'],
	['text', 'two\nlines', '"two\nlines"'],
	['text', 'padded ', '"padded "'],
])('writes the %s %p as %p', (type, value, expectedCell) => {
	expect(formatValueCell(type, value)).toBe(expectedCell);
});

test('the importer reads any topic back unchanged in any locale', async () => {
	const localeArbitrary = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR', 'ja-JP', 'ar-EG');

	await fc.assert(
		fc.asyncProperty(
			topicArbitrary,
			localeArbitrary,
			async ({ topic: { fields }, entries }, locale) => {
				// The importer skips a row with neither a value nor a note.
				const filledEntries = entries.filter(
					({ values, rawText }) => rawText || Object.keys(values).length > 0,
				);
				fc.pre(filledEntries.length > 0);
				const lines = filledEntries.map((entry) => formatCsvRow(fields, entry));
				const csv = formatCsvHeader(fields) + lines.join('');

				const [sheet] = await readSpreadsheet(new TextEncoder().encode(csv));
				const { rows } = await convertSheet(sheet, {
					...suggestMapping(sheet, fields, locale),
					fields,
					locale,
				});

				expect(
					rows.map(({ measuredAt, values, note }) => [measuredAt, values, note]),
				).toEqual(
					filledEntries.map(({ measuredAt, values, rawText }) => [
						measuredAt,
						values,
						rawText,
					]),
				);
			},
		),
		{ seed: 5, numRuns: 300 },
	);
});
