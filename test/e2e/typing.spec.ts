import { joinCommunity, joinTopic, pressControl } from '@test/browser/community-steps';
import { expect, test } from '@test/browser/fixtures';
import { getTextbox } from '@test/browser/page-controls';
import { pairPhones } from '@test/browser/pair-phones';
import type { Phone } from '@test/browser/phone';

const QUESTIONS = ['Which basket is it?', 'And which grinder?', 'How old are the beans?'];
const ANSWERS = ['An 18 g basket.', 'The hand grinder.', 'Roasted last week.'];

/** Taps the input once, then presses each key and Send without waiting for the app. */
async function typeAndSend(
	{ page }: Phone,
	label: 'Message' | 'Reply',
	texts: readonly string[],
): Promise<void> {
	await getTextbox(page, label).click();
	for (const text of texts) {
		await page.keyboard.type(text);
		await pressControl(page, `Send ${label.toLowerCase()}`);
	}
}

/** Both phones type at once, and each must end up with all of the other's texts. */
async function expectExchange(
	questioner: Phone,
	responder: Phone,
	label: 'Message' | 'Reply',
): Promise<void> {
	await Promise.all([
		typeAndSend(questioner, label, QUESTIONS),
		typeAndSend(responder, label, ANSWERS),
	]);

	for (const text of QUESTIONS)
		await expect(responder.page.getByText(text, { exact: true })).toBeVisible();
	for (const text of ANSWERS)
		await expect(questioner.page.getByText(text, { exact: true })).toBeVisible();
}

test('a message loses no keystroke while others are sent and received', async ({ openPhone }) => {
	const barista = await openPhone();
	const coach = await openPhone({ device: 'coach', displayName: 'Coach' });
	await pairPhones(barista, coach);
	for (const { page } of [barista, coach]) await pressControl(page, /^Message /);

	await expectExchange(coach, barista, 'Message');
});

test('a reply loses no keystroke while others are sent and received', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const barista = await openPhone();
	const importer = await openPhone({ device: 'importer', displayName: 'Importer' });
	for (const phone of [barista, importer]) {
		await joinCommunity(phone, community.invitationLink);
		await joinTopic(phone, 'Espresso');
		await pressControl(phone.page, 'Posts', 'radio');
		await pressControl(phone.page, /Sweet and syrupy/);
	}

	await expectExchange(importer, barista, 'Reply');
});

test('the member search keeps its focus while its results change', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const phone = await openPhone();
	const { page } = phone;
	await joinCommunity(phone, community.invitationLink);
	await pressControl(page, 'Members');

	await getTextbox(page, 'Search members').click();
	await page.keyboard.type('bax');
	await expect(page.getByText('No members found')).toBeVisible();
	await page.keyboard.press('Backspace');
	await page.keyboard.type('ker');

	await expect(page.getByRole('button', { name: /Joined/ })).toHaveText([/Baker/]);
});

test('scrolling the Library by hand ends typing in its search', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: '1000-entries', path: '/library' });
	const searchInput = page.getByPlaceholder('Search entries');
	await expect(page.getByRole('button', { name: 'Select or export' })).toBeVisible();
	await searchInput.click();

	await page.mouse.move(200, 600);
	await page.mouse.wheel(0, 200);

	await expect(searchInput).not.toBeFocused();
});
