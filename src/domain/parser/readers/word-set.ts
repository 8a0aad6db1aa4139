/** Returns the set of the whitespace-separated words in `words`, and of all `otherWords`. */
export function createWordSet(
	words: string,
	...otherWords: readonly Iterable<string>[]
): ReadonlySet<string> {
	return new Set([...words.trim().split(/\s+/), ...otherWords.flatMap((others) => [...others])]);
}

/** Returns every phrase of one of `firstWords` and one of `secondWords`, joined by an underscore. */
export function combineWords(firstWords: string, secondWords: string): string[] {
	return [...createWordSet(firstWords)].flatMap((first) =>
		[...createWordSet(secondWords)].map((second) => `${first}_${second}`),
	);
}

/** Maps each space-separated word of `rows[index]` to `index`. */
export function indexWords(rows: readonly string[]): ReadonlyMap<string, number> {
	return new Map(
		rows.flatMap((words, index) => words.split(' ').map((word) => [word, index] as const)),
	);
}
