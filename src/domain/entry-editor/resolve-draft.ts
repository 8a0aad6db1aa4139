import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { findEntryNameField, getEntryNameKey } from '@/domain/fields/entry-name';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';

import { getKeptValuesForName } from './field-history';
import { getParseOptions, type NoteMatch, type NoteReading, readNote } from './note-matches';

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

export interface ResolvedDraft extends NoteReading {
	/** One per visible field, in field order. */
	readonly fieldStates: readonly FieldState[];
	/** The values to save, including those of hidden fields. */
	readonly values: FieldValues;
}

function selectValue(
	draft: EntryDraft,
	field: FieldDef,
	matches: readonly NoteMatch[],
): SourcedValue {
	const inputText = draft.inputTexts[field.id];
	if (inputText !== undefined) {
		return {
			source: 'input',
			value: parseFieldInput(field, inputText, getParseOptions(draft)),
		};
	}

	const initialValue = draft.initialValues[field.id];
	if (draft.pinnedFieldIds.includes(field.id)) return { source: 'saved', value: initialValue };

	const fieldMatches = matches.filter((match) => match.field.id === field.id);
	const match = fieldMatches.find(({ isReassigned }) => isReassigned) ?? fieldMatches[0];
	if (match) return { source: 'note', value: match.value, match };

	const screenshotValue = draft.screenshotValues[field.id];
	if (screenshotValue !== undefined) return { source: 'screenshot', value: screenshotValue };

	if (initialValue === undefined || draft.clearedFieldIds?.includes(field.id))
		return { source: 'none' };
	return { source: draft.isNew ? 'kept' : 'saved', value: initialValue };
}

function resolveField(
	draft: EntryDraft,
	field: FieldDef,
	matches: readonly NoteMatch[],
): FieldState {
	const sourcedValue = selectValue(draft, field, matches);
	const { value } = sourcedValue;
	const valueText = value === undefined ? '' : formatFieldInput(field, value, draft.locale);
	return { ...sourcedValue, field, inputText: draft.inputTexts[field.id] ?? valueText };
}

/** Replaces the kept values of a new entry once it has another name than it started with. */
function applyEntryName(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	matches: readonly NoteMatch[],
	history: readonly Entry[],
): EntryDraft {
	const nameField = findEntryNameField({ fields });
	if (!draft.isNew || !nameField) return draft;

	const nameValues = { [nameField.id]: selectValue(draft, nameField, matches).value ?? '' };
	const isInitialName =
		getEntryNameKey(nameField, nameValues) === getEntryNameKey(nameField, draft.initialValues);
	if (isInitialName) return draft;
	return { ...draft, initialValues: getKeptValuesForName(history, fields, nameValues) };
}

/**
 * Gives each field the value of its first source that has one: the form, a pinned saved value, the
 * note, a screenshot, then the kept or saved value. `history` holds the topic's newest entries.
 */
export function resolveDraft(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	history: readonly Entry[] = [],
): ResolvedDraft {
	const visibleFields = fields.filter(({ isHidden }) => !isHidden);
	const noteReading = readNote(draft, visibleFields);
	const namedDraft = applyEntryName(draft, visibleFields, noteReading.matches, history);
	const fieldStates = visibleFields.map((field) =>
		resolveField(namedDraft, field, noteReading.matches),
	);
	const hiddenStates = fields
		.filter(({ isHidden }) => isHidden && !draft.isNew)
		.map((field) => ({ field, value: draft.initialValues[field.id] }));

	const values: Record<string, FieldValue> = {};
	for (const { field, value } of [...fieldStates, ...hiddenStates]) {
		if (value !== undefined) values[field.id] = value;
	}
	return { ...noteReading, fieldStates, values };
}

/** Returns false if another source gives the match's field a different value. */
export function isMatchApplied({ values }: ResolvedDraft, match: NoteMatch): boolean {
	return values[match.field.id] === match.value;
}
