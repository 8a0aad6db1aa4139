import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { setEntryVisibility, shareEntry } from '@/services/sharing/sharing-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildField, buildValues, getFieldId } from '@test/support/builders';
import { startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { joinCommunityTopic, leaveCommunityTopic } from './community-topic-service';
import { loadReplies } from './post-history';
import { cancelReply, createReply, withdrawRecord } from './post-service';
import { createRequest } from './request-service';
import { removeRecord } from '../../../server/src/services/record-service';

afterEach(() => jest.restoreAllMocks());

/** Runs `action` after the service has stored a photo, and before the app learns of it. */
function interceptUpload(action) {
	const realFetch = globalThis.fetch;
	jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
		const response = await realFetch(request, options);
		const entryId = new URL(request.url).searchParams.get('entryId');
		if (entryId) await action(entryId);
		return response;
	});
}

describe('publishing', () => {
	test('delivers a post with its note and photo to a member of the topic', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);

		await author.addPost(topic, { Dose: 18 }, { rawText: 'Sweet', photoFileName });

		const entry = await waitUntil(() =>
			reader.listReceivedEntries().find((each) => each.photoFileName),
		);
		expect(entry).toMatchObject({
			values: buildValues(topic, { Dose: 18 }),
			rawText: 'Sweet',
			source: { authorName: 'Roaster' },
		});
		expect(await readPhotoBytes(reader.adapters, entry.photoFileName)).toEqual(JPEG_BYTES);
	});

	test('fetches a photo again that version 1.0 stored truncated', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);
		await author.addPost(topic, { Dose: 18 }, { photoFileName });
		const findEntry = () => reader.listReceivedEntries().find((each) => each.photoFileName);
		const entry = await waitUntil(findEntry);
		const truncatedName = await storePhotoBytes(reader.adapters, JPEG_BYTES.slice(0, -3));
		await reader.putRows('entries', [{ ...entry, photoFileName: truncatedName }]);

		await reader.restartApp();

		await waitUntil(() => findEntry() && findEntry().photoFileName !== truncatedName);
		expect(await readPhotoBytes(reader.adapters, findEntry().photoFileName)).toEqual(
			JPEG_BYTES,
		);
	});

	test('keeps one entry for the author’s own post', async () => {
		const { author, topic } = await startTopicWithTwoMembers();

		const entry = await author.addPost(topic, { Dose: 18 });

		await author.waitForRow('communityPosts');
		expect([...author.state.entries.keys()]).toEqual([entry.id]);
	});

	test('sends only what the grant covers', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);
		const grant = {
			fieldIds: [getFieldId(topic, 'Dose')],
			includesNote: false,
			includesPhoto: false,
		};

		await author.addPost(
			topic,
			{ Dose: 18, Time: 27 },
			{ rawText: 'Secret', photoFileName, grant },
		);

		await author.waitForEmptyOutbox();
		const [{ values, note, mediaId }] = await community.listPosts();
		expect({ values, note, mediaId }).toEqual({ values: buildValues(topic, { Dose: 18 }) });
	});

	test('converts values to the units of the community topic', async () => {
		const { community, topic, communityTopic } = await startTopicWithTwoMembers();
		const member = await community.addMember('Baker');
		const fields = [buildField({ name: 'dose', unit: 'kg' }), buildField({ name: 'Price' })];
		const localTopic = await member.addTopic({ fields });
		await joinCommunityTopic(member.services, communityTopic.id, localTopic.id);

		await member.addPost(localTopic, { dose: 0.0185, Price: 3 });

		await member.waitForEmptyOutbox();
		expect((await community.listPosts())[0].values).toEqual(buildValues(topic, { Dose: 18.5 }));
	});

	test('publishes nothing if the entry becomes private during the upload', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);
		interceptUpload((entryId) => setEntryVisibility(author.services, entryId, 'private'));

		await author.addPost(topic, { Dose: 18 }, { photoFileName });
		const laterEntry = await author.addPost(topic, { Dose: 19 });

		await author.waitForEmptyOutbox();
		expect(await community.listPosts()).toMatchObject([{ id: laterEntry.id }]);
	});

	test('removes the photo from a received post when the author does', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);
		const entry = await author.addPost(topic, { Dose: 18 }, { photoFileName });
		await waitUntil(() => reader.listReceivedEntries()[0]?.photoFileName);

		await saveEntry(author.services, { ...entry, photoFileName: undefined });

		await waitUntil(() => reader.listReceivedEntries()[0].revision === 2);
		expect(reader.listReceivedEntries()).toMatchObject([{ photoFileName: undefined }]);
	});

	test('an entry can be posted again after its post was withdrawn', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const { id: entryId, grants } = await author.addPost(topic, { Dose: 18 });
		const { recordId } = await reader.waitForRow('communityPosts');
		await author.runTask((session) =>
			withdrawRecord(session, { kind: 'post', recordId, entryId }),
		);
		await waitUntil(() => reader.state.entries.size === 0);

		await shareEntry(author.services, entryId, grants);

		expect((await reader.waitForRow('entries')).values).toEqual(
			buildValues(topic, { Dose: 18 }),
		);
	});

	test('withdrawing a post removes it for readers and keeps the author’s entry', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const { id: entryId } = await author.addPost(topic, { Dose: 18 });
		const { recordId } = await reader.waitForRow('communityPosts');

		await author.runTask((session) =>
			withdrawRecord(session, { kind: 'post', recordId, entryId }),
		);

		await waitUntil(() => reader.state.entries.size === 0);
		expect(author.listRows('entries')).toMatchObject([{ id: entryId, grants: [] }]);
	});
});

test('a topic that the organiser removes takes its posts, requests and grants with it', async () => {
	const { community, author, topic, communityTopic } = await startTopicWithTwoMembers();
	const { id: entryId } = await author.addPost(topic, { Dose: 18 });
	await createRequest(author.services, community.url, {
		topicId: communityTopic.recordId,
		fieldId: getFieldId(topic, 'Time'),
		from: '2027-01-09',
		to: '2027-01-09',
	});
	await author.waitForEmptyOutbox();

	await removeRecord(community.context, { kind: 'topic', id: communityTopic.recordId });

	await waitUntil(() => author.state.communityTopics.size === 0);
	expect(['communityPosts', 'dataRequests', 'topicLinks'].flatMap(author.listRows)).toEqual([]);
	expect(author.listRows('entries')).toMatchObject([{ id: entryId, grants: [] }]);
});

describe('the Feed', () => {
	test('does not get back a post that the user removed', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const entry = await author.addPost(topic, { Dose: 18 });
		await deleteEntry(reader.services, (await reader.waitForRow('entries')).id);

		await saveEntry(author.services, { ...entry, values: buildValues(topic, { Dose: 19 }) });

		await waitUntil(() => reader.listRows('communityPosts')[0].payload.revision === 2);
		expect(reader.listReceivedEntries()).toEqual([]);
	});

	test('keeps a value whose field the author hides before an edit', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const entry = await author.addPost(topic, { Dose: 18 });
		const fields = topic.fields.map((field) => ({ ...field, isHidden: field.name === 'Dose' }));
		await author.putRows('topics', [{ ...topic, fields }]);
		const values = buildValues(topic, { Dose: 18, Yield: 40 });

		await saveEntry(author.services, { ...entry, values });

		await waitUntil(() => reader.listReceivedEntries()[0]?.revision === 2);
		expect(reader.listReceivedEntries()[0].values).toEqual(values);
	});

	test('loses the posts of a topic that the user leaves', async () => {
		const { author, reader, topic, communityTopic } = await startTopicWithTwoMembers();
		await author.addPost(topic, { Dose: 18 });
		await reader.waitForRow('entries');

		await leaveCommunityTopic(reader.services, communityTopic.id);

		expect(reader.listReceivedEntries()).toEqual([]);
	});
});

describe('replies', () => {
	async function startThread() {
		const scenario = await startTopicWithTwoMembers();
		const { community, author, reader, topic } = scenario;
		await author.addPost(topic, { Dose: 18 });
		const { recordId: postId } = await reader.waitForRow('communityPosts');
		await createReply(reader.services, community.url, postId, ' Which basket? ');
		await reader.waitForEmptyOutbox();
		return { ...scenario, postId };
	}

	test('reach the author of the post', async () => {
		const { author, postId } = await startThread();

		const reply = await author.waitForRow('communityReplies');

		expect(reply.payload).toMatchObject({ postId, text: 'Which basket?' });
	});

	test('can be cancelled while queued', async () => {
		const { community, reader, postId } = await startThread();
		reader.adapters.appLifecycle.setForeground(false);
		await createReply(reader.services, community.url, postId, 'Cancelled');

		await cancelReply(reader.services, reader.listRows('outbox')[0].recordId);

		expect(reader.listRows('outbox')).toEqual([]);
		expect(reader.listRows('communityReplies')).toMatchObject([
			{ payload: { text: 'Which basket?' } },
		]);
	});

	test('load on demand for a member who joined later', async () => {
		const { community, postId } = await startThread();
		const member = await community.addMember('Baker');
		expect((await member.waitForRow('communityPosts')).unloadedReplyCount).toBe(1);

		await member.runTask((session) => loadReplies(session, postId));

		expect(member.listRows('communityReplies')).toHaveLength(1);
		expect(member.listRows('communityPosts')[0].unloadedReplyCount).toBe(0);
	});
});
