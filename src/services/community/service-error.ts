import type { Refusal, RefusalCode } from '@tare/protocol/community/refusal';

const UNAUTHORIZED_STATUS = 401;
const MIN_SERVER_ERROR_STATUS = 500;

/** The community service answered with an error status. */
export class ServiceRefusalError extends Error {
	override readonly name = 'ServiceRefusalError';

	constructor(readonly refusal: Refusal) {
		super(`the community service answered ${refusal.status} "${refusal.code}"`);
	}
}

/** The service or the network closed an established socket. */
export class SocketClosedError extends Error {
	override readonly name = 'SocketClosedError';

	constructor(reason: string) {
		super(`the socket closed with reason "${reason}"`);
	}
}

export function findRefusal(error: unknown): Refusal | undefined {
	return error instanceof ServiceRefusalError ? error.refusal : undefined;
}

export function hasRefusalCode(error: unknown, ...codes: readonly RefusalCode[]): boolean {
	return codes.some((code) => code === findRefusal(error)?.code);
}

/** Returns the refusal of a 4xx. A 401 concerns the session, not the request, so it is retried. */
export function findFinalRefusal(error: unknown): Refusal | undefined {
	const refusal = findRefusal(error);
	if (!refusal || refusal.status === UNAUTHORIZED_STATUS) return undefined;
	return refusal.status < MIN_SERVER_ERROR_STATUS ? refusal : undefined;
}

export function ignoreFinalRefusal(error: unknown): void {
	if (!findFinalRefusal(error)) throw error;
}
