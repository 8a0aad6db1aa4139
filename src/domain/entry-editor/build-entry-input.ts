import type { EntryInput } from '@/domain/entry';
import type { Audience, EntryDraft } from '@/domain/entry-draft';
import type { Measurement } from '@/domain/fields/reading-history';

import { mergeAudience } from './draft-audience';
import type { LowerReading } from './lower-readings';
import type { ResolvedDraft } from './resolve-draft';

/** An entry that saving a draft would store, and its position among the topic's entries. */
export interface DraftEntry {
	readonly draft: EntryDraft;
	readonly resolvedDraft: ResolvedDraft;
	readonly measurement: Measurement;
	/** The saved and unsaved entries that precede it, newest first. */
	readonly earlierEntries: Iterable<Measurement>;
	/** Only these can be marked as a new meter's first reading. */
	readonly lowerReadings: readonly LowerReading[];
}

/** Returns the entry's part of the note, or undefined if that is blank. */
export function getEntryText(
	{ note }: EntryDraft,
	{ start, end }: ResolvedDraft,
): string | undefined {
	return note.slice(start, end).trim() || undefined;
}

/** `baseAudience` is the audience of the saved entry, or the starting audience of a new one. */
export function buildEntryInput(
	{ draft, resolvedDraft, measurement, lowerReadings }: DraftEntry,
	baseAudience: Audience,
): EntryInput {
	const replacedMeterIds = lowerReadings
		.map(({ field }) => field.id)
		.filter((fieldId) => draft.replacedMeterIds?.includes(fieldId));
	const { visibility, grants } = mergeAudience(baseAudience, draft.audienceEdit);
	return {
		id: draft.id,
		topicId: draft.topicId,
		values: measurement.values,
		rawText: getEntryText(draft, resolvedDraft),
		photoFileName: draft.photoFileName,
		measuredAt: measurement.measuredAt,
		replacedMeterIds: replacedMeterIds.length > 0 ? replacedMeterIds : undefined,
		visibility,
		grants,
	};
}
