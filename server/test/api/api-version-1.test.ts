import { decryptEnvelope } from '@tare/protocol/community/encryption';
import {
	changePageSchema,
	infoSchema,
	postPageSchema,
	recordPageSchema,
	sessionSchema,
	topicStatisticsSchema,
} from '@tare/protocol/community/routes';
import { verifyRecord } from '@tare/protocol/community/signatures';
import { decodeDirectPayload } from '@tare/protocol/direct-payload';
import recording from '@test/fixtures/formats/community-v1.json';

import { PUBLIC_URL } from '../support/processes';
import { createRecordedClient, createRecordedSigner } from '../support/recorded-members';
import { startCommunity } from '../support/test-community';

const READER_INDEX = 1;
const { memberNames, writes, session, reads } = recording;
const catchUpRead = reads.find(({ path }) => path.startsWith('/changes'));
const { changes } = catchUpRead.response;

describe('the recorded responses of a 1.0 service', () => {
	test('announce API version 1', () => {
		expect(sessionSchema.parse(session)).toMatchObject({ apiVersion: 1, isRestored: false });
	});

	test('parse without loss', () => {
		const schemas = [
			infoSchema,
			changePageSchema,
			postPageSchema,
			recordPageSchema,
			topicStatisticsSchema,
		];
		const responses = reads.map(({ response }) => response);

		expect(responses.map((response, index) => schemas[index].parse(response))).toEqual(
			responses,
		);
	});

	test('hold records that verify', () => {
		const records = changes.filter(({ type }) => type === 'record');

		const kinds = records.map(({ data }) => verifyRecord(data, PUBLIC_URL)?.kind);

		expect(kinds).toEqual(['topic', 'post', 'reply', 'request']);
	});

	test('hold a message that decrypts', () => {
		const { data: envelope } = changes.find(
			({ type, data }) => type === 'envelope' && data.kind === 'message',
		);

		const plaintext = decryptEnvelope(envelope, createRecordedSigner(READER_INDEX));

		expect(decodeDirectPayload(plaintext).record.text).toBe('Still waiting');
	});
});

test('the recorded writes of 1.0 phones lead to the responses that 1.0 gave', async () => {
	const community = await startCommunity();
	const members = memberNames.map((_name, index) => createRecordedClient(community, index));
	for (const [index, member] of members.entries()) {
		await member.joinCommunity((await community.issueInvitation()).token, memberNames[index]);
		await member.openSocket();
	}
	const reader = members[READER_INDEX];
	await reader.fetchChanges();

	for (const { memberIndex, method, path, eventName, body } of writes) {
		if (eventName) await members[memberIndex].emitEvent(eventName, body);
		else await members[memberIndex].callRoute(method, path, body);
	}

	expect(await reader.fetchChanges()).toMatchObject(changes);
	for (const { path, response } of reads.filter((read) => read !== catchUpRead)) {
		const actualResponse = await reader.callRoute('GET', path);
		// The order of a topic's statistics is not defined.
		const fields = response.fields && expect.arrayContaining(response.fields);
		expect(actualResponse).toEqual({ ...response, fields });
	}
});
