import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildSource } from '@test/support/series';
import { buildTemplateTopic } from '@test/support/template-topic';

import { getTopicStatus } from './topic-status';

// Today is Saturday 9 January 2027.
function getStatus(templateKey, rows, newestUnloadedTime) {
	const newestUnloadedTimestamp = newestUnloadedTime && Date.parse(newestUnloadedTime);
	const source = {
		...buildSource(buildTemplateTopic(templateKey), rows),
		newestUnloadedTimestamp,
	};
	return getTopicStatus(source, TEST_START_TIME);
}

const DRINKS = [
	['2027-01-08T23:59', { Amount: 500 }],
	['2027-01-09T00:00', { Amount: 250 }],
	['2027-01-09T08:00', { Amount: 330 }],
];

test('totals an amount from midnight', () => {
	expect(getStatus('water', DRINKS)).toMatchObject({ kind: 'today', total: 580 });
});

test('starts the day of a one-tap topic at zero', () => {
	expect(getStatus('water', DRINKS.slice(0, 1))).toMatchObject({ kind: 'today', total: 0 });
});

test('gives no total while part of today is not loaded', () => {
	expect(getStatus('water', DRINKS, '2027-01-09T00:00')).toEqual({ kind: 'loading' });
});

test('gives the total once today is loaded', () => {
	expect(getStatus('water', DRINKS, '2027-01-08T23:59')).toMatchObject({ total: 580 });
});

test('gives no last value while a newer entry may be missing', () => {
	const rows = [['2027-01-02T08:00', { Weight: 70 }]];

	expect(getStatus('body-weight', rows, '2027-01-05T08:00')).toEqual({ kind: 'loading' });
});

test('gives the last value of an amount that was not logged today', () => {
	const status = getStatus('running', [['2027-01-07T08:00', { Distance: 8.2 }]]);

	expect(status).toMatchObject({ kind: 'last-value', columnValues: [{ value: 8.2 }] });
});

test('counts only the yeses', () => {
	const status = getStatus('habit', [
		['2027-01-09T07:00', { Done: true }],
		['2027-01-09T08:00', { Done: false }],
	]);

	expect(status).toMatchObject({ total: 1, measuredAt: Date.parse('2027-01-09T07:00') });
});

test('adds the calories of different dishes', () => {
	const status = getStatus('meals', [
		['2027-01-09T07:00', { Dish: 'Oats', Calories: 350 }],
		['2027-01-09T09:00', { Dish: 'Toast', Calories: 200 }],
	]);

	expect(status).toMatchObject({ total: 550, entryName: undefined });
});

test('does not add the doses of different medicines', () => {
	const status = getStatus('medication', [
		['2027-01-09T01:00', { Medicine: 'ibuprofen', Dose: 200 }],
		['2027-01-09T05:00', { Medicine: 'Paracetamol', Dose: 500 }],
		['2027-01-09T09:00', { Medicine: 'Ibuprofen', Dose: 200 }],
	]);

	expect(status).toMatchObject({ total: 400, entryName: 'Ibuprofen' });
});
