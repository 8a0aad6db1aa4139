import { act, fireEvent, screen } from 'expo-router/testing-library';

import { formatAddress } from '@/domain/nearby-address';
import { updateSettings } from '@/services/settings-service';
import {
	createNearbyDevices,
	createPairedDevices,
	getNearbyState,
	sendText,
} from '@test/support/nearby';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';

function listAdvertisedNames(nearbyNetwork) {
	return nearbyNetwork.getAdvertisedServices().flatMap(({ displayName }) => displayName ?? []);
}

/** Shows the Nearby screen of "Home barista", while "Coach" accepts pairing. */
async function renderNearby() {
	const devices = await createNearbyDevices();
	devices.coach.services.nearby.setAcceptingPairing(true);
	await renderApp(devices.barista, '/people');
	return devices;
}

afterEach(() => jest.useRealTimers());

test.each([
	['radio', 'Messages'],
	['tab', 'Feed'],
])('stops advertising the display name after the %s "%s" is selected', async (role, name) => {
	const { nearbyNetwork } = await renderNearby();
	expect(listAdvertisedNames(nearbyNetwork)).toContain('Home barista');

	await pressControl(role, name);

	expect(listAdvertisedNames(nearbyNetwork)).not.toContain('Home barista');
});

test('stops advertising the display name while the app is locked', async () => {
	const { nearbyNetwork, barista } = await renderNearby();
	await act(() => updateSettings(barista.services, { isAppLockEnabled: true }));
	barista.adapters.confirm.result = 'rejected';

	act(() => barista.adapters.appLifecycle.setForeground(false));
	act(() => barista.adapters.appLifecycle.setForeground(true));
	await settleApp();

	expect(getNearbyState(barista).status).toBe('listening');
	expect(listAdvertisedNames(nearbyNetwork)).not.toContain('Home barista');
});

test('pairs with a discovered phone once both people confirm', async () => {
	const { coach } = await renderNearby();

	await pressButton('Pair with Coach');
	await act(async () => coach.services.nearby.confirmCode());
	await pressButton('They match');
	await settleApp(500);
	await pressButton('Done');

	expect(await screen.findByText('Here now')).toBeOnTheScreen();
	expect(screen.queryByText('Not paired')).toBeNull();
});

test('the second tap of a double tap on "They match" opens no conversation', async () => {
	const { coach } = await renderNearby();
	await pressButton('Pair with Coach');
	await act(async () => coach.services.nearby.confirmCode());

	await pressButton('They match');
	await pressButton('Send a message');

	expect(screen).toHavePathname('/people');
});

test('shows the code after scanning the other phone’s address', async () => {
	const { coach } = await renderNearby();

	await pressButton('Can’t see the other phone?');
	await pressControl('radio', 'Scan');
	fireEvent(
		screen.getByTestId('qr-scanner'),
		'scan',
		formatAddress(getNearbyState(coach).ownAddress),
	);
	await settleApp();

	const { code } = getNearbyState(coach).pairing;
	expect(screen.getByText(`${code.slice(0, 3)} ${code.slice(3)}`)).toBeOnTheScreen();
});

test('explains why a typed address outside the local network is refused', async () => {
	await renderNearby();

	await pressButton('Can’t see the other phone?');
	await pressControl('radio', 'Type');
	await enterText('Their address', '203.0.113.9');
	await pressButton('Connect');

	expect(screen.getByRole('alert')).toHaveTextContent(/isn’t on a local network/);
});

test('says when an absent peer was last seen, and how much is waiting', async () => {
	const { barista, coach } = await createPairedDevices();
	coach.adapters.appLifecycle.setForeground(false);
	await barista.restartApp();
	barista.adapters.clock.advanceDays(3);
	await sendText(barista, coach, 'Same route on Sunday?');

	await renderApp(barista, '/people');

	expect(screen.getByText('Seen Saturday · 1 waiting to send')).toBeOnTheScreen();
});
