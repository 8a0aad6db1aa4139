import { createHash } from 'node:crypto';

import { deriveKeyPair, verifySignature } from '../identity-keys';
import { deriveRecordId } from './records';
import { hasValidSignature, signChallenge, signRecord, verifyRecord } from './signatures';

const ORIGIN = 'https://coffee.example.org';
const SIGNER = { origin: ORIGIN, keyPair: deriveKeyPair(new Uint8Array(32).fill(1)) };
const ID = '00000000-0000-4000-8000-000000000001';
const REPLY = { id: ID, postId: ID, text: 'Which basket?' };
const RECORD = signRecord('reply', REPLY, SIGNER);

test('signs the documented bytes', () => {
	const message = Buffer.from(`tare/community/v1/reply\n${ORIGIN}\n${JSON.stringify(REPLY)}`);
	const signature = Buffer.from(RECORD.signature, 'hex');

	expect(verifySignature(signature, message, RECORD.authorKey)).toBe(true);
});

test('derives a record id from the SHA-256 of kind, author and id', () => {
	const digest = createHash('sha256').update(`post\n${RECORD.authorKey}\n${ID}`).digest('hex');

	const recordId = deriveRecordId('post', RECORD.authorKey, ID);

	expect(recordId.replaceAll('-', '')).toBe(digest.slice(0, 32));
});

test('returns the payload of a valid record', () => {
	expect(verifyRecord(RECORD, ORIGIN)).toMatchObject({ kind: 'reply', payload: REPLY });
});

test.each([
	['equivalent JSON with other bytes', { payload: `${RECORD.payload} ` }],
	['another kind', { kind: 'post' }],
	['another author', { authorKey: deriveKeyPair(new Uint8Array(32).fill(2)).publicKey }],
	['a key that is no curve point', { authorKey: 'ff'.repeat(32) }],
])('rejects the signature of a record with %s', (_description, overrides) => {
	expect(hasValidSignature({ ...RECORD, ...overrides }, ORIGIN)).toBe(false);
});

test('rejects a record from another community', () => {
	expect(verifyRecord(RECORD, 'https://tea.example.org')).toBeUndefined();
});

test('rejects a correctly signed payload that violates its schema', () => {
	const record = signRecord('reply', { ...REPLY, text: '' }, SIGNER);

	expect(verifyRecord(record, ORIGIN)).toBeUndefined();
});

test('rejects a record whose signature was obtained as a challenge', () => {
	const { signature } = signChallenge(RECORD.payload, SIGNER);

	expect(verifyRecord({ ...RECORD, signature }, ORIGIN)).toBeUndefined();
});
