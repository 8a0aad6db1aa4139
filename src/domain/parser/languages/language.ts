/**
 * The vocabulary of one language. The readers and the cue lists are written in English words, so a
 * language lists its equivalents of those. Case and accents are ignored.
 */
export interface Language {
	/** The primary subtag of a BCP 47 tag. */
	readonly code: string;
	/** Space-separated names and abbreviations, from January. */
	readonly months: readonly string[];
	/** Space-separated names and abbreviations, from Sunday. */
	readonly weekdays: readonly string[];
	readonly trueWords: string;
	readonly falseWords: string;
	/** As `phrases`, but these can also be the parts of one word: "zweiundsiebzig". */
	readonly numberParts: Readonly<Record<string, string>>;
	/** Comma-separated words and phrases, by the English text that replaces them. */
	readonly phrases: Readonly<Record<string, string>>;
}
