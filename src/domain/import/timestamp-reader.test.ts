import { buildNamedField, buildWorkbook, convertContent } from '@test/support/spreadsheets';

async function convertTimestamps(header, cells, locale) {
	const content = [`${header};Value`, ...cells.map((cell) => `${cell};1`)].join('\n');
	const { rows } = await convertContent(content, [buildNamedField('Value')], locale);
	return rows.map(({ measuredAt }) => measuredAt);
}

test.each([
	['31 Jan 2025', '2025-01-31T12:00'],
	['31-Jan-25', '2025-01-31T12:00'],
	['20250131', '2025-01-31T12:00'],
	['2025年1月31日', '2025-01-31T12:00'],
	['Sat, 1 Feb 2025 07:40', '2025-02-01T07:40'],
	['January 31, 2025 at 7:40 PM', '2025-01-31T19:40'],
	['31.1.2025 7.40', '2025-01-31T07:40'],
	['2025-03-09 07:40', '2025-03-09T07:40-04:00'],
	['2025-01-31T07:40:05.250+05:30', '2025-01-31T02:10:05.250Z'],
	['2025-01-31 07:40:05 -0800', '2025-01-31T15:40:05Z'],
	['2025-01-31T07:40Z', '2025-01-31T07:40Z'],
	['2025/01/31 7:40:05 PM PST', '2025-01-31T19:40:05-08:00'],
	['2025-01-31T07:40+01:00[Europe/Berlin]', '2025-01-31T06:40Z'],
	['Fri Jan 31 07:40:05 UTC 2025', '2025-01-31T07:40:05Z'],
	['7:40 pm, 1/31/2025', '2025-01-31T19:40'],
	['31/01/2025 7:40 p. m.', '2025-01-31T19:40'],
	['2025:01:31 07:40:05', '2025-01-31T07:40:05'],
	['2025-01-31_07-40-05', '2025-01-31T07:40:05'],
	['2025-Jan-31', '2025-01-31T12:00'],
	['2025/1/31(金)', '2025-01-31T12:00'],
	['31 de março de 2025', '2025-03-31T12:00'],
	['Fr,\u00a031.01.2025', '2025-01-31T12:00'],
	['31-dic-25', '2025-12-31T12:00'],
	['45688,25', '2025-01-31T06:00'],
	['1762065000', '2025-11-02T01:30-05:00'],
])('reads %p as %s', async (cell, expectedTime) => {
	expect(await convertTimestamps('Date', [cell])).toEqual([Date.parse(expectedTime)]);
});

test.each(['2025-02-30', '2025-01-31 25:00', '2025-01-31 07:40 CST', 'Friday', '2 days ago', '17'])(
	'skips the date %p',
	async (cell) => {
		expect(await convertTimestamps('Date', [cell])).toEqual([]);
	},
);

test.each([
	[['03/04/2025', '13/04/2025'], 'en-US', '2025-04-03T12:00'],
	[['03/04/2025', '03/14/2025'], 'en-GB', '2025-03-04T12:00'],
	[['03/04/2025'], 'en-US', '2025-03-04T12:00'],
	[['03.04.2025'], 'en-US', '2025-04-03T12:00'],
])('reads the first of %j under %s as %s', async (cells, locale, expectedTime) => {
	const [timestamp] = await convertTimestamps('Date', cells, locale);

	expect(timestamp).toBe(Date.parse(expectedTime));
});

test.each([
	['Year;Month;Day', '2025;3;4', '2025-03-04T12:00'],
	['Day;Month;Year', '4;March;2025', '2025-03-04T12:00'],
	['Year;Month', '2025;3', '2025-03-01T12:00'],
	['Month', 'March 2025', '2025-03-01T12:00'],
	['Month', 'Mar-25', '2025-03-01T12:00'],
	['Month', '03/2025', '2025-03-01T12:00'],
])('combines the columns %p with the cells %p as %s', async (headers, cells, expectedTime) => {
	expect(await convertTimestamps(headers, [cells])).toEqual([Date.parse(expectedTime)]);
});

test('skips an unreadable date under "Data" instead of using the current time', async () => {
	expect(await convertTimestamps('Data', ['3 sty 2025'])).toEqual([]);
});

test('reads a whole serial date among serials with a time as midnight', async () => {
	const timestamps = await convertTimestamps('Date', ['45687.75', '45688', '45688.25']);

	expect(timestamps[1]).toBe(Date.parse('2025-01-31T00:00'));
});

test('reads an unformatted serial date in the epoch of its workbook', async () => {
	const bytes = buildWorkbook(
		{
			Log: [
				['Date', 'Value'],
				[44_226, 1],
			],
		},
		{ WBProps: { date1904: true } },
	);

	const { rows } = await convertContent(bytes, [buildNamedField('Value')]);

	expect(rows[0].measuredAt).toBe(Date.parse('2025-01-31T12:00'));
});

test('takes UTC from the header', async () => {
	expect(await convertTimestamps('Date (UTC)', ['2025-01-31 07:40'])).toEqual([
		Date.parse('2025-01-31T07:40Z'),
	]);
});

test('prefers a full date to a month column', async () => {
	const timestamps = await convertTimestamps('Month;Paid', ['Mar 2025;2025-03-14']);

	expect(timestamps).toEqual([Date.parse('2025-03-14T12:00')]);
});
