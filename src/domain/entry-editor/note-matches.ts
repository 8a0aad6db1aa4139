import type { EntryDraft, MatchKey } from '@/domain/entry-draft';
import { parseFieldInput } from '@/domain/parser/field-input';
import { parseNote } from '@/domain/parser/parse-note';
import type {
	ParsedNote,
	ParseOptions,
	TextRange,
	TimeSuggestion,
} from '@/domain/parser/parse-result';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

/** A value in the note, and the field that it is assigned to. */
export interface NoteMatch extends MatchKey, TextRange {
	readonly field: FieldDef;
	readonly value: FieldValue;
	/** Whether `text` has another unit than `field`. */
	readonly isConverted: boolean;
	readonly isReassigned: boolean;
}

export interface NoteReading {
	/** In text order, without the matches that the user removed. */
	readonly matches: readonly NoteMatch[];
	readonly timeSuggestion?: TimeSuggestion;
}

export function getParseOptions({ locale, writtenAt }: EntryDraft): ParseOptions {
	return { locale, referenceTime: new Date(writtenAt) };
}

export function isSameMatch(left: MatchKey, right: MatchKey): boolean {
	return left.text === right.text && left.occurrenceIndex === right.occurrenceIndex;
}

/** Returns `match` as a value of `field`, or undefined if its type or unit does not fit. */
export function convertMatch(
	draft: EntryDraft,
	match: NoteMatch,
	field: FieldDef,
): NoteMatch | undefined {
	const movedMatch = { ...match, field, isReassigned: true };
	if (field.type === match.field.type && field.unit === match.field.unit) return movedMatch;
	if (field.type === 'text') return undefined;

	const value = parseFieldInput(field, match.text, getParseOptions(draft));
	if (value === undefined) return undefined;
	const isConverted = field.type === 'number' && value !== match.value;
	return { ...movedMatch, value, isConverted };
}

function listParsedMatches(
	note: string,
	fields: readonly FieldDef[],
	{ values, matchRanges }: ParsedNote,
): NoteMatch[] {
	const matches: NoteMatch[] = [];
	for (const { fieldId, start, end, conversionSource } of matchRanges) {
		const field = fields.find(({ id }) => id === fieldId);
		const value = values[fieldId];
		if (!field || value === undefined) continue;
		const text = note.slice(start, end);
		matches.push({
			text,
			occurrenceIndex: matches.filter((match) => match.text === text).length,
			start,
			end,
			field,
			value,
			isConverted: conversionSource !== undefined,
			isReassigned: false,
		});
	}
	return matches;
}

/** Parses the draft's note, then applies the user's moves and removals. */
export function readNote(draft: EntryDraft, fields: readonly FieldDef[]): NoteReading {
	const note = draft.note.slice(0, MAX_TEXT_LENGTH);
	const parsedNote = parseNote(note, fields, getParseOptions(draft));
	const matches = listParsedMatches(note, fields, parsedNote).flatMap((match) => {
		const reassignment = draft.reassignments.find((key) => isSameMatch(key, match));
		if (!reassignment) return match;
		const field = fields.find(({ id }) => id === reassignment.fieldId);
		return (field && convertMatch(draft, match, field)) ?? [];
	});
	return { matches, timeSuggestion: parsedNote.timeSuggestion };
}
