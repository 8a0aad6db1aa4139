import { translateTokens } from '@/domain/parser/languages/translate-tokens';
import { type Token, tokenizeText } from '@/domain/parser/readers/tokenize-text';

/** A note's text in the forms that do not depend on a topic. */
export interface Note {
	readonly text: string;
	readonly tokens: readonly Token[];
	readonly englishTokens: readonly Token[];
}

export function readNote(text: string, language: string): Note {
	const tokens = tokenizeText(text);
	return { text, tokens, englishTokens: translateTokens(tokens, text, language) };
}
