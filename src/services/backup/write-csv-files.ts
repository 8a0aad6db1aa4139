import type { Adapters } from '@/adapters/adapters';
import { formatCsvHeader, formatCsvRow } from '@/domain/backup/csv';
import type { CsvTable } from '@/domain/backup/csv-tables';
import { sanitizeFileStem } from '@/domain/backup/file-stem';
import { MAX_FILE_BYTE_LENGTH, MAX_ROW_COUNT } from '@/domain/import/limits';
import { TimeSlicer } from '@/domain/time-slicer';
import { createUniqueName } from '@/domain/unique-name';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_FILE_LENGTH = MAX_FILE_BYTE_LENGTH / 3;

type RowCountListener = (rowCount: number) => void;

/** Writes as many of the entries as fit in `MAX_FILE_LENGTH`, and returns their number. */
async function writeCsvFile(
	{ fileSystem }: Adapters,
	{ fields, entries }: CsvTable,
	fileUri: string,
	onRowsWritten?: RowCountListener,
): Promise<number> {
	const header = formatCsvHeader(fields);
	const lines: string[] = [];
	let fileLength = header.length;
	await new TimeSlicer().visitItems(entries, (entry) => {
		if (fileLength > MAX_FILE_LENGTH) return;
		const line = formatCsvRow(fields, entry);
		fileLength += line.length;
		if (fileLength <= MAX_FILE_LENGTH) lines.push(line);
	});
	await fileSystem.writeFile(fileUri, header + lines.join(''));
	onRowsWritten?.(lines.length);
	return lines.length;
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
		let partNumber = 1;
		do {
			const fileUri = reserveFileUri(
				partNumber === 1 ? table.name : `${table.name} part ${partNumber}`,
			);
			const entries = table.entries.slice(rowCount, rowCount + MAX_ROW_COUNT);
			rowCount += await writeCsvFile(adapters, { ...table, entries }, fileUri, onRowsWritten);
			partNumber += 1;
		} while (rowCount < table.entries.length);
	}
	return [...fileUriByStem.values()];
}
