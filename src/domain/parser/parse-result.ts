import type { FieldValues } from '@tare/protocol/field';

export interface ParseOptions {
	/** A BCP 47 tag. Decides "1,240", "6/1" and US or imperial volumes. */
	readonly locale: string;
	/** Resolves relative dates and dates without a year. */
	readonly referenceTime: Date;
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

export interface TimeSuggestion extends TextRange {
	readonly timestamp: number;
}

export interface ParsedNote {
	readonly values: FieldValues;
	/** One per value, in text order. Fields that share a value ("both zero") have equal ranges. */
	readonly matchRanges: readonly MatchRange[];
	/** The time that the note starts with: "yesterday 7pm" or "07:45". */
	readonly timeSuggestion?: TimeSuggestion;
}
