import { randomUUID } from 'node:crypto';

import { decodeAnswer, encodeAnswer } from '@tare/protocol/community/answer';
import { decryptEnvelope } from '@tare/protocol/community/encryption';
import { DAY_MS } from '@tare/protocol/time';

import { buildDataRequest } from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

const POINTS = [{ measuredAt: Date.UTC(2026, 0, 2), value: 18.5 }];

let community, requester, responder, request, requestId;

beforeEach(async () => {
	community = await startCommunityWithTopic();
	({ author: requester, reader: responder } = community);
	request = buildDataRequest(community.topicId);
	requestId = await requester.publishRecord('request', request);
});

function sendAnswer(overrides) {
	const plaintext = encodeAnswer(POINTS);
	return responder.sendEnvelope(requester, {
		kind: 'answer',
		requestId,
		plaintext,
		...overrides,
	});
}

test('broadcasts a data request', async () => {
	const { data } = await responder.waitForEvent('request:new');

	expect(JSON.parse(data.payload)).toEqual(request);
});

test.each([
	['a field outside its topic', { fieldId: randomUUID() }, 'invalid-values'],
	['a reversed date range', { from: '2026-02-01' }, 'invalid-input'],
])('refuses a request with %s', async (_description, overrides, expectedCode) => {
	const payload = { ...buildDataRequest(community.topicId), ...overrides };

	await expect(requester.publishRecord('request', payload)).rejects.toThrow(expectedCode);
});

test('delivers an answer that the requester can decrypt', async () => {
	await sendAnswer();

	const { data } = await requester.waitForEvent('request:answer');
	expect(decodeAnswer(decryptEnvelope(data, requester.signer))).toEqual(POINTS);
});

test('refuses an answer addressed to anyone but the requester', async () => {
	const { publicKey } = await community.addMember();

	await expect(sendAnswer({ recipientKey: publicKey })).rejects.toThrow('request-not-found');
});

test('refuses an answer that names no request', async () => {
	await expect(sendAnswer({ requestId: undefined })).rejects.toThrow('invalid-input');
});

test('refuses an answer to a withdrawn request', async () => {
	await requester.callRoute('DELETE', `/requests/${requestId}`);

	await expect(sendAnswer()).rejects.toThrow('request-not-found');
});

test('expires a request after exactly 14 days', async () => {
	community.advanceClock(14 * DAY_MS - 1);
	await sendAnswer();

	community.advanceClock(1);

	await expect(sendAnswer()).rejects.toMatchObject({ status: 410, code: 'request-expired' });
});

test('acknowledges the retry of a stored answer after its request expired', async () => {
	const { id } = await sendAnswer();

	community.advanceClock(14 * DAY_MS);

	await expect(sendAnswer({ id })).resolves.toMatchObject({ id });
});
