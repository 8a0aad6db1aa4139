import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { captureScreen } from '@test/browser/capture-screen';
import {
	getVisibleText,
	joinCommunity,
	joinTopic,
	pressControl,
} from '@test/browser/community-steps';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { seedConversation } from '@test/browser/seed-conversation';

const entryId = getSampleId('Espresso', 0);

test('share sheet', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: `/entry/${entryId}` });
	const { page } = phone;
	await page.getByText('Make it Public to share it').scrollIntoViewIfNeeded();
	await captureScreen(page, 'share-private');

	await page.getByRole('radio', { name: 'Public' }).click();
	await page.getByRole('button', { name: 'Share', exact: true }).click();
	await captureScreen(page, 'share-nobody');

	await seedConversation(phone, { name: 'Coach' });
	await seedConversation(phone, { name: 'Kitchen phone' });
	await page.getByRole('checkbox', { name: /Coach/ }).click();
	await captureScreen(page, 'share-recipients');

	await page.getByRole('button', { name: 'Preview' }).click();
	await captureScreen(page, 'share-preview');
});

test('share sheet with long content', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'long-content',
		path: `/entry/${getSampleId('Long', 1)}`,
	});
	const { page } = phone;
	await seedConversation(phone, { name: 'The phone on the roastery’s back counter' });
	await page.getByRole('radio', { name: 'Public' }).click();
	await page.getByRole('button', { name: 'Share', exact: true }).click();
	await page.getByRole('checkbox').click();
	await page.getByRole('button', { name: 'Preview' }).click();
	await captureScreen(page, 'share-preview-long');
});

test('audience of a shared entry', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: `/entry/${entryId}` });
	const { page } = phone;
	await seedConversation(phone, {
		name: 'Coach',
		messages: [{ entryId, ageMs: 40 * MINUTE_MS }],
	});
	await seedConversation(phone, {
		name: 'Kitchen phone',
		messages: [{ entryId, ageMs: MINUTE_MS, state: 'queued' }],
	});
	await seedConversation(phone, {
		name: 'Bar counter',
		messages: [{ entryId, ageMs: 8 * DAY_MS, state: 'failed', failure: { code: 'expired' } }],
	});
	await page.getByRole('button', { name: /Send again/ }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'share-audience');

	await page.getByRole('radio', { name: 'Only me' }).click();
	await captureScreen(page, 'share-only-me');

	await page.getByRole('button', { name: 'Cancel', exact: true }).click();
	await page.getByRole('button', { name: 'Edit', exact: true }).click();
	await page.getByRole('textbox', { name: /Dose/ }).fill('19');
	await page.getByRole('button', { name: 'Remove Bar counter' }).click();
	await page.getByText('Saving stops sharing').scrollIntoViewIfNeeded();
	await captureScreen(page, 'share-editor');
});

test('changes to what recipients hold', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: `/entry/${entryId}` });
	const { page } = phone;
	const messages = [{ entryId, ageMs: DAY_MS }];
	await seedConversation(phone, { name: 'Coach', includesNote: true, messages });
	await seedConversation(phone, { name: 'Kitchen phone', messages });
	await pressControl(page, 'Share');
	for (const name of [/Coach/, /Kitchen phone/]) await pressControl(page, name, 'checkbox');
	await captureScreen(page, 'share-again');
	await pressControl(page, 'Preview');
	await captureScreen(page, 'share-again-preview');
	await pressControl(page, 'Send');

	await phone.evaluateInJournal(async (journal, id) => {
		await journal.commitTransaction((transaction) => {
			const entry = transaction.getRow('entries', id);
			const grants = entry.grants.map((grant) => ({
				...grant,
				fieldIds: grant.fieldIds.slice(0, 3),
			}));
			transaction.putRow('entries', { ...entry, grants });
		});
	}, entryId);
	for (const name of ['Edit', 'Photo', 'Take a photo', 'Take photo'])
		await pressControl(page, name);
	await expect(page.getByRole('button', { name: 'Send when I save' })).toBeVisible();
	await captureScreen(page, 'share-replaced-photo');

	await pressControl(page, 'Go back');
	await page.getByRole('button', { name: 'Preview the new photo' }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'share-ungranted-parts');
});

test('sharing through a community', async ({ openPhone, startCommunity, monitor }) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	monitor.allowConsoleError(/Failed to load resource/);
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await joinCommunity(phone, community.invitationLink);
	await joinTopic(phone, 'Espresso');
	for (const name of ['Members', /^Roaster/, 'Message']) await pressControl(page, name);
	await page.getByRole('textbox', { name: 'Message' }).fill('Swap a bag next week?');
	await pressControl(page, 'Send message');
	await expect(getVisibleText(page, /^(Sent|Delivered)/)).toBeVisible();

	await phone.navigateTo(`/entry/${entryId}`);
	await pressControl(page, 'Public', 'radio');
	await pressControl(page, 'Share');
	for (const name of [/^Roaster/, /Post in/]) await pressControl(page, name, 'checkbox');
	await captureScreen(page, 'share-community');
	await pressControl(page, 'Preview');
	await captureScreen(page, 'share-community-preview');

	community.setSwitches({ isRefusing: true });
	await pressControl(page, 'Send');
	await page
		.getByRole('button', { name: /Send again/ })
		.nth(1)
		.scrollIntoViewIfNeeded();
	await expect(getVisibleText(page, /^Sharing with/)).toBeHidden();
	await captureScreen(page, 'share-community-refused');

	await pressControl(page, 'Back');
	await captureScreen(page, 'conversation-member');
	for (const name of ['Conversation options', 'Safety number and blocking', /^Block/])
		await pressControl(page, name);
	await page.getByRole('dialog').getByRole('button', { name: 'Block', exact: true }).click();
	await pressControl(page, 'Back');
	await captureScreen(page, 'conversation-blocked');
});
