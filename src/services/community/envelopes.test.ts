import { saveEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { sendTextMessage } from '@/services/message/message-service';
import { runTransaction } from '@/services/run-transaction';
import { setEntryVisibility } from '@/services/sharing/sharing-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildGrant, buildValues, getFieldId } from '@test/support/builders';
import { startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { answerRequest, cancelAnswer } from './answer-service';
import { findJoinedTopic } from './joined-topics';
import { createRequest, declineRequest, pruneExpiredRequests } from './request-service';

describe('messages', () => {
	test('are sent while the recipient is away, and delivered once they return', async () => {
		const { author, reader } = await startTopicWithTwoMembers();
		reader.adapters.appLifecycle.setForeground(false);

		await sendTextMessage(author.services, reader.correspondent, 'Hello');
		await author.waitForEmptyOutbox();
		expect(author.listRows('messages')[0].state).toBe('sent');

		reader.adapters.appLifecycle.setForeground(true);
		await waitUntil(() => author.listRows('messages')[0].state === 'delivered');
		expect(reader.listRows('messages')).toMatchObject([{ text: 'Hello' }]);
	});

	test('carry each update of an attached entry', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const grants = [buildGrant(topic, reader.correspondent.person)];
		const entry = await author.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants });

		for (const dose of [19, 20]) {
			await author.waitForEmptyOutbox();
			await saveEntry(author.services, {
				...entry,
				values: buildValues(topic, { Dose: dose }),
			});
		}

		await waitUntil(() => reader.listReceivedEntries()[0]?.revision === 3);
		expect(reader.listReceivedEntries()).toMatchObject([
			{ values: buildValues(topic, { Dose: 20 }) },
		]);
	});

	test('carry a re-encoded photo if the original exceeds the record limit', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const largePhoto = new Uint8Array(900_000);
		largePhoto.set(JPEG_BYTES);
		const photoFileName = await storePhotoBytes(author.adapters, largePhoto);
		const grants = [buildGrant(topic, reader.correspondent.person)];

		await author.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants, photoFileName });

		const entry = await reader.waitForRow('entries');
		expect(await readPhotoBytes(reader.adapters, entry.photoFileName)).toEqual(JPEG_BYTES);
	});
});

describe('data requests', () => {
	/** `member` has one private entry and a request for its dose, and is in the background. */
	async function receiveRequest() {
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
		const entry = await member.addEntry(topic, { Dose: 18, Time: 27 }, { rawText: 'Secret' });
		const [fieldPair] = findJoinedTopic(member.state, community.url, topic.id).fieldPairs;

		return {
			community,
			member,
			topic,
			entry,
			requestId,
			queueAnswer: (entries) =>
				answerRequest(member.services, {
					requestId,
					requesterName: 'Taster',
					fieldPair,
					entries,
				}),
			async deliverAnswer() {
				member.adapters.appLifecycle.setForeground(true);
				await member.waitForEmptyOutbox();
				return (await requester.waitForRow('dataAnswers')).points;
			},
		};
	}

	test('an answer holds only the requested value and its date', async () => {
		const { entry, queueAnswer, deliverAnswer } = await receiveRequest();

		await queueAnswer([entry]);

		expect(await deliverAnswer()).toEqual([{ measuredAt: entry.measuredAt, value: 18 }]);
	});

	test('an answer makes its entries public for the requester alone', async () => {
		const { member, topic, entry, queueAnswer } = await receiveRequest();

		await queueAnswer([entry]);

		expect(member.state.entries.get(entry.id)).toMatchObject({
			visibility: 'public',
			grants: [
				{
					destination: { kind: 'requester' },
					fieldIds: [getFieldId(topic, 'Dose')],
					includesNote: false,
					includesPhoto: false,
				},
			],
		});
	});

	test('an edit changes neither a queued answer nor the outbox', async () => {
		const { member, topic, entry, queueAnswer, deliverAnswer } = await receiveRequest();
		await queueAnswer([entry]);

		await saveEntry(member.services, {
			...member.state.entries.get(entry.id),
			values: buildValues(topic, { Dose: 99 }),
		});

		expect(member.listRows('outbox')).toMatchObject([{ kind: 'answer' }]);
		expect(await deliverAnswer()).toMatchObject([{ value: 18 }]);
	});

	test('a queued answer omits an entry that became private again', async () => {
		const { member, topic, entry, queueAnswer, deliverAnswer } = await receiveRequest();
		await queueAnswer([entry, await member.addEntry(topic, { Dose: 19 })]);

		await setEntryVisibility(member.services, entry.id, 'private');

		expect(await deliverAnswer()).toMatchObject([{ value: 19 }]);
	});

	test('cancelling a queued answer makes its entries private again', async () => {
		const { member, entry, requestId, queueAnswer } = await receiveRequest();
		await queueAnswer([entry]);

		await cancelAnswer(member.services, requestId);

		expect(member.state.entries.get(entry.id)).toMatchObject({
			visibility: 'private',
			grants: [],
		});
		expect(member.listRows('outbox')).toEqual([]);
	});

	test('a request cannot be answered after 14 days', async () => {
		const { community, member, entry, queueAnswer } = await receiveRequest();
		community.clock.advanceDays(14);

		await expect(queueAnswer([entry])).rejects.toMatchObject({ errors: [{ code: 'expired' }] });
		expect(member.state.entries.get(entry.id).visibility).toBe('private');
	});

	test.each([
		{ dayCount: 27, isAnswered: false, isKept: true },
		{ dayCount: 28, isAnswered: false, isKept: false },
		{ dayCount: 28, isAnswered: true, isKept: true },
	])(
		'pruning after $dayCount days, with isAnswered $isAnswered, keeps the request: $isKept',
		async ({ dayCount, isAnswered, isKept }) => {
			const { community, member, entry, requestId, queueAnswer } = await receiveRequest();
			if (isAnswered) await queueAnswer([entry]);
			community.clock.advanceDays(dayCount);

			await runTransaction(member.services, (transaction) =>
				pruneExpiredRequests(transaction, community.url),
			);

			expect(member.state.dataRequests.has(requestId)).toBe(isKept);
		},
	);

	test('declining queues nothing', async () => {
		const { member, requestId } = await receiveRequest();

		await declineRequest(member.services, requestId);

		expect(member.state.requestResponses.has(requestId)).toBe(true);
		expect(member.listRows('outbox')).toEqual([]);
	});
});
