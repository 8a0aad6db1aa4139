import {
	isBareNumber,
	isContentWord,
	isPluralNoun,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import {
	DETERMINERS,
	RUN_OPERATORS,
	TIME_WORDS,
} from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

const WORD_JOINERS = createWordSet('x over at in');

/** How a value is joined to the one before it: "120/80", "120 80" or "120, 80". */
type Joint = 'operator' | 'space' | 'punctuation';

interface Member {
	readonly term: QuantityTerm;
	readonly index: number;
	readonly joint: Joint | undefined;
}

function getJoint(gap: readonly Term[], previous: Member): Joint | undefined {
	if (gap.length === 0) return 'space';
	// Brackets hold a third value in "120/80 (64)", but a comment in "70.4 (69.8)".
	if (gap.length === 1 && getText(gap, 0) === '(' && previous.joint === 'operator')
		return 'punctuation';
	const isJoined = gap.every(({ kind, text }) =>
		kind === 'symbol' ? !'.!?()+'.includes(text) : WORD_JOINERS.has(text),
	);
	// A preposition continues "3x8 at 60" and "18/36 in 28", but "5 km at 7" states a time of day.
	if (!isJoined || (['at', 'in'].includes(getText(gap, 0)) && previous.joint !== 'operator'))
		return undefined;
	return gap.some(({ text }) => RUN_OPERATORS.has(text)) ? 'operator' : 'punctuation';
}

function groupMembers(terms: readonly Term[]): Member[][] {
	const groups: Member[][] = [];
	let previous: Member | undefined;
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity') return;
		const joint = previous && getJoint(terms.slice(previous.index + 1, index), previous);
		previous = { term, index, joint };
		if (joint) groups.at(-1)?.push(previous);
		else groups.push([previous]);
	});
	return groups;
}

/** The word in "cadence 172, 8 km" names the number; that in "morning 115 74" names the run. */
function belongsToWordBefore(terms: readonly Term[], [first, second]: readonly Member[]): boolean {
	if (!first || !isBareNumber(first.term) || second?.joint === 'operator') return false;
	const wordIndex = first.index - (terms[first.index - 1]?.text === ':' ? 2 : 1);
	if (terms[first.index + 1]?.text === ':') return true;
	const hasWordBefore =
		terms[wordIndex]?.kind === 'word' && !TIME_WORDS.has(terms[wordIndex].text);
	return (
		hasWordBefore &&
		!(
			isBareNumber(second?.term) &&
			(second?.joint === 'space' || wordIndex === first.index - 2)
		)
	);
}

/** The word in "380 kcal, 2 eggs" names the number; that in "115 74 61 sitting" does not. */
function belongsToWordAfter(terms: readonly Term[], members: readonly Member[]): boolean {
	const last = members.at(-1);
	if (!last || !isBareNumber(last.term) || last.joint === 'operator') return false;
	const nextTerm = terms[last.index + 1];
	if (isBareNumber(members.at(-2)?.term) && last.joint === 'space') return isPluralNoun(nextTerm);
	return nextTerm?.kind === 'word' && !TIME_WORDS.has(nextTerm.text);
}

/** "My 5/4 wetsuit" and "205/55R16" are names of things. */
function isName(terms: readonly Term[], members: readonly Member[]): boolean {
	const suffix = terms[(members.at(-1)?.index ?? 0) + 1];
	return (
		DETERMINERS.has(getText(terms, (members[0]?.index ?? 0) - 1)) ||
		(members.at(-1)?.joint === 'operator' &&
			isContentWord(suffix) &&
			suffix?.isAttached === true)
	);
}

/**
 * Returns the sequences of values that no prose interrupts, such as "115 74 61" or "17→42g". Each
 * is followed by its leading pair, which applies if the whole suits no fields: "120/80, 35 min".
 */
export function listRuns(terms: readonly Term[]): QuantityTerm[][] {
	return groupMembers(terms).flatMap((group) => {
		if (group.length < 2 || isName(terms, group)) return [];
		const members = group.slice(
			belongsToWordBefore(terms, group) ? 1 : 0,
			belongsToWordAfter(terms, group) ? -1 : undefined,
		);
		const run = members.map(({ term }) => term);
		if (members[1]?.joint === 'operator' && members[2]?.joint !== 'operator')
			return [run, run.slice(0, 2)];
		return run.length > 1 ? [run] : [];
	});
}
