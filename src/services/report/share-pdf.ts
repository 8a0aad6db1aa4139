import type { Adapters } from '@/adapters/adapters';
import type { PrintJob } from '@/adapters/printer';
import { sanitizeFileStem } from '@/domain/backup/file-stem';
import { saveExport } from '@/services/backup/save-export';
import { deleteTemporaryPath } from '@/services/temporary-files';

/** Offers `job` to other apps, as a PDF file named after `title`. */
export async function sharePdf(adapters: Adapters, job: PrintJob, title: string): Promise<void> {
	await saveExport(adapters, 'share', async ({ contentDirectoryUri }) => {
		const fileUri = `${contentDirectoryUri}/${encodeURIComponent(sanitizeFileStem(title))}.pdf`;
		const renderedUri = await adapters.printer.createPdf(job);
		try {
			await adapters.fileSystem.copyFile(renderedUri, fileUri);
		} finally {
			await deleteTemporaryPath(adapters, renderedUri);
		}
		return fileUri;
	});
}
