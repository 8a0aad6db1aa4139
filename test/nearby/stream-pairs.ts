import { openTcpStream, startTcpServer } from '@/adapters/native/nearby/tcp-streams';
import type { ByteStream, NearbyTransport } from '@/adapters/nearby-transport';
import { createDeferred } from '@/services/nearby/protocol/deferred';
import { createFrameDecoder, encodeFrame } from '@/services/nearby/protocol/framing';

import { createLoopbackTcp, LOOPBACK_HOST } from './loopback-tcp';

export interface StreamPair {
	readonly client: ByteStream;
	readonly server: ByteStream;
}

type StreamTransport = Pick<NearbyTransport, 'startServer' | 'openStream'> & {
	readonly host: string;
};

/** Returns the frames to forward instead of the frame at `frameIndex`. */
type FrameRewriter = (
	frame: Uint8Array,
	frameIndex: number,
	frames: readonly Uint8Array[],
) => Uint8Array[];

const cleanupFunctions: (() => void)[] = [];

afterEach(() => {
	for (const cleanUp of cleanupFunctions.splice(0).reverse()) cleanUp();
});

/** Runs the phone's socket adapter over loopback TCP, and fails the test on an Android violation. */
export function createLoopbackTransport(tcp = createLoopbackTcp()): StreamTransport {
	cleanupFunctions.push(() => expect(tcp.violations).toEqual([]));
	return {
		host: LOOPBACK_HOST,
		startServer: (listener) => startTcpServer(tcp, listener),
		openStream: (address) => openTcpStream(tcp, address),
	};
}

/** Returns both ends of one connection, which closes after the test. */
export async function connectStreams(transport = createLoopbackTransport()): Promise<StreamPair> {
	const accepted = createDeferred<ByteStream>();
	const listeningServer = await transport.startServer({
		onConnection: accepted.resolve,
		onError: jest.fn(),
	});
	const client = await transport.openStream({ host: transport.host, port: listeningServer.port });
	const server = await accepted.promise;
	listeningServer.close();
	cleanupFunctions.push(client.close, server.close);
	return { client, server };
}

/** Resolves to every byte that `stream` receives, once it closes. */
export function readUntilClosed(stream: ByteStream): Promise<Buffer> {
	const chunks: Uint8Array[] = [];
	return new Promise((resolve) => {
		stream.setListener({
			onData: (chunk) => chunks.push(chunk),
			onClose: () => resolve(Buffer.concat(chunks)),
		});
	});
}

function relayFrames(
	source: ByteStream,
	target: ByteStream,
	rewriteFrame: FrameRewriter = (frame) => [frame],
): Uint8Array[] {
	const frames: Uint8Array[] = [];
	let lastWrite = Promise.resolve();
	source.setListener({
		onData: createFrameDecoder((frame) => {
			frames.push(frame);
			for (const outputFrame of rewriteFrame(frame, frames.length - 1, frames)) {
				lastWrite = target.writeChunk(encodeFrame(outputFrame)).catch(source.close);
			}
		}),
		onClose: () => void lastWrite.then(target.close),
	});
	return frames;
}

/** Connects two streams through a loopback relay that records, and may rewrite, each frame. */
export async function connectThroughRelay(
	rewriters: { fromClient?: FrameRewriter; fromServer?: FrameRewriter } = {},
) {
	const inbound = await connectStreams();
	const outbound = await connectStreams();
	return {
		client: inbound.client,
		server: outbound.server,
		clientFrames: relayFrames(inbound.server, outbound.client, rewriters.fromClient),
		serverFrames: relayFrames(outbound.client, inbound.server, rewriters.fromServer),
	};
}
