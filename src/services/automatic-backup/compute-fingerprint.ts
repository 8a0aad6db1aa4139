import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { TimeSlicer } from '@/domain/time-slicer';
import { listOwnMessages } from '@/services/backup/own-records';
import { createManifest } from '@/services/backup/write-backup-files';
import type { JournalState } from '@/stores/journal-state';

/** Keeps a sum of timestamps exact, so that the order of its terms does not matter. */
const CHECKSUM_MODULUS = 2 ** 48;

/**
 * Returns a value that changes with the content of a backup. Entries and messages are too many to
 * hash, so they contribute a checksum of their versions.
 */
export async function computeFingerprint(state: JournalState): Promise<string> {
	const slicer = new TimeSlicer();
	let checksum = 0;
	await slicer.visitItems(state.entryList.getAll(), ({ origin, revision, updatedAt }) => {
		if (origin === 'own') checksum = (checksum + updatedAt + revision) % CHECKSUM_MODULUS;
	});
	await slicer.visitItems(listOwnMessages(state), ({ createdAt }) => {
		checksum = (checksum + createdAt) % CHECKSUM_MODULUS;
	});

	const manifest = createManifest({ state, exportedAt: 0 }, { entries: 0, messages: 0 });
	// A restart can change the order of a collection's rows.
	const manifestTexts = Object.values(manifest)
		.flat()
		.map((value) => JSON.stringify(value))
		.sort();
	const content = [checksum, ...manifestTexts].join();
	return bytesToHex(sha256(utf8ToBytes(content)));
}
