import { migrateRows, MIGRATION_ORDER } from '@/db/migrations/migrate-rows';
import { openStorage } from '@/db/open-storage';
import { readPage } from '@/db/page-codec';
import { canReferToPhotos, type QuarantinedPage } from '@/db/quarantine';
import { createTranslator } from '@/i18n/create-i18n';
import { deletePhotos } from '@/services/entry/photo-service';
import { getLanguage } from '@/services/get-language';
import { convertRow } from '@/services/repair/convert-rows';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { renameDuplicateTopics } from '@/services/topic/topic-names';
import type { Transaction } from '@/stores/transaction';

import { putRecoveredRows } from './put-recovered-rows';
import { rebuildOutbox } from './rebuild-outbox';
import { rebuildParents } from './rebuild-parents';

interface RecoveredPage extends QuarantinedPage {
	readonly formatVersion: number;
	readonly rows: readonly unknown[];
}

async function readQuarantinedPages({
	adapters,
	journal,
}: ServiceContext): Promise<RecoveredPage[]> {
	const pages = [...journal.store.getState().quarantinedPages.values()];
	if (pages.length === 0) return [];

	const { storage } = await openStorage(adapters);
	const recoveredPages: RecoveredPage[] = [];
	for (const name of MIGRATION_ORDER) {
		for (const page of pages.filter(({ collectionName }) => collectionName === name)) {
			const content = await readPage(storage, name, page.pageNumber).catch(() => undefined);
			if (content) recoveredPages.push({ ...page, ...content });
		}
	}
	return recoveredPages;
}

function releaseQuarantinedPhotos(transaction: Transaction): void {
	const isOwnerQuarantined = transaction.getRows('quarantinedPages').some(canReferToPhotos);
	const rows = [...transaction.getRows('entries'), ...transaction.getRows('drafts')];
	const referencedNames = new Set(rows.map(({ photoFileName }) => photoFileName));
	transaction.removeMatchingRows(
		'quarantinedPhotos',
		({ id }) => !isOwnerQuarantined || referencedNames.has(id),
	);
}

/** Returns the rows of each quarantined page that is readable now to the journal. Resolves to the page count. */
export async function retryQuarantinedPages(context: ServiceContext): Promise<number> {
	const pages = await readQuarantinedPages(context);
	if (pages.length === 0) return 0;

	await runTransaction(context, (transaction) => {
		for (const { id, collectionName: name, formatVersion, rows } of pages) {
			// The user may have erased the page while it was being read.
			const page = transaction.findRow('quarantinedPages', id);
			if (!page) continue;
			const currentRows = migrateRows(name, rows, formatVersion, transaction).map((row) =>
				convertRow(transaction.state, name, row, page.missedConversions ?? []),
			);
			putRecoveredRows(transaction, name, currentRows);
			transaction.removeRow('quarantinedPages', id);
		}
		rebuildParents(transaction, createTranslator(getLanguage(context)));
		rebuildOutbox(transaction);
		renameDuplicateTopics(transaction);
		releaseQuarantinedPhotos(transaction);
	});
	return pages.length;
}

/** Erases the quarantined pages and photos. The caller confirms the owner first. */
export async function eraseQuarantine(context: ServiceContext): Promise<void> {
	const photoFileNames = await runTransaction(context, (transaction) => {
		transaction.removeMatchingRows('quarantinedPages', () => true);
		transaction.removeMatchingRows('quarantinedPhotos', () => true);
		return [...transaction.state.quarantinedPhotos.keys()];
	});
	await deletePhotos(context.adapters, photoFileNames);
}
