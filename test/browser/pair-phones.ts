import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Opens the Nearby screen from any tab, and turns Nearby on. */
export async function turnOnNearby({ page }: Phone): Promise<void> {
	await page.getByRole('tab', { name: 'People' }).click();
	await page.getByRole('radio', { name: 'Nearby' }).click();
	await page.getByRole('button', { name: 'Turn on Nearby' }).click();
}

/** Confirms the code that both phones show, and closes their sheets. */
export async function confirmPairing(...phones: readonly Phone[]): Promise<void> {
	for (const { page } of phones) await page.getByRole('button', { name: 'They match' }).click();
	for (const { page } of phones) {
		await page.getByRole('button', { name: 'Done' }).click();
		await expect(page.getByRole('dialog')).toBeHidden();
	}
}

/** Pairs two phones that show a tab, and leaves both connected on the Nearby screen. */
export async function pairPhones(initiator: Phone, responder: Phone): Promise<void> {
	await turnOnNearby(responder);
	await turnOnNearby(initiator);
	await initiator.page.getByRole('button', { name: /^Pair with/ }).click();
	await confirmPairing(initiator, responder);
	await expect(initiator.page.getByRole('button', { name: /Here now/ })).toBeVisible();
}
