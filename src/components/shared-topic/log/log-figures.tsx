import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import type { FormattedValue } from '@/domain/format/value-format';
import { createSeries } from '@/domain/series/create-series';
import { createDayInterval } from '@/domain/series/period';
import { getSeriesKind } from '@/domain/series/series';
import { summarizePoints } from '@/domain/series/summary';
import { formatTotal } from '@/domain/series/summary-format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Topic } from '@/domain/topic';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

function formatElapsedTime(
	{ formatNumber, translate }: Formatter,
	elapsedMs: number,
): FormattedValue {
	if (elapsedMs >= 2 * DAY_MS) {
		const dayCount = Math.floor(elapsedMs / DAY_MS);
		const unit = translate(msg`${plural(dayCount, { one: 'day', other: 'days' })}`);
		return { text: formatNumber(dayCount), unit };
	}
	const minuteText = formatNumber(Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS));
	if (elapsedMs < HOUR_MS) return { text: minuteText, unit: 'min' };
	const hourText = formatNumber(Math.floor(elapsedMs / HOUR_MS));
	return { text: `${hourText}:${minuteText.padStart(2, formatNumber(0))}`, unit: 'h' };
}

/** The time since the last entry, and today's totals. Every entry of `topic` must be loaded. */
export function LogFigures({ topic }: { readonly topic: Topic }): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const source = useSeriesSource(topic);
	const today = createDayInterval(currentTime);
	const [lastEntry] = source.entryList.iterateBefore(today.end);
	if (!lastEntry) return null;

	const elapsedMs = Math.max(currentTime - lastEntry.measuredAt, 0);
	const entryCount = source.entryList.getBetween(today).length;
	const column = getHeadlineColumns(topic).find(
		(candidate) => isNumericField(candidate) && getSeriesKind(candidate) === 'amount',
	);
	const summary = column && summarizePoints(createSeries(source, column, today).points);
	return (
		<Card className="flex-row flex-wrap gap-x-3 gap-y-2 px-4 py-3">
			<Figure
				className="grow"
				value={formatElapsedTime(formatter, elapsedMs)}
				label={t({
					message: 'Since the last',
					comment: 'Caption of the time since the last entry',
				})}
			/>
			{column && (
				<Figure
					className="grow"
					value={formatTotal(formatter, column, summary?.sum ?? 0)}
					label={t`Today`}
				/>
			)}
			<Figure
				className="grow"
				value={{ text: formatter.formatNumber(entryCount) }}
				label={t`Entries today`}
			/>
		</Card>
	);
}
