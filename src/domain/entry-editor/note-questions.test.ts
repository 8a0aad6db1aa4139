import { buildTopic } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';
import { getTemplateFields } from '@test/support/parser-topics';

const espresso = buildTopic({ fields: getTemplateFields('espresso') });

function openQuestion(options) {
	const editor = createDraftEditor(espresso, options);
	editor.setNote('18 in 38 out 30s, on 9');
	return editor;
}

test('an answer replaces a kept value', () => {
	const editor = openQuestion({ kept: { Grind: 12 } });

	editor.answerQuestion('Grind');

	expect(editor.values.Grind).toBe(9);
});

test('a kept value is withheld while a question offers its field', () => {
	const editor = openQuestion({ kept: { Grind: 12 } });

	expect(editor.values.Grind).toBeUndefined();
});

test('dismissing the question restores the kept value', () => {
	const editor = openQuestion({ kept: { Grind: 12 } });

	editor.dismissQuestion();

	expect(editor.values.Grind).toBe(12);
});

test.each([
	['holds while words are added', '18 in 38 out 30s, on 9 notches as usual', 9],
	['ends when its number changes', '18 in 38 out 30s, on 9.5', undefined],
])('an answer %s', (_behavior, note, expectedGrind) => {
	const editor = openQuestion();
	editor.answerQuestion('Grind');

	editor.setNote(note);

	expect(editor.values.Grind).toBe(expectedGrind);
});

test('a dismissed number is still read once it gets a label', () => {
	const editor = openQuestion();
	editor.dismissQuestion();

	editor.setNote('18 in 38 out 30s, grind 9');

	expect(editor.values.Grind).toBe(9);
});

test('a field that the user filled is not an option', () => {
	const editor = openQuestion();

	editor.setInputText('Grind', '12');

	const options = editor.resolvedDraft.questions.flatMap((question) => question.options);
	expect(options.map(({ field }) => field.name)).not.toContain('Grind');
});
