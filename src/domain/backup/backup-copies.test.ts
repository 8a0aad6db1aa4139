import { DAY_MS } from '@/domain/time';

import { addCopy, markLastCopy } from './backup-copies';

function addDays(copies, days) {
	return days.reduce(
		(keptCopies, day) => addCopy(keptCopies, { createdAt: day * DAY_MS }),
		copies,
	);
}

function listDays(copies) {
	return copies.map(({ createdAt }) => createdAt / DAY_MS);
}

test('keeps at most four copies of a daily user, one of them 20 to 40 days old', () => {
	let copies = addDays([], [...Array(20).keys()]);
	for (let day = 20; day < 365; day += 1) {
		copies = addDays(copies, [day]);

		const ages = listDays(copies).map((copyDay) => day - copyDay);
		expect(ages.length).toBeLessThanOrEqual(4);
		expect(ages.slice(-2)).toEqual([1, 0]);
		expect(Math.abs(ages[0] - 30)).toBeLessThanOrEqual(10);
	}
});

test('keeps the copies from before a long pause', () => {
	expect(listDays(addDays([], [0, 1, 2, 300]))).toEqual([0, 2, 300]);
});

test('keeps the last written copies after the clock was a year ahead', () => {
	expect(listDays(addDays([], [0, 365, 366, 2, 3])).slice(-2)).toEqual([2, 3]);
});

test('keeps one marked copy for each kind of event', () => {
	let copies = markLastCopy(addDays([], [0, 1]), 'salvage');
	copies = markLastCopy(addDays(copies, [2]), 'bulk-deletion');
	copies = markLastCopy(addDays(copies, [3]), 'bulk-deletion');

	expect(listDays(addDays(copies, [4, 5, 6]))).toEqual([0, 1, 3, 5, 6]);
});
