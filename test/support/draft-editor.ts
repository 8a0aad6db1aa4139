import { createEditDraft, createNewDraft } from '@/domain/entry-editor/create-draft';
import {
	answerQuestion,
	dismissQuestion,
	listMoveOptions,
	moveMatch,
	removeMatch,
	setInputText,
	setNote,
} from '@/domain/entry-editor/edit-draft';
import { splitDraft, updatePart } from '@/domain/entry-editor/split-draft';
import { validateDraft } from '@/domain/entry-editor/validate-draft';
import { TEST_START_TIME } from '@test/fakes/fake-clock';

import { buildValues } from './builders';

/** Applies the entry editor's actions to a draft, without a screen. Fields are given by name. */
export function createDraftEditor(
	topic,
	{ savedEntry, kept = {}, screenshot = {}, history = [] } = {},
) {
	const initialDraft = savedEntry
		? createEditDraft(savedEntry, { locale: 'en-GB' })
		: createNewDraft({
				id: 'draft',
				topicId: topic.id,
				initialValues: buildValues(topic, kept),
				writtenAt: TEST_START_TIME,
				locale: 'en-GB',
			});
	const getMatch = (text) => editor.resolvedDraft.matches.find((match) => match.text === text);
	const getField = (fieldName) => topic.fields.find(({ name }) => name === fieldName);
	const getNamedValues = ({ values }) =>
		Object.fromEntries(topic.fields.map(({ id, name }) => [name, values[id]]));
	const getSplit = () => splitDraft(editor.draft, { topic, history, savedEntry });

	const editor = {
		draft: { ...initialDraft, screenshotValues: buildValues(topic, screenshot) },
		get resolvedDraft() {
			return getSplit().resolvedDraft;
		},
		get values() {
			return getNamedValues(editor.resolvedDraft);
		},
		get partValues() {
			return getSplit().parts.map(({ resolvedDraft }) => getNamedValues(resolvedDraft));
		},
		get questionTexts() {
			return editor.resolvedDraft.questions.map(({ text }) => text);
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
			const field = getField(fieldName);
			editor.draft = setInputText(editor.draft, editor.resolvedDraft, field, text);
		},
		setPartInputText(partIndex, fieldName, text) {
			const part = getSplit().parts[partIndex];
			editor.draft = updatePart(editor.draft, part, (partDraft) =>
				setInputText(partDraft, part.resolvedDraft, getField(fieldName), text),
			);
		},
		answerQuestion(fieldName) {
			const [{ options }] = editor.resolvedDraft.questions;
			const option = options.find(({ field }) => field.name === fieldName);
			editor.draft = answerQuestion(editor.draft, option);
		},
		dismissQuestion() {
			editor.draft = dismissQuestion(editor.draft, editor.resolvedDraft.questions[0]);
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
