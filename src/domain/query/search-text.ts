import { foldText } from '@/domain/fold-text';

/** Characters that Unicode does not decompose, and the quotation marks that iOS substitutes. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
	æ: 'ae',
	đ: 'd',
	ı: 'i',
	ł: 'l',
	ø: 'o',
	œ: 'oe',
	ß: 'ss',
	ς: 'σ',
	'‘': "'",
	'’': "'",
	'“': '"',
	'”': '"',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const ASCII_TEXT_PATTERN = /^[\t-~]*$/;

/** Returns the form in which queries compare `text`: without case or accents. */
export function normalizeSearchText(text: string): string {
	// Folding dominates the cost of indexing on Hermes, and ASCII text needs only lowercasing.
	if (ASCII_TEXT_PATTERN.test(text)) return text.toLowerCase();
	return foldText(text).replace(
		REPLACED_PATTERN,
		(character) => REPLACEMENTS[character] ?? character,
	);
}

export function splitSearchTerms(searchText: string): string[] {
	return [...new Set(normalizeSearchText(searchText).match(/\S+/g))];
}
