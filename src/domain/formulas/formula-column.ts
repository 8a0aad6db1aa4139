import type { FieldDef, FieldValues } from '@tare/protocol/field';
import type { Formula } from '@tare/protocol/formula';

import { compileExpression, type FieldChanges } from './compile-expression';
import { deriveUnit, getDisplayUnit } from './derive-unit';
import {
	type Expression,
	isConstantExpression,
	listOperands,
	listSubexpressions,
	parseExpression,
} from './parse-expression';

export type FormulaError = 'formula-incomplete' | 'formula-field-missing' | 'formula-mixed-units';

/** A compiled formula. */
export interface Calculation {
	/** Every field that the formula uses. */
	readonly operandFields: readonly FieldDef[];
	/** The fields whose change since the previous entry `computeValue` needs. */
	readonly changedFields: readonly FieldDef[];
	/** The result can have more digits than are worth showing. */
	readonly hasDivision: boolean;
	/** Present if the formula divides one amount by another. */
	readonly quotient?: { readonly numerator: FormulaColumn; readonly denominator: FormulaColumn };
	/** Returns undefined if an operand is missing or a divisor is zero. */
	readonly computeValue: (values: FieldValues, changes?: FieldChanges) => number | undefined;
}

export interface FormulaColumn extends FieldDef {
	readonly calculation: Calculation;
}

/** Results keep nine decimals, so that 0.1 + 0.2 meets a threshold of 0.3 exactly. */
const ROUNDING_FACTOR = 1e9;

function roundResult(result: number): number | undefined {
	if (!Number.isFinite(result)) return undefined;
	return Number.isInteger(result)
		? result
		: Math.round(result * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

/** Whether the results of several entries add up. Changes do: their sum is the net change. */
function isAmount(expression: Expression): boolean {
	switch (expression.kind) {
		case 'constant':
			return false;
		case 'field':
			return expression.field.meaning === 'amount';
		case 'change':
			return true;
		case 'sum': {
			const terms = [...expression.addends, ...expression.subtrahends];
			const variableTerms = terms.filter((term) => !isConstantExpression(term));
			return variableTerms.length > 0 && variableTerms.every(isAmount);
		}
		case 'product':
			return (
				expression.multipliers.some(isAmount) &&
				expression.divisors.every(isConstantExpression)
			);
	}
}

function multiplyFactors(
	multipliers: readonly Expression[],
	divisors: readonly Expression[] = [],
): Expression {
	return { kind: 'product', multipliers, divisors };
}

/** Returns the two sides of a quotient of amounts. Every other factor goes to the numerator. */
function splitQuotient(expression: Expression): [Expression, Expression] | undefined {
	if (expression.kind !== 'product') return undefined;
	const { multipliers, divisors } = expression;
	if (!multipliers.some(isAmount) || !divisors.some(isAmount)) return undefined;
	const otherDivisors = divisors.filter((divisor) => !isAmount(divisor));
	return [
		multiplyFactors(multipliers, otherDivisors),
		multiplyFactors(divisors.filter(isAmount)),
	];
}

function listOperandFields(expression: Expression, kind?: 'change'): FieldDef[] {
	const operands = listOperands(expression).filter((operand) => !kind || operand.kind === kind);
	return [...new Set(operands.map(({ field }) => field))];
}

function createColumn(
	header: Pick<FieldDef, 'id' | 'name' | 'type' | 'unit'>,
	expression: Expression,
	operandFields: readonly FieldDef[],
	scale: number,
): FormulaColumn {
	const evaluateExpression = compileExpression(expression);
	return {
		...header,
		required: false,
		aliases: [],
		meaning: isAmount(expression) ? 'amount' : undefined,
		calculation: {
			operandFields,
			changedFields: listOperandFields(expression, 'change'),
			hasDivision: listSubexpressions(expression).some(
				(subexpression) =>
					subexpression.kind === 'product' && subexpression.divisors.length > 0,
			),
			computeValue: (values, changes) =>
				roundResult(evaluateExpression(values, changes) * scale),
		},
	};
}

export function validateFormula(
	{ tokens }: Formula,
	fields: readonly FieldDef[],
): FormulaError | undefined {
	const operandTokens = tokens.filter((token) => 'fieldId' in token);
	if (operandTokens.some((token) => !parseExpression([token], fields))) {
		return 'formula-field-missing';
	}
	const expression = parseExpression(tokens, fields);
	if (!expression || operandTokens.length === 0) return 'formula-incomplete';
	return deriveUnit(expression) ? undefined : 'formula-mixed-units';
}

/** Returns undefined if `validateFormula` rejects `formula`. */
export function createFormulaColumn(
	formula: Formula,
	fields: readonly FieldDef[],
): FormulaColumn | undefined {
	const expression = parseExpression(formula.tokens, fields);
	const derivedUnit = expression && deriveUnit(expression);
	if (!derivedUnit || isConstantExpression(expression)) return undefined;

	const { id, name } = formula;
	const { scale, ...unit } = getDisplayUnit(derivedUnit, formula.unit);
	const operandFields = listOperandFields(expression);
	const column = createColumn({ id, name, ...unit }, expression, operandFields, scale);
	const sides = splitQuotient(expression);
	if (!sides) return column;

	function createSideColumn(sideId: string, side: Expression, sideScale: number): FormulaColumn {
		const header = { id: sideId, name, type: 'number', ...deriveUnit(side) } as const;
		return createColumn(header, side, operandFields, sideScale);
	}

	const quotient = {
		numerator: createSideColumn(`${id}:numerator`, sides[0], scale),
		denominator: createSideColumn(`${id}:denominator`, sides[1], 1),
	};
	return { ...column, calculation: { ...column.calculation, quotient } };
}
