import { defineField, defineFormula } from '@/domain/templates/template-fields';
import { buildTopic } from '@test/support/builders';
import { buildInterval, buildSource } from '@test/support/series';

import { resolveChartSettings } from './chart-settings';
import { getSpanInterval } from './chart-span';

const currentTime = Date.parse('2027-01-09T00:00');
const topic = buildTopic({
	fields: [
		defineField('Distance', 'number', { unit: 'km' }),
		defineField('Time', 'duration', { meaning: 'amount' }),
		defineField('Walked', 'number', { unit: 'km' }),
		defineField('Shoes', 'text'),
	],
	formulas: [defineFormula('Share', ['Walked', '÷', 'Distance'])],
});

function resolveSettings({ rows = [], view = {}, headlineFieldIds = [], targets }) {
	return resolveChartSettings(
		buildSource({ ...topic, headlineFieldIds }, rows),
		view,
		{ currentTime, firstWeekday: 1 },
		targets,
	);
}

test.each([
	['7-days', 'a topic in its first week', ['2027-01-08']],
	['30-days', 'values from two weeks', ['2026-12-28', '2027-01-08']],
	['3-months', 'monthly values', ['2026-11-01', '2026-12-01', '2027-01-01']],
	['12-months', 'one recent value after a gap', ['2026-05-01', '2027-01-08']],
	['all', 'values from years ago', ['2021-05-01']],
])('the initial span is %s for %s', (expectedKind, _name, days) => {
	const rows = days.map((day) => [`${day}T08:00`, { Distance: 1 }]);

	expect(resolveSettings({ rows }).span.kind).toBe(expectedKind);
});

test.each([
	['a line', undefined, '2026-10-10', '2027-01-09'],
	['weekly bars', 'week', '2026-10-12', '2027-01-10'],
	['monthly bars', 'month', '2026-11-01', '2027-01-31'],
])('three months of %s cover whole units', (_name, barUnit, firstDay, lastDay) => {
	const interval = getSpanInterval(
		{ kind: '3-months' },
		{ currentTime, firstWeekday: 1 },
		{ barUnit },
	);

	expect(interval).toEqual(buildInterval(firstDay, lastDay));
});

test('the initial field is the first that has a value', () => {
	expect(resolveSettings({ rows: [[currentTime, { Walked: 2 }]] }).field.id).toBe('Walked');
});

test('a remembered field or split that was removed gives way to the default', () => {
	const settings = resolveSettings({ view: { fieldId: 'removed', splitId: 'removed' } });

	expect(settings).toMatchObject({ field: { id: 'Distance' }, split: undefined });
});

test.each([
	['the headline', ['Share'], 'Share'],
	['a headline pair in one unit', ['Distance', 'Walked'], 'Distance/Walked'],
	['the first of a headline pair in two units', ['Time', 'Distance'], 'Time'],
])('the fields start with %s', (_name, headlineFieldIds, expectedId) => {
	expect(resolveSettings({ headlineFieldIds }).fields[0].id).toBe(expectedId);
});

test.each([
	['a level is a line', { fieldId: 'Distance' }, 'values'],
	['an amount is bars', { fieldId: 'Time' }, 'totals'],
	['a level can be totalled', { fieldId: 'Distance', mode: 'week' }, 'week'],
	['a ratio cannot be totalled', { fieldId: 'Share', mode: 'week' }, 'values'],
])('%s', (_title, view, expectedMode) => {
	expect(resolveSettings({ view }).mode).toBe(expectedMode);
});

test.each([
	['is split by the name', { Bean: 'Kenya' }, 'Bean'],
	['is not split until an entry has a name', {}, undefined],
])('a topic with a naming field %s', (_title, values, expectedId) => {
	const namedTopic = buildTopic({ fields: [defineField('Bean', 'text', { isEntryName: true })] });
	const source = buildSource(namedTopic, [[currentTime, values]]);

	expect(resolveChartSettings(source, {}, { currentTime, firstWeekday: 1 }).split?.id).toBe(
		expectedId,
	);
});

test.each([
	[undefined, 'week'],
	[{ kind: '12-months' }, 'week'],
	[{ kind: '7-days' }, 'day'],
])('with a weekly target, the span %j has a bar for each %s', (span, expectedUnit) => {
	const targets = [{ target: { fieldId: 'Time', period: 'week' } }];
	const rows = [['2027-01-08T08:00', { Time: 60 }]];

	expect(resolveSettings({ rows, view: { fieldId: 'Time', span }, targets }).barUnit).toBe(
		expectedUnit,
	);
});

test('offers no field that every entry lacks', () => {
	const { fields } = resolveSettings({ rows: [[currentTime, { Distance: 5, Time: 1500 }]] });

	expect(fields.map(({ id }) => id)).toEqual(['Distance', 'Time', 'entry-count']);
});

test('offers a field that only an entry before the newest 100 has', () => {
	const newerRows = Array.from({ length: 100 }, () => [currentTime, { Distance: 5 }]);

	const { fields } = resolveSettings({
		rows: [['2025-01-01T08:00', { Walked: 1 }], ...newerRows],
	});

	expect(fields.map(({ id }) => id)).toContain('Walked');
});

test('the statistic chosen for groups has no effect without a split', () => {
	expect(resolveSettings({ view: { groupStat: 'max' } }).groupStat).toBe('mean');
});
