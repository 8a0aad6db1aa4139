import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { seedConversation, type SeededMessage } from '@test/browser/seed-conversation';

const LONG_NAME = 'The phone on the roastery’s back counter';
const COACH_MESSAGES: SeededMessage[] = [
	{ ageMs: 4 * DAY_MS, direction: 'incoming', text: 'How did the long run go?' },
	{ ageMs: 4 * DAY_MS, entryId: getSampleId('Running', 2) },
	{ ageMs: 4 * DAY_MS, text: 'Easier than last week.' },
	{ ageMs: MINUTE_MS, text: 'Same route on Sunday?', state: 'queued' },
];
const FAILED_MESSAGES: SeededMessage[] = [
	{
		ageMs: 9 * DAY_MS,
		direction: 'incoming',
		text: ''.padEnd(400, 'The new sack roasts faster, so watch the drum. '),
	},
	{ ageMs: 9 * DAY_MS, direction: 'incoming', entryId: 'removed' },
	{ ageMs: 8 * DAY_MS, text: 'Thanks, I will.', state: 'failed', failure: { code: 'expired' } },
];

test('conversation', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await phone.navigateTo(
		await seedConversation(phone, { name: 'Coach', messages: COACH_MESSAGES }),
	);
	await expect(page.getByText('Same route on Sunday?')).toBeVisible();
	await captureScreen(page, 'conversation');

	await page.getByRole('button', { name: 'Attach an entry' }).click();
	await page.getByRole('radio', { name: 'Running' }).click();
	await captureScreen(page, 'conversation-attach');

	await page
		.getByRole('dialog')
		.getByRole('button', { name: /Only me/ })
		.first()
		.click();
	await captureScreen(page, 'conversation-attach-preview');

	await page.getByRole('button', { name: 'Make it Public and send' }).click();
	await captureScreen(page, 'conversation-attached');

	await page.getByRole('button', { name: 'Conversation options' }).click();
	await captureScreen(page, 'conversation-menu');
});

test('conversation states', async ({ openPhone }) => {
	const phone = await openPhone();
	await phone.navigateTo(await seedConversation(phone, { name: 'Kitchen phone' }));
	await captureScreen(phone.page, 'conversation-empty');

	await phone.navigateTo(
		await seedConversation(phone, {
			name: 'Roaster',
			isPaired: false,
			messages: FAILED_MESSAGES,
		}),
	);
	await captureScreen(phone.page, 'conversation-unpaired');

	await phone.navigateTo(
		await seedConversation(phone, { name: LONG_NAME, messages: FAILED_MESSAGES }),
	);
	await phone.page.getByRole('textbox', { name: 'Message' }).fill('Too long. '.repeat(201));
	await captureScreen(phone.page, 'conversation-long');
});

test('conversation with an unsent update and an unreadable record', async ({ openPhone }) => {
	const entryId = getSampleId('Running', 2);
	const phone = await openPhone({ sampleData: 'year', path: `/entry/${entryId}` });
	const { page } = phone;
	const conversationPath = await seedConversation(phone, {
		name: 'Coach',
		messages: [
			{ ageMs: DAY_MS, entryId },
			{ ageMs: 9 * MINUTE_MS, direction: 'incoming', isUnreadable: true },
			{
				ageMs: MINUTE_MS,
				text: 'Did it arrive?',
				state: 'failed',
				failure: { code: 'not-accepted' },
			},
		],
	});
	await page.getByRole('button', { name: 'Edit', exact: true }).click();
	await page.getByRole('textbox', { name: /Distance/ }).fill('12');
	await page.getByRole('button', { name: /^Save/ }).click();
	await expect(page.getByText('Update waiting to send')).toBeVisible();

	await phone.navigateTo(conversationPath);
	await page.getByRole('textbox', { name: 'Message' }).fill('Same route on');
	await captureScreen(page, 'conversation-update');

	await phone.navigateTo('/people?section=messages');
	await captureScreen(page, 'messages-draft');
});

test('conversation list', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/people?section=messages' });
	await expect(phone.page.getByText('No messages yet')).toBeVisible();
	await captureScreen(phone.page, 'messages-empty');

	await seedConversation(phone, { name: 'Coach', messages: COACH_MESSAGES });
	await seedConversation(phone, { name: LONG_NAME, messages: FAILED_MESSAGES });
	await seedConversation(phone, {
		name: 'Kitchen phone',
		unreadCount: 2,
		messages: [
			{
				ageMs: DAY_MS,
				direction: 'incoming',
				text: 'One click finer did it. Try the new beans next?',
			},
		],
	});
	await captureScreen(phone.page, 'messages');

	await phone.page.getByRole('button', { name: 'New message' }).click();
	await captureScreen(phone.page, 'messages-new');

	await phone.navigateTo('/conversation?publicKey=unknown');
	await captureScreen(phone.page, 'conversation-not-found');
});
