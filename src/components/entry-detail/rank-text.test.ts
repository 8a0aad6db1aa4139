import { rankEntry } from '@/domain/series/rank-entry';
import { TimeSlicer } from '@/domain/time-slicer';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildSource } from '@test/support/series';
import { buildTemplateTopic } from '@test/support/template-topic';
import { createTestFormatter } from '@test/support/test-formatter';

import { describeChange, describeRank } from './rank-text';

const formatter = createTestFormatter();

/** Logs `valueSets` every second day from 1 January, and ranks the one at `entryIndex`. */
async function rankValues(templateKey, valueSets, entryIndex = -1) {
	const rows = valueSets.map((values, index) => [new Date(2027, 0, 1 + 2 * index), values]);
	const source = buildSource(buildTemplateTopic(templateKey), rows);
	const entry = [...source.entryList.getAll()].reverse().at(entryIndex);
	const [rank] = await rankEntry({ source, entry }, new TimeSlicer());
	return rank;
}

function rankWeights(weights, entryIndex) {
	return rankValues(
		'body-weight',
		weights.map((Weight) => ({ Weight })),
		entryIndex,
	);
}

test.each([
	[[70], undefined],
	[[70, 71, 72], 'Highest so far'],
	[[70, 71, 69], 'Lowest so far'],
	[[70, 72, 72], 'Higher than 1 of 2 earlier entries'],
	[[69, 72, 73, 70], 'Lower than 2 of 3 earlier entries'],
	[[70, 70], 'The same as every earlier entry'],
])('describes the last of %j as %p', async (weights, expectedText) => {
	expect(describeRank(formatter, await rankWeights(weights))).toBe(expectedText);
});

test('does not say "so far" of a record that a later entry broke', async () => {
	expect(describeRank(formatter, await rankWeights([70, 71, 72], 1))).toBe('Highest until then');
});

test('gives the exact change since the previous entry', async () => {
	const rank = await rankWeights([70.2, 71.45]);

	expect(describeChange(formatter, rank, TEST_START_TIME)).toBe('1.25 kg more than on 1 Jan');
});

test('compares only entries of the same name', async () => {
	const rank = await rankValues('lifting', [
		{ Exercise: 'bench press', Weight: 60 },
		{ Exercise: 'Deadlift', Weight: 120 },
		{ Exercise: 'Bench press', Weight: 62.5 },
	]);

	expect(describeRank(formatter, rank)).toBe('Highest so far');
});

test('ranks a meter by its use per day, not by its reading', async () => {
	const rank = await rankValues(
		'meter',
		[14_000, 14_020, 14_036].map((Reading) => ({ Reading })),
	);

	expect([rank.value, describeRank(formatter, rank)]).toEqual([8, 'Lowest so far']);
});
