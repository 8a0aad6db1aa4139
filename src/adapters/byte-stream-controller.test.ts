import { createByteStreamController } from './byte-stream-controller';

function createFixture() {
	const sink = { writeChunk: jest.fn(), close: jest.fn() };
	const events = [];
	const listener = {
		onData: (chunk) => events.push(chunk[0]),
		onClose: () => events.push('close'),
	};
	return { ...createByteStreamController(sink), sink, events, listener };
}

test('replays the events that preceded setListener in order', () => {
	const { stream, receiveChunk, events, listener } = createFixture();
	receiveChunk(Uint8Array.of(1));
	receiveChunk(Uint8Array.of(2));
	stream.close();

	stream.setListener(listener);

	expect(events).toEqual([1, 2, 'close']);
});

test('reports nothing after the first close', () => {
	const { stream, receiveChunk, sink, events, listener } = createFixture();
	stream.setListener(listener);

	stream.close();
	receiveChunk(Uint8Array.of(1));
	stream.close();

	expect(events).toEqual(['close']);
	expect(sink.close).toHaveBeenCalledTimes(1);
});

test('rejects a pending write on close', async () => {
	const { stream } = createFixture();
	const write = stream.writeChunk(Uint8Array.of(1));

	stream.close();

	await expect(write).rejects.toThrow('closed before the write completed');
});
