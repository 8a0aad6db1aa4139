import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, PhotoCameraProps, QrScannerProps } from '@/adapters/camera';

function PhotoCamera({ ref, onReady, onError }: PhotoCameraProps): ReactElement {
	const cameraRef = useRef<CameraView>(null);

	useImperativeHandle(ref, () => ({
		async takePhoto() {
			if (!cameraRef.current) throw new Error('takePhoto requires a mounted PhotoCamera');
			const picture = await cameraRef.current.takePictureAsync();
			return picture.uri;
		},
	}));

	return (
		<CameraView
			ref={cameraRef}
			style={StyleSheet.absoluteFill}
			// The app is locked to portrait; without this, iOS saves a landscape photo sideways.
			responsiveOrientationWhenOrientationLocked
			onCameraReady={onReady}
			onMountError={onError}
		/>
	);
}

function QrScanner({ onScan, onError }: QrScannerProps): ReactElement {
	return (
		<CameraView
			style={StyleSheet.absoluteFill}
			barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
			// On Android, `data` is a display form that may omit part of the code's content.
			onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
			onMountError={onError}
		/>
	);
}

export function createNativeCamera(): Camera {
	return {
		async requestPermission() {
			// Android pauses the activity for any request, which counts as entering the background.
			if ((await ExpoCamera.getCameraPermissionsAsync()).granted) return 'granted';
			const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
			return granted ? 'granted' : 'denied';
		},
		PhotoCamera,
		QrScanner,
	};
}
