import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatStandaloneValue,
	type FormattedValue,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import type { Threshold } from '@/domain/helper';

/** Formats a value that the user typed or that is already rounded, even if `column` is a formula. */
export function formatExactValue(
	formatter: Formatter,
	column: Column,
	value: number,
): FormattedValue {
	return formatStandaloneValue(formatter, { ...column, calculation: undefined }, value);
}

/** Returns the value of `threshold` with its unit, such as "30 s". */
export function formatThreshold(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	return joinValueAndUnit(formatExactValue(formatter, column, threshold.value));
}
