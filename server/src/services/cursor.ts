import { RefusalError } from '../errors';
import type { Checkpoint } from '../store/rows';
import type { StoreReader } from '../store/store';

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.([\w-]+)$/;

export interface CursorPosition {
	/** Every change up to this sequence number has been returned. */
	readonly after: number;
	/** Posts and replies up to this sequence number are left to the history routes. */
	readonly historyUntil: number;
}

export function encodeCursor(position: CursorPosition, checkpoint: Checkpoint): string {
	return [position.after, position.historyUntil, checkpoint.sequence, checkpoint.nonce].join('.');
}

/**
 * Throws unless the cursor's checkpoint is in this database. A restored database reuses sequence
 * numbers, but draws new nonces for them.
 */
export async function resolveCursor(reader: StoreReader, cursor: string): Promise<CursorPosition> {
	const match = CURSOR_PATTERN.exec(cursor);
	if (!match) throw new RefusalError('unknown-cursor');

	const [, after, historyUntil, sequence, nonce] = match;
	const checkpoint = await reader.findCheckpoint(Number(sequence));
	if (checkpoint?.nonce !== nonce) throw new RefusalError('unknown-cursor');
	return { after: Number(after), historyUntil: Number(historyUntil) };
}
