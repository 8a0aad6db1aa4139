import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/adapters/clipboard';

export function createNativeClipboard(): Clipboard {
	return {
		readText: () => getStringAsync(),
		async writeText(text) {
			await setStringAsync(text);
		},
	};
}
