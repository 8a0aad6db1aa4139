import { MAX_REPETITION_COUNT } from '@/domain/parser/note/mentions/link-set-notations';
import { findFieldByRole, type NoteContext } from '@/domain/parser/note/note-context';
import type { FieldRole } from '@/domain/parser/note/note-field';
import {
	getLabelledField,
	getTypedNumber,
	isBareNumber,
	isQuantity,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** One number for each of several sets: the repetitions "5/4/4", or the loads of "60/80/100 x 5". */
interface SetList {
	readonly startIndex: number;
	/** Exclusive. */
	readonly endIndex: number;
	readonly items: readonly QuantityTerm[];
	readonly role: FieldRole;
}

const SEPARATORS = ['', '/', ',', '-', 'x', ',x'];
const MAX_SET_COUNT = 20;
/** A pair that starts with a smaller number is rather sets and repetitions: "5, 5". */
const MIN_PAIR_REPETITION_COUNT = 6;

/** Without slashes, repetitions must not rise much: "3 8 20" is sets, repetitions and load. */
function areRepetitions(numbers: readonly number[], separator: string): boolean {
	const [first = 0, second = 0] = numbers;
	if (numbers.length < 2 || numbers.length > MAX_SET_COUNT) return false;
	if (separator === '/') return true;
	const isLongEnough =
		numbers.length > 2 ||
		(separator === ',' && first >= Math.max(second, MIN_PAIR_REPETITION_COUNT));
	return isLongEnough && Math.max(...numbers) <= 1.5 * first;
}

/** Returns the texts of the at most two terms between `index` and the next quantity. */
function listGapTexts(terms: readonly Term[], index: number): string[] | undefined {
	const nextTerms = terms.slice(index + 1, index + 4);
	const gapLength = nextTerms.findIndex(isQuantity);
	return gapLength < 0 ? undefined : nextTerms.slice(0, gapLength).map(({ text }) => text || '?');
}

function readSetList(terms: readonly Term[], startIndex: number): SetList | undefined {
	const gapTexts = listGapTexts(terms, startIndex) ?? ['?'];
	const separator = gapTexts.join('');
	// "x5 x5 x4" is a list, while "5x5x4" is a product.
	const isProduct = separator === 'x' && getText(terms, startIndex - 1) !== 'x';
	if (isProduct || !SEPARATORS.includes(separator)) return undefined;
	const step = gapTexts.length + 1;
	const numberTerms: QuantityTerm[] = [];
	for (let index = startIndex; numberTerms.length <= MAX_SET_COUNT; index += step) {
		const term = terms[index];
		if (isQuantity(term)) numberTerms.push(term);
		if (listGapTexts(terms, index)?.join('') !== separator) break;
	}
	const getEndIndex = (itemCount: number): number => startIndex + step * (itemCount - 1) + 1;
	const endsInProduct = getText(terms, getEndIndex(numberTerms.length)) === 'x';
	if (
		separator === '/' &&
		endsInProduct &&
		numberTerms.length > 1 &&
		getText(terms, startIndex - 1) !== 'x'
	)
		return {
			startIndex,
			endIndex: getEndIndex(numberTerms.length),
			items: numberTerms,
			role: 'load',
		};

	const otherIndex = numberTerms.findIndex(
		(term) =>
			!isBareNumber(term) ||
			!Number.isInteger(getTypedNumber(term)) ||
			getTypedNumber(term) > MAX_REPETITION_COUNT,
	);
	const items = numberTerms.slice(
		0,
		otherIndex < 0 ? numberTerms.length - Number(endsInProduct) : otherIndex,
	);
	if (!areRepetitions(items.map(getTypedNumber), separator)) return undefined;
	return { startIndex, endIndex: getEndIndex(items.length), items, role: 'repetitions' };
}

/** Returns the lists of sets in `terms`, if the topic counts repetitions. */
export function findSetLists(terms: readonly Term[], context: NoteContext): SetList[] {
	if (!findFieldByRole(context, 'repetitions')) return [];
	const lists: SetList[] = [];
	for (let index = 0; index < terms.length; index += 1) {
		const list =
			isBareNumber(terms[index]) &&
			getText(terms, index - 1) !== '/' &&
			readSetList(terms, index);
		if (!list) continue;
		const labelledField = isQuantity(terms[index - 2])
			? undefined
			: getLabelledField(terms[index - 1]);
		if (!labelledField || labelledField.roles.includes(list.role)) lists.push(list);
		index = list.endIndex;
	}
	return lists;
}

/** Returns one copy of `terms` for each set of its list, or `terms` alone. */
export function expandSetList(terms: readonly Term[], context: NoteContext): (readonly Term[])[] {
	const [list] = findSetLists(terms, context);
	// A later product states the repetitions itself: "5/3/1 deadlift 125 x 7".
	if (!list || terms.slice(list.endIndex + 1).some(({ text }) => text === 'x')) return [terms];
	// The last load carries the unit of all: "135/185 lb x 5".
	const { notation = 'bare', readings = [] } = list.items.at(-1)?.value ?? {};
	return list.items.map((item) => [
		...terms.slice(0, list.startIndex),
		{
			...item,
			value: {
				notation,
				readings: readings.map(({ unit }) => ({ unit, value: getTypedNumber(item) })),
				role: list.role,
			},
		},
		...terms.slice(list.endIndex),
	]);
}
