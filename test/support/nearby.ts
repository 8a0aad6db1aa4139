import { sendTextMessage } from '@/services/message/message-service';
import { updateSettings } from '@/services/settings-service';
import { getIdentity } from '@/stores/selectors';
import { createFakeNearbyNetwork } from '@test/fakes/fake-nearby-network';

import { createTestDevice } from './test-device';

/** Resolves to the first truthy result of `selectValue`. It uses no timer, real or fake. */
function waitForStore(store, selectValue) {
	return new Promise((resolve) => {
		function checkState() {
			const value = selectValue(store.getState());
			if (!value) return;
			unsubscribe();
			resolve(value);
		}

		const unsubscribe = store.subscribe(checkState);
		checkState();
	});
}

function waitForNearby(device, selectValue) {
	return waitForStore(device.services.nearby.store, selectValue);
}

function waitForJournal(device, selectValue) {
	return waitForStore(device.services.journal.store, selectValue);
}

/** Resolves to the device's pairing state once it reaches `phase`. */
export function waitForPairing(device, phase) {
	return waitForNearby(device, ({ pairing }) => pairing?.phase === phase && pairing);
}

export function getNearbyState(device) {
	return device.services.nearby.store.getState();
}

export function getPublicKey(device) {
	return getIdentity(device.state).id;
}

/** Returns `device` as the recipient of a message or a grant. */
export function getCorrespondent(device) {
	const { id, displayName } = getIdentity(device.state);
	return { person: { kind: 'peer', publicKey: id }, name: displayName };
}

export async function waitForSession(first, second) {
	await waitForNearby(first, (state) => state.presentPeerKeys.has(getPublicKey(second)));
	await waitForNearby(second, (state) => state.presentPeerKeys.has(getPublicKey(first)));
}

export async function enableNearby(device) {
	await updateSettings(device.services, { isNearbyEnabled: true });
	await waitForNearby(device, ({ status }) => status === 'listening');
}

/** Starts a pairing by address, and resolves to both devices' states once they show a code. */
export function showPairingCodes(initiator, responder) {
	responder.services.nearby.setAcceptingPairing(true);
	initiator.services.nearby.startPairing({ address: getNearbyState(responder).ownAddress });
	return Promise.all([initiator, responder].map((device) => waitForPairing(device, 'comparing')));
}

/** Turns Nearby on, pairs two devices on one network and waits for their session. */
export async function pairDevices(initiator, responder) {
	const devices = [initiator, responder];
	await Promise.all(devices.map(enableNearby));
	await showPairingCodes(initiator, responder);
	for (const device of devices) device.services.nearby.confirmCode();
	await Promise.all(devices.map((device) => waitForPairing(device, 'paired')));

	// The initiator may have dialled before the responder stored it; this skips the retry delay.
	initiator.services.nearby.startPairing({ address: getNearbyState(responder).ownAddress });
	await waitForPairing(initiator, 'reconnected');
	await waitForJournal(responder, ({ peers }) => peers.get(getPublicKey(initiator)).lastAddress);
	for (const device of devices) device.services.nearby.setAcceptingPairing(false);
}

/** Returns "Home barista" and "Coach" on one fake network, with Nearby on but not yet paired. */
export async function createNearbyDevices(nearbyNetwork = createFakeNearbyNetwork()) {
	const barista = await createTestDevice({ nearbyNetwork });
	const coach = await createTestDevice({ nearbyNetwork, displayName: 'Coach' });
	await Promise.all([barista, coach].map(enableNearby));
	return { nearbyNetwork, barista, coach };
}

export async function createPairedDevices(nearbyNetwork) {
	const devices = await createNearbyDevices(nearbyNetwork);
	await pairDevices(devices.barista, devices.coach);
	return devices;
}

/** Returns the texts that `device` has received, in conversation order. */
export function listReceivedTexts(device) {
	return [...device.state.messages.values()]
		.filter(({ direction }) => direction === 'incoming')
		.sort((left, right) => left.createdAt - right.createdAt)
		.map(({ text }) => text);
}

export function sendText(sender, recipient, text) {
	return sendTextMessage(sender.services, getCorrespondent(recipient), text);
}

export function waitForEmptyOutbox(device) {
	return waitForJournal(device, ({ outbox }) => outbox.size === 0);
}

/** Restarts the app under fake timers, which its background load needs advanced. */
export async function restartWithFakeTimers(device) {
	let isRestarted = false;
	void device.restartApp().then(() => {
		isRestarted = true;
	});
	while (!isRestarted) await jest.advanceTimersByTimeAsync(1);
}
