import { answerRequest } from '@/services/community/answer-service';
import { findJoinedTopic } from '@/services/community/joined-topics';
import { createReply } from '@/services/community/post-service';
import { createRequest } from '@/services/community/request-service';
import { sendTextMessage } from '@/services/message/message-service';
import { getFieldId } from '@test/support/builders';
import { startTopicWithTwoMembers } from '@test/support/community';
import { quarantineValues } from '@test/support/recovery';

describe('a member of a community', () => {
	test.each(['communities', 'communityTopics', 'communityMembers', 'communityPosts'])(
		'reloads it after a salvage of %s',
		async (name) => {
			const { author, reader, topic } = await startTopicWithTwoMembers();
			await author.addPost(topic, { Dose: 18 });
			await reader.waitForRow('communityPosts');

			await quarantineValues(reader, name);
			await reader.waitForState('connected');
			await reader.waitForRow('communityPosts');

			const { communityTopics, communityMembers, entries } = reader.state;
			expect([communityTopics.size, communityMembers.size, entries.size]).toEqual([1, 2, 1]);
		},
	);

	/** `member` is in the background, so the answer stays queued. */
	async function queueAnswer() {
		const {
			community,
			author: member,
			reader: requester,
			topic,
			communityTopic,
		} = await startTopicWithTwoMembers();
		const requestId = await createRequest(requester.services, community.url, {
			topicId: communityTopic.recordId,
			fieldId: getFieldId(topic, 'Dose'),
			from: '2027-01-01',
			to: '2027-01-09',
		});
		await member.waitForRow('dataRequests');
		member.adapters.appLifecycle.setForeground(false);
		const entries = [await member.addEntry(topic, { Dose: 18 })];
		const [fieldPair] = findJoinedTopic(member.state, community.url, topic.id).fieldPairs;
		await answerRequest(member.services, {
			requestId,
			requesterName: 'Taster',
			fieldPair,
			entries,
		});
		return { member, requester };
	}

	test.each(['identities', 'dataRequests'])(
		'still sends a queued answer after a salvage of %s',
		async (name) => {
			const { member, requester } = await queueAnswer();

			await quarantineValues(member, name);
			member.adapters.appLifecycle.setForeground(true);

			expect(await requester.waitForRow('dataAnswers')).toMatchObject({
				points: [{ value: 18 }],
			});
		},
	);

	test.each(['outbox', 'manifest'])(
		'sees a queued answer as not sent after a salvage of the %s',
		async (keyPrefix) => {
			const { member } = await queueAnswer();

			await quarantineValues(member, keyPrefix);

			expect(member.listRows('outbox')).toMatchObject([
				{ kind: 'answer', failure: { code: 'interrupted' } },
			]);
		},
	);

	test('sees a queued message, post and reply as not sent after a salvage of the outbox', async () => {
		const { community, author, reader, topic } = await startTopicWithTwoMembers();
		await author.addPost(topic, { Dose: 18 });
		const post = await author.waitForRow('communityPosts');
		await author.waitForEmptyOutbox();
		author.adapters.appLifecycle.setForeground(false);
		await sendTextMessage(author.services, reader.correspondent, 'Hello');
		await author.addPost(topic, { Dose: 19 });
		await createReply(author.services, community.url, post.recordId, 'Sweet');

		await quarantineValues(author, 'outbox');

		expect(author.listRows('outbox')).toMatchObject(
			['message', 'entry', 'reply'].map((kind) => ({
				kind,
				failure: { code: 'interrupted' },
			})),
		);
	});
});
