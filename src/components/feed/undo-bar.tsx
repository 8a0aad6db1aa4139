import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { Topic } from '@/domain/topic';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useReportFailure } from '@/hooks/use-report-failure';

import { formatOneTapIncrement } from './one-tap-text';

const MAX_FONT_SCALE = 1.4;

interface UndoMessageProps {
	readonly entryId: string;
	readonly topic: Topic;
}

function UndoMessage({ entryId, topic }: UndoMessageProps): ReactNode {
	const { adapters, oneTap } = useServices();
	const reportFailure = useReportFailure();
	const increment = joinValueAndUnit(formatOneTapIncrement(useFormatter(), topic));
	const message = `Added ${increment} to ${topic.name}`;
	useAnnouncement(message);

	function undoEntry(): void {
		oneTap.undoEntry(entryId).then(
			() => adapters.haptics.playEffect('selection'),
			(error: unknown) => reportFailure('Couldn’t undo the entry', error),
		);
	}

	return (
		<View className="absolute right-23 bottom-5 left-4 min-h-14 flex-row items-center rounded-[28px] bg-accent pl-5 shadow-xl">
			<Text
				variant="smallLabel"
				tone="inverse"
				numberOfLines={2}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className="my-2 flex-1"
			>
				{message}
			</Text>
			<Touchable onPress={undoEntry} className="justify-center self-stretch pr-5 pl-2">
				<Text
					variant="smallLabel"
					tone="inverse"
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="underline"
				>
					Undo
				</Text>
			</Touchable>
		</View>
	);
}

/** Offers to undo the newest one-tap entry, beside the action button. */
export function UndoBar(): ReactNode {
	const { oneTap } = useServices();
	const entryId = useStore(oneTap.store, ({ undoableIds }) => undoableIds.at(-1) ?? '');
	const topic = useJournal(({ topics, pendingEntries }) =>
		topics.get(pendingEntries.get(entryId)?.topicId ?? ''),
	);
	// Other screens do not show pending entries, and have no Undo.
	useFocusEffect(useCallback(() => () => void oneTap.commitEntries(), [oneTap]));
	return topic && <UndoMessage key={entryId} entryId={entryId} topic={topic} />;
}
