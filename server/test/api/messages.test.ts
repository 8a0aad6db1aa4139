import { decryptEnvelope } from '@tare/protocol/community/encryption';

import { buildPost } from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

let community, sender, recipient;

beforeEach(async () => {
	community = await startCommunityWithTopic();
	({ author: sender, reader: recipient } = community);
});

test('delivers a message that its connected recipient can decrypt', async () => {
	await sender.sendEnvelope(recipient, { plaintext: Buffer.from('Hello') });

	const { data } = await recipient.waitForEvent('message:send');
	expect(Buffer.from(decryptEnvelope(data, recipient.signer)).toString()).toBe('Hello');
});

test('keeps a message for an offline recipient', async () => {
	recipient.socket.close();

	const { ciphertext } = await sender.sendEnvelope(recipient);

	expect(await recipient.fetchChanges()).toMatchObject([
		{ type: 'envelope', data: { ciphertext } },
	]);
});

test('sends a receipt to a connected sender', async () => {
	const envelope = await sender.sendEnvelope(recipient);

	await recipient.emitEvent('message:delivered', envelope);

	const { data } = await sender.waitForEvent('message:delivered');
	expect(data).toMatchObject({ id: envelope.id, recipientKey: recipient.publicKey });
});

test('keeps a receipt for an offline sender', async () => {
	const envelope = await sender.sendEnvelope(recipient);
	sender.socket.close();

	await recipient.emitEvent('message:delivered', envelope);

	expect(await sender.fetchChanges()).toMatchObject([
		{ type: 'receipt', data: { id: envelope.id } },
	]);
});

test('erases the ciphertext on delivery', async () => {
	const envelope = await sender.sendEnvelope(recipient);

	await recipient.emitEvent('message:delivered', envelope);

	expect(await community.context.store.findEnvelope(envelope)).toMatchObject({
		ciphertext: null,
	});
});

test('does not deliver a retried message again', async () => {
	const { id } = await sender.sendEnvelope(recipient);
	await recipient.fetchChanges();

	await sender.sendEnvelope(recipient, { id });

	expect(await recipient.fetchChanges()).toEqual([]);
});

test('changes nothing when a receipt is repeated', async () => {
	const envelope = await sender.sendEnvelope(recipient);
	await recipient.emitEvent('message:delivered', envelope);
	await sender.fetchChanges();

	await recipient.emitEvent('message:delivered', envelope);

	expect(await sender.fetchChanges()).toEqual([]);
});

test('shows a third member neither messages nor receipts, live or in catch-up', async () => {
	const thirdMember = await community.addMember();
	await recipient.emitEvent('message:delivered', await sender.sendEnvelope(recipient));
	await sender.sendEnvelope(recipient);

	// A socket's events are ordered, so any leaked event precedes this one.
	await sender.publishRecord('post', buildPost(community.topicId));
	await thirdMember.waitForEvent('post:new');

	const liveChanges = thirdMember.events.map(({ change }) => change);
	const changes = [...liveChanges, ...(await thirdMember.fetchChanges())];
	expect(new Set(changes.map(({ type }) => type))).toEqual(new Set(['member', 'record']));
});

test('refuses a receipt from anyone but the recipient', async () => {
	const thirdMember = await community.addMember();
	const envelope = await sender.sendEnvelope(recipient);

	await expect(thirdMember.emitEvent('message:delivered', envelope)).rejects.toThrow(
		'record-not-found',
	);
});

test('refuses a message in another member’s name', async () => {
	const envelope = recipient.buildEnvelope(sender);

	await expect(sender.emitEvent('message:send', envelope)).rejects.toThrow('not-the-author');
});

test('refuses a message to a member who left', async () => {
	await recipient.callRoute('DELETE', '/members/me');

	await expect(sender.sendEnvelope(recipient)).rejects.toThrow('recipient-not-found');
});

test('refuses a message over 1 MB', async () => {
	const plaintext = Buffer.alloc(800 * 1024);

	await expect(sender.sendEnvelope(recipient, { plaintext })).rejects.toMatchObject({
		status: 413,
		code: 'record-too-large',
	});
});
