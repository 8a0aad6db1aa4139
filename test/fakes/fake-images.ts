import { createElement } from 'react';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);

/** Set `pickStatus` to 'picked', 'cancelled' or 'permission-denied'. */
export function createFakeImages(fileSystem) {
	const images = {
		pickStatus: 'picked',
		async pickImage() {
			const status = images.pickStatus;
			return status === 'picked'
				? { status, uri: fileSystem.addCachedFile('image with metadata') }
				: { status };
		},
		async encodeJpeg(sourceUri) {
			await fileSystem.readBytes(sourceUri);
			return fileSystem.addCachedFile(JPEG_BYTES);
		},
		clearCache: jest.fn(async () => undefined),
		ImageView: ({ uri, accessibilityLabel, onError }) =>
			createElement('Image', {
				source: { uri },
				accessible: true,
				accessibilityLabel,
				onError,
			}),
	};
	return images;
}
