import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/figure';
import type { StatHelperInput } from '@/domain/helper';
import { formatStat } from '@/domain/helpers/helper-format';
import { computeStat } from '@/domain/helpers/stat';
import type { HelperWindow } from '@/hooks/helpers/use-helper-window';
import { useFormatter } from '@/hooks/use-formatter';

import { describeWindow, STAT_LABELS } from './helper-text';
import { OutputHeader, OutputPlaceholder } from './output-header';

interface StatOutputProps extends HelperWindow {
	readonly helper: StatHelperInput;
	readonly isHalfWidth: boolean;
}

export function StatOutput({ helper, column, points, isHalfWidth }: StatOutputProps): ReactNode {
	const formatter = useFormatter();
	const { stat, windowDays, enabled } = helper;
	const value = enabled ? computeStat(stat, points) : undefined;
	const caption = `${STAT_LABELS[stat]} · ${describeWindow(formatter, windowDays)}`;
	return (
		<OutputHeader column={column} caption={caption} isStacked={isHalfWidth}>
			{value === undefined ? (
				<OutputPlaceholder text={enabled ? 'No values' : 'Off'} />
			) : (
				<Figure value={formatStat(formatter, column, stat, value)} className="max-w-full" />
			)}
		</OutputHeader>
	);
}
