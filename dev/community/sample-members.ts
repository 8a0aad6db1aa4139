import type { Signer } from '@tare/protocol/community/signatures';

import { createNativeSigner } from './native-signer';
import { SAMPLE_TOPICS } from './sample-topics';
import { computeDigest } from '../../server/src/cryptography';

/** Returns each sample member's signer by name. The keys are the same on every start. */
export function createSampleSigners(origin: string): Map<string, Signer> {
	const signerByName = new Map<string, Signer>();
	for (const name of new Set(SAMPLE_TOPICS.flatMap(({ memberNames }) => memberNames))) {
		const privateKey = Buffer.from(computeDigest(`sample member/${name}`), 'hex');
		signerByName.set(name, createNativeSigner(origin, privateKey));
	}
	return signerByName;
}
