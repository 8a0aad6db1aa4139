import { saveEntry } from '@/services/entry/entry-service';
import { failSentItem } from '@/services/outbox/item-results';
import { retryItem } from '@/services/outbox/outbox-service';
import { runTransaction } from '@/services/run-transaction';
import { setEntryVisibility } from '@/services/sharing/sharing-service';
import { buildValues, getFieldId } from '@test/support/builders';
import { startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { answerRequest, cancelAnswer } from './answer-service';
import { findJoinedTopic } from './joined-topics';
import { createRequest, declineRequest, pruneExpiredRequests } from './request-service';

describe('data requests', () => {
	/** `member` has one private entry and two requests for its dose, and is in the background. */
	async function receiveRequest() {
		const {
			community,
			author: member,
			reader: requester,
			topic,
			communityTopic,
		} = await startTopicWithTwoMembers();
		const request = {
			topicId: communityTopic.recordId,
			fieldId: getFieldId(topic, 'Dose'),
			from: '2027-01-01',
			to: '2027-01-09',
		};
		const requestId = await createRequest(requester.services, community.url, request);
		const otherRequestId = await createRequest(requester.services, community.url, request);
		await waitUntil(() => member.state.dataRequests.size === 2);
		member.adapters.appLifecycle.setForeground(false);
		const entry = await member.addEntry(topic, { Dose: 18, Time: 27 }, { rawText: 'Secret' });
		const [fieldPair] = findJoinedTopic(member.state, community.url, topic.id).fieldPairs;

		return {
			community,
			member,
			topic,
			entry,
			requester,
			requestId,
			otherRequestId,
			queueAnswer: (entries, answeredRequestId = requestId) =>
				answerRequest(member.services, {
					requestId: answeredRequestId,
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

	test('cancelling two answers with one private entry makes it private again', async () => {
		const { member, entry, requestId, otherRequestId, queueAnswer } = await receiveRequest();
		for (const id of [requestId, otherRequestId]) await queueAnswer([entry], id);

		for (const id of [requestId, otherRequestId]) await cancelAnswer(member.services, id);

		expect(member.state.entries.get(entry.id).visibility).toBe('private');
	});

	/** The service accepts the answer, and then reports that the requester did not collect it. */
	async function failAnswer({ member, requester, entry, queueAnswer }) {
		requester.adapters.appLifecycle.setForeground(false);
		await queueAnswer([entry]);
		member.adapters.appLifecycle.setForeground(true);
		const { id } = await member.waitForRow('sentItems');
		await runTransaction(member.services, (transaction) =>
			failSentItem(transaction, requester.correspondent.person, id, { code: 'uncollected' }),
		);
	}

	test('a failed answer makes its entries private again', async () => {
		const setup = await receiveRequest();

		await failAnswer(setup);

		expect(setup.member.state.entries.get(setup.entry.id).visibility).toBe('private');
	});

	test('sending a failed answer again grants the previewed reading', async () => {
		const setup = await receiveRequest();
		const { member, topic, entry } = setup;
		await failAnswer(setup);
		await saveEntry(member.services, { ...entry, values: buildValues(topic, { Dose: 99 }) });

		await retryItem(member.services, member.listRows('outbox')[0].id);

		expect(member.state.entries.get(entry.id).grants).toMatchObject([
			{ frozenReading: { values: buildValues(topic, { Dose: 18 }) } },
		]);
	});

	test('a second answer from one member adds to the first', async () => {
		const { member, requester, topic, entry, requestId, queueAnswer, deliverAnswer } =
			await receiveRequest();
		await queueAnswer([entry]);
		await deliverAnswer();
		// Leaving the community erases the response.
		await runTransaction(member.services, (transaction) =>
			transaction.removeRow('requestResponses', requestId),
		);

		await queueAnswer([
			await member.addEntry(topic, { Dose: 19 }, { measuredAt: entry.measuredAt - 1 }),
		]);

		const listValues = () =>
			requester.listRows('dataAnswers')[0].points.map(({ value }) => value);
		await waitUntil(() => listValues().includes(19));
		expect(listValues()).toEqual([18, 19]);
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
