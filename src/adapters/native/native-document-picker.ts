import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedDocument } from '@/adapters/document-picker';

import { hasErrorCode } from './has-error-code';
import { getMimeType } from './mime-type';
import { createParentDirectory } from './native-file-system';

async function pickDocument(): Promise<PickedDocument | undefined> {
	const result = await getDocumentAsync({
		// Android's document providers disagree on the MIME type of a CSV file.
		type: '*/*',
		// The library would copy on the main thread.
		copyToCacheDirectory: false,
	});
	const asset = result.assets?.[0];
	if (!asset) return undefined;

	const pickedFile = new File(asset.uri);
	const cachedFile = new File(Paths.cache, 'DocumentPicker', randomUUID());
	createParentDirectory(cachedFile);
	// iOS hands over its own copy in tmp/, and Android the user's original.
	await (Platform.OS === 'ios' ? pickedFile.move(cachedFile) : pickedFile.copy(cachedFile));
	return { uri: cachedFile.uri, name: asset.name };
}

async function saveDocument(fileUri: string): Promise<'saved' | 'cancelled'> {
	try {
		const [{ error: errorMessage }] = await saveDocuments({
			sourceUris: [fileUri],
			fileName: new File(fileUri).name,
			mimeType: getMimeType(fileUri),
			copy: true,
		});
		// Android resolves with a message if the target has no output stream.
		if (errorMessage) throw new Error(`saveDocuments failed: ${errorMessage}`);
		return 'saved';
	} catch (error) {
		if (hasErrorCode(error, [errorCodes.OPERATION_CANCELED])) return 'cancelled';
		throw error;
	}
}

export function createNativeDocumentPicker(): DocumentPicker {
	return { pickDocument, saveDocument };
}
