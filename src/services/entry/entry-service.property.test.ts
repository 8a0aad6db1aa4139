import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import { startApp, stopApp } from '@/services/app/app';
import { buildEntry } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { deleteEntry, saveEntry } from './entry-service';

const STORED_ENTRY_COUNT = 1100;

const operationArbitrary = fc.record({
	kind: fc.constantFrom('create', 'edit', 'delete'),
	/** Lets the load advance before this operation starts. */
	isDelayed: fc.boolean(),
	entryIndex: fc.nat(),
	dose: fc.integer({ min: -1000, max: 1000 }),
	measuredAt: fc.nat(2000),
	rawText: fc.string({ unit: 'binary' }).map((text) => `<${text}>`),
});

/** The operations of one run of the app, and which of its storage writes fail. */
const appRunArbitrary = fc.record({
	operations: fc.array(operationArbitrary, { maxLength: 12 }),
	writeFailures: fc.array(fc.boolean(), { maxLength: 24 }),
});

function getContent({ values, rawText, measuredAt }) {
	return JSON.stringify([values, rawText, measuredAt]);
}

test('a reopened store holds exactly the acknowledged changes', async () => {
	await fc.assert(
		fc.asyncProperty(
			fc.array(appRunArbitrary, { minLength: 1, maxLength: 3 }),
			async (appRuns) => {
				const device = await createTestDevice();
				const topic = await device.addTopic();
				const storedEntries = Array.from({ length: STORED_ENTRY_COUNT }, (_, index) =>
					buildEntry(topic, {}, { measuredAt: index }),
				);
				await device.putRows('entries', storedEntries);
				const entryIds = storedEntries.map(({ id }) => id);
				const expectedContent = Object.fromEntries(
					storedEntries.map((entry) => [entry.id, getContent(entry)]),
				);

				async function applyOperation({ kind, entryIndex, dose, ...overrides }) {
					const id =
						kind === 'create' ? randomUUID() : entryIds[entryIndex % entryIds.length];
					const input = buildEntry(topic, { Dose: dose }, { id, ...overrides });
					entryIds.unshift(id);
					await (kind === 'delete'
						? deleteEntry(device.services, id)
						: saveEntry(device.services, input, { hasNewId: kind === 'create' }));
					expectedContent[id] = kind === 'delete' ? undefined : getContent(input);
				}

				for (const { operations, writeFailures } of appRuns) {
					await stopApp(device.app);
					let writeIndex = 0;
					device.adapters.keyValueStorage.shouldFailWrite = () =>
						writeFailures[writeIndex++];
					await startApp(device.app);
					expect(device.state.isFullyLoaded).toBe(false);
					const results = [];
					for (const { isDelayed, ...operation } of operations) {
						if (isDelayed) await yieldToEventLoop();
						results.push(Promise.allSettled([applyOperation(operation)]));
					}
					await Promise.all(results);
				}

				await device.restartApp();
				const actualContent = Object.fromEntries(
					device.state.entryList.getAll().map((entry) => [entry.id, getContent(entry)]),
				);
				expect(actualContent).toEqual(expectedContent);
			},
		),
		{ seed: 20270109, numRuns: 25 },
	);
});
