import type { Entry, EntryInput } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Topic } from '@/domain/topic';

import { getBaseAudience, mergeAudience } from './draft-audience';
import type { ResolvedDraft } from './resolve-draft';

interface EntryInputContext {
	readonly topic: Topic;
	readonly savedEntry?: Entry;
	readonly currentTime: number;
}

/** Returns what saving `draft` at `currentTime` would store. */
export function buildEntryInput(
	draft: EntryDraft,
	{ values }: ResolvedDraft,
	{ topic, savedEntry, currentTime }: EntryInputContext,
): EntryInput {
	return {
		id: draft.id,
		topicId: draft.topicId,
		values,
		rawText: draft.note.trim() || undefined,
		photoFileName: draft.photoFileName,
		measuredAt: draft.measuredAt ?? currentTime,
		...mergeAudience(getBaseAudience(topic, savedEntry), draft.audienceEdit),
	};
}
