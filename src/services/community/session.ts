import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import type { Socket } from 'socket.io-client';

import type { Community } from '@/domain/community/community';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { Transaction } from '@/stores/transaction';
import type { Envelope, EnvelopeReference } from '@tare/protocol/community/envelope';
import { acknowledgementSchema, type ClientToServerEvents } from '@tare/protocol/community/events';
import { checkpointSchema, getCheckpointSequence } from '@tare/protocol/community/primitives';
import { CHECKPOINT_HEADER } from '@tare/protocol/community/routes';
import type { Signer } from '@tare/protocol/community/signatures';

import { authenticateClient, loadSigner } from './authentication';
import type { DownloadTracker } from './download-tracker';
import { IDLE_TIMEOUT_MS } from './fetch-from-origin';
import { createHttpClient } from './http-client';
import { ServiceRefusalError, SocketClosedError } from './service-error';
import { openSocket } from './socket-client';

/** One authenticated connection to a community's service. It lasts as long as its token. */
export interface CommunitySession extends ServiceContext {
	readonly communityId: string;
	readonly signer: Signer;
	readonly http: AxiosInstance;
	readonly socket: Socket;
	/** Aborted when the session ends, which cancels its requests and closes its socket. */
	readonly signal: AbortSignal;
	readonly apiVersion: number;
	/** Whether the service's database was restored from a backup since the previous session. */
	readonly isRestored: boolean;
	/** Keeps an update from restoring a post that is being withdrawn. */
	readonly postMutex: Mutex;
	/** Large envelopes that await their download, and the small ones that must follow them. */
	readonly deferredEnvelopes: (EnvelopeReference | Envelope)[];
	/** The highest sequence number among the changes that this session has applied. */
	appliedSequence: number;
	/** Where catch-up continues. It is ahead of the stored cursor while an envelope is deferred. */
	cursor: string | undefined;
	/** The latest checkpoint that the service has reported. */
	checkpoint: string | undefined;
}

function isLaterCheckpoint(
	checkpoint: string | undefined,
	otherCheckpoint: string | undefined,
): boolean {
	return getCheckpointSequence(checkpoint ?? '0') > getCheckpointSequence(otherCheckpoint ?? '0');
}

export function observeCheckpoint(session: CommunitySession, input: unknown): void {
	const { data: checkpoint } = checkpointSchema.safeParse(input);
	if (isLaterCheckpoint(checkpoint, session.checkpoint)) session.checkpoint = checkpoint;
}

export async function openSession(
	{ adapters, journal }: ServiceContext,
	communityId: string,
	signal: AbortSignal,
	downloads: DownloadTracker,
): Promise<CommunitySession> {
	await journal.getLoadedState();
	const signer = await loadSigner({ adapters, journal }, communityId);
	const { cursor, checkpoint } = journal.store.getState().communities.get(communityId) ?? {};
	const http = createHttpClient(communityId, signal, downloads);
	const { token, apiVersion, isRestored } = await authenticateClient(http, signer, checkpoint);
	const session: CommunitySession = {
		adapters,
		journal,
		communityId,
		signer,
		http,
		socket: await openSocket(communityId, token, signal),
		signal,
		apiVersion,
		isRestored,
		postMutex: new Mutex(),
		deferredEnvelopes: [],
		appliedSequence: 0,
		cursor,
		checkpoint,
	};
	http.interceptors.response.use((response) => {
		observeCheckpoint(session, response.headers[CHECKPOINT_HEADER]);
		return response;
	});
	return session;
}

/**
 * Rejects if the user has left the community, so that a late response stores nothing. It also stores
 * the session's checkpoint, so that the phone holds nothing whose loss it could not detect.
 */
export function runSessionTransaction<Result>(
	session: CommunitySession,
	prepareChanges: (transaction: Transaction, community: Community) => Result,
): Promise<Result> {
	return runTransaction(session, (transaction) => {
		const { communityId, checkpoint } = session;
		const result = prepareChanges(transaction, transaction.getRow('communities', communityId));
		const community = transaction.getRow('communities', communityId);
		if (isLaterCheckpoint(checkpoint, community.checkpoint)) {
			transaction.putRow('communities', { ...community, checkpoint });
		}
		return result;
	});
}

export function storeCheckpoint(session: CommunitySession): Promise<void> {
	return runSessionTransaction(session, () => undefined);
}

/** Resolves once the service has committed the write. */
export async function emitWrite<Name extends keyof ClientToServerEvents>(
	session: CommunitySession,
	eventName: Name,
	input: Parameters<ClientToServerEvents[Name]>[0],
	timeoutMs = IDLE_TIMEOUT_MS,
): Promise<void> {
	// The library would buffer the event.
	if (!session.socket.connected) throw new SocketClosedError('not connected');

	const acknowledgement = acknowledgementSchema.parse(
		await session.socket.timeout(timeoutMs).emitWithAck<string>(eventName, input),
	);
	if (!acknowledgement.isAccepted) throw new ServiceRefusalError(acknowledgement.refusal);
	observeCheckpoint(session, acknowledgement.checkpoint);
}
