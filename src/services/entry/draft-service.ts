import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { buildEntryInput } from '@/domain/entry-editor/build-entry-input';
import { createEditDraft, createNewDraft, restoreDraft } from '@/domain/entry-editor/create-draft';
import { getKeptValues, HISTORY_ENTRY_COUNT } from '@/domain/entry-editor/field-history';
import { resolveDraft } from '@/domain/entry-editor/resolve-draft';
import { RecordNotFoundError } from '@/domain/errors';
import type { Topic } from '@/domain/topic';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { saveEntry, type SaveEntryResult } from './entry-service';
import { deletePhotos } from './photo-service';

/** Returns the stored drafts of unsaved entries, newest first. */
function listNewDrafts({ drafts }: JournalState): EntryDraft[] {
	return [...drafts.values()]
		.filter(({ isNew }) => isNew)
		.sort((left, right) => right.writtenAt - left.writtenAt);
}

/** Returns `lastLoggedTopic`, unless a draft was written in another topic after its last entry. */
export function getLastUsedTopic(state: JournalState, lastLoggedTopic: Topic): Topic {
	const [draft] = listNewDrafts(state);
	const [entry] = getTopicEntryList(state, lastLoggedTopic.id).getNewest(1);
	if (!draft || draft.writtenAt < (entry ?? lastLoggedTopic).createdAt) return lastLoggedTopic;
	return state.topics.get(draft.topicId) ?? lastLoggedTopic;
}

/** The kept values come from `sourceEntry`, and by default from the topic's newest entries. */
export function createBlankDraft(
	{ adapters, journal }: ServiceContext,
	topic: TopicSnapshot & Pick<Topic, 'id'>,
	sourceEntry?: Entry,
): EntryDraft {
	const entries = sourceEntry
		? [sourceEntry]
		: getTopicEntryList(journal.store.getState(), topic.id).getNewest(HISTORY_ENTRY_COUNT);
	return createNewDraft({
		id: adapters.cryptography.createUuid(),
		topicId: topic.id,
		initialValues: getKeptValues(entries, topic),
		writtenAt: adapters.clock.getTime(),
		locale: adapters.system.getLocaleSettings().locale,
	});
}

/** Returns the topic's newest stored draft, or a blank one. */
export function openNewDraft(context: ServiceContext, topic: Topic): EntryDraft {
	const storedDraft = listNewDrafts(context.journal.store.getState()).find(
		({ topicId }) => topicId === topic.id,
	);
	return storedDraft ? restoreDraft(storedDraft) : createBlankDraft(context, topic);
}

/** Returns the stored draft of `entry`, or an unchanged one. */
export function openEditDraft(context: ServiceContext, entry: Entry, topic: Topic): EntryDraft {
	const storedDraft = context.journal.store.getState().drafts.get(entry.id);
	if (storedDraft) return restoreDraft(storedDraft);
	return createEditDraft(entry, topic, context.adapters.system.getLocaleSettings().locale);
}

/** Does nothing if the draft's topic, or the entry that it edits, has been deleted. */
export async function storeDraft(context: ServiceContext, draft: EntryDraft): Promise<void> {
	await runTransaction(context, (transaction) => {
		if (!transaction.findRow('topics', draft.topicId)) return;
		if (!draft.isNew && !transaction.findRow('entries', draft.id)) return;
		transaction.putRow('drafts', draft);
	});
}

export async function deleteDraft(context: ServiceContext, draftId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		transaction.removeMatchingRows('drafts', ({ id }) => id === draftId);
	});
}

/** Saves `draft` as an entry, with the grants that the entry has at this moment. */
export async function saveDraftAsEntry(
	context: ServiceContext,
	draft: EntryDraft,
): Promise<SaveEntryResult> {
	const { topics, entries } = await context.journal.getLoadedState();
	const topic = topics.get(draft.topicId);
	if (!topic) throw new RecordNotFoundError('topics', draft.topicId);

	const input = buildEntryInput(draft, resolveDraft(draft, topic.fields), {
		topic,
		savedEntry: entries.get(draft.id),
		currentTime: context.adapters.clock.getTime(),
	});
	return saveEntry(context, input);
}

/** After all pending writes, deletes a photo unless the draft or entry with `draftId` uses it. */
export async function releaseDraftPhoto(
	context: ServiceContext,
	draftId: string,
	photoFileName: string,
): Promise<void> {
	const isUsed = await runTransaction(context, ({ state }) =>
		[state.drafts.get(draftId), state.entries.get(draftId)].some(
			(row) => row?.photoFileName === photoFileName,
		),
	);
	if (!isUsed) await deletePhotos(context.adapters, [photoFileName]);
}
