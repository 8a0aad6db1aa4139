import { createLoopbackTcp, LOOPBACK_HOST } from '@test/nearby/loopback-tcp';
import {
	connectStreams,
	createLoopbackTransport,
	readUntilClosed,
} from '@test/nearby/stream-pairs';

import { openTcpStream, startTcpServer } from './tcp-streams';

let tcp;
let listener;

beforeEach(() => {
	tcp = createLoopbackTcp();
	listener = { onConnection: jest.fn(), onError: jest.fn() };
});

test('delivers every resolved write before the close', async () => {
	const { client, server } = await connectStreams();

	await client.writeChunk(Uint8Array.of(1, 2));
	await client.writeChunk(Uint8Array.of(3));
	client.close();

	expect([...(await readUntilClosed(server))]).toEqual([1, 2, 3]);
});

test.each(['end', 'error', 'close'])(
	'rejects a write after the socket emits %s',
	async (eventName) => {
		const { client } = await connectStreams(createLoopbackTransport(tcp));

		tcp.sockets[0].emit(eventName, new Error('Connection reset'));

		await expect(client.writeChunk(Uint8Array.of(1))).rejects.toThrow('closed stream');
	},
);

test('rejects a connection to a server that has closed', async () => {
	const { port, close } = await startTcpServer(tcp, listener);
	close();

	await expect(openTcpStream(tcp, { host: LOOPBACK_HOST, port })).rejects.toMatchObject({
		code: 'ECONNREFUSED',
	});
});

test('closes the native server only once', async () => {
	const server = await startTcpServer(tcp, listener);

	server.close();
	server.close();

	expect(tcp.violations).toEqual([]);
});

test('reports a server that fails after it started', async () => {
	await startTcpServer(tcp, listener);

	tcp.servers[0].emit('error', new Error('Accept failed'));

	expect(listener.onError).toHaveBeenCalledTimes(1);
});

test('does not close a failed server again', async () => {
	const server = await startTcpServer(tcp, listener);
	tcp.servers[0].emit('error', new Error('Accept failed'));

	server.close();

	expect(tcp.violations).toEqual([]);
});

test('rejects a port that is in use', async () => {
	const tcp = createLoopbackTcp();
	const listener = { onConnection: jest.fn(), onError: jest.fn() };
	const server = await startTcpServer(tcp, listener);

	await expect(startTcpServer(tcp, listener, server.port)).rejects.toMatchObject({
		code: 'EADDRINUSE',
	});

	server.close();
});
