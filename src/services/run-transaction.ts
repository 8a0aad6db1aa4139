import { createCommitSlicer } from '@/domain/time-slicer';
import type { ChangePreparer, TransactionOptions } from '@/stores/journal';
import type { Transaction } from '@/stores/transaction';

import { deletePhotos } from './entry/photo-service';
import type { ServiceContext } from './service-context';

/** Returns the photos that an entry referred to before `transaction`, and none does after it. */
async function findReleasedPhotos(transaction: Transaction): Promise<string[]> {
	const changes = transaction.getChanges('entries');
	const previousNames = new Set<string>();
	const currentNames = new Set<string | undefined>();
	await createCommitSlicer(changes.size).visitItems([...changes.keys()], (entryId) => {
		const previousName = transaction.state.entries.get(entryId)?.photoFileName;
		if (previousName) previousNames.add(previousName);
		currentNames.add(changes.get(entryId)?.photoFileName);
	});
	return [...previousNames].filter((photoFileName) => !currentNames.has(photoFileName));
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
			releasedPhotos: await findReleasedPhotos(transaction),
		}),
		options,
	);
	await deletePhotos(context.adapters, releasedPhotos);
	return result;
}
