import { saveEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { enqueueMessage } from '@/services/message/append-message';
import { resendMessage, sendTextMessage } from '@/services/message/message-service';
import { runTransaction } from '@/services/run-transaction';
import { findCapabilities } from '@/services/sharing/announcements';
import { CAPABILITIES } from '@tare/protocol/capabilities';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildGrant, buildValues } from '@test/support/builders';
import { startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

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

describe('versions', () => {
	test('one message tells both members the capabilities of the other', async () => {
		const { author, reader } = await startTopicWithTwoMembers();

		await sendTextMessage(author.services, reader.correspondent, 'Hello');
		await waitUntil(() => author.listRows('messages')[0].state === 'delivered');

		expect([
			findCapabilities(author.state, reader.correspondent.person),
			findCapabilities(reader.state, author.correspondent.person),
		]).toEqual([CAPABILITIES, CAPABILITIES]);
	});

	/** A text over this release's limit stands for the record of a later release. */
	async function sendUnreadableText({ isAuthorAway }) {
		const { author, reader } = await startTopicWithTwoMembers();
		reader.adapters.appLifecycle.setForeground(false);
		await runTransaction(author.services, (transaction) =>
			enqueueMessage(transaction, reader.correspondent, { text: 'x'.repeat(2001) }),
		);
		await author.waitForEmptyOutbox();
		author.adapters.appLifecycle.setForeground(!isAuthorAway);
		reader.adapters.appLifecycle.setForeground(true);
		await reader.waitForRow('messages');
		await reader.waitForState('connected');
		author.adapters.appLifecycle.setForeground(true);
		await waitUntil(() => author.listRows('messages')[0].state !== 'sent');
		return { author, reader };
	}

	test.each([false, true])(
		'an unreadable message fails, with isAuthorAway %s',
		async (isAuthorAway) => {
			const { author } = await sendUnreadableText({ isAuthorAway });

			expect(author.listRows('outbox')).toMatchObject([{ failure: { code: 'unsupported' } }]);
		},
	);

	test('a refused message arrives when it is sent again and can be read', async () => {
		const { author, reader } = await sendUnreadableText({ isAuthorAway: false });
		const [message] = author.listRows('messages');
		await author.putRows('messages', [{ ...message, text: 'Hello' }]);

		await resendMessage(author.services, message.id);
		await waitUntil(() => author.listRows('messages')[0].state === 'delivered');

		expect(reader.listRows('messages')).toMatchObject([
			{ isUnreadable: true },
			{ text: 'Hello' },
		]);
	});
});
