import type { Adapters } from '@/adapters/adapters';
import type { PickedDocument } from '@/adapters/document-picker';
import { assertFileSize, isZipFile, readSpreadsheet } from '@/domain/import/read-spreadsheet';
import type { Spreadsheet } from '@/domain/import/sheet';
import { deleteTemporaryPath } from '@/services/temporary-files';

import { assertWorkbookLimits } from './workbook-limits';

/** Parses a picked file, then deletes the picker's copy. Size limits are checked before parsing. */
export async function openSpreadsheet(
	adapters: Adapters,
	{ uri, name }: PickedDocument,
): Promise<Spreadsheet> {
	const { fileSystem } = adapters;
	try {
		assertFileSize((await fileSystem.getByteLength(uri)) ?? 0);
		const bytes = await fileSystem.readBytes(uri);
		if (isZipFile(bytes)) await assertWorkbookLimits(adapters, uri);
		return { fileName: name, sheets: await readSpreadsheet(bytes, name) };
	} finally {
		await deleteTemporaryPath(adapters, uri);
	}
}
