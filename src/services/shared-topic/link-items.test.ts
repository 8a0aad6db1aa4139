import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import { stopApp } from '@/services/app/app';
import { saveEntry } from '@/services/entry/entry-service';
import { failItem } from '@/services/outbox/item-results';
import { rebuildOutbox } from '@/services/recovery/rebuild-outbox';
import { runTransaction } from '@/services/run-transaction';
import { buildDirectPayload } from '@/services/sharing/build-direct-payload';
import { receiveDirectPayload } from '@/services/sharing/receive-direct-payload';
import { openJournal } from '@/stores/journal';
import { buildEntry, buildPeerDestination } from '@test/support/builders';
import { createParticipant, deliverRecords, linkParticipants } from '@test/support/shared-topic';

import { retryLinkSends } from './link-service';

let parent, partner, item;

beforeEach(async () => {
	parent = await createParticipant('Parent');
	partner = await createParticipant('Partner');
	await linkParticipants(parent, partner);
	for (const amount of [60, 90]) await parent.addEntry({ Amount: amount });
	[item] = parent.device.state.outbox.values();
});

describe('an entry for a partner that is saved straight after launch', () => {
	let journal, input;

	beforeEach(async () => {
		const { app, adapters, state } = parent.device;
		input = buildEntry(parent.topic, { Amount: 120 }, getStartingAudience(state, parent.topic));
		await stopApp(app);
		journal = await openJournal(adapters);
		await saveEntry({ adapters, journal }, input, { hasNewId: true });
	});

	test('does not wait for the full load', () => {
		expect(journal.store.getState().isFullyLoaded).toBe(false);
	});

	test('joins the batch that was already queued', async () => {
		const { outbox } = await journal.getLoadedState();

		expect([...outbox.values()].map(({ batch }) => batch.entryIds)).toEqual([
			[...item.batch.entryIds, input.id],
		]);
	});
});

test('a batch that is too large goes as single entries', async () => {
	await runTransaction(parent.device.services, (transaction) =>
		failItem(transaction, item, { code: 'too-large' }),
	);

	const records = await deliverRecords(parent, partner);

	expect(records.map(({ entries }) => entries.length)).toEqual([1, 1]);
});

test('a batch from anyone but the partner is not stored', async () => {
	const sender = { person: buildPeerDestination(), name: 'Parent' };

	await receiveDirectPayload(
		partner.device.services,
		sender,
		await buildDirectPayload(parent.device.services, item),
	);

	expect(partner.device.state.entries.size).toBe(0);
});

test('after the outbox is lost, the entries go once the user sends them again', async () => {
	const { services } = parent.device;
	await runTransaction(services, (transaction) => transaction.removeRow('outbox', item.id));
	await runTransaction(services, rebuildOutbox);
	expect(await deliverRecords(parent, partner)).toEqual([]);

	await retryLinkSends(services, item.linkId);
	await deliverRecords(parent, partner);

	expect(partner.listPartnerAmounts()).toEqual([60, 90]);
});
