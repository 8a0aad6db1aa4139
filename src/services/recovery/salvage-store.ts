import type { Adapters } from '@/adapters/adapters';
import type { EncryptedStorage } from '@/db/encrypted-storage';
import { openStorage } from '@/db/open-storage';
import { canReferToPhotos } from '@/db/quarantine';
import { type DamageReport, putReadableRows, rebuildDatabase } from '@/db/salvage';
import type { CollectionName } from '@/db/schema';
import { resolveLanguage } from '@/domain/language';
import { createTranslator } from '@/i18n/create-i18n';
import { findUnreferencedPhotos } from '@/services/app/stale-files';
import { resetCache } from '@/services/community/cache-reset';
import { getPhotoDirectoryUri } from '@/services/entry/photo-service';
import { createJournalState } from '@/stores/journal-state';
import { createTransaction, type Transaction } from '@/stores/transaction';

import { rebuildOutbox } from './rebuild-outbox';
import { rebuildCommunities, rebuildParents, salvageIdentity } from './rebuild-parents';
import { putSalvagedSettings } from './salvage-settings';

/** The rows that a community's cursors account for. */
const COMMUNITY_CACHE_NAMES: readonly CollectionName[] = [
	'communities',
	'communityMembers',
	'communityTopics',
	'communityPosts',
	'communityReplies',
	'dataRequests',
];

export interface StoreInspection extends DamageReport {
	readonly storage: EncryptedStorage;
	readonly readableRows: Transaction;
	/** The photos that may belong to an unreadable page. */
	readonly orphanedPhotoNames: readonly string[];
}

/** Reads what it can of a store that does not open, and changes nothing. */
export async function inspectStore(adapters: Adapters): Promise<StoreInspection> {
	const openedStorage = await openStorage(adapters);
	const readableRows = createTransaction(adapters);
	const report = await putReadableRows(openedStorage, readableRows);

	const pages = [...readableRows.getRows('quarantinedPages'), ...report.unreadablePages];
	const orphanedPhotoNames = pages.some(canReferToPhotos)
		? findUnreferencedPhotos(
				await adapters.fileSystem.listNames(getPhotoDirectoryUri(adapters)),
				[readableRows.getRows('entries'), readableRows.getRows('drafts')],
			)
		: [];
	return { ...report, storage: openedStorage.storage, readableRows, orphanedPhotoNames };
}

/**
 * Rebuilds the database from the readable rows of `inspection`, and quarantines the rest. If it
 * rejects, the store is as it was. The journal must be closed.
 */
export async function salvageStore(adapters: Adapters, inspection: StoreInspection): Promise<void> {
	const { storage, readableRows, unreadablePages, hasPageList, orphanedPhotoNames } = inspection;
	const [settings] = readableRows.getRows('settings');
	const { locale } = adapters.system.getLocaleSettings();
	const translator = createTranslator(resolveLanguage(settings?.language, locale));
	const identity = await salvageIdentity(adapters, readableRows, translator);
	// Services read the identity from the committed state.
	const identities = new Map([[identity.id, identity]]);
	const transaction = createTransaction(adapters, { ...createJournalState(), identities });
	for (const name of readableRows.getChangedNames()) {
		// A replaced page could bring back a send that the user cancelled.
		if (name !== 'outbox' || hasPageList) transaction.putRows(name, readableRows.getRows(name));
	}
	transaction.putRows('quarantinedPages', unreadablePages);
	transaction.putRows(
		'quarantinedPhotos',
		orphanedPhotoNames.map((id) => ({ id })),
	);

	putSalvagedSettings(transaction, inspection);
	transaction.putRow('identities', identity);
	// A replaced page can bring back the draft of an entry that was saved.
	transaction.removeMatchingRows(
		'drafts',
		({ id, isNew }) => isNew && transaction.findRow('entries', id) !== undefined,
	);
	rebuildParents(transaction, translator);

	const unreadableNames = new Set(unreadablePages.map(({ collectionName }) => collectionName));
	if (unreadableNames.has('communities')) rebuildCommunities(transaction);
	if (!hasPageList || COMMUNITY_CACHE_NAMES.some((name) => unreadableNames.has(name))) {
		for (const { id } of transaction.getRows('communities')) resetCache(transaction, id);
	}
	rebuildOutbox(transaction);
	await rebuildDatabase(storage, transaction);
}
