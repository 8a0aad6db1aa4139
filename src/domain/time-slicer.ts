import type { ProgressListener } from './progress-listener';
import { yieldToEventLoop } from './yield-to-event-loop';

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/** The number of items between two reads of the clock. */
const BATCH_LENGTH = 128;

/** Runs consecutive loops on one time budget, and yields to the event loop whenever it is spent. */
export class TimeSlicer {
	private sliceStartTime = Date.now();

	constructor(private readonly signal?: AbortSignal) {}

	/** Calls `onProgress` at each yield, and rejects there once `signal` is aborted. */
	async visitItems<Item>(
		items: readonly Item[],
		visitItem: (item: Item, index: number) => void,
		onProgress?: ProgressListener,
	): Promise<void> {
		let nextIndex = this.runSlice(items, visitItem, 0);
		while (nextIndex < items.length) {
			onProgress?.(nextIndex / items.length);
			await this.startNextSlice();
			nextIndex = this.runSlice(items, visitItem, nextIndex);
		}
	}

	async mapItems<Item, Result>(
		items: readonly Item[],
		mapItem: (item: Item) => Result,
		onProgress?: ProgressListener,
	): Promise<Result[]> {
		const results: Result[] = [];
		await this.visitItems(items, (item) => results.push(mapItem(item)), onProgress);
		return results;
	}

	/** For a loop over a few long steps: yields only if the current slice is spent. */
	async yieldIfDue(): Promise<void> {
		if (Date.now() - this.sliceStartTime >= SLICE_DURATION_MS) await this.startNextSlice();
	}

	async startNextSlice(): Promise<void> {
		await yieldToEventLoop();
		if (this.signal?.aborted) throw new Error('signal was aborted');
		this.sliceStartTime = Date.now();
	}

	/** Returns the index of the first item that did not fit in the current slice. */
	private runSlice<Item>(
		items: readonly Item[],
		visitItem: (item: Item, index: number) => void,
		startIndex: number,
	): number {
		let index = startIndex;
		while (index < items.length && Date.now() - this.sliceStartTime < SLICE_DURATION_MS) {
			const endIndex = Math.min(index + BATCH_LENGTH, items.length);
			for (; index < endIndex; index += 1) visitItem(items[index] as Item, index);
		}
		return index;
	}
}
