import { DAY_MS } from '@/domain/time';

const RECENT_COPY_COUNT = 2;
/** The older of two checkpoints is 20 to 40 days old, and the newer one is its successor. */
const CHECKPOINT_COUNT = 2;
const CHECKPOINT_INTERVAL_MS = 20 * DAY_MS;

/** An event after which the journal may hold much less than before. */
export type LossEvent = 'salvage' | 'replace' | 'bulk-deletion';

export interface WrittenCopy {
	readonly fileName: string;
	readonly createdAt: number;
	readonly entryCount: number;
	/** Identifies the content that was backed up. */
	readonly fingerprint: string;
}

export interface BackupCopy extends WrittenCopy {
	readonly isCheckpoint: boolean;
	/** This is the last copy before the latest event of each of these kinds. */
	readonly precededEvents: readonly LossEvent[];
}

/** Returns the copies to keep once `writtenCopy` has been verified. */
export function addCopy(copies: readonly BackupCopy[], writtenCopy: WrittenCopy): BackupCopy[] {
	const checkpointTime = copies.findLast((copy) => copy.isCheckpoint)?.createdAt ?? -Infinity;
	const isCheckpoint = Math.abs(writtenCopy.createdAt - checkpointTime) >= CHECKPOINT_INTERVAL_MS;
	const allCopies = [...copies, { ...writtenCopy, isCheckpoint, precededEvents: [] }];
	const keptCopies = new Set([
		...allCopies.slice(-RECENT_COPY_COUNT),
		...allCopies.filter((copy) => copy.isCheckpoint).slice(-CHECKPOINT_COUNT),
	]);
	return allCopies.filter((copy) => keptCopies.has(copy) || copy.precededEvents.length > 0);
}

/** Moves the mark of `event` to the newest copy. */
export function markLastCopy(copies: readonly BackupCopy[], event: LossEvent): BackupCopy[] {
	return copies.map((copy) => {
		const otherEvents = copy.precededEvents.filter((otherEvent) => otherEvent !== event);
		const isLast = copy === copies.at(-1);
		return { ...copy, precededEvents: isLast ? [...otherEvents, event] : otherEvents };
	});
}
