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
}

export function StatOutput({ helper, column, points }: StatOutputProps): ReactNode {
	const formatter = useFormatter();
	const { stat, windowDays, enabled } = helper;
	const value = enabled ? computeStat(stat, points) : undefined;
	return (
		<View>
			{value === undefined ? (
				<OutputPlaceholder text={enabled ? 'No values' : 'Off'} />
			) : (
				<Figure value={formatStat(formatter, column, stat, value)} />
			)}
			<OutputCaption
				column={column}
				text={`${STAT_LABELS[stat]} · ${describeWindow(formatter, windowDays)}`}
			/>
		</View>
	);
}
