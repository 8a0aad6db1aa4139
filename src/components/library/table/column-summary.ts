import { msg, plural } from '@lingui/core/macro';

import { describeStat } from '@/components/helpers/helper-text';
import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { isAdditive } from '@/domain/series/series';
import type { Summary } from '@/domain/series/summary';
import { formatStat } from '@/domain/series/summary-format';

export interface ColumnSummary {
	readonly text: string;
	readonly caption: string;
	readonly accessibilityLabel: string;
}

/** Returns the column's main figure, without the unit that its header shows. */
export function describeColumnSummary(
	formatter: Formatter,
	column: Column,
	summary: Summary,
): ColumnSummary {
	const stat = isAdditive(column) ? 'sum' : 'mean';
	const value = formatStat(formatter, column, stat, summary);
	const caption = describeStat(formatter, column, stat);
	return {
		text: value.unit === column.unit ? value.text : joinValueAndUnit(value),
		caption,
		accessibilityLabel: `${column.name} ${joinValueAndUnit(value)} ${caption}`,
	};
}

export function describeResultCount(formatter: Formatter, entryCount: number): ColumnSummary {
	const count = formatter.formatNumber(entryCount);
	return {
		text: count,
		caption: formatter.translate(
			msg({
				message: plural(entryCount, { one: 'Entry', other: 'Entries' }),
				comment: 'Caption below the count',
			}),
		),
		accessibilityLabel: formatter.translate(
			msg`${plural(entryCount, {
				one: `Summary of ${count} entry`,
				other: `Summary of ${count} entries`,
			})}`,
		),
	};
}
