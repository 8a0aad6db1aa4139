import { signRecord } from '@tare/protocol/community/signatures';

import { removeMember } from '../../src/services/member-service';
import { publishRecord } from '../../src/services/record-service';
import {
	buildPost,
	buildReply,
	buildTopic,
	DOSE_FIELD_ID,
	TIME_FIELD_ID,
} from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

let context, author, reader, topicId;

beforeEach(async () => {
	({ context, author, reader, topicId } = await startCommunityWithTopic());
});

test.each([
	[undefined, ['member']],
	[2, ['member', ...Array(25).fill('envelope-failure')]],
])(
	'tells a sender with API version %p only of the failures that it can read',
	async (apiVersion, expectedTypes) => {
		for (let index = 0; index < 25; index += 1) await author.sendEnvelope(reader);
		author.apiVersion = apiVersion;

		await removeMember(context, reader.publicKey);

		expect((await author.fetchChanges()).map(({ type }) => type)).toEqual(expectedTypes);
	},
);

test('skips more than 500 posts in catch-up, except the caller’s own and their replies', async () => {
	const ownPostId = await reader.publishRecord('post', buildPost(topicId));
	const otherPostId = await author.publishRecord('post', buildPost(topicId));
	for (const postId of [ownPostId, otherPostId])
		await author.publishRecord('reply', buildReply(postId));
	for (let index = 0; index < 500; index += 1) {
		await publishRecord(
			context,
			author.publicKey,
			signRecord('post', buildPost(topicId), author.signer),
		);
	}
	reader.apiVersion = 2;

	expect(await reader.fetchChangePage()).toMatchObject({
		isHistorySkipped: true,
		hasMore: false,
		changes: [
			{ data: { kind: 'post', authorKey: reader.publicKey } },
			{ data: { kind: 'reply', payload: expect.stringContaining(ownPostId) } },
		],
	});
});

test('refuses catch-up from a checkpoint that the database lacks', async () => {
	await expect(reader.callRoute('GET', '/changes?checkpoint=1.lost')).rejects.toThrow(
		'unknown-cursor',
	);
});

test('refuses a topic whose name looks like another’s', async () => {
	await author.publishRecord('topic', buildTopic('Café crème'));

	await expect(reader.publishRecord('topic', buildTopic('cafe  CREME'))).rejects.toThrow(
		'topic-name-taken',
	);
});

test('samples the numeric values of the posts in a window, latest first', async () => {
	await author.publishRecord('post', buildPost(topicId, { measuredAt: 1 }));
	await author.publishRecord('post', buildPost(topicId, { measuredAt: 3 }));
	await reader.publishRecord(
		'post',
		buildPost(topicId, { measuredAt: 2, values: { [TIME_FIELD_ID]: 30 } }),
	);

	expect(await reader.callRoute('GET', `/topics/${topicId}/samples?from=2`)).toEqual({
		fieldIds: [DOSE_FIELD_ID, TIME_FIELD_ID],
		samples: [
			[0, [18, 27]],
			[1, [null, 30]],
		],
	});
});
