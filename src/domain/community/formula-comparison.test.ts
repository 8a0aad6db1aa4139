import { defineField, defineFormula } from '@/domain/templates/template-fields';
import { buildTopic } from '@test/support/builders';

import { pairFields } from './field-mapping';
import { compareFormulas } from './formula-comparison';

const PACE = defineFormula('Pace', ['Time', '÷', 'Distance']);
const KILOMETRES_PER_MILE = 1.609344;
/** The median pace is 300 s/km, whereas the median time over the median distance is 360. */
const SAMPLES = [
	[1, 200],
	[2, 480],
	[5, 1800],
	[10, 3000],
	[20, 8000],
].map(([Distance, Time], index) => ({ authorId: index % 2, values: { Distance, Time } }));
const OWN_ENTRIES = [{ values: { Distance: 2, Time: 1000 } }];

function buildRunningTopic(unit, formulas, ...otherFields) {
	const fields = [defineField('Distance', 'number', { unit }), defineField('Time', 'duration')];
	return buildTopic({ fields: [...fields, ...otherFields], formulas });
}

function compareRuns(localTopic, samples = SAMPLES) {
	const snapshot = buildRunningTopic('km', [PACE]);
	const topics = {
		communityTopic: { snapshot },
		localTopic,
		fieldPairs: pairFields(localTopic, snapshot),
	};
	return compareFormulas(topics, samples, OWN_ENTRIES);
}

test('gives the quartiles of a community’s formula over its posts', () => {
	expect(compareRuns(buildRunningTopic('km', []))).toMatchObject([
		{
			field: { name: 'Pace' },
			own: { median: 500 },
			community: { lowerQuartile: 240, median: 300, upperQuartile: 360 },
		},
	]);
});

test('uses the user’s formula of the same name, in their unit', () => {
	expect(compareRuns(buildRunningTopic('mi', [PACE]))).toMatchObject([
		{ own: { median: 500 }, community: { median: expect.closeTo(300 * KILOMETRES_PER_MILE) } },
	]);
});

test('counts no post without a result', () => {
	const samples = [
		...SAMPLES,
		{ authorId: 2, values: { Time: 60 } },
		{ authorId: 2, values: { Distance: 0, Time: 60 } },
	];

	const [{ community }] = compareRuns(buildRunningTopic('km', []), samples);

	expect(community).toMatchObject({ postCount: 5, memberCount: 2 });
});

test('omits a formula that needs a field which the community lacks', () => {
	const formulas = [PACE, defineFormula('Stride', ['Distance', '÷', 'Steps'])];

	const comparisons = compareRuns(
		buildRunningTopic('km', formulas, defineField('Steps', 'number')),
	);

	expect(comparisons.map(({ field }) => field.name)).toEqual(['Pace']);
});
