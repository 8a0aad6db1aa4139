import { sum } from 'd3-array';

import type { Adapters } from '@/adapters/adapters';
import { assertWorksheetLimits } from '@/domain/import/file/worksheet-limits';
import { MAX_UNZIPPED_BYTE_LENGTH } from '@/domain/import/limits';
import { assertWithinLimit, SpreadsheetError } from '@/domain/import/spreadsheet-error';
import { createTemporaryUri, deleteTemporaryPath } from '@/services/temporary-files';

const WORKBOOK_PATH = 'xl/workbook.xml';
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/\w+\.xml$/;
const HIDDEN_SHEET_PATTERN = /state="(?:hidden|veryHidden)"/;

function throwDamagedError(cause: unknown): never {
	throw new SpreadsheetError('damaged', `fileUri is not a valid ZIP file: ${String(cause)}`);
}

async function scanWorksheets(
	adapters: Adapters,
	fileUri: string,
	worksheetPaths: readonly string[],
): Promise<void> {
	const { fileSystem, zipArchive } = adapters;
	const directoryUri = createTemporaryUri(adapters);
	try {
		await zipArchive
			.extractItems(fileUri, [WORKBOOK_PATH, ...worksheetPaths], directoryUri)
			.catch(throwDamagedError);
		// A hidden sheet may exceed the limits, and only the parsed workbook tells which one it is.
		const workbookXml = await fileSystem.readText(`${directoryUri}/${WORKBOOK_PATH}`);
		if (HIDDEN_SHEET_PATTERN.test(workbookXml)) return;
		for (const path of worksheetPaths) {
			assertWorksheetLimits(await fileSystem.readText(`${directoryUri}/${path}`));
		}
	} finally {
		await deleteTemporaryPath(adapters, directoryUri);
	}
}

/**
 * Rejects an oversized XLSX file after a native extraction, before xlsx parses it. xlsx's own
 * `sheetRows` option still inflates and splits the whole sheet in JavaScript, and does not report
 * the rows that it drops from a sheet without a `<dimension>` element.
 */
export async function assertWorkbookLimits(adapters: Adapters, fileUri: string): Promise<void> {
	const items = await adapters.zipArchive.listItems(fileUri).catch(throwDamagedError);
	const byteLength = sum(items, (item) => item.uncompressedByteLength);
	assertWithinLimit('unzipped-too-large', 'byteLength', byteLength, MAX_UNZIPPED_BYTE_LENGTH);

	const worksheetPaths = items
		.map(({ path }) => path)
		.filter((path) => WORKSHEET_PATH_PATTERN.test(path));
	if (worksheetPaths.length > 0) await scanWorksheets(adapters, fileUri, worksheetPaths);
}
