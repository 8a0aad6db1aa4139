import type { Assignments } from '@/domain/parser/note/assignments';
import { isClauseBoundary, isContentWord, type Term } from '@/domain/parser/note/term';
import { LABEL_SEPARATORS } from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** Reads "no rain" and "rain: none" as 0, unlike "no time to stretch" or "no rain gauge". */
export function bindZeros(terms: readonly Term[], assignments: Assignments): void {
	terms.forEach((term, index) => {
		if (term.kind !== 'label' || term.value.isPartial) return;
		const { field } = term.value;
		const canBeZero =
			field.min === undefined
				? field.unit === undefined && term.text.endsWith('s')
				: field.min === 0;
		if (field.type !== 'number' || !canBeZero) return;

		const negation = terms[index - 1];
		const answerIndex = index + (LABEL_SEPARATORS.has(getText(terms, index + 1)) ? 2 : 1);
		const answer = terms[answerIndex];
		if (answer?.text === 'none' && isClauseBoundary(terms[answerIndex + 1])) {
			assignments.assignValue(field, 0, answer);
		} else if (negation?.text === 'no' && !isContentWord(answer) && answerIndex === index + 1) {
			assignments.assignValue(field, 0, negation);
		}
	});
}
