import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import type { StatHelperInput } from '@/domain/helper';
import { formatStat } from '@/domain/helpers/helper-format';
import { computeStat } from '@/domain/helpers/stat';
import type { HelperWindow } from '@/hooks/helpers/use-helper-window';
import { useFormatter } from '@/hooks/use-formatter';

import { describeWindow, STAT_LABELS } from './helper-text';
import { OutputCaption, OutputPlaceholder } from './output-caption';

interface StatOutputProps extends HelperWindow {
	readonly helper: StatHelperInput;
	readonly isHalfWidth: boolean;
}

export function StatOutput({ helper, column, points, isHalfWidth }: StatOutputProps): ReactNode {
	const formatter = useFormatter();
	const { stat, windowDays, enabled } = helper;
	const value = enabled ? computeStat(stat, points) : undefined;
	const figure =
		value === undefined ? (
			<OutputPlaceholder text={enabled ? 'No values' : 'Off'} />
		) : (
			<Figure value={formatStat(formatter, column, stat, value)} className="max-w-full" />
		);
	const caption = (
		<OutputCaption
			column={column}
			text={`${STAT_LABELS[stat]} · ${describeWindow(formatter, windowDays)}`}
		/>
	);
	return isHalfWidth ? (
		<View>
			{figure}
			{caption}
		</View>
	) : (
		<View className="flex-row flex-wrap items-center justify-between gap-x-3">
			{caption}
			{figure}
		</View>
	);
}
