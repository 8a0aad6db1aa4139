import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sum } from 'd3-array';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo } from 'react';

import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ChoiceRow, SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { RestoreOptions } from '@/domain/backup/restore-plan';
import { isSendingLink } from '@/domain/shared-topic/partner-link';
import type { RestoreAction } from '@/hooks/backup/use-restore-action';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import type { OpenedBackup } from '@/services/backup/open-backup';
import { hasOwnRecords } from '@/services/backup/own-records';
import { previewRestore } from '@/services/backup/preview-restore';
import { restoreBackup } from '@/services/backup/restore-backup';
import type { JournalState } from '@/stores/journal-state';

import { BackupSummary } from './backup-summary';
import { createReplaceRequest, describeMerge, describeReplace } from './restore-text';

interface RestoreChoicesProps {
	readonly backup: OpenedBackup;
	/** Fully loaded. */
	readonly state: JournalState;
	readonly options: RestoreOptions;
	readonly onChangeOptions: (options: RestoreOptions) => void;
	readonly onRestore: RestoreAction['startRestore'];
}

/** Summarises a backup and asks how to combine it with the open journal. */
export function RestoreChoices({
	backup,
	state,
	options,
	onChangeOptions,
	onRestore,
}: RestoreChoicesProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const { mergeCounts, mergeCountsWithDeleted, updatedEntryCount, erasedEntryCount } = useMemo(
		() => previewRestore(services.adapters, state, backup),
		[services, state, backup],
	);
	const deletedCount =
		sum(Object.values(mergeCountsWithDeleted)) - sum(Object.values(mergeCounts));
	const count = formatter.formatNumber(deletedCount);
	const areAllDeletedEntries = deletedCount === mergeCountsWithDeleted.entry - mergeCounts.entry;
	const isJournalEmpty = !hasOwnRecords(state);
	const isReplacing = options.mode === 'replace';
	const affectsPartners =
		(isReplacing || updatedEntryCount > 0) &&
		[...state.partnerLinks.values()].some(isSendingLink);

	function handleRestore(): void {
		onRestore({
			confirmation: isReplacing
				? createReplaceRequest(formatter, erasedEntryCount)
				: undefined,
			writeBackup: (onProgress) => restoreBackup(services, backup, options, onProgress),
		});
	}

	const footer = isReplacing ? (
		<Button variant="danger" label={t`Replace my journal`} onPress={handleRestore} />
	) : (
		<Button
			label={isJournalEmpty ? t`Restore my journal` : t`Merge into my journal`}
			onPress={handleRestore}
		/>
	);
	return (
		<BackupSummary backup={backup} footer={footer}>
			{!isJournalEmpty && (
				<Section title={t`Merge or replace?`}>
					<ListGroup>
						<ChoiceRow
							role="radio"
							title={t`Merge`}
							description={describeMerge(
								formatter,
								options.includesDeleted ? mergeCountsWithDeleted : mergeCounts,
								updatedEntryCount,
							)}
							isSelected={!isReplacing}
							onPress={() => onChangeOptions({ ...options, mode: 'merge' })}
						/>
						<ChoiceRow
							role="radio"
							title={t`Replace`}
							description={describeReplace(formatter, erasedEntryCount)}
							isSelected={isReplacing}
							onPress={() => onChangeOptions({ ...options, mode: 'replace' })}
						/>
					</ListGroup>
				</Section>
			)}
			{!isJournalEmpty && !isReplacing && deletedCount > 0 && (
				<ListGroup>
					<SwitchRow
						title={
							areAllDeletedEntries
								? t`Bring back deleted entries`
								: t`Bring back what you deleted`
						}
						description={
							areAllDeletedEntries
								? t`${plural(deletedCount, {
										one: `You deleted ${count} entry since this backup.`,
										other: `You deleted ${count} entries since this backup.`,
									})}`
								: t`${plural(deletedCount, {
										one: `You deleted ${count} item since this backup.`,
										other: `You deleted ${count} items since this backup.`,
									})}`
						}
						isOn={options.includesDeleted ?? false}
						onChange={(includesDeleted) =>
							onChangeOptions({ ...options, includesDeleted })
						}
					/>
				</ListGroup>
			)}
			{affectsPartners && (
				<Notice icon={Users}>
					{t`In a topic you keep together, entries that this replaces or erases stop counting for the others. You can share earlier entries again afterwards.`}
				</Notice>
			)}
		</BackupSummary>
	);
}
