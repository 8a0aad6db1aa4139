import type { NearbyAddress } from '@/domain/nearby-address';

export interface Advertisement {
	/** Random; it identifies no one. */
	readonly instanceName: string;
	readonly port: number;
	/** Present only while the phone accepts pairing requests. */
	readonly displayName?: string;
}

export interface DiscoveredService extends Advertisement, NearbyAddress {}

export type DiscoveryErrorCode = 'permission-denied' | 'failed';

export interface DiscoveryListener {
	/** May be called again for the same `instanceName`. A phone also finds its own service. */
	onFound(service: DiscoveredService): void;
	onLost(instanceName: string): void;
	onError(code: DiscoveryErrorCode): void;
}

export interface StreamListener {
	/** Chunk boundaries are arbitrary. */
	onData(chunk: Uint8Array): void;
	/** Called once, whichever side closed the stream, and after an error too. */
	onClose(): void;
}

export interface ByteStream {
	/** Events that precede this call are buffered. */
	setListener(listener: StreamListener): void;
	/** Resolves once the system has accepted `chunk`. Rejects if the stream is closed. */
	writeChunk(chunk: Uint8Array): Promise<void>;
	/** Idempotent. Chunks whose write has not resolved may be discarded. */
	close(): void;
}

export interface Closeable {
	/** Idempotent. */
	close(): void;
}

export interface ServerListener {
	onConnection(stream: ByteStream): void;
	/** The server stopped listening by itself. */
	onError(): void;
}

/** Closing a server leaves its accepted streams open. */
export interface StreamServer extends Closeable {
	readonly port: number;
}

/** Discovery and byte streams on the local network. Framing and cryptography sit above it. */
export interface NearbyTransport {
	/** Rejects if `port` is in use. Without `port`, the system chooses one. */
	startServer(listener: ServerListener, port?: number): Promise<StreamServer>;
	/** Rejects if the connection is refused or times out. */
	openStream(address: NearbyAddress): Promise<ByteStream>;
	/** Resolvers cache records, so replace an advertisement under a new `instanceName`. */
	startAdvertising(
		advertisement: Advertisement,
		onError: (code: DiscoveryErrorCode) => void,
	): Closeable;
	startDiscovery(listener: DiscoveryListener): Closeable;
}
