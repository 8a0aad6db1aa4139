import type { Backup, BackupEntry } from '@/domain/backup/backup-format';
import { listConversionsBetween } from '@/domain/repair/convert-topic';
import { TimeSlicer } from '@/domain/time-slicer';
import type { JournalState } from '@/stores/journal-state';
import type { Transaction } from '@/stores/transaction';

import { convertEntry, convertRow } from './convert-rows';

interface BackupContent {
	readonly backup: Backup;
	/** The backup's entries to write. */
	readonly entries: readonly BackupEntry[];
}

/** For a merge: converts a backup to the units that its topics have in the journal. */
export async function alignBackupUnits(
	state: JournalState,
	{ backup, entries }: BackupContent,
): Promise<BackupContent> {
	const conversions = backup.topics.flatMap((topic) =>
		listConversionsBetween(topic, state.topics.get(topic.id) ?? topic),
	);
	if (conversions.length === 0) return { backup, entries };
	return {
		backup: {
			...backup,
			topics: backup.topics.map((row) => convertRow(state, 'topics', row, conversions)),
			helpers: backup.helpers.map((row) => convertRow(state, 'helpers', row, conversions)),
			importLayouts: backup.importLayouts.map((row) =>
				convertRow(state, 'importLayouts', row, conversions),
			),
		},
		entries: await new TimeSlicer().mapItems(entries, (entry) =>
			conversions.reduce(convertEntry, entry),
		),
	};
}

/** For a replace: the journal takes the backup's units, and so must a page that returns later. */
export function alignQuarantineUnits(transaction: Transaction, backup: Backup): void {
	const conversions = backup.topics.flatMap((topic) =>
		listConversionsBetween(transaction.state.topics.get(topic.id) ?? topic, topic),
	);
	for (const page of transaction.getRows('quarantinedPages')) {
		transaction.putRow(
			'quarantinedPages',
			convertRow(transaction.state, 'quarantinedPages', page, conversions),
		);
	}
}
