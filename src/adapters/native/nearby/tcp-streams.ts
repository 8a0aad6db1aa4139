import { createByteStreamController } from '@/adapters/byte-stream-controller';
import type { ByteStream, ServerListener, StreamServer } from '@/adapters/nearby-transport';
import type { NearbyAddress } from '@/domain/nearby-address';
import { SECOND_MS } from '@/domain/time';

/** Android runs every connect and close on two shared threads. iOS truncates to whole seconds. */
const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;

interface TcpSocket {
	on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown;
	on(event: 'error', listener: (error: Error) => void): unknown;
	on(event: 'end' | 'close', listener: () => void): unknown;
	setNoDelay(noDelay: boolean): unknown;
	write(chunk: Uint8Array, encoding: undefined, onWritten: (error?: Error) => void): unknown;
	destroy(): unknown;
}

interface TcpServer {
	on(event: 'error', listener: (error: Error) => void): unknown;
	listen(options: NearbyAddress, onListening: () => void): unknown;
	address(): { readonly port: number } | null;
	close(): unknown;
}

interface ConnectionOptions extends NearbyAddress {
	readonly connectTimeout: number;
	readonly interface?: 'wifi';
}

/** The subset of react-native-tcp-socket that node:net also implements. */
interface TcpModule {
	createServer(onConnection: (socket: TcpSocket) => void): TcpServer;
	createConnection(options: ConnectionOptions, onConnect: () => void): TcpSocket;
}

function wrapSocket(socket: TcpSocket): ByteStream {
	const { stream, receiveChunk } = createByteStreamController({
		writeChunk: (chunk, onWritten) => socket.write(chunk, undefined, onWritten),
		close: () => socket.destroy(),
	});
	socket.on('data', (chunk) => {
		// A socket emits strings only after setEncoding.
		if (typeof chunk !== 'string') receiveChunk(chunk);
	});
	// On Android, a write between 'end' and 'close' throws in native code.
	socket.on('end', () => stream.close());
	socket.on('error', () => stream.close());
	socket.on('close', () => stream.close());
	socket.setNoDelay(true);
	return stream;
}

export function openTcpStream(
	tcp: TcpModule,
	{ host, port }: NearbyAddress,
	routeOptions?: Pick<ConnectionOptions, 'interface'>,
): Promise<ByteStream> {
	return new Promise((resolve, reject) => {
		const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS, ...routeOptions };
		const socket = tcp.createConnection(options, () => resolve(wrapSocket(socket)));
		socket.on('error', reject);
		socket.on('close', () => reject(new Error(`The socket to ${host}:${port} closed`)));
	});
}

export function startTcpServer(
	tcp: TcpModule,
	listener: ServerListener,
	requestedPort = 0,
): Promise<StreamServer> {
	let isClosed = false;
	const server = tcp.createServer((socket) => {
		const stream = wrapSocket(socket);
		if (isClosed) stream.close();
		else listener.onConnection(stream);
	});

	function closeServer(): void {
		// On Android, a second close throws in native code.
		if (isClosed) return;
		isClosed = true;
		server.close();
	}

	return new Promise((resolve, reject) => {
		let port: number | undefined;
		server.on('error', (error) => {
			if (isClosed) return;
			// The library closes the server before it emits 'error'.
			isClosed = true;
			if (port === undefined) reject(error);
			else listener.onError();
		});
		server.listen({ host: '0.0.0.0', port: requestedPort }, () => {
			port = server.address()?.port;
			if (port === undefined) reject(new Error('The listening server reported no port'));
			else resolve({ port, close: closeServer });
		});
	});
}
