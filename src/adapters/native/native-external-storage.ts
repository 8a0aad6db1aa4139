import { errorCodes, pickDirectory } from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { ExternalStorage } from '@/adapters/external-storage';

import { hasErrorCode } from './has-error-code';

/**
 * Implemented in modules/external-storage. expo-file-system cannot resolve a bookmark on iOS, and
 * takes a name from its URI, which an Android cloud drive makes opaque.
 */
interface ExternalStorageModule extends Omit<
	ExternalStorage,
	'pickDirectory' | 'releaseDirectories'
> {
	getDirectoryName(reference: string): Promise<string>;
	/** Android only: a bookmark holds no grant that outlives it. */
	releaseDirectories(retainedReference: string | null): Promise<void>;
}

async function pickReference(): Promise<string | undefined> {
	try {
		const result = await pickDirectory({ requestLongTermAccess: true });
		if (result.bookmarkStatus === 'error')
			throw new Error(`pickDirectory granted no lasting access: ${result.bookmarkError}`);
		return Platform.OS === 'ios' ? result.bookmark : result.uri;
	} catch (error) {
		if (hasErrorCode(error, [errorCodes.OPERATION_CANCELED])) return undefined;
		throw error;
	}
}

export function createNativeExternalStorage(): ExternalStorage {
	const storage = requireNativeModule<ExternalStorageModule>('ExternalStorage');
	return {
		async pickDirectory() {
			const reference = await pickReference();
			if (reference === undefined) return undefined;
			return { reference, name: await storage.getDirectoryName(reference) };
		},
		async releaseDirectories(retainedReference) {
			if (Platform.OS === 'android')
				await storage.releaseDirectories(retainedReference ?? null);
		},
		listNames: (reference) => storage.listNames(reference),
		exportArchive: (...parameters) => storage.exportArchive(...parameters),
		importFile: (...parameters) => storage.importFile(...parameters),
		deleteFile: (...parameters) => storage.deleteFile(...parameters),
	};
}
