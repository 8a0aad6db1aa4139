/** Returns the set of the whitespace-separated words in `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
	return new Set(words.trim().split(/\s+/));
}

/** Maps each space-separated word of `rows[index]` to `index`. */
export function indexWords(rows: readonly string[]): ReadonlyMap<string, number> {
	return new Map(
		rows.flatMap((words, index) => words.split(' ').map((word) => [word, index] as const)),
	);
}
