import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getEntryName } from '@/domain/fields/entry-name';
import type { OutsidePositions } from '@/domain/targets/range-position';
import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { EntryFigures } from './entry-figures';
import { type EntryCaption, EntryHeading } from './entry-heading';
import { Photo } from './photo';

/** Marks a photo that reveals its values when pressed. */
export function ViewDataBadge(): ReactNode {
	const { t } = useLingui();
	return (
		<View className="absolute right-3 bottom-3 min-h-9 flex-row items-center gap-2 rounded-full bg-black/70 px-3 py-1">
			<Icon icon={Eye} size={16} tone="white" />
			<Text variant="smallLabel" tone="white">{t`View data`}</Text>
		</View>
	);
}

interface ReadingCardProps {
	readonly topic: TopicSnapshot;
	readonly values: FieldValues;
	readonly featuredFieldId?: string;
	readonly outsidePositions?: OutsidePositions;
	readonly caption: EntryCaption;
	readonly note?: string;
	readonly photoUri?: string;
	readonly onPress?: () => void;
	readonly onLongPress?: () => void;
	readonly className?: string;
	/** Shown below the note. It must contain no control if the card is pressable. */
	readonly children?: ReactNode;
}

/** The card for anything shaped like an entry: a stored one, a post or a share preview. */
export function ReadingCard({
	topic,
	values,
	featuredFieldId,
	outsidePositions,
	caption,
	note,
	photoUri,
	onPress,
	onLongPress,
	className,
	children,
}: ReadingCardProps): ReactNode {
	const card = (
		<Card className={className}>
			{photoUri !== undefined && (
				<View className="h-40">
					<Photo uri={photoUri} />
					{onPress && <ViewDataBadge />}
				</View>
			)}
			<View className="gap-3 p-4">
				<EntryHeading
					topic={topic}
					entryName={getEntryName(topic, values)}
					caption={caption}
				/>
				<EntryFigures
					topic={topic}
					values={values}
					featuredFieldId={featuredFieldId}
					outsidePositions={outsidePositions}
				/>
				{note !== undefined && (
					<Text variant="smallNote" tone="muted" numberOfLines={onPress ? 2 : undefined}>
						{note}
					</Text>
				)}
				{children}
			</View>
		</Card>
	);
	if (!onPress) return card;
	return (
		<Touchable onPress={onPress} onLongPress={onLongPress} className="active:opacity-80">
			{card}
		</Touchable>
	);
}
