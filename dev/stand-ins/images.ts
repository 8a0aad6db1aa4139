import type { FileSystem } from '@/adapters/file-system';
import type { Images } from '@/adapters/images';

import type { AnswerStore } from './answers';
import { pickFile, readBlob, writeCacheFile } from './browser-files';
import { createImageView } from './image-view';
import { renderJpeg } from '../pictures/canvas';

export function createPreviewImages(fileSystem: FileSystem, answerStore: AnswerStore): Images {
	return {
		async pickImage() {
			if (answerStore.getState().photoPermission === 'denied')
				return { status: 'permission-denied' };
			const file = await pickFile(fileSystem, 'image/*');
			return file ? { status: 'picked', uri: file.uri } : { status: 'cancelled' };
		},
		async encodeJpeg(sourceUri, maxSideLength) {
			// createImageBitmap applies the EXIF orientation, and a canvas keeps no metadata.
			const bitmap = await createImageBitmap(await readBlob(fileSystem, sourceUri));
			const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
			const width = Math.max(1, Math.round(bitmap.width * scale));
			const height = Math.max(1, Math.round(bitmap.height * scale));
			const jpeg = renderJpeg(width, height, (context) =>
				context.drawImage(bitmap, 0, 0, width, height),
			);
			return writeCacheFile(fileSystem, 'image.jpg', jpeg);
		},
		clearCache: () => Promise.resolve(),
		ImageView: createImageView(fileSystem),
	};
}
