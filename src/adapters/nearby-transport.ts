export interface NearbyAddress {
	readonly host: string;
	readonly port: number;
}

export interface Advertisement {
	/** Random; it identifies no one. */
	readonly instanceName: string;
	readonly port: number;
	/** Present only while the phone accepts pairing requests. */
	readonly displayName?: string;
}

export interface DiscoveredService extends Advertisement, NearbyAddress {}

export interface DiscoveryListener {
	/** Called again when an advertisement changes. A phone also finds its own. */
	onFound(service: DiscoveredService): void;
	onLost(instanceName: string): void;
	onError(code: 'permission-denied' | 'failed'): void;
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
	/** Idempotent. Unsent bytes may be discarded. */
	close(): void;
}

export interface Closeable {
	/** Idempotent. */
	close(): void;
}

export interface StreamServer extends Closeable {
	readonly port: number;
}

/** Discovery and byte streams on the local network. Framing and cryptography sit above it. */
export interface NearbyTransport {
	/** Listens on a port that the system chooses. */
	startServer(onConnection: (stream: ByteStream) => void): Promise<StreamServer>;
	openStream(address: NearbyAddress): Promise<ByteStream>;
	startAdvertising(advertisement: Advertisement): Promise<Closeable>;
	startDiscovery(listener: DiscoveryListener): Closeable;
}
