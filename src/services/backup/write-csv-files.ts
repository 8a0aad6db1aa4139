import type { Adapters } from '@/adapters/adapters';
import { formatCsvHeader, formatCsvRows } from '@/domain/backup/csv';
import type { CsvTable } from '@/domain/backup/csv-tables';
import { sanitizeFileStem } from '@/domain/backup/file-stem';
import { createUniqueName } from '@/domain/unique-name';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

const BATCH_ROW_COUNT = 250;

/** Writes one file per table, yielding between batches of rows, and returns the files' URIs. */
export async function writeCsvFiles(
	{ fileSystem }: Adapters,
	tables: readonly CsvTable[],
	outputDirectoryUri: string,
	onRowsWritten?: (rowCount: number) => void,
): Promise<string[]> {
	const fileStems: string[] = [];
	const fileUris: string[] = [];
	for (const { name, fields, entries } of tables) {
		const fileStem = createUniqueName(sanitizeFileStem(name), fileStems);
		const fileUri = `${outputDirectoryUri}/${encodeURIComponent(fileStem)}.csv`;
		fileStems.push(fileStem);
		fileUris.push(fileUri);

		await fileSystem.writeFile(fileUri, formatCsvHeader(fields));
		for (let start = 0; start < entries.length; start += BATCH_ROW_COUNT) {
			if (start > 0) await yieldToEventLoop();
			const batch = entries.slice(start, start + BATCH_ROW_COUNT);
			await fileSystem.appendText(fileUri, formatCsvRows(fields, batch));
			onRowsWritten?.(batch.length);
		}
	}
	return fileUris;
}
