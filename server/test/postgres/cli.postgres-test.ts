import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS } from '@tare/protocol/time';

import { buildPost, buildReply, buildTopic } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { createDeployment } from '../support/test-deployment';

let deployment;

beforeEach(async () => {
	deployment = await createDeployment();
});

describe('invitations', () => {
	test('expire after --days', async () => {
		const { expiresAt } = await deployment.issueInvitation('--days', '30');

		expect(Math.round((expiresAt - Date.now()) / DAY_MS)).toBe(30);
	});

	test('are saved as a PNG with --png', async () => {
		const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tare-'));
		registerCleanup(() => rm(outputDirectory, { recursive: true }));
		const filePath = path.join(outputDirectory, 'invitation.png');

		await deployment.issueInvitation('--png', filePath);

		expect((await readFile(filePath)).toString('latin1', 1, 4)).toBe('PNG');
	});

	test('are listed with their status and use limit', async () => {
		const { id } = await deployment.issueInvitation('--uses', '25');
		await deployment.runCli('invitations', 'revoke', id);

		const { stdout } = await deployment.runCli('invitations', 'list');

		expect(stdout).toMatch(new RegExp(`${id} +revoked +0/25`));
	});
});

test.each([
	['invitations create --uses 0', 'Expected an integer from 1 to 10000'],
	['members remove abc', 'No member has key abc'],
	['posts remove abc', 'Expected an id from the list command'],
])('fails clearly on "%s"', async (command, expectedMessage) => {
	const { exitCode, stderr } = await deployment.runCli(...command.split(' '));

	expect(exitCode).toBe(1);
	expect(stderr).toContain(expectedMessage);
});

describe('with a running instance', () => {
	let member;

	beforeEach(async () => {
		member = await deployment.addMember(await deployment.startInstance(), 'Roaster\u001b[2J');
	});

	test('lists members without the control characters in their names', async () => {
		const { stdout } = await deployment.runCli('members', 'list');

		expect(stdout).toMatch(new RegExp(`${member.publicKey} +active .* Roaster \\[2J`));
	});

	test('closes the socket of a member that it removes', async () => {
		const disconnection = once(member.socket, 'disconnect');

		await deployment.runCli('members', 'remove', member.publicKey);

		expect(await disconnection).toContain('io server disconnect');
	});

	test('removes a listed post with its photo', async () => {
		const { post } = await member.publishPhotoPost(
			await member.publishRecord('topic', buildTopic()),
		);
		const { stdout } = await deployment.runCli('posts', 'list');

		await deployment.runCli('posts', 'remove', /^[\da-f-]{36}/m.exec(stdout)[0]);

		await expect(member.callRoute('GET', `/media/${post.mediaId}`)).rejects.toThrow(
			'media-not-found',
		);
	});

	test('lists a topic by its name', async () => {
		const topicId = await member.publishRecord('topic', buildTopic());

		const { stdout } = await deployment.runCli('topics', 'list');

		expect(stdout).toMatch(new RegExp(`${topicId} .* Espresso`));
	});

	test('tells connected members of a reply that it removes', async () => {
		const topicId = await member.publishRecord('topic', buildTopic());
		const postId = await member.publishRecord('post', buildPost(topicId));
		const recordId = await member.publishRecord('reply', buildReply(postId));

		await deployment.runCli('replies', 'remove', recordId);

		const { data } = await member.waitForEvent('record:remove');
		expect(data).toMatchObject({ recordId, removedBy: 'organiser' });
	});
});
