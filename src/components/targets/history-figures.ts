import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import type { FormattedValue } from '@/domain/format/value-format';
import type { TargetHistory } from '@/domain/targets/target-history';

import { POSITION_LABELS } from './target-text';

const OUTSIDE_LABELS = {
	below: msg({ message: 'Below', context: 'Label of the count of entries outside a range' }),
	above: msg({ message: 'Above', context: 'Label of the count of entries outside a range' }),
};

const MET_PERIOD_LABELS = {
	day: msg`Days on target`,
	week: msg`Weeks on target`,
	month: msg`Months on target`,
};

const STREAK_LABEL = msg({ message: 'In a row', comment: 'Label of a streak’s length' });

interface HistoryFigure {
	readonly value: FormattedValue;
	readonly label: string;
}

/** Returns no figures while nothing has an outcome. */
export function listHistoryFigures(
	{ formatNumber, translate }: Formatter,
	history: TargetHistory,
): HistoryFigure[] {
	function formatShare(count: number, totalCount: number): FormattedValue {
		const total = formatNumber(totalCount);
		return { text: formatNumber(count), unit: translate(msg`of ${total}`) };
	}

	if (history.unit === 'entry') {
		const { counts } = history;
		const entryCount = counts.below + counts.within + counts.above;
		if (entryCount === 0) return [];
		const outsideFigures = (['below', 'above'] as const)
			.filter((position) => counts[position] > 0)
			.map((position) => ({
				value: { text: formatNumber(counts[position]) },
				label: translate(OUTSIDE_LABELS[position]),
			}));
		const label = translate(POSITION_LABELS.within);
		return [{ value: formatShare(counts.within, entryCount), label }, ...outsideFigures];
	}

	const { periodCount, metCount, streakLength } = history;
	const label = translate(MET_PERIOD_LABELS[history.unit]);
	const figures = periodCount > 0 ? [{ value: formatShare(metCount, periodCount), label }] : [];
	if (streakLength === undefined || periodCount + streakLength === 0) return figures;
	const streakUnits = {
		day: msg`${plural(streakLength, { one: 'day', other: 'days' })}`,
		week: msg`${plural(streakLength, { one: 'week', other: 'weeks' })}`,
		month: msg`${plural(streakLength, { one: 'month', other: 'months' })}`,
	};
	const value = { text: formatNumber(streakLength), unit: translate(streakUnits[history.unit]) };
	return [...figures, { value, label: translate(STREAK_LABEL) }];
}
