import { removeRoundingError } from '@/domain/units/convert-value';

import { HOUR, type Quantity, type QuantityOptions, SECOND } from './quantity';
import { readUnit } from './read-unit';
import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';

function readSexagesimalPart(tokens: readonly Token[], colonIndex: number): number | undefined {
	if (getAttachedText(tokens, colonIndex) !== ':') return undefined;
	const text = getAttachedText(tokens, colonIndex + 1);
	return /^[0-5]\d(?:[.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : undefined;
}

function createDuration(secondCounts: readonly number[], nextIndex: number): ReadResult<Quantity> {
	const readings = secondCounts.map((value) => ({
		value: removeRoundingError(value),
		unit: SECOND,
	}));
	return { value: { notation: 'colon', readings }, nextIndex };
}

/**
 * Reads "1:23:45", "27:30" or "1:30 h". Two parts without a unit have two readings:
 * minutes and seconds, then hours and minutes.
 */
export function readColonDuration(
	tokens: readonly Token[],
	index: number,
	{ findUnits }: QuantityOptions,
): ReadResult<Quantity> | undefined {
	const secondPart = readSexagesimalPart(tokens, index + 1);
	if (secondPart === undefined || !/^\d{1,15}$/.test(getText(tokens, index))) return undefined;
	const total = Number(getText(tokens, index)) * 60 + secondPart;
	const thirdPart = readSexagesimalPart(tokens, index + 3);
	const endIndex = index + (thirdPart === undefined ? 3 : 5);

	const suffix = readUnit(tokens, endIndex, findUnits);
	const [suffixUnit] = suffix?.value ?? [];
	if (suffix && suffixUnit?.symbol.startsWith('min/')) {
		const readings = [{ value: removeRoundingError(total / 60), unit: suffixUnit }];
		return { value: { notation: 'unit', readings }, nextIndex: suffix.nextIndex };
	}
	// In "35:00 hr 150" the word is the label of the next number.
	const isLabel = getText(tokens, endIndex) === 'hr' && tokens[endIndex + 1] !== undefined;
	const hasTimeUnit = suffix !== undefined && suffixUnit?.dimension === 'time' && !isLabel;
	const nextIndex = hasTimeUnit ? suffix.nextIndex : endIndex;

	if (thirdPart !== undefined) return createDuration([total * 60 + thirdPart], nextIndex);
	if (hasTimeUnit) return createDuration([suffixUnit === HOUR ? total * 60 : total], nextIndex);
	const hasDecimals = getText(tokens, index + 2).length > 2;
	return createDuration(hasDecimals ? [total] : [total, total * 60], nextIndex);
}
