import { captureScreen } from '@test/browser/capture-screen';
import {
	getInvitationPath,
	getVisibleText,
	joinCommunity,
	joinTopic,
	postEntry,
	pressControl,
	readPublicKey,
} from '@test/browser/community-steps';
import { expect, getSampleId, test } from '@test/browser/fixtures';

import { removeMember } from '../../server/src/services/member-service';

test.beforeEach(({ monitor }) => monitor.allowConsoleError(/Failed to load resource|WebSocket/));

test('records that are not on this phone', async ({ openPhone }) => {
	const phone = await openPhone();
	for (const path of ['community', 'community/member', 'community/request']) {
		await phone.navigateTo(`/${path}`);
		await captureScreen(phone.page, `${path.replace('/', '-')}-not-found`);
	}
});

test('scanning without the camera', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/join', standIns: { cameraPermission: 'denied' } });
	await pressControl(page, 'Scan a QR code');
	await captureScreen(page, 'community-join-denied');
});

test('a membership from its first post to its removal', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const phone = await openPhone({ sampleData: 'year', path: '/people?section=communities' });
	const { page } = phone;
	await joinCommunity(phone, community.invitationLink);
	await joinTopic(phone, 'Espresso');
	await postEntry(phone, getSampleId('Espresso', 0));
	await pressControl(page, 'Back');
	await expect(getVisibleText(page, /^Sharing with/)).toBeHidden();
	await captureScreen(page, 'community-list-requests');

	await phone.navigateTo(getInvitationPath(community.invitationLink));
	await captureScreen(page, 'community-join-again');

	await pressControl(page, /already joined/);
	await captureScreen(page, 'community-posts-own');

	await pressControl(page, /^You/);
	await page.getByRole('button', { name: /^Remove post/ }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'community-replies-own');

	await pressControl(page, 'Back');
	community.setSwitches({ delayMs: 9000 });
	await pressControl(page, 'Compare', 'radio');
	await captureScreen(page, 'community-compare-loading');

	community.setSwitches({ delayMs: 0 });
	await pressControl(page, 'Posts', 'radio');
	await removeMember(community.context, await readPublicKey(phone));
	await expect(getVisibleText(page, /^No longer a member/)).toBeVisible();
	await captureScreen(page, 'community-removed');

	await phone.setStandIns({ clipboardText: community.invitationLink });
	for (const name of ['Use an invitation', 'Paste an invitation', 'Use this service'])
		await pressControl(page, name);
	await captureScreen(page, 'community-preview-refused');
});

test('a post that arrives while the list is scrolled', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const reader = await openPhone();
	const author = await openPhone({
		device: 'author',
		displayName: 'Importer',
		sampleData: 'year',
	});
	for (const phone of [reader, author]) await joinCommunity(phone, community.invitationLink);
	await joinTopic(author, 'Espresso');
	await getVisibleText(reader.page, 'Sweet and syrupy').hover();
	await reader.page.mouse.wheel(0, 600);

	await postEntry(author, getSampleId('Espresso', 1));
	await expect(reader.page.getByRole('button', { name: '1 new' })).toBeVisible();
	await captureScreen(reader.page, 'community-posts-new');

	await pressControl(reader.page, '1 new');
	await expect(reader.page.getByRole('button', { name: /^Importer/ })).toBeInViewport();
});
