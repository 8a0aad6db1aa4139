import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Images, ImageViewProps, PickImageResult } from '@/adapters/images';

import { hasErrorCode } from './has-error-code';

const JPEG_QUALITY = 0.8;

/** The system picker runs in its own process, so no permission is requested first. */
async function pickImage(): Promise<PickImageResult> {
	try {
		// Quality 1 copies the file without recompression, which keeps a screenshot's text sharp.
		const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
		const asset = result.assets?.[0];
		return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
	} catch (error) {
		if (!hasErrorCode(error, ['ERR_USER_REJECTED_PERMISSIONS'])) throw error;
		return { status: 'permission-denied' };
	}
}

/** Both platforms apply the EXIF orientation when they decode, and encode only the pixels. */
async function encodeJpeg(sourceUri: string, maxSideLength: number): Promise<string> {
	const context = ImageManipulator.manipulate(sourceUri);
	let image: ImageRef | undefined;
	let resizedImage: ImageRef | undefined;
	try {
		image = await context.renderAsync();
		const longSide = image.width >= image.height ? 'width' : 'height';
		if (image[longSide] > maxSideLength) {
			resizedImage = await context.resize({ [longSide]: maxSideLength }).renderAsync();
		}
		const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
		const { uri } = await (resizedImage ?? image).saveAsync(saveOptions);
		return uri;
	} finally {
		// A decoded photo holds tens of megabytes of native memory until it is released.
		resizedImage?.release();
		image?.release();
		context.release();
	}
}

function ImageView({ uri, contentFit, accessibilityLabel, onError }: ImageViewProps): ReactElement {
	return (
		<Image
			source={{ uri }}
			recyclingKey={uri}
			style={StyleSheet.absoluteFill}
			contentFit={contentFit}
			cachePolicy="memory"
			accessible
			accessibilityLabel={accessibilityLabel}
			onError={onError}
		/>
	);
}

export function createNativeImages(): Images {
	return {
		pickImage,
		encodeJpeg,
		async clearCache() {
			await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
		},
		ImageView,
	};
}
