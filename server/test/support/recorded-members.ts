import { PUBLIC_URL } from './processes';
import { createNativeSigner } from '../../../dev/community/native-signer';

/** Returns the signer of a member in the recordings of version 1.0. */
export function createRecordedSigner(memberIndex) {
	return createNativeSigner(PUBLIC_URL, new Uint8Array(32).fill(memberIndex + 1));
}

export function createRecordedClient(community, memberIndex) {
	const signer = createRecordedSigner(memberIndex);
	return Object.assign(community.createClient(), { signer, publicKey: signer.keyPair.publicKey });
}

/** A cursor is opaque, so only it may differ from the recording. */
export function omitCursor(response) {
	return { ...response, cursor: undefined };
}
