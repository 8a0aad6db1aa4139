import { API_VERSION } from '@tare/protocol/community/api-version';
import { CHALLENGE_LIFETIME_MS } from '@tare/protocol/community/limits';
import type { Challenge, Session, SignedChallenge } from '@tare/protocol/community/routes';
import { verifyChallenge } from '@tare/protocol/community/signatures';
import { HOUR_MS } from '@tare/protocol/time';

import { computeDigest, generateToken } from '../cryptography';
import { RefusalError } from '../errors';
import { requireMember } from './access-service';
import { isCheckpointLost } from './checkpoint';
import type { ServiceContext } from './context';
import type { SessionRow } from '../store/rows';

const SESSION_LIFETIME_MS = HOUR_MS;

export async function createChallenge(context: ServiceContext): Promise<Challenge> {
	const challenge = generateToken();
	const expiresAt = context.getCurrentTime() + CHALLENGE_LIFETIME_MS;
	await context.store.insertChallenge({ challenge, expiresAt });
	return { challenge };
}

/** Throws unless the caller holds the private key of `signedChallenge.publicKey`. */
export async function redeemChallenge(
	{ store, community, getCurrentTime }: ServiceContext,
	signedChallenge: SignedChallenge,
): Promise<void> {
	const row = await store.consumeChallenge(signedChallenge.challenge);
	if (!row || row.expiresAt <= getCurrentTime()) throw new RefusalError('invalid-challenge');
	if (!verifyChallenge(signedChallenge, community.origin)) {
		throw new RefusalError('invalid-signature');
	}
}

export async function createSession(
	{ store, getCurrentTime }: ServiceContext,
	memberKey: string,
	checkpoint?: string,
): Promise<Session> {
	await requireMember(store, memberKey);
	const token = generateToken();
	const expiresAt = getCurrentTime() + SESSION_LIFETIME_MS;
	await store.insertSession({ tokenDigest: computeDigest(token), memberKey, expiresAt });
	const isRestored = await isCheckpointLost(store, checkpoint);
	return { token, expiresAt, apiVersion: API_VERSION, isRestored };
}

export async function authenticateToken(
	{ store, getCurrentTime }: ServiceContext,
	token: unknown,
): Promise<SessionRow> {
	if (typeof token !== 'string') throw new RefusalError('invalid-session');

	const session = await store.findSession(computeDigest(token));
	if (!session || session.expiresAt <= getCurrentTime()) {
		throw new RefusalError('invalid-session');
	}
	await requireMember(store, session.memberKey);
	return session;
}
