import type { Entry, Tombstone } from '@/domain/entry';
import { isNewerVersion } from '@/domain/record-version';
import { SECOND_MS } from '@/domain/time';

import type { BackupEntry } from './backup-format';

export interface RestoreOptions {
	readonly mode: 'merge' | 'replace';
	/** Whether a merge brings back what the user deleted. */
	readonly includesDeleted?: boolean;
}

export function restoresDeletedRecords({ mode, includesDeleted = false }: RestoreOptions): boolean {
	return mode === 'replace' || includesDeleted;
}

interface MergeTarget {
	readonly state: {
		readonly entries: ReadonlyMap<string, Entry>;
		readonly deletedEntries: ReadonlyMap<string, Tombstone>;
	};
	readonly currentTime: number;
}

/** How a backup's entry relates to the journal. `current` means that the journal's copy is as new. */
type EntryRelation = 'absent' | 'deleted' | 'outdated' | 'current' | 'received';

function getEntryRelation(
	entry: BackupEntry,
	{ state: { entries, deletedEntries }, currentTime }: MergeTarget,
): EntryRelation {
	const savedEntry = entries.get(entry.id);
	if (!savedEntry) return deletedEntries.has(entry.id) ? 'deleted' : 'absent';
	if (savedEntry.origin !== 'own') return 'received';
	return isNewerVersion(entry, savedEntry, currentTime) ? 'outdated' : 'current';
}

export function countEntryRelations(
	entries: readonly BackupEntry[],
	target: MergeTarget,
): Record<EntryRelation, number> {
	const counts = { absent: 0, deleted: 0, outdated: 0, current: 0, received: 0 };
	for (const entry of entries) counts[getEntryRelation(entry, target)] += 1;
	return counts;
}

/** Returns the entries that a restore writes. */
export function selectRestoredEntries(
	entries: readonly BackupEntry[],
	target: MergeTarget,
	options: RestoreOptions,
): BackupEntry[] {
	const isRestored: Record<EntryRelation, boolean> = {
		absent: true,
		outdated: true,
		deleted: restoresDeletedRecords(options),
		current: options.mode === 'replace',
		received: false,
	};
	return entries.filter((entry) => isRestored[getEntryRelation(entry, target)]);
}

/**
 * Returns a revision that no sent copy exceeds, since recipients ignore lower ones. The last revision
 * of a deleted or lost entry is unknown, but is below its age in seconds.
 */
export function getRestoredRevision(
	entry: BackupEntry,
	savedEntry: Entry | undefined,
	currentTime: number,
): number {
	const upperBound = savedEntry
		? savedEntry.revision + 1
		: Math.ceil((currentTime - entry.createdAt) / SECOND_MS);
	return Math.max(entry.revision, upperBound);
}
