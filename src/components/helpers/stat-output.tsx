import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/figure';
import { hasTotal } from '@/domain/aggregation';
import type { StatHelperInput } from '@/domain/helper';
import type { HelperResult } from '@/domain/helpers/helper-result';
import { getSeriesKind } from '@/domain/series/series';
import { formatStat } from '@/domain/series/summary-format';
import { useFormatter } from '@/hooks/use-formatter';

import { describeStat } from './helper-text';
import { OutputHeader, OutputPlaceholder } from './output-header';
import { describeWindow } from './window-text';

interface StatOutputProps extends HelperResult<StatHelperInput> {
	readonly isHalfWidth: boolean;
}

export function StatOutput({ helper, column, summary, isHalfWidth }: StatOutputProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { stat, entryName, enabled } = helper;

	function renderResult(): ReactNode {
		if (!enabled)
			return <OutputPlaceholder text={t({ message: 'Off', context: 'State of a helper' })} />;
		if (stat === 'sum' && !hasTotal(column)) {
			return <OutputPlaceholder text={t`A ratio has no total`} />;
		}
		if (summary) {
			const value = formatStat(formatter, column, stat, summary);
			return <Figure value={value} className="max-w-full" />;
		}
		const isCount = stat === 'sum' && getSeriesKind(column) === 'count';
		if (isCount) return <Figure value={{ text: formatter.formatNumber(0) }} />;
		return <OutputPlaceholder text={t`No values`} />;
	}

	return (
		<OutputHeader
			column={column}
			entryName={entryName}
			caption={`${describeStat(formatter, column, stat)} · ${describeWindow(formatter, helper)}`}
			isStacked={isHalfWidth}
		>
			{renderResult()}
		</OutputHeader>
	);
}
