import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import type { Entry } from '@/domain/entry';
import { setNote } from '@/domain/entry-editor/edit-draft';
import type { Topic } from '@/domain/topic';
import { useDraftSession } from '@/hooks/entry-editor/use-draft-session';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { createBlankDraft, openNewDraft } from '@/services/entry/draft-service';

import { JournalEntryEditor } from './journal-entry-editor';
import { TopicSwitcher } from './topic-switcher';

interface NewEntryEditorProps {
	readonly initialTopic: Topic;
	/** The entry whose kept values "Log again" starts with. */
	readonly sourceEntry?: Entry;
	/** A link's text. It starts a separate draft, so a stored one stays as it is. */
	readonly initialNote?: string;
}

export function NewEntryEditor({
	initialTopic,
	sourceEntry,
	initialNote,
}: NewEntryEditorProps): ReactNode {
	const services = useServices();
	const session = useDraftSession(() =>
		sourceEntry || initialNote
			? setNote(createBlankDraft(services, initialTopic, sourceEntry), initialNote ?? '')
			: openNewDraft(services, initialTopic),
	);
	const topicId = useStore(session.store, ({ draft }) => draft.topicId);
	const topic = useJournal(({ topics }) => topics.get(topicId));
	if (!topic) return <NotFoundScreen title="Topic not found" />;

	return (
		<JournalEntryEditor
			key={topic.id}
			session={session}
			topic={topic}
			title={<TopicSwitcher topic={topic} onSelect={(next) => session.switchTopic(next)} />}
			createDraft={() => createBlankDraft(services, topic)}
		/>
	);
}
