import { array, assert, constantFrom, property } from 'fast-check';

import { getTemplateFields, PARSE_OPTIONS, parseText } from '@test/support/parser-topics';

import { parseEntries } from './parse-entries';
import { buildTopicProfile } from './topic-profile';

function parseTemplateEntries(templateKey, text) {
	return parseEntries(text, getTemplateFields(templateKey), PARSE_OPTIONS);
}

function listTimes(entries) {
	return entries.map(
		({ timeSuggestion }) => timeSuggestion && new Date(timeSuggestion.timestamp),
	);
}

test('gives each entry its own part of the note', () => {
	const entries = parseTemplateEntries('lifting', '- squat 5x5 85\n- bench 60x8, 62.5x6 grindy');

	expect(entries.map(({ text }) => text)).toEqual([
		'squat 5x5 85',
		'bench 60x8',
		'62.5x6 grindy',
	]);
});

test('keeps match ranges relative to the whole note', () => {
	const [, second] = parseTemplateEntries('body-weight', '81.4\n81.1');

	expect(second.matchRanges).toEqual([{ fieldId: 'Weight', start: 5, end: 9 }]);
});

test('continues the previous name', () => {
	const [, second] = parseTemplateEntries('lifting', 'bench 60x8, 70x6');

	expect(second.values).toEqual({ Exercise: 'bench', Weight: 70, Reps: 6 });
});

test('takes unknown words at the start of a further line as its name', () => {
	const [, second] = parseTemplateEntries('lifting', 'bench 60x8\njefferson 70x6');

	expect(second.values.Exercise).toBe('jefferson');
});

test('makes one entry of each count in a list of repetitions', () => {
	const entries = parseTemplateEntries('lifting', 'squat 3 sets, 80kg 5/4/4');

	expect(entries.map(({ values }) => values)).toEqual(
		[5, 4, 4].map((Reps) => ({ Exercise: 'squat', Weight: 80, Reps })),
	);
});

test('reads a pasted month of readings', () => {
	const text = Array.from({ length: 60 }, (_, index) => `${110 + index}/80 64`).join('\n');

	expect(
		parseTemplateEntries('blood-pressure', text).map(({ values }) => values.Systolic),
	).toEqual(Array.from({ length: 60 }, (_, index) => 110 + index));
});

test('dates each entry by its day, and leaves that of today at the present time', () => {
	const entries = parseTemplateEntries('body-weight', 'thu 80.2 fri 80.0 sat 79.7');

	expect(listTimes(entries)).toEqual([
		new Date(2027, 0, 7, 12),
		new Date(2027, 0, 8, 12),
		undefined,
	]);
});

test('puts a time without a day on the previous day', () => {
	const entries = parseTemplateEntries('blood-pressure', 'monday 7am 131/84, 8am 122/78');

	expect(listTimes(entries)).toEqual([new Date(2027, 0, 4, 7), new Date(2027, 0, 4, 8)]);
});

test('reads "am" and "pm" before readings as parts of the day', () => {
	const entries = parseTemplateEntries('blood-pressure', 'yesterday am 131/84, pm 124/80');

	expect(listTimes(entries)).toEqual([new Date(2027, 0, 8, 8), new Date(2027, 0, 8, 19)]);
});

test('starts an entry at a new name whose values are unusual', () => {
	const fields = getTemplateFields('lifting');
	const profile = buildTopicProfile(
		fields,
		Array(40).fill({ values: { Sets: 5, Reps: 5, Weight: 60 } }),
	);

	const entries = parseEntries('62.5x6\nface pulls 3x15 20', fields, {
		...PARSE_OPTIONS,
		profile,
	});

	expect(entries.map(({ values }) => values.Weight)).toEqual([62.5, 20]);
});

test('does not split a list that is too long to read to its end', () => {
	expect(parseTemplateEntries('blood-pressure', '120/80 64\n'.repeat(70))).toHaveLength(1);
});

test('applies a heading day to every entry', () => {
	const entries = parseTemplateEntries('lifting', 'yesterday\nsquat 3x5 90\ndips 3x10');

	expect(listTimes(entries)).toEqual([new Date(2027, 0, 8, 12), new Date(2027, 0, 8, 12)]);
});

test.each([
	['nothing', 'espresso', ''],
	['one value on each line', 'espresso', 'dose 18\nyield 38\ntime 29'],
	['a list of different fields', 'espresso', '18g, 36g, 28s'],
	['a correction', 'body-weight', '80.2, actually 80.6'],
	['a plan', 'lifting', 'squat 3x5 100kg, next time 102.5kg'],
	['a comparison with another day', 'body-weight', '82 kg yesterday, 81.5 today'],
	['a part of the distance', 'running', '10k in 52:00, last 2k fast'],
])('keeps a note with %s as one entry', (_kind, templateKey, text) => {
	expect(parseTemplateEntries(templateKey, text)).toEqual([
		{ ...parseText(text, getTemplateFields(templateKey)), text, start: 0, end: text.length },
	]);
});

test('gives every entry of a split note a value and a part of the text', () => {
	const fragments = "5 8 60 81.4 120/80 7:30 x / , ; - @ kg h mon gestern d' à bench zweiund rpe";
	const notes = array(constantFrom(...fragments.split(' '), ' ', ' ', '\n'), {
		maxLength: 24,
		size: 'max',
	}).map((parts) => parts.join(''));
	const topics = constantFrom('lifting', 'blood-pressure', 'body-weight', 'sleep').map(
		getTemplateFields,
	);

	assert(
		property(notes, topics, constantFrom('en-GB', 'de-DE', 'fr-FR'), (note, fields, locale) => {
			const entries = parseEntries(note, fields, { ...PARSE_OPTIONS, locale });
			const emptyEntries = entries.filter(
				({ text, matchRanges }) => text === '' || matchRanges.length === 0,
			);

			expect(entries.length > 1 ? emptyEntries : []).toEqual([]);
		}),
		{ seed: 5, numRuns: 1000 },
	);
});
