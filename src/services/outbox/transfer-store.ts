import { createStore, type StoreApi } from 'zustand/vanilla';

/** The transferred fraction, from 0 to 1, of each outbox item whose transfer is slow, by item id. */
export type TransferStore = StoreApi<ReadonlyMap<string, number>>;

export function createTransferStore(): TransferStore {
	return createStore<ReadonlyMap<string, number>>(() => new Map());
}

/** An undefined `fraction` ends the transfer. */
export function setTransferFraction(
	store: TransferStore,
	itemId: string,
	fraction: number | undefined,
): void {
	if (store.getState().get(itemId) === fraction) return;
	const fractionByItemId = new Map(store.getState());
	if (fraction === undefined) fractionByItemId.delete(itemId);
	else fractionByItemId.set(itemId, fraction);
	store.setState(fractionByItemId, true);
}
