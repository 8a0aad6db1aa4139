import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { HOUR_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildEntry } from '@test/support/builders';
import {
	buildQueryTopic,
	buildReceivedEntry,
	buildTopicMap,
	queryEntries,
} from '@test/support/library';

import { pruneQuery } from './library-query';
import { SearchIndexCache } from './search-index';
import { OPERATORS_BY_TYPE } from './value-condition';

const TOPICS = buildTopicMap([buildQueryTopic('Café'), buildQueryTopic('Tea')]);
const MIDNIGHT = new Date(TEST_START_TIME).setHours(0, 0, 0, 0);

const timestamps = fc
	.tuple(fc.constantFrom(1, 0, -6, -7, -29, -30, -89, -90, -200, -400), fc.nat(23), fc.nat(1))
	.map(
		([dayOffset, hour, earlierMs]) => MIDNIGHT + (dayOffset * 24 + hour) * HOUR_MS - earlierMs,
	);
const dates = timestamps.map((timestamp) => format(timestamp, 'yyyy-MM-dd'));
const texts = fc.constantFrom('Café', 'cafe', 'CRÈME', 'sour', 'sweet crème', 'tea');
const numbers = fc.constantFrom(-2, 0, 1, 2, 4);
const topicIds = fc.constantFrom(...TOPICS.keys());
const origins = fc.constantFrom('own', 'own', 'own', 'own', 'nearby', 'community');
const storedValues = {
	Dose: numbers,
	Yield: numbers,
	Time: numbers,
	Bean: texts,
	Decaf: fc.boolean(),
	Roasted: dates,
};
const columns = fc.constantFrom(...TOPICS.get('Tea').fields, { id: 'Ratio', type: 'number' });

/** Mostly yields `defaultValue`, so that a query's filters together still match some entries. */
function generateRarely(arbitrary, defaultValue) {
	return fc.oneof({ arbitrary: fc.constant(defaultValue), weight: 2 }, arbitrary);
}

const entries = fc
	.record({
		topicId: topicIds,
		origin: origins,
		values: fc.record(storedValues, { requiredKeys: [] }),
		rawText: fc.option(texts, { nil: undefined }),
		measuredAt: timestamps,
	})
	.map(({ topicId, values, ...overrides }) =>
		(overrides.origin === 'own' ? buildEntry : buildReceivedEntry)(
			TOPICS.get(topicId),
			values,
			overrides,
		),
	);
const journals = fc
	.array(entries, { minLength: 30, maxLength: 60 })
	.map((list) => list.map((entry, index) => ({ ...entry, createdAt: index })));

const conditions = columns.chain(({ id, type }) =>
	fc.record({
		topicId: topicIds,
		fieldId: fc.constant(id),
		operator: fc.constantFrom(...OPERATORS_BY_TYPE[type]),
		operand: storedValues[id] ?? numbers,
	}),
);
const dateRanges = fc.oneof(
	fc.record({
		kind: fc.constantFrom('today', 'last7Days', 'last30Days', 'last90Days', 'thisYear'),
	}),
	fc.record({ kind: fc.constant('custom'), from: dates, to: dates }),
);
const minutes = fc.nat(23).map((hour) => hour * 60);
const queries = fc
	.record({
		searchText: generateRarely(fc.oneof(texts, fc.constantFrom(' ', 'e t', 'RÈ')), ''),
		topicIds: fc.uniqueArray(topicIds, { maxLength: 2 }),
		origins: generateRarely(fc.uniqueArray(origins, { maxLength: 2 }), []),
		dateRange: generateRarely(dateRanges),
		timeRange: generateRarely(fc.record({ startMinute: minutes, endMinute: minutes })),
		conditions: fc.array(conditions, { maxLength: 3 }),
		sortOrder: fc.record({
			field: fc.option(
				fc.record({ topicId: topicIds, fieldId: columns.map(({ id }) => id) }),
				{ nil: undefined },
			),
			direction: fc.constantFrom('ascending', 'descending'),
		}),
	})
	.map((query) => pruneQuery(query, TOPICS));

function foldValue(value) {
	return typeof value === 'string' ? value.toLowerCase().replace(/[éè]/g, 'e') : value;
}

function readValue({ topicId, values }, field) {
	if (topicId !== field.topicId) return undefined;
	if (field.fieldId !== 'Ratio') return foldValue(values[field.fieldId]);
	const ratio = values.Yield / values.Dose;
	return Number.isFinite(ratio) ? ratio : undefined;
}

function matchesCondition(entry, condition) {
	if (entry.topicId !== condition.topicId) return true;
	const value = readValue(entry, condition);
	if (value === undefined) return condition.operator === 'missing';
	const operand = foldValue(condition.operand);
	return {
		'<': value < operand,
		'≤': value <= operand,
		'=': value === operand,
		'≥': value >= operand,
		'>': value > operand,
		contains: String(value).includes(operand),
		present: true,
		missing: false,
	}[condition.operator];
}

function matchesDate({ measuredAt }, { kind, from, to }) {
	const date = format(measuredAt, 'yyyy-MM-dd');
	if (kind === 'custom') return date >= from && date <= to;
	if (kind === 'thisYear') return date.startsWith(format(TEST_START_TIME, 'yyyy'));
	const ageInDays = differenceInCalendarDays(TEST_START_TIME, measuredAt);
	return ageInDays >= 0 && ageInDays < Number(/\d+/.exec(kind) ?? 1);
}

function matchesTime({ measuredAt }, { startMinute, endMinute }) {
	const hours = [startMinute / 60];
	while ((hours.at(-1) + 1) % 24 !== endMinute / 60) hours.push((hours.at(-1) + 1) % 24);
	return hours.includes(new Date(measuredAt).getHours());
}

function matchesQuery(entry, query) {
	const topic = entry.source?.topic ?? TOPICS.get(entry.topicId);
	const entryTexts = [topic.name, entry.rawText, entry.values.Bean].map(foldValue);
	const terms = foldValue(query.searchText).split(' ');
	return (
		terms.every((term) => entryTexts.some((text) => text?.includes(term))) &&
		(query.topicIds.length === 0 || query.topicIds.includes(entry.topicId)) &&
		(query.origins.length === 0 || query.origins.includes(entry.origin)) &&
		(!query.dateRange || matchesDate(entry, query.dateRange)) &&
		(!query.timeRange || matchesTime(entry, query.timeRange)) &&
		query.conditions.every((condition) => matchesCondition(entry, condition))
	);
}

function runReferenceQuery(journal, query) {
	const { field, direction } = query.sortOrder;
	const sign = direction === 'ascending' ? 1 : -1;
	return journal
		.filter((entry) => matchesQuery(entry, query))
		.sort((left, right) => {
			const timeOrder =
				left.measuredAt - right.measuredAt || left.createdAt - right.createdAt;
			if (!field) return sign * timeOrder;
			const [leftValue, rightValue] = [readValue(left, field), readValue(right, field)];
			if (leftValue === rightValue) return -timeOrder;
			if (leftValue === undefined) return 1;
			if (rightValue === undefined) return -1;
			return leftValue < rightValue ? -sign : sign;
		});
}

function listIds(list) {
	return list.map(({ id }) => id);
}

test('returns the entries of a naive filter and sort, in the same order', async () => {
	await fc.assert(
		fc.asyncProperty(journals, queries, async (journal, query) => {
			const actualEntries = await queryEntries(TOPICS, journal, query);

			expect(listIds(actualEntries)).toEqual(listIds(runReferenceQuery(journal, query)));
		}),
		{ seed: 4, numRuns: 400 },
	);
});

test('an updated search index agrees with a new one after additions, edits and deletions', async () => {
	await fc.assert(
		fc.asyncProperty(journals, journals, texts, async (journal, addedEntries, searchText) => {
			const indexCache = new SearchIndexCache();
			await queryEntries(TOPICS, journal, { searchText }, indexCache);

			const editedEntries = journal
				.slice(5, 10)
				.map((entry) => ({ ...entry, rawText: 'sour' }));
			const nextJournal = [...editedEntries, ...journal.slice(10), ...addedEntries];

			expect(
				listIds(await queryEntries(TOPICS, nextJournal, { searchText }, indexCache)),
			).toEqual(listIds(await queryEntries(TOPICS, nextJournal, { searchText })));
		}),
		{ seed: 4, numRuns: 50 },
	);
});
