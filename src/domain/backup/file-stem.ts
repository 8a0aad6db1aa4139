const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}_-]+/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a file name, without an extension, that is valid on every common file system. */
export function sanitizeFileStem(name: string): string {
	const stem = name.replace(UNSAFE_CHARACTERS_PATTERN, ' ').trim();
	if (stem === '') return 'Topic';
	return WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? `${stem}_` : stem;
}
