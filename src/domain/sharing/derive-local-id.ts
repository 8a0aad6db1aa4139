import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { type Destination, getDestinationKey } from './destination';

const ID_BYTE_LENGTH = 16;

/**
 * Returns the id under which this phone stores a received record. It depends on the route and the
 * authenticated author, so no sender can overwrite a record of the user or of another sender.
 */
export function deriveLocalId(source: Destination, authorKey: string, remoteId: string): string {
	const digest = sha256(
		utf8ToBytes(JSON.stringify([getDestinationKey(source), authorKey, remoteId])),
	);
	return bytesToHex(digest.subarray(0, ID_BYTE_LENGTH));
}
