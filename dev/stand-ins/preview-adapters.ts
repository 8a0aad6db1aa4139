import './stand-ins.css';

import type { Adapters } from '@/adapters/adapters';
import { createFileErrorLog } from '@/adapters/file-error-log';

import type { AnswerStore } from './answers';
import { downloadFile } from './browser-files';
import { createPreviewCamera } from './camera';
import { createPreviewCryptography } from './cryptography';
import type { DeviceDatabases } from './databases';
import { PreviewDateTimePicker } from './date-time-picker';
import { createPreviewDocumentPicker } from './document-picker';
import { createPreviewExternalStorage } from './external-storage';
import { createPreviewFileSystem } from './file-system';
import { createPreviewImages } from './images';
import { createPreviewKeyValueStorage } from './key-value-storage';
import { createPreviewNearbyTransport } from './nearby/preview-nearby-transport';
import { createPreviewNetwork } from './network';
import { createPreviewNotifications, type PreviewNotifications } from './notifications';
import { createPreviewPrinter } from './printer';
import { createPreviewSecureStorage } from './secure-storage';
import { createPreviewSystem } from './system';
import { createPreviewTextRecognizer } from './text-recognizer';
import { createPreviewZipArchive } from './zip-archive';

export interface PreviewAdapters extends Adapters {
	readonly notifications: PreviewNotifications;
}

export function createPreviewAdapters(
	deviceName: string,
	databases: DeviceDatabases,
	answerStore: AnswerStore,
): PreviewAdapters {
	const getAnswers = answerStore.getState;
	const clock = { getTime: () => Date.now() + getAnswers().clockOffsetMs };
	const system = createPreviewSystem(answerStore);
	const fileSystem = createPreviewFileSystem(databases.files, answerStore);

	return {
		appLifecycle: {
			isForeground: () => getAnswers().isForeground,
			// On a phone, a change of locale ends with the user's return from the system settings.
			subscribeToForeground: (listener) =>
				answerStore.subscribe(({ isForeground, locale }, previousAnswers) => {
					if (
						isForeground !== previousAnswers.isForeground ||
						locale !== previousAnswers.locale
					)
						listener(isForeground);
				}),
		},
		camera: createPreviewCamera(fileSystem, answerStore),
		clipboard: {
			readText: () => Promise.resolve(getAnswers().clipboardText),
			writeText(clipboardText) {
				answerStore.setState({ clipboardText });
				return Promise.resolve();
			},
		},
		clock,
		confirm: {
			authenticateOwner: () => Promise.resolve(getAnswers().confirmResult),
			hasScreenLock: () => Promise.resolve(getAnswers().confirmResult !== 'no-screen-lock'),
		},
		cryptography: createPreviewCryptography(),
		DateTimePicker: PreviewDateTimePicker,
		documentPicker: createPreviewDocumentPicker(fileSystem, answerStore),
		errorLog: createFileErrorLog({ clock, fileSystem, system }),
		externalStorage: createPreviewExternalStorage(fileSystem, answerStore),
		fileSystem,
		haptics: { playEffect: () => undefined },
		images: createPreviewImages(fileSystem, answerStore),
		keyValueStorage: createPreviewKeyValueStorage(databases.values, answerStore),
		nearbyTransport: createPreviewNearbyTransport({
			deviceName,
			getDiscoveryMode: () => getAnswers().discoveryMode,
		}),
		network: createPreviewNetwork(deviceName, answerStore),
		notifications: createPreviewNotifications(deviceName, answerStore),
		printer: createPreviewPrinter(fileSystem),
		secureStorage: createPreviewSecureStorage(databases.secrets),
		shareSheet: { shareFile: (fileUri) => downloadFile(fileSystem, fileUri) },
		system,
		textRecognizer: createPreviewTextRecognizer(fileSystem),
		zipArchive: createPreviewZipArchive(fileSystem),
	};
}
