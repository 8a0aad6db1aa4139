import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import type { StatKind, Threshold } from '@/domain/helper';
import { formatThreshold } from '@/domain/helpers/helper-format';
import { getSeriesKind } from '@/domain/series/series';

export const STAT_LABELS: Readonly<Record<StatKind, string>> = {
	mean: 'Average',
	min: 'Lowest',
	max: 'Highest',
	sum: 'Total',
	last: 'Latest',
};

const METER_LABELS = {
	...STAT_LABELS,
	mean: 'Daily average',
	min: 'Lowest day',
	max: 'Highest day',
	sum: 'Used',
};

export function describeStat(column: Column, stat: StatKind): string {
	const kind = getSeriesKind(column);
	if (kind === 'count' && stat === 'sum') return 'Yes';
	return kind === 'meter' ? METER_LABELS[stat] : STAT_LABELS[stat];
}

export const SAFETY_NOTICE =
	'Tare checks a value only when you save a new entry. It is not a safety device or an alarm, and gives no medical advice.';

/** Returns "today" or, for example, "30 days". */
export function describeWindow(formatter: Formatter, windowDays: number): string {
	return windowDays === 1 ? 'today' : `${formatter.formatNumber(windowDays)} days`;
}

/** Returns "today" or, for example, "in the last 30 days", to end a sentence. */
export function describeWindowPeriod(formatter: Formatter, windowDays: number): string {
	return windowDays === 1 ? 'today' : `in the last ${describeWindow(formatter, windowDays)}`;
}

export function describeColumn({ name, isHidden }: Column): string {
	return isHidden ? `${name} (hidden)` : name;
}

/** Returns, for example, "Time above 30 s". */
export function describeCondition(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	// A no-break space keeps the unit on the line of its number.
	const thresholdText = formatThreshold(formatter, column, threshold).replace(
		/(\d) /,
		'$1\u00a0',
	);
	return `${describeColumn(column)} ${thresholdText}`;
}

/** Returns, for example, "Alert above 30 s". */
export function describeThresholdLine(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	return `Alert ${formatThreshold(formatter, column, threshold)}`;
}

export function describeLastAlert(
	formatter: Formatter,
	lastFiredAt: number | undefined,
	currentTime: number,
): string {
	if (lastFiredAt === undefined) return 'Not triggered yet';
	const day = formatter.formatRelativeDay(lastFiredAt, currentTime);
	return `Last alert: ${day}, ${formatter.formatTime(lastFiredAt)}`;
}
