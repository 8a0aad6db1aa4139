import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/domain/entry';
import { getEntryName } from '@/domain/fields/entry-name';
import { formatValueText } from '@/domain/format/value-format';
import { type EntryRank, rankEntry } from '@/domain/series/rank-entry';
import { getSeriesKind } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useAverageComparisons } from '@/hooks/use-average-comparisons';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useSlicedResult } from '@/hooks/use-sliced-result';

import { EntrySequence } from './entry-sequence';
import { RankChart } from './rank-chart';
import { describeChange, describeRank } from './rank-text';

interface EntryRanksProps {
	readonly entry: Entry;
	readonly topic: Topic;
}

/** Compares an entry with the earlier ones of its name, once all of them are loaded. */
export function EntryRanks({ entry, topic }: EntryRanksProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const { accent } = useTopicPalette(topic.color);
	const comparisonByFieldId = useAverageComparisons(entry, topic);
	const source = useSeriesSource(topic);
	const request = useMemo(
		() => (source.newestUnloadedTimestamp === undefined ? { source, entry } : undefined),
		[source, entry],
	);
	const ranks = useSlicedResult(request, rankEntry);
	const entryName = getEntryName(topic, entry.values);
	if (!ranks) return null;
	if (ranks.length === 0) return <EntrySequence entry={entry} topic={topic} />;

	function renderRank(rank: EntryRank): ReactNode {
		const { column, value, recentValues } = rank;
		const isMeter = getSeriesKind(column) === 'meter';
		const amount = formatValueText(formatter, column, value);
		const [title, ...details] = [
			describeRank(formatter, rank),
			isMeter
				? t`${amount} a day since the reading before`
				: describeChange(formatter, rank, currentTime),
			rank.earlierCount > 1 && comparisonByFieldId.get(column.id),
		].filter((line) => typeof line === 'string');
		if (title === undefined) return null;

		const fieldName = column.name;
		const subject = isMeter ? t`${fieldName}, daily use` : fieldName;
		return (
			<View key={column.id} accessible className="py-4">
				<Text variant="caption" tone="muted">
					{entryName === undefined ? subject : `${entryName} · ${subject}`}
				</Text>
				<Text variant="label" className="my-0.5">
					{title}
				</Text>
				{details.map((detail, index) => (
					<Text key={index} variant="small" tone="muted">
						{detail}
					</Text>
				))}
				{recentValues.length > 1 && <RankChart values={recentValues} color={accent} />}
			</View>
		);
	}

	const rows = ranks.map(renderRank);
	return rows.some(Boolean) && <ListGroup>{rows}</ListGroup>;
}
