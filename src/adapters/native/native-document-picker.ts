import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedDocument } from '@/adapters/document-picker';

import { hasErrorCode } from './has-error-code';
import { createParentDirectory } from './native-file-system';

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function moveToCacheDirectory(fileUri: string): Promise<string> {
	const targetFile = new File(Paths.cache, 'DocumentPicker', randomUUID());
	createParentDirectory(targetFile);
	await new File(fileUri).move(targetFile);
	return targetFile.uri;
}

async function pickDocument(): Promise<PickedDocument | undefined> {
	// iOS already hands over a copy in tmp/. The library would copy it again and leave it there.
	const hasSystemCopy = Platform.OS === 'ios';
	// Android's document providers disagree on the MIME type of a CSV file.
	const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !hasSystemCopy });
	const asset = result.assets?.[0];
	if (!asset) return undefined;

	const uri = hasSystemCopy ? await moveToCacheDirectory(asset.uri) : asset.uri;
	return { uri, name: asset.name };
}

async function pickDirectory(): Promise<Directory | undefined> {
	try {
		return await Directory.pickDirectoryAsync();
	} catch (error) {
		if (hasErrorCode(error, CANCELLATION_CODES)) return undefined;
		throw error;
	}
}

/** iOS has no error code for a name conflict, and Android cannot address a child by its name. */
async function copyIfAbsent(file: File, directory: Directory): Promise<'copied' | 'conflict'> {
	if (Platform.OS === 'ios' && new File(directory, file.name).exists) return 'conflict';
	try {
		await file.copy(directory);
		return 'copied';
	} catch (error) {
		if (hasErrorCode(error, ['ERR_DESTINATION_ALREADY_EXISTS'])) return 'conflict';
		throw error;
	}
}

/** A copy into an Android `content://` directory takes the source's name, hence the renaming. */
async function copyWithUniqueName(file: File, directory: Directory): Promise<void> {
	const { base: originalName, name: stem, ext: extension } = Paths.parse(file);
	try {
		let copyNumber = 1;
		while ((await copyIfAbsent(file, directory)) === 'conflict') {
			copyNumber += 1;
			file.rename(`${stem} (${copyNumber})${extension}`);
		}
	} finally {
		if (file.name !== originalName) file.rename(originalName);
	}
}

export function createNativeDocumentPicker(): DocumentPicker {
	return {
		pickDocument,
		async saveDocument(fileUri) {
			const directory = await pickDirectory();
			if (!directory) return 'cancelled';
			await copyWithUniqueName(new File(fileUri), directory);
			return 'saved';
		},
	};
}
