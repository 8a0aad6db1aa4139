import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ValueAxisLabels } from '@/components/chart/chart-axes';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import type { Comparison, Contrast, Pair } from '@/domain/compare/comparison';
import { useFormatter } from '@/hooks/use-formatter';

import { describeAxis, describeRole, isPairedByEntry } from './comparison-text';
import { HorizontalAxis } from './horizontal-axis';
import { PairPlot } from './pair-plot';
import { createPlotScales, createRoleAxis } from './plot-scales';

const PLOT_HEIGHT = 200;

interface ScatterPlotProps {
	readonly comparison: Comparison;
	readonly contrast: Contrast;
	readonly threshold: number;
	readonly onSelectPair: (pair: Pair) => void;
}

/** With a link, a line marks the mean on each side of `threshold`. */
export function ScatterPlot({
	comparison,
	contrast: { matching, other },
	threshold,
	onSelectPair,
}: ScatterPlotProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { accent } = useTopicPalette(comparison.outcome.source.topic.color);
	const [width, setWidth] = useState(0);
	const pairs = [...other.drawnPairs, ...matching.drawnPairs];
	const factorAxis = createRoleAxis(comparison, 'factor', pairs);
	const outcomeAxis = createRoleAxis(comparison, 'outcome', pairs);
	const scales = createPlotScales(factorAxis, outcomeAxis, { width, height: PLOT_HEIGHT });
	const { getX, getY } = scales;
	const meanPath =
		comparison.conclusion.kind === 'link' && matching.summary && other.summary
			? `M${getX(factorAxis.min)},${getY(other.summary.mean)}H${getX(threshold)}` +
				`M${getX(threshold)},${getY(matching.summary.mean)}H${getX(factorAxis.max)}`
			: undefined;
	const { pairCount } = comparison;
	const outcomeName = describeRole(formatter, comparison, 'outcome');
	const factorName = describeRole(formatter, comparison, 'factor');
	const count = formatter.formatNumber(pairCount);
	const summary = isPairedByEntry(comparison)
		? t`${plural(pairCount, {
				one: `Scatter plot of ${outcomeName} against ${factorName}, for ${count} entry.`,
				other: `Scatter plot of ${outcomeName} against ${factorName}, for ${count} entries.`,
			})}`
		: t`${plural(pairCount, {
				one: `Scatter plot of ${outcomeName} against ${factorName}, for ${count} day.`,
				other: `Scatter plot of ${outcomeName} against ${factorName}, for ${count} days.`,
			})}`;

	return (
		<View accessible role="img" aria-label={summary}>
			<Text variant="caption" className="text-right font-medium">
				{describeAxis(formatter, comparison, 'outcome')}
			</Text>
			<View className="flex-row gap-2">
				<View
					className="flex-1"
					onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				>
					<PairPlot
						size={scales}
						color={accent}
						dots={pairs.map((pair) => ({
							pair,
							x: getX(pair.factor.value),
							y: getY(pair.outcome.value),
						}))}
						gridPath={outcomeAxis.ticks
							.map((tick) => `M0,${getY(tick)}H${width}`)
							.join('')}
						meanPath={meanPath}
						onSelectPair={onSelectPair}
					/>
					<HorizontalAxis ticks={factorAxis.ticks} column={comparison.factor.column} />
					<Text variant="caption" className="text-center font-medium">
						{describeAxis(formatter, comparison, 'factor')}
					</Text>
				</View>
				<ValueAxisLabels
					ticks={outcomeAxis.ticks}
					column={comparison.outcome.column}
					scales={scales}
				/>
			</View>
		</View>
	);
}
