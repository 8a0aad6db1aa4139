import type { Entry, EntryInput } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Topic } from '@/domain/topic';

import { getBaseAudience, mergeAudience } from './draft-audience';
import type { LowerReading } from './lower-readings';
import type { ResolvedDraft } from './resolve-draft';

interface EntryInputContext {
	readonly topic: Topic;
	readonly savedEntry?: Entry;
	readonly currentTime: number;
	/** Only these can be marked as a new meter's first reading. */
	readonly lowerReadings?: readonly LowerReading[];
}

/** Returns what saving `draft` at `currentTime` would store. */
export function buildEntryInput(
	draft: EntryDraft,
	{ values }: ResolvedDraft,
	{ topic, savedEntry, currentTime, lowerReadings = [] }: EntryInputContext,
): EntryInput {
	const replacedMeterIds = lowerReadings
		.map(({ field }) => field.id)
		.filter((fieldId) => draft.replacedMeterIds?.includes(fieldId));
	return {
		id: draft.id,
		topicId: draft.topicId,
		values,
		rawText: draft.note.trim() || undefined,
		photoFileName: draft.photoFileName,
		measuredAt: draft.measuredAt ?? currentTime,
		replacedMeterIds: replacedMeterIds.length > 0 ? replacedMeterIds : undefined,
		...mergeAudience(getBaseAudience(topic, savedEntry), draft.audienceEdit),
	};
}
