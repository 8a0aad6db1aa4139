import type { EntryDraft } from '@/domain/entry-draft';
import { findEntryNameField, getEntryNameKey } from '@/domain/fields/entry-name';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import { parseNote } from '@/domain/parser/parse-note';
import type { ParsedEntry } from '@/domain/parser/parse-result';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import { type DraftContext, getNoteOptions, getParseOptions } from './draft-context';
import { type DraftTime, resolveTime } from './draft-time';
import { getKeptValuesForName, type ValueHistory } from './field-history';
import {
	applyReassignments,
	createNoteReading,
	type NoteMatch,
	type NoteQuestion,
	type NoteReading,
} from './note-matches';
import { reconcileSavedNote, type ValueSources } from './saved-note';

interface SourcedValue {
	readonly source: 'input' | 'note' | 'screenshot' | 'kept' | 'saved' | 'none';
	/** Absent if `source` is `none`, or if the typed text is blank or unreadable. */
	readonly value?: FieldValue;
	/** Present if `source` is `note`. */
	readonly match?: NoteMatch;
}

export interface FieldState extends SourcedValue {
	readonly field: FieldDef;
	/** The text that the field's input shows. */
	readonly inputText: string;
}

export interface ResolvedDraft extends NoteReading, DraftTime {
	/** One per visible field, in field order. */
	readonly fieldStates: readonly FieldState[];
	/** The values to save, including those of hidden fields. */
	readonly values: FieldValues;
}

/** The sources of a value that the answer to a question may replace. */
const REPLACEABLE_SOURCES: readonly SourcedValue['source'][] = ['none', 'kept', 'saved'];

/** Whether an open question may hold a new value of `field`, which outdates its kept one. */
function isKeptValueUncertain(field: FieldDef, { questions }: NoteReading): boolean {
	// A required field keeps its value, because a question never blocks saving.
	if (field.required) return false;
	return questions.some(({ options }) => options.some((option) => option.field.id === field.id));
}

function selectValue(draft: EntryDraft, field: FieldDef, sources: ValueSources): SourcedValue {
	const inputText = draft.inputTexts[field.id];
	if (inputText !== undefined) {
		return {
			source: 'input',
			value: parseFieldInput(field, inputText, getParseOptions(draft)),
		};
	}

	const fieldMatches = sources.usableMatches.filter((match) => match.field.id === field.id);
	const match = fieldMatches.find(({ isReassigned }) => isReassigned) ?? fieldMatches[0];
	if (match) return { source: 'note', value: match.value, match };

	const screenshotValue = draft.screenshotValues[field.id];
	if (screenshotValue !== undefined) return { source: 'screenshot', value: screenshotValue };

	const initialValue = sources.initialValues[field.id];
	if (initialValue === undefined || draft.clearedFieldIds?.includes(field.id))
		return { source: 'none' };
	if (draft.isNew && isKeptValueUncertain(field, sources.reading)) return { source: 'none' };
	return { source: draft.isNew ? 'kept' : 'saved', value: initialValue };
}

function resolveField(draft: EntryDraft, field: FieldDef, sources: ValueSources): FieldState {
	const sourcedValue = selectValue(draft, field, sources);
	const { value } = sourcedValue;
	const valueText = value === undefined ? '' : formatFieldInput(field, value, draft.locale);
	return { ...sourcedValue, field, inputText: draft.inputTexts[field.id] ?? valueText };
}

/** Replaces the kept values of a new entry once it has another name than it started with. */
function applyEntryName(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	sources: ValueSources,
	history: ValueHistory,
): ValueSources {
	const nameField = findEntryNameField({ fields });
	if (!nameField) return sources;

	const nameValues = { [nameField.id]: selectValue(draft, nameField, sources).value ?? '' };
	const isInitialName =
		getEntryNameKey(nameField, nameValues) === getEntryNameKey(nameField, draft.initialValues);
	if (isInitialName) return sources;
	return { ...sources, initialValues: getKeptValuesForName(history, fields, nameValues) };
}

/** Leaves out the options whose field the user has filled, and the questions that then have none. */
function listOpenQuestions(
	questions: readonly NoteQuestion[],
	fieldStates: readonly FieldState[],
): NoteQuestion[] {
	const openFields = fieldStates
		.filter(({ source }) => REPLACEABLE_SOURCES.includes(source))
		.map(({ field }) => field);
	return questions.flatMap((question) => {
		const options = question.options.filter(({ field }) => openFields.includes(field));
		return options.length > 0 ? { ...question, options } : [];
	});
}

/**
 * Gives each field the value of its first source that has one: the form, the note, a screenshot,
 * then the kept or saved value.
 */
function combineSources(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	sources: ValueSources,
): ResolvedDraft {
	const { reading } = sources;
	const fieldStates = fields
		.filter(({ isHidden }) => !isHidden)
		.map((field) => resolveField(draft, field, sources));
	const hiddenStates = fields
		.filter(({ isHidden }) => isHidden && !draft.isNew)
		.map((field) => ({ field, value: draft.initialValues[field.id] }));

	const values: Record<string, FieldValue> = {};
	for (const { field, value } of [...fieldStates, ...hiddenStates]) {
		if (value !== undefined) values[field.id] = value;
	}
	return {
		...reading,
		...resolveTime(draft, reading.timeSuggestion),
		questions: listOpenQuestions(reading.questions, fieldStates),
		fieldStates,
		values,
	};
}

/** Resolves a new entry from `parsedEntry`, which is all or a part of the draft's note. */
export function resolveParsedEntry(
	draft: EntryDraft,
	parsedEntry: ParsedEntry,
	fields: readonly FieldDef[],
	history: ValueHistory,
): ResolvedDraft {
	const visibleFields = fields.filter(({ isHidden }) => !isHidden);
	const parsedReading = createNoteReading(draft.note, visibleFields, parsedEntry);
	const reading = applyReassignments(draft, visibleFields, parsedReading);
	const sources = { reading, usableMatches: reading.matches, initialValues: draft.initialValues };
	return combineSources(draft, fields, applyEntryName(draft, visibleFields, sources, history));
}

/** Resolves a new or edited draft as one entry. */
export function resolveDraft(draft: EntryDraft, context: DraftContext): ResolvedDraft {
	const { fields } = context.topic;
	const options = getNoteOptions(draft, context);

	function parseText(note: string): ParsedEntry {
		const text = note.slice(0, MAX_TEXT_LENGTH);
		return { ...parseNote(text, fields, options), start: 0, end: text.length, text };
	}

	if (draft.isNew)
		return resolveParsedEntry(draft, parseText(draft.note), fields, context.history);

	const visibleFields = fields.filter(({ isHidden }) => !isHidden);
	const readText = (note: string): NoteReading =>
		createNoteReading(note, visibleFields, parseText(note));
	const savedNote = context.savedEntry ? (context.savedEntry.rawText ?? '') : draft.note;
	const sources = reconcileSavedNote(draft, visibleFields, readText(draft.note), {
		...readText(savedNote),
		note: savedNote,
	});
	return combineSources(draft, fields, sources);
}

/** Returns false if another source gives the match's field a different value. */
export function isMatchApplied({ values }: ResolvedDraft, match: NoteMatch): boolean {
	return values[match.field.id] === match.value;
}

/** Puts the entry's name first, since the other fields' hints and kept values follow it. */
export function sortNameFirst(fieldStates: readonly FieldState[]): FieldState[] {
	return [
		...fieldStates.filter(({ field }) => field.isEntryName),
		...fieldStates.filter(({ field }) => !field.isEntryName),
	];
}
