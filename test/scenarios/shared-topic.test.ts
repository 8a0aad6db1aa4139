import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';

import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import { MINUTE_MS } from '@/domain/time';
import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { sendTextMessage } from '@/services/message/message-service';
import { encodeGreeting } from '@/services/nearby/greeting';
import { receiveMemberPayload } from '@/services/sharing/member-payloads';
import { encodeDirectPayload } from '@tare/protocol/direct-payload';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildValues, getFieldId } from '@test/support/builders';
import {
	reconnectDevices,
	setForeground,
	startCommunity,
	startNearby,
	waitForDelivery,
} from '@test/support/link-transports';
import { getCorrespondent, listReceivedTexts } from '@test/support/nearby';
import {
	acceptFirstInvitation,
	addFeedsTopic,
	inviteParticipant,
} from '@test/support/shared-topic';
import { waitUntil } from '@test/support/wait-until';

function mockSpyOnExport(moduleName, exportName) {
	const actualModule = jest.requireActual(moduleName);
	return { ...actualModule, [exportName]: jest.fn(actualModule[exportName]) };
}

jest.mock('@tare/protocol/direct-payload', () =>
	mockSpyOnExport('@tare/protocol/direct-payload', 'encodeDirectPayload'),
);
jest.mock('@/services/nearby/greeting', () =>
	mockSpyOnExport('@/services/nearby/greeting', 'encodeGreeting'),
);
jest.mock('@/services/sharing/member-payloads', () =>
	mockSpyOnExport('@/services/sharing/member-payloads', 'receiveMemberPayload'),
);

const PROPERTY_OPTIONS = { seed: 19, numRuns: 8, endOnFailure: true };
const PRIVATE_AUDIENCE = { visibility: 'private', grants: [] };
const UNGRANTED_TEXT = 'not granted';

/** Version 1.0 has an empty greeting, and acknowledges without a response the records that it drops. */
function runAsVersion1(task) {
	return encodeGreeting.withImplementation(
		() => new Uint8Array(),
		() => receiveMemberPayload.withImplementation(async () => undefined, task),
	);
}

function listSentRecords() {
	return encodeDirectPayload.mock.calls.map(([{ record }]) => record);
}

/** Gives both devices a new topic, in which each shares the amount and what `terms` adds. */
async function shareNewTopic(transport, terms) {
	const participants = await Promise.all(
		transport.devices.map((device) => addFeedsTopic(device)),
	);
	const [inviterChoices, inviteeChoices] = participants.map(({ topic }) => ({
		terms: { fieldIds: [getFieldId(topic, 'Amount')], ...terms },
	}));
	await inviteParticipant(...participants, inviterChoices);
	await acceptFirstInvitation(participants[1], inviteeChoices);
	await waitForDelivery(transport);
	return participants;
}

/** Applies a user's actions to `participant`, and records what they have granted. */
function createAuthorModel({ device, topic, addEntry }, getNextAmount) {
	const rows = [];
	const everGrantedAmounts = [];
	const getAudience = (isGranted) =>
		isGranted ? getStartingAudience(device.state, topic) : PRIVATE_AUDIENCE;

	function recordGrant({ amount, isGranted }) {
		if (isGranted) everGrantedAmounts.push(amount);
	}

	async function createRow(isGranted) {
		const amount = getNextAmount();
		const overrides = { ...getAudience(isGranted), rawText: UNGRANTED_TEXT };
		const { id } = await addEntry({ Amount: amount, Mood: UNGRANTED_TEXT }, overrides);
		rows.push({ id, amount, isGranted });
		recordGrant(rows.at(-1));
	}

	async function updateRow(index, getChanges) {
		const row = rows[index % rows.length];
		if (!row) return;
		recordGrant(Object.assign(row, getChanges(row)));
		await saveEntry(device.services, {
			...device.state.entries.get(row.id),
			...getAudience(row.isGranted),
			values: buildValues(topic, { Amount: row.amount, Mood: UNGRANTED_TEXT }),
		});
	}

	async function deleteRow(index) {
		const [row] = rows.splice(index % rows.length, 1);
		if (row) await deleteEntry(device.services, row.id);
	}

	return {
		everGrantedAmounts,
		listGrantedAmounts: () =>
			rows
				.flatMap(({ amount, isGranted }) => (isGranted ? amount : []))
				.sort((left, right) => left - right),
		operations: {
			saveEntry: () => createRow(true),
			savePrivateEntry: () => createRow(false),
			editEntry: (index) => updateRow(index, () => ({ amount: getNextAmount() })),
			toggleVisibility: (index) =>
				updateRow(index, ({ isGranted }) => ({ isGranted: !isGranted })),
			deleteEntry: deleteRow,
			closeApp: () => setForeground(device, false),
			openApp: () => setForeground(device, true),
			restartApp: () => device.restartApp(),
		},
	};
}

const WEIGHT_BY_OPERATION = {
	saveEntry: 8,
	savePrivateEntry: 2,
	editEntry: 5,
	toggleVisibility: 5,
	deleteEntry: 2,
	waitBriefly: 6,
	closeApp: 1,
	openApp: 3,
	restartApp: 1,
	dropConnections: 1,
	reconnectDevices: 1,
};

const stepsArbitrary = fc.array(
	fc.record({
		operation: fc.oneof(
			...Object.entries(WEIGHT_BY_OPERATION).map(([name, weight]) => ({
				arbitrary: fc.constant(name),
				weight,
			})),
		),
		deviceIndex: fc.nat(1),
		index: fc.nat(15),
	}),
	{ minLength: 30, maxLength: 50 },
);

describe.each([
	['Nearby', startNearby],
	['a community', startCommunity],
])('over %s', (_name, startTransport) => {
	test('each phone ends with exactly the granted entries, once each, and nothing else crosses', async () => {
		const transport = await startTransport();
		const transportOperations = {
			waitBriefly: (durationMs) => setTimeout(durationMs),
			dropConnections: transport.dropConnections,
			reconnectDevices: () => reconnectDevices(transport),
		};
		let lastAmount = 0;

		const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
			// The community service limits the writes in each minute.
			transport.devices[0].adapters.clock.advanceMs(MINUTE_MS);
			encodeDirectPayload.mockClear();
			const participants = await shareNewTopic(transport);
			const models = participants.map((author) =>
				createAuthorModel(author, () => (lastAmount += 1)),
			);

			for (const { operation, deviceIndex, index } of steps) {
				await { ...transportOperations, ...models[deviceIndex].operations }[operation](
					index,
				);
			}
			await reconnectDevices(transport);

			const sentValues = listSentRecords()
				.flatMap(({ entries = [] }) => entries)
				.flatMap(({ values }) => Object.values(values));
			expect(participants[0].listPartnerAmounts()).toEqual(models[1].listGrantedAmounts());
			expect(participants[1].listPartnerAmounts()).toEqual(models[0].listGrantedAmounts());
			expect(models.flatMap((model) => model.everGrantedAmounts)).toEqual(
				expect.arrayContaining(sentValues),
			);
			expect(JSON.stringify(listSentRecords())).not.toMatch(
				new RegExp(`${UNGRANTED_TEXT}|Mood`),
			);
		});
		await fc.assert(property, PROPERTY_OPTIONS);
	});

	test('a meeting with nothing new sends no record', async () => {
		const transport = await startTransport();
		for (const { addEntry } of await shareNewTopic(transport)) await addEntry({ Amount: 120 });
		await waitForDelivery(transport);
		encodeDirectPayload.mockClear();

		for (const device of transport.devices) await device.restartApp();
		await reconnectDevices(transport);

		expect(listSentRecords()).toEqual([]);
	});

	test.each([true, false])(
		'with includesPhoto %p, a photo goes only if that is true',
		async (includesPhoto) => {
			const transport = await startTransport();
			const [author, partner] = await shareNewTopic(transport, { includesPhoto });
			// A community downloads an envelope of this size separately.
			const photo = new Uint8Array(40_000);
			photo.set(JPEG_BYTES);
			const photoFileName = await storePhotoBytes(author.device.adapters, photo);

			await author.addEntry({ Amount: 120 }, { photoFileName });
			await waitForDelivery(transport);

			const [copy] = partner.listPartnerEntries();
			const receivedPhoto =
				copy.photoFileName &&
				(await readPhotoBytes(partner.device.adapters, copy.photoFileName));
			expect(receivedPhoto).toEqual(includesPhoto ? photo : undefined);
		},
	);

	test('an entry arrives after two months apart', async () => {
		const transport = await startTransport();
		const [author, partner] = await shareNewTopic(transport);
		await setForeground(partner.device, false);
		await author.addEntry({ Amount: 120 });
		await author.device.waitForEmptyOutbox?.();
		await setForeground(author.device, false);

		await transport.advanceDays(60);
		await reconnectDevices(transport);

		expect(partner.listPartnerAmounts()).toEqual([120]);
	});

	describe('an invitation to a 1.0 phone', () => {
		let transport, inviter, invitee;

		beforeEach(() =>
			runAsVersion1(async () => {
				transport = await startTransport();
				[inviter, invitee] = transport.devices;
				await inviteParticipant(await addFeedsTopic(inviter), { device: invitee });
				await waitUntil(() => [...inviter.state.outbox.values()][0]?.failure);
			}),
		);

		test('fails as unsupported', () => {
			expect([...inviter.state.outbox.values()]).toMatchObject([
				{ failure: { code: 'unsupported' } },
			]);
		});

		test('does not block a message', async () => {
			const recipient = invitee.correspondent ?? getCorrespondent(invitee);

			await sendTextMessage(inviter.services, recipient, 'Hello');

			expect(await waitUntil(() => listReceivedTexts(invitee)[0])).toBe('Hello');
		});

		test('arrives once that phone has been updated', async () => {
			const recipient = inviter.correspondent ?? getCorrespondent(inviter);
			await sendTextMessage(invitee.services, recipient, 'Updated');

			await reconnectDevices(transport);

			expect(invitee.state.topicInvitations.size).toBe(1);
		});
	});
});
