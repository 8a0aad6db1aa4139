import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { navigateBack } from '@/components/layout/navigate-back';
import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { hasDraftChanged, setMeterReplaced } from '@/domain/entry-editor/edit-draft';
import type { LowerReading } from '@/domain/entry-editor/lower-readings';
import type { Topic } from '@/domain/topic';
import { useEntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useEntryAlerts } from '@/hooks/use-entry-alerts';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { DraftSession } from '@/services/entry/draft-session';

import { DraftAudience } from './draft-audience';
import { EntryEditor } from './entry-editor';
import { LowerReadingSheet } from './lower-reading';
import { RestoredDraftNotice } from './restored-draft-notice';

interface JournalEntryEditorProps {
	readonly session: DraftSession;
	readonly topic: Topic;
	readonly savedEntry?: Entry;
	readonly title: ReactNode;
	/** Returns the draft to continue with after a restored one is discarded. */
	readonly createDraft: () => EntryDraft;
}

/** The editor of an entry that is saved to the journal, unlike the example. */
export function JournalEntryEditor({
	session,
	topic,
	savedEntry,
	title,
	createDraft,
}: JournalEntryEditorProps): ReactNode {
	// Entry detail previews the saved entry as a post to this community.
	const { postTo } = useLocalSearchParams<{ postTo?: string }>();
	const { haptics } = useAdapters();
	const fireAlerts = useEntryAlerts();
	const form = useEntryForm(session, topic, savedEntry);
	const { draft, initialDraft, isRestored } = useStore(session.store);
	// Keeps the button inactive while the screen animates out.
	const [isSaved, setIsSaved] = useState(false);
	const readingSheet = useSheetItem<readonly LowerReading[]>();
	const allowExit = useDiscardGuard({
		hasUnsavedChanges: hasDraftChanged(draft, initialDraft),
		title: draft.isNew ? 'Discard this entry?' : 'Discard your changes?',
		onDiscard: () => void Promise.allSettled([session.discardDraft()]),
	});

	const saveAction = useAsyncAction(async () => {
		const { entry, isNew } = await session.saveDraft();
		setIsSaved(true);
		haptics.playEffect('success');
		if (isNew) fireAlerts(entry);
		allowExit();
		if (savedEntry) navigateBack();
		else router.replace({ pathname: `/entry/${entry.id}`, params: { postTo } });
	}, 'Couldn’t save the entry');

	function submitEntry(): void {
		const unexplainedReadings = form.lowerReadings.filter(
			({ field, value }) =>
				value !== savedEntry?.values[field.id] &&
				!draft.replacedMeterIds?.includes(field.id),
		);
		if (unexplainedReadings.length > 0) readingSheet.openSheet(unexplainedReadings);
		else saveAction.run();
	}

	function saveLowerReadings(isReplaced: boolean): void {
		for (const { field } of readingSheet.item ?? []) {
			session.updateDraft((currentDraft) =>
				setMeterReplaced(currentDraft, field, isReplaced),
			);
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
			submitLabel={draft.isNew ? 'Save entry' : 'Save changes'}
			isSubmitting={saveAction.isPending || isSaved}
			onSubmit={submitEntry}
		>
			<DraftAudience form={form} topic={topic} savedEntry={savedEntry} />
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
