import { getDocumentAsync } from 'expo-document-picker';
import { NativeModules, Platform } from 'react-native';

import { createCodedError } from '@test/native/create-coded-error';
import { describeOnPlatform } from '@test/native/describe-on-platform';

import { createNativeFileSystem } from './native-file-system';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker');

// @react-native-documents/picker runs its own JavaScript over this module, which it reads on import.
const pickerModule = { saveDocument: jest.fn(), writeDocuments: jest.fn() };
NativeModules.RNDocumentPicker = pickerModule;
const documentPicker = jest.requireActual('./native-document-picker').createNativeDocumentPicker();

const fileSystem = createNativeFileSystem();
const directoryUri = `${fileSystem.documentDirectoryUri}/test`;
const fileUri = `${directoryUri}/${encodeURIComponent('Blood pressure.csv')}`;
const targetUri = `${directoryUri}/Download/saved.csv`;

beforeEach(() => fileSystem.writeFile(fileUri, 'content'));
afterEach(() => fileSystem.deletePath(directoryUri));

describe('picking', () => {
	let hasCopiedOnMainThread;

	beforeEach(() => {
		getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
			hasCopiedOnMainThread = copyToCacheDirectory;
			return { canceled: false, assets: [{ uri: fileUri, name: 'Brews.csv' }] };
		});
	});

	test('returns the name and a copy in the cache directory', async () => {
		const { name, uri } = await documentPicker.pickDocument();

		expect(name).toBe('Brews.csv');
		expect(uri).toContain(fileSystem.cacheDirectoryUri);
		expect(await fileSystem.readText(uri)).toBe('content');
	});

	test('copies nothing on the main thread', async () => {
		await documentPicker.pickDocument();

		expect(hasCopiedOnMainThread).toBe(false);
	});

	test('returns undefined when it is cancelled', async () => {
		getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await documentPicker.pickDocument()).toBeUndefined();
	});

	describeOnPlatform('ios', () => {
		test('leaves no copy outside the cache directory', async () => {
			await documentPicker.pickDocument();

			expect(await fileSystem.getByteLength(fileUri)).toBeUndefined();
		});
	});

	describeOnPlatform('android', () => {
		test('leaves the original document unchanged', async () => {
			await documentPicker.pickDocument();

			expect(await fileSystem.readText(fileUri)).toBe('content');
		});
	});
});

describe('saving', () => {
	/** Android shows the dialog and writes in two calls; iOS does both in `writeDocuments`. */
	const showDialog =
		Platform.OS === 'ios' ? pickerModule.writeDocuments : pickerModule.saveDocument;

	beforeEach(() => {
		pickerModule.saveDocument.mockImplementation(async ({ mimeType }) => {
			if (!mimeType) throw createCodedError('OTHER_PRESENTING_ERROR');
			return { uri: targetUri };
		});
		pickerModule.writeDocuments.mockImplementation(async ({ copy }) => {
			await fileSystem.copyFile(fileUri, targetUri);
			if (Platform.OS === 'ios' && !copy) await fileSystem.deletePath(fileUri);
			return [{ uri: targetUri, name: 'saved.csv', error: null }];
		});
	});

	test('writes the file where the user chose', async () => {
		expect(await documentPicker.saveDocument(fileUri)).toBe('saved');
		expect(await fileSystem.readText(targetUri)).toBe('content');
	});

	test('keeps the source file', async () => {
		await documentPicker.saveDocument(fileUri);

		expect(await fileSystem.readText(fileUri)).toBe('content');
	});

	test('reports a cancellation', async () => {
		showDialog.mockRejectedValue(createCodedError('OPERATION_CANCELED'));

		expect(await documentPicker.saveDocument(fileUri)).toBe('cancelled');
	});

	describeOnPlatform('android', () => {
		test('suggests the decoded name and its MIME type', async () => {
			await documentPicker.saveDocument(fileUri);

			expect(showDialog.mock.lastCall[0]).toMatchObject({
				fileName: 'Blood pressure.csv',
				mimeType: 'text/csv',
			});
		});

		test('rejects when the library resolves with an error message', async () => {
			pickerModule.writeDocuments.mockResolvedValue([{ error: 'No output stream found' }]);

			await expect(documentPicker.saveDocument(fileUri)).rejects.toThrow('No output stream');
		});
	});
});
