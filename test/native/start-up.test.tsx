import './install-native-modules';
import './remove-node-globals';
import '@/install-polyfills';

import { randomBytes } from '@noble/hashes/utils.js';
import { ensureString } from 'ensure-string';
import { screen } from 'expo-router/testing-library';

import { createNativeAdapters } from '@/adapters/native/create-native-adapters';
import { createApp, startApp } from '@/services/app/app';
import { enterText, pressButton, renderApp } from '@test/support/render-app';

// jest-expo presents itself as Expo Go, in which Tare never runs.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// The library's own mock of its native module neither encrypts nor fills random buffers.
jest.mock('expo-crypto', () => jest.requireActual('./expo-crypto-mock').expoCryptoMock);
// Jest ignores the "browser" field, by which Metro keeps this Node transport out of socket.io.
jest.mock('ws', () => ({}));

async function launchApp() {
	const app = createApp(createNativeAdapters());
	await startApp(app);
	await renderApp({ app });
}

test('opens at Onboarding on a fresh install', async () => {
	await launchApp();

	expect(await screen.findByRole('button', { name: 'Start my journal' })).toBeOnTheScreen();
});

test('hides the splash screen', async () => {
	await launchApp();

	expect(globalThis.expo.modules.ExpoSplashScreen.hide).toHaveBeenCalled();
});

test('opens at the Feed on the launch after Onboarding', async () => {
	await launchApp();
	await enterText('Display name', 'Coach');
	await pressButton('Start my journal');
	screen.unmount();

	await launchApp();

	expect(await screen.findByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
});

test.each([
	['UTF-16', [0xff, 0xfe, 0xb0, 0x00, 0x43, 0x00]],
	['Windows-1252', [0xb0, 0x43]],
])('decodes %s text with the polyfilled TextDecoder', (_encoding, bytes) => {
	expect(ensureString(Uint8Array.from(bytes))).toBe('°C');
});

test('gives @noble a random generator through the polyfilled crypto', () => {
	expect(randomBytes(32)).not.toEqual(randomBytes(32));
});
