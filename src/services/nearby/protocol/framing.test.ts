import fc from 'fast-check';

import { createFrameDecoder, encodeFrame } from './framing';

function decodeChunks(chunks) {
	const frames = [];
	chunks.forEach(createFrameDecoder((frame) => frames.push(frame)));
	return frames;
}

test('prefixes a frame with its big-endian length', () => {
	expect(encodeFrame(Uint8Array.of(7, 8))).toEqual(Uint8Array.of(0, 0, 0, 2, 7, 8));
});

test('decodes the same frames wherever the stream is split', () => {
	const framesArbitrary = fc.array(fc.uint8Array({ minLength: 1, maxLength: 40 }));
	const property = fc.property(framesArbitrary, fc.array(fc.nat(200)), (frames, offsets) => {
		const bytes = Buffer.concat(frames.map(encodeFrame));
		const boundaries = [0, ...offsets].sort((left, right) => left - right);
		const chunks = boundaries.map((start, index) =>
			bytes.subarray(start, boundaries[index + 1]),
		);

		expect(decodeChunks(chunks)).toEqual(frames);
	});

	fc.assert(property, { seed: 1 });
});

test('accepts a frame of exactly 64 KB', () => {
	const [frame] = decodeChunks([encodeFrame(new Uint8Array(65536))]);

	expect(frame).toHaveLength(65536);
});

test.each([0, 65537, 0xffffffff])('rejects the length %i from its header alone', (frameLength) => {
	const header = Buffer.alloc(4);
	header.writeUInt32BE(frameLength);

	expect(() => decodeChunks([header])).toThrow(
		`frameLength must be 1 to 65536 bytes, received ${frameLength}`,
	);
});
