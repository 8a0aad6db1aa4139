import { createView } from '@noble/hashes/utils.js';

import { MAX_FRAME_LENGTH } from './limits';
import { NearbyError } from './nearby-error';

const HEADER_LENGTH = 4;

/** Prefixes `frame` with its length as a big-endian 32-bit integer. */
export function encodeFrame(frame: Uint8Array): Uint8Array {
	const bytes = new Uint8Array(HEADER_LENGTH + frame.length);
	createView(bytes).setUint32(0, frame.length);
	bytes.set(frame, HEADER_LENGTH);
	return bytes;
}

function parseFrameLength(header: Uint8Array): number {
	const frameLength = createView(header).getUint32(0);
	if (frameLength === 0 || frameLength > MAX_FRAME_LENGTH) {
		throw new NearbyError(
			'invalid-frame',
			`frameLength must be 1 to ${MAX_FRAME_LENGTH} bytes, received ${frameLength}`,
		);
	}
	return frameLength;
}

/**
 * Returns a function that takes a stream's chunks and calls `onFrame` for each complete frame.
 * That function throws on an invalid length, before it allocates the frame.
 */
export function createFrameDecoder(
	onFrame: (frame: Uint8Array) => void,
): (chunk: Uint8Array) => void {
	const header = new Uint8Array(HEADER_LENGTH);
	let buffer = header;
	let filledLength = 0;

	function completeBuffer(): void {
		filledLength = 0;
		if (buffer === header) {
			buffer = new Uint8Array(parseFrameLength(header));
		} else {
			onFrame(buffer);
			buffer = header;
		}
	}

	return (chunk) => {
		let offset = 0;
		while (offset < chunk.length) {
			const part = chunk.subarray(offset, offset + buffer.length - filledLength);
			buffer.set(part, filledLength);
			filledLength += part.length;
			offset += part.length;
			if (filledLength === buffer.length) completeBuffer();
		}
	};
}
