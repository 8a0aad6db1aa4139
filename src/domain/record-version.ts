import { isFutureTimestamp } from './time';

/** What a merge needs to order two versions of a topic, entry, helper or reminder. */
export interface RecordVersion {
	readonly createdAt: number;
	/** A hybrid logical clock: the time of the last edit, but always above the previous version's. */
	readonly updatedAt: number;
	/** Absent until the first edit in format version 2. */
	readonly editCount?: number;
}

function getEditCount({ createdAt, updatedAt, editCount }: RecordVersion): number {
	return editCount ?? (updatedAt > createdAt ? 1 : 0);
}

/** Returns the version of a new record or, given `savedVersion`, of its next edit. */
export function getNextVersion(
	savedVersion: RecordVersion | undefined,
	currentTime: number,
): RecordVersion {
	if (!savedVersion) return { createdAt: currentTime, updatedAt: currentTime };
	return {
		createdAt: savedVersion.createdAt,
		updatedAt: Math.max(currentTime, savedVersion.updatedAt + 1),
		editCount: getEditCount(savedVersion) + 1,
	};
}

/**
 * The later `updatedAt` wins. One that lies in the future came from a wrong clock, so against a
 * plausible one it wins only with more edits, as a version derived from the other would have.
 */
export function isNewerVersion(
	version: RecordVersion,
	savedVersion: RecordVersion,
	currentTime: number,
): boolean {
	const isFuture = isFutureTimestamp(version.updatedAt, currentTime);
	if (isFuture === isFutureTimestamp(savedVersion.updatedAt, currentTime)) {
		return version.updatedAt > savedVersion.updatedAt;
	}
	const extraEditCount = getEditCount(version) - getEditCount(savedVersion);
	return isFuture ? extraEditCount > 0 : extraEditCount >= 0;
}
