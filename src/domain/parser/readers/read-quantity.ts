import { removeRoundingError } from '@/domain/units/convert-value';
import { resolveStoredUnit } from '@/domain/units/find-unit';

import {
	createBareQuantity,
	createUnitQuantity,
	type Quantity,
	type QuantityOptions,
} from './quantity';
import { readColonDuration } from './read-colon-duration';
import { readCompound } from './read-compound';
import { NUMBER_FIRST_TEXTS, readNumber } from './read-number';
import { readUnit } from './read-unit';
import { getText, type ReadResult, type Token } from './tokenize-text';
import { createWordSet } from './word-set';

const CURRENCY_SYMBOLS = createWordSet('£ $ € ¥ ₹');
const ARTICLES = createWordSet('a an');
/** "A second" and "a day" are rarely measurements, so an article means 1 only before these. */
const UNITS_AFTER_ARTICLE = createWordSet(
	'hour minute mile kilometre kilometer km metre meter foot inch kilo pound ounce litre liter gallon pint quart cup teaspoon tablespoon',
);
const KILO_UNITS = ['km', 'kg'].map(resolveStoredUnit);

/** The words and symbols that a quantity can start with. */
export const QUANTITY_FIRST_TEXTS: readonly string[] = [
	...NUMBER_FIRST_TEXTS,
	...CURRENCY_SYMBOLS,
	...ARTICLES,
];

function readPrice(
	tokens: readonly Token[],
	index: number,
	options: QuantityOptions,
): ReadResult<Quantity> | undefined {
	const number = readNumber(tokens, index + 1, options.decimalSeparator);
	if (!number) return undefined;
	const isRate = ['/', 'per'].includes(getText(tokens, number.nextIndex));
	const rateUnit = isRate ? readUnit(tokens, number.nextIndex, options.findUnits) : undefined;
	const symbol = getText(tokens, index);
	const units = rateUnit?.value ?? options.findUnits(symbol);
	return {
		value: createUnitQuantity(number.value, units),
		nextIndex: rateUnit?.nextIndex ?? number.nextIndex,
	};
}

/** "5k" is 5,000 of the unit that follows; without one it is 5 km, 5 kg or a bare 5,000. */
function readThousands(
	tokens: readonly Token[],
	number: ReadResult<number[]>,
	options: QuantityOptions,
): ReadResult<Quantity> {
	const values = number.value.map((value) => removeRoundingError(value * 1000));
	const nextIndex = number.nextIndex + 1;
	const unit = readUnit(tokens, nextIndex, options.findUnits);
	if (unit && unit.value[0]?.dimension !== 'time' && getText(tokens, nextIndex) !== 'in') {
		return { value: createUnitQuantity(values, unit.value), nextIndex: unit.nextIndex };
	}
	const readings = [
		...createUnitQuantity(number.value, KILO_UNITS).readings,
		...createBareQuantity(values).readings,
	];
	return { value: { notation: 'unit', readings }, nextIndex };
}

/** Returns the index after the "of an" in "a quarter of an hour". */
function skipPartitive(tokens: readonly Token[], index: number): number {
	const articleIndex = getText(tokens, index) === 'of' ? index + 1 : index;
	return ARTICLES.has(getText(tokens, articleIndex)) ? articleIndex + 1 : index;
}

function isArticleBeforeUnit(tokens: readonly Token[], index: number): boolean {
	return (
		ARTICLES.has(getText(tokens, index)) && UNITS_AFTER_ARTICLE.has(getText(tokens, index + 1))
	);
}

/** Reads a number with its unit, if it has one: "18", "6 lb", "1h 20m", "27:30" or "£4.50". */
export function readQuantity(
	tokens: readonly Token[],
	index: number,
	options: QuantityOptions,
): ReadResult<Quantity> | undefined {
	const text = getText(tokens, index);
	if (CURRENCY_SYMBOLS.has(text)) return readPrice(tokens, index, options);

	const colonDuration = readColonDuration(tokens, index, options);
	if (colonDuration) return colonDuration;

	const number = isArticleBeforeUnit(tokens, index)
		? { value: [1], nextIndex: index + 1 }
		: readNumber(tokens, index, options.decimalSeparator);
	if (!number) return undefined;

	const isFraction = Math.abs(number.value[0] ?? 0) < 1;
	const suffixIndex = number.nextIndex + (getText(tokens, number.nextIndex) === 'ish' ? 1 : 0);
	const unitIndex = isFraction ? skipPartitive(tokens, suffixIndex) : suffixIndex;
	const unit = readUnit(tokens, unitIndex, options.findUnits);
	if (unit) {
		const head = {
			value: createUnitQuantity(number.value, unit.value),
			nextIndex: unit.nextIndex,
		};
		return readCompound(tokens, head, options);
	}
	if (getText(tokens, number.nextIndex) === 'k') return readThousands(tokens, number, options);
	return { value: createBareQuantity(number.value), nextIndex: number.nextIndex };
}
