import type { EntryInput } from '@/domain/entry';
import type { Audience, EntryDraft } from '@/domain/entry-draft';

import { mergeAudience } from './draft-audience';
import type { LowerReading } from './lower-readings';
import type { ResolvedDraft } from './resolve-draft';

interface EntryInputContext {
	/** The audience of the saved entry, or the starting audience of a new one. */
	readonly baseAudience: Audience;
	readonly currentTime: number;
	/** Only these can be marked as a new meter's first reading. */
	readonly lowerReadings?: readonly LowerReading[];
}

/** Returns what saving `draft` at `currentTime` would store. */
export function buildEntryInput(
	draft: EntryDraft,
	{ values }: ResolvedDraft,
	{ baseAudience, currentTime, lowerReadings = [] }: EntryInputContext,
): EntryInput {
	const replacedMeterIds = lowerReadings
		.map(({ field }) => field.id)
		.filter((fieldId) => draft.replacedMeterIds?.includes(fieldId));
	const { visibility, grants } = mergeAudience(baseAudience, draft.audienceEdit);
	return {
		id: draft.id,
		topicId: draft.topicId,
		values,
		rawText: draft.note.trim() || undefined,
		photoFileName: draft.photoFileName,
		measuredAt: draft.measuredAt ?? currentTime,
		replacedMeterIds: replacedMeterIds.length > 0 ? replacedMeterIds : undefined,
		visibility,
		grants,
	};
}
