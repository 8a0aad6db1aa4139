import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { describeInterval } from './overview-text';

/** Keeps two dates on one line between the arrows. */
const MAX_FONT_SCALE = 1.5;

/** Names the chart's period, and steps from the topic's oldest entry to today. */
export function PeriodStepper({ request, settings, stepPeriod }: Overview): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { interval, source, currentTime } = request;
	const { entryInterval } = settings.spanContext;
	const canStep = settings.span.kind !== 'all';
	const mayHaveOlderEntries =
		entryInterval.start < interval.start || source.newestUnloadedTimestamp !== undefined;
	return (
		<View className="-mx-3 flex-row items-center">
			<IconButton
				icon={ChevronLeft}
				accessibilityLabel={t`Previous period`}
				isDisabled={!canStep || !mayHaveOlderEntries}
				onPress={() => stepPeriod(-1)}
			/>
			<Text
				aria-live="polite"
				variant="smallLabel"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className="flex-1 text-center"
			>
				{describeInterval(formatter, interval, currentTime)}
			</Text>
			<IconButton
				icon={ChevronRight}
				accessibilityLabel={t`Next period`}
				isDisabled={!canStep || interval.end >= Math.max(currentTime, entryInterval.end)}
				onPress={() => stepPeriod(1)}
			/>
		</View>
	);
}
