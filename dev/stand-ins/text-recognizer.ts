import type { Line } from 'tesseract.js';

import type { FileSystem } from '@/adapters/file-system';
import type { TextRecognizer } from '@/adapters/text-recognizer';
import type { RecognizedLine } from '@/domain/recognized-line';

import { readBlob } from './browser-files';

function convertLine({ text, bbox }: Line): RecognizedLine {
	return {
		text: text.trim(),
		frame: { left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
	};
}

export function createPreviewTextRecognizer(fileSystem: FileSystem): TextRecognizer {
	return {
		async recognizeText(imageUri) {
			const image = await readBlob(fileSystem, imageUri);
			// Rejects an unreadable image, for which tesseract.js would throw an uncaught error.
			await createImageBitmap(image);

			const { createWorker, OEM } = await import('tesseract.js');
			// dev/tesseract-routes.js serves these paths.
			const worker = await createWorker('eng', OEM.LSTM_ONLY, {
				workerPath: '/tesseract/worker.js',
				corePath: '/tesseract/core.js',
				langPath: '/tesseract',
				cacheMethod: 'none',
			});
			try {
				const { data } = await worker.recognize(image, {}, { blocks: true });
				const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
				return paragraphs.flatMap((paragraph) => paragraph.lines).map(convertLine);
			} finally {
				await worker.terminate();
			}
		},
	};
}
