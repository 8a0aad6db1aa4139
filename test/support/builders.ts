import { randomBytes, randomUUID } from 'node:crypto';

import { TEST_START_TIME } from '@test/fakes/fake-clock';

export function buildField(overrides = {}) {
	return {
		id: randomUUID(),
		name: 'Value',
		type: 'number',
		required: false,
		aliases: [],
		...overrides,
	};
}

/** By default, a Coffee topic with dose (g), yield (g) and time (s). */
export function buildTopic(overrides = {}) {
	return {
		id: randomUUID(),
		name: 'Coffee',
		icon: 'coffee',
		color: 'orange',
		fields: [
			buildField({ name: 'Dose', unit: 'g' }),
			buildField({ name: 'Yield', unit: 'g' }),
			buildField({ name: 'Time', unit: 's' }),
		],
		formulas: [],
		headlineFieldIds: [],
		defaultVisibility: 'private',
		createdAt: TEST_START_TIME,
		updatedAt: TEST_START_TIME,
		...overrides,
	};
}

export function getFieldId(topic, fieldName) {
	return [...topic.fields, ...topic.formulas].find(({ name }) => name === fieldName).id;
}

/** Converts `{ Dose: 18 }` to values by field id. */
export function buildValues(topic, valueByFieldName) {
	return Object.fromEntries(
		Object.entries(valueByFieldName).map(([fieldName, value]) => [
			getFieldId(topic, fieldName),
			value,
		]),
	);
}

/** Builds a private entry of the user's own. */
export function buildEntry(topic, valueByFieldName = {}, overrides = {}) {
	return {
		id: randomUUID(),
		topicId: topic.id,
		values: buildValues(topic, valueByFieldName),
		visibility: 'private',
		grants: [],
		origin: 'own',
		authorKey: 'a'.repeat(64),
		revision: 1,
		measuredAt: TEST_START_TIME,
		createdAt: TEST_START_TIME,
		updatedAt: TEST_START_TIME,
		...overrides,
	};
}

export function buildPeerDestination() {
	return { kind: 'peer', publicKey: randomBytes(32).toString('hex') };
}

/** By default, grants every field of `topic`, the note and the photo. */
export function buildGrant(topic, destination, overrides = {}) {
	return {
		destination,
		destinationName: 'Coach',
		fieldIds: topic.fields.map(({ id }) => id),
		includesNote: true,
		includesPhoto: true,
		...overrides,
	};
}
