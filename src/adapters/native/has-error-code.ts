/** Expo modules derive `code` from the name of the native exception class. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
	if (typeof error !== 'object' || error === null || !('code' in error)) return false;
	return codes.some((code) => code === error.code);
}
