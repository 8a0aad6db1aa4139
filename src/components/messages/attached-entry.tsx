import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryCard } from '@/components/entry/entry-card';
import { TopicIcon } from '@/components/topic/topic-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { Message } from '@/domain/message';
import { createSharedEntry } from '@/domain/sharing/create-shared-entry';
import type { Person } from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import { useHeldEntry } from '@/hooks/messages/use-held-entry';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { findEntryTopic } from '@/stores/selectors';

import { PendingUpdate } from './pending-update';

interface AttachedEntryProps {
	readonly message: Message;
	readonly entryId: string;
	readonly person: Person;
	readonly currentTime: number;
}

/** An entry in a conversation. Of the user's own, it shows the part and version that `person` has. */
export function AttachedEntry({
	message,
	entryId,
	person,
	currentTime,
}: AttachedEntryProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const entry = useJournal((state) => state.entries.get(entryId));
	const topic = useJournal((state) => entry && findEntryTopic(state, entry));
	const heldEntry = useHeldEntry(message);
	if (!entry || !topic) {
		return (
			<View className="rounded-[20px] border border-border p-3">
				<Notice icon={FileX}>{t`This entry is no longer on this phone.`}</Notice>
			</View>
		);
	}

	const dateText = formatter.formatShortDate(entry.measuredAt, currentTime);
	if (entry.origin !== 'own') return <EntryCard entry={entry} timeText={dateText} />;
	if (!findGrant(entry.grants, person)) {
		return (
			<ListGroup>
				<ListRow
					leading={<TopicIcon topic={topic} />}
					title={`${topic.name} · ${dateText}`}
					description={t`No longer shared`}
					onPress={() => router.push(`/entry/${entryId}`)}
				/>
			</ListGroup>
		);
	}

	const { sharedEntry, photoFileName } = heldEntry ?? createSharedEntry(entry, topic, person);
	const grantedEntry = {
		...entry,
		measuredAt: sharedEntry.measuredAt,
		values: sharedEntry.values,
		rawText: sharedEntry.note,
		// A replaced photo is no longer on this phone.
		photoFileName: photoFileName === entry.photoFileName ? photoFileName : undefined,
	};
	return (
		<>
			<EntryCard
				entry={grantedEntry}
				timeText={formatter.formatShortDate(sharedEntry.measuredAt, currentTime)}
			/>
			{heldEntry && <PendingUpdate entryId={entryId} person={person} />}
		</>
	);
}
