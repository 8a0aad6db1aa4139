import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { isSameDestination } from '@/domain/sharing/destination';
import { deleteEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { cancelMessage } from '@/services/message/message-service';
import { expireItems } from '@/services/outbox/outbox-expiry';
import { createOutboxSender } from '@/services/outbox/outbox-sender';
import { retryItem } from '@/services/outbox/outbox-service';
import { decodeDirectPayload, encodeDirectPayload } from '@tare/protocol/direct-payload';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildGrant, buildPeerDestination, buildValues, getFieldId } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { buildDirectPayload } from './build-direct-payload';
import { receiveDirectPayload } from './receive-direct-payload';
import { setEntryVisibility, shareEntry, stopSharingEntry } from './sharing-service';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };
const FIELD_NAMES = ['Dose', 'Yield', 'Time'];
const AUTHOR = { person: buildPeerDestination(), name: 'Home barista' };

const WEIGHT_BY_KIND = {
	advanceSend: 12,
	edit: 5,
	share: 5,
	reconnect: 2,
	makePublic: 2,
	makePrivate: 1,
	stopSharing: 1,
	cancelMessage: 1,
	expire: 1,
	replaceEntry: 1,
};

const operationsArbitrary = fc.array(
	fc.record({
		kind: fc.oneof(
			...Object.entries(WEIGHT_BY_KIND).map(([kind, weight]) => ({
				arbitrary: fc.constant(kind),
				weight,
			})),
		),
		linkIndex: fc.nat(1),
		grant: fc.record({
			fieldNames: fc.subarray(FIELD_NAMES),
			includesNote: fc.boolean(),
			includesPhoto: fc.boolean(),
		}),
		content: fc.record({
			values: fc.record({ Dose: fc.nat(3), Yield: fc.nat(3), Time: fc.nat(3) }),
			note: fc.constantFrom('sweet', 'sour', undefined),
			photoNumber: fc.constantFrom(1, 2, undefined),
		}),
	}),
	{ maxLength: 60, size: 'max' },
);

/**
 * A route to one recipient. Each send waits for `advanceSend` twice: before its payload is built,
 * and before its acknowledgement.
 */
async function createLink(device, destination, onPayload) {
	const recipient = await createTestDevice();
	let pendingStep;
	const waitForStep = () => new Promise((resolve, reject) => (pendingStep = { resolve, reject }));
	const sender = createOutboxSender(
		device.services,
		{
			acceptsItem: (item) => isSameDestination(item.destination, destination),
			async sendItem(item) {
				await waitForStep();
				const payload = decodeDirectPayload(
					encodeDirectPayload(await buildDirectPayload(device.services, item)),
				);
				onPayload(payload);
				await receiveDirectPayload(recipient.services, AUTHOR, payload);
				await waitForStep();
				return 'delivered';
			},
			onError(error) {
				throw error;
			},
		},
		device.services.transferStore,
	);
	sender.resume();

	return {
		destination,
		recipient,
		advanceSend: () => pendingStep?.resolve(),
		reconnect() {
			sender.pause();
			sender.resume();
			pendingStep?.reject(new Error('connection closed'));
		},
	};
}

/** Applies `operations` to one entry, and to a model that knows only what the user chose. */
async function runOperations(operations) {
	const device = await createTestDevice();
	const { services } = device;
	const topic = await device.addTopic();
	const model = { id: randomUUID(), isPublic: true, content: undefined, grants: new Map() };
	const transmissions = [];

	function getAllowedContent(linkIndex) {
		const grant = model.grants.get(linkIndex);
		if (!grant) return undefined;
		const { values, note, photoNumber } = model.content;
		return {
			fieldNames: grant.fieldNames,
			values: buildValues(
				topic,
				Object.fromEntries(grant.fieldNames.map((name) => [name, values[name]])),
			),
			note: grant.includesNote ? note : undefined,
			photoNumber: grant.includesPhoto ? photoNumber : undefined,
		};
	}

	function recordTransmission(linkIndex, { record, photo }) {
		const { topic: sentTopic, values, note } = record.entry;
		transmissions.push({
			actual: {
				fieldNames: sentTopic.fields.map(({ name }) => name),
				values,
				note,
				photoNumber: photo?.at(-1),
			},
			expected: getAllowedContent(linkIndex),
		});
	}

	async function saveContent(content) {
		const { values, note, photoNumber } = content;
		const { visibility = 'public', grants = [] } = device.state.entries.get(model.id) ?? {};
		const photoFileName =
			photoNumber &&
			(await storePhotoBytes(device.adapters, Uint8Array.of(...JPEG_BYTES, photoNumber)));
		await device.addEntry(topic, values, {
			id: model.id,
			visibility,
			// The user previews each new photo.
			grants: grants.map((grant) => ({ ...grant, photoFileName })),
			rawText: note,
			photoFileName,
		});
		model.content = content;
		restrictModelGrants();
	}

	function restrictModelGrants() {
		for (const grant of model.grants.values()) {
			grant.includesNote &&= model.content.note !== undefined;
			grant.includesPhoto &&= model.content.photoNumber !== undefined;
		}
	}

	const links = [
		await createLink(device, buildPeerDestination(), (payload) =>
			recordTransmission(0, payload),
		),
		await createLink(device, buildPeerDestination(), (payload) =>
			recordTransmission(1, payload),
		),
	];
	const handlers = {
		advanceSend: ({ linkIndex }) => links[linkIndex].advanceSend(),
		reconnect: ({ linkIndex }) => links[linkIndex].reconnect(),
		edit: ({ content }) => saveContent(content),
		async share({ linkIndex, grant: { fieldNames, ...options } }) {
			const fieldIds = fieldNames.map((name) => getFieldId(topic, name));
			const grant = buildGrant(topic, links[linkIndex].destination, { fieldIds, ...options });
			await Promise.allSettled([shareEntry(services, model.id, [grant])]);
			if (model.isPublic) model.grants.set(linkIndex, { fieldNames, ...options });
			restrictModelGrants();
		},
		async makePublic() {
			await setEntryVisibility(services, model.id, 'public');
			model.isPublic = true;
		},
		async makePrivate() {
			await setEntryVisibility(services, model.id, 'private');
			Object.assign(model, { isPublic: false, grants: new Map() });
		},
		async stopSharing({ linkIndex }) {
			await stopSharingEntry(services, model.id, links[linkIndex].destination);
			model.grants.delete(linkIndex);
		},
		async cancelMessage({ linkIndex }) {
			const item = [...device.state.outbox.values()].find(
				({ kind, destination }) =>
					kind === 'message' &&
					isSameDestination(destination, links[linkIndex].destination),
			);
			// Cancelling a repeated attachment cannot recall it in transit, so its result is not unique.
			if (!item || item.heldEntry) return;
			if (await cancelMessage(services, item.recordId)) model.grants.delete(linkIndex);
		},
		async expire() {
			device.adapters.clock.advanceDays(7);
			await expireItems(services);
		},
		async replaceEntry({ content }) {
			await deleteEntry(services, model.id);
			// A later day makes the replacement each recipient's newest entry.
			device.adapters.clock.advanceDays(1);
			Object.assign(model, { id: randomUUID(), isPublic: true, grants: new Map() });
			await saveContent(content);
		},
	};

	await saveContent({ values: { Dose: 18, Yield: 40, Time: 27 } });
	for (const operation of operations) {
		await handlers[operation.kind](operation);
		await setImmediate();
	}
	await drainOutbox(device, links);
	return { links, transmissions, getAllowedContent };
}

/** Sends everything that is queued, and retries what has failed, as the user would. */
async function drainOutbox(device, links) {
	while (device.state.outbox.size > 0) {
		const failedItem = [...device.state.outbox.values()].find(({ failure }) => failure);
		if (failedItem) await retryItem(device.services, failedItem.id);
		for (const link of links) link.advanceSend();
		await setImmediate();
	}
}

async function readNewestContent({ state, adapters }) {
	const [{ source, values, rawText, photoFileName }] = state.entryList.getNewest(1);
	const photo = photoFileName && (await readPhotoBytes(adapters, photoFileName));
	return {
		fieldNames: source.topic.fields.map(({ name }) => name),
		values,
		note: rawText,
		photoNumber: photo?.at(-1),
	};
}

test('no entry is sent while private, outside its audience or beyond its grant', async () => {
	let transmissionCount = 0;

	await fc.assert(
		fc.asyncProperty(operationsArbitrary, async (operations) => {
			const { transmissions } = await runOperations(operations);

			for (const { actual, expected } of transmissions) expect(actual).toEqual(expected);
			transmissionCount += transmissions.length;
		}),
		PROPERTY_OPTIONS,
	);

	expect(transmissionCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns);
});

test('every recipient ends with the current content of their grant', async () => {
	await fc.assert(
		fc.asyncProperty(operationsArbitrary, async (operations) => {
			const { links, getAllowedContent } = await runOperations(operations);

			for (const [linkIndex, { recipient }] of links.entries()) {
				const expectedContent = getAllowedContent(linkIndex);
				if (expectedContent)
					expect(await readNewestContent(recipient)).toEqual(expectedContent);
			}
		}),
		PROPERTY_OPTIONS,
	);
});
