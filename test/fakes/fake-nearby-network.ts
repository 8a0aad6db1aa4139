import {
	type ByteStreamController,
	createByteStreamController,
} from '@/adapters/byte-stream-controller';
import type {
	ByteStream,
	DiscoveredService,
	DiscoveryListener,
	NearbyTransport,
	ServerListener,
} from '@/adapters/nearby-transport';

export interface FakeNearbyTransport extends NearbyTransport {
	/** A label in the documentation range 192.0.2.0/24; nothing dials it. */
	readonly host: string;
	/** Makes later discovery, advertising and outgoing connections fail, as iOS does. */
	setPermissionDenied(isDenied: boolean): void;
}

export interface FakeNearbyNetwork {
	/** Adds one device. */
	createTransport(): FakeNearbyTransport;
	/** Closes both ends of every connection and discards the bytes in transit. */
	dropConnections(): void;
	/** While true, written bytes and closures vanish, as when a phone leaves the Wi-Fi's range. */
	setTrafficBlocked(isBlocked: boolean): void;
	/** While true, no service is reported, but streams to a known address still open. */
	setDiscoveryBlocked(isBlocked: boolean): void;
	/** Delivers later writes in chunks of `getChunkLength()` bytes. */
	splitChunks(getChunkLength: () => number): void;
	/** Limits each direction of later writes, which complete at once, as into a large buffer. */
	limitRate(bytesPerSecond: number): void;
	/** Returns an array that receives every later write of every device. */
	captureChunks(): Uint8Array[];
	/** Counts listening servers and open stream ends. */
	getOpenSocketCount(): number;
	getActiveDiscoveryCount(): number;
	getAdvertisedServices(): DiscoveredService[];
}

/** Uses a promise, which Jest's fake timers leave alone. */
function scheduleEvent(emitEvent: () => void): void {
	void Promise.resolve().then(emitEvent);
}

/** An in-memory local network. Events are asynchronous and ordered. */
export function createFakeNearbyNetwork(): FakeNearbyNetwork {
	const serversByAddress = new Map<string, ServerListener>();
	const openStreams = new Set<ByteStream>();
	const services = new Set<DiscoveredService>();
	const discoveryListeners = new Set<DiscoveryListener>();
	const captures: Uint8Array[][] = [];
	let getChunkLength = (): number => Infinity;
	let bytesPerSecond = Infinity;
	let isTrafficBlocked = false;
	let isDiscoveryBlocked = false;
	let deviceCount = 0;
	let nextPort = 49152;

	function deliverChunk(chunk: Uint8Array, receiver: ByteStreamController): void {
		let offset = 0;
		while (offset < chunk.length) {
			const endOffset = offset + Math.max(1, getChunkLength());
			const part = chunk.slice(offset, endOffset);
			scheduleEvent(() => receiver.receiveChunk(part));
			offset = endOffset;
		}
	}

	function createEndpoint(getRemote: () => ByteStreamController): ByteStreamController {
		let lastArrivalTime = 0;

		function transmitChunk(chunk: Uint8Array): void {
			if (bytesPerSecond === Infinity) {
				deliverChunk(chunk, getRemote());
				return;
			}
			const durationMs = Math.ceil((1000 * chunk.length) / bytesPerSecond);
			lastArrivalTime = Math.max(lastArrivalTime, Date.now()) + durationMs;
			setTimeout(() => deliverChunk(chunk, getRemote()), lastArrivalTime - Date.now());
		}

		const endpoint = createByteStreamController({
			writeChunk(chunk, onWritten) {
				for (const capture of captures) capture.push(chunk.slice());
				if (!isTrafficBlocked) transmitChunk(chunk);
				onWritten();
			},
			close() {
				openStreams.delete(endpoint.stream);
				if (!isTrafficBlocked) scheduleEvent(() => getRemote().stream.close());
			},
		});
		openStreams.add(endpoint.stream);
		return endpoint;
	}

	function reportService(service: DiscoveredService, listener: DiscoveryListener): void {
		scheduleEvent(() => {
			if (isDiscoveryBlocked || !discoveryListeners.has(listener)) return;
			if (services.has(service)) listener.onFound(service);
			else listener.onLost(service.instanceName);
		});
	}

	function broadcastService(service: DiscoveredService): void {
		for (const listener of discoveryListeners) reportService(service, listener);
	}

	function createTransport(): FakeNearbyTransport {
		const host = `192.0.2.${++deviceCount}`;
		let isPermissionDenied = false;

		return {
			host,
			setPermissionDenied(isDenied) {
				isPermissionDenied = isDenied;
			},
			async startServer(listener, port = nextPort++) {
				if (serversByAddress.has(`${host}:${port}`))
					throw new Error(`port ${port} is in use`);
				serversByAddress.set(`${host}:${port}`, listener);
				return { port, close: () => serversByAddress.delete(`${host}:${port}`) };
			},
			async openStream(address) {
				const server = serversByAddress.get(`${address.host}:${address.port}`);
				if (!server || isPermissionDenied || isTrafficBlocked) {
					throw new Error(`Cannot connect to ${address.host}:${address.port}`);
				}
				const local: ByteStreamController = createEndpoint(() => remote);
				const remote = createEndpoint(() => local);
				server.onConnection(remote.stream);
				return local.stream;
			},
			startAdvertising(advertisement, onError) {
				const service = { ...advertisement, host };
				if (isPermissionDenied) {
					scheduleEvent(() => onError('permission-denied'));
				} else {
					services.add(service);
					broadcastService(service);
				}
				return {
					close() {
						if (services.delete(service)) broadcastService(service);
					},
				};
			},
			startDiscovery(listener) {
				if (isPermissionDenied) {
					scheduleEvent(() => listener.onError('permission-denied'));
				} else {
					discoveryListeners.add(listener);
					for (const service of services) reportService(service, listener);
				}
				return { close: () => discoveryListeners.delete(listener) };
			},
		};
	}

	return {
		createTransport,
		dropConnections() {
			for (const stream of [...openStreams]) stream.close();
		},
		setTrafficBlocked(isBlocked) {
			isTrafficBlocked = isBlocked;
		},
		setDiscoveryBlocked(isBlocked) {
			isDiscoveryBlocked = isBlocked;
		},
		splitChunks(getLength) {
			getChunkLength = getLength;
		},
		limitRate(rate) {
			bytesPerSecond = rate;
		},
		captureChunks() {
			const capture: Uint8Array[] = [];
			captures.push(capture);
			return capture;
		},
		getOpenSocketCount: () => serversByAddress.size + openStreams.size,
		getActiveDiscoveryCount: () => discoveryListeners.size,
		getAdvertisedServices: () => [...services],
	};
}
