import { hexToBytes } from '@noble/hashes/utils.js';

import type { ByteStream, Closeable, StreamServer } from '@/adapters/nearby-transport';
import { DEFAULT_NEARBY_PORT, isLocalHost, type NearbyAddress } from '@/domain/nearby-address';
import { SECOND_MS } from '@/domain/time';
import type { ServiceContext } from '@/services/service-context';
import { getIdentity } from '@/stores/selectors';
import type { KeyPair } from '@tare/protocol/identity-keys';

import { encodeGreeting } from './greeting';
import type { NearbyStore } from './nearby-state';
import { createPeerDialer } from './peer-dialer';
import type { PeerLinks } from './peer-links';
import { markPeerSeen } from './peer-service';
import { type PhoneDiscovery, startPhoneDiscovery } from './phone-discovery';
import { acceptConnection } from './protocol/accept-connection';
import { limitConnections } from './protocol/limit-connections';
import type { Pairing } from './protocol/pairing';
import type { PairingGuard } from './protocol/pairing-guard';
import { initiatePairing, type PairingOptions } from './protocol/pairing-handshake';
import type { Session } from './protocol/session';
import { initiateSession, type SessionOptions } from './protocol/session-handshake';

/** A shorter session keeps the backoff, so that a record that always fails is not sent in a loop. */
const STABLE_SESSION_DURATION_MS = 10 * SECOND_MS;

interface EndpointOptions {
	readonly store: NearbyStore;
	readonly peerLinks: PeerLinks;
	readonly pairingGuard: PairingGuard;
	readonly keyPair: KeyPair;
	readonly ownHost: string | undefined;
	readonly onPairingRequest: (pairing: Pairing) => void;
	readonly onServerError: () => void;
}

/** This phone's server, discovery and connections on one network. `close` releases them all. */
export interface NearbyEndpoint extends Closeable {
	readonly ownHost: string | undefined;
	/** Starts the server, discovery and dialling. */
	readonly start: () => Promise<void>;
	/** Resolves to the key of the paired peer at `address`. */
	readonly openSession: (address: NearbyAddress) => Promise<string>;
	readonly openPairing: (address: NearbyAddress) => Promise<Pairing>;
	readonly dialPeers: () => void;
	readonly restartDiscovery: () => void;
}

export function createNearbyEndpoint(
	context: ServiceContext,
	options: EndpointOptions,
): NearbyEndpoint {
	const { journal, adapters } = context;
	const { store, peerLinks, pairingGuard, keyPair, ownHost } = options;
	const transport = limitConnections(adapters.nearbyTransport);
	let server: StreamServer | undefined;
	let discovery: PhoneDiscovery | undefined;
	let isClosed = false;
	const dialer = createPeerDialer({
		journal,
		store,
		listDiscoveredAddresses: () => discovery?.listAddresses() ?? [],
		openSession,
	});

	function getHandshakeOptions(): PairingOptions & SessionOptions {
		const state = journal.store.getState();
		const { displayName } = getIdentity(state);
		return {
			keyPair,
			pairingGuard,
			displayName,
			greeting: encodeGreeting(displayName),
			getRandomBytes: adapters.cryptography.getRandomBytes,
			peers: [...state.peers.values()].map(({ id, pairKey }) => ({
				publicKey: id,
				pairKey: hexToBytes(pairKey),
			})),
		};
	}

	async function openStream(address: NearbyAddress): Promise<ByteStream> {
		if (!isLocalHost(address.host, ownHost)) {
			throw new RangeError(
				`address.host must be on a local network, received ${address.host}`,
			);
		}
		return transport.openStream(address);
	}

	async function runSession(session: Session, dialedAddress?: NearbyAddress): Promise<void> {
		const startTime = adapters.clock.getTime();
		await peerLinks.runSession(session, dialedAddress);
		const durationMs = adapters.clock.getTime() - startTime;
		dialer.scheduleRetry({ shouldResetBackoff: durationMs >= STABLE_SESSION_DURATION_MS });
	}

	async function openSession(address: NearbyAddress): Promise<string> {
		const session = await initiateSession(await openStream(address), getHandshakeOptions());
		void runSession(session, address);
		await markPeerSeen(context, session.peerKey, address);
		return session.peerKey;
	}

	async function answerConnection(stream: ByteStream): Promise<void> {
		const connection = await acceptConnection(stream, {
			...getHandshakeOptions(),
			isAcceptingPairing: () => store.getState().isAcceptingPairing,
		});
		if (connection.kind === 'pairing') options.onPairingRequest(connection.pairing);
		else void runSession(connection.session);
	}

	function identifyPhone(address: NearbyAddress): Promise<void> {
		dialer.scheduleRetry({ shouldResetBackoff: true });
		return dialer.dialAddress(address);
	}

	async function startEndpoint(): Promise<void> {
		const listener = {
			// A refused or failed handshake has closed its stream, and needs no further handling.
			onConnection: (stream: ByteStream) =>
				void Promise.allSettled([answerConnection(stream)]),
			onError: options.onServerError,
		};
		server = await transport
			.startServer(listener, DEFAULT_NEARBY_PORT)
			.catch(() => transport.startServer(listener));
		if (isClosed) {
			server.close();
			return;
		}

		const { port } = server;
		const ownAddress = ownHost === undefined ? undefined : { host: ownHost, port };
		store.setState({ status: 'listening', ownAddress });
		discovery = startPhoneDiscovery(context, { store, port, identifyPhone });
		dialer.dialAll();
	}

	return {
		ownHost,
		start: startEndpoint,
		openSession,
		openPairing: async (address) =>
			initiatePairing(await openStream(address), getHandshakeOptions()),
		dialPeers: dialer.dialAll,
		restartDiscovery: () => discovery?.restart(),
		close() {
			isClosed = true;
			for (const resource of [dialer, discovery, server, transport]) resource?.close();
		},
	};
}
