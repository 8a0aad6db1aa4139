import { buildEntry, buildTopic } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';
import { getTemplateFields } from '@test/support/parser-topics';

const espresso = buildTopic({ fields: getTemplateFields('espresso') });

function editEntry(values, rawText, options) {
	const savedEntry = buildEntry(espresso, values, { rawText });
	return createDraftEditor(espresso, { savedEntry, ...options });
}

describe('a value that came from the note', () => {
	test.each([
		['changed', '19 g in, 40 g out', { Dose: 19, Yield: 40 }],
		['deleted', '18 g in', { Dose: 18 }],
		['deleted with the whole note', '', {}],
	])('follows its text when that is %s', (_change, note, expectedValues) => {
		const editor = editEntry({ Dose: 18, Yield: 40 }, '18 g in, 40 g out');

		editor.setNote(note);

		expect(editor.values).toEqual(expectedValues);
	});

	test('leaves its field when its text gets another label', () => {
		const editor = editEntry({ Grind: 9 }, 'grind 9');

		editor.setNote('rating 9');

		expect(editor.values).toEqual({ Rating: 9 });
	});

	test('leaves with its text if it was the answer to a question', () => {
		const editor = editEntry(
			{ Dose: 18, Yield: 38, Time: 30, Grind: 9 },
			'18 in 38 out 30s, on 9',
		);

		editor.setNote('18 in 38 out 30s');

		expect(editor.values.Grind).toBeUndefined();
	});

	test('stays in the field that it was moved to', () => {
		const editor = editEntry({ Dose: 20, Yield: 18 }, '18 g, 20 g');

		editor.setNote('18 g, 20 g, 27 s');

		expect(editor.values).toEqual({ Dose: 20, Yield: 18, Time: 27 });
	});
});

describe('a converted or corrected value', () => {
	test.each([
		['other words are added', 'Sweet. 18 g in, 40 g out', 0.635],
		['another value changes', '18 g in, 41 g out', 0.635],
		['another value gets the same text', '18 g in, 18 g out', 0.635],
		['its text is deleted', '40 g out', 0.635],
		['an unchanged text shifts to its field', '40 g', 0.635],
		['its own text changes', '19 g in, 40 g out', 19],
	])('when %s, is as expected', (_change, note, expectedDose) => {
		const editor = editEntry({ Dose: 0.635, Yield: 40 }, '18 g in, 40 g out');

		editor.setNote(note);

		expect(editor.values.Dose).toBe(expectedDose);
	});
});

describe('a value that the note never stated', () => {
	test('survives a rewritten note', () => {
		const editor = editEntry({ Dose: 18, Grind: 12 }, '18 g in');

		editor.setNote('19 g in, 27 s');

		expect(editor.values.Grind).toBe(12);
	});

	test('is replaced by a new text for its field', () => {
		const editor = editEntry({ Dose: 18, Grind: 12 }, '18 g in');

		editor.setNote('18 g in, grind 13');

		expect(editor.values.Grind).toBe(13);
	});

	test('is replaced by a screenshot', () => {
		const editor = editEntry({ Dose: 18 }, undefined, { screenshot: { Dose: 19 } });

		expect(editor.values).toEqual({ Dose: 19 });
	});
});

test('does not repeat a question that was left unanswered', () => {
	const editor = editEntry({ Dose: 18, Yield: 38, Time: 30 }, '18 in 38 out 30s, on 9');

	expect(editor.questionTexts).toEqual([]);
});
