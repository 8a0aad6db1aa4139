import { RecordNotFoundError } from '@/domain/errors';
import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import type { OutboxFailure, OutboxItem } from '@/domain/sharing/outbox-item';
import { SECOND_MS } from '@/domain/time';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import type { Transaction } from '@/stores/transaction';

import { completeItem, failItem } from './item-results';
import { isItemExpired } from './outbox-expiry';
import { getOutboxIndex } from './outbox-index';
import { cancelMatchingItems } from './outbox-items';
import { findNextTransfer, type Transfer } from './send-order';
import { setTransferFraction, type TransferStore } from './transfer-store';

/** A sender that has been busy for this long shows progress, and lets small items overtake. */
const SLOW_TRANSFER_MS = SECOND_MS;

/** `sent`: a community service stored the record. `delivered`: the recipient's phone did. */
export type SendResult = 'sent' | 'delivered' | OutboxFailure;

/** The transport to one peer or one community. */
export interface OutboxRoute {
	acceptsItem(item: OutboxItem): boolean;
	/**
	 * Builds the payload from the current state and sends it, reporting fractions from 0 to 1.
	 * Rejects if a retry may succeed. A large and a small item can be in progress at once.
	 */
	sendItem(item: OutboxItem, reportProgress: (fraction: number) => void): Promise<SendResult>;
	/** Called after the sender has paused itself. The route decides when to resume it. */
	onError(error: unknown): void;
}

export interface OutboxSender {
	/** Sends the route's queued items, and then each new one, until paused. */
	resume(): void;
	pause(): void;
}

/** An attachment is built at send time, so it includes the updates queued in `initialState`. */
function removeIncludedUpdates(
	transaction: Transaction,
	{ recordId, destination }: OutboxItem,
	initialState: JournalState,
): void {
	const entryId = initialState.messages.get(recordId)?.entryId;
	if (!entryId) return;
	for (const { id, kind } of getOutboxIndex(transaction).findItems(entryId, destination)) {
		if (kind === 'entry' && initialState.outbox.has(id)) transaction.removeRow('outbox', id);
	}
}

/** Creates a paused sender. Keep it across reconnections, since it remembers which queues failed. */
export function createOutboxSender(
	context: ServiceContext,
	route: OutboxRoute,
	transferStore: TransferStore,
): OutboxSender {
	const { journal, adapters } = context;
	// The queue with the fewest errors goes first, so a stuck item blocks only its own queue.
	const errorCountByQueueKey = new Map<string, number>();
	const activeTransfers = new Set<Transfer>();
	let unsubscribe: (() => void) | undefined;
	let slowTimer: ReturnType<typeof setTimeout> | undefined;
	let isSlow = false;
	let resumeCount = 0;

	function getErrorCount(item: OutboxItem): number {
		return errorCountByQueueKey.get(item.queueKey) ?? 0;
	}

	function compareItems(left: OutboxItem, right: OutboxItem): number {
		return getErrorCount(left) - getErrorCount(right) || left.sequence - right.sequence;
	}

	function reportProgress(item: OutboxItem, fraction: number): void {
		const isActive = [...activeTransfers].some((transfer) => transfer.item === item);
		if (isSlow && isActive) setTransferFraction(transferStore, item.id, fraction);
	}

	/** Resolves to undefined if the item's record is gone or no longer granted. */
	async function attemptSend(item: OutboxItem): Promise<SendResult | undefined> {
		if (isItemExpired(item, adapters.clock.getTime())) return { code: 'expired' };
		try {
			return await route.sendItem(item, (fraction) => reportProgress(item, fraction));
		} catch (error) {
			if (error instanceof SharingForbiddenError || error instanceof RecordNotFoundError) {
				return undefined;
			}
			throw error;
		}
	}

	async function sendItem(item: OutboxItem): Promise<void> {
		const initialState = journal.store.getState();
		const result = await attemptSend(item);
		await runTransaction(context, (transaction) => {
			if (result === undefined) {
				cancelMatchingItems(transaction, ({ id }) => id === item.id);
			} else if (typeof result === 'string') {
				completeItem(transaction, item, result);
				removeIncludedUpdates(transaction, item, initialState);
			} else {
				failItem(transaction, item, result);
			}
		});
		errorCountByQueueKey.delete(item.queueKey);
	}

	async function runTransfer(transfer: Transfer): Promise<void> {
		const { item } = transfer;
		const initialResumeCount = resumeCount;
		activeTransfers.add(transfer);
		slowTimer ??= setTimeout(handleSlowTransfer, SLOW_TRANSFER_MS);
		try {
			await sendItem(item);
		} catch (error) {
			// The error of an earlier connection must not pause the one that has replaced it.
			if (unsubscribe && resumeCount === initialResumeCount) {
				errorCountByQueueKey.set(item.queueKey, getErrorCount(item) + 1);
				pauseSender();
				route.onError(error);
			}
		}
		activeTransfers.delete(transfer);
		setTransferFraction(transferStore, item.id, undefined);
		startNextTransfer();
		if (activeTransfers.size === 0) resetSlowTimer();
	}

	function startNextTransfer(): void {
		const state = journal.store.getState();
		if (!unsubscribe || !state.isFullyLoaded) return;
		const items = [...state.outbox.values()].filter(
			(item) => !item.failure && route.acceptsItem(item),
		);
		const transfer = findNextTransfer(items, {
			state,
			activeTransfers: [...activeTransfers],
			allowsOvertaking: isSlow,
			compareItems,
		});
		if (transfer) void runTransfer(transfer);
	}

	function handleSlowTransfer(): void {
		isSlow = true;
		startNextTransfer();
	}

	function resetSlowTimer(): void {
		clearTimeout(slowTimer);
		slowTimer = undefined;
		isSlow = false;
	}

	function resumeSender(): void {
		if (unsubscribe) return;
		resumeCount += 1;
		unsubscribe = journal.store.subscribe(startNextTransfer);
		startNextTransfer();
	}

	function pauseSender(): void {
		unsubscribe?.();
		unsubscribe = undefined;
	}

	return { resume: resumeSender, pause: pauseSender };
}
