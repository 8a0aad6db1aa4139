import type { RecognizedLine } from '@/domain/recognized-line';

/** Recognises text on the device. */
export interface TextRecognizer {
	/** Rejects if `imageUri` is not a readable image. */
	recognizeText(imageUri: string): Promise<RecognizedLine[]>;
}
