import { sum } from 'd3-array';

import { deriveUnit, getDisplayUnit } from '@/domain/formulas/derive-unit';
import {
	type Expression,
	listSubexpressions,
	parseExpression,
} from '@/domain/formulas/parse-expression';
import type { FieldDef } from '@tare/protocol/field';
import type { Formula, FormulaToken, Operator } from '@tare/protocol/formula';
import { MAX_FORMULA_TOKEN_COUNT } from '@tare/protocol/limits';

import { getLinearTerms, scaleNumber, type UnitChange } from './unit-change';

const CONSTANT_DIGIT_COUNT = 7;

type DisplayUnit = ReturnType<typeof getDisplayUnit>;

export interface ConvertedFormula {
	readonly formula: Formula;
	/** The multiplier of the formula's results. */
	readonly factor: number;
}

/** A formula before the change, with the fields after it. */
interface FormulaContext {
	readonly formula: Formula;
	readonly expression: Expression;
	readonly previousUnit: DisplayUnit;
	readonly fields: readonly FieldDef[];
	readonly change: UnitChange;
}

function findDisplayUnit(formula: Formula, fields: readonly FieldDef[]): DisplayUnit | undefined {
	const expression = parseExpression(formula.tokens, fields);
	const derivedUnit = expression && deriveUnit(expression);
	return derivedUnit && getDisplayUnit(derivedUnit, formula.unit);
}

/**
 * Returns the power of the changed unit in `expression`, or NaN if it adds different powers. An
 * added constant has the power of the other terms.
 */
function getExponent(expression: Expression, fieldIds: readonly string[]): number {
	const listExponents = (expressions: readonly Expression[]): number[] =>
		expressions.map((subexpression) => getExponent(subexpression, fieldIds));
	switch (expression.kind) {
		case 'constant':
			return 0;
		case 'field':
		case 'change':
			return fieldIds.includes(expression.field.id) ? 1 : 0;
		case 'product': {
			const exponents = [
				...listExponents(expression.multipliers),
				...listExponents(expression.divisors).map((exponent) => -exponent),
			];
			return exponents.includes(NaN) ? NaN : sum(exponents);
		}
		case 'sum': {
			const terms = [...expression.addends, ...expression.subtrahends];
			const [first = 0, ...others] = listExponents(
				terms.filter(({ kind }) => kind !== 'constant'),
			);
			return others.every((exponent) => exponent === first) ? first : NaN;
		}
	}
}

/** Lets the result take the new unit: "Weight − 70" in kg becomes "Weight − 154.3" in lb. */
function adoptNewUnit(context: FormulaContext): ConvertedFormula | undefined {
	const { expression, previousUnit, fields, change } = context;
	const terms = getLinearTerms(change);
	const exponent = getExponent(expression, change.fieldIds);
	if (terms.offset !== 0 || Number.isNaN(exponent)) return undefined;

	const sums = listSubexpressions(expression).filter((part) => part.kind === 'sum');
	const tokens = context.formula.tokens.map((token) => {
		if (token.kind !== 'constant') return token;
		// A constant's expression is its token.
		const parentSum = sums.find(
			({ addends, subtrahends }) => addends.includes(token) || subtrahends.includes(token),
		);
		const constantExponent = parentSum ? getExponent(parentSum, change.fieldIds) : 0;
		return { ...token, value: scaleNumber(token.value, terms.factor ** constantExponent) };
	});
	const formula = { ...context.formula, tokens };
	const unit = findDisplayUnit(formula, fields);
	if (!unit) return undefined;

	const factor = (terms.factor ** exponent * unit.scale) / previousUnit.scale;
	// A custom or missing unit would label other numbers as it did the previous ones.
	return factor === 1 || unit.unit !== previousUnit.unit ? { formula, factor } : undefined;
}

function applyConstant(
	tokens: readonly FormulaToken[],
	operator: Operator,
	constant: number,
): FormulaToken[] {
	const value = Number(constant.toPrecision(CONSTANT_DIGIT_COUNT));
	return addBrackets([...tokens, { kind: 'operator', operator }, { kind: 'constant', value }]);
}

function addBrackets(tokens: readonly FormulaToken[]): FormulaToken[] {
	return [{ kind: 'open' }, ...tokens, { kind: 'close' }];
}

function isChangedOperand(token: FormulaToken, { fieldIds }: UnitChange): boolean {
	return 'fieldId' in token && fieldIds.includes(token.fieldId);
}

/** Returns the tokens that compute an operand in its previous unit. A difference has no offset. */
function restoreOperand(token: FormulaToken, change: UnitChange): FormulaToken[] {
	if (!isChangedOperand(token, change)) return [token];
	const { factor, offset } = getLinearTerms(change);
	const shiftedTokens =
		offset === 0 || token.kind === 'change'
			? [token]
			: applyConstant([token], offset > 0 ? 'subtract' : 'add', Math.abs(offset));
	return applyConstant(shiftedTokens, 'divide', factor);
}

/** Keeps the results and their unit, by converting each changed operand back. */
function keepPreviousUnit(context: FormulaContext): ConvertedFormula | undefined {
	const { previousUnit, fields, change } = context;
	const tokens = context.formula.tokens.flatMap((token) => restoreOperand(token, change));
	const restoredFormula = { ...context.formula, tokens };
	const restoredUnit = findDisplayUnit(restoredFormula, fields);
	if (!restoredUnit) return undefined;

	// A speed is scaled to hours only while its derived unit is km/s or mi/s.
	const missingScale = previousUnit.scale / restoredUnit.scale;
	const formula = {
		...restoredFormula,
		...(missingScale !== 1 && {
			tokens: applyConstant(addBrackets(tokens), 'multiply', missingScale),
		}),
		unit: previousUnit.unit,
	};
	const unit = findDisplayUnit(formula, fields);
	const isEquivalent =
		unit?.type === previousUnit.type &&
		unit.unit === previousUnit.unit &&
		unit.scale === restoredUnit.scale;
	return isEquivalent && formula.tokens.length <= MAX_FORMULA_TOKEN_COUNT
		? { formula, factor: 1 }
		: undefined;
}

/** Returns a formula over `fields` that means what `formula` did, or undefined if none exists. */
export function convertFormula(
	formula: Formula,
	previousFields: readonly FieldDef[],
	fields: readonly FieldDef[],
	change: UnitChange,
): ConvertedFormula | undefined {
	const expression = parseExpression(formula.tokens, previousFields);
	const previousUnit = findDisplayUnit(formula, previousFields);
	const isAffected = formula.tokens.some((token) => isChangedOperand(token, change));
	if (!isAffected || !expression || !previousUnit) return { formula, factor: 1 };
	if (change.method === 'relabel') {
		return findDisplayUnit(formula, fields) && { formula, factor: 1 };
	}
	const context = { formula, expression, previousUnit, fields, change };
	return adoptNewUnit(context) ?? keepPreviousUnit(context);
}
