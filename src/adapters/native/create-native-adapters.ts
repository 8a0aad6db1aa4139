import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/adapters/adapters';
import { createFileErrorLog } from '@/adapters/file-error-log';

import { createNativeAppLifecycle } from './native-app-lifecycle';
import { createNativeCamera } from './native-camera';
import { createNativeClipboard } from './native-clipboard';
import { createNativeConfirm } from './native-confirm';
import { createNativeCryptography } from './native-cryptography';
import { NativeDateTimePicker } from './native-date-time-picker';
import { createNativeDocumentPicker } from './native-document-picker';
import { createNativeExternalStorage } from './native-external-storage';
import { createNativeFileSystem } from './native-file-system';
import { createNativeHaptics } from './native-haptics';
import { createNativeImages } from './native-images';
import { createNativeNetwork } from './native-network';
import { createNativeNotifications } from './native-notifications';
import { createNativePrinter } from './native-printer';
import { createNativeSecureStorage } from './native-secure-storage';
import { createNativeShareSheet } from './native-share-sheet';
import { createNativeSystem } from './native-system';
import { createNativeTextRecognizer } from './native-text-recognizer';
import { createNativeZipArchive } from './native-zip-archive';
import { createNativeNearbyTransport } from './nearby/native-nearby-transport';

/** Names the SQLite file. Changing it orphans every existing journal. */
const DATABASE_NAME = 'tare';

export function createNativeAdapters(): Adapters {
	const clock = { getTime: () => Date.now() };
	const fileSystem = createNativeFileSystem();
	const system = createNativeSystem();
	return {
		appLifecycle: createNativeAppLifecycle(),
		camera: createNativeCamera(),
		clipboard: createNativeClipboard(),
		clock,
		confirm: createNativeConfirm(),
		cryptography: createNativeCryptography(),
		DateTimePicker: NativeDateTimePicker,
		documentPicker: createNativeDocumentPicker(),
		errorLog: createFileErrorLog({ clock, fileSystem, system }),
		externalStorage: createNativeExternalStorage(),
		fileSystem,
		haptics: createNativeHaptics(),
		images: createNativeImages(),
		keyValueStorage: createAsyncStorage(DATABASE_NAME),
		nearbyTransport: createNativeNearbyTransport(),
		network: createNativeNetwork(),
		notifications: createNativeNotifications(),
		printer: createNativePrinter(),
		secureStorage: createNativeSecureStorage(),
		shareSheet: createNativeShareSheet(),
		system,
		textRecognizer: createNativeTextRecognizer(),
		zipArchive: createNativeZipArchive(),
	};
}
