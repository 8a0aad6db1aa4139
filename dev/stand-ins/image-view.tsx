import { base64 } from '@scure/base';
import { type ComponentType, useEffect, useState } from 'react';

import type { FileSystem } from '@/adapters/file-system';
import type { ImageViewProps } from '@/adapters/images';

/** Returns a URL that `<img>` can load. That of an absent file makes it report an error. */
async function resolveImageUrl(fileSystem: FileSystem, uri: string): Promise<string> {
	if (!uri.startsWith('file:')) return uri;
	const bytes = await fileSystem.readBytes(uri).catch(() => new Uint8Array());
	return `data:image/jpeg;base64,${base64.encode(bytes)}`;
}

export function createImageView(fileSystem: FileSystem): ComponentType<ImageViewProps> {
	return function ImageView({ uri, contentFit, accessibilityLabel, onError }) {
		const [imageUrl, setImageUrl] = useState<string>();

		useEffect(() => {
			let isCurrent = true;
			void resolveImageUrl(fileSystem, uri).then((resolvedUrl) => {
				if (isCurrent) setImageUrl(resolvedUrl);
			});
			return () => {
				isCurrent = false;
			};
		}, [uri]);

		return (
			<img
				className="stand-in-image"
				style={{ objectFit: contentFit }}
				src={imageUrl}
				alt={accessibilityLabel}
				draggable={false}
				onError={onError}
			/>
		);
	};
}
