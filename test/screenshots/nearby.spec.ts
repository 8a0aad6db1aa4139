import { DAY_MS } from '@/domain/time';
import type { NearbyState } from '@/services/nearby/nearby-state';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import { turnOnNearby } from '@test/browser/pair-phones';
import type { Phone } from '@test/browser/phone';
import { seedConversation } from '@test/browser/seed-conversation';

const LONG_NAME = 'The phone on the roastery’s back counter';

/** Shows a state that takes minutes, or a failing device, to reach. */
async function setNearbyState(phone: Phone, state: Partial<NearbyState>): Promise<void> {
	await phone.evaluateInApp((app, changes) => {
		const status = app.statusStore.getState();
		if (status.phase === 'running') status.services.nearby.store.setState(changes);
	}, state);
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

	await page.getByLabel('Their address').fill('192.0.2.255');
	await page.getByRole('button', { name: 'Connect' }).click();
	await captureScreen(page, 'pairing-connecting');
	await expect(page.getByText('No answer')).toBeVisible();
	await captureScreen(page, 'pairing-unreachable');
});

test('pairing', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const kitchen = await openPhone({ device: 'kitchen', displayName: 'Kitchen phone' });
	const counter = await openPhone({ device: 'counter', displayName: LONG_NAME });
	const { page } = phone;
	const queuedMessage = { ageMs: 0, text: 'Same route on Sunday?', state: 'queued' } as const;
	await seedConversation(phone, { name: 'Coach', messages: [queuedMessage, queuedMessage] });
	await phone.advanceClock(4 * DAY_MS);
	for (const eachPhone of [counter, kitchen, phone]) await turnOnNearby(eachPhone);

	await page.getByRole('button', { name: 'Pair with Kitchen phone' }).click();
	await expect(page.getByText('Same code on both?')).toBeVisible();
	await captureScreen(page, 'pairing-code');
	await page.getByRole('button', { name: 'They’re different' }).click();
	await captureScreen(page, 'pairing-mismatch');
	await captureScreen(kitchen.page, 'pairing-declined');

	await page.getByRole('button', { name: 'Try again' }).click();
	await page.getByRole('button', { name: 'They match' }).click();
	await captureScreen(page, 'pairing-confirmed');
	await kitchen.page.getByRole('button', { name: 'They match' }).click();
	await captureScreen(page, 'pairing-paired');

	await page.getByRole('button', { name: 'Done' }).click();
	await captureScreen(page, 'nearby');
	await page.getByRole('button', { name: /^Coach Seen/ }).click();
	await captureScreen(page, 'nearby-peer-menu');
	await page.getByRole('button', { name: 'Unpair' }).click();
	await captureScreen(page, 'nearby-unpair');
});
