/** Bounds what a phone downloads again after a broken connection. */
const MAX_PAGE_BYTE_LENGTH = 512 * 1024;

/** Returns the longest prefix of `items` that fits one response, and at least the first item. */
export function truncatePage<Item>(items: readonly Item[]): Item[] {
	const page: Item[] = [];
	let byteLength = 0;
	for (const item of items) {
		byteLength += Buffer.byteLength(JSON.stringify(item));
		if (byteLength > MAX_PAGE_BYTE_LENGTH && page.length > 0) break;
		page.push(item);
	}
	return page;
}
