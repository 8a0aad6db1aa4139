import { DAY_MS } from '@/domain/time';
import { encodeInvitation } from '@tare/protocol/community/invitation';
import { captureScreen } from '@test/browser/capture-screen';
import {
	addTopic,
	getVisibleText,
	joinCommunity,
	postEntry,
	pressControl,
} from '@test/browser/community-steps';
import { expect, getSampleId, test } from '@test/browser/fixtures';

const LONG_NAME = 'Northern Lakes Water Monitoring Society.';
const LONG_TEXT = 'Readings from the upper and lower shore, taken before sunrise. '.repeat(4);

test.beforeEach(({ monitor }) => monitor.allowConsoleError(/Failed to load resource|WebSocket/));

test('joining an empty community', async ({ openPhone, startCommunity, monitor }) => {
	const community = await startCommunity();
	monitor.allowOrigin(community.url);
	const phone = await openPhone({ path: '/join' });
	const { page } = phone;
	await captureScreen(page, 'community-join');
	await pressControl(page, 'Scan a QR code');
	await captureScreen(page, 'community-join-scan');
	await phone.setStandIns({ qrText: 'not an invitation' });
	await expect(page.getByRole('alert')).toBeVisible();
	await captureScreen(page, 'community-join-malformed');

	const description = 'Home baristas comparing shots on the same beans each week.';
	await phone.setStandIns({
		clipboardText: encodeInvitation({ ...community.invitation, description }),
	});
	await pressControl(page, 'Paste an invitation');
	await captureScreen(page, 'community-preview');
	community.setSwitches({ isOffline: true });
	await pressControl(page, 'Use this service');
	await expect(page.getByRole('alert')).toBeVisible();
	await captureScreen(page, 'community-preview-unreachable');
	community.setSwitches({ isOffline: false });
	await pressControl(page, 'Use this service');
	await expect(getVisibleText(page, 'These details have changed')).toBeVisible();
	await captureScreen(page, 'community-preview-changed');
	await pressControl(page, 'Use this service');
	await expect(getVisibleText(page, 'No posts yet')).toBeVisible();

	for (const section of ['Posts', 'Topics', 'Compare', 'Requests']) {
		await pressControl(page, section, 'radio');
		await captureScreen(page, `community-${section.toLowerCase()}-empty`);
	}
});

test('posts, topics and members', async ({ openPhone, startCommunity, monitor }) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const phone = await openPhone({ sampleData: 'year', displayName: 'Barista' });
	const { page } = phone;
	await joinCommunity(phone, community.invitationLink);
	await pressControl(page, /Sweet and syrupy/);
	await captureScreen(page, 'community-topic-join');
	await pressControl(page, 'Join topic');
	await captureScreen(page, 'community-posts');
	await pressControl(page, 'Post an entry');
	await captureScreen(page, 'community-post-entry');
	await pressControl(page, 'New entry');
	await pressControl(page, 'Close');
	await pressControl(page, 'Topics', 'radio');
	await captureScreen(page, 'community-topics');
	await pressControl(page, 'Compare', 'radio');
	await expect(getVisibleText(page, 'Community median')).toBeVisible();
	await captureScreen(page, 'community-compare');
	await pressControl(page, 'Members');
	await captureScreen(page, 'community-members');
	await pressControl(page, /^Roaster/);
	await captureScreen(page, 'community-member');
	await pressControl(page, 'Back');
	await pressControl(page, 'Back');

	await pressControl(page, 'Posts', 'radio');
	await pressControl(page, /Sweet and syrupy/);
	for (const [text, expectedState] of [
		['An 18 g basket.', /^Sent/],
		['And a paper filter.', /^Not sent/],
	] as const) {
		await page.getByRole('textbox', { name: 'Reply' }).fill(text);
		await pressControl(page, 'Send reply');
		await expect(getVisibleText(page, expectedState)).toBeVisible();
		community.setSwitches({ isRefusing: true });
	}
	await getVisibleText(page, 'can read it').scrollIntoViewIfNeeded();
	await captureScreen(page, 'community-replies');
	await pressControl(page, 'Back');

	community.setSwitches({ isOffline: true });
	await postEntry(phone, getSampleId('Espresso', 1));
	await expect(getVisibleText(page, /^Unreachable/)).toBeVisible();
	await expect(getVisibleText(page, /^Sharing with/)).toBeHidden();
	await captureScreen(page, 'community-posts-unreachable');
	await pressControl(page, 'Compare', 'radio');
	await pressControl(page, /^Period/);
	await pressControl(page, '7 days', 'radio');
	await captureScreen(page, 'community-compare-unreachable');
	await pressControl(page, 'Community options');
	await pressControl(page, 'Leave community');
	await captureScreen(page, 'community-leave');
	await pressControl(page, 'Cancel');
	await pressControl(page, 'Topics', 'radio');
	await pressControl(page, 'Add a topic');
	await captureScreen(page, 'community-topic-add');
});

test('data requests', async ({ openPhone, startCommunity, monitor }) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const requester = await openPhone({ device: 'requester', displayName: 'Importer' });
	const member = await openPhone({ sampleData: 'year' });
	for (const phone of [requester, member]) {
		await joinCommunity(phone, community.invitationLink);
		await pressControl(phone.page, 'Requests', 'radio');
	}

	await pressControl(requester.page, 'Ask for data');
	await requester.page
		.getByRole('textbox', { name: 'Note' })
		.fill('Choosing a basket size for the club’s machine.');
	await captureScreen(requester.page, 'community-request-new');
	await pressControl(requester.page, 'Send request');
	await captureScreen(requester.page, 'community-request-own');

	await captureScreen(member.page, 'community-requests');
	await pressControl(member.page, /From Importer/);
	await captureScreen(member.page, 'community-request');
	await pressControl(member.page, 'Answer');
	await captureScreen(member.page, 'community-answer-unlinked');
	for (const name of ['Choose a topic', 'Join topic', 'Select all'])
		await pressControl(member.page, name);
	await captureScreen(member.page, 'community-answer-pick');
	await pressControl(member.page, 'Preview');
	await captureScreen(member.page, 'community-answer-preview');
	await pressControl(member.page, /^Send \d+ values/);
	await expect(getVisibleText(requester.page, 'No answers yet')).toBeHidden();
	await captureScreen(requester.page, 'community-request-answers');

	await pressControl(member.page, 'Back');
	await member.advanceClock(13 * DAY_MS);
	await pressControl(member.page, /From Roaster/);
	await captureScreen(member.page, 'community-request-expired');
});

test('long content', async ({ openPhone, startCommunity, monitor }) => {
	const community = await startCommunity();
	monitor.allowOrigin(community.url);
	const details = { name: LONG_NAME, description: LONG_TEXT };
	Object.assign(community.context.community, details);
	const phone = await openPhone({
		sampleData: 'long-content',
		displayName: LONG_NAME,
		path: '/people?section=communities',
	});
	const { page } = phone;
	await captureScreen(page, 'community-list-empty');
	await joinCommunity(phone, encodeInvitation({ ...community.invitation, ...details }));
	await addTopic(phone, '.{40}');
	await pressControl(page, /Joined/);
	await captureScreen(page, 'community-topic-long');
	await pressControl(page, 'Leave topic');
	await pressControl(page, 'Cancel');

	await pressControl(page, 'Compare', 'radio');
	await expect(getVisibleText(page, 'Too few posts to compare')).toBeVisible();
	await captureScreen(page, 'community-compare-too-few');

	await pressControl(page, 'Requests', 'radio');
	await pressControl(page, 'Ask for data');
	await page.getByRole('textbox', { name: 'Note' }).fill(LONG_TEXT);
	await pressControl(page, 'Send request');
	await pressControl(page, 'Back');
	await captureScreen(page, 'community-requests-long');
	await pressControl(page, 'Back');
	await captureScreen(page, 'community-list');
	for (const name of [/^Northern Lakes/, 'Community options', 'About this service'])
		await pressControl(page, name);
	await captureScreen(page, 'community-about-long');
});
