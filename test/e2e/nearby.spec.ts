import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { confirmPairing, pairPhones, turnOnNearby } from '@test/browser/pair-phones';

const IPV4_PATTERN = /^\d+(\.\d+){3}$/;

test('pairs two discovered phones by comparing a code', async ({ openPhone }) => {
	const barista = await openPhone();
	const coach = await openPhone({ device: 'coach', displayName: 'Coach' });
	await turnOnNearby(barista);
	await turnOnNearby(coach);

	await barista.page.getByRole('button', { name: 'Pair with Coach' }).click();
	const code = await barista.page.getByRole('heading', { name: /^Code \d/ }).innerText();
	await expect(coach.page.getByRole('heading', { name: /^Code \d/ })).toHaveText(code);
	await expectAccessible(barista.page);
	await confirmPairing(barista, coach);

	await expect(coach.page.getByRole('button', { name: 'Home barista Here now' })).toBeVisible();
	await expect(coach.page.getByText('Not paired')).toBeHidden();
	await expectAccessible(coach.page);
});

test('pairs by typed address, and reconnects after a restart, without discovery', async ({
	openPhone,
}) => {
	const standIns = { discoveryMode: 'blocked' } as const;
	const barista = await openPhone({ standIns });
	const coach = await openPhone({ device: 'coach', displayName: 'Coach', standIns });
	for (const phone of [barista, coach]) {
		await turnOnNearby(phone);
		await phone.page.getByRole('button', { name: 'Can’t see the other phone?' }).click();
	}

	const address = await coach.page.getByText(IPV4_PATTERN).innerText();
	await expectAccessible(coach.page);
	await barista.page.getByRole('radio', { name: 'Type' }).click();
	await barista.page.getByLabel('Their address').fill(address);
	await barista.page.getByRole('button', { name: 'Connect' }).click();
	await confirmPairing(barista, coach);
	await expect(coach.page.getByText('Here now')).toBeVisible();
	await coach.restartApp('/people');

	await expect(coach.page.getByText('Here now')).toBeVisible();
});

test('offers to pair again after unpairing', async ({ openPhone }) => {
	const barista = await openPhone();
	const { page } = barista;
	await pairPhones(barista, await openPhone({ device: 'coach', displayName: 'Coach' }));

	await page.getByRole('button', { name: 'Coach Here now' }).click();
	await page.getByRole('button', { name: 'Unpair' }).click();
	await expect(page.getByRole('button', { name: 'Send a message' })).toBeHidden();
	await page.getByRole('button', { name: 'Unpair' }).click();

	await expect(page.getByRole('button', { name: 'Pair with Coach' })).toBeVisible();
});
