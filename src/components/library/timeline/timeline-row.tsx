import { getDate } from 'date-fns/getDate';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { SectionTitle } from '@/components/layout/section';
import { describeTopic, describeValues } from '@/components/library/entry-text';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Entry } from '@/domain/entry';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useJournal } from '@/hooks/use-journal';
import { findEntryTopic } from '@/stores/selectors';

/** The day's label has a fixed width, so it grows less than other text. */
const MAX_DAY_FONT_SCALE = 1.3;

function DayLabel({ timestamp }: { readonly timestamp: number }): ReactNode {
	const { formatNumber, formatDate } = useFormatter();
	return (
		<>
			<Text
				variant="figure"
				maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
				className="text-2xl leading-8"
			>
				{formatNumber(getDate(timestamp))}
			</Text>
			<Text
				variant="caption"
				tone="muted"
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
				className="-mt-1"
			>
				{formatDate(timestamp, 'shortWeekday')}
			</Text>
		</>
	);
}

interface TimelineRowProps {
	readonly entry: Entry;
	readonly previousEntry?: Entry;
	readonly nextEntry?: Entry;
	readonly isTopicShown: boolean;
	readonly onLongPress: (entry: Entry) => void;
}

/** One entry. The rows of a day join into one card, and the first of a month has its heading. */
export function TimelineRow({
	entry,
	previousEntry,
	nextEntry,
	isTopicShown,
	onLongPress,
}: TimelineRowProps): ReactNode {
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const topic = useJournal((state) => findEntryTopic(state, entry));
	const values = useEntryValues(entry);
	if (!topic) return null;

	const { measuredAt } = entry;
	const isFirstOfMonth = !previousEntry || !isSameMonth(previousEntry.measuredAt, measuredAt);
	const isFirstOfDay = !previousEntry || !isSameDay(previousEntry.measuredAt, measuredAt);
	const isLastOfDay = !nextEntry || !isSameDay(nextEntry.measuredAt, measuredAt);
	const dateText = formatter.formatDate(measuredAt, 'fullDay');
	const timeText = formatter.formatTime(measuredAt);
	return (
		<View className={cn(isLastOfDay && 'pb-3')}>
			{isFirstOfMonth && (
				<View className="py-2">
					<SectionTitle title={formatter.formatDate(measuredAt, 'monthYear')} />
				</View>
			)}
			<View className="flex-row gap-2">
				<View aria-hidden className="w-10 items-center pt-1">
					{isFirstOfDay && <DayLabel timestamp={measuredAt} />}
				</View>
				<Touchable
					onPress={() => router.push(`/entry/${entry.id}`)}
					onLongPress={() => onLongPress(entry)}
					className={cn(
						'flex-1 bg-surface px-4',
						isFirstOfDay && 'rounded-t-3xl',
						isLastOfDay && 'rounded-b-3xl',
					)}
				>
					{!isFirstOfDay && <View className="h-px bg-separator" />}
					<View className="min-h-13 grow flex-row items-center gap-3 py-2.5">
						<TopicIcon topic={topic} size={18} />
						<View
							className={cn('flex-1', !hasLargeText && 'flex-row items-center gap-3')}
						>
							<View className={cn(!hasLargeText && 'flex-1')}>
								<Text variant="smallLabel" numberOfLines={3}>
									{describeValues(formatter, topic, { ...entry, values })}
								</Text>
								{(isTopicShown || entry.origin !== 'own') && (
									<Text variant="caption" tone="muted" numberOfLines={1}>
										{describeTopic(topic, entry)}
									</Text>
								)}
							</View>
							<Text
								aria-label={`${dateText}, ${timeText}`}
								variant="caption"
								tone="muted"
							>
								{timeText}
							</Text>
						</View>
					</View>
				</Touchable>
			</View>
		</View>
	);
}
