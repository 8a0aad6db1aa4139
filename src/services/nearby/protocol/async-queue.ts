import { createDeferred, type Deferred } from './deferred';

interface AsyncQueue<Item> {
	/** Ignored once the queue is closed. */
	readonly pushItem: (item: Item) => void;
	/** Waits for the next item. Rejects with the first `close` error once no item is left. */
	readonly takeItem: () => Promise<Item>;
	readonly getLength: () => number;
	readonly discardItems: () => void;
	readonly close: (error: unknown) => void;
}

export function createAsyncQueue<Item>(): AsyncQueue<Item> {
	const items: Item[] = [];
	const consumers: Deferred<Item>[] = [];
	let closure: { readonly error: unknown } | undefined;

	return {
		pushItem(item) {
			if (closure) return;
			const consumer = consumers.shift();
			if (consumer) consumer.resolve(item);
			else items.push(item);
		},
		takeItem() {
			const consumer = createDeferred<Item>();
			if (items.length > 0) consumer.resolve(items.shift() as Item);
			else if (closure) consumer.reject(closure.error);
			else consumers.push(consumer);
			return consumer.promise;
		},
		getLength: () => items.length,
		discardItems() {
			items.length = 0;
		},
		close(error) {
			closure ??= { error };
			for (const consumer of consumers.splice(0)) consumer.reject(error);
		},
	};
}
