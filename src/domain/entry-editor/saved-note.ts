import type { EntryDraft, Reassignment } from '@/domain/entry-draft';
import { omitKey } from '@/domain/omit-key';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

import {
	applyReassignments,
	convertMatch,
	getMatchKey,
	isSameMatch,
	type NoteMatch,
	type NoteReading,
} from './note-matches';
import { listOccurrences, listUnusedOccurrences } from './text-ranges';

/** The note that an entry was saved with, as the parser reads it now. */
interface SavedNote extends NoteReading {
	readonly note: string;
}

/** What the note and the draft's initial values contribute to an entry. */
export interface ValueSources {
	readonly reading: NoteReading;
	/** The matches of `reading` that may fill their field. */
	readonly usableMatches: readonly NoteMatch[];
	readonly initialValues: FieldValues;
}

/**
 * Returns the matches that state a saved value exactly, including those that the user moved or
 * gave as an answer. A match counts as moved only if its own field was left empty or swapped.
 */
function listValueOrigins(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	{ matches, questions }: SavedNote,
): NoteMatch[] {
	const savedValues = draft.initialValues;
	const isSaved = ({ field, value }: NoteMatch): boolean => savedValues[field.id] === value;
	const unsavedMatches = matches.filter((match) => !isSaved(match));
	const movedMatches = unsavedMatches.filter(
		({ field }) =>
			savedValues[field.id] === undefined ||
			unsavedMatches.some(({ value }) => value === savedValues[field.id]),
	);
	const answers = questions.flatMap(({ options }) =>
		options.map((option) => ({ ...option, isReassigned: true })),
	);
	return fields.flatMap((field) => {
		const moves = movedMatches.flatMap((match) => convertMatch(draft, match, field) ?? []);
		const candidates = [...matches, ...answers, ...moves];
		return candidates.find((match) => match.field.id === field.id && isSaved(match)) ?? [];
	});
}

/** Adds the moves and answers that the entry was saved with, unless the user has replaced them. */
function restoreReassignments(draft: EntryDraft, origins: readonly NoteMatch[]): Reassignment[] {
	const isReplaced = (origin: NoteMatch): boolean =>
		draft.reassignments.some(
			(key) => isSameMatch(key, origin) || key.fieldId === origin.field.id,
		);
	const savedReassignments = origins
		.filter((origin) => origin.isReassigned && !isReplaced(origin))
		.map((origin) => ({
			...getMatchKey(origin),
			fieldId: origin.field.id,
			value: origin.value,
		}));
	return [...draft.reassignments, ...savedReassignments];
}

/**
 * Decides what editing the note does to the saved values in `draft.initialValues`. A value that the
 * saved note states follows the note, and leaves with its text. Any other value (corrected,
 * converted or set in bulk) is replaced only by a new text that took the place of its own.
 */
export function reconcileSavedNote(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	parsedReading: NoteReading,
	savedNote: SavedNote,
): ValueSources {
	const savedValues = draft.initialValues;
	const origins = listValueOrigins(draft, fields, savedNote);
	const rejectedMatches = savedNote.matches.filter((match) => !origins.includes(match));
	const savedOptions = savedNote.questions.flatMap(({ options }) => options);

	/** Returns how many more times `text` occurs than it did, not counting `excludedMatches`. */
	function countAdded(text: string, excludedMatches: readonly NoteMatch[] = []): number {
		const count = listUnusedOccurrences(draft.note, text, excludedMatches).length;
		return count - listOccurrences(savedNote.note, text).length;
	}

	function isRejected({ text, field, value, isReassigned }: NoteMatch): boolean {
		if (isReassigned === true || savedValues[field.id] === value) return false;
		return rejectedMatches.some(
			(match) =>
				match.text === text && (match.field.id === field.id || countAdded(text) <= 0),
		);
	}

	function canFillField(match: NoteMatch): boolean {
		if (match.isReassigned === true || savedValues[match.field.id] === undefined) return true;
		const isOfField = ({ field }: NoteMatch): boolean => field.id === match.field.id;
		const origin = origins.find(isOfField);
		if (origin && !origin.isReassigned) return true;

		const savedMatch = origin ?? [...rejectedMatches, ...savedOptions].find(isOfField);
		const isSavedTextIntact = savedMatch && countAdded(savedMatch.text, [match]) >= 0;
		return !isSavedTextIntact && countAdded(match.text) > 0;
	}

	const reassignments = restoreReassignments(draft, origins);
	const reading = applyReassignments({ ...draft, reassignments }, fields, parsedReading);
	const matches = reading.matches.filter((match) => !isRejected(match));
	const usableMatches = matches.filter(canFillField);
	const questions = reading.questions.filter(({ text }) => countAdded(text) > 0);
	// A stated value remains as a fallback only while its text is present and fills no field.
	const releasedOrigins = origins.filter(
		({ text }) =>
			countAdded(text) < 0 ||
			listUnusedOccurrences(draft.note, text, usableMatches).length === 0,
	);
	return {
		reading: { ...reading, matches, questions },
		usableMatches,
		initialValues: releasedOrigins.reduce<FieldValues>(
			(values, { field }) => omitKey(values, field.id),
			savedValues,
		),
	};
}
