import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';

/** Formats a tick of a value axis, without the column's unit. */
export function formatTick(formatter: Formatter, column: Column, tick: number): string {
	return getTypeTraits(column.type).isInSeconds && tick !== 0
		? formatValueText(formatter, { ...column, unit: undefined }, tick)
		: formatter.formatNumber(tick);
}
