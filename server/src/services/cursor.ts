import { RefusalError } from '../errors';
import { encodeCheckpoint, isCheckpointLost } from './checkpoint';
import type { Checkpoint } from '../store/rows';
import type { StoreReader } from '../store/store';

/** Phones store cursors, and those of version 1.0 lack the last number. */
const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15}\.[\w-]+)(?:\.(\d{1,15}))?$/;

export interface CursorPosition {
	/** Every change up to this sequence number has been returned. */
	readonly after: number;
	/** Posts and replies up to this sequence number are left to the history routes. */
	readonly historyUntil: number;
	/** So are those up to this one, except the member's own posts and the replies to them. */
	readonly skippedUntil: number;
}

export function encodeCursor(
	{ after, historyUntil, skippedUntil }: CursorPosition,
	checkpoint: Checkpoint,
): string {
	return [after, historyUntil, encodeCheckpoint(checkpoint), skippedUntil].join('.');
}

/** Throws unless the cursor's checkpoint is in this database. */
export async function resolveCursor(reader: StoreReader, cursor: string): Promise<CursorPosition> {
	const match = CURSOR_PATTERN.exec(cursor);
	if (!match) throw new RefusalError('unknown-cursor');

	const [, after, historyUntil, checkpoint, skippedUntil = 0] = match;
	if (await isCheckpointLost(reader, checkpoint)) throw new RefusalError('unknown-cursor');
	return {
		after: Number(after),
		historyUntil: Number(historyUntil),
		skippedUntil: Number(skippedUntil),
	};
}
