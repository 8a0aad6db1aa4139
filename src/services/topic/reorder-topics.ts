import { getNextVersion } from '@/domain/record-version';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

/** Stores each topic's index in `topicIds` as its `sortIndex`. */
export function reorderTopics(context: ServiceContext, topicIds: readonly string[]): Promise<void> {
	return runTransaction(
		context,
		(transaction) => {
			topicIds.forEach((topicId, sortIndex) => {
				const topic = transaction.getRow('topics', topicId);
				if (topic.sortIndex === sortIndex) return;
				const version = getNextVersion(topic, transaction.currentTime);
				transaction.putRow('topics', { ...topic, sortIndex, ...version });
			});
		},
		{ allowsPartialLoad: true },
	);
}
