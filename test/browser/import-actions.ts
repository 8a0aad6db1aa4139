import path from 'node:path';

import { pressButton } from './page-controls';
import type { Phone } from './phone';

type PickedFile = Parameters<Phone['pickFile']>[0];

export function getImportFixturePath(fileName: string): string {
	return path.join(__dirname, '../fixtures/import', fileName);
}

export function buildCsvFile(name: string, lines: readonly string[]): PickedFile {
	return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Picks `file` on the Import screen, and waits until it has been read. */
export async function chooseFile(phone: Phone, file: PickedFile): Promise<void> {
	await phone.pickFile(file, () => pressButton(phone.page, 'Choose a file'));
	await phone.page.getByRole('heading', { name: 'Choose a topic' }).waitFor();
}
