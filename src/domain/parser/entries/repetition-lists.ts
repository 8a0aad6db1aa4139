import { findFieldByRole, type NoteContext } from '@/domain/parser/note/note-context';
import {
	getLabelledField,
	getTypedNumber,
	isBareNumber,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** The repetitions of several sets: "5/4/4" or "8, 7, 6". */
interface RepetitionList {
	readonly startIndex: number;
	/** Exclusive. */
	readonly endIndex: number;
	readonly counts: readonly QuantityTerm[];
}

const MAX_REPETITION_COUNT = 30;

function getCount(terms: readonly Term[], index: number): QuantityTerm | undefined {
	const term = terms[index];
	if (term?.kind !== 'quantity' || !isBareNumber(term) || getText(terms, index + 1) === 'x')
		return undefined;
	const number = getTypedNumber(term);
	return Number.isInteger(number) && number > 0 && number <= MAX_REPETITION_COUNT
		? term
		: undefined;
}

function readRepetitionList(
	terms: readonly Term[],
	startIndex: number,
): RepetitionList | undefined {
	const separator = getText(terms, startIndex + 1);
	const step = separator === '/' || separator === ',' ? 2 : 1;
	const counts: QuantityTerm[] = [];
	let endIndex = startIndex;
	for (let index = startIndex; ; index += step) {
		const count = getCount(terms, index);
		if (!count || (step === 2 && index > startIndex && getText(terms, index - 1) !== separator))
			break;
		counts.push(count);
		endIndex = index + 1;
	}
	// Without slashes, "3 8 20" is rather sets, repetitions and load; tiring sets never increase.
	const numbers = counts.map(getTypedNumber);
	const isDescending = numbers.every((number, index) => number <= (numbers[index - 1] ?? number));
	const isList =
		separator === '/'
			? counts.length >= 2 && getText(terms, endIndex) !== '/'
			: counts.length >= 3 && isDescending;
	return isList ? { startIndex, endIndex, counts } : undefined;
}

export function findRepetitionLists(
	terms: readonly Term[],
	context: NoteContext,
): RepetitionList[] {
	const field = findFieldByRole(context, 'repetitions');
	const lists: RepetitionList[] = [];
	for (let index = 0; field && index < terms.length; index += 1) {
		const list = readRepetitionList(terms, index);
		if (!list) continue;
		const ownField =
			terms[index - 2]?.kind === 'quantity' ? undefined : getLabelledField(terms[index - 1]);
		if ((ownField ?? field) === field) lists.push(list);
		index = list.endIndex;
	}
	return lists;
}

/** Returns one copy of `terms` for each count of its list of repetitions, or `terms` alone. */
export function expandRepetitionList(
	terms: readonly Term[],
	context: NoteContext,
): (readonly Term[])[] {
	const [list] = findRepetitionLists(terms, context);
	// A later product states the repetitions itself: "5/3/1 deadlift 125 x 7".
	if (!list || terms.slice(list.endIndex + 1).some(({ text }) => text === 'x')) return [terms];
	return list.counts.map((count) => [
		...terms.slice(0, list.startIndex),
		{ ...count, value: { ...count.value, role: 'repetitions' } },
		...terms.slice(list.endIndex),
	]);
}
