import type { AudienceEdit, EntryDraft, MatchKey, PartEdit } from '@/domain/entry-draft';
import { omitKey } from '@/domain/omit-key';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

import { isNoteRewritten } from './draft-time';
import { convertMatch, getMatchKey, isSameMatch, type NoteMatch } from './note-matches';
import type { FieldState, ResolvedDraft } from './resolve-draft';
import { moveRange } from './text-ranges';

const PRIVATE_EDIT: AudienceEdit = {
	base: { visibility: 'public', grants: [] },
	chosen: { visibility: 'private', grants: [] },
};

/** One field that a match can move to. */
export interface MoveOption {
	readonly target: FieldState;
	/** Whether the target's own match moves to the vacated field. */
	readonly isSwap: boolean;
}

const NO_NOTE_DECISIONS = {
	reassignments: [],
	dismissedQuestions: undefined,
	isSingleEntry: undefined,
	partEdits: undefined,
} satisfies Partial<EntryDraft>;

function removeInputText(draft: EntryDraft, field: FieldDef): EntryDraft {
	return { ...draft, inputTexts: omitKey(draft.inputTexts, field.id) };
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
	const movedDraft = reassignMatch(removeInputText(draft, target.field), match, target.field.id);
	if (!target.match) return movedDraft;
	return reassignMatch(movedDraft, target.match, isSwap ? match.field.id : undefined);
}

/** Assigns the text of a question as `option`, one of its options, says. */
export function answerQuestion(draft: EntryDraft, option: NoteMatch): EntryDraft {
	const answer = { ...getMatchKey(option), fieldId: option.field.id, value: option.value };
	return { ...draft, reassignments: [...draft.reassignments, answer] };
}

export function dismissQuestion(draft: EntryDraft, question: MatchKey): EntryDraft {
	const { dismissedQuestions = [] } = draft;
	return { ...draft, dismissedQuestions: [...dismissedQuestions, getMatchKey(question)] };
}

function movePartEdits(draft: EntryDraft, note: string): PartEdit[] | undefined {
	return draft.partEdits?.flatMap(({ key, changes }) => {
		const range = moveRange(key, draft.note, note);
		return range ? { key: { ...key, ...range }, changes } : [];
	});
}

/**
 * A decision about a text ends when that text leaves the note, and one about the whole note when
 * it is emptied. A restored draft whose note is rewritten takes the present time.
 */
export function setNote(draft: EntryDraft, note: string): EntryDraft {
	const { restoredNote } = draft;
	const isInNote = ({ text }: MatchKey): boolean => note.includes(text);
	const isRewritten = restoredNote !== undefined && isNoteRewritten(restoredNote, note);
	return {
		...draft,
		note,
		reassignments: draft.reassignments.filter(isInNote),
		dismissedQuestions: draft.dismissedQuestions?.filter(isInNote),
		partEdits: movePartEdits(draft, note),
		...(note === '' && { ...NO_NOTE_DECISIONS, ignoresNoteTime: undefined }),
		...(isRewritten && { restoredNote: undefined, measuredAt: undefined }),
	};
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
		...removeInitialValue(removeInputText(draft, field), field),
		screenshotValues: omitKey(draft.screenshotValues, field.id),
	};
	return matches.filter((match) => match.field.id === field.id).reduce(removeMatch, clearedDraft);
}

/** Typed values stay under their field ids, so returning to the first topic shows them again. */
export function setTopic(draft: EntryDraft, topicId: string, keptValues: FieldValues): EntryDraft {
	return {
		...draft,
		...NO_NOTE_DECISIONS,
		topicId,
		initialValues: keptValues,
		// Only me must hold even if the new topic's entries start as public.
		audienceEdit:
			draft.audienceEdit?.chosen.visibility === 'private' ? PRIVATE_EDIT : undefined,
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

/** Returns whether the user has made a choice that is tied to the draft's topic. */
export function hasTopicSpecificInput(draft: EntryDraft): boolean {
	const { inputTexts, screenshotValues, reassignments, clearedFieldIds, partEdits } = draft;
	return (
		Object.keys({ ...inputTexts, ...screenshotValues }).length > 0 ||
		[reassignments, clearedFieldIds, partEdits].some((list = []) => list.length > 0) ||
		draft.isSingleEntry === true ||
		draft.audienceEdit !== undefined
	);
}

export function hasDraftChanged(draft: EntryDraft, initialDraft: EntryDraft): boolean {
	const { writtenAt } = initialDraft;
	return JSON.stringify({ ...draft, writtenAt }) !== JSON.stringify(initialDraft);
}
