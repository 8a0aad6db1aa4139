import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { FieldDef } from '@tare/protocol/field';
import type { FormulaToken, Operator } from '@tare/protocol/formula';

export interface Operand {
	readonly kind: 'field' | 'change';
	readonly field: FieldDef;
}

export interface Sum {
	readonly kind: 'sum';
	readonly addends: readonly Expression[];
	readonly subtrahends: readonly Expression[];
}

/** Nested products are flattened, so no factor is a product. */
export interface Product {
	readonly kind: 'product';
	readonly multipliers: readonly Expression[];
	readonly divisors: readonly Expression[];
}

export type Expression =
	Operand | Sum | Product | { readonly kind: 'constant'; readonly value: number };

function convertToProduct(expression: Expression): Product {
	if (expression.kind === 'product') return expression;
	return { kind: 'product', multipliers: [expression], divisors: [] };
}

/**
 * Parses infix `tokens` by recursive descent. Returns undefined if they are incomplete or refer to
 * anything but the numeric `fields`.
 */
export function parseExpression(
	tokens: readonly FormulaToken[],
	fields: readonly FieldDef[],
): Expression | undefined {
	let tokenIndex = 0;

	function consumeOperator(...operators: Operator[]): Operator | undefined {
		const token = tokens[tokenIndex];
		if (token?.kind !== 'operator' || !operators.includes(token.operator)) return undefined;
		tokenIndex += 1;
		return token.operator;
	}

	function parseFactor(): Expression | undefined {
		const token = tokens[tokenIndex++];
		switch (token?.kind) {
			case 'field':
			case 'change': {
				const field = fields.find(({ id }) => id === token.fieldId);
				const isNumeric = field && getTypeTraits(field.type).isNumeric;
				return isNumeric ? { kind: token.kind, field } : undefined;
			}
			case 'constant':
				return token;
			case 'open': {
				const expression = parseSum();
				return tokens[tokenIndex++]?.kind === 'close' ? expression : undefined;
			}
			case 'close':
			case 'operator':
			case undefined:
				return undefined;
		}
	}

	function parseProduct(): Expression | undefined {
		const multipliers: Expression[] = [];
		const divisors: Expression[] = [];
		let operator: Operator | undefined = 'multiply';
		while (operator) {
			const factor = parseFactor();
			if (!factor) return undefined;
			const product = convertToProduct(factor);
			const isDivisor = operator === 'divide';
			multipliers.push(...(isDivisor ? product.divisors : product.multipliers));
			divisors.push(...(isDivisor ? product.multipliers : product.divisors));
			operator = consumeOperator('multiply', 'divide');
		}
		const isSingleFactor = multipliers.length === 1 && divisors.length === 0;
		return isSingleFactor ? multipliers[0] : { kind: 'product', multipliers, divisors };
	}

	function parseSum(): Expression | undefined {
		const addends: Expression[] = [];
		const subtrahends: Expression[] = [];
		let operator: Operator | undefined = consumeOperator('subtract') ?? 'add';
		while (operator) {
			const term = parseProduct();
			if (!term) return undefined;
			(operator === 'add' ? addends : subtrahends).push(term);
			operator = consumeOperator('add', 'subtract');
		}
		const isSingleTerm = addends.length === 1 && subtrahends.length === 0;
		return isSingleTerm ? addends[0] : { kind: 'sum', addends, subtrahends };
	}

	const expression = parseSum();
	return tokenIndex === tokens.length ? expression : undefined;
}

/** Returns `expression` and everything inside it. */
export function listSubexpressions(expression: Expression): Expression[] {
	switch (expression.kind) {
		case 'field':
		case 'change':
		case 'constant':
			return [expression];
		case 'sum': {
			const terms = [...expression.addends, ...expression.subtrahends];
			return [expression, ...terms.flatMap(listSubexpressions)];
		}
		case 'product': {
			const factors = [...expression.multipliers, ...expression.divisors];
			return [expression, ...factors.flatMap(listSubexpressions)];
		}
	}
}

export function listOperands(expression: Expression): Operand[] {
	return listSubexpressions(expression).filter((subexpression) => 'field' in subexpression);
}

export function isConstantExpression(expression: Expression): boolean {
	return listOperands(expression).length === 0;
}
