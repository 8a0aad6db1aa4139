import type { PillOption } from '@/components/ui/pill-picker';
import type { FieldDef } from '@tare/protocol/field';
import type { CalculatedField } from '@tare/protocol/topic-snapshot';

import { getFieldTitle } from './field-types';

export const OPERATOR_OPTIONS: readonly PillOption<CalculatedField['operator']>[] = [
	{ value: 'add', label: '+', accessibilityLabel: 'Plus' },
	{ value: 'subtract', label: '−', accessibilityLabel: 'Minus' },
	{ value: 'multiply', label: '×', accessibilityLabel: 'Times' },
	{ value: 'divide', label: '÷', accessibilityLabel: 'Divided by' },
];

/** Returns, for example, "Yield ÷ Dose". */
export function describeCalculation(
	{ leftFieldId, operator, rightFieldId }: CalculatedField,
	fields: readonly FieldDef[],
): string {
	function getOperandTitle(fieldId: string): string {
		const field = fields.find(({ id }) => id === fieldId);
		return field ? getFieldTitle(field) : 'Removed field';
	}

	const symbol = OPERATOR_OPTIONS.find(({ value }) => value === operator)?.label;
	return [getOperandTitle(leftFieldId), symbol, getOperandTitle(rightFieldId)].join(' ');
}
