import { range } from 'd3-array';

import { choosePaper } from '@/domain/report/paper';
import { resolveReportSettings } from '@/domain/report/report-settings';
import { HOUR_MS } from '@/domain/time';
import { TimeSlicer } from '@/domain/time-slicer';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildField, buildTopic } from '@test/support/builders';
import { listTableRows } from '@test/support/report';
import { buildSource } from '@test/support/series';
import { createTestFormatter } from '@test/support/test-formatter';

import { createReportDocument } from './report-document';
import { renderReportHtml } from './report-html';

const formatter = createTestFormatter();
const CALENDAR = { currentTime: TEST_START_TIME, firstWeekday: 1 };
const CHOICES = { span: { kind: 'all' }, excludedColumnIds: [], includesNotes: true };

function createDocument(source, choices) {
	const settings = resolveReportSettings(source, { ...CHOICES, ...choices }, CALENDAR, []);
	return createReportDocument({ ...settings, formatter, ownName: 'Owner' }, new TimeSlicer());
}

async function renderHtml(source, { choices, locale = 'en-GB', repeatsTableHeaders = true } = {}) {
	const { document } = await createDocument(source, choices);
	return renderReportHtml(document, {
		formatter,
		paper: choosePaper(locale),
		repeatsTableHeaders,
	});
}

function buildHourlySource(entryCount) {
	return buildSource(
		buildTopic(),
		range(entryCount).map((index) => [TEST_START_TIME - index * HOUR_MS, { Dose: 18 }]),
	);
}

test('markup in any of the user’s texts stays text', async () => {
	const markup = '"></title><img src=x>&amp;';
	const fields = [
		buildField({ name: markup, unit: markup }),
		buildField({ name: 'Name', type: 'text', isEntryName: true }),
	];
	const source = buildSource(buildTopic({ name: markup, fields }), [
		['2027-01-01T08:00', { [markup]: 1, Name: markup }, { rawText: markup }],
		['2027-01-02T08:00', { [markup]: 2, Name: 'Other' }, { source: { authorName: markup } }],
	]);

	const html = await renderHtml({ ...source, isShared: true });

	expect(html).not.toMatch(/<img|&amp;/);
	expect(html).toContain('<h1>&#34;&#62;&#60;/title&#62;&#60;img src=x&#62;&#38;amp;</h1>');
});

test('the page refers to no resource and forbids every request', async () => {
	const html = await renderHtml(buildHourlySource(5));

	expect(html).not.toMatch(/\/\/|url\(|src=|href=|@import/);
	expect(html).toContain("default-src 'none'");
});

test.each([
	['en-US', 'Letter'],
	['fr-CA', 'Letter'],
	['en-DE', 'A4'],
	['en', 'A4'],
])('%s prints on %s', async (locale, paperName) => {
	expect(await renderHtml(buildHourlySource(1), { locale })).toContain(`size: ${paperName};`);
});

test.each([
	[true, 1],
	[false, 3],
])(
	'with repeatsTableHeaders %s, 40 readings have %d headers',
	async (repeatsTableHeaders, expectedCount) => {
		const rows = listTableRows(
			await renderHtml(buildHourlySource(40), { repeatsTableHeaders }),
		);

		expect(rows.filter((row) => row.startsWith('Date'))).toHaveLength(expectedCount);
		expect(rows.filter((row) => /^\d+ Jan/.test(row))).toHaveLength(40);
	},
);

test('fields that do not fit across the page continue in another table', async () => {
	const names = range(10).map((index) => `Measurement${index}`);
	const topic = buildTopic({ fields: names.map((name) => buildField({ name })) });
	const values = Object.fromEntries(names.map((name, index) => [name, index]));

	const rows = listTableRows(
		await renderHtml(buildSource(topic, [['2027-01-01T12:00', values]])),
	);

	expect(rows.filter((row) => row.startsWith('1 Jan'))).toEqual([
		'1 Jan | 12:00 | 0 | 1 | 2 | 3 | 4 | 5 | 6',
		'1 Jan | 12:00 | 7 | 8 | 9',
	]);
});

test('a meter is summarised by its use, and listed by its readings', async () => {
	const topic = buildTopic({
		fields: [buildField({ name: 'Gas', unit: 'kWh', meaning: 'meter' })],
	});
	const source = buildSource(topic, [
		['2027-01-01T12:00', { Gas: 100 }],
		['2027-01-05T12:00', { Gas: 140 }],
	]);

	expect(listTableRows(await renderHtml(source))).toEqual([
		'Summary | Entries | Total',
		'Gas: use (kWh) | 2 | 40',
		'Date | Time | Gas (kWh)',
		'1 Jan | 12:00 | 100',
		'5 Jan | 12:00 | 140',
	]);
});

test('a shared topic names each person', async () => {
	const source = buildSource(buildTopic({ fields: [] }), [
		['2027-01-01T12:00', {}],
		['2027-01-02T12:00', {}, { origin: 'nearby', source: { authorName: 'Partner' } }],
	]);

	const html = await renderHtml(
		{ ...source, isShared: true },
		{ choices: { splitId: 'person' } },
	);

	expect(listTableRows(html)).toEqual([
		'Summary | Entries',
		'Entry count | 2',
		'Owner | 1',
		'Partner | 1',
		'Date | Time | Person',
		'1 Jan | 12:00 | Owner',
		'2 Jan | 12:00 | Partner',
	]);
});

test.each([0, 5001])('there is no document for %d entries', async (entryCount) => {
	const result = await createDocument(buildHourlySource(entryCount));

	expect([result.entryCount, result.document]).toEqual([entryCount, undefined]);
});
