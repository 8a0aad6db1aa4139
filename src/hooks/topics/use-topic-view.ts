import { useState } from 'react';

import type { TopicView } from '@/domain/topic-view';
import { useServices } from '@/hooks/use-app';
import { updateTopicView } from '@/services/topic/topic-view-service';
import { getSettings } from '@/stores/selectors';

export interface TopicViewControls {
	readonly view: TopicView;
	readonly updateView: (changes: TopicView) => void;
}

/** Holds the choices on a topic's screen. A change shows at once, and is stored for the next visit. */
export function useTopicView(topicId: string): TopicViewControls {
	const services = useServices();
	const [view, setView] = useState<TopicView>(
		() => getSettings(services.journal.store.getState()).viewByTopicId?.[topicId] ?? {},
	);

	function updateView(changes: TopicView): void {
		setView((currentView) => ({ ...currentView, ...changes }));
		updateTopicView(services, topicId, changes).catch(services.adapters.errorLog.logError);
	}

	return { view, updateView };
}
