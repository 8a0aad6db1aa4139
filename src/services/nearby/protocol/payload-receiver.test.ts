import { CHUNK_LENGTH, MAX_PAYLOAD_LENGTH } from './limits';
import { createPayloadReceiver } from './payload-receiver';
import { MessageType } from './secure-channel';

function addChunks(message, chunkCount) {
	const receiver = createPayloadReceiver({ sendControlMessage: jest.fn() });
	for (let index = 0; index < chunkCount; index++) receiver.addChunk(message);
}

test('rejects a payload that grows past the limit', () => {
	const message = { type: MessageType.chunk, body: new Uint8Array(CHUNK_LENGTH) };

	expect(() => addChunks(message, MAX_PAYLOAD_LENGTH / CHUNK_LENGTH + 1)).toThrow(
		'payload exceeds 6291456 bytes',
	);
});

test('rejects a sender that ignores flow control', () => {
	const message = { type: MessageType.finalChunk, body: new Uint8Array() };

	expect(() => addChunks(message, 300)).toThrow('no credit permits');
});
