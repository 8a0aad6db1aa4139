import { HOUR_MS } from '@/domain/time';
import { EMPTY_ENTRY_LIST } from '@/stores/entry-list';
import { buildEntry, buildTopic } from '@test/support/builders';

import { getWindowInterval, getWindowPoints } from './window';

const topic = buildTopic();

function getWindowDoses(doseByLocalTime, windowDays, localTime) {
	const entries = Object.entries(doseByLocalTime).map(([time, Dose]) =>
		buildEntry(topic, { Dose }, { measuredAt: Date.parse(time) }),
	);
	return getWindowPoints(
		EMPTY_ENTRY_LIST.applyChanges([], entries),
		topic.fields[0],
		getWindowInterval(windowDays, Date.parse(localTime)),
	).map(({ value }) => value);
}

test('covers whole local days up to the end of today', () => {
	const doseByLocalTime = {
		'2027-01-02T23:59:59.999': 1,
		'2027-01-03T00:00': 2,
		'2027-01-09T23:59:59.999': 3,
		'2027-01-10T00:00': 4,
	};

	expect(getWindowDoses(doseByLocalTime, 7, '2027-01-09T09:41')).toEqual([2, 3]);
});

test('keeps a zero and leaves out a missing value', () => {
	const doseByLocalTime = { '2027-01-09T07:00': 0, '2027-01-09T08:00': undefined };

	expect(getWindowDoses(doseByLocalTime, 1, '2027-01-09T09:41')).toEqual([0]);
});

test.each([
	['start', '2027-03-15T00:30', 167],
	['end', '2027-11-08T23:30', 169],
])('covers seven local days across the %s of daylight saving', (_title, localTime, hourCount) => {
	const { start, end } = getWindowInterval(7, Date.parse(localTime));

	expect(end + 1 - start).toBe(hourCount * HOUR_MS);
});
