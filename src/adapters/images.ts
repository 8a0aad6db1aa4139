import type { ComponentType } from 'react';

export type PickImageResult =
	| { readonly status: 'picked'; readonly uri: string }
	| { readonly status: 'cancelled' }
	| { readonly status: 'permission-denied' };

export interface ImageViewProps {
	/** A `FileSystem` URI or an HTTP URL. */
	readonly uri: string;
	readonly contentFit: 'cover' | 'contain';
	readonly accessibilityLabel: string;
	readonly onError?: () => void;
}

export interface Images {
	/** The picked image is a copy in the cache directory, which the caller deletes. */
	pickImage(): Promise<PickImageResult>;
	/** Writes an upright JPEG without metadata to the cache directory. Never enlarges. */
	encodeJpeg(sourceUri: string, maxSideLength: number): Promise<string>;
	clearCache(): Promise<void>;
	/** Fills its parent, and caches in memory only. */
	readonly ImageView: ComponentType<ImageViewProps>;
}
