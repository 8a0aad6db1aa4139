import type { ParsedNote } from '@/domain/parser/parse-result';

import type { Findings, Match } from './findings';
import { listMentions } from './mentions/list-mentions';
import type { NoteContext } from './note-context';
import { deriveQuantities } from './read/derive-quantities';
import type { Note } from './read-note';
import { assignQuantities, type QuantityFindings } from './score/assign-quantities';
import { listCandidates } from './score/list-candidates';
import { suggestTime } from './suggest-time';
import { type Term, toIgnoredTerm } from './term';
import { matchBooleans } from './words/match-booleans';
import { matchDates } from './words/match-dates';
import { matchLabelledTexts } from './words/match-labelled-texts';
import { matchNames } from './words/match-names';

/** The values of all types in some terms, with at most one match for each field. */
export interface Interpretation extends QuantityFindings {
	readonly terms: readonly Term[];
}

const MAX_OPTION_COUNT = 3;

function hideMatchedTerms(terms: readonly Term[], matches: readonly Match[]): readonly Term[] {
	if (matches.length === 0) return terms;
	return terms.map((term) =>
		matches.some(({ start, end }) => term.start >= start && term.start < end)
			? toIgnoredTerm(term)
			: term,
	);
}

/** Finds the texts, booleans and dates of `allTerms`, and returns the terms that remain for numbers. */
export function interpretWords(
	allTerms: readonly Term[],
	note: Note,
	context: NoteContext,
): Findings & Pick<Interpretation, 'terms'> {
	const textMatches = matchLabelledTexts(allTerms, note.text, context);
	const terms = deriveQuantities(hideMatchedTerms(allTerms, textMatches), context);
	const { matches, ambiguities } = matchNames(terms, note.text, context);
	return {
		terms,
		ambiguities,
		matches: textMatches.concat(
			matches,
			matchBooleans(terms, context),
			matchDates(terms, context),
		),
	};
}

/** Reads `allTerms`, which are all or a part of `note`, as one entry. */
export function interpretTerms(
	allTerms: readonly Term[],
	note: Note,
	context: NoteContext,
): Interpretation {
	const { terms, ...words } = interpretWords(allTerms, note, context);
	const quantities = assignQuantities(
		listCandidates(listMentions(terms, context), note.tokens, context),
	);
	const matches = words.matches.concat(quantities.matches);
	return {
		...quantities,
		terms,
		matches: matches.filter(
			(match) => match === matches.find(({ fieldId }) => fieldId === match.fieldId),
		),
		ambiguities: quantities.ambiguities.concat(words.ambiguities),
	};
}

/** `defaultDay` is the day of a time that names none. */
export function toParsedNote(
	{ terms, matches, ambiguities }: Interpretation,
	{ text }: Note,
	referenceTime: Date,
	defaultDay?: Date,
): ParsedNote {
	const sortedMatches = [...matches].sort((first, second) => first.start - second.start);
	return {
		values: Object.fromEntries(sortedMatches.map(({ fieldId, value }) => [fieldId, value])),
		matchRanges: sortedMatches.map(({ fieldId, start, end, isConverted }) =>
			isConverted
				? { fieldId, start, end, conversionSource: text.slice(start, end) }
				: { fieldId, start, end },
		),
		questions: ambiguities
			.map(({ start, end, options }) => ({
				start,
				end,
				text: text.slice(start, end),
				options: options
					.filter((option) => !matches.some(({ fieldId }) => fieldId === option.fieldId))
					.slice(0, MAX_OPTION_COUNT),
			}))
			.filter(({ options }) => options.length > 0)
			.sort((first, second) => first.start - second.start),
		timeSuggestion: suggestTime(hideMatchedTerms(terms, matches), referenceTime, defaultDay),
	};
}
