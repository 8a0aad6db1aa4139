import type { FieldValue, FieldValues } from '@tare/protocol/field';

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
	/** The number of earlier matches and questions with the same text. */
	readonly occurrenceIndex: number;
}

export interface Reassignment extends MatchKey {
	/** The field that the user moved the value to. Absent if the user removed the value. */
	readonly fieldId?: string;
	/** The value of the option that the user chose, if the text was a question. */
	readonly value?: FieldValue;
}

/** Identifies one of the entries of a note by the range of its text, which moves as the note changes. */
export interface PartKey {
	readonly start: number;
	readonly end: number;
	/** The index among the `partCount` entries of that text. A list such as "5/4/4" has several. */
	readonly index: number;
	readonly partCount: number;
	/** The values that the parser had read when the user first edited the entry. */
	readonly values: FieldValues;
}

/** What the user changed in one of the entries of a note. */
export interface PartEdit {
	readonly key: PartKey;
	readonly changes: Partial<EntryDraft>;
}

/** The entry editor's unsaved input. `splitDraft` combines its sources into entries. */
export interface EntryDraft {
	/** The id of the entry that saving creates or updates. */
	readonly id: string;
	readonly topicId: string;
	readonly isNew: boolean;
	readonly note: string;
	readonly reassignments: readonly Reassignment[];
	readonly dismissedQuestions?: readonly MatchKey[];
	/** The user keeps a note that has several entries as one. */
	readonly isSingleEntry?: boolean;
	readonly partEdits?: readonly PartEdit[];
	/** What the user typed into the form, by field id. */
	readonly inputTexts: Readonly<Record<string, string>>;
	readonly screenshotValues: FieldValues;
	/** The kept values of a new entry, or all values of a saved one. */
	readonly initialValues: FieldValues;
	/** The fields of a new entry that the user emptied, which no kept value fills again. */
	readonly clearedFieldIds?: readonly string[];
	readonly replacedMeterIds?: readonly string[];
	readonly photoFileName?: string;
	/** The saved time, or the one that the user chose. */
	readonly measuredAt?: number;
	/** The user declined the time that the note starts with. */
	readonly ignoresNoteTime?: boolean;
	/** The note that a new draft was restored with. Until that is rewritten, the draft keeps its time. */
	readonly restoredNote?: string;
	readonly audienceEdit?: AudienceEdit;
	/** The reference time of relative dates such as "yesterday". */
	readonly writtenAt: number;
	/** The locale in which the text was typed, so that "1,240" keeps its meaning. */
	readonly locale: string;
	/** The app's language when the draft was started. Defaults to that of `locale`. */
	readonly language?: string;
}
