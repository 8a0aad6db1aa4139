import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { TopicBanner } from '@/components/topic/topic-banner';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColumnValue, isNumericField } from '@/domain/columns';
import { formatValue, joinHeadlineValues, joinValueAndUnit } from '@/domain/format/value-format';
import type { Topic } from '@/domain/topic';
import { getTopicOverview, OVERVIEW_ENTRY_COUNT } from '@/domain/topic-overview';
import { useLoadedEntryList } from '@/hooks/topics/use-loaded-entry-list';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getContiguousEntries } from '@/stores/selectors';

const BANNER_HEIGHT = 88;

/** A longer or larger figure would break in the middle of a number on the narrowest phone. */
const MAX_FIGURE_LENGTH = 15;
const MAX_LONG_NUMBER_FONT_SCALE = 1.3;

interface LastValueProps {
	readonly columnValues: readonly ColumnValue[];
}

function LastValue({ columnValues }: LastValueProps): ReactNode {
	const formatter = useFormatter();
	const headline = joinHeadlineValues(
		columnValues.map(({ column, value }) => formatValue(formatter, column, value)),
	);
	if (!headline) return null;
	const isNumeric = columnValues.every(({ column }) => isNumericField(column));
	if (isNumeric && headline.text.length <= MAX_FIGURE_LENGTH) {
		return <Figure value={headline} className="max-w-full" />;
	}
	return (
		<Text
			className="max-w-full"
			variant={isNumeric ? 'label' : 'smallNote'}
			numberOfLines={2}
			maxFontSizeMultiplier={isNumeric ? MAX_LONG_NUMBER_FONT_SCALE : undefined}
		>
			{joinValueAndUnit(headline)}
		</Text>
	);
}

interface TopicCardProps {
	readonly topic: Topic;
	readonly onLongPress: () => void;
}

export function TopicCard({ topic, onLongPress }: TopicCardProps): ReactNode {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const entryCount = useLoadedEntryList(topic.id)?.entryCount;
	const entries = useJournal(
		useShallow((state) => getContiguousEntries(state, topic.id, OVERVIEW_ENTRY_COUNT)),
	);
	const { lastValues, bannerValues } = getTopicOverview(topic, entries);

	function describeEntries(): string {
		if (entryCount === undefined) return 'Counting entries…';
		if (!entries[0]) return 'No entries yet';
		const countText = formatter.formatCount(entryCount, 'entry', 'entries');
		return `${countText} · ${formatter.formatRelativeDay(entries[0].measuredAt, currentTime)}`;
	}

	return (
		<Card>
			<Touchable
				accessibilityActions={[{ name: 'longpress', label: 'Show actions' }]}
				onAccessibilityAction={() => onLongPress()}
				onPress={() => router.push(`/topic/${topic.id}`)}
				onLongPress={() => onLongPress()}
			>
				<TopicBanner color={topic.color} values={bannerValues} height={BANNER_HEIGHT} />
				<View className="flex-row items-center gap-3 px-4 py-3">
					<TopicIcon topic={topic} />
					<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
						<View className="max-w-full gap-0.5 py-0.5">
							<Text variant="label">{topic.name}</Text>
							<Text variant="caption" tone="muted">
								{describeEntries()}
							</Text>
						</View>
						<LastValue columnValues={lastValues} />
					</View>
				</View>
			</Touchable>
		</Card>
	);
}
