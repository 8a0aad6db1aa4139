import { screen } from 'expo-router/testing-library';

import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

async function completeExample() {
	await enterText('Note', '19 g in, 41 g out in 28 s');
	await pressButton('Photo');
	await pressButton('Choose a photo');
	await screen.findByRole('button', { name: 'Remove photo' });
	await pressButton('See the result');
	await pressButton('Close the example');
}

test('leaves the Feed and the Library empty', async () => {
	await renderApp(await createTestDevice());

	await pressButton('Try example');
	await completeExample();

	expect(screen.getByText('No entries yet')).toBeOnTheScreen();
	await pressControl('tab', 'Library');
	expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('writes no record and leaves no file before onboarding', async () => {
	const device = await createTestDevice({ displayName: null });
	const { keyValueStorage, fileSystem } = device.adapters;
	await renderApp(device);
	const writeSpy = jest.spyOn(keyValueStorage, 'setMany');

	await pressButton('Try an example post');
	await completeExample();

	expect(screen).toHavePathname('/onboarding');
	expect(writeSpy).not.toHaveBeenCalled();
	expect([...fileSystem.files.keys()]).toEqual([]);
});
