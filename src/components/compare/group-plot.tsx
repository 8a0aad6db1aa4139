import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import type { ValueAxis } from '@/domain/chart/value-axis';
import type { Comparison, Pair, PairGroup } from '@/domain/compare/comparison';
import { getQuasiRandomFraction } from '@/domain/compare/sample-pairs';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { useFormatter } from '@/hooks/use-formatter';

import {
	describeAxis,
	describeCondition,
	describePairCount,
	describeRole,
	formatGroupMean,
	isPairedByEntry,
} from './comparison-text';
import { HorizontalAxis } from './horizontal-axis';
import { PairPlot } from './pair-plot';
import { createPlotScales, createRoleAxis } from './plot-scales';

const STRIP_HEIGHT = 44;

/** A dot's height within its strip only keeps equal values apart. */
const JITTER_AXIS: ValueAxis = { min: 0, max: 1, ticks: [] };

interface TitledGroup extends PairGroup {
	readonly title: string;
	/** The finding is about this group. */
	readonly isMain: boolean;
}

function listGroups(formatter: Formatter, comparison: Comparison): TitledGroup[] {
	return comparison.contrasts.flatMap((contrast) => {
		const { condition, matching, other } = contrast;
		const conditionText = describeCondition(formatter, comparison, condition);
		if (condition.kind === 'choice') {
			return {
				...matching,
				title: conditionText,
				isMain: contrast === comparison.mainContrast,
			};
		}
		const otherTitle = formatter.translate(
			isPairedByEntry(comparison) ? msg`Other entries` : msg`Other days`,
		);
		return [
			{ ...matching, title: formatter.translate(msg`With ${conditionText}`), isMain: true },
			{ ...other, title: otherTitle, isMain: false },
		];
	});
}

interface GroupPlotProps {
	readonly comparison: Comparison;
	readonly onSelectPair: (pair: Pair) => void;
}

/** Groups side by side: a strip of each one's values, or a bar of how often an event occurred. */
export function GroupPlot({ comparison, onSelectPair }: GroupPlotProps): ReactNode {
	const { t } = useLingui();
	const { factor, outcome } = comparison;
	const formatter = useFormatter();
	const mainColor = useTopicPalette(factor.source.topic.color).accent;
	const otherColor = useTopicPalette(outcome.source.topic.color).accent;
	const [width, setWidth] = useState(0);
	const groups = listGroups(formatter, comparison);
	const axis = createRoleAxis(
		comparison,
		'outcome',
		groups.flatMap(({ drawnPairs }) => drawnPairs),
	);
	const scales = createPlotScales(axis, JITTER_AXIS, { width, height: STRIP_HEIGHT });

	function renderMarks({ drawnPairs, summary, isMain }: TitledGroup): ReactNode {
		const color = isMain ? mainColor : otherColor;
		if (outcome.kind === 'event') {
			return (
				<View className="my-1 h-4 overflow-hidden rounded-full bg-default">
					<View
						className="h-full"
						style={{ width: `${100 * (summary?.mean ?? 0)}%`, backgroundColor: color }}
					/>
				</View>
			);
		}
		return (
			<PairPlot
				size={scales}
				color={color}
				dots={drawnPairs.map((pair, index) => ({
					pair,
					x: scales.getX(pair.outcome.value),
					y: scales.getY(getQuasiRandomFraction(index + 1)),
				}))}
				gridPath={axis.ticks
					.map((tick) => `M${scales.getX(tick)},0V${STRIP_HEIGHT}`)
					.join('')}
				meanPath={summary && `M${scales.getX(summary.mean)},2V${STRIP_HEIGHT - 2}`}
				onSelectPair={onSelectPair}
			/>
		);
	}

	const outcomeName = describeRole(formatter, comparison, 'outcome');
	return (
		<View className="gap-2" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
			{groups.map((group, index) => {
				const { title, pairCount } = group;
				const meanText = joinValueAndUnit(formatGroupMean(formatter, comparison, group));
				const countText = describePairCount(formatter, comparison, pairCount);
				const count = formatter.formatNumber(pairCount);
				const summary = isPairedByEntry(comparison)
					? t`${plural(pairCount, {
							one: `${title}: ${meanText} over ${count} entry`,
							other: `${title}: ${meanText} over ${count} entries`,
						})}`
					: t`${plural(pairCount, {
							one: `${title}: ${meanText} over ${count} day`,
							other: `${title}: ${meanText} over ${count} days`,
						})}`;
				return (
					<View key={index} accessible role="img" aria-label={summary} className="gap-1">
						<View className="flex-row flex-wrap justify-between gap-x-3">
							<Text
								variant="caption"
								numberOfLines={2}
								className="shrink font-medium"
							>
								{title}
							</Text>
							{factor.kind === 'choice' && (
								<Text
									variant="caption"
									tone="muted"
								>{`${meanText} · ${countText}`}</Text>
							)}
						</View>
						{renderMarks(group)}
					</View>
				);
			})}
			<View className="-mt-1">
				{outcome.kind !== 'event' && (
					<HorizontalAxis ticks={axis.ticks} column={outcome.column} />
				)}
				<Text variant="caption" className="text-center font-medium">
					{outcome.kind === 'event'
						? t({
								message: `Share with ${outcomeName}`,
								comment:
									'Noun: the percentage of days or entries that had this event',
							})
						: describeAxis(formatter, comparison, 'outcome')}
				</Text>
			</View>
		</View>
	);
}
