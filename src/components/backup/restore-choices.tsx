import { type ReactNode, useMemo, useState } from 'react';

import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ChoiceRow, SwitchRow } from '@/components/ui/list-row';
import { countEntryRelations, type RestoreOptions } from '@/domain/backup/restore-plan';
import type { RestoreAction } from '@/hooks/backup/use-restore-action';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import type { OpenedBackup } from '@/services/backup/open-backup';
import { countOwnEntries, hasOwnRecords } from '@/services/backup/own-records';
import { restoreBackup } from '@/services/backup/restore-backup';
import type { JournalState } from '@/stores/journal-state';

import { BackupSummary } from './backup-summary';
import { createReplaceRequest, describeMerge, describeReplace } from './restore-text';

interface RestoreChoicesProps {
	readonly backup: OpenedBackup;
	/** Fully loaded. */
	readonly state: JournalState;
	readonly onRestore: RestoreAction['startRestore'];
}

/** Summarises a backup and asks how to combine it with the open journal. */
export function RestoreChoices({ backup, state, onRestore }: RestoreChoicesProps): ReactNode {
	const services = useServices();
	const formatter = useFormatter();
	const [mode, setMode] = useState<RestoreOptions['mode']>('merge');
	const [includesDeletedEntries, setIncludesDeletedEntries] = useState(false);
	const counts = useMemo(() => countEntryRelations(backup.entries, state), [backup, state]);
	const addedCount = counts.absent + (includesDeletedEntries ? counts.deleted : 0);
	const erasedCount = countOwnEntries(state) - counts.current - counts.outdated;
	const isJournalEmpty = !hasOwnRecords(state);
	const isReplacing = mode === 'replace';

	function handleRestore(): void {
		onRestore({
			confirmation: isReplacing ? createReplaceRequest(formatter, erasedCount) : undefined,
			writeBackup: (onProgress) =>
				restoreBackup(services, backup, { mode, includesDeletedEntries }, onProgress),
		});
	}

	const footer = isReplacing ? (
		<Button variant="danger" label="Replace my journal" onPress={handleRestore} />
	) : (
		<Button
			label={isJournalEmpty ? 'Restore my journal' : 'Merge into my journal'}
			onPress={handleRestore}
		/>
	);
	return (
		<BackupSummary backup={backup} footer={footer}>
			{!isJournalEmpty && (
				<Section title="Merge or replace?">
					<ListGroup>
						<ChoiceRow
							role="radio"
							title="Merge"
							description={describeMerge(formatter, addedCount, counts.outdated)}
							isSelected={!isReplacing}
							onPress={() => setMode('merge')}
						/>
						<ChoiceRow
							role="radio"
							title="Replace"
							description={describeReplace(formatter, erasedCount)}
							isSelected={isReplacing}
							onPress={() => setMode('replace')}
						/>
					</ListGroup>
				</Section>
			)}
			{!isReplacing && counts.deleted > 0 && (
				<ListGroup>
					<SwitchRow
						title="Bring back deleted entries"
						description={`You deleted ${formatter.formatCount(counts.deleted, 'entry', 'entries')} since this backup.`}
						isOn={includesDeletedEntries}
						onChange={setIncludesDeletedEntries}
					/>
				</ListGroup>
			)}
		</BackupSummary>
	);
}
