import { buildEntry, buildTopic } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';
import { getTemplateFields } from '@test/support/parser-topics';

const lifting = buildTopic({ fields: getTemplateFields('lifting') });
const espresso = buildTopic({ fields: getTemplateFields('espresso') });

function listValues(editor, fieldName) {
	return editor.partValues.map((values) => values[fieldName]);
}

test.each([
	['words are added to it', 'squat 5x5 85\nbench 3x8 60 grindy', [undefined, 9]],
	['one of its numbers changes', 'squat 5x5 85\nbench 3x8 62.5', [undefined, 9]],
	['a line is inserted', 'row 4x10 50\nsquat 5x5 85\nbench 3x8 60', [undefined, undefined, 9]],
	['two of its numbers change', 'squat 5x5 85\nbench 4x6 62.5', [undefined, 9]],
	[
		'lines are added around it',
		'row 4x10 50\nsquat 5x5 85\nbench 3x8 60\ndeadlift 1x5 120',
		[undefined, undefined, 9, undefined],
	],
	['the other line is deleted', 'bench 3x8 60', [9]],
	['its line is replaced', 'squat 5x5 85\nrow 4x10 50', [undefined, undefined]],
])('a correction applies only to its own entry when %s', (_change, note, expectedValues) => {
	const editor = createDraftEditor(lifting);
	editor.setNote('squat 5x5 85\nbench 3x8 60');
	editor.setPartInputText(1, 'RPE', '9');

	editor.setNote(note);

	expect(listValues(editor, 'RPE')).toEqual(expectedValues);
});

test('a correction survives a changed number together with an added line', () => {
	const editor = createDraftEditor(lifting);
	editor.setNote('squat 5x5 85\nbench 3x8 60');
	editor.setPartInputText(1, 'RPE', '9');

	editor.setNote('squat 5x5 85\nbench 3x8 65');
	editor.setNote('bench 3x8 60\nsquat 5x5 85\nbench 3x8 65');

	expect(listValues(editor, 'RPE')).toEqual([undefined, undefined, 9]);
});

test('the correction of a deleted line does not pass to a similar line', () => {
	const editor = createDraftEditor(lifting);
	editor.setNote('squat 5x5 80\nbench 3x8 60\nbench 3x8 65');
	editor.setPartInputText(1, 'RPE', '9');

	editor.setNote('squat 5x5 80\nbench 3x8 65');

	expect(listValues(editor, 'RPE')).toEqual([undefined, undefined]);
});

test.each([
	['squat 85kg 5/4/3', [undefined, 9, undefined]],
	['squat 80kg 6/5/4/3', [undefined, undefined, 9, undefined]],
])('a correction stays with its set of a list that becomes "%s"', (note, expectedValues) => {
	const editor = createDraftEditor(lifting);
	editor.setNote('squat 80kg 5/4/3');
	editor.setPartInputText(1, 'RPE', '9');

	editor.setNote(note);

	expect(listValues(editor, 'RPE')).toEqual(expectedValues);
});

test('a value typed before the note split stays with the first entry', () => {
	const editor = createDraftEditor(lifting);
	editor.setNote('squat 5x5 85');
	editor.setInputText('Weight', '87.5');

	editor.setNote('squat 5x5 85\nbench 3x8 60');

	expect(listValues(editor, 'Weight')).toEqual([87.5, 60]);
});

test('a typed name applies to every entry without one', () => {
	const editor = createDraftEditor(lifting);
	editor.setInputText('Exercise', 'Dips');

	editor.setNote('60x8, 62.5x6, 65x4');

	expect(listValues(editor, 'Exercise')).toEqual(['Dips', 'Dips', 'Dips']);
});

test('each entry takes the kept values of its own name', () => {
	const history = [
		{ Bean: 'Guji', Grind: 13 },
		{ Bean: 'Huila', Grind: 9 },
	].map((values) => buildEntry(espresso, values));
	const editor = createDraftEditor(espresso, { kept: { Bean: 'Guji', Grind: 13 }, history });

	editor.setNote('huila 18g in 36g out 25s\nguji 18g in 40g out 28s');

	expect(listValues(editor, 'Grind')).toEqual([9, 13]);
});

test('a kept value that one entry changes carries on to the next', () => {
	const editor = createDraftEditor(espresso, { kept: { Grind: 13 } });

	editor.setNote('18g in 36g out 25s grind 11\n18g in 40g out 28s');

	expect(listValues(editor, 'Grind')).toEqual([11, 11]);
});
