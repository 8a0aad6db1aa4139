import { randomBytes, randomUUID } from 'node:crypto';

import { deriveKeyPair } from '../identity-keys';
import { decryptEnvelope, encryptEnvelope } from './encryption';

const [SENDER, RECIPIENT, THIRD_MEMBER] = [1, 2, 3].map((byte) => ({
	origin: 'https://coffee.example.org',
	keyPair: deriveKeyPair(new Uint8Array(32).fill(byte)),
}));
const CONTENT = {
	kind: 'answer',
	id: randomUUID(),
	recipientKey: RECIPIENT.keyPair.publicKey,
	requestId: randomUUID(),
	plaintext: Uint8Array.of(0, 1, 255),
};
const ENVELOPE = encryptEnvelope(CONTENT, SENDER, randomBytes);

test('gives the recipient the plaintext', () => {
	expect(decryptEnvelope(ENVELOPE, RECIPIENT)).toEqual(CONTENT.plaintext);
});

test('gives a third member nothing', () => {
	expect(decryptEnvelope(ENVELOPE, THIRD_MEMBER)).toBeUndefined();
});

test('encrypts the same content differently each time', () => {
	expect(encryptEnvelope(CONTENT, SENDER, randomBytes).ciphertext).not.toBe(ENVELOPE.ciphertext);
});

test.each([
	['kind', 'message'],
	['id', randomUUID()],
	['requestId', randomUUID()],
	['senderKey', THIRD_MEMBER.keyPair.publicKey],
	['recipientKey', THIRD_MEMBER.keyPair.publicKey],
	['ciphertext', ENVELOPE.ciphertext.slice(4)],
])('rejects an envelope whose %s was changed', (property, value) => {
	expect(decryptEnvelope({ ...ENVELOPE, [property]: value }, RECIPIENT)).toBeUndefined();
});

test('rejects an envelope from another community', () => {
	const recipient = { ...RECIPIENT, origin: 'https://tea.example.org' };

	expect(decryptEnvelope(ENVELOPE, recipient)).toBeUndefined();
});

test('rejects an envelope that is reflected to its sender', () => {
	const { senderKey, recipientKey } = ENVELOPE;
	const reflection = { ...ENVELOPE, senderKey: recipientKey, recipientKey: senderKey };

	expect(decryptEnvelope(reflection, SENDER)).toBeUndefined();
});
