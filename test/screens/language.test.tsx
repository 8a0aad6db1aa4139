import { screen } from 'expo-router/testing-library';

import { getLanguage } from '@/services/get-language';
import { updateSettings } from '@/services/settings-service';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import { pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

async function createDeviceIn(locale) {
	const device = await createTestDevice();
	device.adapters.system.getLocaleSettings = () => ({ ...TEST_LOCALE_SETTINGS, locale });
	return device;
}

test.each([
	['de-AT', 'Sprache'],
	['es-MX', 'Idioma'],
	['fr-CA', 'Langue'],
	['pl-PL', 'Language'],
])('on a %s phone, Settings says "%s"', async (locale, expectedText) => {
	await renderApp(await createDeviceIn(locale), '/settings');

	expect(await screen.findByText(expectedText)).toBeVisible();
});

test('switches to the language chosen in Settings without a restart', async () => {
	await renderApp(await createTestDevice(), '/settings');

	await pressButton(/^Language/);
	await pressControl('radio', 'Deutsch');

	expect(await screen.findByRole('button', { name: /^Sprache/ })).toBeVisible();
});

test('keeps the choice within its app instance', async () => {
	const devices = [await createTestDevice(), await createTestDevice()];

	await updateSettings(devices[0].services, { language: 'fr' });

	expect(devices.map(({ services }) => getLanguage(services))).toEqual(['fr', 'en']);
});
