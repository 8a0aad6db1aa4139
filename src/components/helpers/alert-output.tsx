import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatValueText } from '@/domain/format/value-format';
import type { AlertHelperInput } from '@/domain/helper';
import { meetsThreshold } from '@/domain/helpers/alert';
import type { HelperResult } from '@/domain/helpers/helper-result';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeCondition, describeLastAlert } from './helper-text';
import { describeAlertMatches, describeEmptyWindow } from './window-text';

interface AlertOutputProps extends HelperResult<AlertHelperInput> {
	readonly lastFiredAt: number | undefined;
}

export function AlertOutput({
	helper,
	lastFiredAt,
	column,
	summary,
	matchCount,
}: AlertOutputProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const { threshold, enabled } = helper;
	const isMet =
		enabled && summary !== undefined && meetsThreshold(column, summary.last, threshold);
	const inactiveIcon = enabled ? Bell : BellOff;
	const tone = isMet ? 'danger' : 'muted';

	function describeStatus(): string {
		if (!enabled) return t({ message: 'Off', context: 'State of a helper' });
		if (!summary) return describeEmptyWindow(formatter, helper);
		const valueText = formatValueText(formatter, column, summary.last);
		return isMet
			? t({
					message: `The latest, ${valueText}, meets it`,
					comment: 'The latest value meets the alert’s condition',
				})
			: t`The latest is ${valueText}`;
	}

	return (
		<View className="flex-row items-center gap-3">
			<Icon icon={isMet ? BellRing : inactiveIcon} tone={tone} />
			<View className="flex-1">
				<Text variant="label">{describeCondition(formatter, column, helper)}</Text>
				<Text variant="small" tone={tone}>
					{describeStatus()}
				</Text>
				{summary && (
					<Text variant="caption" tone="muted" className="mt-1">
						{describeAlertMatches(formatter, helper, matchCount, summary.count)}
					</Text>
				)}
				{lastFiredAt !== undefined && (
					<Text variant="caption" tone="muted">
						{describeLastAlert(formatter, lastFiredAt, currentTime)}
					</Text>
				)}
			</View>
		</View>
	);
}
