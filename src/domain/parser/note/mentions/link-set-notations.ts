import { findFieldByRole, type NoteContext } from '@/domain/parser/note/note-context';
import type { FieldRole } from '@/domain/parser/note/note-field';
import {
	getLabelledField,
	getTypedNumber,
	isBareNumber,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { createNotationLink, type Mention } from './mention';

const PRODUCT_PATTERN = /^(?:\( )?(?:x|\*|by)$/;
/** A larger first factor is a load: "100x5", unlike "3x8". */
const MAX_SET_COUNT = 10;
/** A larger last factor is a load: "5x100", unless the note has another. */
export const MAX_REPETITION_COUNT = 30;
const MAX_EFFORT = 10;

/** Returns the text between two mentions, with a label of sets or repetitions written as its role. */
function getGapText(terms: readonly Term[], first: Mention, second: Mention): string {
	return terms
		.slice(first.index + 1, second.index)
		.filter(({ kind }) => kind !== 'name')
		.map((term) => {
			const field = getLabelledField(term);
			return (
				(['sets', 'repetitions'] as const).find((role) => field?.roles.includes(role)) ??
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

/** Returns the role of a bare number outside a product. `gaps[index]` is the text before it. */
function inferRole(
	number: number,
	index: number,
	gaps: readonly string[],
	roles: readonly (FieldRole | undefined)[],
): FieldRole | undefined {
	const [gap = '?', nextGap = '?'] = gaps.slice(index, index + 2);
	const nextRole = roles[index + 1];
	const followsCount =
		roles[index - 1] === 'repetitions'
			? /^(?:|@|at|with|,|-)$/.test(gap)
			: /^repetitions (?:@|at|with|of)$/.test(gap);
	// "Three sets of five" and "four singles".
	if (
		number <= MAX_SET_COUNT &&
		(nextGap === 'sets of' || (nextGap === '' && nextRole === 'repetitions'))
	)
		return 'sets';
	// The 8 of "3 sets of 8", "140 for 8" and "8 @ 140".
	if (/^(?:sets (?:of|x|at)|for)$/.test(gap)) return 'repetitions';
	if (nextGap === '@' && !followsCount && number <= MAX_REPETITION_COUNT) return 'repetitions';
	if (gap === 'repetitions x' && number <= MAX_SET_COUNT) return 'sets';
	// "100x5 @ 8", unlike "3x12 @ 8".
	if (gap === '@' && number <= MAX_EFFORT && roles[index - 2] !== 'sets') return 'effort';
	// The 60 of "3x8 60", "60 3x8" and "60 for 8".
	const precedesCount =
		/^for(?: a)?$/.test(nextGap) ||
		(nextRole !== undefined && nextRole !== 'load' && /^[,:-]?$/.test(nextGap));
	return (followsCount && roles[index - 2] !== 'load') || precedesCount ? 'load' : undefined;
}

/** Links the numbers of "3x8 @ 60", "140 for 3" or "3 sets of 8" in a topic that counts repetitions. */
export function linkSetNotations(
	mentions: readonly Mention[],
	terms: readonly Term[],
	context: NoteContext,
): void {
	if (!findFieldByRole(context, 'repetitions')) return;
	const gaps = mentions.map((mention) =>
		mention.previous ? getGapText(terms, mention.previous, mention) : '?',
	);
	const roles = assignProductRoles(mentions, gaps);

	let loadIndex = roles.indexOf('load');
	mentions.forEach((mention, index) => {
		const { term, links } = mention;
		if (isBareNumber(term) && !links.some(({ isExclusive }) => isExclusive)) {
			const number = getTypedNumber(term);
			// "50 push-ups" and "chin-ups x 12", unlike "a 225 squat".
			const previousText = getText(terms, mention.index - 1);
			const isCount =
				previousText !== 'a' && mention.unlabelledCues.includes('countOfOtherNoun');
			const countsExercise =
				(isCount && terms[mention.index + 1]?.kind === 'name') || previousText === 'x';
			roles[index] ??=
				mentions.length === 1 && countsExercise
					? 'repetitions'
					: inferRole(number, index, gaps, roles);
			// Without a notation, the magnitude tells the roles of "185 3".
			const followsLoad =
				index === loadIndex + 1 && mention.joint && !mentions[index + 1]?.joint;
			if (number <= MAX_REPETITION_COUNT) {
				if (followsLoad && links.length === 0 && !roles.includes('repetitions'))
					roles[index] ??= 'repetitions';
			} else if (loadIndex < 0 && !isCount) roles[index] ??= 'load';
		}
		const role = roles[index];
		if (role === 'load' || term.value.readings[0]?.unit?.dimension === 'mass')
			loadIndex = index;
		const field = role && findFieldByRole(context, role);
		if (field) mention.links = [createNotationLink(field)];
	});
}
