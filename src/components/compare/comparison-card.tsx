import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Comparison, Contrast, Pair } from '@/domain/compare/comparison';
import { MAX_CHOICE_GROUP_COUNT } from '@/domain/compare/list-partitions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';

import { describeMatchingGroup, describeOtherGroup, formatGroupMean } from './comparison-text';
import { DaySheet } from './day-sheet';
import { describeFinding } from './finding-text';
import { GroupPlot } from './group-plot';
import { ScatterPlot } from './scatter-plot';

interface ContrastProps {
	readonly comparison: Comparison;
	readonly contrast: Contrast;
}

function ContrastFigures({ comparison, contrast }: ContrastProps): ReactNode {
	const formatter = useFormatter();
	const figures = [
		{ group: contrast.matching, label: describeMatchingGroup(formatter, comparison, contrast) },
		{ group: contrast.other, label: describeOtherGroup(formatter, comparison, contrast) },
	];
	return (
		<View className="flex-row gap-3">
			{figures.map(({ group, label }, index) => (
				<View key={index} className="flex-1">
					<Figure value={formatGroupMean(formatter, comparison, group)} />
					<Text variant="caption" tone="muted">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}

function ComparisonPlot({ comparison, contrast }: ContrastProps): ReactNode {
	const { condition } = contrast;
	const [selection, setSelection] = useState<{ comparison: Comparison; pair: Pair }>();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function openPair(pair: Pair): void {
		if ('entry' in pair.outcome) {
			router.push(`/entry/${pair.outcome.entry.id}`);
			return;
		}
		setSelection({ comparison, pair });
		setIsSheetOpen(true);
	}

	return (
		<>
			{condition.kind === 'number' ? (
				<ScatterPlot
					comparison={comparison}
					contrast={contrast}
					threshold={condition.threshold}
					onSelectPair={openPair}
				/>
			) : (
				<GroupPlot comparison={comparison} onSelectPair={openPair} />
			)}
			{selection && (
				<DaySheet
					{...selection}
					isOpen={isSheetOpen}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}

interface ComparisonCardProps {
	readonly comparison: Comparison;
	/** Absent if the period is already all time. */
	readonly onWidenPeriod?: () => void;
}

export function ComparisonCard({ comparison, onWidenPeriod }: ComparisonCardProps): ReactNode {
	const { t } = useLingui();
	const { conclusion, mainContrast, contrasts, factor, outcome } = comparison;
	const { headline, detail } = describeFinding(useFormatter(), comparison);
	const isTested = conclusion.kind !== 'too-few' && conclusion.kind !== 'constant-factor';
	const hasDots = outcome.kind !== 'event';
	useAnnouncement(headline);
	return (
		<Card className="gap-4 p-4">
			<View className="gap-1">
				<Text variant="note">{headline}</Text>
				{detail !== undefined && (
					<Text variant="small" tone="muted">
						{detail}
					</Text>
				)}
				{!isTested && onWidenPeriod && (
					<View className="flex-row pt-1">
						<Pill label={t`Try all time`} onPress={onWidenPeriod} />
					</View>
				)}
			</View>
			{mainContrast && (
				<>
					{isTested && factor.kind !== 'choice' && (
						<ContrastFigures comparison={comparison} contrast={mainContrast} />
					)}
					<ComparisonPlot comparison={comparison} contrast={mainContrast} />
					<View>
						{contrasts.length === MAX_CHOICE_GROUP_COUNT && (
							<Text variant="caption" tone="muted">
								{t`These are the ${MAX_CHOICE_GROUP_COUNT} most frequent values.`}
							</Text>
						)}
						{hasDots && (
							<Text variant="caption" tone="muted">
								{t`Tap a dot to see what you logged.`}
							</Text>
						)}
						<Text variant="caption" tone="muted">
							{t`This shows what was logged together, not a cause.`}
						</Text>
					</View>
				</>
			)}
		</Card>
	);
}
