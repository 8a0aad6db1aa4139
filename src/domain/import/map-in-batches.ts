import type { ProgressListener } from '@/domain/progress-listener';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

const BATCH_CELL_COUNT = 1000;

interface BatchOptions {
	readonly cellCountPerItem: number;
	readonly onProgress?: ProgressListener;
}

/** Maps `items` in order, and yields to the event loop between batches. */
export async function mapInBatches<Item, Result>(
	items: readonly Item[],
	mapItem: (item: Item) => Result,
	{ cellCountPerItem, onProgress }: BatchOptions,
): Promise<Result[]> {
	const batchLength = Math.ceil(BATCH_CELL_COUNT / Math.max(cellCountPerItem, 1));
	const results: Result[] = [];
	for (const item of items) {
		results.push(mapItem(item));
		if (results.length % batchLength !== 0) continue;
		onProgress?.(results.length / items.length);
		await yieldToEventLoop();
	}
	return results;
}
