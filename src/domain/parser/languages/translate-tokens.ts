import { type ReadResult, type Token, tokenizeText } from '@/domain/parser/readers/tokenize-text';

import type { Language } from './language';
import { LANGUAGES } from './languages';

/** English words, by the space-separated token texts that they replace. */
type TranslationMap = ReadonlyMap<string, readonly string[]>;

interface Glossary {
	readonly phrases: TranslationMap;
	readonly numberParts: TranslationMap;
}

const MAX_PHRASE_TOKEN_COUNT = 4;
const MAX_NUMBER_WORD_LENGTH = 48;

const glossaryByCode = new Map<string, Glossary>();

function indexTranslations(translations: Language['phrases']): TranslationMap {
	return new Map(
		Object.entries(translations).flatMap(([english, phrases]) =>
			phrases.split(', ').map((phrase) => {
				const texts = tokenizeText(phrase).map((token) => getKey(token, phrase));
				return [
					texts.filter((text) => text !== '-').join(' '),
					english.split(' '),
				] as const;
			}),
		),
	);
}

/** A single letter keeps its accent or apostrophe, which tells "à" from "a" and "l'" from litres. */
function getKey({ text, start, end }: Token, source: string): string {
	return /^[a-z]$/.test(text) ? source.slice(start, end).toLowerCase().replace('’', "'") : text;
}

function findGlossary(languageTag: string): Glossary | undefined {
	const language = LANGUAGES.find(({ code }) => code === languageTag.split('-', 1)[0]);
	if (language && !glossaryByCode.has(language.code)) {
		const numberParts = indexTranslations(language.numberParts);
		const phrases = new Map([...numberParts, ...indexTranslations(language.phrases)]);
		glossaryByCode.set(language.code, { phrases, numberParts });
	}
	return language && glossaryByCode.get(language.code);
}

/** Returns the English words for a `word` that consists wholly of number parts. */
function splitNumberWord(word: string, numberParts: TranslationMap): readonly string[] | undefined {
	if (word === '') return [];
	if (word.length > MAX_NUMBER_WORD_LENGTH) return undefined;
	for (let length = word.length; length > 0; length -= 1) {
		const head = numberParts.get(word.slice(0, length));
		const rest = head && splitNumberWord(word.slice(length), numberParts);
		if (head && rest) return [...head, ...rest];
	}
	return undefined;
}

/** Reads the longest phrase of the glossary, whose words may be joined by hyphens. */
function readTranslation(
	keys: readonly string[],
	index: number,
	{ phrases, numberParts }: Glossary,
): ReadResult<readonly string[]> | undefined {
	for (
		let nextIndex = Math.min(index + MAX_PHRASE_TOKEN_COUNT, keys.length);
		nextIndex > index;
		nextIndex -= 1
	) {
		const value = phrases.get(keys.slice(index, nextIndex).join(' ').replace(' - ', ' '));
		if (value) return { value, nextIndex };
	}
	const value = splitNumberWord(keys[index] ?? '', numberParts);
	return value && { value, nextIndex: index + 1 };
}

/**
 * Replaces the words of the language of `languageTag` with their English equivalents. Each
 * replacement keeps the offsets of the text that it replaces in `source`.
 */
export function translateTokens(
	tokens: readonly Token[],
	source: string,
	languageTag: string,
): readonly Token[] {
	const glossary = findGlossary(languageTag);
	if (!glossary || glossary.phrases.size === 0) return tokens;

	const keys = tokens.map((token) => getKey(token, source));
	const translatedTokens: Token[] = [];
	let index = 0;
	for (let token = tokens[0]; token; token = tokens[index]) {
		const translation = readTranslation(keys, index, glossary);
		index = translation?.nextIndex ?? index + 1;
		const { start, isAttached } = token;
		const { end } = tokens[index - 1] ?? token;
		const words = translation?.value.map((text): Token => ({
			kind: 'word',
			text,
			start,
			end,
			isAttached,
		}));
		translatedTokens.push(...(words ?? [token]));
	}
	return translatedTokens;
}
