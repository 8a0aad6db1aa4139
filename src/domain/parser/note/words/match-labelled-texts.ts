import {
	CONJUNCTIONS,
	COPULAS,
	FILLER_WORDS,
	FUNCTION_WORDS,
	LABEL_SEPARATORS,
} from '@/domain/parser/languages/english';
import type { Match } from '@/domain/parser/note/findings';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { listRoles } from '@/domain/parser/note/note-field';
import {
	isBareNumber,
	isClauseSeparator,
	type LabelTerm,
	type Term,
} from '@/domain/parser/note/term';
import { fitQuantity } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** The longest value that needs no colon after its label, in terms. */
const MAX_UNMARKED_TERM_COUNT = 5;
const QUOTED_PATTERN = /^["“'‘](.*)["”'’]$/;

/** Returns whether another field's value starts at `index`. */
function startsOtherValue(terms: readonly Term[], index: number, context: NoteContext): boolean {
	const term = terms[index];
	const nextTerm = terms[index + 1];
	if (term?.kind === 'label')
		return nextTerm?.text === ':' || nextTerm?.kind === 'quantity' || nextTerm?.kind === 'date';
	if (term?.kind !== 'quantity') return false;
	if (term.value.scale !== undefined) return true;
	if (!isBareNumber(term))
		return context.numericFields.some((field) => fitQuantity(term.value, field)?.typedUnit);
	return (
		nextTerm?.kind === 'label' &&
		(nextTerm.value.isFunctionWord || !startsOtherValue(terms, index + 1, context))
	);
}

/** A name ends with its clause. Free text continues to the end of the line or the next value. */
function findValueEnd(
	terms: readonly Term[],
	startIndex: number,
	isFreeText: boolean,
	context: NoteContext,
): number {
	for (let index = startIndex; index < terms.length; index += 1) {
		const text = getText(terms, index);
		if (text === '\n' || text === '|') return index;
		if (terms[index]?.kind === 'label' && getText(terms, index + 1) === ':') return index;

		const isInsideWord = text === '.' && terms[index + 1]?.isAttached;
		const endsClause = isClauseSeparator(terms[index]) && !isInsideWord && !'()'.includes(text);
		if (endsClause && (!isFreeText || startsOtherValue(terms, index + 1, context)))
			return index;
		if (!isFreeText && startsOtherValue(terms, index, context)) return index;
	}
	return terms.length;
}

/** Distinguishes "shoes Pegasus 40" from the prose "shoes were soaked". */
function isName(valueTerms: readonly Term[], allowsLowercase: boolean, note: string): boolean {
	const [firstTerm] = valueTerms;
	if (!firstTerm || valueTerms.length > MAX_UNMARKED_TERM_COUNT) return false;

	if (firstTerm.kind === 'name' && firstTerm.value.isExact && valueTerms.length === 1)
		return false;
	if (
		(firstTerm.kind !== 'word' && firstTerm.kind !== 'name') ||
		valueTerms.some(({ text }) => FUNCTION_WORDS.has(text))
	)
		return false;
	const initial = note.charAt(firstTerm.start);
	const isCapitalized = initial !== initial.toLowerCase();
	return (
		isCapitalized ||
		(allowsLowercase &&
			valueTerms.length <= 2 &&
			!/...(?:ing|ed)$/.test(firstTerm.text) &&
			!valueTerms.some(({ text }) => FILLER_WORDS.has(text)))
	);
}

function findQuotedTerms(
	terms: readonly Term[],
	startIndex: number,
	note: string,
): readonly Term[] | undefined {
	const quote = terms[startIndex];
	const quotation = quote?.text === '"' ? /^.[^"”\n]+["”]/.exec(note.slice(quote.start)) : null;
	if (!quote || !quotation) return undefined;
	let endIndex = startIndex;
	while ((terms[endIndex]?.start ?? Infinity) < quote.start + quotation[0].length) endIndex += 1;
	return terms.slice(startIndex, endIndex);
}

function findValueTerms(
	terms: readonly Term[],
	labelIndex: number,
	label: LabelTerm,
	note: string,
	context: NoteContext,
): readonly Term[] {
	const opensClause = isClauseSeparator(terms[labelIndex - 1]);
	const separator = getText(terms, labelIndex + 1);
	const quotedTerms = findQuotedTerms(terms, labelIndex + (separator === ':' ? 2 : 1), note);
	if (quotedTerms) return quotedTerms;
	const isHyphenated = separator === '-' && terms[labelIndex + 2]?.isAttached;
	if (LABEL_SEPARATORS.has(separator) && !isHyphenated) {
		const opensLine =
			labelIndex === 0 ? note.includes('\n') : getText(terms, labelIndex - 1) === '\n';
		const isFreeText =
			opensLine || listRoles(label.value.field, context.language).includes('freeText');
		return terms.slice(
			labelIndex + 2,
			findValueEnd(terms, labelIndex + 2, isFreeText, context),
		);
	}
	if (label.value.isPartial) return [];
	const hasCopula = COPULAS.has(separator);
	const startIndex = labelIndex + (hasCopula ? 2 : 1);
	const followingTerms = terms.slice(startIndex, startIndex + MAX_UNMARKED_TERM_COUNT + 2);
	const valueTerms = followingTerms.slice(0, findValueEnd(followingTerms, 0, false, context));
	// A verb such as "took" is followed by a name and an amount, and not by a name with a number.
	if (label.value.isFunctionWord && valueTerms.at(-1)?.kind === 'quantity') valueTerms.pop();
	// One lowercase word after "was" is a description: "bean was stale".
	const allowsLowercase = opensClause && (!hasCopula || valueTerms.length > 1);
	return isName(valueTerms, allowsLowercase, note) ? valueTerms : [];
}

/** Returns the text after each label of a text field. */
export function matchLabelledTexts(
	terms: readonly Term[],
	note: string,
	context: NoteContext,
): Match[] {
	const matches: Match[] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'label' || term.value.field.type !== 'text') return;
		if (term.start < (matches.at(-1)?.end ?? 0)) return;

		const valueTerms = findValueTerms(terms, index, term, note, context);
		const start = valueTerms[0]?.start;
		const end = valueTerms.findLast(
			({ text }) => !['.', ',', '-', '/', '('].includes(text) && !CONJUNCTIONS.has(text),
		)?.end;
		if (start === undefined || end === undefined) return;
		const value = note.slice(start, end).replace(QUOTED_PATTERN, '$1');
		matches.push({ fieldId: term.value.field.id, value, start, end });
	});
	return matches;
}
