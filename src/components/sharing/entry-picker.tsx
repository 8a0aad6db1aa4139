import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getEntryCaption } from '@/components/entry/entry-heading';
import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill, PillRow } from '@/components/ui/pill';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { Topic } from '@/domain/topic';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useNewestEntries } from '@/hooks/use-newest-entries';
import { useTopics } from '@/hooks/use-topics';

import { formatDayAndTime } from './sharing-text';

const INITIAL_ENTRY_COUNT = 5;
const PAGE_ENTRY_COUNT = 20;

function summarizeEntry(formatter: Formatter, topic: Topic, { values }: Entry): string {
	const valueTexts = getSummaryValues(topic, values)
		.filter(({ column }) => !getTypeTraits(column.type).isText)
		.map(({ column, value }) => formatValueText(formatter, column, value));
	return valueTexts.length > 0 ? valueTexts.join(' · ') : topic.name;
}

export interface EntryPickerProps {
	/** By default, every topic that has entries. */
	readonly topicIds?: readonly string[];
	/** Adds a row that starts a new entry in the shown topic. */
	readonly onCreate?: (topicId: string) => void;
	readonly onSelect: (entryId: string) => void;
}

/** The user's own entries, by topic, newest first. */
export function EntryPicker({ topicIds, onCreate, onSelect }: EntryPickerProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	const entryLists = useJournal((state) => state.entryListByTopicId);
	const topics = useTopics().filter(({ id }) =>
		topicIds ? topicIds.includes(id) : entryLists.get(id)?.entryCount,
	);
	const [selectedTopicId, setSelectedTopicId] = useState<string>();
	const [entryLimit, setEntryLimit] = useState(INITIAL_ENTRY_COUNT);
	const topic = topics.find(({ id }) => id === selectedTopicId) ?? topics[0];
	// One more than is shown tells whether there are older entries.
	const entries = useNewestEntries(entryLimit + 1, topic?.id);

	if (!isFullyLoaded) return <LoadingMessage label={t`Loading entries…`} />;
	if (!topic) {
		return (
			<StateMessage
				icon={NotebookPen}
				title={t`No entries yet`}
				description={t`Save an entry from the Feed, then send it here.`}
			/>
		);
	}
	return (
		<View className="gap-1">
			<PillRow>
				{topics.map(({ id, name, icon }) => (
					<Pill
						key={id}
						label={name}
						icon={TOPIC_GLYPHS[icon]}
						isSelected={id === topic.id}
						onPress={() => setSelectedTopicId(id)}
					/>
				))}
			</PillRow>
			<SeparatedList>
				{onCreate && (
					<ListRow icon={Plus} title={t`New entry`} onPress={() => onCreate(topic.id)} />
				)}
				{entries.slice(0, entryLimit).map((entry) => {
					const caption = getEntryCaption(formatter, entry);
					return (
						<ListRow
							key={entry.id}
							icon={caption.icon}
							title={summarizeEntry(formatter, topic, entry)}
							description={`${formatDayAndTime(formatter, entry.measuredAt, currentTime)} · ${caption.text}`}
							onPress={() => onSelect(entry.id)}
						/>
					);
				})}
			</SeparatedList>
			{entries.length > entryLimit && (
				<Button
					variant="secondary"
					label={t`Show older entries`}
					onPress={() => setEntryLimit(entryLimit + PAGE_ENTRY_COUNT)}
				/>
			)}
		</View>
	);
}
