/** Its PDF files contain the job's HTML. */
export function createFakePrinter(fileSystem) {
	return {
		repeatsTableHeaders: true,
		openPrintDialog: jest.fn(async () => undefined),
		createPdf: jest.fn(async ({ html }) => {
			const fileUri = `${fileSystem.cacheDirectoryUri}/Print/output.pdf`;
			await fileSystem.writeFile(fileUri, html);
			return fileUri;
		}),
	};
}
