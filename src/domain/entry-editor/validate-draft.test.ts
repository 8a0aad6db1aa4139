import { HOUR_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildEntry, buildField, buildTopic, getFieldId } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';

import { isProvisionalError } from './validate-draft';

const topic = buildTopic({
	fields: [
		buildField({ name: 'Pulse', unit: 'bpm', min: 30, max: 250 }),
		buildField({ name: 'Time', type: 'duration' }),
	],
});

test.each([
	['Pulse', 'fast', 'invalid-type'],
	['Pulse', '60 kg', 'invalid-type'],
	['Time', '45', 'invalid-type'],
	['Pulse', '300', 'above-max'],
])('rejects %s typed as %p with %s', (fieldName, text, expectedCode) => {
	const editor = createDraftEditor(topic);
	editor.setNote('Easy run');

	editor.setInputText(fieldName, text);

	expect(editor.errors).toMatchObject([{ cause: { code: expectedCode } }]);
});

test.each([
	['empty', { note: ' \n' }],
	['note-too-long', { note: 'a'.repeat(2001) }],
	['time-out-of-range', { note: 'Easy run', measuredAt: Date.UTC(1899, 0, 1) }],
	['time-in-future', { note: 'Easy run', measuredAt: TEST_START_TIME + HOUR_MS }],
])('reports %s', (expectedCode, changes) => {
	const editor = createDraftEditor(topic);

	editor.draft = { ...editor.draft, ...changes };

	expect(editor.errors).toEqual([{ code: expectedCode }]);
});

test('accepts an empty draft of a topic without fields', () => {
	expect(createDraftEditor(buildTopic({ fields: [] })).errors).toEqual([]);
});

test('accepts the unchanged time of an entry that is already in the future', () => {
	const savedEntry = buildEntry(topic, { Pulse: 60 }, { measuredAt: TEST_START_TIME + HOUR_MS });

	expect(createDraftEditor(topic, { savedEntry }).errors).toEqual([]);
});

test('accepts a draft that has only a photo', () => {
	const editor = createDraftEditor(topic);

	editor.draft = { ...editor.draft, photoFileName: 'photo.jpg' };

	expect(editor.errors).toEqual([]);
});

test.each([
	['6', 'Pulse', true],
	['6', 'Time', false],
	['600', 'Pulse', false],
])('treats a pulse of %p with focus on %s as provisional: %p', (text, fieldName, expected) => {
	const editor = createDraftEditor(topic);
	const activeInput = { kind: 'field', fieldId: getFieldId(topic, fieldName) };

	editor.setInputText('Pulse', text);

	expect(isProvisionalError(editor.errors[0], editor.draft, activeInput)).toBe(expected);
});

test.each([
	['pulse 6', true],
	['pulse 6, easy', false],
])('treats the low value in the note %p as provisional: %p', (note, expected) => {
	const editor = createDraftEditor(topic);

	editor.setNote(note);

	expect(isProvisionalError(editor.errors[0], editor.draft, { kind: 'note' })).toBe(expected);
});
