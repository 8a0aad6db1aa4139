import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import type { Entry } from '@/domain/entry';
import { setNote } from '@/domain/entry-editor/edit-draft';
import type { Topic } from '@/domain/topic';
import { useDraftSession } from '@/hooks/entry-editor/use-draft-session';
import { useTopicDetection } from '@/hooks/entry-editor/use-topic-detection';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { createBlankDraft, openNewDraft } from '@/services/entry/draft-service';

import { JournalEntryEditor } from './journal-entry-editor';
import { TopicSwitcher } from './topic-switcher';

interface NewEntryEditorProps {
	readonly initialTopic: Topic;
	/** Whether the user did not ask for `initialTopic`, so that the note may pick another. */
	readonly isDefaultTopic: boolean;
	/** The entry whose kept values "Log again" starts with. */
	readonly sourceEntry?: Entry;
	/** A link's text. It starts a separate draft, so a stored one stays as it is. */
	readonly initialNote?: string;
}

export function NewEntryEditor({
	initialTopic,
	isDefaultTopic,
	sourceEntry,
	initialNote,
}: NewEntryEditorProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const session = useDraftSession(() =>
		sourceEntry || initialNote
			? setNote(createBlankDraft(services, initialTopic, sourceEntry), initialNote ?? '')
			: openNewDraft(services, initialTopic),
	);
	const detection = useTopicDetection(session, isDefaultTopic);
	// A choice remounts the editor, which focuses the note. A detection must not interrupt typing.
	const [choiceCount, setChoiceCount] = useState(0);
	const topicId = useStore(session.store, ({ draft }) => draft.topicId);
	const topic = useJournal(({ topics }) => topics.get(topicId));
	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;

	function chooseTopic(chosenTopic: Topic): void {
		detection.stopDetection();
		if (chosenTopic.id !== topicId) session.switchTopic(chosenTopic);
		setChoiceCount(choiceCount + 1);
	}

	return (
		<JournalEntryEditor
			key={choiceCount}
			session={session}
			topic={topic}
			detection={detection}
			title={
				<TopicSwitcher
					topic={topic}
					isFromNote={detection.isFromNote}
					onSelect={chooseTopic}
				/>
			}
			createDraft={() => createBlankDraft(services, topic)}
		/>
	);
}
