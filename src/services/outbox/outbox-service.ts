import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { resumeAnswer } from '@/services/sharing/answer-grants';

import { enqueueItem } from './outbox-items';

/** Queues a failed item again, at the user's request. A late acknowledgement may have ended it. */
export async function retryItem(context: ServiceContext, itemId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		const item = transaction.findRow('outbox', itemId);
		if (!item) return;
		if (item.kind === 'answer' && item.failure) resumeAnswer(transaction, item.destination);
		enqueueItem(transaction, item);
	});
}
