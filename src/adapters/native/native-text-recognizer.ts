import TextRecognition from '@react-native-ml-kit/text-recognition';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { TextRecognizer } from '@/adapters/text-recognizer';
import type { RecognizedLine } from '@/domain/recognized-line';

/** modules/vision-text implements `TextRecognizer` in Swift. */
async function recognizeWithVision(imageUri: string): Promise<RecognizedLine[]> {
	return requireNativeModule<TextRecognizer>('VisionText').recognizeText(imageUri);
}

async function recognizeWithMlKit(imageUri: string): Promise<RecognizedLine[]> {
	const { blocks } = await TextRecognition.recognize(imageUri);
	return blocks
		.flatMap((block) => block.lines)
		.flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
}

/** ML Kit is not linked on iOS, where its telemetry cannot be disabled. */
export function createNativeTextRecognizer(): TextRecognizer {
	return { recognizeText: Platform.OS === 'ios' ? recognizeWithVision : recognizeWithMlKit };
}
