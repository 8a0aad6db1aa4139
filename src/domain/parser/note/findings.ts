import type { QuestionOption, TextRange } from '@/domain/parser/parse-result';

export interface Match extends TextRange, QuestionOption {
	readonly isConverted?: boolean;
}

/** Text that may be any one of `options`, the likeliest first. */
export interface Ambiguity extends TextRange {
	readonly options: readonly QuestionOption[];
}

/** What one stage found in a note. */
export interface Findings {
	readonly matches: readonly Match[];
	readonly ambiguities: readonly Ambiguity[];
}
