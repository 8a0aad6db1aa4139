import { saveEntry } from '@/services/entry/entry-service';
import { exportArchive, REPLACE, restoreArchive } from '@test/support/backup';
import { buildValues } from '@test/support/builders';
import { quarantineValues } from '@test/support/recovery';
import {
	addPairedPhone,
	createParticipant,
	deliverRecords,
	linkParticipants,
} from '@test/support/shared-topic';

import { changeLinkTerms, endLink, retryLinkSends } from './link-service';

let parent, partner, linkId, entry;

beforeEach(async () => {
	parent = await createParticipant('Parent');
	partner = await createParticipant('Partner');
	await addPairedPhone(parent, partner);
	await linkParticipants(parent, partner, { terms: { includesNote: true } });
	linkId = parent.listLinks()[0].id;
	entry = await parent.addEntry({ Amount: 60 });
	await deliverRecords(parent, partner);
});

describe('a Replace', () => {
	beforeEach(async () => {
		const archive = await exportArchive(parent.device);
		const values = buildValues(parent.topic, { Amount: 70 });
		await saveEntry(parent.device.services, { ...entry, values });
		await parent.addEntry({ Amount: 90 });
		await deliverRecords(parent, partner);
		await restoreArchive(parent.device, archive, REPLACE);
	});

	test('withdraws the entries that it overwrites or erases', async () => {
		expect(await deliverRecords(parent, partner)).toMatchObject([{ entries: [] }]);
		expect(partner.listPartnerAmounts()).toEqual([]);
	});

	test('leaves restored entries that can be shared again as earlier entries', async () => {
		const choices = parent.buildChoices({ includesEarlierEntries: true });

		await changeLinkTerms(parent.device.services, linkId, choices);
		await deliverRecords(parent, partner);

		expect(partner.listPartnerAmounts()).toEqual([60]);
	});
});

describe('an entry that returns from quarantine', () => {
	let recoverEntries;

	beforeEach(async () => {
		await parent.addEntry({ Amount: 90 }, { rawText: 'Unsent note' });
		recoverEntries = await quarantineValues(parent.device, 'entries');
	});

	test('sends no part that the user has stopped sharing meanwhile', async () => {
		await changeLinkTerms(parent.device.services, linkId, parent.buildChoices());

		await recoverEntries();
		await retryLinkSends(parent.device.services, linkId);

		expect(JSON.stringify(await deliverRecords(parent, partner))).not.toContain('Unsent note');
		expect(partner.listPartnerAmounts()).toEqual([60, 90]);
	});

	test('has no grant of a link that has ended meanwhile', async () => {
		await endLink(parent.device.services, linkId, true);

		await recoverEntries();

		expect(parent.device.state.entries.get(entry.id).grants).toEqual([]);
	});
});

test('a salvage of the outbox keeps the withdrawal of an entry that was made private', async () => {
	await saveEntry(parent.device.services, { ...entry, visibility: 'private', grants: [] });

	await quarantineValues(parent.device, 'outbox');
	await retryLinkSends(parent.device.services, linkId);
	await deliverRecords(parent, partner);

	expect(partner.listPartnerAmounts()).toEqual([]);
});
