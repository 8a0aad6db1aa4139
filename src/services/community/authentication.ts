import type { AxiosInstance } from 'axios';

import { loadKeyPair } from '@/services/identity-service';
import type { ServiceContext } from '@/services/service-context';
import {
	challengeSchema,
	type Session,
	sessionSchema,
	type SignedChallenge,
} from '@tare/protocol/community/routes';
import { signChallenge, type Signer } from '@tare/protocol/community/signatures';

export async function loadSigner(context: ServiceContext, origin: string): Promise<Signer> {
	return { origin, keyPair: await loadKeyPair(context) };
}

export async function fetchSignedChallenge(
	http: AxiosInstance,
	signer: Signer,
): Promise<SignedChallenge> {
	const response = await http.post('/challenges', {});
	return signChallenge(challengeSchema.parse(response.data).challenge, signer);
}

/** Authorises the later requests of `http` with a bearer token, which is never stored. */
export async function authenticateClient(
	http: AxiosInstance,
	signer: Signer,
	checkpoint?: string,
): Promise<Session> {
	const signedChallenge = await fetchSignedChallenge(http, signer);
	const response = await http.post('/sessions', { ...signedChallenge, checkpoint });
	const session = sessionSchema.parse(response.data);
	http.defaults.headers.common.Authorization = `Bearer ${session.token}`;
	return session;
}
