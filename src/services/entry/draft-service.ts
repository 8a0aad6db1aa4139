import { getFormulaColumns, getVisibleFields } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import {
	createEditDraft,
	createNewDraft,
	type DraftLocale,
	restoreDraft,
} from '@/domain/entry-editor/create-draft';
import type { DraftContext } from '@/domain/entry-editor/draft-context';
import {
	findLastValue,
	getKeptValues,
	getRepeatedValues,
	HISTORY_ENTRY_COUNT,
} from '@/domain/entry-editor/field-history';
import type { Topic } from '@/domain/topic';
import { getLanguage } from '@/services/get-language';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { getContiguousEntries, getTopicEntryList } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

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
	const topic = state.topics.get(draft.topicId);
	return topic && topic.archivedAt === undefined ? topic : lastLoggedTopic;
}

/** Returns whether enough is loaded to give a new entry in `topic` its kept values and last readings. */
export function hasLoadedKeptValues(state: JournalState, topic: Topic): boolean {
	if (state.isFullyLoaded) return true;
	const entries = getContiguousEntries(state, topic.id, HISTORY_ENTRY_COUNT);
	if (entries.length === HISTORY_ENTRY_COUNT) return true;
	const keptValues = getKeptValues(entries, topic.fields);
	const changedFields = getFormulaColumns(topic).flatMap(
		({ calculation }) => calculation?.changedFields ?? [],
	);
	return getVisibleFields(topic).every((field) => {
		if (field.shouldPrefill) return field.id in keptValues;
		const needsLastValue = field.meaning === 'meter' || changedFields.includes(field);
		return !needsLastValue || findLastValue(entries, field) !== undefined;
	});
}

/** The history has a fixed maximum length, and holds only entries that are already loaded. */
export function getDraftContext(
	state: JournalState,
	topic: Pick<Topic, 'id' | 'fields'>,
	savedEntry?: Entry,
): DraftContext {
	return {
		topic,
		history: getContiguousEntries(state, topic.id, HISTORY_ENTRY_COUNT),
		savedEntry,
	};
}

function getDraftLocale(context: ServiceContext): DraftLocale {
	const { locale } = context.adapters.system.getLocaleSettings();
	return { locale, language: getLanguage(context) };
}

/** The kept values come from `sourceEntry`, and by default from the topic's newest entries. */
export function createBlankDraft(
	context: ServiceContext,
	topic: TopicSnapshot & Pick<Topic, 'id'>,
	sourceEntry?: Entry,
): EntryDraft {
	const { adapters, journal } = context;
	const { history } = getDraftContext(journal.store.getState(), topic);
	return createNewDraft({
		id: adapters.cryptography.createUuid(),
		topicId: topic.id,
		initialValues: sourceEntry
			? getRepeatedValues(sourceEntry, topic.fields)
			: getKeptValues(history, topic.fields),
		writtenAt: adapters.clock.getTime(),
		...getDraftLocale(context),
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
export function openEditDraft(context: ServiceContext, entry: Entry): EntryDraft {
	const storedDraft = context.journal.store.getState().drafts.get(entry.id);
	if (storedDraft) return restoreDraft(storedDraft);
	return createEditDraft(entry, getDraftLocale(context));
}

/** Does nothing if the draft's topic, or the entry that it edits, has been deleted. */
export async function storeDraft(context: ServiceContext, draft: EntryDraft): Promise<void> {
	await runTransaction(
		context,
		(transaction) => {
			if (!transaction.findRow('topics', draft.topicId)) return;
			if (!draft.isNew && !transaction.findRow('entries', draft.id)) return;
			transaction.putRow('drafts', draft);
		},
		{ allowsPartialLoad: true },
	);
}

export async function deleteDraft(context: ServiceContext, draftId: string): Promise<void> {
	await runTransaction(
		context,
		(transaction) => {
			transaction.removeMatchingRows('drafts', ({ id }) => id === draftId);
		},
		{ allowsPartialLoad: true },
	);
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
