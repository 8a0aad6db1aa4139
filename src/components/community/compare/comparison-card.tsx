import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type TopicPalette, useTopicPalette } from '@/components/topic/topic-palette';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import type { FieldComparison } from '@/domain/community/comparison';
import { formatDerivedValue } from '@/domain/format/value-format';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicStatistics } from '@tare/protocol/community/routes';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { ComparisonRow } from './comparison-row';

interface LegendProps {
	readonly palette: TopicPalette;
}

function ComparisonLegend({ palette }: LegendProps): ReactNode {
	const { t } = useLingui();
	const items = [
		{
			id: 'own',
			label: t`You`,
			mark: <View className="size-2.5 rounded-full bg-foreground" />,
		},
		{
			id: 'median',
			label: t`Median`,
			mark: <View className="h-3.5 w-0.5" style={{ backgroundColor: palette.medium }} />,
		},
		{
			id: 'interquartile-range',
			label: t({
				message: 'Middle half',
				comment: 'The interquartile range, in everyday words',
			}),
			mark: (
				<View className="h-2 w-5 rounded-full" style={{ backgroundColor: palette.light }} />
			),
		},
	];
	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
			{items.map(({ id, label, mark }) => (
				<View key={id} className="flex-row items-center gap-1.5">
					{mark}
					<Text variant="caption" tone="muted">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}

interface ComparisonCardProps {
	readonly color: TopicColor;
	readonly comparisons: readonly FieldComparison[];
	readonly statistics: TopicStatistics;
}

export function ComparisonCard({ color, comparisons, statistics }: ComparisonCardProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const palette = useTopicPalette(color);
	const headline = comparisons.find(({ community }) => community);
	const fieldName = headline?.field.name ?? '';
	const { postCount, memberCount } = statistics;
	const postCountText = formatter.formatNumber(postCount);
	const memberCountText = formatter.formatNumber(memberCount);

	return (
		<Card className="gap-4 p-4">
			{headline?.community && (
				<View className="flex-row flex-wrap gap-x-8 gap-y-2">
					<Figure
						isLarge
						className="max-w-full"
						label={t`Your median · ${fieldName}`}
						value={
							headline.own
								? formatDerivedValue(formatter, headline.field, headline.own.median)
								: { text: '–' }
						}
					/>
					<Figure
						isLarge
						className="max-w-full"
						label={t`Community median`}
						value={formatDerivedValue(
							formatter,
							headline.field,
							headline.community.median,
						)}
					/>
				</View>
			)}
			{comparisons.map((comparison) => (
				<ComparisonRow
					key={comparison.field.id}
					comparison={comparison}
					palette={palette}
				/>
			))}
			<View className="gap-2 border-t border-separator pt-3">
				<ComparisonLegend palette={palette} />
				<Text variant="caption" tone="muted">
					{t`From ${plural(postCount, {
						one: `${postCountText} post`,
						other: `${postCountText} posts`,
					})} by ${plural(memberCount, {
						one: `${memberCountText} member`,
						other: `${memberCountText} members`,
					})}.`}
				</Text>
			</View>
		</Card>
	);
}
