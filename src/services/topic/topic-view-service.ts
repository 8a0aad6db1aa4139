import type { TopicView } from '@/domain/topic-view';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { getSettings } from '@/stores/selectors';

/** Stores `changes` to a topic's view, and drops the views of deleted topics. */
export function updateTopicView(
	context: ServiceContext,
	topicId: string,
	changes: TopicView,
): Promise<void> {
	return runTransaction(
		context,
		(transaction) => {
			const { state } = transaction;
			const settings = getSettings(state);
			const view = { ...settings.viewByTopicId?.[topicId], ...changes };
			const views = Object.entries({ ...settings.viewByTopicId, [topicId]: view });
			const viewByTopicId = Object.fromEntries(views.filter(([id]) => state.topics.has(id)));
			transaction.putRow('settings', { ...settings, viewByTopicId });
		},
		{ allowsPartialLoad: true },
	);
}
