import type { FileSystem } from '@/adapters/file-system';
import type { Printer, PrintJob } from '@/adapters/printer';

import { downloadFile, writeCacheFile } from './browser-files';

/** The preview's server renders the PDF. Printing downloads it. */
export function createPreviewPrinter(fileSystem: FileSystem): Printer {
	async function createPdf({ html }: PrintJob): Promise<string> {
		const response = await fetch('/pdf', { method: 'PUT', body: html });
		if (!response.ok) throw new Error(`PUT /pdf failed: ${await response.text()}`);
		return writeCacheFile(
			fileSystem,
			'print.pdf',
			new Uint8Array(await response.arrayBuffer()),
		);
	}

	return {
		repeatsTableHeaders: true,
		createPdf,
		async openPrintDialog(job) {
			const fileUri = await createPdf(job);
			await downloadFile(fileSystem, fileUri);
			await fileSystem.deletePath(fileUri);
		},
	};
}
