import type { AxiosInstance } from 'axios';
import type { Socket } from 'socket.io-client';

import type { Community } from '@/domain/community/community';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { Transaction } from '@/stores/transaction';
import type { Signer } from '@tare/protocol/community/signatures';

import { authenticateClient, loadSigner } from './authentication';
import { createHttpClient } from './http-client';
import { openSocket } from './socket-client';

/** One authenticated connection to a community's service. It lasts as long as its token. */
export interface CommunitySession extends ServiceContext {
	readonly communityId: string;
	readonly signer: Signer;
	readonly http: AxiosInstance;
	readonly socket: Socket;
	/** Aborted when the session ends, which cancels its requests and closes its socket. */
	readonly signal: AbortSignal;
	/** The highest sequence number among the changes that this session has applied. */
	appliedSequence: number;
}

export async function openSession(
	{ adapters, journal }: ServiceContext,
	communityId: string,
	signal: AbortSignal,
): Promise<CommunitySession> {
	await journal.getLoadedState();
	const signer = await loadSigner({ adapters, journal }, communityId);
	const http = createHttpClient(communityId, signal);
	const socket = await openSocket(communityId, await authenticateClient(http, signer), signal);
	return { adapters, journal, communityId, signer, http, socket, signal, appliedSequence: 0 };
}

/** Rejects if the user has left the community, so that a late response stores nothing. */
export function runSessionTransaction<Result>(
	session: CommunitySession,
	prepareChanges: (transaction: Transaction, community: Community) => Result,
): Promise<Result> {
	return runTransaction(session, (transaction) =>
		prepareChanges(transaction, transaction.getRow('communities', session.communityId)),
	);
}
