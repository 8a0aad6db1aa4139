import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/figure';
import { hasTotal } from '@/domain/aggregation';
import type { StatHelperInput } from '@/domain/helper';
import type { HelperWindow } from '@/domain/helpers/helper-window';
import { summarizePoints } from '@/domain/series/summary';
import { formatStat } from '@/domain/series/summary-format';
import { useFormatter } from '@/hooks/use-formatter';

import { describeStat, describeWindow } from './helper-text';
import { OutputHeader, OutputPlaceholder } from './output-header';

interface StatOutputProps extends HelperWindow {
	readonly helper: StatHelperInput;
	readonly isHalfWidth: boolean;
}

export function StatOutput({ helper, column, points, isHalfWidth }: StatOutputProps): ReactNode {
	const formatter = useFormatter();
	const { stat, windowDays, enabled } = helper;
	const isMeaningful = stat !== 'sum' || hasTotal(column);
	const summary = enabled && isMeaningful ? summarizePoints(points) : undefined;
	const emptyText = isMeaningful ? 'No values' : 'A ratio has no total';
	const caption = `${describeStat(column, stat)} · ${describeWindow(formatter, windowDays)}`;
	return (
		<OutputHeader column={column} caption={caption} isStacked={isHalfWidth}>
			{summary === undefined ? (
				<OutputPlaceholder text={enabled ? emptyText : 'Off'} />
			) : (
				<Figure
					value={formatStat(formatter, column, stat, summary)}
					className="max-w-full"
				/>
			)}
		</OutputHeader>
	);
}
