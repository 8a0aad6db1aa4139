import type { Column } from './columns';
import { getTypeTraits } from './fields/field-behavior';

/**
 * How a column's values are summarised. A level is averaged, an amount is summed, a meter counts the
 * change between its readings, and a count is the number of `true` values. A quotient is the sum of
 * `numerator` divided by that of `denominator`, over the entries that have both.
 */
export type Aggregation =
	| { readonly kind: 'level' | 'amount' | 'meter' | 'count' | 'none' }
	| { readonly kind: 'quotient'; readonly numerator: Column; readonly denominator: Column };

export function getAggregation({ type, meaning, calculation }: Column): Aggregation {
	if (calculation?.quotient) return { kind: 'quotient', ...calculation.quotient };
	const { meanings, defaultAggregation } = getTypeTraits(type);
	return { kind: meaning && meanings.includes(meaning) ? meaning : defaultAggregation };
}

/** A level can be summed on request, but a sum of ratios or paces has no meaning. */
export function hasTotal(column: Column): boolean {
	switch (getAggregation(column).kind) {
		case 'amount':
		case 'meter':
		case 'count':
			return true;
		case 'level':
			return !column.calculation?.hasDivision;
		case 'quotient':
		case 'none':
			return false;
	}
}
