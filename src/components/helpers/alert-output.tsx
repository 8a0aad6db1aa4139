import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { AlertHelperInput } from '@/domain/helper';
import { meetsThreshold } from '@/domain/helpers/alert';
import type { HelperWindow } from '@/domain/helpers/helper-window';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeCondition, describeLastAlert, describeWindowPeriod } from './helper-text';

interface AlertOutputProps extends HelperWindow {
	readonly helper: AlertHelperInput;
	readonly lastFiredAt: number | undefined;
}

export function AlertOutput({ helper, lastFiredAt, column, points }: AlertOutputProps): ReactNode {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const { threshold, windowDays, enabled } = helper;
	const matchCount = points.filter(({ value }) =>
		meetsThreshold(column, value, threshold),
	).length;
	const matchText =
		points.length === 0
			? 'No values'
			: `Met by ${formatter.formatNumber(matchCount)} of ${formatter.formatCount(points.length, 'entry', 'entries')}`;

	return (
		<View className="flex-row items-center gap-3">
			<Icon icon={enabled ? Bell : BellOff} tone={enabled ? 'danger' : 'muted'} />
			<View className="flex-1">
				<Text variant="label">{describeCondition(formatter, column, threshold)}</Text>
				<Text variant="small" tone="muted">
					{enabled ? describeLastAlert(formatter, lastFiredAt, currentTime) : 'Off'}
				</Text>
				<Text variant="caption" tone="muted" className="mt-1">
					{`${matchText} ${describeWindowPeriod(formatter, windowDays)}`}
				</Text>
			</View>
		</View>
	);
}
