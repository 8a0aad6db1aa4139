import { groupIntoTables } from '@/domain/backup/csv-tables';
import type { Entry } from '@/domain/entry';
import type { ServiceContext } from '@/services/service-context';

import { type ExportMethod, type ExportResult, saveExport } from './save-export';
import { writeCsvFiles } from './write-csv-files';

/** Exports `entries` in their given order: as one CSV file or, if they need several, a ZIP file. */
export async function exportCsv(
	{ adapters, journal }: ServiceContext,
	entries: readonly Entry[],
	method: ExportMethod = 'save',
): Promise<ExportResult> {
	const tables = groupIntoTables(entries, journal.store.getState().topics);
	return saveExport(adapters, method, async ({ contentDirectoryUri, archiveContent }) => {
		const [firstUri, ...otherUris] = await writeCsvFiles(adapters, tables, contentDirectoryUri);
		if (!firstUri) throw new RangeError('entries must not be empty');
		return otherUris.length === 0 ? firstUri : archiveContent('tare-entries');
	});
}
