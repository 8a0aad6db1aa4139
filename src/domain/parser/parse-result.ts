import type { FieldValue, FieldValues } from '@tare/protocol/field';

import type { TopicProfile } from './topic-profile';

export interface ParseOptions {
	/** A BCP 47 tag. Decides "1,240", "6/1" and US or imperial volumes. */
	readonly locale: string;
	/** The language that is read besides English, as a BCP 47 tag. Defaults to `locale`. */
	readonly language?: string;
	/** Resolves relative dates and dates without a year. */
	readonly referenceTime: Date;
}

export interface NoteOptions extends ParseOptions {
	/** Absent for a topic's first entry. */
	readonly profile?: TopicProfile;
}

/** UTF-16 offsets into the note; `end` is exclusive. */
export interface TextRange {
	readonly start: number;
	readonly end: number;
}

/** The text of a field's value, without its label. For a boolean it is the label itself. */
export interface MatchRange extends TextRange {
	readonly fieldId: string;
	/** The typed text ("6 lb"), if the value was converted to the field's unit. */
	readonly conversionSource?: string;
}

export interface QuestionOption {
	readonly fieldId: string;
	/** In the field's unit. */
	readonly value: FieldValue;
}

/** A number or name that filled no field, although it may be the value of one. */
export interface ValueQuestion extends TextRange {
	readonly text: string;
	/** Fields that the note left empty, the likeliest first. A field can occur with two values. */
	readonly options: readonly QuestionOption[];
}

/** A past time in the note that filled no field. */
export interface TimeSuggestion extends TextRange {
	readonly timestamp: number;
	/** The note starts with the time, so that it dates the entry without a confirmation. */
	readonly isLeading: boolean;
}

export interface ParsedNote {
	readonly values: FieldValues;
	/** One per value, in text order. Fields that share a value ("both zero") have equal ranges. */
	readonly matchRanges: readonly MatchRange[];
	/** In text order. */
	readonly questions: readonly ValueQuestion[];
	readonly timeSuggestion?: TimeSuggestion;
}

/** One entry of a note, and its part of the text. An inherited value lies outside that part. */
export interface ParsedEntry extends ParsedNote, TextRange {
	readonly text: string;
}
