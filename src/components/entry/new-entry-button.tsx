import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { useJournal } from '@/hooks/use-journal';

/** A tab's action button. It appears once there is a topic to log. */
export function NewEntryButton(): ReactNode {
	const hasTopics = useJournal((state) => state.topics.size > 0);
	if (!hasTopics) return null;
	return (
		<ActionButton accessibilityLabel="New entry" onPress={() => router.push('/entry/new')} />
	);
}
