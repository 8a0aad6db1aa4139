import type { Assignments } from '@/domain/parser/note/assignments';
import { endsClause } from '@/domain/parser/note/clause';
import { isContentWord, type Term } from '@/domain/parser/note/term';
import { HOUR_PREFIXES, VERB_NEGATIONS } from '@/domain/parser/note/vocabulary/cue-words';
import { LABEL_SEPARATORS } from '@/domain/parser/note/vocabulary/word-classes';
import { isCountField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** Reads "no rain", "rain: none" and "didn't fall" as 0, unlike "no time to stretch" or "no rain gauge". */
export function bindZeros(terms: readonly Term[], assignments: Assignments): void {
	terms.forEach((term, index) => {
		if (term.kind !== 'label') return;
		const { field, isPartial } = term.value;
		const isCount = isCountField(field);
		const canBeZero = field.min === undefined ? isCount : field.min === 0;
		if (
			field.type !== 'number' ||
			!canBeZero ||
			(isPartial && !(isCount && term.text.endsWith('s')))
		)
			return;

		const answerIndex = index + (LABEL_SEPARATORS.has(getText(terms, index + 1)) ? 2 : 1);
		const answer = terms[answerIndex];
		if (answer?.text === 'none' && endsClause(terms[answerIndex + 1]))
			assignments.assignValue(field, 0, answer);

		const negation = terms[index - 1];
		const isNegated =
			['no', 'none'].includes(getText(terms, index - 1)) ||
			(isCount && VERB_NEGATIONS.has(getText(terms, index - 1)));
		if (
			negation &&
			isNegated &&
			!isContentWord(answer) &&
			!HOUR_PREFIXES.has(answer?.text ?? '') &&
			answerIndex === index + 1
		)
			assignments.assignValue(field, 0, negation);
	});
}
