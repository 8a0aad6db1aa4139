import {
	addTopic,
	confirmPost,
	getVisibleText,
	joinCommunity,
	joinTopic,
	postEntry,
	pressControl,
	previewPost,
} from '@test/browser/community-steps';
import { expectAccessible } from '@test/browser/expect-accessible';
import { test as baseTest, expect, getSampleId } from '@test/browser/fixtures';
import type { Phone } from '@test/browser/phone';
import { type PostgresCommunity, runWithPostgresCommunity } from '@test/browser/postgres-community';

const MESSAGE_TEXT = 'Swap a bag next week?';
/** The sample entries of November have this bean, and none of them is posted. */
const ANSWERED_BEAN = 'Colombia Huila';
const PRIVATE_TEXTS = [MESSAGE_TEXT, ANSWERED_BEAN, getSampleId('Espresso', 3), 'Blood pressure'];

interface Fixtures {
	readonly community: PostgresCommunity;
	/** Two members of the Espresso topic, both on the community's screen. */
	readonly members: { readonly roaster: Phone; readonly taster: Phone };
}

const test = baseTest.extend<Fixtures>({
	community: ({ context, monitor }, provideFixture) =>
		runWithPostgresCommunity(async (community) => {
			monitor.allowOrigin(community.url);
			await provideFixture(community);
			await Promise.all(context.pages().map((page) => page.close()));
		}),
	members: async ({ community, openPhone }, provideFixture) => {
		const roaster = await openPhone({
			device: 'roaster',
			displayName: 'Roaster',
			sampleData: 'year',
		});
		const taster = await openPhone({
			device: 'taster',
			displayName: 'Taster',
			sampleData: 'year',
		});
		await joinCommunity(roaster, community.invitationLink);
		await joinCommunity(taster, community.invitationLink);
		await addTopic(roaster, 'Espresso');
		await joinTopic(taster, 'Espresso');
		await expect(
			roaster.page.getByRole('button', { name: /Espresso.*2 members/ }),
		).toBeVisible();
		await provideFixture({ roaster, taster });
	},
});

async function requestBeans({ roaster, taster }: Fixtures['members']): Promise<void> {
	// The service dates a request by the real clock, and the phones judge its expiry by theirs.
	for (const phone of [roaster, taster]) await phone.setStandIns({ clockOffsetMs: 0 });
	await pressControl(roaster.page, 'Requests', 'radio');
	await pressControl(roaster.page, 'Ask for data');
	await pressControl(roaster.page, /^Field/);
	await pressControl(roaster.page, 'Bean', 'radio');
	await roaster.page.getByLabel('From', { exact: true }).fill('2026-11-20');
	await roaster.page.getByLabel('To', { exact: true }).fill('2026-11-30');
	await pressControl(roaster.page, 'Send request');
}

async function previewAnswer({ page }: Phone): Promise<void> {
	await pressControl(page, 'Requests', 'radio');
	await pressControl(page, /From Roaster/);
	await pressControl(page, 'Answer');
	await pressControl(page, new RegExp(ANSWERED_BEAN), 'checkbox');
	await pressControl(page, 'Preview');
	await expect(getVisibleText(page, 'makes it Public for Roaster alone')).toBeVisible();
}

async function confirmAnswer({ page }: Phone): Promise<void> {
	await pressControl(page, 'Send 1 value');
	await expect(getVisibleText(page, 'Your answer was sent')).toBeVisible();
}

async function openConversation({ page }: Phone, memberName: RegExp): Promise<void> {
	for (const name of ['Members', memberName, 'Message']) await pressControl(page, name);
}

async function sendMessage(sender: Phone, recipientName: RegExp): Promise<void> {
	await openConversation(sender, recipientName);
	await sender.page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE_TEXT);
	await pressControl(sender.page, 'Send message');
	await expect(getVisibleText(sender.page, /^Sent/)).toBeVisible();
}

test('a post arrives with its photo', async ({ members: { roaster, taster } }) => {
	await previewPost(roaster, getSampleId('Espresso', 0));
	await expect(getVisibleText(roaster.page, /link can fetch it/)).toBeVisible();

	await confirmPost(roaster);

	await pressControl(taster.page, 'Posts', 'radio');
	await expect(taster.page.getByRole('img', { name: 'Photo' })).toBeVisible();
	await expectAccessible(taster.page);
});

test('a reply reaches the post’s author', async ({ members: { roaster, taster } }) => {
	for (const { page } of [roaster, taster]) await pressControl(page, 'Posts', 'radio');
	await postEntry(roaster, getSampleId('Espresso', 0));

	await pressControl(taster.page, /Sweeter than yesterday/);
	await taster.page.getByRole('textbox', { name: 'Reply' }).fill('Which basket?');
	await pressControl(taster.page, 'Send reply');

	await pressControl(roaster.page, /1 new reply/);
	await expect(getVisibleText(roaster.page, 'Which basket?')).toBeVisible();
	await expectAccessible(taster.page);
});

test('Compare starts at five posts', async ({ members: { roaster, taster } }) => {
	await postEntry(roaster, getSampleId('Espresso', 0));
	await pressControl(taster.page, 'Compare', 'radio');
	await expect(getVisibleText(taster.page, 'Too few posts to compare')).toBeVisible();

	for (const phone of [roaster, taster]) {
		for (const entryIndex of [1, 2])
			await postEntry(phone, getSampleId('Espresso', entryIndex));
	}

	await expect(getVisibleText(taster.page, 'From 5 posts by 2 members.')).toBeVisible();
	// A banner that fades out during the check would fail its contrast rule.
	await expect(getVisibleText(taster.page, /^Sharing with/)).toBeHidden();
	await expectAccessible(taster.page);
});

test('an answer reaches a requester who was offline', async ({ members }) => {
	const { roaster, taster } = members;
	await requestBeans(members);
	await previewAnswer(taster);
	await expectAccessible(taster.page);
	await roaster.setStandIns({ isForeground: false });

	await confirmAnswer(taster);
	await roaster.setStandIns({ isForeground: true });

	await expect(getVisibleText(roaster.page, ANSWERED_BEAN)).toBeVisible();
});

test('a message is delivered to a member who was offline', async ({ members }) => {
	const { roaster, taster } = members;
	await roaster.setStandIns({ isForeground: false });

	await sendMessage(taster, /^Roaster/);
	await roaster.setStandIns({ isForeground: true });

	await openConversation(roaster, /^Taster/);
	await expect(getVisibleText(roaster.page, MESSAGE_TEXT)).toBeVisible();
	await expect(getVisibleText(taster.page, /^Delivered/)).toBeVisible();
});

test('the database holds no private plaintext', async ({ community, members }) => {
	const { roaster, taster } = members;
	await postEntry(roaster, getSampleId('Espresso', 0));
	await requestBeans(members);
	await previewAnswer(taster);
	// The service keeps an envelope only until it is delivered.
	await roaster.setStandIns({ isForeground: false });
	await confirmAnswer(taster);
	await pressControl(taster.page, 'Back');
	await sendMessage(taster, /^Roaster/);

	const dumpBeforeDelivery = await community.dumpDatabase();
	await roaster.setStandIns({ isForeground: true });
	await expect(getVisibleText(taster.page, /^Delivered/)).toBeVisible();

	for (const dump of [dumpBeforeDelivery, await community.dumpDatabase()]) {
		expect(dump).toContain(getSampleId('Espresso', 0));
		expect(PRIVATE_TEXTS.filter((text) => dump.includes(text))).toEqual([]);
	}
});
