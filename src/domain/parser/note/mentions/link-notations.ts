import { LABEL_SEPARATORS, LINKING_WORDS } from '@/domain/parser/languages/english';
import { findFieldByRole, type NoteContext } from '@/domain/parser/note/note-context';
import { type FieldRole, hasRole, type NoteField } from '@/domain/parser/note/note-field';
import {
	getLabelledField,
	getTypedNumber,
	isBareNumber,
	skipTerms,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import type { FieldLink, Mention } from './mention';

const LIST_SEPARATORS = createWordSet('/ , and &');
const DISTRIBUTIVE_WORDS = createWordSet('both all each');
const PRODUCT_PATTERN = /^(?:\( )?(?:x|\*|by)$/;
/** A larger first factor is a load: "100x5", unlike "3x8". */
const MAX_SET_COUNT = 10;
/** A larger last factor is a load: "5x100", unless the note has another. */
const MAX_REPETITION_COUNT = 30;
const MAX_EFFORT = 10;

function createNotationLink(field: NoteField): FieldLink {
	return { field, features: ['impliedLabel'], isDirect: true, isExclusive: true };
}

/** Returns the fields of the label list ("yield/dose") nearest to `index` in the direction `step`, in text order. */
function listLabelledFields(terms: readonly Term[], index: number, step: 1 | -1): NoteField[] {
	let labelIndex = skipTerms(
		terms,
		index + step,
		step,
		({ kind, text }) =>
			kind !== 'label' &&
			(LABEL_SEPARATORS.has(text) ||
				LINKING_WORDS.has(text) ||
				DISTRIBUTIVE_WORDS.has(text) ||
				text === 'on'),
	);
	const fields: NoteField[] = [];
	for (
		let field = getLabelledField(terms[labelIndex]);
		field;
		field = getLabelledField(terms[labelIndex])
	) {
		if (
			terms[labelIndex + step]?.kind === 'quantity' &&
			getText(terms, labelIndex - step) === ','
		)
			break;
		fields.push(field);
		if (!LIST_SEPARATORS.has(getText(terms, labelIndex + step))) break;
		labelIndex += 2 * step;
	}
	return step === 1 ? fields : fields.reverse();
}

/**
 * Pairs a list of labels with as many values ("yield/dose 40/18"), or repeats one value for each
 * label ("ammonia and nitrite both 0").
 */
export function linkLabelLists(mentions: readonly Mention[], terms: readonly Term[]): Mention[] {
	return mentions.flatMap((mention, mentionIndex) => {
		const { index } = mention;
		const isDistributed = [-2, -1, 1].some((offset) =>
			DISTRIBUTIVE_WORDS.has(getText(terms, index + offset)),
		);
		let fields = listLabelledFields(terms, index, -1);
		if (fields.length < 2 && isDistributed) fields = listLabelledFields(terms, index, 1);
		if (fields.length < 2) return mention;

		const values = mentions.slice(mentionIndex, mentionIndex + fields.length);
		if (values.length === fields.length && values.slice(1).every(({ joint }) => joint)) {
			values.forEach((value, valueIndex) => {
				value.links = fields.slice(valueIndex, valueIndex + 1).map(createNotationLink);
			});
			return mention;
		}
		if (!isDistributed && getTypedNumber(mention.term) !== 0) return mention;
		return fields.map((field) => ({
			...mention,
			cues: [],
			links: [createNotationLink(field)],
		}));
	});
}

/** Returns the text between two mentions, with a label of sets or repetitions written as its role. */
function getGapText(terms: readonly Term[], first: Mention, second: Mention): string {
	return terms
		.slice(first.index + 1, second.index)
		.filter(({ kind }) => kind !== 'name')
		.map((term) => {
			const field = getLabelledField(term);
			return (
				(['sets', 'repetitions'] as const).find((role) => field && hasRole(field, role)) ??
				(term.text || '?')
			);
		})
		.join(' ');
}

/** Returns the roles of the factors of "3x8", "100kg x 5", "60x8x3" or "3x8x60". */
function listFactorRoles(factors: readonly Mention[], hasOtherNumber: boolean): FieldRole[] {
	const numbers = factors.map(({ term }) => getTypedNumber(term));
	const [first = 0, second = 0] = numbers;
	let loadIndex = factors.findIndex(
		({ term }) => !isBareNumber(term) || !Number.isInteger(getTypedNumber(term)),
	);
	if (loadIndex < 0 && factors.length > 2) loadIndex = first > (numbers[2] ?? 0) ? 0 : 2;
	if (loadIndex < 0 && second > MAX_REPETITION_COUNT && second > first && !hasOtherNumber)
		loadIndex = 1;
	if (loadIndex < 0 && first > MAX_SET_COUNT) loadIndex = 0;

	if (loadIndex === 0) return ['load', 'repetitions', 'sets'];
	return loadIndex === 1 ? ['repetitions', 'load'] : ['sets', 'repetitions', 'load'];
}

function assignProductRoles(
	mentions: readonly Mention[],
	gaps: readonly string[],
): (FieldRole | undefined)[] {
	const products: Mention[][] = [];
	mentions.forEach((mention, index) => {
		if (PRODUCT_PATTERN.test(gaps[index] ?? '')) products.at(-1)?.push(mention);
		else products.push([mention]);
	});
	return products.flatMap((factors) => {
		const hasOtherNumber = products.some(({ length }) => length === 1);
		const roles = factors.length > 1 ? listFactorRoles(factors, hasOtherNumber) : [];
		return factors.map(({ term }, index) => term.value.role ?? roles[index]);
	});
}

/** Links the numbers of "3x8 @ 60", "140 for 3" or "3 sets of 8" in a topic that counts repetitions. */
export function linkSetNotations(
	mentions: readonly Mention[],
	terms: readonly Term[],
	context: NoteContext,
): void {
	if (!findFieldByRole(context, 'repetitions')) return;
	const gaps = mentions.map((mention, index) => {
		const previous = mentions[index - 1];
		return previous ? getGapText(terms, previous, mention) : '?';
	});
	const roles = assignProductRoles(mentions, gaps);

	mentions.forEach((mention, index) => {
		const [gap = '?', nextGap = '?'] = gaps.slice(index, index + 2);
		const isOpen =
			!roles[index] &&
			isBareNumber(mention.term) &&
			!mention.links.some(({ isExclusive }) => isExclusive);
		const isSmall = getTypedNumber(mention.term) <= MAX_EFFORT;
		const followsCount =
			roles[index - 1] === 'repetitions'
				? /^(?:|@|at|with|,|-)$/.test(gap)
				: /^repetitions (?:@|at|with|of)$/.test(gap);
		const precedesCount =
			/^for(?: a)?$/.test(nextGap) ||
			((roles[index + 1] ?? 'load') !== 'load' && /^[,:-]?$/.test(nextGap));
		const precedesLoad =
			nextGap === '@' &&
			!followsCount &&
			getTypedNumber(mention.term) <= MAX_REPETITION_COUNT;
		if (isOpen && nextGap === '' && isSmall && roles[index + 1] === 'repetitions')
			roles[index] = 'sets';
		else if (isOpen && (precedesLoad || /^(?:sets (?:of|x|at)|for)$/.test(gap)))
			roles[index] = 'repetitions';
		else if (
			isOpen &&
			mentions.length === 1 &&
			(terms[mention.index + 1]?.kind === 'name' || getText(terms, mention.index - 1) === 'x')
		)
			roles[index] = 'repetitions';
		else if (isOpen && gap === '@' && isSmall && roles[index - 2] !== 'sets')
			roles[index] = 'effort';
		else if (
			isOpen &&
			(followsCount || precedesCount) &&
			!(gap !== '@' && roles[index - 2] === 'load')
		)
			roles[index] = 'load';

		const role = roles[index];
		const field = role && findFieldByRole(context, role);
		if (field) mention.links = [createNotationLink(field)];
	});
}
