import { findTupleEnd } from '@/domain/parser/note/clause';
import {
	getTypedNumber,
	isBareNumber,
	listQuantities,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { isRestatement } from './is-restatement';

/** A quantity with those joined to it: "120/80". */
interface Tuple {
	readonly firstTerm: QuantityTerm;
	readonly startIndex: number;
	readonly endIndex: number;
}

const MAX_GAP_TERM_COUNT = 10;

/** Returns `replacement` in the unit of `original`, or undefined if it has another dimension. */
function inheritUnit(original: QuantityTerm, replacement: QuantityTerm): QuantityTerm | undefined {
	if (isBareNumber(replacement) && original.value.notation === 'unit') {
		const readings = original.value.readings.map(({ unit }) => ({
			value: getTypedNumber(replacement),
			unit,
		}));
		return { ...replacement, value: { notation: 'unit', readings } };
	}
	const hasSameDimension =
		original.value.readings[0]?.unit?.dimension ===
		replacement.value.readings[0]?.unit?.dimension;
	return hasSameDimension || isBareNumber(original) ? replacement : undefined;
}

/** Returns the first term of `tuple` as a replacement for that of `previous`, if it is one. */
function findReplacement(
	terms: readonly Term[],
	previous: Tuple,
	tuple: Tuple,
): QuantityTerm | undefined {
	const gapLength = tuple.startIndex - previous.endIndex;
	const hasSameLength =
		tuple.endIndex - tuple.startIndex === previous.endIndex - previous.startIndex;
	if (!hasSameLength || gapLength === 0 || gapLength > MAX_GAP_TERM_COUNT) return undefined;
	const pair = {
		original: previous.firstTerm,
		originalIndex: previous.startIndex,
		gap: terms.slice(previous.endIndex, tuple.startIndex),
		replacement: tuple.firstTerm,
		replacementIndex: tuple.startIndex,
	};
	return isRestatement(terms, pair) ? inheritUnit(pair.original, pair.replacement) : undefined;
}

/**
 * Replaces a value by the next one if that corrects or updates it. The new value takes the position
 * of the old, and so its label and its order.
 */
export function applyRestatements(terms: readonly Term[]): Term[] {
	const output: Term[] = [];
	let previous: Tuple | undefined;
	let outputIndex = 0;
	for (const { term, index } of listQuantities(terms)) {
		const gapIndex = previous?.endIndex ?? 0;
		if (index < gapIndex) continue;
		const tuple = { firstTerm: term, startIndex: index, endIndex: findTupleEnd(terms, index) };
		const replacement = previous && findReplacement(terms, previous, tuple);
		if (replacement) {
			if (getText(output, outputIndex - 1) === 'from') outputIndex -= 1;
			const labels = [...output.splice(outputIndex), ...terms.slice(gapIndex, index)].filter(
				({ kind }) => kind === 'label',
			);
			output.push(replacement, ...terms.slice(index + 1, tuple.endIndex), ...labels);
		} else {
			outputIndex = output.length + index - gapIndex;
			terms.slice(gapIndex, tuple.endIndex).forEach((keptTerm) => output.push(keptTerm));
		}
		previous = replacement ? { ...tuple, firstTerm: replacement } : tuple;
	}
	return output.concat(terms.slice(previous?.endIndex ?? 0));
}
