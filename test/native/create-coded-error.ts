/** Returns an error shaped like the rejection of a native Expo module. */
export function createCodedError(code: string): Error {
	return Object.assign(new Error(code), { code });
}
