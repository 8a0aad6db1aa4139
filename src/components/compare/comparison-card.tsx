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

import {
	describeCondition,
	describeFinding,
	describePairCount,
	formatGroupMean,
	isPairedByEntry,
} from './comparison-text';
import { DaySheet } from './day-sheet';
import { GroupPlot } from './group-plot';
import { ScatterPlot } from './scatter-plot';

interface ContrastProps {
	readonly comparison: Comparison;
	readonly contrast: Contrast;
}

function ContrastFigures({
	comparison,
	contrast: { condition, matching, other },
}: ContrastProps): ReactNode {
	const formatter = useFormatter();
	const countText = describePairCount(formatter, comparison, matching.pairCount);
	const otherLabel = isPairedByEntry(comparison)
		? formatter.formatCount(other.pairCount, 'other entry', 'other entries')
		: formatter.formatCount(other.pairCount, 'other day', 'other days');
	const figures = [
		{
			group: matching,
			label: `${countText} with ${describeCondition(formatter, comparison, condition)}`,
		},
		{ group: other, label: otherLabel },
	];
	return (
		<View className="flex-row gap-3">
			{figures.map(({ group, label }) => (
				<View key={label} className="flex-1">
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
	const { verdict, mainContrast, contrasts, factor, outcome } = comparison;
	const { headline, detail } = describeFinding(useFormatter(), comparison);
	const isTested = verdict.kind !== 'too-few' && verdict.kind !== 'constant-factor';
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
						<Pill label="Try all time" onPress={onWidenPeriod} />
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
							<Text
								variant="caption"
								tone="muted"
							>{`These are the ${MAX_CHOICE_GROUP_COUNT} most frequent values.`}</Text>
						)}
						{hasDots && (
							<Text variant="caption" tone="muted">
								Tap a dot to see what you logged.
							</Text>
						)}
						<Text variant="caption" tone="muted">
							This shows what was logged together, not a cause.
						</Text>
					</View>
				</>
			)}
		</Card>
	);
}
