import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/adapters/share-sheet';

import { getMimeType } from './mime-type';

export function createNativeShareSheet(): ShareSheet {
	return { shareFile: (fileUri) => shareAsync(fileUri, { mimeType: getMimeType(fileUri) }) };
}
