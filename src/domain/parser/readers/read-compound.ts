import { removeRoundingError } from '@/domain/units/convert-value';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';

import type { Quantity, QuantityOptions, Reading } from './quantity';
import { readFraction, readNumber } from './read-number';
import { readUnit } from './read-unit';
import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';
import { createWordSet } from './word-set';

/** The smaller units that can continue a unit. The first is implied by a bare number: "1h35". */
const SUBUNITS: ReadonlyMap<string, readonly Unit[]> = new Map(
	Object.entries({
		weeks: ['days'],
		days: ['h', 'min'],
		h: ['min', 's'],
		min: ['s'],
		st: ['lb'],
		lb: ['oz'],
		kg: ['g'],
		ft: ['in'],
		m: ['cm'],
	}).map(([symbol, subunits]) => [symbol, subunits.map(resolveStoredUnit)]),
);
/** The digits that can follow a unit as a bare remainder, attached ("1m82") or not ("10 st 9"). */
const REMAINDER_PATTERNS: Readonly<Record<string, RegExp>> = {
	h: /^(?:\d| ?\d\d)$/,
	min: /^ ?\d\d$/,
	st: /^ ?\d\d?(?:\.\d)?$/,
	lb: /^\d\d?$/,
	kg: /^(?:\d{3}| [1-9][05]0)$/,
	ft: /^ ?\d\d?(?:\.\d)?$/,
	m: /^\d\d$/,
};
const OPERATORS = createWordSet('/ : x');
const WORDS_AFTER_REMAINDER = createWordSet(
	`
	today yesterday tonight overnight this last total in on at and with but of to for from after before
	then so while when until because which straight ish tall long now again exactly no not
`,
);

interface Part {
	readonly value: number;
	readonly unit: Unit;
	readonly nextIndex: number;
}

/** Returns whether the number that ends before `nextIndex` belongs to what follows it. */
function startsOtherValue(tokens: readonly Token[], nextIndex: number): boolean {
	const nextToken = tokens[nextIndex];
	if (nextToken?.kind !== 'word') return OPERATORS.has(getAttachedText(tokens, nextIndex));
	if (nextToken.text === 'x') return true;
	if (getText(tokens, nextIndex + 1) === ':' || WORDS_AFTER_REMAINDER.has(nextToken.text))
		return false;
	if (tokens[nextIndex + 1]?.kind !== 'number') return true;
	// The word labels the next number in "1h 20 effort 7", but not in "2h 11 routes 3 falls".
	return nextToken.text.endsWith('s') && tokens[nextIndex + 2]?.kind === 'word';
}

function readNextPart(
	tokens: readonly Token[],
	part: Part,
	options: QuantityOptions,
): Part | undefined {
	const subunits = SUBUNITS.get(part.unit.symbol);
	if (!subunits) return undefined;
	const hasConjunction = getText(tokens, part.nextIndex) === 'and';
	const index = part.nextIndex + (hasConjunction ? 1 : 0);
	const number = readNumber(tokens, index, options.decimalSeparator);
	const value = number?.value[0];
	if (!number || value === undefined || value < 0) return undefined;

	const isAttached = tokens[index]?.isAttached === true;
	const nextUnit = readUnit(tokens, number.nextIndex, options.findUnits);
	// The "hr" of "1h05 hr 145" starts the next value.
	const isOtherWord =
		isAttached &&
		!tokens[number.nextIndex]?.isAttached &&
		!subunits.some((subunit) => nextUnit?.value.includes(subunit));
	const typedUnit = isOtherWord ? undefined : nextUnit;
	const unit = typedUnit
		? subunits.find((subunit) => typedUnit.value.includes(subunit))
		: subunits[0];
	if (!unit || value >= Math.round(part.unit.factor / unit.factor)) return undefined;
	if (typedUnit) return { value, unit, nextIndex: typedUnit.nextIndex };

	const digits = tokens[index]?.kind === 'word' ? String(value) : getText(tokens, index);
	const isRemainder =
		!hasConjunction &&
		REMAINDER_PATTERNS[part.unit.symbol]?.test(isAttached ? digits : ` ${digits}`) &&
		(isAttached || !startsOtherValue(tokens, number.nextIndex));
	return isRemainder ? { value, unit, nextIndex: number.nextIndex } : undefined;
}

/** Returns the sum of `part` and the parts after it, in the smallest of their units. */
function sumParts(tokens: readonly Token[], part: Part, options: QuantityOptions): Part {
	const nextPart = readNextPart(tokens, part, options);
	if (nextPart) {
		const subunitCount = part.value * Math.round(part.unit.factor / nextPart.unit.factor);
		const value = subunitCount + (part.value < 0 ? -nextPart.value : nextPart.value);
		return sumParts(tokens, { ...nextPart, value: removeRoundingError(value) }, options);
	}
	if (getText(tokens, part.nextIndex) !== 'and') return part;

	// "An hour and a half", unlike "2 km and half an hour".
	const fraction = readFraction(tokens, part.nextIndex + 1);
	if (!fraction) return part;
	const isPartitive =
		getText(tokens, part.nextIndex + 1) === 'half' &&
		['a', 'an', 'of', 'the'].includes(getText(tokens, fraction.nextIndex));
	const hasOwnUnit =
		getText(tokens, fraction.nextIndex) !== 'in' &&
		readUnit(tokens, fraction.nextIndex, options.findUnits);
	if (isPartitive || hasOwnUnit) return part;
	return { value: part.value + fraction.value, unit: part.unit, nextIndex: fraction.nextIndex };
}

/** Extends `head` ("7 lb") by the smaller parts that follow it ("4 oz"), if there are any. */
export function readCompound(
	tokens: readonly Token[],
	head: ReadResult<Quantity>,
	options: QuantityOptions,
): ReadResult<Quantity> {
	let readings: Reading[] = [];
	let leadingUnit: Unit | undefined;
	let nextIndex = head.nextIndex;
	for (const { value, unit } of head.value.readings) {
		if (!unit) continue;
		const sum = sumParts(tokens, { value, unit, nextIndex: head.nextIndex }, options);
		if (sum.nextIndex > nextIndex) {
			readings = [];
			leadingUnit = unit;
			nextIndex = sum.nextIndex;
		}
		if (sum.nextIndex === nextIndex) readings.push({ value: sum.value, unit: sum.unit });
	}
	return nextIndex === head.nextIndex
		? head
		: { value: { notation: 'compound', readings, leadingUnit }, nextIndex };
}
