import * as english from '@/domain/parser/languages/english';
import type { ReadResult, Token } from '@/domain/parser/readers/tokenize-text';

const PHRASES = Object.values(english)
	.flatMap((words) => (words instanceof Set ? [...(words as ReadonlySet<string>)] : []))
	.filter((word) => word.includes('_'));

/** Maps each phrase to true, and each incomplete start of a phrase to false. */
const IS_COMPLETE_BY_PREFIX: ReadonlyMap<string, boolean> = new Map([
	...PHRASES.flatMap((phrase) =>
		[...phrase.matchAll(/_/g)].map(({ index }) => [phrase.slice(0, index), false] as const),
	),
	...PHRASES.map((phrase) => [phrase, true] as const),
]);

/** Reads the longest phrase of the vocabulary, such as "last week", as one word: "last_week". */
export function readPhrase(
	tokens: readonly Token[],
	startIndex: number,
	firstToken: Token,
): ReadResult<Token> | undefined {
	let result: ReadResult<Token> | undefined;
	let { text } = firstToken;
	for (let index = startIndex + 1; IS_COMPLETE_BY_PREFIX.has(text); index += 1) {
		const token = tokens[index];
		if (!token) break;
		text += `_${token.text}`;
		if (IS_COMPLETE_BY_PREFIX.get(text))
			result = { value: { ...firstToken, text, end: token.end }, nextIndex: index + 1 };
	}
	return result;
}
