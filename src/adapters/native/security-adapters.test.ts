import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { describeOnPlatform } from '@test/native/describe-on-platform';

import { createNativeConfirm } from './native-confirm';
import { createNativeCryptography } from './native-cryptography';
import { createNativeSecureStorage } from './native-secure-storage';

jest.mock('expo-crypto', () => jest.requireActual('@test/native/expo-crypto-mock').expoCryptoMock);
jest.mock('expo-local-authentication', () => ({
	SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
	authenticateAsync: jest.fn(),
	getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when-unlocked-this-device-only',
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
}));

describe('confirm', () => {
	const confirm = createNativeConfirm();

	test('confirms after a successful authentication', async () => {
		authenticateAsync.mockResolvedValue({ success: true });

		expect(await confirm.authenticateOwner('Export backup')).toBe('confirmed');
	});

	test('shows the prompt with the PIN fallback and weak biometrics', async () => {
		authenticateAsync.mockResolvedValue({ success: true });

		await confirm.authenticateOwner('Export backup');

		expect(authenticateAsync).toHaveBeenLastCalledWith({
			promptMessage: 'Export backup',
			disableDeviceFallback: false,
			biometricsSecurityLevel: 'weak',
		});
	});

	test.each(['user_cancel', 'system_cancel', 'lockout', 'not_available', 'unknown'])(
		'treats the error %s as a rejection',
		async (error) => {
			authenticateAsync.mockResolvedValue({ success: false, error });

			expect(await confirm.authenticateOwner('Export backup')).toBe('rejected');
		},
	);

	test('reports a phone without a screen lock', async () => {
		const error = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
		authenticateAsync.mockResolvedValue({ success: false, error });

		expect(await confirm.authenticateOwner('Export backup')).toBe('no-screen-lock');
	});

	test.each([
		['NONE', false],
		['SECRET', true],
		['BIOMETRIC_STRONG', true],
	])('maps the security level %s to a screen lock: %s', async (levelName, expected) => {
		getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

		expect(await confirm.hasScreenLock()).toBe(expected);
	});

	describeOnPlatform('ios', () => {
		test('does not take missing biometrics for a missing screen lock', async () => {
			authenticateAsync.mockResolvedValue({ success: false, error: 'not_enrolled' });

			expect(await confirm.authenticateOwner('Export backup')).toBe('rejected');
		});
	});
});

describe('cryptography', () => {
	const { createStorageCipher, getRandomBytes } = createNativeCryptography();
	const plaintext = Uint8Array.of(18, 40, 27);
	const associatedData = Uint8Array.of(1);
	let cipher;

	beforeEach(async () => {
		cipher = await createStorageCipher(getRandomBytes(32));
	});

	test('decrypts to exactly the plaintext', async () => {
		const sealedValue = await cipher.encryptBytes(plaintext, associatedData);

		expect(await cipher.decryptBytes(sealedValue, associatedData)).toEqual(plaintext);
	});

	test('uses a new nonce for each value', async () => {
		const firstValue = await cipher.encryptBytes(plaintext, associatedData);

		expect(await cipher.encryptBytes(plaintext, associatedData)).not.toBe(firstValue);
	});

	test('rejects different associated data', async () => {
		const sealedValue = await cipher.encryptBytes(plaintext, associatedData);

		await expect(cipher.decryptBytes(sealedValue, Uint8Array.of(2))).rejects.toThrow(
			'authenticate',
		);
	});

	test('rejects a value that is not base64', async () => {
		await expect(cipher.decryptBytes('{"a"', associatedData)).rejects.toThrow('base64');
	});
});

describe('secure storage', () => {
	const secureStorage = createNativeSecureStorage();

	test('stores a secret for this phone only, independent of enrolled biometrics', async () => {
		await secureStorage.setSecret('database-key', 'secret');

		expect(setItemAsync).toHaveBeenCalledWith('database-key', 'secret', {
			keychainAccessible: 'when-unlocked-this-device-only',
		});
	});

	test('returns undefined for an absent secret', async () => {
		getItemAsync.mockResolvedValue(null);

		expect(await secureStorage.getSecret('database-key')).toBeUndefined();
	});

	test('does not report a locked keychain as an absent secret', async () => {
		getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

		await expect(secureStorage.getSecret('database-key')).rejects.toThrow('not allowed');
	});
});
