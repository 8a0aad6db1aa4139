import { infoSchema } from '@tare/protocol/community/routes';
import { DAY_MS } from '@tare/protocol/time';

import { generateToken } from '../../src/cryptography';
import { revokeInvitation } from '../../src/services/invitation-service';
import { startCommunity } from '../support/test-community';

let community;
let client;

beforeEach(async () => {
	community = await startCommunity();
	client = community.createClient();
});

test('describes the community to a non-member', async () => {
	expect(infoSchema.parse(await client.callRoute('GET', '/info'))).toEqual({
		name: 'Test Club',
		host: 'community.test',
		description: 'A community for tests.',
		mediaNotice: 'Anyone holding a photo’s link can fetch it.',
	});
});

test('admits the holder of an invitation', async () => {
	const { token } = await community.issueInvitation();

	await client.joinCommunity(token, 'Roaster');

	expect(await client.fetchChanges()).toMatchObject([
		{
			type: 'member',
			data: { publicKey: client.publicKey, displayName: 'Roaster', status: 'active' },
		},
	]);
});

test('refuses an unknown invitation', async () => {
	await expect(client.joinCommunity(generateToken())).rejects.toMatchObject({
		status: 404,
		code: 'invitation-not-found',
	});
});

test('refuses an expired invitation', async () => {
	const { token } = await community.issueInvitation();

	community.advanceClock(7 * DAY_MS);

	await expect(client.joinCommunity(token)).rejects.toThrow('invitation-expired');
});

test('refuses a revoked invitation', async () => {
	const { id, token } = await community.issueInvitation();

	await revokeInvitation(community.context, id);

	await expect(client.joinCommunity(token)).rejects.toThrow('invitation-revoked');
});

test('refuses a used-up invitation', async () => {
	const { token } = await community.issueInvitation(1);

	await community.createClient().joinCommunity(token);

	await expect(client.joinCommunity(token)).rejects.toThrow('invitation-exhausted');
});

test('keeps to the use limit when people join concurrently', async () => {
	const { token } = await community.issueInvitation(2);

	const results = await Promise.allSettled(
		Array.from({ length: 6 }, () => community.createClient().joinCommunity(token)),
	);

	expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
});

test('counts a repeated join as one use', async () => {
	const { token } = await community.issueInvitation(1);

	await client.joinCommunity(token);
	await client.joinCommunity(token);

	expect(await community.context.store.listInvitations()).toMatchObject([{ useCount: 1 }]);
});

test.each(['', 'a'.repeat(41), 'a\0b'])('refuses the display name %j', async (displayName) => {
	const { token } = await community.issueInvitation();

	await expect(client.joinCommunity(token, displayName)).rejects.toThrow('invalid-input');
});

test('refuses a small-order key, for which anyone can sign', async () => {
	const { token: invitationToken } = await community.issueInvitation();
	const { challenge } = await client.signNewChallenge();
	const publicKey = '01'.padEnd(64, '0');
	const signature = publicKey.padEnd(128, '0');
	const body = { publicKey, challenge, signature, invitationToken, displayName: 'Member' };

	await expect(client.callRoute('POST', '/members', body)).rejects.toThrow('invalid-signature');
});
