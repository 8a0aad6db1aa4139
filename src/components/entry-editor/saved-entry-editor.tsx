import type { ReactNode } from 'react';

import type { Entry } from '@/domain/entry';
import { createEditDraft } from '@/domain/entry-editor/create-draft';
import type { Topic } from '@/domain/topic';
import { useDraftSession } from '@/hooks/entry-editor/use-draft-session';
import { useFormatter } from '@/hooks/use-formatter';
import { openEditDraft } from '@/services/entry/draft-service';

import { JournalEntryEditor } from './journal-entry-editor';
import { TopicTitle } from './topic-title';

interface SavedEntryEditorProps {
	readonly entry: Entry;
	readonly topic: Topic;
}

export function SavedEntryEditor({ entry, topic }: SavedEntryEditorProps): ReactNode {
	const { locale, language } = useFormatter();
	const session = useDraftSession((context) => openEditDraft(context, entry));
	return (
		<JournalEntryEditor
			session={session}
			topic={topic}
			savedEntry={entry}
			title={<TopicTitle topic={topic} />}
			createDraft={() => createEditDraft(entry, { locale, language })}
		/>
	);
}
