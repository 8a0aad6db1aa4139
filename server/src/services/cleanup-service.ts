import type { ServiceContext } from './context';

export async function deleteExpiredData({ store, getCurrentTime }: ServiceContext): Promise<void> {
	const currentTime = getCurrentTime();
	await store.deleteExpiredRows(currentTime);
	// In a transaction, so that no post is accepted while its photo is being deleted.
	await store.runTransaction((transaction) => transaction.deleteExpiredMedia(currentTime));
}
