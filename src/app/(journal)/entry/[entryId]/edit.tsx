import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedEntryEditor } from '@/components/entry-editor/saved-entry-editor';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useJournal } from '@/hooks/use-journal';

export default function EditEntryScreen(): ReactNode {
	const { t } = useLingui();
	const { entryId } = useLocalSearchParams<{ entryId: string }>();
	const entry = useJournal(({ entries }) => entries.get(entryId));
	const topic = useJournal(({ topics }) => entry && topics.get(entry.topicId));

	if (entry && entry.origin !== 'own') return <Redirect href={`/entry/${entryId}`} />;
	if (!entry || !topic) return <NotFoundScreen title={t`Entry not found`} />;
	return <SavedEntryEditor key={entryId} entry={entry} topic={topic} />;
}
