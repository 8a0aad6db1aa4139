import { createElement, useEffect, useImperativeHandle } from 'react';

/** Scan a code with `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`. */
export function createFakeCamera(fileSystem) {
	function PhotoCamera({ ref, onReady }) {
		useImperativeHandle(ref, () => ({
			takePhoto: async () => fileSystem.addCachedFile('photo with metadata'),
		}));
		useEffect(() => {
			onReady();
		}, [onReady]);
		return createElement('View', { testID: 'photo-camera' });
	}

	const camera = {
		permission: 'granted',
		requestPermission: async () => camera.permission,
		PhotoCamera,
		QrScanner: (props) => createElement('View', { testID: 'qr-scanner', ...props }),
	};
	return camera;
}
