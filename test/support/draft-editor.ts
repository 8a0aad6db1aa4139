import { createEditDraft, createNewDraft } from '@/domain/entry-editor/create-draft';
import {
	listMoveOptions,
	moveMatch,
	removeMatch,
	setInputText,
	setNote,
} from '@/domain/entry-editor/edit-draft';
import { resolveDraft } from '@/domain/entry-editor/resolve-draft';
import { validateDraft } from '@/domain/entry-editor/validate-draft';
import { TEST_START_TIME } from '@test/fakes/fake-clock';

import { buildValues } from './builders';

/** Applies the entry editor's actions to a draft, without a screen. Fields are given by name. */
export function createDraftEditor(topic, { savedEntry, kept = {}, screenshot = {}, history } = {}) {
	const initialDraft = savedEntry
		? createEditDraft(savedEntry, topic, 'en-GB')
		: createNewDraft({
				id: 'draft',
				topicId: topic.id,
				initialValues: buildValues(topic, kept),
				writtenAt: TEST_START_TIME,
				locale: 'en-GB',
			});
	const getMatch = (text) => editor.resolvedDraft.matches.find((match) => match.text === text);

	const editor = {
		draft: { ...initialDraft, screenshotValues: buildValues(topic, screenshot) },
		get resolvedDraft() {
			return resolveDraft(editor.draft, topic.fields, history);
		},
		get values() {
			const { values } = editor.resolvedDraft;
			return Object.fromEntries(topic.fields.map(({ id, name }) => [name, values[id]]));
		},
		get errors() {
			return validateDraft(editor.draft, editor.resolvedDraft, {
				topic,
				savedEntry,
				currentTime: TEST_START_TIME,
			});
		},
		setNote(note) {
			editor.draft = setNote(editor.draft, note);
		},
		setInputText(fieldName, text) {
			const field = topic.fields.find(({ name }) => name === fieldName);
			editor.draft = setInputText(editor.draft, editor.resolvedDraft, field, text);
		},
		listMoveOptions: (text) =>
			listMoveOptions(editor.draft, editor.resolvedDraft, getMatch(text)),
		moveMatch(text, fieldName) {
			const option = editor
				.listMoveOptions(text)
				.find(({ target }) => target.field.name === fieldName);
			editor.draft = moveMatch(editor.draft, getMatch(text), option);
		},
		removeMatch(text) {
			editor.draft = removeMatch(editor.draft, getMatch(text));
		},
	};
	return editor;
}
