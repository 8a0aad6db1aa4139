import type { ComponentType } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Confirm } from './confirm';
import type { Cryptography } from './cryptography';
import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentPicker } from './document-picker';
import type { ErrorLog } from './error-log';
import type { ExternalStorage } from './external-storage';
import type { FileSystem } from './file-system';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { KeyValueStorage } from './key-value-storage';
import type { NearbyTransport } from './nearby-transport';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { SecureStorage } from './secure-storage';
import type { ShareSheet } from './share-sheet';
import type { System } from './system';
import type { TextRecognizer } from './text-recognizer';
import type { ZipArchive } from './zip-archive';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Adapters {
	readonly appLifecycle: AppLifecycle;
	readonly camera: Camera;
	readonly clipboard: Clipboard;
	readonly clock: Clock;
	readonly confirm: Confirm;
	readonly cryptography: Cryptography;
	/** A compact control that shows a date or a time and opens the system's picker. */
	readonly DateTimePicker: ComponentType<DateTimePickerProps>;
	readonly documentPicker: DocumentPicker;
	readonly errorLog: ErrorLog;
	readonly externalStorage: ExternalStorage;
	readonly fileSystem: FileSystem;
	readonly haptics: Haptics;
	readonly images: Images;
	readonly keyValueStorage: KeyValueStorage;
	readonly nearbyTransport: NearbyTransport;
	readonly network: Network;
	readonly notifications: Notifications;
	readonly printer: Printer;
	readonly secureStorage: SecureStorage;
	readonly shareSheet: ShareSheet;
	readonly system: System;
	readonly textRecognizer: TextRecognizer;
	readonly zipArchive: ZipArchive;
}
