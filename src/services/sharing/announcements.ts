import { getDestinationKey, type Person } from '@/domain/sharing/destination';
import { requeueLinkItems } from '@/services/shared-topic/link-items';
import type { JournalState } from '@/stores/journal-state';
import type { Transaction } from '@/stores/transaction';

/** Returns what the app of `person` understands: nothing for 1.0, and undefined until it is known. */
export function findCapabilities(
	{ announcements }: Pick<JournalState, 'announcements'>,
	person: Person,
): readonly string[] | undefined {
	return announcements.get(getDestinationKey(person))?.capabilities;
}

export function putCapabilities(
	transaction: Transaction,
	person: Person,
	capabilities: readonly string[],
): void {
	const id = getDestinationKey(person);
	if (transaction.findRow('announcements', id)?.capabilities.join() === capabilities.join())
		return;
	transaction.putRow('announcements', { id, person, capabilities });
	if (capabilities.includes('shared-topics'))
		requeueLinkItems(transaction, person, ['unsupported']);
}
