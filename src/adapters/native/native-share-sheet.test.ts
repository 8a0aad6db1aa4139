import { shareAsync } from 'expo-sharing';

import { createNativeShareSheet } from './native-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
	['backup.zip', 'application/zip'],
	['entries.csv', 'text/csv'],
	['report.pdf', 'application/pdf'],
])('shares %s with the MIME type %s', async (fileName, mimeType) => {
	const fileUri = `file:///cache/${fileName}`;

	await createNativeShareSheet().shareFile(fileUri);

	expect(shareAsync).toHaveBeenLastCalledWith(fileUri, { mimeType });
});
