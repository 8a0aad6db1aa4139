import { COLLECTION_NAMES } from '@/db/schema';
import { deleteAccount } from '@/services/app/app';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { createIdentity } from '@/services/identity-service';
import { sendTextMessage } from '@/services/message/message-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { readBearerToken, spyOnRequests, startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

afterEach(() => jest.restoreAllMocks());

test('deleting the account erases memberships, cached posts, their photos and messages', async () => {
	const { author, reader, topic } = await startTopicWithTwoMembers();
	const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);
	await author.addPost(topic, { Dose: 18 }, { photoFileName });
	await sendTextMessage(author.services, reader.correspondent, 'Hello');
	await reader.waitForRow('messages');
	await waitUntil(() => reader.listReceivedEntries()[0].photoFileName);

	await deleteAccount(reader.app);

	await reader.restartApp();
	expect(COLLECTION_NAMES.flatMap(reader.listRows)).toEqual([]);
	expect(reader.adapters.fileSystem.files.size).toBe(0);
});

test('deleting the account closes the connection, and the new account opens none', async () => {
	const { author, reader } = await startTopicWithTwoMembers();
	const { socket } = await reader.runTask(async (session) => session);
	author.adapters.appLifecycle.setForeground(false);

	await deleteAccount(reader.app);
	const listRequests = spyOnRequests();
	await createIdentity(reader.services, 'Baker');
	await reader.restartApp();

	expect(socket.connected).toBe(false);
	expect(reader.getConnectionStatus()).toBeUndefined();
	expect(listRequests()).toEqual([]);
});

test('the journal never holds a bearer token that could outlive the account', async () => {
	const { reader } = await startTopicWithTwoMembers();

	const token = await readBearerToken(reader);

	expect(JSON.stringify(COLLECTION_NAMES.flatMap(reader.listRows))).not.toContain(token);
});
