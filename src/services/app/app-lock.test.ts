import { updateSettings } from '@/services/settings-service';
import { createTestDevice } from '@test/support/test-device';

let device;

beforeEach(async () => {
	device = await createTestDevice();
	await updateSettings(device.services, { isAppLockEnabled: true });
	await device.restartApp();
});

function getLockState() {
	return device.services.appLock.store.getState();
}

function leaveAndReturn() {
	device.adapters.appLifecycle.setForeground(false);
	device.adapters.appLifecycle.setForeground(true);
}

test.each([
	['confirmed', false],
	['rejected', true],
	['no-screen-lock', false],
])('after the result %p, isLocked is %p', async (result, expected) => {
	device.adapters.confirm.result = result;

	await device.services.appLock.requestUnlock('Unlock');

	expect(getLockState().isLocked).toBe(expected);
});

test('locks and prompts again after the app was in the background', async () => {
	await device.services.appLock.requestUnlock('Unlock');

	leaveAndReturn();

	expect(getLockState()).toEqual({ isLocked: true, shouldPrompt: true });
});

test('does not prompt again when the user cancels the Android PIN screen', async () => {
	jest.spyOn(device.adapters.confirm, 'authenticateOwner').mockImplementation(async () => {
		device.adapters.appLifecycle.setForeground(false);
		return 'rejected';
	});

	await device.services.appLock.requestUnlock('Unlock');
	device.adapters.appLifecycle.setForeground(true);

	expect(getLockState()).toEqual({ isLocked: true, shouldPrompt: false });
});

test('does not lock once the setting is off', async () => {
	await updateSettings(device.services, { isAppLockEnabled: false });

	leaveAndReturn();

	expect(getLockState().isLocked).toBe(false);
});
