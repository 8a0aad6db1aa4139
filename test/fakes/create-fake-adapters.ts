import { createElement } from 'react';

import { createFileErrorLog } from '@/adapters/file-error-log';

import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeCamera } from './fake-camera';
import { createFakeClock } from './fake-clock';
import { createFakeConfirm } from './fake-confirm';
import { createFakeCryptography } from './fake-cryptography';
import { createFakeDocumentPicker } from './fake-document-picker';
import { createFakeExternalStorage } from './fake-external-storage';
import { createFakeFileSystem } from './fake-file-system';
import { createFakeImages } from './fake-images';
import { createFakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeNearbyNetwork } from './fake-nearby-network';
import { createFakeNetwork } from './fake-network';
import { createFakeNotifications } from './fake-notifications';
import { createFakePrinter } from './fake-printer';
import { createFakeSecureStorage } from './fake-secure-storage';
import { createFakeSystem } from './fake-system';
import { createFakeZipArchive } from './fake-zip-archive';

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDateTimePicker({ accessibilityLabel, valueLabel, onChange }) {
	return createElement('Text', { accessibilityLabel, onChange }, valueLabel);
}

/** Returns the adapters of one phone. Phones that share `nearbyNetwork` can find each other. */
export function createFakeAdapters({
	nearbyNetwork = createFakeNearbyNetwork(),
	clock = createFakeClock(),
	...overrides
} = {}) {
	const system = createFakeSystem();
	const fileSystem = createFakeFileSystem();
	const nearbyTransport = nearbyNetwork.createTransport();
	return {
		appLifecycle: createFakeAppLifecycle(),
		camera: createFakeCamera(fileSystem),
		clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => undefined) },
		clock,
		confirm: createFakeConfirm(),
		cryptography: createFakeCryptography(),
		DateTimePicker: FakeDateTimePicker,
		documentPicker: createFakeDocumentPicker(fileSystem),
		// Its own file system keeps the log out of assertions on the journal's files.
		errorLog: createFileErrorLog({ clock, fileSystem: createFakeFileSystem(), system }),
		externalStorage: createFakeExternalStorage(fileSystem),
		fileSystem,
		haptics: { playEffect: jest.fn() },
		images: createFakeImages(fileSystem),
		keyValueStorage: createFakeKeyValueStorage(),
		nearbyTransport,
		network: createFakeNetwork(nearbyTransport.host),
		notifications: createFakeNotifications(),
		printer: createFakePrinter(fileSystem),
		secureStorage: createFakeSecureStorage(),
		shareSheet: { shareFile: jest.fn(async () => undefined) },
		system,
		textRecognizer: { recognizeText: jest.fn(async () => []) },
		zipArchive: createFakeZipArchive(fileSystem),
		...overrides,
	};
}
