import { sharedEntrySchema } from '@tare/protocol/shared-entry';
import {
	buildEntry,
	buildGrant,
	buildPeerDestination,
	buildTopic,
	buildValues,
	getFieldId,
} from '@test/support/builders';

import { createSharedEntry, SharingForbiddenError } from './create-shared-entry';

const topic = buildTopic();
const coach = buildPeerDestination();

function buildPublicEntry(grantOverrides, overrides) {
	const grants = [buildGrant(topic, coach, grantOverrides)];
	return buildEntry(
		topic,
		{ Dose: 18, Yield: 40 },
		{ visibility: 'public', grants, rawText: 'sweet', photoFileName: 'cup.jpg', ...overrides },
	);
}

test.each([
	['a private entry', { visibility: 'private' }],
	['a received entry', { origin: 'nearby' }],
	['an entry granted to someone else', { grants: [buildGrant(topic, buildPeerDestination())] }],
])('refuses %s', (_description, overrides) => {
	expect(() => createSharedEntry(buildPublicEntry({}, overrides), topic, coach)).toThrow(
		SharingForbiddenError,
	);
});

test('produces an entry that the wire schema accepts', () => {
	const { sharedEntry } = createSharedEntry(buildPublicEntry(), topic, coach);

	expect(sharedEntrySchema.parse(sharedEntry)).toEqual(sharedEntry);
});

test('leaves out the values and names of fields that are not granted', () => {
	const { sharedEntry } = createSharedEntry(
		buildPublicEntry({ fieldIds: [getFieldId(topic, 'Dose')] }),
		topic,
		coach,
	);

	expect(sharedEntry.values).toEqual(buildValues(topic, { Dose: 18 }));
	expect(sharedEntry.topic.fields.map(({ name }) => name)).toEqual(['Dose']);
});

test('leaves out a note and a photo that are not granted', () => {
	const outgoingEntry = createSharedEntry(
		buildPublicEntry({ includesNote: false, includesPhoto: false }),
		topic,
		coach,
	);

	expect(JSON.stringify(outgoingEntry)).not.toMatch(/sweet|cup\.jpg/);
});

test('sends the frozen reading of a data answer rather than the edited one', () => {
	const frozenReading = { measuredAt: 1000, values: buildValues(topic, { Dose: 17 }) };

	expect(
		createSharedEntry(buildPublicEntry({ frozenReading }), topic, coach).sharedEntry,
	).toMatchObject(frozenReading);
});
