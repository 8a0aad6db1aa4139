import { DAY_MS } from '@/domain/time';
import type { NearbyState, PairingStep } from '@/services/nearby/nearby-state';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import { turnOnNearby } from '@test/browser/pair-phones';
import type { Phone } from '@test/browser/phone';
import { seedConversation } from '@test/browser/seed-conversation';

const LONG_NAME = 'The phone on the roastery’s back counter';
const TARGET = { address: { host: '192.0.2.255', port: 1 }, displayName: 'Bar counter' };

/** Playwright cannot pass a set to the page. */
type SerializableState = Partial<
	Omit<NearbyState, 'presentPeerKeys'> & { presentPeerKeys: string[] }
>;

/** Shows a state that is brief, or that needs a second phone or a failing one. */
async function setNearbyState(phone: Phone, state: SerializableState): Promise<void> {
	await phone.evaluateInApp((app, changes) => {
		const status = app.statusStore.getState();
		if (status.phase !== 'running') throw new Error(`status.phase is "${status.phase}"`);
		const presentPeerKeys = new Set(changes.presentPeerKeys);
		status.services.nearby.store.setState({ ...changes, presentPeerKeys });
	}, state);
}

/** Resolves to the public key of the stored peer. */
async function seedPeer(phone: Phone, name: string): Promise<string> {
	const conversationPath = await seedConversation(phone, { name });
	return conversationPath.slice(conversationPath.indexOf('=') + 1);
}

test('nearby states', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/people' });
	const { page } = phone;
	await captureScreen(page, 'nearby-off');

	await turnOnNearby(phone);
	await captureScreen(page, 'nearby-searching');
	await expect(page.getByText('Nobody found')).toBeVisible();
	await captureScreen(page, 'nearby-nobody-found');

	await setNearbyState(phone, { isPairingSuspended: true });
	await captureScreen(page, 'nearby-suspended');
	await setNearbyState(phone, { status: 'failed' });
	await captureScreen(page, 'nearby-failed');

	await phone.setStandIns({ connectionType: 'cellular' });
	await captureScreen(page, 'nearby-no-wifi');
	await phone.setStandIns({ connectionType: 'wifi', discoveryMode: 'permission-denied' });
	await expect(page.getByText('Local network access is off')).toBeVisible();
	await captureScreen(page, 'nearby-denied');
});

test('nearby address', async ({ openPhone }) => {
	const phone = await openPhone({ standIns: { qrText: 'A menu' } });
	const { page } = phone;
	await turnOnNearby(phone);
	await page.getByRole('button', { name: 'Can’t see the other phone?' }).click();
	await captureScreen(page, 'nearby-address-show');

	await page.getByRole('radio', { name: 'Scan' }).click();
	await expect(page.getByRole('alert')).toBeVisible();
	await captureScreen(page, 'nearby-address-scan');

	await page.getByRole('radio', { name: 'Type' }).click();
	await page.getByLabel('Their address').fill('192.168.1');
	await page.getByRole('button', { name: 'Connect' }).click();
	await captureScreen(page, 'nearby-address-type');
});

test('nearby people', async ({ openPhone }) => {
	const phone = await openPhone();
	const { page } = phone;
	const queuedMessage = { ageMs: 0, text: 'Same route on Sunday?', state: 'queued' } as const;
	await seedConversation(phone, { name: 'Coach', messages: [queuedMessage, queuedMessage] });
	const peerKey = await seedPeer(phone, 'Kitchen phone');
	await phone.advanceClock(4 * DAY_MS);
	await page.getByRole('tab', { name: 'People' }).click();
	await page.getByRole('switch', { name: /^Visible on this Wi-Fi/ }).click();
	await expect(page.getByText('Nobody found')).toBeVisible();

	await setNearbyState(phone, {
		presentPeerKeys: [peerKey],
		discoveredPhones: [TARGET],
	});
	await captureScreen(page, 'nearby');
	await setNearbyState(phone, { discoveredPhones: [{ ...TARGET, displayName: LONG_NAME }] });
	await seedPeer(phone, LONG_NAME);
	await captureScreen(page, 'nearby-long-names');

	await page.getByRole('button', { name: /^Coach Seen/ }).click();
	await captureScreen(page, 'nearby-peer-menu');
	await page.getByRole('button', { name: 'Unpair' }).click();
	await captureScreen(page, 'nearby-unpair');
});

test('pairing', async ({ openPhone }) => {
	const phone = await openPhone();
	const peerKey = await seedPeer(phone, LONG_NAME);
	const stepByName: Record<string, PairingStep> = {
		connecting: { phase: 'connecting' },
		code: { phase: 'comparing', code: '482915' },
		confirmed: { phase: 'confirmed', code: '482915' },
		paired: { phase: 'paired', peerKey },
		mismatch: { phase: 'failed', failureCode: 'mismatch' },
	};
	await turnOnNearby(phone);

	for (const [name, step] of Object.entries(stepByName)) {
		await setNearbyState(phone, {
			pairing: { ...step, target: TARGET },
			discoveredPhones: [TARGET],
		});
		await captureScreen(phone.page, `pairing-${name}`);
	}
	await setNearbyState(phone, { pairing: { phase: 'failed', failureCode: 'declined' } });
	await captureScreen(phone.page, 'pairing-declined');
});
