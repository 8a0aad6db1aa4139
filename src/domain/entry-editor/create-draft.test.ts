import fc from 'fast-check';

import { buildEntry, buildField, buildTopic } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';

const topic = buildTopic({
	fields: [
		buildField({ name: 'Dose', unit: 'g', max: 50 }),
		buildField({ name: 'Yield', unit: 'g' }),
		buildField({ name: 'Time', type: 'duration' }),
		buildField({ name: 'Bean', type: 'text' }),
		buildField({ name: 'Decaf', type: 'bool' }),
		buildField({ name: 'Roasted', type: 'date' }),
		buildField({ name: 'Grind', isHidden: true }),
	],
});

function editEntry(values, rawText) {
	return createDraftEditor(topic, { savedEntry: buildEntry(topic, values, { rawText }) });
}

test('resolves an untouched entry to its saved values, whatever its note says', () => {
	const number = fc.oneof(fc.constantFrom(18, 40), fc.double({ min: 0, max: 1e15, noNaN: true }));
	const savedValues = fc.record(
		{
			Dose: number,
			Yield: number,
			Time: number,
			Bean: fc.string(),
			Decaf: fc.boolean(),
			Roasted: fc.constantFrom('2027-01-08', '1850-03-01'),
			Grind: number,
		},
		{ requiredKeys: [] },
	);
	const clauses = fc.shuffledSubarray(
		['18 g', '40 g', '27 s', 'bean: Guji', 'not decaf', 'roasted yesterday', 'grind 12'],
		{ minLength: 1 },
	);

	fc.assert(
		fc.property(savedValues, clauses, (values, noteClauses) => {
			const editor = editEntry(values, noteClauses.join(', '));

			expect(editor.values).toEqual(values);
			expect(editor.errors).toEqual([]);
		}),
		{ seed: 1, numRuns: 300 },
	);
});

test('does not bring back a removed value when the note changes', () => {
	const editor = editEntry({ Dose: 18 }, '18 g, 250 g');

	editor.setNote('Sweet. 18 g, 250 g');

	expect(editor.values).toEqual({ Dose: 18 });
});

test('vacates the field that a saved value is moved from', () => {
	const editor = editEntry({ Dose: 20 }, '20 g');

	editor.moveMatch('20 g', 'Yield');

	expect(editor.values).toEqual({ Yield: 20 });
});
