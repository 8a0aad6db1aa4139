import { screen } from 'expo-router/testing-library';

import { findIdentity } from '@/stores/selectors';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

async function renderOnboarding(initialUrl) {
	const device = await createTestDevice({ displayName: null });
	await renderApp(device, initialUrl);
	return device;
}

test('leads a new user to the empty Feed', async () => {
	await renderOnboarding();

	await enterText('Display name', 'Home barista');
	await pressButton('Start my journal');

	expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test.each([
	['   ', 'Enter a name.'],
	['a'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the display name %p', async (displayName, expectedMessage) => {
	const device = await renderOnboarding();

	await enterText('Display name', displayName);
	await pressButton('Start my journal');

	expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	expect(findIdentity(device.state)).toBeUndefined();
});

test('reports a failed write and keeps the typed name', async () => {
	const device = await renderOnboarding();
	device.adapters.keyValueStorage.shouldFailWrite = () => true;

	await enterText('Display name', 'Home barista');
	await pressButton('Start my journal');

	expect(screen.getByText('Couldn’t start your journal')).toBeOnTheScreen();
	expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Home barista');
});
