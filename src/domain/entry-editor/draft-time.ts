import type { EntryDraft } from '@/domain/entry-draft';
import type { TimeSuggestion } from '@/domain/parser/parse-result';

import { listTokens } from './text-ranges';

export interface DraftTime {
	/** Absent while the entry's time is "Now". */
	readonly measuredAt?: number;
	readonly isTimeFromNote: boolean;
}

/** Returns the time that the user chose, or else the time at which a restored draft was written. */
export function getFixedTime(draft: EntryDraft): number | undefined {
	return draft.measuredAt ?? (draft.restoredNote === undefined ? undefined : draft.writtenAt);
}

/** A time that leads the note dates the entry, unless the user chose another or declined it. */
export function resolveTime(draft: EntryDraft, suggestion?: TimeSuggestion): DraftTime {
	if (suggestion?.isLeading && draft.measuredAt === undefined && !draft.ignoresNoteTime) {
		return { measuredAt: suggestion.timestamp, isTimeFromNote: true };
	}
	return { measuredAt: getFixedTime(draft), isTimeFromNote: false };
}

/** An undefined `measuredAt` selects "Now", whatever the note says. */
export function setTime(draft: EntryDraft, measuredAt: number | undefined): EntryDraft {
	const ignoresNoteTime = measuredAt === undefined ? true : draft.ignoresNoteTime;
	return { ...draft, measuredAt, ignoresNoteTime, restoredNote: undefined };
}

/**
 * Returns whether `note` does not continue `originalNote`, and keeps fewer than half of its
 * numbers. The words count instead if `originalNote` has no number.
 */
export function isNoteRewritten(originalNote: string, note: string): boolean {
	if (note.startsWith(originalNote)) return false;
	const originalTokens = listTokens(originalNote);
	const numbers = originalTokens.filter((token) => /^\d/.test(token));
	const comparedTokens = numbers.length > 0 ? numbers : originalTokens;
	const tokens = new Set(listTokens(note));
	return comparedTokens.filter((token) => tokens.has(token)).length < comparedTokens.length / 2;
}
