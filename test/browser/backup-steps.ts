import type { Phone } from './phone';

/** Exports a backup from Settings, and resolves to the path of the saved file. */
export async function exportBackupFile(phone: Phone): Promise<string> {
	const download = await phone.receiveFile(() =>
		phone.page.getByRole('button', { name: 'Export backup' }).click(),
	);
	return download.path();
}

export function pickBackupFile(
	phone: Phone,
	file: Parameters<Phone['pickFile']>[0],
): Promise<void> {
	return phone.pickFile(file, () =>
		phone.page.getByRole('button', { name: 'Choose a backup' }).click(),
	);
}
