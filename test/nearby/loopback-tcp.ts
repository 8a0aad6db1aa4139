import { EventEmitter } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * node:net on the loopback interface, with the rules of react-native-tcp-socket on Android.
 * `violations` lists each call that would crash, hang or misroute a phone.
 */
export function createLoopbackTcp() {
	const violations: string[] = [];
	const sockets: EventEmitter[] = [];
	const servers: EventEmitter[] = [];

	/** The wrapper has no `end`, which does not flush on Android. */
	function wrapSocket(socket: net.Socket) {
		const events = new EventEmitter();
		let hasEnded = false;
		socket.on('data', (chunk) => events.emit('data', chunk));
		for (const eventName of ['end', 'error', 'close']) {
			socket.on(eventName, (argument) => {
				hasEnded = true;
				events.emit(eventName, argument);
			});
		}
		sockets.push(events);
		return Object.assign(events, {
			setNoDelay(noDelay: boolean) {
				if (hasEnded) violations.push('setNoDelay on an ended socket');
				socket.setNoDelay(noDelay);
			},
			write(chunk: Uint8Array, encoding: undefined, onWritten: (error?: Error) => void) {
				if (hasEnded || socket.connecting)
					violations.push('write on a socket that is not open');
				socket.write(chunk, encoding, (error) => {
					// The library drops the callbacks of a closed socket.
					if (!hasEnded) onWritten(error ?? undefined);
				});
			},
			destroy() {
				hasEnded = true;
				socket.destroy();
			},
		});
	}

	function createServer(onConnection: (socket: ReturnType<typeof wrapSocket>) => void) {
		const server = net.createServer((socket) => onConnection(wrapSocket(socket)));
		server.on('error', () => server.close());
		servers.push(server);
		return {
			on: server.on.bind(server),
			address: () => server.address() as net.AddressInfo | null,
			listen: ({ port }: { port: number }, onListening: () => void) =>
				server.listen({ host: LOOPBACK_HOST, port }, onListening),
			close() {
				if (!server.listening) violations.push('close on a closed server');
				server.close();
			},
		};
	}

	function createConnection(
		options: { host: string; port: number; connectTimeout?: number },
		onConnect: () => void,
	) {
		if (options.host !== LOOPBACK_HOST) {
			throw new Error(`host must be ${LOOPBACK_HOST}, received ${options.host}`);
		}
		if (!options.connectTimeout) violations.push('connect without connectTimeout');
		if ('interface' in options) violations.push('connect with interface');
		return wrapSocket(net.createConnection(options.port, LOOPBACK_HOST, onConnect));
	}

	return { createServer, createConnection, violations, sockets, servers };
}
