import { msg, plural } from '@lingui/core/macro';
import { Trans, useLingui } from '@lingui/react/macro';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import { computeBandDomain, type FieldComparison } from '@/domain/community/comparison';
import type { Formatter } from '@/domain/format/formatter';
import { formatDerivedValue, joinValueAndUnit } from '@/domain/format/value-format';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { FieldStatistics } from '@tare/protocol/community/routes';

interface QuartileBandProps {
	readonly statistics: FieldStatistics;
	readonly ownMedian: number | undefined;
	readonly palette: TopicPalette;
}

/** The text of its row states every value that it draws. */
function QuartileBand({ statistics, ownMedian, palette }: QuartileBandProps): ReactNode {
	const getPercentage = scaleLinear(computeBandDomain(statistics, ownMedian), [0, 100]);
	return (
		<View aria-hidden className="h-6">
			<View className="absolute inset-x-0 top-2.5 h-1 rounded-full bg-default" />
			<View
				className="absolute top-1.5 h-3 rounded-full"
				style={{
					left: `${getPercentage(statistics.lowerQuartile)}%`,
					right: `${100 - getPercentage(statistics.upperQuartile)}%`,
					backgroundColor: palette.light,
				}}
			/>
			<View
				className="absolute -ml-px h-6 w-0.5 rounded-full"
				style={{
					left: `${getPercentage(statistics.median)}%`,
					backgroundColor: palette.medium,
				}}
			/>
			{ownMedian !== undefined && (
				<View
					className="absolute top-1 -ml-2 size-4 rounded-full border-2 border-surface bg-foreground"
					style={{ left: `${getPercentage(ownMedian)}%` }}
				/>
			)}
		</View>
	);
}

function describeSampleSizes(
	{ formatNumber, translate }: Formatter,
	entryCount: number,
	postCount: number,
): string {
	const entryCountText = formatNumber(entryCount);
	const postCountText = formatNumber(postCount);
	const ownMessage =
		entryCount === 0
			? msg({ message: 'None of yours', comment: 'None of your entries' })
			: msg`${plural(entryCount, {
					one: `${entryCountText} of yours`,
					other: `${entryCountText} of yours`,
				})}`;
	const postMessage = msg`${plural(postCount, {
		one: `${postCountText} post`,
		other: `${postCountText} posts`,
	})}`;
	return `${translate(ownMessage)} · ${translate(postMessage)}`;
}

interface ComparisonRowProps {
	readonly comparison: FieldComparison;
	readonly palette: TopicPalette;
}

export function ComparisonRow({ comparison, palette }: ComparisonRowProps): ReactNode {
	const { t } = useLingui();
	const { field, own, community } = comparison;
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const formatQuantity = (value: number): string =>
		joinValueAndUnit(formatDerivedValue(formatter, field, value));
	const ownMedian = own && formatQuantity(own.median);
	const median = community && formatQuantity(community.median);

	function describeQuartiles(statistics: FieldStatistics): string {
		const lowerQuartile = formatQuantity(statistics.lowerQuartile);
		const upperQuartile = formatQuantity(statistics.upperQuartile);
		return t`Middle half ${lowerQuartile} to ${upperQuartile}`;
	}

	return (
		<View accessible className="gap-0.5">
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text variant="label" className="shrink">
					{field.name}
				</Text>
				<Text variant="small" tone="muted" className="shrink">
					{own && (
						<Trans>
							You <Text variant="smallLabel">{ownMedian}</Text>
						</Trans>
					)}
					{own && (hasLargeText ? '\n' : ' · ')}
					{median ? t`Median ${median}` : t`Too few posts`}
				</Text>
			</View>
			{community && (
				<>
					<QuartileBand
						statistics={community}
						ownMedian={own?.median}
						palette={palette}
					/>
					<View className="flex-row flex-wrap justify-between gap-x-3">
						<Text variant="caption" tone="muted" className="shrink">
							{describeQuartiles(community)}
						</Text>
						<Text variant="caption" tone="muted" className="shrink">
							{describeSampleSizes(
								formatter,
								own?.entryCount ?? 0,
								community.postCount,
							)}
						</Text>
					</View>
				</>
			)}
		</View>
	);
}
