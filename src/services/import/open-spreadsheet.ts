import { sum } from 'd3-array';

import type { Adapters } from '@/adapters/adapters';
import type { PickedDocument } from '@/adapters/document-picker';
import { MAX_UNZIPPED_BYTE_LENGTH } from '@/domain/import/limits';
import { assertFileSize, isZipFile, readSpreadsheet } from '@/domain/import/read-spreadsheet';
import type { Spreadsheet } from '@/domain/import/sheet';
import { assertWithinLimit, SpreadsheetError } from '@/domain/import/spreadsheet-error';
import { deleteTemporaryPath } from '@/services/temporary-files';

async function assertUnzippedSize({ zipArchive }: Adapters, fileUri: string): Promise<void> {
	const items = await zipArchive.listItems(fileUri).catch((error: unknown) => {
		throw new SpreadsheetError('damaged', `fileUri is not a valid ZIP file: ${String(error)}`);
	});
	const byteLength = sum(items, (item) => item.uncompressedByteLength);
	assertWithinLimit('unzipped-too-large', 'byteLength', byteLength, MAX_UNZIPPED_BYTE_LENGTH);
}

/** Parses a picked file, then deletes the picker's copy. Size limits are checked before parsing. */
export async function openSpreadsheet(
	adapters: Adapters,
	{ uri, name }: PickedDocument,
): Promise<Spreadsheet> {
	const { fileSystem } = adapters;
	try {
		assertFileSize((await fileSystem.getByteLength(uri)) ?? 0);
		const bytes = await fileSystem.readBytes(uri);
		if (isZipFile(bytes)) await assertUnzippedSize(adapters, uri);
		return { fileName: name, sheets: await readSpreadsheet(bytes) };
	} finally {
		await deleteTemporaryPath(adapters, uri);
	}
}
