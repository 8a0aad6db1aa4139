import type { FieldDef } from '@tare/protocol/field';

import { expandSetList, findSetLists } from './entries/set-lists';
import { type Part, splitTerms } from './entries/split-terms';
import type { Match } from './note/findings';
import { type Interpretation, interpretTerms, toParsedNote } from './note/interpret-terms';
import {
	findFieldByRole,
	getNoteContext,
	isUnknownWord,
	type NoteContext,
} from './note/note-context';
import { readTerms } from './note/read/read-terms';
import { type Note, readNote } from './note/read-note';
import { isUnusual } from './note/score/measure-likelihood';
import { isTimeTerm } from './note/suggest-time';
import type { NoteOptions, ParsedEntry } from './parse-result';
import { createWordSet } from './readers/word-set';

/** Bullets and separators, which belong to no entry's text. */
const PART_DELIMITERS = createWordSet(', ; | - * • / + & and then', ['\n']);

/** Each number of a list is one set, so a number of sets describes none of them. */
function interpretPart(part: Part, note: Note, context: NoteContext): Interpretation[] {
	const interpretations = expandSetList(part.terms, context).map((setTerms, index) =>
		index === 0 ? part.interpretation : interpretTerms(setTerms, note, context),
	);
	const setFieldId =
		interpretations.length > 1 && findFieldByRole(context, 'sets')?.definition.id;
	return interpretations.map((interpretation) => ({
		...interpretation,
		matches: interpretation.matches.filter(({ fieldId }) => fieldId !== setFieldId),
	}));
}

/**
 * Completes the text fields that `previous` fills. A part that opens with other words has a name of
 * its own, even an unknown one; any other part continues the previous name.
 */
function inheritNames(
	part: Interpretation,
	previous: Interpretation | undefined,
	context: NoteContext,
): Interpretation {
	const openingTerms = part.terms.slice(
		0,
		part.terms.findIndex(({ kind }) => kind === 'quantity'),
	);
	const opensWithWord = openingTerms.some(
		(term) => isUnknownWord(term, context) || term.kind === 'name',
	);
	const names = context.nameIndexes.flatMap(({ field }): Match | Match[] => {
		const isOfField = ({ fieldId }: { fieldId: string }): boolean => fieldId === field.id;
		const previousName = previous?.matches.find(isOfField);
		if (!previousName || part.matches.some(isOfField) || field.choices) return [];
		const guess = part.ambiguities.find(
			({ options }) => options.length === 1 && options.some(isOfField),
		);
		if (guess)
			return guess.options.map((option) => ({
				...option,
				start: guess.start,
				end: guess.end,
			}));
		return opensWithWord ? [] : previousName;
	});
	return { ...part, matches: part.matches.concat(names) };
}

/** An entry without a time of its own has that of the previous entry, and one without a day its day. */
function listEntries(
	parts: readonly Interpretation[],
	note: Note,
	context: NoteContext,
): ParsedEntry[] {
	const entries: ParsedEntry[] = [];
	let previous: Interpretation | undefined;
	let day: Date | undefined;
	for (const part of parts) {
		previous = inheritNames(part, previous, context);
		const parsedNote = toParsedNote(previous, note, context.referenceTime, day);
		const time =
			parsedNote.timeSuggestion ??
			(part.terms.some(isTimeTerm) ? undefined : entries.at(-1)?.timeSuggestion);
		const words = part.terms.filter(({ text }) => !PART_DELIMITERS.has(text));
		const start = words[0]?.start ?? 0;
		const end = words.at(-1)?.end ?? 0;
		entries.push({
			...parsedNote,
			start,
			end,
			text: note.text.slice(start, end),
			timeSuggestion: time && { ...time, isLeading: true },
		});
		day = part.terms.find((term) => term.kind === 'date')?.value ?? day;
	}
	return entries;
}

/** "Pain 7 yesterday, 5 today" compares the present with another day, and does not log that day. */
function isComparison(parts: readonly Interpretation[], entries: readonly ParsedEntry[]): boolean {
	const hasTrailingDay = parts.some(
		({ terms }) =>
			terms.findIndex(({ kind, text }) => kind === 'date' && text !== 'today') >
			terms.findIndex(({ kind }) => kind === 'quantity'),
	);
	return (
		parts.length === 2 &&
		hasTrailingDay &&
		entries.some(({ timeSuggestion }) => !timeSuggestion)
	);
}

/** Reads every entry of a note, in text order. A note with one entry gives the result of `parseNote`. */
export function parseEntries(
	text: string,
	fields: readonly FieldDef[],
	options: NoteOptions,
): ParsedEntry[] {
	const context = getNoteContext(fields, options);
	const note = readNote(text, context.language);
	const terms = readTerms(note, context);
	const whole = interpretTerms(terms, note, context);

	const isFullyRead = terms.at(-1)?.end === note.tokens.at(-1)?.end;
	const hasSurplusValues =
		whole.unassignedCount > 0 ||
		whole.candidates.some(isUnusual) ||
		findSetLists(terms, context).length > 0;
	if (isFullyRead && hasSurplusValues) {
		const parts = splitTerms({ terms, interpretation: whole }, note, context).flatMap((part) =>
			interpretPart(part, note, context),
		);
		const entries = listEntries(parts, note, context);
		const areFilled = parts.every(({ candidates }) => candidates.length > 0);
		if (entries.length > 1 && areFilled && !isComparison(parts, entries)) return entries;
	}
	return [
		{ ...toParsedNote(whole, note, options.referenceTime), start: 0, end: text.length, text },
	];
}
