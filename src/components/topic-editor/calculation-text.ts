import type { PillOption } from '@/components/ui/pill-picker';
import type { FieldDef } from '@tare/protocol/field';
import type { CalculatedField } from '@tare/protocol/topic-snapshot';

import { getFieldTitle } from './field-types';

const OPERATOR_SYMBOLS: Readonly<Record<CalculatedField['operator'], string>> = {
	add: '+',
	subtract: '−',
	multiply: '×',
	divide: '÷',
};

/** Words, because + and ÷ look alike at a pill's text size. */
export const OPERATOR_OPTIONS: readonly PillOption<CalculatedField['operator']>[] = [
	{ value: 'add', label: 'Plus' },
	{ value: 'subtract', label: 'Minus' },
	{ value: 'multiply', label: 'Times' },
	{ value: 'divide', label: 'Divided by' },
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

	const symbol = OPERATOR_SYMBOLS[operator];
	return [getOperandTitle(leftFieldId), symbol, getOperandTitle(rightFieldId)].join(' ');
}
