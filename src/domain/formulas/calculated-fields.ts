import type { Formula } from '@tare/protocol/formula';
import type { CalculatedField, TopicSnapshot } from '@tare/protocol/topic-snapshot';

export function convertToFormula(calculatedField: CalculatedField): Formula {
	const { id, name, leftFieldId, operator, rightFieldId } = calculatedField;
	return {
		id,
		name,
		tokens: [
			{ kind: 'field', fieldId: leftFieldId },
			{ kind: 'operator', operator },
			{ kind: 'field', fieldId: rightFieldId },
		],
	};
}

/** Returns undefined unless the wire can express `formula`: two fields, and the derived unit. */
export function convertToCalculatedField(formula: Formula): CalculatedField | undefined {
	const { id, name, tokens, unit } = formula;
	const [left, middle, right] = tokens;
	if (tokens.length !== 3 || unit !== undefined) return undefined;
	if (left?.kind !== 'field' || middle?.kind !== 'operator' || right?.kind !== 'field') {
		return undefined;
	}
	const { operator } = middle;
	return { id, name, leftFieldId: left.fieldId, operator, rightFieldId: right.fieldId };
}

export function listFormulas(topic: TopicSnapshot): readonly Formula[] {
	return 'formulas' in topic ? topic.formulas : topic.calculatedFields.map(convertToFormula);
}
