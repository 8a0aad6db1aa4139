/** In English on the wire. The app replaces this sentence with its translation. */
export const DEFAULT_MEDIA_NOTICE = 'Anyone holding a photo’s link can fetch it.';
