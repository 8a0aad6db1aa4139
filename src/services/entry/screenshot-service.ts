import type { Adapters } from '@/adapters/adapters';
import type { NoteOptions } from '@/domain/parser/parse-result';
import { parseScreenshot } from '@/domain/parser/parse-screenshot';
import { createTemporaryUri, deleteTemporaryPath } from '@/services/temporary-files';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

export type ScreenshotReading =
	| { readonly status: 'nothing-found' | 'unreadable' }
	| {
			readonly status: 'read';
			readonly values: FieldValues;
			/** A temporary copy of the image, which the caller attaches or deletes. */
			readonly imageUri: string;
	  };

/**
 * Reads the values of `fields` from an image, on the device, and deletes the file at `pickedUri`.
 * The image's other text is not returned.
 */
export async function readScreenshot(
	adapters: Adapters,
	pickedUri: string,
	fields: readonly FieldDef[],
	options: NoteOptions,
): Promise<ScreenshotReading> {
	const { fileSystem, textRecognizer } = adapters;
	try {
		const lines = await textRecognizer.recognizeText(pickedUri).catch(() => undefined);
		if (!lines) return { status: 'unreadable' };

		const { values } = parseScreenshot(lines, fields, options);
		if (Object.keys(values).length === 0) return { status: 'nothing-found' };

		// Unlike the picker's directory, this one is emptied after the app is killed.
		const imageUri = createTemporaryUri(adapters);
		await fileSystem.copyFile(pickedUri, imageUri);
		return { status: 'read', values, imageUri };
	} finally {
		await deleteTemporaryPath(adapters, pickedUri);
	}
}
