import { getNextVersion } from '@/domain/record-version';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

/** An archived topic keeps every row. The scheduler leaves out its reminders. */
export function setTopicArchived(
	context: ServiceContext,
	topicId: string,
	isArchived: boolean,
): Promise<void> {
	return runTransaction(context, (transaction) => {
		const { currentTime } = transaction;
		const topic = transaction.getRow('topics', topicId);
		transaction.putRow('topics', {
			...topic,
			archivedAt: isArchived ? currentTime : undefined,
			...getNextVersion(topic, currentTime),
		});
	});
}
