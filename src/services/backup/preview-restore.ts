import type { Adapters } from '@/adapters/adapters';
import type { Backup } from '@/domain/backup/backup-format';
import { countEntryRelations, selectRestoredEntries } from '@/domain/backup/restore-plan';
import type { JournalState } from '@/stores/journal-state';
import { createTransaction } from '@/stores/transaction';

import { countOwnEntries } from './own-records';
import { putRecords, type RecordCounts } from './put-backup';

interface RestorePreview {
	/** What a merge adds or updates. */
	readonly mergeCounts: RecordCounts;
	readonly mergeCountsWithDeleted: RecordCounts;
	/** The entries among them that replace an older version. */
	readonly updatedEntryCount: number;
	/** The entries that a replace erases. */
	readonly erasedEntryCount: number;
}

/** Counts by running the merge on a transaction that is discarded, so the two cannot disagree. */
export function previewRestore(
	adapters: Adapters,
	state: JournalState,
	backup: Backup,
): RestorePreview {
	const target = { state, currentTime: adapters.clock.getTime() };

	function countMergedRecords(includesDeleted: boolean): RecordCounts {
		const options = { mode: 'merge', includesDeleted } as const;
		const entries = selectRestoredEntries(backup.entries, target, options);
		return putRecords(createTransaction(adapters, state), { backup, options, entries }).counts;
	}

	const { current, outdated, deleted } = countEntryRelations(backup.entries, target);
	const hasTombstones = deleted > 0 || state.deletedRecords.size > 0;
	const mergeCounts = countMergedRecords(false);
	return {
		mergeCounts,
		mergeCountsWithDeleted: hasTombstones ? countMergedRecords(true) : mergeCounts,
		updatedEntryCount: outdated,
		erasedEntryCount: countOwnEntries(state) - current - outdated,
	};
}
