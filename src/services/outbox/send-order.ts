import { least, sort } from 'd3-array';

import { findGrant } from '@/domain/sharing/grant';
import { findItemEntryId, type OutboxItem } from '@/domain/sharing/outbox-item';
import type { JournalState } from '@/stores/journal-state';

export interface Transfer {
	readonly item: OutboxItem;
	/** The payload holds a photo, a data answer or a shared topic's entries. */
	readonly isLarge: boolean;
	/** Equal for the versions of one entry, and for a post and its replies. These never overtake. */
	readonly dependencyKey: string;
}

interface SendOrderOptions {
	readonly state: JournalState;
	readonly activeTransfers: readonly Transfer[];
	/** Lets one small item go beside a large one, and ahead of those that are queued. */
	readonly allowsOvertaking: boolean;
	readonly compareItems: (left: OutboxItem, right: OutboxItem) => number;
}

function describeTransfer({ messages, entries }: JournalState, item: OutboxItem): Transfer {
	const { kind, recordId, destination, queueKey } = item;
	const subjectId = findItemEntryId(item, messages.get(recordId)) ?? recordId;
	const grant = findGrant(entries.get(subjectId)?.grants ?? [], destination);
	return {
		item,
		isLarge: kind === 'answer' || item.batch !== undefined || grant?.includesPhoto === true,
		dependencyKey: destination.kind === 'community' ? queueKey : `${queueKey}:${subjectId}`,
	};
}

/** Returns the one of `items` that may start now. */
export function findNextTransfer(
	items: readonly OutboxItem[],
	{ state, activeTransfers, allowsOvertaking, compareItems }: SendOrderOptions,
): Transfer | undefined {
	if (activeTransfers.length === 0) {
		const item = least(items, compareItems);
		return item && describeTransfer(state, item);
	}
	if (!allowsOvertaking || activeTransfers.some(({ isLarge }) => !isLarge)) return undefined;

	const blockedKeys = new Set(activeTransfers.map(({ dependencyKey }) => dependencyKey));
	for (const item of sort(items, compareItems)) {
		const transfer = describeTransfer(state, item);
		if (!transfer.isLarge && !blockedKeys.has(transfer.dependencyKey)) return transfer;
		blockedKeys.add(transfer.dependencyKey);
	}
	return undefined;
}
