import { INDEX_WORDS } from '@/domain/parser/note/vocabulary/cue-words';
import { ORDINAL_SUFFIXES } from '@/domain/parser/readers/read-date';
import { getAttachedText, getText, type Token } from '@/domain/parser/readers/tokenize-text';

function isAttachedNumber(token: Token | undefined): boolean {
	return token?.kind === 'number' && token.isAttached;
}

/** "12st" is a weight, because the ordinal would be "12th"; so is "21st 4lb". */
function isOrdinal(tokens: readonly Token[], index: number): boolean {
	const suffix = getAttachedText(tokens, index + 1);
	if (suffix !== 'st') return ORDINAL_SUFFIXES.has(suffix);
	return (
		/(?:^|[^1])1$/.test(getText(tokens, index)) && !getText(tokens, index + 3).startsWith('lb')
	);
}

/**
 * Returns the index after digits that are no single value: "#2", "3rd", the ratio "1:2", or the
 * range "8-10". Returns undefined for any other token.
 */
export function findIdentifierEnd(
	tokens: readonly Token[],
	index: number,
	isLabelled: boolean,
): number | undefined {
	if (tokens[index]?.kind !== 'number') return undefined;

	// "Day" is no unit in "week 4 day 2", and "250" is no digit group in "day 3 250 ml".
	const isIndex =
		INDEX_WORDS.has(getText(tokens, index - 1)) &&
		(INDEX_WORDS.has(getText(tokens, index + 1)) || /^\d{3}$/.test(getText(tokens, index + 1)));
	if (!isLabelled && (isIndex || getText(tokens, index - 1) === '#')) return index + 1;
	if (isOrdinal(tokens, index)) return index + 2;

	let endIndex = index + 1;
	let isDuration = true;
	while (
		['-', ':'].includes(getAttachedText(tokens, endIndex)) &&
		isAttachedNumber(tokens[endIndex + 1])
	) {
		isDuration &&=
			getText(tokens, endIndex) === ':' &&
			/^[0-5]\d(?!\d)/.test(getText(tokens, endIndex + 1));
		endIndex += 2;
	}
	return isDuration && endIndex <= index + 5 ? undefined : endIndex;
}
