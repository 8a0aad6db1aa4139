import {
	isBareNumber,
	isPluralNoun,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { DETERMINERS, TIME_WORDS } from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

const OPERATORS = createWordSet('/ → > x @ over');
const WORD_JOINERS = createWordSet('x over at');

/** How a value is joined to the one before it: "120/80", "120 80" or "120, 80". */
type Joint = 'operator' | 'space' | 'punctuation';

interface Member {
	readonly term: QuantityTerm;
	readonly index: number;
	readonly joint: Joint | undefined;
}

function getJoint(gap: readonly Term[], previous: Member): Joint | undefined {
	if (gap.length === 0) return 'space';
	const isJoined = gap.every(({ kind, text }) =>
		kind === 'symbol' ? !'.!?()+'.includes(text) : WORD_JOINERS.has(text),
	);
	// "At" continues "3x8 at 60", but "5 km at 7" states a time of day.
	if (!isJoined || (gap[0]?.text === 'at' && previous.joint !== 'operator')) return undefined;
	return gap.some(({ text }) => OPERATORS.has(text)) ? 'operator' : 'punctuation';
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

/** A single number is a value if the note opens with it and no noun follows: "72.6 after lunch". */
function isOpeningValue(terms: readonly Term[], { index }: Member): boolean {
	const isNeutral = (term: Term | undefined): boolean =>
		term?.kind === 'word'
			? TIME_WORDS.has(term.text)
			: term?.kind !== 'ignored' && term?.text !== '+';
	return (
		terms.slice(0, index).every((term) => isNeutral(term) && term.kind !== 'label') &&
		isNeutral(terms[index + 1])
	);
}

/** Returns the sequences of values that no prose interrupts, such as "115 74 61" or "17→42g". */
export function listRuns(terms: readonly Term[]): QuantityTerm[][] {
	return groupMembers(terms).flatMap((group, groupIndex) => {
		// A determiner introduces the name of something: "my 5/4 wetsuit".
		if (DETERMINERS.has(getText(terms, (group[0]?.index ?? 0) - 1))) return [];
		const members = group.slice(
			belongsToWordBefore(terms, group) ? 1 : 0,
			belongsToWordAfter(terms, group) ? -1 : undefined,
		);
		const [first] = members;
		const isRun =
			members.length > 1 || (first && groupIndex === 0 && isOpeningValue(terms, first));
		return isRun ? [members.map(({ term }) => term)] : [];
	});
}
