import { NativeModules, Platform } from 'react-native';

import { createCodedError } from '@test/native/create-coded-error';
import { describeOnPlatform } from '@test/native/describe-on-platform';

const PICKER_RESULT = { uri: 'content://drive/tree/7', bookmark: 'Ym9vaw==' };
/** On iOS, the picked URI is inaccessible after a restart. */
const LASTING_REFERENCE = Platform.OS === 'ios' ? PICKER_RESULT.bookmark : PICKER_RESULT.uri;

const pickerModule = { pickDirectory: jest.fn() };
const storageModule = { getDirectoryName: async () => 'Backups', releaseDirectories: jest.fn() };
NativeModules.RNDocumentPicker = pickerModule;
globalThis.expo.modules.ExternalStorage = storageModule;
const storage = jest.requireActual('./native-external-storage').createNativeExternalStorage();

beforeEach(() => {
	pickerModule.pickDirectory.mockImplementation(async ({ requestLongTermAccess }) =>
		requestLongTermAccess ? { ...PICKER_RESULT, bookmarkStatus: 'success' } : {},
	);
});

test('returns a reference that survives a restart', async () => {
	expect(await storage.pickDirectory()).toEqual({
		reference: LASTING_REFERENCE,
		name: 'Backups',
	});
});

test('returns undefined when picking is cancelled', async () => {
	pickerModule.pickDirectory.mockRejectedValue(createCodedError('OPERATION_CANCELED'));

	expect(await storage.pickDirectory()).toBeUndefined();
});

test('rejects a directory whose provider grants no lasting access', async () => {
	pickerModule.pickDirectory.mockResolvedValue({ ...PICKER_RESULT, bookmarkStatus: 'error' });

	await expect(storage.pickDirectory()).rejects.toThrow('no lasting access');
});

describeOnPlatform('android', () => {
	test('releases every grant when no directory is retained', async () => {
		await storage.releaseDirectories();

		expect(storageModule.releaseDirectories).toHaveBeenCalledWith(null);
	});
});
