import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatGrantNames } from '@/components/sharing/sharing-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Entry } from '@/domain/entry';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { Topic } from '@/domain/topic';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useReportFailure } from '@/hooks/use-report-failure';
import { makePendingEntryPrivate } from '@/services/entry/pending-entries';

import { formatOneTapIncrement } from './one-tap-text';

const MAX_FONT_SCALE = 1.4;

interface BarRowProps {
	readonly text: string;
	readonly actionLabel: string;
	readonly onPress: () => void;
}

function BarRow({ text, actionLabel, onPress }: BarRowProps): ReactNode {
	return (
		<View className="min-h-11 flex-row items-center">
			<Text
				variant="smallLabel"
				tone="inverse"
				numberOfLines={3}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className="my-0.5 flex-1"
			>
				{text}
			</Text>
			<Touchable onPress={() => onPress()} className="justify-center self-stretch pr-5 pl-2">
				<Text
					variant="smallLabel"
					tone="inverse"
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="underline"
				>
					{actionLabel}
				</Text>
			</Touchable>
		</View>
	);
}

interface UndoMessageProps {
	readonly entry: Entry;
	readonly topic: Topic;
}

function UndoMessage({ entry: { id, grants }, topic }: UndoMessageProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const reportFailure = useReportFailure();
	const amount = joinValueAndUnit(formatOneTapIncrement(formatter, topic));
	const topicName = topic.name;
	const message = t`Added ${amount} to ${topicName}`;
	useAnnouncement(message);

	function reportOutcome(write: Promise<void>, failureTitle: string): void {
		write.then(
			() => services.adapters.haptics.playEffect('selection'),
			(error: unknown) => reportFailure(failureTitle, error),
		);
	}

	const partnerNames = formatGrantNames(formatter, grants);
	return (
		<View className="absolute right-23 bottom-5 left-4 rounded-[28px] bg-accent py-1.5 pl-5 shadow-xl">
			{grants.length > 0 && (
				<BarRow
					text={t`Goes to ${partnerNames}`}
					actionLabel={t`Only me`}
					onPress={() =>
						reportOutcome(
							makePendingEntryPrivate(services, id),
							t`Couldn’t make it Only me`,
						)
					}
				/>
			)}
			<BarRow
				text={message}
				actionLabel={t`Undo`}
				onPress={() =>
					reportOutcome(services.oneTap.undoEntry(id), t`Couldn’t undo the entry`)
				}
			/>
		</View>
	);
}

/** Offers to undo the newest one-tap entry, beside the action button. */
export function UndoBar(): ReactNode {
	const { oneTap } = useServices();
	const entryId = useStore(oneTap.store, ({ undoableIds }) => undoableIds.at(-1) ?? '');
	const entry = useJournal(({ pendingEntries }) => pendingEntries.get(entryId));
	const topic = useJournal(({ topics }) => topics.get(entry?.topicId ?? ''));
	// Other screens do not show pending entries, and have no Undo.
	useFocusEffect(useCallback(() => () => void oneTap.commitEntries(), [oneTap]));
	return entry && topic && <UndoMessage key={entryId} entry={entry} topic={topic} />;
}
