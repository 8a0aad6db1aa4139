import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer, PrintJob } from '@/adapters/printer';

import { hasErrorCode } from './has-error-code';

/** iOS rejects with this when the user closes the dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

function convertJob({ margin, ...options }: PrintJob): FilePrintOptions {
	return { ...options, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

export function createNativePrinter(): Printer {
	return {
		// Android prints with Chromium, and iOS with WebKit.
		repeatsTableHeaders: Platform.OS === 'android',
		async openPrintDialog(job) {
			try {
				await printAsync(convertJob(job));
			} catch (error) {
				if (!hasErrorCode(error, [CANCELLATION_CODE])) throw error;
			}
		},
		createPdf: async (job) => (await printToFileAsync(convertJob(job))).uri,
	};
}
