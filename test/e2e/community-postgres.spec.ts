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
import { type PostgresCommunity, runWithPostgresCommunity } from '@test/browser/postgres-community';

const MESSAGE_TEXT = 'Swap a bag next week?';
/** The sample entries of November have this bean, and none of them is posted. */
const ANSWERED_BEAN = 'Colombia Huila';

const test = baseTest.extend<{ community: PostgresCommunity }>({
	community: ({ context, monitor }, provideFixture) =>
		runWithPostgresCommunity(async (community) => {
			monitor.allowOrigin(community.url);
			await provideFixture(community);
			await Promise.all(context.pages().map((page) => page.close()));
		}),
});

test('two members post, reply, compare, message and exchange data on PostgreSQL', async ({
	community,
	openPhone,
}) => {
	test.slow();
	const roaster = await openPhone({
		device: 'roaster',
		displayName: 'Roaster',
		sampleData: 'year',
	});
	const taster = await openPhone({ device: 'taster', displayName: 'Taster', sampleData: 'year' });
	const dumps: string[] = [];

	await test.step('join the community and a topic', async () => {
		await joinCommunity(roaster, community.invitationLink);
		await joinCommunity(taster, community.invitationLink);
		await addTopic(roaster, 'Espresso');
		await joinTopic(taster, 'Espresso');
		await expect(
			roaster.page.getByRole('button', { name: /Espresso.*2 members/ }),
		).toBeVisible();
	});

	await test.step('post with a photo', async () => {
		await pressControl(roaster.page, 'Posts', 'radio');
		await previewPost(roaster, getSampleId('Espresso', 0));
		await expect(getVisibleText(roaster.page, /link can fetch it/)).toBeVisible();
		await confirmPost(roaster);

		await pressControl(taster.page, 'Posts', 'radio');
		await expect(taster.page.getByRole('img', { name: 'Photo' })).toBeVisible();
		await expectAccessible(taster.page);
	});

	await test.step('reply', async () => {
		await pressControl(taster.page, /Sweeter than yesterday/);
		await taster.page.getByRole('textbox', { name: 'Reply' }).fill('Which basket?');
		await pressControl(taster.page, 'Send reply');

		await pressControl(roaster.page, /1 new reply/);
		await expect(getVisibleText(roaster.page, 'Which basket?')).toBeVisible();
		await expectAccessible(taster.page);
		for (const { page } of [roaster, taster]) await pressControl(page, 'Back');
	});

	await test.step('compare', async () => {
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

	await test.step('request and answer', async () => {
		// The service dates a request by the real clock, and the phones judge its expiry by theirs.
		for (const phone of [roaster, taster]) await phone.setStandIns({ clockOffsetMs: 0 });
		await pressControl(roaster.page, 'Requests', 'radio');
		await pressControl(roaster.page, 'Ask for data');
		await pressControl(roaster.page, /^Field/);
		await pressControl(roaster.page, 'Bean', 'radio');
		await roaster.page.getByLabel('From', { exact: true }).fill('2026-11-20');
		await roaster.page.getByLabel('To', { exact: true }).fill('2026-11-30');
		await pressControl(roaster.page, 'Send request');

		await pressControl(taster.page, 'Requests', 'radio');
		await pressControl(taster.page, /From Roaster/);
		// The service keeps an envelope only until it is delivered.
		await roaster.setStandIns({ isForeground: false });
		await pressControl(taster.page, 'Answer');
		await pressControl(taster.page, new RegExp(ANSWERED_BEAN), 'checkbox');
		await pressControl(taster.page, 'Preview');
		await expect(
			getVisibleText(taster.page, 'makes it Public for Roaster alone'),
		).toBeVisible();
		await expectAccessible(taster.page);
		await pressControl(taster.page, 'Send 1 value');
		await expect(getVisibleText(taster.page, 'Your answer was sent')).toBeVisible();
		dumps.push(await community.dumpDatabase());

		await roaster.setStandIns({ isForeground: true });
		await expect(getVisibleText(roaster.page, ANSWERED_BEAN)).toBeVisible();
	});

	await test.step('message', async () => {
		await roaster.setStandIns({ isForeground: false });
		for (const name of ['Back', 'Members', /^Roaster/, 'Message'])
			await pressControl(taster.page, name);
		await taster.page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE_TEXT);
		await pressControl(taster.page, 'Send message');
		await expect(getVisibleText(taster.page, /^Sent/)).toBeVisible();
		dumps.push(await community.dumpDatabase());

		await roaster.setStandIns({ isForeground: true });
		for (const name of ['Back', 'Members', /^Taster/, 'Message'])
			await pressControl(roaster.page, name);
		await expect(getVisibleText(roaster.page, MESSAGE_TEXT)).toBeVisible();
		await expect(getVisibleText(taster.page, /^Delivered/)).toBeVisible();
	});

	await test.step('the database holds nothing private in clear', async () => {
		for (const dump of [...dumps, await community.dumpDatabase()]) {
			expect(dump).toContain(getSampleId('Espresso', 0));
			for (const privateText of [
				MESSAGE_TEXT,
				ANSWERED_BEAN,
				getSampleId('Espresso', 3),
				'Blood pressure',
			]) {
				expect(dump).not.toContain(privateText);
			}
		}
	});
});
