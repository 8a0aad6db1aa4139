import type { ComponentType, Ref } from 'react';

export interface PhotoCameraHandle {
	/** Resolves to a file in the cache directory, which the caller deletes. */
	takePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
	readonly ref: Ref<PhotoCameraHandle>;
	readonly onReady: () => void;
	readonly onError: () => void;
}

export interface QrScannerProps {
	/** Called repeatedly while a code is in view. */
	readonly onScan: (text: string) => void;
	readonly onError: () => void;
}

/** Both views fill their parent. */
export interface Camera {
	requestPermission(): Promise<'granted' | 'denied'>;
	readonly PhotoCamera: ComponentType<PhotoCameraProps>;
	readonly QrScanner: ComponentType<QrScannerProps>;
}
