import { deleteEntries, moveEntries, setEntriesValue } from '@/services/repair/bulk-service';
import { changeUnit } from '@/services/repair/unit-service';
import { getFieldId } from '@test/support/builders';
import {
	createParticipant,
	deliverRecords,
	exchangeRecords,
	linkParticipants,
} from '@test/support/shared-topic';

let parent, partner, entryIds;

beforeEach(async () => {
	parent = await createParticipant('Parent');
	partner = await createParticipant('Partner');
	await linkParticipants(parent, partner);
	const entries = await Promise.all(
		[60, 90].map((amount) => parent.addEntry({ Amount: amount })),
	);
	entryIds = entries.map(({ id }) => id);
	await partner.addEntry({ Amount: 120 });
	await exchangeRecords(parent, partner);
});

test('a bulk deletion withdraws every entry in one record', async () => {
	await deleteEntries(parent.device.services, entryIds);

	expect(await deliverRecords(parent, partner)).toHaveLength(1);
	expect(partner.listPartnerAmounts()).toEqual([]);
});

test('a bulk edit cannot change the entry of a partner', async () => {
	const assignment = {
		topicId: parent.topic.id,
		fieldId: getFieldId(parent.topic, 'Amount'),
		value: 1,
	};

	const edit = setEntriesValue(
		parent.device.services,
		[parent.listPartnerEntries()[0].id],
		assignment,
	);

	await expect(edit).rejects.toThrow();
	expect(parent.listPartnerAmounts()).toEqual([120]);
});

test('a move out of the topic sends only withdrawals', async () => {
	const otherTopic = await parent.device.addTopic({ fields: parent.topic.fields });

	await moveEntries(parent.device.services, entryIds, otherTopic.id);

	expect(await deliverRecords(parent, partner)).toMatchObject([{ entries: [] }]);
	expect(partner.listPartnerAmounts()).toEqual([]);
});

test('a move into the topic sends nothing', async () => {
	const otherTopic = await parent.device.addTopic({ fields: parent.topic.fields });
	const { id } = await parent.device.addEntry(otherTopic, { Amount: 30 });

	await moveEntries(parent.device.services, [id], parent.topic.id);

	expect(await deliverRecords(parent, partner)).toEqual([]);
});

test('a partner reads entries from before and after a conversion alike', async () => {
	await changeUnit(parent.device.services, parent.topic.id, {
		fieldIds: [getFieldId(parent.topic, 'Amount')],
		fromUnit: 'ml',
		toUnit: 'l',
		method: 'convert',
	});
	await parent.addEntry({ Amount: 0.15 });

	await deliverRecords(parent, partner);

	expect(partner.listPartnerAmounts()).toEqual([60, 90, 150]);
});
