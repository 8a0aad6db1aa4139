import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryFigures } from '@/components/entry/entry-figures';
import { Photo } from '@/components/entry/photo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getSummaryNote } from '@/domain/entry-summary';
import { useAdapters } from '@/hooks/use-app';
import { getPhotoUri } from '@/services/entry/photo-service';
import type { SharedEntry } from '@tare/protocol/shared-entry';

import { PostHeading } from './post-heading';

interface PostContentProps {
	readonly authorKey: string;
	readonly authorName: string;
	readonly content: Pick<SharedEntry, 'topic' | 'values' | 'note' | 'measuredAt'>;
	readonly photoFileName: string | undefined;
	readonly currentTime: number;
	readonly onPress: () => void;
	/** Shown last. It must contain no control. */
	readonly children?: ReactNode;
}

/** The pressable part of a post's card. */
export function PostContent({
	authorKey,
	authorName,
	content: { topic, values, note, measuredAt },
	photoFileName,
	currentTime,
	onPress,
	children,
}: PostContentProps): ReactNode {
	const adapters = useAdapters();
	const summaryNote = getSummaryNote(topic, values, note);

	return (
		<Touchable className="gap-3 p-4" onPress={() => onPress()}>
			<PostHeading
				authorKey={authorKey}
				authorName={authorName}
				topic={topic}
				measuredAt={measuredAt}
				currentTime={currentTime}
			/>
			<EntryFigures topic={topic} values={values} />
			{summaryNote !== undefined && (
				<Text variant="smallNote" tone="muted" numberOfLines={2}>
					{summaryNote}
				</Text>
			)}
			{photoFileName !== undefined && (
				<View className="h-44 overflow-hidden rounded-2xl">
					<Photo uri={getPhotoUri(adapters, photoFileName)} />
				</View>
			)}
			{children}
		</Touchable>
	);
}
