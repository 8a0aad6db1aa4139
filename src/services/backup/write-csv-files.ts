import type { Adapters } from '@/adapters/adapters';
import { formatCsvHeader, formatCsvRows } from '@/domain/backup/csv';
import type { CsvTable } from '@/domain/backup/csv-tables';
import { sanitizeFileStem } from '@/domain/backup/file-stem';
import { MAX_FILE_BYTE_LENGTH, MAX_ROW_COUNT } from '@/domain/import/limits';
import { createUniqueName } from '@/domain/unique-name';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

/** Even with the longest text in every cell, one batch stays below `MAX_FILE_BYTE_LENGTH`. */
const BATCH_CELL_COUNT = 1500;

/** The time and the note. */
const FIXED_COLUMN_COUNT = 2;

type RowCountListener = (rowCount: number) => void;

function getByteLength(text: string): number {
	return new TextEncoder().encode(text).length;
}

/** Writes as many of the entries as fit in `MAX_FILE_BYTE_LENGTH`, and returns their number. */
async function writeCsvFile(
	{ fileSystem }: Adapters,
	{ fields, entries }: CsvTable,
	fileUri: string,
	onRowsWritten?: RowCountListener,
): Promise<number> {
	const header = formatCsvHeader(fields);
	await fileSystem.writeFile(fileUri, header);

	const batchRowCount = Math.ceil(BATCH_CELL_COUNT / (fields.length + FIXED_COLUMN_COUNT));
	let byteLength = getByteLength(header);
	for (let startIndex = 0; startIndex < entries.length; startIndex += batchRowCount) {
		if (startIndex > 0) await yieldToEventLoop();
		const batch = entries.slice(startIndex, startIndex + batchRowCount);
		const text = formatCsvRows(fields, batch);
		byteLength += getByteLength(text);
		if (startIndex > 0 && byteLength > MAX_FILE_BYTE_LENGTH) return startIndex;
		await fileSystem.appendText(fileUri, text);
		onRowsWritten?.(batch.length);
	}
	return entries.length;
}

/**
 * Writes one file per table, and returns the files' URIs. A table that exceeds the importer's limits
 * continues in "<name> part 2" and so on.
 */
export async function writeCsvFiles(
	adapters: Adapters,
	tables: readonly CsvTable[],
	outputDirectoryUri: string,
	onRowsWritten?: RowCountListener,
): Promise<string[]> {
	const fileUriByStem = new Map<string, string>();

	function reserveFileUri(name: string): string {
		const fileStem = createUniqueName(sanitizeFileStem(name), [...fileUriByStem.keys()]);
		const fileUri = `${outputDirectoryUri}/${encodeURIComponent(fileStem)}.csv`;
		fileUriByStem.set(fileStem, fileUri);
		return fileUri;
	}

	for (const table of tables) {
		let rowCount = 0;
		for (
			let partNumber = 1;
			partNumber === 1 || rowCount < table.entries.length;
			partNumber += 1
		) {
			const fileUri = reserveFileUri(
				partNumber === 1 ? table.name : `${table.name} part ${partNumber}`,
			);
			const entries = table.entries.slice(rowCount, rowCount + MAX_ROW_COUNT);
			rowCount += await writeCsvFile(adapters, { ...table, entries }, fileUri, onRowsWritten);
		}
	}
	return [...fileUriByStem.values()];
}
