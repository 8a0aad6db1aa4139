import type { ProgressListener } from './progress-listener';
import { yieldToEventLoop } from './yield-to-event-loop';

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/** The number of items between two reads of the clock. */
const BATCH_LENGTH = 128;

/** Runs consecutive loops on one time budget, and yields to the event loop whenever it is spent. */
export class TimeSlicer {
	private sliceStartTime = Date.now();

	constructor(
		private readonly signal?: AbortSignal,
		private readonly sliceDurationMs = SLICE_DURATION_MS,
	) {}

	/** Calls `onProgress` at each yield, and rejects there once `signal` is aborted. */
	visitItems<Item>(
		items: readonly Item[],
		visitItem: (item: Item, index: number) => void,
		onProgress?: ProgressListener,
	): Promise<void> {
		function visitBatch(startIndex: number, endIndex: number): void {
			for (let index = startIndex; index < endIndex; index += 1) {
				visitItem(items[index] as Item, index);
			}
		}
		return this.visitBatches(items.length, visitBatch, onProgress);
	}

	/** Like `visitItems`, for work with a fixed cost per call. `endIndex` is exclusive. */
	async visitBatches(
		itemCount: number,
		visitBatch: (startIndex: number, endIndex: number) => void,
		onProgress?: ProgressListener,
	): Promise<void> {
		for (let startIndex = 0; startIndex < itemCount; startIndex += BATCH_LENGTH) {
			if (this.isSliceSpent()) {
				onProgress?.(startIndex / itemCount);
				await this.startNextSlice();
			}
			visitBatch(startIndex, Math.min(startIndex + BATCH_LENGTH, itemCount));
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
		if (this.isSliceSpent()) await this.startNextSlice();
	}

	async startNextSlice(): Promise<void> {
		await yieldToEventLoop();
		if (this.signal?.aborted) throw new Error('signal was aborted');
		this.sliceStartTime = Date.now();
	}

	private isSliceSpent(): boolean {
		return Date.now() - this.sliceStartTime >= this.sliceDurationMs;
	}
}

/**
 * Returns the slicer for a commit of `rowCount` rows. A small commit never yields, however long it
 * takes: an app that is entering the background runs no timer, and must still store its draft.
 */
export function createCommitSlicer(rowCount: number): TimeSlicer {
	return new TimeSlicer(undefined, rowCount > BATCH_LENGTH ? SLICE_DURATION_MS : Infinity);
}
