import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export interface EntryCaption {
	readonly icon?: LucideIcon;
	readonly text: string;
	/** Beside a `timeText`, the icon alone stands for `text`. */
	readonly isTextOptional?: boolean;
	/** A time or date after `text`, which is never truncated. */
	readonly timeText?: string;
}

/** Names the author of a received entry, or the visibility of an own one. */
export function getEntryCaption(
	{ translate }: Formatter,
	{ origin, source, visibility }: Entry,
): EntryCaption {
	if (source?.isWithdrawn) {
		const { authorName } = source;
		return { icon: Undo2, text: translate(msg`Withdrawn by ${authorName}`) };
	}
	if (source) return { icon: origin === 'nearby' ? Wifi : Globe, text: source.authorName };
	return visibility === 'public'
		? { icon: UsersRound, text: translate(msg`Public`) }
		: { icon: Lock, text: translate(msg`Only me`), isTextOptional: true };
}

function CaptionContent({ icon, text, isTextOptional, timeText }: EntryCaption): ReactNode {
	if (icon && isTextOptional && timeText !== undefined) {
		return (
			<>
				<View role="img" aria-label={text}>
					<Icon icon={icon} size={12} tone="muted" />
				</View>
				<Text variant="caption" tone="muted">
					{timeText}
				</Text>
			</>
		);
	}
	return (
		<>
			{icon && <Icon icon={icon} size={12} tone="muted" />}
			<Text
				variant="caption"
				tone="muted"
				numberOfLines={timeText === undefined ? 2 : 1}
				className="shrink"
			>
				{text}
			</Text>
			{timeText !== undefined && (
				<Text variant="caption" tone="muted" className="shrink-0">{`· ${timeText}`}</Text>
			)}
		</>
	);
}

interface EntryHeadingProps {
	readonly topic: TopicSnapshot;
	/** Precedes the topic's name. */
	readonly entryName?: string;
	readonly caption: EntryCaption;
}

export function EntryHeading({ topic, entryName, caption }: EntryHeadingProps): ReactNode {
	const hasLargeText = useHasLargeText();
	return (
		<View className={cn('flex-row items-center gap-x-2', hasLargeText && 'flex-wrap')}>
			<TopicIcon topic={topic} size={16} />
			<Text variant="smallLabel" numberOfLines={hasLargeText ? 2 : 1} className="flex-1">
				{entryName ?? topic.name}
				{entryName !== undefined && (
					<Text variant="small" tone="muted">{` · ${topic.name}`}</Text>
				)}
			</Text>
			<View
				className={cn(
					'flex-row items-center gap-1',
					hasLargeText ? 'w-full' : 'max-w-[55%]',
				)}
			>
				<CaptionContent {...caption} />
			</View>
		</View>
	);
}
