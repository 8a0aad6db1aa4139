import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/adapters/clipboard';

export function createNativeClipboard(): Clipboard {
	return { readText: () => getStringAsync() };
}
