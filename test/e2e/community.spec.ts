import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { encodeInvitation } from '@tare/protocol/community/invitation';
import {
	getInvitationPath,
	getVisibleText,
	joinCommunity,
	joinTopic,
	postEntry,
	pressControl,
	readPublicKey,
} from '@test/browser/community-steps';
import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';

import { createInvitation } from '../../server/src/services/invitation-service';
import { removeMember } from '../../server/src/services/member-service';

const FAILED_REQUEST_PATTERN = /Failed to load resource|WebSocket/;

test('a listening server receives no connection until "Use this service"', async ({
	openPhone,
	monitor,
}) => {
	let connectionCount = 0;
	const server = createServer((socket) => {
		connectionCount += 1;
		socket.destroy();
	});
	await once(server.listen(0, '127.0.0.1').unref(), 'listening');
	const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
	const qrText = encodeInvitation({
		origin,
		name: 'Test Club',
		description: '',
		mediaNotice: '',
		token: '0'.repeat(64),
		expiresAt: Date.UTC(2100, 0),
	});
	const phone = await openPhone({ path: '/join', standIns: { qrText } });
	const { page } = phone;

	await pressControl(page, 'Scan a QR code');
	await expect(page.getByRole('heading', { name: 'Test Club' })).toBeVisible();
	await expectAccessible(page);
	await pressControl(page, 'Cancel');
	await phone.restartApp('/join');
	await pressControl(page, 'Scan a QR code');
	await expect(page.getByRole('heading', { name: 'Test Club' })).toBeVisible();
	expect(connectionCount).toBe(0);

	monitor.allowOrigin(origin);
	monitor.allowConsoleError(FAILED_REQUEST_PATTERN);
	await pressControl(page, 'Use this service');
	await expect(getVisibleText(page, 'Tare couldn’t reach this community')).toBeVisible();
	expect(connectionCount).toBeGreaterThan(0);
	server.close();
});

test('a link that is opened before onboarding waits until after it', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity();
	const { page } = await openPhone({
		isOnboarded: false,
		path: getInvitationPath(community.invitationLink),
	});

	await page.getByRole('textbox').fill('Roaster');
	await pressControl(page, 'Start my journal');
	await expect(page.getByRole('dialog', { name: 'Harbour Coffee Club' })).toBeVisible();

	monitor.allowOrigin(community.url);
	await pressControl(page, 'Use this service');
	await expect(getVisibleText(page, 'Connected · 1 member')).toBeVisible();
	await pressControl(page, 'Back');
	await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test('joining again returns to the community screen that is already open', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const { url, context, invitationLink } = await startCommunity();
	monitor.allowOrigin(url);
	monitor.allowConsoleError(FAILED_REQUEST_PATTERN);
	const phone = await openPhone();
	const { page } = phone;
	await joinCommunity(phone, invitationLink);
	await removeMember(context, await readPublicKey(phone));
	await pressControl(page, 'Use an invitation');
	const invitation = await createInvitation(context, { lifetimeDays: 1, maxUseCount: 1 });
	await phone.setStandIns({ clipboardText: encodeInvitation(invitation) });

	await pressControl(page, 'Paste an invitation');
	await pressControl(page, 'Use this service');
	await expect(getVisibleText(page, /^Connected/)).toBeVisible();
	await pressControl(page, 'Back');

	await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test('a post waits while the service is offline, and fails with the reason when it refuses', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	monitor.allowConsoleError(FAILED_REQUEST_PATTERN);
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await joinCommunity(phone, community.invitationLink);
	await joinTopic(phone, 'Espresso');
	await pressControl(page, 'Posts', 'radio');

	community.setSwitches({ isOffline: true });
	await postEntry(phone, getSampleId('Espresso', 1));
	await expect(getVisibleText(page, /^Unreachable/)).toBeVisible();
	await expect(getVisibleText(page, 'Sends when the community is back')).toBeVisible();

	community.setSwitches({ isOffline: false, isRefusing: true });
	await phone.setStandIns({ connectionType: 'cellular' });
	await expect(
		getVisibleText(page, 'Not sent: This community is not accepting anything'),
	).toBeVisible();

	community.setSwitches({ isRefusing: false });
	await pressControl(page, 'Send post again');
	await expect(page.getByRole('button', { name: /You.*Sent/ })).toBeVisible();
});

test('the Feed shows the posts of a joined topic until the user leaves', async ({
	openPhone,
	startCommunity,
	monitor,
}) => {
	const community = await startCommunity({ hasSampleMembers: true });
	monitor.allowOrigin(community.url);
	const phone = await openPhone();
	const { page } = phone;
	await joinCommunity(phone, community.invitationLink);
	await joinTopic(phone, 'Espresso');

	await pressControl(page, 'Back');
	await expect(getVisibleText(page, 'Sweet and syrupy')).toBeVisible();

	await phone.navigateTo(`/community?communityId=${encodeURIComponent(community.url)}`);
	await pressControl(page, 'Community options');
	await pressControl(page, 'Leave community');
	await expect(getVisibleText(page, 'Copies you already sent remain')).toBeVisible();
	await pressControl(page, 'Leave');
	await expect(getVisibleText(page, 'You left Harbour Coffee Club')).toBeVisible();
	await expect(getVisibleText(page, 'No entries yet')).toBeVisible();
});
