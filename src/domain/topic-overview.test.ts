import { buildField, buildTopic } from '@test/support/builders';
import { buildSource } from '@test/support/series';

import { findLastValues, listBannerValues, listRecentEntries } from './topic-overview';

function getBannerValues(fields, rows) {
	const topic = buildTopic({ fields: fields.map(buildField) });
	return listBannerValues(topic, listRecentEntries(buildSource(topic, rows)));
}

function findLastCoffeeValue(rows) {
	const topic = buildTopic();
	return findLastValues(topic, listRecentEntries(buildSource(topic, rows))).columnValues[0].value;
}

test('the last value skips newer entries that lack the headline', () => {
	const value = findLastCoffeeValue([
		['2027-01-01T08:00', { Dose: 19 }],
		['2027-01-02T08:00', { Time: 27 }],
	]);

	expect(value).toBe(19);
});

test('the last value is of another field if no entry has the headline', () => {
	expect(findLastCoffeeValue([['2027-01-02T08:00', { Time: 27 }]])).toBe(27);
});

test('a banner draws only the entries that have the last name', () => {
	const values = getBannerValues(
		[{ name: 'Exercise', type: 'text', isEntryName: true }, { name: 'Weight' }],
		[
			['2027-01-01T08:00', { Exercise: 'squat', Weight: 80 }],
			['2027-01-02T08:00', { Exercise: 'Deadlift', Weight: 120 }],
			['2027-01-03T08:00', { Exercise: 'Squat', Weight: 85 }],
		],
	);

	expect(values).toEqual([80, 85]);
});

test('a banner draws the daily totals of an amount', () => {
	const values = getBannerValues(
		[{ name: 'Amount', meaning: 'amount' }],
		[
			['2027-01-01T08:00', { Amount: 250 }],
			['2027-01-01T12:00', { Amount: 250 }],
			['2027-01-02T08:00', { Amount: 250 }],
		],
	);

	expect(values).toEqual([500, 250]);
});

test('a banner draws the daily use of a meter', () => {
	const values = getBannerValues(
		[{ name: 'Reading', meaning: 'meter' }],
		[
			['2027-01-01T00:00', { Reading: 14_000 }],
			['2027-02-01T00:00', { Reading: 14_310 }],
			['2027-02-03T00:00', { Reading: 14_326 }],
		],
	);

	expect(values).toEqual([10, 8]);
});

test('a banner draws the daily counts of a topic without fields', () => {
	const values = getBannerValues(
		[],
		[['2027-01-01T08:00'], ['2027-01-01T12:00'], ['2027-01-03T08:00']],
	);

	expect(values.slice(-4)).toEqual([0, 2, 0, 1]);
});
