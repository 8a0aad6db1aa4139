import fc from 'fast-check';

import { DAY_MS } from '@/domain/time';
import { validateTopic } from '@/domain/validate-topic';
import { saveEntry } from '@/services/entry/entry-service';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { saveHelper } from '@/services/helper/helper-service';
import { appendMessage } from '@/services/message/append-message';
import { saveReminder } from '@/services/reminder/reminder-service';
import { runTransaction } from '@/services/run-transaction';
import { createTopic } from '@/services/topic/topic-service';
import { MAX_NUMBER_MAGNITUDE, MAX_TIMESTAMP, MIN_TIMESTAMP } from '@tare/protocol/limits';

import { buildEntry, buildPeerDestination, buildTopic } from './builders';

const SPECIAL_NAMES = [
	'Note',
	'Measured at',
	'Time',
	'Unit',
	'=Total',
	'Weight (lb)',
	'a,"b"',
	'../x',
	'Sleep (h)',
];
const SPECIAL_TEXTS = [
	'=1+1',
	"'@x",
	'-5',
	'1,234',
	'n/a',
	' padded ',
	'a\r\nb\nc',
	'"',
	'7:40 am',
	'true',
];

const textArbitrary = fc.oneof(
	fc.constantFrom(...SPECIAL_TEXTS),
	fc.string({ minLength: 1 }),
	fc.string({ minLength: 1, unit: 'binary' }),
);

const nameArbitrary = fc
	.oneof(
		fc.constantFrom(...SPECIAL_NAMES),
		fc.string({ maxLength: 8, unit: 'grapheme' }),
		fc.string(),
	)
	.filter((name) => name.trim() !== '');

/** The local year is from 1900 to 2199 in every time zone. */
const timestampArbitrary = fc.integer({ min: MIN_TIMESTAMP + DAY_MS, max: MAX_TIMESTAMP - DAY_MS });

const VALUE_ARBITRARIES = {
	number: fc.oneof(
		fc.integer({ min: -9999, max: 9999 }).map((thousandths) => thousandths / 1000),
		// Adding zero turns -0, which JSON lacks, into 0.
		fc
			.double({ min: -MAX_NUMBER_MAGNITUDE, max: MAX_NUMBER_MAGNITUDE, noNaN: true })
			.map((value) => value + 0),
	),
	duration: fc.nat().map((milliseconds) => milliseconds / 1000),
	text: textArbitrary,
	bool: fc.boolean(),
	date: timestampArbitrary.map((timestamp) => new Date(timestamp).toISOString().slice(0, 10)),
};

const fieldArbitrary = fc
	.record({
		id: fc.uuid(),
		name: nameArbitrary,
		type: fc.constantFrom(...Object.keys(VALUE_ARBITRARIES)),
		unit: fc.constantFrom(undefined, 'g', 's', 'min', '%', '°C', 'mg/dL', 'clicks'),
		required: fc.constant(false),
		aliases: fc.array(fc.string(), { maxLength: 2 }),
		isHidden: fc.constantFrom(undefined, false, true),
		shouldPrefill: fc.boolean(),
	})
	.map((field) => ({ ...field, unit: field.type === 'number' ? field.unit : undefined }));

function createEntryArbitrary(fields) {
	const valueArbitraries = fields.map(({ id, type }) => [id, VALUE_ARBITRARIES[type]]);
	return fc.record({
		measuredAt: timestampArbitrary,
		values: fc.record(Object.fromEntries(valueArbitraries), { requiredKeys: [] }),
		rawText: fc.option(textArbitrary, { nil: undefined }),
		photo: fc.option(fc.uint8Array({ minLength: 1 }), { nil: undefined, freq: 2 }),
	});
}

/** Generates `{ topic, entries }`: a valid topic with awkward names, and entries of every type. */
export const topicArbitrary = fc
	.record({
		name: nameArbitrary,
		fields: fc.uniqueArray(fieldArbitrary, {
			minLength: 1,
			maxLength: 6,
			selector: ({ id }) => id,
		}),
	})
	.map(buildTopic)
	.filter((topic) => validateTopic(topic).length === 0)
	.chain((topic) =>
		fc.record({
			topic: fc.constant(topic),
			entries: fc.array(createEntryArbitrary(topic.fields), { maxLength: 5 }),
		}),
	);

const helperArbitrary = fc.constantFrom(
	{ kind: 'stat', stat: 'mean' },
	{ kind: 'trend' },
	{ kind: 'alert', threshold: { operator: '≥', value: -1.5 } },
);

export const journalArbitrary = fc.record({
	topics: fc.array(topicArbitrary, { minLength: 1, maxLength: 3 }),
	helpers: fc.array(helperArbitrary, { maxLength: 2 }),
	reminder: fc.record({
		hour: fc.nat(23),
		minute: fc.nat(59),
		weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
		enabled: fc.boolean(),
	}),
	messages: fc.array(
		fc.record({ text: textArbitrary, state: fc.constantFrom('sent', 'delivered', 'failed') }),
		{ maxLength: 3 },
	),
});

/** Stores a value of `journalArbitrary` through the app's services. */
export async function writeJournal(
	{ services, adapters },
	{ topics, helpers, reminder, messages },
) {
	for (const { topic: input, entries } of topics) {
		const topic = await createTopic(services, input);
		for (const { photo, ...entry } of entries) {
			const photoFileName = photo && (await storePhotoBytes(adapters, photo));
			await saveEntry(services, buildEntry(topic, {}, { ...entry, photoFileName }));
		}
		const fieldId = topic.fields.find(({ type }) => type === 'number')?.id;
		for (const helper of fieldId ? helpers : []) {
			await saveHelper(services, {
				...helper,
				topicId: topic.id,
				fieldId,
				windowDays: 7,
				enabled: true,
			});
		}
		await saveReminder(services, { ...reminder, topicId: topic.id });
	}

	const recipient = { person: buildPeerDestination(), name: 'Coach' };
	await runTransaction(services, (transaction) => {
		for (const message of messages) {
			appendMessage(transaction, recipient, {
				...message,
				id: transaction.createUuid(),
				direction: 'outgoing',
				sentAt: transaction.currentTime,
			});
		}
	});
}
