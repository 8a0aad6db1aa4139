import { msg } from '@lingui/core/macro';

import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatMagnitude } from '@/domain/series/summary-format';

/** Returns, for example, "1.4 s under your average". */
export function describeDifferenceFromMean(
	formatter: Formatter,
	column: Column,
	difference: number,
): string {
	if (difference === 0) return formatter.translate(msg`same as your average`);
	const amount = joinValueAndUnit(formatMagnitude(formatter, column, difference));
	return formatter.translate(
		difference > 0 ? msg`${amount} over your average` : msg`${amount} under your average`,
	);
}
