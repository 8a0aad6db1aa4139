export type NearbyErrorCode =
	/** This phone cancelled the pairing or closed the session. */
	| 'cancelled'
	/** The other user cancelled the pairing or reported that the codes differ. */
	| 'declined'
	/** The responder is not taking pairing requests. */
	| 'not-accepting'
	/** One of the phones is in another pairing, or this one is at its connection limit. */
	| 'busy'
	/** This phone's `PairingGuard` is suspended. */
	| 'suspended'
	/** The phones share no pair key. Unauthenticated: never unpair because of it. */
	| 'not-paired'
	| 'unsupported-version'
	| 'invalid-frame'
	| 'timeout'
	| 'disconnected';

export class NearbyError extends Error {
	override readonly name = 'NearbyError';
	readonly code: NearbyErrorCode;

	constructor(code: NearbyErrorCode, message = `The nearby connection ended with code ${code}`) {
		super(message);
		this.code = code;
	}
}

export function hasNearbyErrorCode(error: unknown, code: NearbyErrorCode): boolean {
	return error instanceof NearbyError && error.code === code;
}
