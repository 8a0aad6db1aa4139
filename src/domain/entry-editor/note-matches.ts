import type { EntryDraft, MatchKey, Reassignment } from '@/domain/entry-draft';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { parseFieldInput } from '@/domain/parser/field-input';
import type {
	ParsedEntry,
	QuestionOption,
	TextRange,
	TimeSuggestion,
} from '@/domain/parser/parse-result';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { getParseOptions } from './draft-context';
import { hasOverlap, listUnusedOccurrences } from './text-ranges';

/** A value in the note, and the field that it is assigned to. */
export interface NoteMatch extends MatchKey, TextRange {
	readonly field: FieldDef;
	readonly value: FieldValue;
	/** Whether `text` has another unit than `field`. */
	readonly isConverted?: boolean;
	readonly isReassigned?: boolean;
}

/** A text that the parser left unassigned, with the matches that it could be. */
export interface NoteQuestion extends MatchKey, TextRange {
	readonly options: readonly NoteMatch[];
}

/** What one entry's range of the note says. The lists are in text order. */
export interface NoteReading extends TextRange {
	readonly matches: readonly NoteMatch[];
	readonly questions: readonly NoteQuestion[];
	readonly timeSuggestion?: TimeSuggestion;
}

export function isSameMatch(left: MatchKey, right: MatchKey): boolean {
	return left.text === right.text && left.occurrenceIndex === right.occurrenceIndex;
}

export function getMatchKey({ text, occurrenceIndex }: MatchKey): MatchKey {
	return { text, occurrenceIndex };
}

/** Returns `match` as a value of `field`, or undefined if its type or unit does not fit. */
export function convertMatch(
	draft: EntryDraft,
	match: NoteMatch,
	field: FieldDef,
): NoteMatch | undefined {
	const movedMatch = { ...match, field, isReassigned: true };
	if (field.type === match.field.type && field.unit === match.field.unit) return movedMatch;
	if (getTypeTraits(field.type).isText) return undefined;

	const value = parseFieldInput(field, match.text, getParseOptions(draft));
	if (value === undefined) return undefined;
	const isConverted = getTypeTraits(field.type).canHaveUnit && value !== match.value;
	return { ...movedMatch, value, isConverted };
}

/** Adds the fields and keys to the parser's result for `note`. */
export function createNoteReading(
	note: string,
	fields: readonly FieldDef[],
	{ start, end, values, matchRanges, questions, timeSuggestion }: ParsedEntry,
): NoteReading {
	const getText = (range: TextRange): string => note.slice(range.start, range.end);
	const ranges = [...matchRanges, ...questions].sort((left, right) => left.start - right.start);

	function addKey(range: (typeof ranges)[number]): MatchKey & TextRange {
		const text = getText(range);
		const earlierRanges = ranges.slice(0, ranges.indexOf(range));
		const occurrenceIndex = earlierRanges.filter((other) => getText(other) === text).length;
		return { text, occurrenceIndex, start: range.start, end: range.end };
	}

	function createMatch(
		range: (typeof ranges)[number],
		{ fieldId, value }: Partial<QuestionOption>,
	): NoteMatch | [] {
		const field = fields.find(({ id }) => id === fieldId);
		if (!field || value === undefined) return [];
		return { ...addKey(range), field, value, isConverted: 'conversionSource' in range };
	}

	return {
		start,
		end,
		matches: matchRanges.flatMap((range) =>
			createMatch(range, { fieldId: range.fieldId, value: values[range.fieldId] }),
		),
		questions: questions.map((question) => ({
			...addKey(question),
			options: question.options.flatMap((option) => createMatch(question, option)),
		})),
		timeSuggestion,
	};
}

function createReassignedMatch(
	draft: EntryDraft,
	reading: NoteReading,
	reassignment: Reassignment,
	field: FieldDef,
): NoteMatch | undefined {
	const candidates = [...reading.matches, ...reading.questions.flatMap(({ options }) => options)];
	const source = candidates.find((candidate) => isSameMatch(candidate, reassignment));
	const { text, occurrenceIndex, value } = reassignment;
	if (value === undefined) return source && convertMatch(draft, source, field);

	// An answer holds even if further typing makes the parser ignore its text.
	const range =
		source ??
		listUnusedOccurrences(draft.note, text, candidates).find((occurrence) =>
			hasOverlap(occurrence, reading),
		);
	if (!range) return undefined;
	const { start, end } = range;
	return { text, occurrenceIndex, start, end, field, value, isReassigned: true };
}

/** Applies the user's moves, removals, answers and dismissals to `reading`. */
export function applyReassignments(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	reading: NoteReading,
): NoteReading {
	const { reassignments, dismissedQuestions = [] } = draft;
	const reassignedMatches = reassignments.flatMap((reassignment) => {
		const field = fields.find(({ id }) => id === reassignment.fieldId);
		return (field && createReassignedMatch(draft, reading, reassignment, field)) ?? [];
	});
	const closedKeys = [...reassignments, ...dismissedQuestions];
	return {
		...reading,
		matches: reading.matches
			.filter((match) => !reassignments.some((key) => isSameMatch(key, match)))
			.concat(reassignedMatches)
			.sort((left, right) => left.start - right.start),
		questions: reading.questions.filter(
			(question) => !closedKeys.some((key) => isSameMatch(key, question)),
		),
	};
}
