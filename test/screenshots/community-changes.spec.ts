import { randomUUID } from 'node:crypto';

import { deriveRecordId } from '@tare/protocol/community/records';
import { signRecord } from '@tare/protocol/community/signatures';
import { captureScreen } from '@test/browser/capture-screen';
import {
	getVisibleText,
	joinCommunity,
	joinTopic,
	postEntry,
	pressControl,
	readPublicKey,
} from '@test/browser/community-steps';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { openMemoryDatabase } from '@test/support/memory-database';

import { createSampleSigners } from '../../dev/community/sample-members';
import { publishRecord } from '../../server/src/services/record-service';

const ENTRY_ID = getSampleId('Running', 0);

let database, community, phone, page;

test.beforeEach(async ({ openPhone, startCommunity, monitor }) => {
	monitor.allowConsoleError(/Failed to load resource|WebSocket/);
	database = openMemoryDatabase();
	community = await startCommunity({ hasSampleMembers: true, store: database.store });
	monitor.allowOrigin(community.url);
	phone = await openPhone({ sampleData: 'year', path: '/people?section=communities' });
	({ page } = phone);
	await joinCommunity(phone, community.invitationLink);
	await joinTopic(phone, 'Running');
	await postEntry(phone, ENTRY_ID);
	await pressControl(page, 'Posts', 'radio');
	await expect(page.getByRole('button', { name: /^You.*Sent/ })).toBeVisible();
	await expect(getVisibleText(page, /^Sharing with/)).toBeHidden();
});

async function receiveReply() {
	const signer = createSampleSigners(community.url).get('Coach');
	const postId = deriveRecordId('post', await readPublicKey(phone), ENTRY_ID);
	const reply = { id: randomUUID(), postId, text: 'Steady pace. Was that the river loop?' };
	await publishRecord(
		community.context,
		signer.keyPair.publicKey,
		signRecord('reply', reply, signer),
	);
}

async function openLeaveDialog() {
	await pressControl(page, 'Community options');
	await pressControl(page, 'Leave community');
}

test('a reply to the user’s post, until it is read', async () => {
	await receiveReply();
	await expect(getVisibleText(page, '1 new reply')).toBeVisible();
	await captureScreen(page, 'community-posts-unread');

	await pressControl(page, 'Back');
	await expect(page.getByRole('tab', { name: 'People, 1 unread' })).toBeVisible();
	await captureScreen(page, 'community-list-unread');

	for (const name of ['1 new reply', /^You/, 'Back', 'Back']) await pressControl(page, name);
	await expect(page.getByRole('tab', { name: 'People', exact: true })).toBeVisible();
});

test('the user’s post after leaving and joining again', async () => {
	await receiveReply();
	await openLeaveDialog();
	await pressControl(page, 'Leave');
	await expect(getVisibleText(page, /^You left/)).toBeVisible();
	await joinCommunity(phone, community.invitationLink);
	await expect(getVisibleText(page, /^You left/)).toBeHidden();

	await pressControl(page, /^You/);
	await expect(getVisibleText(page, /river loop/)).toBeVisible();
	await captureScreen(page, 'community-own-post');
});

test('a post that a restore lost', async () => {
	const dump = database.createDump();
	await postEntry(phone, getSampleId('Running', 1));
	await expect(page.getByRole('button', { name: /^You.*Sent/ })).toHaveCount(2);

	community.setSwitches({ isOffline: true });
	Object.assign(database.store, openMemoryDatabase(dump).store);
	community.setSwitches({ isOffline: false });
	await expect(getVisibleText(page, 'Send again')).toBeVisible();
	await expect(getVisibleText(page, /^Sharing with/)).toBeHidden();
	await captureScreen(page, 'community-posts-lost');

	await pressControl(page, 'Send post again');
	await expect(page.getByRole('button', { name: /^You.*Sent/ })).toHaveCount(2);
});

test('a reply that a restore lost with its post', async () => {
	const dump = database.createDump();
	await postEntry(phone, getSampleId('Running', 1));
	const ownPosts = page.getByRole('button', { name: /^You.*Sent/ });
	await expect(ownPosts).toHaveCount(2);
	await ownPosts.filter({ hasText: 'ridge at sunrise' }).click();
	await page.getByRole('textbox', { name: 'Reply' }).fill('The last kilometre was uphill.');
	await pressControl(page, 'Send reply');
	await expect(page.getByRole('button', { name: 'Remove reply' })).toBeVisible();
	await pressControl(page, 'Back');

	community.setSwitches({ isOffline: true });
	Object.assign(database.store, openMemoryDatabase(dump).store);
	community.setSwitches({ isOffline: false });

	await expect(
		getVisibleText(page, 'Your reply to a post that is no longer listed'),
	).toBeVisible();
	await getVisibleText(page, 'The last kilometre was uphill.').scrollIntoViewIfNeeded();
	await captureScreen(page, 'community-reply-lost');
});

test('a formula in Compare, a taken topic name and leaving offline', async () => {
	await pressControl(page, 'Compare', 'radio');
	await getVisibleText(page, /^Pace$/).scrollIntoViewIfNeeded();
	await captureScreen(page, 'community-compare-formula');

	await pressControl(page, 'Topics', 'radio');
	await pressControl(page, 'Add a topic');
	await pressControl(page, /^Espresso/, 'radio');
	await captureScreen(page, 'community-topic-name-taken');

	await pressControl(page, 'Close');
	community.setSwitches({ isOffline: true });
	await expect(getVisibleText(page, /^Unreachable/)).toBeVisible();
	await openLeaveDialog();
	await captureScreen(page, 'community-leave-offline');
});

test('a slow download, and a phone that cannot save', async () => {
	const setDownload = (progress) =>
		phone.evaluateInApp(
			({ statusStore }, downloadByCommunityId) =>
				statusStore
					.getState()
					.services.communities.store.setState({ downloadByCommunityId }),
			{ [community.url]: progress },
		);
	await setDownload({ fraction: 0.42 });
	await expect(getVisibleText(page, 'Receiving… 42%')).toBeVisible();
	await captureScreen(page, 'community-receiving');

	await setDownload(undefined);
	await phone.setStandIns({ isStorageWriteFailing: true });
	await receiveReply();
	await expect(getVisibleText(page, 'Can’t save on this phone')).toBeVisible();
	await captureScreen(page, 'community-write-failed');
});
