/**
 * Registers the native modules that jest-expo lacks, as they answer on a fresh install. Import it
 * first: the libraries look them up while they load.
 */
import { NativeModules, Platform } from 'react-native';

const { modules: expoModules } = globalThis.expo;

function createEventEmitterMock() {
	return { addListener: jest.fn(), removeListeners: jest.fn() };
}

function createAsyncStorageMock() {
	const values = new Map();
	beforeEach(() => values.clear());
	return {
		getKeys: async () => [...values.keys()],
		getValues: async (_databaseName, keys) =>
			keys.map((key) => ({ key, value: values.get(key) ?? null })),
		setValues: async (_databaseName, entries) =>
			entries.forEach(({ key, value }) => values.set(key, value)),
		removeValues: async (_databaseName, keys) => keys.forEach((key) => values.delete(key)),
	};
}

function createSecureStoreMock() {
	const secrets = new Map();
	beforeEach(() => secrets.clear());
	return {
		getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
		setValueWithKeyAsync: async (value, key) => secrets.set(key, value),
		deleteValueWithKeyAsync: async (key) => secrets.delete(key),
	};
}

NativeModules.RNAsyncStorage = createAsyncStorageMock();
NativeModules.RNDocumentPicker = {};
NativeModules.TcpSockets = createEventEmitterMock();
expoModules.ExpoNotificationPermissionsModule = {
	getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
};
expoModules.ExpoNotificationScheduler = { getAllScheduledNotificationsAsync: async () => [] };
expoModules.ExpoNotificationsEmitter = {
	...createEventEmitterMock(),
	getLastNotificationResponse: () => null,
};
expoModules.ExpoNetwork = {
	getNetworkStateAsync: async () => ({ type: 'NONE', isConnected: false }),
};
expoModules.ExpoSecureStore = createSecureStoreMock();
expoModules.ExpoSharing = {};
expoModules.ExpoSplashScreen = { hide: jest.fn() };
expoModules.ExternalStorage = { releaseDirectories: jest.fn() };
expoModules.LocalNetwork = { listAddresses: async () => [] };

if (Platform.OS === 'ios') {
	expoModules.BackupExclusion = { excludeDirectoriesFromBackup: jest.fn() };
} else {
	expoModules.ExpoNotificationChannelManager = { setNotificationChannelAsync: jest.fn() };
	expoModules.ExpoNotificationChannelGroupManager = {};
	Object.assign(NativeModules, {
		RNCDatePicker: {},
		RNCTimePicker: {},
		RNCMaterialDatePicker: {},
		RNCMaterialTimePicker: {},
	});
}
