import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { FieldValues } from '@tare/protocol/field';

import { type Expression, isConstantExpression } from './parse-expression';

/** Each field's difference from the previous entry, by field id. */
export type FieldChanges = Readonly<Record<string, number | undefined>>;

/** Returns NaN if an operand is missing or a divisor is zero. */
type Evaluator = (values: FieldValues, changes?: FieldChanges) => number;

function addTerm(left: Evaluator, right: Evaluator): Evaluator {
	return (values, changes) => left(values, changes) + right(values, changes);
}

function subtractTerm(left: Evaluator, right: Evaluator): Evaluator {
	return (values, changes) => left(values, changes) - right(values, changes);
}

function multiplyByFactor(left: Evaluator, right: Evaluator): Evaluator {
	return (values, changes) => left(values, changes) * right(values, changes);
}

function divideByFactor(left: Evaluator, right: Evaluator): Evaluator {
	return (values, changes) => {
		const divisor = right(values, changes);
		return divisor === 0 ? NaN : left(values, changes) / divisor;
	};
}

/** Whether `expression` is an amount without a unit whose minimum is 1, such as Sets. */
function isRepeatCount(expression: Expression): boolean {
	if (expression.kind !== 'field') return false;
	const { type, meaning, unit, min } = expression.field;
	return getTypeTraits(type).canHaveUnit && meaning === 'amount' && !unit && min === 1;
}

/** A missing repeat count is 1 where it multiplies another field: "60 kg × 8" is one set. */
function compileMultipliers(multipliers: readonly Expression[]): Evaluator[] {
	const hasOtherField = multipliers.some(
		(multiplier) => !isRepeatCount(multiplier) && !isConstantExpression(multiplier),
	);
	return multipliers.map((multiplier) => {
		const evaluateMultiplier = compileExpression(multiplier);
		if (!hasOtherField || !isRepeatCount(multiplier)) return evaluateMultiplier;
		return (values) => {
			const repeatCount = evaluateMultiplier(values);
			return Number.isNaN(repeatCount) ? 1 : repeatCount;
		};
	});
}

/** Builds closures once, so that evaluating an entry walks no tree and allocates nothing. */
export function compileExpression(expression: Expression): Evaluator {
	switch (expression.kind) {
		case 'constant':
			return () => expression.value;
		case 'field': {
			const fieldId = expression.field.id;
			return (values) => {
				const value = values[fieldId];
				return typeof value === 'number' ? value : NaN;
			};
		}
		case 'change':
			return (_values, changes) => changes?.[expression.field.id] ?? NaN;
		case 'sum': {
			const [first = () => 0, ...others] = expression.addends.map(compileExpression);
			const minuend = others.reduce(addTerm, first);
			return expression.subtrahends.map(compileExpression).reduce(subtractTerm, minuend);
		}
		case 'product': {
			const [first = () => 1, ...others] = compileMultipliers(expression.multipliers);
			const dividend = others.reduce(multiplyByFactor, first);
			return expression.divisors.map(compileExpression).reduce(divideByFactor, dividend);
		}
	}
}
