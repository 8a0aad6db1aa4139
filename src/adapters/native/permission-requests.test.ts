import { Camera } from 'expo-camera';
import * as ExpoNotifications from 'expo-notifications';

import { updateSettings } from '@/services/settings-service';
import { createTestDevice } from '@test/support/test-device';

import { createNativeCamera } from './native-camera';
import { createNativeNotifications } from './native-notifications';

jest.mock('expo-camera', () => ({
	Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
	AndroidImportance: {},
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

describe.each([
	{
		name: 'camera',
		adapter: createNativeCamera(),
		getPermission: Camera.getCameraPermissionsAsync,
		requestPermission: Camera.requestCameraPermissionsAsync,
	},
	{
		name: 'notification',
		adapter: createNativeNotifications(),
		getPermission: ExpoNotifications.getPermissionsAsync,
		requestPermission: ExpoNotifications.requestPermissionsAsync,
	},
])('the $name permission', ({ adapter, getPermission, requestPermission }) => {
	/** Models Android, which starts another activity for every request, even a granted one. */
	async function createLockableDevice({ isGranted, isAccepted = isGranted }) {
		const device = await createTestDevice();
		await updateSettings(device.services, { isAppLockEnabled: true });
		getPermission.mockResolvedValue({ granted: isGranted, canAskAgain: true });
		requestPermission.mockImplementation(async () => {
			device.adapters.appLifecycle.setForeground(false);
			device.adapters.appLifecycle.setForeground(true);
			return { granted: isAccepted, canAskAgain: true };
		});
		return device;
	}

	test('does not lock the app when it is already granted', async () => {
		const device = await createLockableDevice({ isGranted: true });

		expect(await adapter.requestPermission()).toBe('granted');
		expect(device.services.appLock.store.getState().isLocked).toBe(false);
	});

	test.each([
		['granted', true],
		['denied', false],
	])('is %s by the answer to the prompt', async (expected, isAccepted) => {
		await createLockableDevice({ isGranted: false, isAccepted });

		expect(await adapter.requestPermission()).toBe(expected);
	});
});
