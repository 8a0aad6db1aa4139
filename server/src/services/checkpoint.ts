import { getCheckpointSequence } from '@tare/protocol/community/primitives';

import { RefusalError } from '../errors';
import type { Checkpoint } from '../store/rows';
import type { StoreReader } from '../store/store';

export function encodeCheckpoint({ sequence, nonce }: Checkpoint): string {
	return `${sequence}.${nonce}`;
}

/** Throws if the database is empty. Joining is a change, so a member's request never finds it so. */
export async function getLatestCheckpoint(reader: StoreReader): Promise<Checkpoint> {
	const checkpoint = await reader.findLatestCheckpoint();
	if (!checkpoint) throw new RefusalError('not-a-member');
	return checkpoint;
}

export async function encodeLatestCheckpoint(reader: StoreReader): Promise<string> {
	return encodeCheckpoint(await getLatestCheckpoint(reader));
}

/** Returns whether a client has seen a commit that this database lacks. */
export async function isCheckpointLost(
	reader: StoreReader,
	encodedCheckpoint: string | undefined,
): Promise<boolean> {
	if (encodedCheckpoint === undefined) return false;
	const checkpoint = await reader.findCheckpoint(getCheckpointSequence(encodedCheckpoint));
	return !checkpoint || encodeCheckpoint(checkpoint) !== encodedCheckpoint;
}
