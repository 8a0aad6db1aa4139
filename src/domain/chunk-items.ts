import { range } from 'd3-array';

/** Splits `items` into arrays of `chunkLength`. The last can be shorter. */
export function chunkItems<Item>(items: readonly Item[], chunkLength: number): Item[][] {
	return range(0, items.length, chunkLength).map((startIndex) =>
		items.slice(startIndex, startIndex + chunkLength),
	);
}
