import { sendTextMessage } from '@/services/message/message-service';
import { exportArchive, readArchiveText, REPLACE, restoreArchive } from '@test/support/backup';
import { readBearerToken, startTopicWithTwoMembers } from '@test/support/community';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

/** Resolves to a member who has sent and received a post and a message. */
async function createActiveMember() {
	const { author, reader, topic } = await startTopicWithTwoMembers();
	await author.addPost(topic, { Dose: 18 }, { rawText: 'A received post' });
	await reader.addPost(reader.listRows('topics')[0], { Dose: 19 }, { rawText: 'An own post' });
	await sendTextMessage(author.services, reader.correspondent, 'A received message');
	await sendTextMessage(reader.services, author.correspondent, 'A written message');
	await waitUntil(() => reader.state.messages.size === 2 && reader.state.outbox.size === 0);
	return reader;
}

test('a fresh install gets the messages written to members and own entries, without any membership', async () => {
	const archive = await exportArchive(await createActiveMember());
	const device = await createTestDevice({ displayName: null });

	await restoreArchive(device, archive);

	expect([...device.state.messages.values()]).toMatchObject([{ text: 'A written message' }]);
	expect([...device.state.entries.values()]).toMatchObject([
		{ rawText: 'An own post', grants: [] },
	]);
	expect(device.state.communities.size).toBe(0);
	expect(device.state.outbox.size).toBe(0);
});

test('a backup holds no received message, cached post or token', async () => {
	const member = await createActiveMember();

	const archiveText = readArchiveText(await exportArchive(member));

	expect(archiveText).toContain('A written message');
	for (const text of ['A received message', 'A received post', await readBearerToken(member)]) {
		expect(archiveText).not.toContain(text);
	}
});

test('replacing the journal from a backup keeps the membership and its posts', async () => {
	const member = await createActiveMember();

	await restoreArchive(member, await exportArchive(member), REPLACE);
	await member.restartApp();

	await member.waitForState('connected');
	expect(member.listReceivedEntries()).toMatchObject([{ rawText: 'A received post' }]);
});
