import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatGrantNames } from '@/components/sharing/sharing-text';
import { describeTileProgress } from '@/components/targets/progress-text';
import { TargetRing } from '@/components/targets/target-ring';
import { getNameLineProps } from '@/components/topic/name-line-props';
import { StatusFigure } from '@/components/topic/status-figure';
import { TopicIcon } from '@/components/topic/topic-icon';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { useTopicStatusText } from '@/components/topic/use-topic-status-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { chooseTileProgress } from '@/domain/targets/target-progress';
import type { Topic } from '@/domain/topic';
import { useFeedSource } from '@/hooks/feed/use-feed-source';
import { useStartingAudience } from '@/hooks/shared-topic/use-starting-audience';
import { useTargetProgress } from '@/hooks/targets/use-target-progress';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useReportFailure } from '@/hooks/use-report-failure';

import { formatOneTapIncrement } from './one-tap-text';

/** A narrower tile has less padding and a smaller icon. */
const MIN_REGULAR_WIDTH = 104;

interface TileIconProps {
	readonly topic: Topic;
	readonly size: number;
}

function TileIcon({ topic, size }: TileIconProps): ReactNode {
	const { tint } = useTopicPalette(topic.color);
	return (
		<View
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: tint }}
		>
			<TopicIcon topic={topic} size={size / 2} />
		</View>
	);
}

interface TopicTileProps {
	readonly topic: Topic;
	readonly width: number;
	readonly onLongPress: () => void;
}

/** Shows a topic's status. Pressing it saves the topic's one-tap entry, or else opens New entry. */
export function TopicTile({ topic, width, onLongPress }: TopicTileProps): ReactNode {
	const { t } = useLingui();
	const { adapters, oneTap } = useServices();
	const formatter = useFormatter();
	const reportFailure = useReportFailure();
	const audience = useStartingAudience(topic);
	const source = useFeedSource(topic);
	const topicStatus = useTopicStatusText(source);
	const progress = chooseTileProgress(topic, useTargetProgress(source));
	const status = progress ? describeTileProgress(formatter, progress) : topicStatus;
	const increment = topic.oneTapValues && formatOneTapIncrement(formatter, topic);
	const partnerNames =
		audience.grants.length > 0 ? formatGrantNames(formatter, audience.grants) : undefined;
	const statusText = `${joinValueAndUnit(status.value)}, ${status.caption}`;
	const topicName = topic.name;
	const amount = increment && joinValueAndUnit(increment);
	const isNarrow = width < MIN_REGULAR_WIDTH;
	const iconSize = isNarrow ? 28 : 36;
	const padding = isNarrow ? 8 : 12;

	// Not `useAsyncAction`, which would ignore a second tap during the first one's write.
	function addOneTapEntry(): void {
		oneTap.addEntry(topic, audience).then(
			() => adapters.haptics.playEffect('success'),
			(error: unknown) => reportFailure(t`Couldn’t save the entry`, error),
		);
	}

	return (
		<Card className="rounded-[20px]" style={{ width }}>
			<View aria-hidden className="py-3" style={{ paddingHorizontal: padding }}>
				<View className="mb-1 flex-row flex-wrap items-center justify-between gap-y-1">
					{progress ? (
						<TargetRing topic={topic} fraction={progress.fraction} size={iconSize} />
					) : (
						<TileIcon topic={topic} size={iconSize} />
					)}
					{increment ? (
						<View
							className="rounded-full bg-default py-1"
							style={{ paddingHorizontal: padding - 4 }}
						>
							<Text
								variant="smallLabel"
								className="text-xs"
								maxFontSizeMultiplier={1.5}
							>
								{increment.text.startsWith('-')
									? increment.text
									: `+${increment.text}`}
							</Text>
						</View>
					) : (
						<Icon icon={Plus} size={18} tone="muted" />
					)}
				</View>
				<StatusFigure status={status} maxWidth={width - 2 * padding} />
				<Text variant="smallLabel" {...getNameLineProps(topic.name, 2)} className="text-xs">
					{topic.name}
				</Text>
				<Text variant="caption" tone="muted" numberOfLines={2}>
					{status.caption}
				</Text>
				{partnerNames !== undefined && (
					<View className="flex-row items-center gap-1">
						<Icon icon={UsersRound} size={12} tone="muted" />
						<Text variant="caption" tone="muted" numberOfLines={2} className="shrink">
							{t({
								message: `To ${partnerNames}`,
								comment: 'The people who receive an entry',
							})}
						</Text>
					</View>
				)}
			</View>
			{/* Covers the content, which a screen reader gets as its label and value. */}
			<Touchable
				aria-label={
					amount
						? t`Add ${amount} to ${topicName}`
						: t({ message: `Log ${topicName}`, comment: 'Verb: write an entry' })
				}
				accessibilityValue={{
					text: partnerNames
						? [statusText, t`Goes to ${partnerNames}`].join('. ')
						: statusText,
				}}
				accessibilityActions={[{ name: 'longpress', label: t`Show actions` }]}
				onAccessibilityAction={() => onLongPress()}
				onPress={
					increment ? addOneTapEntry : () => router.push(`/entry/new?topicId=${topic.id}`)
				}
				onLongPress={() => onLongPress()}
				className="absolute inset-0 active:bg-default"
			/>
		</Card>
	);
}
