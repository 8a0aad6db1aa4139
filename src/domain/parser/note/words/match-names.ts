import { group } from 'd3-array';

import { getTextKey, joinChoices } from '@/domain/fields/choices';
import { INDEX_WORDS } from '@/domain/parser/languages/english';
import type { Ambiguity, Findings, Match } from '@/domain/parser/note/findings';
import { isUnknownWord, type NoteContext } from '@/domain/parser/note/note-context';
import { type NameTerm, skipTerms, type Term } from '@/domain/parser/note/term';
import type { FieldDef } from '@tare/protocol/field';

import { findNegation, findPlanWord } from './assertion';

interface NameReading extends Ambiguity {
	readonly field: FieldDef;
	/** 2 for a known text, 1 for a part of one or a common name, and 0 for a guess. */
	readonly certainty: number;
}

const MAX_NEW_NAME_WORD_COUNT = 4;

function isCapitalized({ start }: Term, note: string): boolean {
	return note.charAt(start) !== note.charAt(start).toLowerCase();
}

/** Texts that differ only in case are one name, and of "Row" and "Rows" the typed one is meant. */
function selectTexts(knownTexts: readonly string[], typedText: string, isExact: boolean): string[] {
	const textsByKey = group(knownTexts, getTextKey);
	if (isExact || knownTexts.length === 0)
		return [textsByKey.get(getTextKey(typedText))?.[0] ?? knownTexts[0] ?? typedText];
	return [...textsByKey.values()].flatMap((texts) => texts.slice(0, 1));
}

/** Unknown words beside a name that is not a known text may belong to it: "zercher squat". */
function interpretName(
	term: NameTerm,
	index: number,
	terms: readonly Term[],
	note: string,
	isNameWord: (term: Term) => boolean,
): NameReading {
	const { field, knownTexts, isExact } = term.value;
	const words = isExact
		? [term]
		: terms.slice(
				skipTerms(terms, index - 1, -1, isNameWord) + 1,
				skipTerms(terms, index + 1, 1, isNameWord),
			);
	const { start } = words[0] ?? term;
	const { end } = words.at(-1) ?? term;
	const texts = selectTexts(
		words.length === 1 ? knownTexts : [],
		note.slice(start, end),
		isExact,
	);
	const isDelimited =
		words.length === 1 ||
		(words[0] === term && words.every((word) => isCapitalized(word, note)));
	const options =
		words.length > MAX_NEW_NAME_WORD_COUNT
			? []
			: texts.map((value) => ({ fieldId: field.id, value }));
	return {
		field,
		start,
		end,
		options,
		certainty: Number(isExact) + Number(isDelimited && options.length === 1),
	};
}

/**
 * Unknown words that open a note before its values may be a new name for the entry. A field that
 * keeps its last value changes rarely, so one word ("sour") is not enough for it.
 */
function guessEntryName(
	terms: readonly Term[],
	note: string,
	{ fields }: NoteContext,
	isNameWord: (term: Term) => boolean,
): NameReading[] {
	const field = fields.find(({ isEntryName }) => isEntryName);
	const wordCount = skipTerms(terms, 0, 1, isNameWord);
	if (!field || wordCount < (field.shouldPrefill ? 2 : 1) || wordCount > MAX_NEW_NAME_WORD_COUNT)
		return [];
	const value = terms[skipTerms(terms, wordCount, 1, ({ kind }) => kind === 'symbol')];
	if (value?.kind !== 'quantity' || value.isAttached) return [];

	const start = terms[0]?.start ?? 0;
	const end = terms[wordCount - 1]?.end ?? 0;
	const options = [{ fieldId: field.id, value: note.slice(start, end) }];
	return [{ field, start, end, options, certainty: 0 }];
}

/** Fills text fields from their names in the note. Names that contradict each other are ambiguities. */
export function matchNames(terms: readonly Term[], note: string, context: NoteContext): Findings {
	const isNameWord = (term: Term): boolean =>
		isUnknownWord(term, context) && !INDEX_WORDS.has(term.text);
	const readings = terms.flatMap((term, index) => {
		if (term.kind !== 'name' || findNegation(terms, index)) return [];
		const isPlanned =
			findPlanWord(terms, index) &&
			!terms.slice(index).some(({ kind }) => kind === 'quantity');
		return isPlanned ? [] : interpretName(term, index, terms, note, isNameWord);
	});

	const matches: Match[] = [];
	const ambiguities: Ambiguity[] = [];
	const allReadings = [...readings, ...guessEntryName(terms, note, context, isNameWord)];
	for (const [field, fieldReadings] of group(allReadings, (reading) => reading.field)) {
		const certainty = Math.max(...fieldReadings.map((reading) => reading.certainty));
		const best = fieldReadings.filter((reading) => reading.certainty === certainty);
		const texts = new Set(best.map(({ options }) => String(options[0]?.value)));
		if (best[0] && certainty > 0 && (texts.size === 1 || field.allowsMultipleChoices))
			matches.push({
				fieldId: field.id,
				value: joinChoices([...texts]),
				start: best[0].start,
				end: best[0].end,
			});
		else ambiguities.push(...best);
	}
	return { matches, ambiguities };
}
