import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { navigateBack } from '@/components/layout/navigate-back';
import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { hasDraftChanged, setMeterReplaced } from '@/domain/entry-editor/edit-draft';
import type { LowerReading } from '@/domain/entry-editor/lower-readings';
import type { Topic } from '@/domain/topic';
import { useDraftAudience } from '@/hooks/entry-editor/use-draft-audience';
import { type EntryForm, useEntryForm } from '@/hooks/entry-editor/use-entry-form';
import type { TopicDetection } from '@/hooks/entry-editor/use-topic-detection';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useEntryAlerts } from '@/hooks/use-entry-alerts';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { DraftSession } from '@/services/entry/draft-session';

import { DraftAudience, PartnerNotice } from './draft-audience';
import { getSaveLabel } from './editor-messages';
import { EntryEditor } from './entry-editor';
import { LowerReadingSheet } from './lower-reading';
import { RestoredDraftNotice } from './restored-draft-notice';
import { useShowNewEntries } from './use-show-new-entries';

interface JournalEntryEditorProps {
	readonly session: DraftSession;
	readonly topic: Topic;
	readonly savedEntry?: Entry;
	readonly detection?: TopicDetection;
	readonly title: ReactNode;
	/** Returns the draft to continue with after a restored one is discarded. */
	readonly createDraft: () => EntryDraft;
}

/** Returns the lower readings that are neither saved already nor marked as a new meter's. */
function listUnexplainedReadings({ lowerReadings, draft, savedEntry }: EntryForm): LowerReading[] {
	return lowerReadings.filter(
		({ field, value }) =>
			value !== savedEntry?.values[field.id] && !draft.replacedMeterIds?.includes(field.id),
	);
}

/** The editor of an entry that is saved to the journal, unlike the example. */
export function JournalEntryEditor({
	session,
	topic,
	savedEntry,
	detection,
	title,
	createDraft,
}: JournalEntryEditorProps): ReactNode {
	const { t } = useLingui();
	const { errorLog, haptics } = useAdapters();
	const formatter = useFormatter();
	const fireAlerts = useEntryAlerts();
	const showNewEntries = useShowNewEntries(topic);
	const form = useEntryForm(session, topic, {
		savedEntry,
		isTopicProvisional: detection?.isProvisional,
	});
	const audience = useDraftAudience(form, topic);
	const { draft, initialDraft, isRestored } = useStore(session.store);
	// Keeps the button inactive while the screen animates out.
	const [isSaved, setIsSaved] = useState(false);
	const readingSheet = useSheetItem<readonly LowerReading[]>();
	const allowExit = useDiscardGuard({
		hasUnsavedChanges: hasDraftChanged(draft, initialDraft),
		hasStoredDraft: true,
		title: draft.isNew && !isRestored ? t`Discard this entry?` : t`Discard your changes?`,
		onDiscard: () => void session.discardChanges().catch(errorLog.logError),
	});

	const saveAction = useAsyncAction(
		async () => {
			const results = await session.saveDraft();
			setIsSaved(true);
			haptics.playEffect('success');
			fireAlerts(results.filter(({ isNew }) => isNew).map(({ entry }) => entry));
			allowExit();
			if (savedEntry) navigateBack();
			else showNewEntries(results.map(({ entry }) => entry.id));
		},
		form.entryForms.length > 1 ? t`Couldn’t save the entries` : t`Couldn’t save the entry`,
	);

	function submitEntries(): void {
		const unexplainedReadings = form.entryForms.flatMap(listUnexplainedReadings);
		if (unexplainedReadings.length > 0) readingSheet.openSheet(unexplainedReadings);
		else saveAction.run();
	}

	function saveLowerReadings(isReplaced: boolean): void {
		for (const entryForm of form.entryForms) {
			for (const { field } of listUnexplainedReadings(entryForm)) {
				entryForm.updateDraft((current) => setMeterReplaced(current, field, isReplaced));
			}
		}
		readingSheet.sheetProps.onClose();
		saveAction.run();
	}

	return (
		<EntryEditor
			form={form}
			title={title}
			notice={
				isRestored && <RestoredDraftNotice session={session} createDraft={createDraft} />
			}
			footerNotice={
				audience.partnerGrants.length > 0 && <PartnerNotice audience={audience} />
			}
			submitLabel={
				draft.isNew ? getSaveLabel(formatter, form.entryForms.length) : t`Save changes`
			}
			isSubmitDisabled={audience.hasUnseenPartners}
			isSubmitting={saveAction.isPending || isSaved}
			// A press that comes before the detection only shows the topic, so none is used unseen.
			onBeforeSubmit={() => !detection?.applyDetection()}
			onSubmit={submitEntries}
		>
			<DraftAudience form={form} topic={topic} audience={audience} />
			{readingSheet.item && (
				<LowerReadingSheet
					readings={readingSheet.item}
					onAnswer={saveLowerReadings}
					{...readingSheet.sheetProps}
				/>
			)}
		</EntryEditor>
	);
}
