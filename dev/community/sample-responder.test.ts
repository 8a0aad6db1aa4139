import { decodeAnswer } from '@tare/protocol/community/answer';
import { decryptEnvelope } from '@tare/protocol/community/encryption';
import { parseRecord } from '@tare/protocol/community/signatures';

import { createSampleResponder } from './sample-responder';
import { startCommunityStandIn } from './start-community-stand-in';
import { buildDataRequest } from '../../server/test/support/builders';
import { registerCleanup } from '../../server/test/support/cleanup';
import { TestClient } from '../../server/test/support/test-client';

let member, post, sendResponses;

beforeEach(async () => {
	const standIn = await startCommunityStandIn({ hasSampleMembers: true });
	registerCleanup(standIn.close);
	sendResponses = await createSampleResponder(standIn.context);
	member = new TestClient(standIn.url, standIn.url);
	await member.joinCommunity(standIn.invitation.token);
	await member.openSocket();
	await member.fetchChanges();
	post = parseRecord((await member.fetchPosts()).records[0]);
});

test('a sample member acknowledges a message', async () => {
	const { id } = await member.sendEnvelope({ publicKey: post.authorKey });

	await sendResponses();

	expect(await member.fetchChanges()).toMatchObject([{ type: 'receipt', data: { id } }]);
});

test('a sample member answers a data request with a value that they posted', async () => {
	const { topicId, measuredAt, values } = post.payload;
	const [[fieldId, value]] = Object.entries(values);
	const date = new Date(measuredAt).toISOString().slice(0, 10);
	await member.publishRecord('request', {
		...buildDataRequest(topicId),
		fieldId,
		from: date,
		to: date,
	});

	await sendResponses();

	const answer = (await member.fetchChanges()).find(
		({ data }) => data.senderKey === post.authorKey,
	);
	expect(decodeAnswer(decryptEnvelope(answer.data, member.signer))).toContainEqual({
		measuredAt,
		value,
	});
});
