import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { buildEntryInput, type DraftEntry } from '@/domain/entry-editor/build-entry-input';
import { findLowerReadings } from '@/domain/entry-editor/lower-readings';
import { type SplitDraft, splitDraft } from '@/domain/entry-editor/split-draft';
import { RecordNotFoundError } from '@/domain/errors';
import type { Measurement } from '@/domain/fields/reading-history';
import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import type { ServiceContext } from '@/services/service-context';
import type { EntryList } from '@/stores/entry-list';
import { getCountedEntryList } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { getDraftContext } from './draft-service';
import { saveEntries, type SaveEntryResult } from './entry-service';

interface TimelineContext {
	readonly topic: TopicSnapshot;
	readonly entryList: EntryList;
	readonly savedEntry?: Entry;
	readonly currentTime: number;
}

/** Merges `unsavedEntries` into `savedEntries` lazily. The latter and the result are newest first. */
function mergeEntries(
	savedEntries: Iterable<Measurement>,
	unsavedEntries: readonly Measurement[],
): Iterable<Measurement> {
	return {
		*[Symbol.iterator]() {
			let pendingEntries = [...unsavedEntries].sort(
				(left, right) => right.measuredAt - left.measuredAt,
			);
			for (const savedEntry of savedEntries) {
				const isNewer = (entry: Measurement): boolean =>
					entry.measuredAt >= savedEntry.measuredAt;
				yield* pendingEntries.filter(isNewer);
				yield savedEntry;
				pendingEntries = pendingEntries.filter((entry) => !isNewer(entry));
			}
			yield* pendingEntries;
		},
	};
}

function iterateSavedEntries(
	{ entryList, savedEntry }: TimelineContext,
	measuredAt: number,
): Iterable<Entry> {
	return savedEntry
		? entryList.applyChanges([savedEntry], []).iterateOlder({ ...savedEntry, measuredAt })
		: entryList.iterateBefore(measuredAt + 1);
}

/**
 * Lists the entries of `draft` in text order. Those with one time are a millisecond apart, so that
 * they keep that order, and none at "Now" is later than `context.currentTime`.
 */
export function listDraftEntries(
	draft: EntryDraft,
	{ resolvedDraft, parts }: SplitDraft,
	context: TimelineContext,
): DraftEntry[] {
	const sources = parts.length > 0 ? parts : [{ draft, resolvedDraft }];
	const presentTime = context.currentTime - (sources.length - 1);
	const countByTime = new Map<number, number>();
	const entries = sources.map((source) => {
		const { values, measuredAt: time = presentTime } = source.resolvedDraft;
		const earlierCount = countByTime.get(time) ?? 0;
		countByTime.set(time, earlierCount + 1);
		const { replacedMeterIds } = source.draft;
		return {
			...source,
			measurement: { values, measuredAt: time + earlierCount, replacedMeterIds },
		};
	});

	return entries.map((entry) => {
		const { values, measuredAt } = entry.measurement;
		const earlierEntries = mergeEntries(
			iterateSavedEntries(context, measuredAt),
			entries
				.map(({ measurement }) => measurement)
				.filter((measurement) => measurement.measuredAt < measuredAt),
		);
		const lowerReadings = findLowerReadings(context.topic, values, earlierEntries);
		return { ...entry, earlierEntries, lowerReadings };
	});
}

/** Saves all entries of `draft` or none. An edited entry keeps the grants that it has at this moment. */
export async function saveDraftAsEntries(
	context: ServiceContext,
	draft: EntryDraft,
): Promise<SaveEntryResult[]> {
	const { adapters, journal } = context;
	const displayedState = journal.store.getState();
	const state = draft.isNew ? displayedState : await journal.getLoadedState();
	const topic = state.topics.get(draft.topicId);
	if (!topic) throw new RecordNotFoundError('topics', draft.topicId);

	const savedEntry = state.entries.get(draft.id);
	// Entries that load meanwhile change the profile, and must not change the values that were shown.
	const split = splitDraft(draft, getDraftContext(displayedState, topic, savedEntry));
	const entries = listDraftEntries(draft, split, {
		topic,
		entryList: getCountedEntryList(state, topic.id),
		savedEntry,
		currentTime: adapters.clock.getTime(),
	});
	const baseAudience = savedEntry ?? getStartingAudience(state, topic);
	const inputs = entries.map((entry, index) => ({
		...buildEntryInput(entry, baseAudience),
		id: index === 0 ? draft.id : adapters.cryptography.createUuid(),
	}));
	return saveEntries(context, inputs, { hasNewId: draft.isNew });
}
