import type { EntryDraft } from '@/domain/entry-draft';
import { omitKey } from '@/domain/omit-key';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

import { convertMatch, isSameMatch, type NoteMatch } from './note-matches';
import type { FieldState, ResolvedDraft } from './resolve-draft';

/** One field that a match can move to. */
export interface MoveOption {
	readonly target: FieldState;
	/** Whether the target's own match moves to the vacated field. */
	readonly isSwap: boolean;
}

/** Removes the sources that take precedence over the note. */
function removeCorrection(draft: EntryDraft, field: FieldDef): EntryDraft {
	return {
		...draft,
		inputTexts: omitKey(draft.inputTexts, field.id),
		pinnedFieldIds: draft.pinnedFieldIds.filter((id) => id !== field.id),
	};
}

/** A new entry's kept values follow its name, so removing the present one would not be enough. */
function removeInitialValue(draft: EntryDraft, field: FieldDef): EntryDraft {
	if (!draft.isNew) return { ...draft, initialValues: omitKey(draft.initialValues, field.id) };
	if (!field.shouldPrefill && !(field.id in draft.initialValues)) return draft;
	return { ...draft, clearedFieldIds: [...new Set(draft.clearedFieldIds).add(field.id)] };
}

function reassignMatch(draft: EntryDraft, match: NoteMatch, fieldId?: string): EntryDraft {
	const { text, occurrenceIndex, field, value } = match;
	const { initialValues, reassignments } = draft;
	// Otherwise the saved copy of the value would remain in the field that the match leaves.
	const hasSavedCopy = initialValues[field.id] === value;
	return {
		...draft,
		initialValues: hasSavedCopy ? omitKey(initialValues, field.id) : initialValues,
		reassignments: [
			...reassignments.filter((key) => !isSameMatch(key, match)),
			{ text, occurrenceIndex, fieldId },
		],
	};
}

/** Leaves the match's text in the note, without a field. */
export function removeMatch(draft: EntryDraft, match: NoteMatch): EntryDraft {
	return reassignMatch(draft, match);
}

/** Lists the fields that can take `match`. Its own field is one if another source overrides it. */
export function listMoveOptions(
	draft: EntryDraft,
	{ fieldStates }: ResolvedDraft,
	match: NoteMatch,
): MoveOption[] {
	const origin = fieldStates.find((state) => state.match && isSameMatch(state.match, match));
	return fieldStates.flatMap((target) => {
		if (target === origin || !convertMatch(draft, match, target.field)) return [];
		const isSwap = Boolean(
			origin && target.match && convertMatch(draft, target.match, origin.field),
		);
		return { target, isSwap };
	});
}

export function moveMatch(
	draft: EntryDraft,
	match: NoteMatch,
	{ target, isSwap }: MoveOption,
): EntryDraft {
	const movedDraft = reassignMatch(removeCorrection(draft, target.field), match, target.field.id);
	if (!target.match) return movedDraft;
	return reassignMatch(movedDraft, target.match, isSwap ? match.field.id : undefined);
}

/** A move or removal ends when its text leaves the note. */
export function setNote(draft: EntryDraft, note: string): EntryDraft {
	const reassignments = draft.reassignments.filter(({ text }) => note.includes(text));
	return { ...draft, note, reassignments };
}

/** An empty `text` clears every source of the field, so that only a new value fills it again. */
export function setInputText(
	draft: EntryDraft,
	{ matches }: ResolvedDraft,
	field: FieldDef,
	text: string,
): EntryDraft {
	if (text !== '') return { ...draft, inputTexts: { ...draft.inputTexts, [field.id]: text } };

	const clearedDraft = {
		...removeInitialValue(removeCorrection(draft, field), field),
		screenshotValues: omitKey(draft.screenshotValues, field.id),
	};
	return matches.filter((match) => match.field.id === field.id).reduce(removeMatch, clearedDraft);
}

/** Typed values stay under their field ids, so returning to the first topic shows them again. */
export function setTopic(draft: EntryDraft, topicId: string, keptValues: FieldValues): EntryDraft {
	return {
		...draft,
		topicId,
		initialValues: keptValues,
		reassignments: [],
		audienceEdit: undefined,
	};
}

export function setMeterReplaced(
	draft: EntryDraft,
	field: FieldDef,
	isReplaced: boolean,
): EntryDraft {
	const otherIds = (draft.replacedMeterIds ?? []).filter((id) => id !== field.id);
	return { ...draft, replacedMeterIds: isReplaced ? [...otherIds, field.id] : otherIds };
}

export function hasDraftChanged(draft: EntryDraft, initialDraft: EntryDraft): boolean {
	const { writtenAt } = initialDraft;
	return JSON.stringify({ ...draft, writtenAt }) !== JSON.stringify(initialDraft);
}
