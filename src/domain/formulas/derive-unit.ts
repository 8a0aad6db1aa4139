import { getTypeTraits } from '@/domain/fields/field-behavior';
import { SECONDS_PER_HOUR } from '@/domain/time';

import { compileExpression } from './compile-expression';
import { type Expression, isConstantExpression, type Product, type Sum } from './parse-expression';

export interface ResultUnit {
	readonly type: 'number' | 'duration';
	/** For a duration, the unit that it is divided by, as in "/km". */
	readonly unit?: string;
}

const NO_UNIT: ResultUnit = { type: 'number' };

/** These speeds are shown per hour; other rates stay per second. */
const HOURLY_UNIT_BY_RATE_UNIT = new Map([
	['km/s', 'km/h'],
	['mi/s', 'mi/h'],
]);

function getSymbol({ type, unit = '' }: ResultUnit): string {
	return type === 'duration' ? `s${unit}` : unit;
}

function deriveUnits(expressions: readonly Expression[]): ResultUnit[] | undefined {
	const units = expressions.map(deriveUnit);
	return units.every((unit) => unit !== undefined) ? units : undefined;
}

/** Returns the product of the constants that multiply or divide `expression`. */
function getCoefficient(expression: Expression): number {
	if (expression.kind !== 'product') return 1;
	const multipliers = expression.multipliers.filter(isConstantExpression);
	const divisors = expression.divisors.filter(isConstantExpression);
	return compileExpression({ kind: 'product', multipliers, divisors })({});
}

function findCommonUnit([first, ...others]: readonly ResultUnit[]): ResultUnit | undefined {
	return first && others.every((unit) => getSymbol(unit) === getSymbol(first))
		? first
		: undefined;
}

/** A constant fits any unit, and so does a term with a coefficient, which may convert it. */
function deriveSumUnit({ addends, subtrahends }: Sum): ResultUnit | undefined {
	const terms = [...addends, ...subtrahends];
	const plainTerms = terms.filter(
		(term) => !isConstantExpression(term) && getCoefficient(term) === 1,
	);
	const units = deriveUnits(terms);
	if (!units) return undefined;
	if (plainTerms.length === 0) return findCommonUnit(units) ?? NO_UNIT;
	return findCommonUnit(plainTerms.flatMap((term) => units[terms.indexOf(term)] ?? []));
}

function deriveProductUnit(product: Product): ResultUnit | undefined {
	const numeratorUnits = deriveUnits(product.multipliers)?.filter(getSymbol);
	const divisorUnits = deriveUnits(product.divisors)?.filter(getSymbol);
	if (!numeratorUnits || !divisorUnits) return undefined;

	const denominatorSymbols: string[] = [];
	for (const symbol of divisorUnits.map(getSymbol)) {
		const cancelledIndex = numeratorUnits.findIndex((unit) => getSymbol(unit) === symbol);
		if (cancelledIndex === -1) denominatorSymbols.push(symbol);
		else numeratorUnits.splice(cancelledIndex, 1);
	}

	const [firstUnit = NO_UNIT, ...otherUnits] = numeratorUnits;
	const numerator: ResultUnit =
		otherUnits.length === 0
			? firstUnit
			: { type: 'number', unit: numeratorUnits.map(getSymbol).join('·') };
	if (denominatorSymbols.length === 0) return numerator;

	// A rate times n is the rate per n units, as in "l/100 km". Other coefficients have no notation.
	const coefficient = getCoefficient(product);
	if (!Number.isInteger(coefficient)) return { type: numerator.type };
	const prefix = coefficient === 1 ? '' : `${coefficient} `;
	const unit = `${numerator.unit ?? ''}/${prefix}${denominatorSymbols.join('/')}`;
	return { type: numerator.type, unit };
}

/** Returns undefined if `expression` adds or subtracts different units. Durations are in seconds. */
export function deriveUnit(expression: Expression): ResultUnit | undefined {
	switch (expression.kind) {
		case 'constant':
			return NO_UNIT;
		case 'field':
		case 'change': {
			const { type, unit } = expression.field;
			return getTypeTraits(type).isInSeconds
				? { type: 'duration' }
				: { type: 'number', unit };
		}
		case 'sum':
			return deriveSumUnit(expression);
		case 'product':
			return deriveProductUnit(expression);
	}
}

/**
 * Returns the unit in which a result is shown, and the factor that converts it. A `customUnit` turns
 * a duration into a number of seconds, unless it only says what the duration is per.
 */
export function getDisplayUnit(
	derivedUnit: ResultUnit,
	customUnit?: string,
): ResultUnit & { readonly scale: number } {
	const hourlyUnit = HOURLY_UNIT_BY_RATE_UNIT.get(getSymbol(derivedUnit));
	const keepsType = customUnit === undefined || customUnit.startsWith('/');
	return {
		type: keepsType ? derivedUnit.type : 'number',
		unit: customUnit ?? hourlyUnit ?? derivedUnit.unit,
		scale: hourlyUnit ? SECONDS_PER_HOUR : 1,
	};
}
