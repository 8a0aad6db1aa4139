import type { Column } from '@/domain/columns';
import { listScaleValues } from '@/domain/fields/field-behavior';
import type { FieldValue } from '@tare/protocol/field';

import type { Formatter } from './formatter';
import { type FormattedValue, formatValue } from './value-format';

/** Formats a value that stands alone. A scale without a unit shows its maximum, as in "8 /10". */
export function formatFigure(
	formatter: Formatter,
	column: Column,
	value: FieldValue,
): FormattedValue {
	const { text, unit } = formatValue(formatter, column, value);
	const scaleMax = listScaleValues(column).at(-1);
	return {
		text,
		unit: unit ?? (scaleMax === undefined ? undefined : `/${formatter.formatNumber(scaleMax)}`),
	};
}
