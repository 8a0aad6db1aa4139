import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import { decodeDirectPayload, encodeDirectPayload } from '@tare/protocol/direct-payload';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import base64ByKind from '@test/fixtures/formats/direct-payloads-v1.json';

function decodeFixture(kind) {
	return decodeDirectPayload(new Uint8Array(Buffer.from(base64ByKind[kind], 'base64')));
}

test.each(['text', 'attachment', 'entry-update'])(
	'a version 1 %s decodes, and encodes to the same bytes',
	(kind) => {
		const bytes = encodeDirectPayload(decodeFixture(kind));

		expect(Buffer.from(bytes).toString('base64')).toBe(base64ByKind[kind]);
	},
);

test('a version 1 attachment keeps its values and its photo', () => {
	const { record, photo } = decodeFixture('attachment');

	expect(Object.values(record.entry.values)).toEqual([
		18,
		40.5,
		27,
		'Sidamo',
		false,
		'2027-01-02',
	]);
	expect(photo).toEqual(JPEG_BYTES);
});

test('an outgoing topic has the shape that version 1 sent', () => {
	const { topic } = decodeFixture('attachment').record.entry;

	expect(
		restrictTopic(
			topic,
			topic.fields.map(({ id }) => id),
		),
	).toEqual(topic);
});
