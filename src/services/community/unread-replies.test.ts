import { startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { createReply, markRepliesRead } from './post-service';

let community, author, reader, post;

beforeEach(async () => {
	const scenario = await startTopicWithTwoMembers();
	({ community, author, reader } = scenario);
	await author.addPost(scenario.topic, { Dose: 18 });
	post = await reader.waitForRow('communityPosts');
});

async function sendReply(sender) {
	await createReply(sender.services, community.url, post.recordId, 'Which basket?');
	for (const member of [author, reader]) {
		await waitUntil(() => member.listRows('communityReplies')[0]?.isPublished);
	}
}

function countUnreadReplies(member) {
	return member.listRows('communityReplies').filter(({ isUnread }) => isUnread).length;
}

test('another member’s reply is unread only for the author of the post', async () => {
	await sendReply(reader);

	expect([author, reader].map(countUnreadReplies)).toEqual([1, 0]);
});

test('the author’s own reply is never unread', async () => {
	await sendReply(author);

	expect([author, reader].map(countUnreadReplies)).toEqual([0, 0]);
});

test('a read reply stays read when catch-up delivers it again', async () => {
	await sendReply(reader);

	await markRepliesRead(author.services, community.url, post.recordId);
	await author.restartApp();
	await author.waitForState('connected');

	expect(countUnreadReplies(author)).toBe(0);
});
