import { buildEntry, buildField, buildTopic, buildValues } from '@test/support/builders';

import { compareFields } from './comparison';
import { findMatchingEntries, validateAnswer } from './data-request';
import { convertPairedValues, pairFields } from './field-mapping';
import { findLinkCandidates } from './link-candidates';
import { createMemberNameLookup } from './member';

function buildSingleFieldTopic(field) {
	return buildTopic({ fields: [buildField(field)] });
}

function buildNamedTopic(topicName, fieldNames) {
	return buildTopic({ name: topicName, fields: fieldNames.map((name) => buildField({ name })) });
}

describe('field mapping', () => {
	test.each([
		[{ unit: '°F' }, 212, { unit: '°C' }, 100],
		[{ unit: 'mi' }, 5.2, { unit: 'km' }, 8.37],
		[{ unit: 'km' }, 42.195, { unit: 'mi' }, 26.2188],
		[{ unit: 'h' }, 7.3, { type: 'duration' }, 26_280],
		[{ unit: 'km' }, 8.123456, { unit: 'km' }, 8.123456],
		[{ type: 'duration' }, 90, { unit: 'min' }, 1.5],
		[{ unit: 'min' }, 2, { type: 'duration' }, 120],
		[{ unit: 'clicks' }, 12, { unit: 'click' }, 12],
		[{}, 7, {}, 7],
		[{ type: 'text' }, 'Guji', { type: 'text' }, 'Guji'],
	])('converts %j %p to %j %p', (localField, value, communityField, expectedValue) => {
		const localTopic = buildSingleFieldTopic(localField);
		const communityTopic = buildSingleFieldTopic(communityField);

		const values = convertPairedValues(
			pairFields(localTopic, communityTopic),
			buildValues(localTopic, { Value: value }),
		);

		expect(values).toEqual(buildValues(communityTopic, { Value: expectedValue }));
	});

	test.each([
		[{ unit: 'g' }, { unit: 'ml' }],
		[{}, { unit: 'g' }],
		[{ type: 'text' }, {}],
		[{ name: 'Weight' }, { name: 'Height' }],
		[{ isHidden: true }, {}],
	])('does not pair %j with %j', (localField, communityField) => {
		expect(
			pairFields(buildSingleFieldTopic(localField), buildSingleFieldTopic(communityField)),
		).toEqual([]);
	});

	test('pairs a field that has the community’s name as an alias', () => {
		const localTopic = buildSingleFieldTopic({ name: 'Elevation', aliases: ['climb'] });

		expect(pairFields(localTopic, buildSingleFieldTopic({ name: 'Climb' }))).toHaveLength(1);
	});

	test('prefers a name to an alias', () => {
		const localTopic = buildSingleFieldTopic({ name: 'Elevation', aliases: ['climb'] });
		const communityTopic = buildNamedTopic('Running', ['Climb', 'Elevation']);

		expect(pairFields(localTopic, communityTopic)).toMatchObject([
			{ communityField: { name: 'Elevation' } },
		]);
	});

	test('keeps a stored pair after the local field is renamed', () => {
		const localTopic = buildSingleFieldTopic({ name: 'Coffee in' });
		const communityTopic = buildSingleFieldTopic({ name: 'Dose' });
		const storedPairs = { [communityTopic.fields[0].id]: localTopic.fields[0].id };

		expect(pairFields(localTopic, communityTopic, storedPairs)).toHaveLength(1);
	});
});

test.each([
	['Running', ['Distance', 'Time', 'Climb'], false],
	['Shots', ['Dose', 'Time', 'Grind'], true],
	['Doses', ['Dose'], true],
	['espresso', ['Grind', 'Time', 'Rating'], true],
	['Espresso', ['Grind'], false],
])('%s with the fields %j is a link candidate for Espresso: %p', (name, fieldNames, isExpected) => {
	const communityTopic = buildNamedTopic('Espresso', ['Dose', 'Yield', 'Time']);

	const candidates = findLinkCandidates([buildNamedTopic(name, fieldNames)], communityTopic);

	expect(candidates.length > 0).toBe(isExpected);
});

describe('compareFields', () => {
	const localTopic = buildSingleFieldTopic({ unit: 'kg' });
	const communityTopic = buildSingleFieldTopic({ unit: 'g' });
	const pairs = pairFields(localTopic, communityTopic);

	test('gives the community’s quartiles in the user’s unit', () => {
		const quartiles = { lowerQuartile: 1500, median: 2000, upperQuartile: 2500 };
		const fields = [
			{ fieldId: communityTopic.fields[0].id, postCount: 5, memberCount: 2, ...quartiles },
		];

		expect(compareFields(communityTopic, { fields }, pairs, [])).toMatchObject([
			{
				field: { unit: 'kg' },
				community: { lowerQuartile: 1.5, median: 2, upperQuartile: 2.5 },
			},
		]);
	});

	test('gives the median of the user’s entries that have a value', () => {
		const entries = [{ Value: 10 }, { Value: 1 }, {}, { Value: 2 }, { Value: 3 }].map(
			(values) => buildEntry(localTopic, values),
		);

		const [{ own }] = compareFields(communityTopic, { fields: [] }, pairs, entries);

		expect(own).toEqual({ median: 2.5, entryCount: 4 });
	});

	test.each([
		[4, 2, false],
		[5, 1, false],
		[5, 2, true],
	])(
		'with %i posts by %i members, has community figures: %p',
		(postCount, memberCount, isExpected) => {
			const fields = [{ fieldId: communityTopic.fields[0].id, postCount, memberCount }];

			const [{ community }] = compareFields(communityTopic, { fields }, pairs, []);

			expect(community !== undefined).toBe(isExpected);
		},
	);
});

describe('data requests', () => {
	test('match the whole of their first and last local day', () => {
		const topic = buildSingleFieldTopic();
		const times = [
			'2027-03-12T23:59',
			'2027-03-13T00:00',
			'2027-03-14T23:59',
			'2027-03-15T00:00',
		];
		const entries = times.map((time) =>
			buildEntry(topic, { Value: 1 }, { measuredAt: Date.parse(time) }),
		);
		const request = { payload: { from: '2027-03-13', to: '2027-03-14' } };

		expect(findMatchingEntries(entries, request, pairFields(topic, topic)[0])).toEqual(
			entries.slice(1, 3),
		);
	});

	test.each([
		[0, 18, 'no-values'],
		[10_000, 18.25, undefined],
		[10_001, 18, 'too-many-values'],
		[400, 'x'.repeat(2000), 'too-large'],
	])('validate an answer of %i values', (pointCount, value, expectedCode) => {
		expect(
			validateAnswer(Array(pointCount).fill({ measuredAt: Date.UTC(2027, 0), value })),
		).toBe(expectedCode);
	});
});

describe('member names', () => {
	function listNames(displayNames) {
		const members = displayNames.map((displayName, index) => ({
			displayName,
			publicKey: String(index).repeat(64),
		}));
		return members.map(({ publicKey }) => publicKey).map(createMemberNameLookup(members));
	}

	test('are unchanged while they are unique', () => {
		expect(listNames(['Roaster', 'Taster'])).toEqual(['Roaster', 'Taster']);
	});

	test('get different digits if they differ only in case, accents or invisible characters', () => {
		const tags = listNames(['Roaster', 'róaster', 'Roast\u200ber']).map(
			(name) => / · (\d{5})$/.exec(name)[1],
		);

		expect(new Set(tags).size).toBe(3);
	});

	test('stay distinct if one imitates another’s digits', () => {
		const [taggedName] = listNames(['Roaster', 'Roaster']);

		expect(new Set(listNames(['Roaster', 'Roaster', taggedName])).size).toBe(3);
	});
});
