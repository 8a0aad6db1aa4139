import type { ChangePreparer, TransactionOptions } from '@/stores/journal';
import type { Transaction } from '@/stores/transaction';

import { deletePhotos } from './entry/photo-service';
import type { ServiceContext } from './service-context';

/** Returns the photos that an entry referred to before `transaction`, and none does after it. */
function findReleasedPhotos(transaction: Transaction): string[] {
	const changes = transaction.getChanges('entries');
	const photoFileNames = new Set<string>();
	for (const entryId of changes.keys()) {
		const photoFileName = transaction.state.entries.get(entryId)?.photoFileName;
		if (photoFileName) photoFileNames.add(photoFileName);
	}
	for (const entry of changes.values()) {
		if (entry?.photoFileName) photoFileNames.delete(entry.photoFileName);
	}
	return [...photoFileNames];
}

/**
 * Commits what `prepareChanges` puts and removes, atomically, then deletes the photos that its
 * entries no longer use. Every write to the journal goes through this function.
 */
export async function runTransaction<Result>(
	context: ServiceContext,
	prepareChanges: ChangePreparer<Result>,
	options?: TransactionOptions,
): Promise<Result> {
	const { result, releasedPhotos } = await context.journal.commitTransaction(
		async (transaction) => ({
			result: await prepareChanges(transaction),
			releasedPhotos: findReleasedPhotos(transaction),
		}),
		options,
	);
	await deletePhotos(context.adapters, releasedPhotos);
	return result;
}
