import { createCodedError } from '@test/native/create-coded-error';

// expo-print runs its own JavaScript over this module, which it reads on import.
const printModule = { print: jest.fn(), printToFileAsync: jest.fn() };
globalThis.expo.modules.ExpoPrint = printModule;
const printer = jest.requireActual('./native-printer').createNativePrinter();

const JOB = { html: '<p>Report</p>', width: 595, height: 842, margin: 40 };
const EXPECTED_OPTIONS = {
	html: '<p>Report</p>',
	width: 595,
	height: 842,
	margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

test('prints with the page size and margins', async () => {
	await printer.openPrintDialog(JOB);

	expect(printModule.print).toHaveBeenLastCalledWith(EXPECTED_OPTIONS);
});

test('resolves when the user closes the dialog', async () => {
	printModule.print.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

	await expect(printer.openPrintDialog(JOB)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
	printModule.print.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

	await expect(printer.openPrintDialog(JOB)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('creates a PDF with the page size and margins', async () => {
	printModule.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

	expect(await printer.createPdf(JOB)).toBe('file:///cache/Print/1.pdf');
	expect(printModule.printToFileAsync).toHaveBeenLastCalledWith(EXPECTED_OPTIONS);
});
