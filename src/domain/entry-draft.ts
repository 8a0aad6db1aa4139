import type { FieldValues } from '@tare/protocol/field';

import type { EntryInput } from './entry';

export type Audience = Pick<EntryInput, 'visibility' | 'grants'>;

/** The audience that the user chose, and the one that the entry had at that moment. */
export interface AudienceEdit {
	readonly base: Audience;
	readonly chosen: Audience;
}

/** Identifies a value in the note by its text, which typing elsewhere does not change. */
export interface MatchKey {
	readonly text: string;
	/** The number of earlier matches with the same text. */
	readonly occurrenceIndex: number;
}

export interface Reassignment extends MatchKey {
	/** The field that the user moved the value to. Absent if the user removed the value. */
	readonly fieldId?: string;
}

/** The entry editor's unsaved input. `resolveDraft` combines its sources into values. */
export interface EntryDraft {
	/** The id of the entry that saving creates or updates. */
	readonly id: string;
	readonly topicId: string;
	readonly isNew: boolean;
	readonly note: string;
	readonly reassignments: readonly Reassignment[];
	/** What the user typed into the form, by field id. */
	readonly inputTexts: Readonly<Record<string, string>>;
	readonly screenshotValues: FieldValues;
	/** The kept values of a new entry, or all values of a saved one. */
	readonly initialValues: FieldValues;
	/** The fields of a new entry that the user emptied, which no kept value fills again. */
	readonly clearedFieldIds?: readonly string[];
	readonly replacedMeterIds?: readonly string[];
	/** The fields whose saved value did not come from the note, so the note cannot replace it. */
	readonly pinnedFieldIds: readonly string[];
	readonly photoFileName?: string;
	/** Absent while the entry's time is "Now". */
	readonly measuredAt?: number;
	readonly audienceEdit?: AudienceEdit;
	/** The reference time of relative dates such as "yesterday". */
	readonly writtenAt: number;
	/** The locale in which the text was typed, so that "1,240" keeps its meaning. */
	readonly locale: string;
}
