import {
	DEGREE_WORDS,
	LABEL_SEPARATORS,
	NEGATIONS,
	TRAILING_NEGATIONS,
} from '@/domain/parser/languages/english';
import type { Match } from '@/domain/parser/note/findings';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { isContentWord, type LabelTerm, type Term } from '@/domain/parser/note/term';
import { parseBooleanWord } from '@/domain/parser/readers/boolean-words';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { findNegation, findPlanWord } from './assertion';

interface Answer {
	readonly value: boolean;
	readonly end: number;
}

/** Reads the answer in "meds: no", "fasted? yes" or "meds skipped". */
function readAnswer(terms: readonly Term[], labelIndex: number): Answer | undefined {
	const separator = getText(terms, labelIndex + 1);
	const hasSeparator =
		LABEL_SEPARATORS.has(separator) ||
		['?', 'was', 'is', 'has', 'have', 'still', 'only'].includes(separator);
	const answerIndex = labelIndex + (hasSeparator ? 2 : 1);
	const answer = terms[answerIndex];
	if (!answer) return undefined;
	if (answer.text === '0') return { value: false, end: answer.end };

	const isNegation =
		TRAILING_NEGATIONS.has(answer.text) && !DEGREE_WORDS.has(getText(terms, answerIndex + 1));
	const value = isNegation ? false : parseBooleanWord(answer.text);
	if (value === undefined) return undefined;
	// In "fasted no coffee" the negation belongs to the word after it.
	const nextTerm = terms[answerIndex + 1];
	const negatesNextTerm =
		nextTerm?.kind === 'label'
			? nextTerm.value.field.type === 'bool' &&
				!nextTerm.value.isPartial &&
				parseBooleanWord(getText(terms, answerIndex + 2)) === undefined
			: nextTerm?.kind === 'word' && answer.text === 'no';
	return !hasSeparator && NEGATIONS.has(answer.text) && negatesNextTerm
		? undefined
		: { value, end: answer.end };
}

function matchLabel(term: LabelTerm, index: number, terms: readonly Term[]): Match | undefined {
	const { field, isNegated, isPartial } = term.value;
	const answer = readAnswer(terms, index);
	if (answer)
		return { fieldId: field.id, value: answer.value, start: term.start, end: answer.end };
	if (isPartial || getText(terms, index + 1) === '?') return undefined;
	// "Before meds" says neither yes nor no.
	if (getText(terms, index - 1) === 'before') return undefined;
	const negation = findNegation(terms, index);
	if (!negation && findPlanWord(terms, index)) return undefined;
	return {
		fieldId: field.id,
		value: !isNegated && !negation,
		start: (negation ?? term).start,
		end: term.end,
	};
}

/** A note such as "yes" or "skipped today" answers the first field of a topic that asks a question. */
function matchFirstField(terms: readonly Term[], { fields: [field] }: NoteContext): Match[] {
	const term =
		field?.type === 'bool'
			? terms.find(({ kind }) => kind !== 'date' && kind !== 'clock')
			: undefined;
	if (!field || !term || terms[terms.indexOf(term) + 1]?.kind === 'label') return [];
	const value =
		TRAILING_NEGATIONS.has(term.text) || NEGATIONS.has(term.text)
			? false
			: parseBooleanWord(term.text);
	const isAlone =
		!isContentWord(terms[terms.indexOf(term) + 1]) &&
		!DEGREE_WORDS.has(getText(terms, terms.indexOf(term) + 1));
	return value === undefined || !isAlone
		? []
		: [{ fieldId: field.id, value, start: term.start, end: term.end }];
}

/** Returns each boolean field that the note mentions: true, unless it is negated. */
export function matchBooleans(terms: readonly Term[], context: NoteContext): Match[] {
	const matches: Match[] = [];
	terms.forEach((term, index) => {
		const match =
			term.kind === 'label' &&
			term.value.field.type === 'bool' &&
			matchLabel(term, index, terms);
		if (match) matches.push(match);
	});
	return matches.concat(matchFirstField(terms, context));
}
