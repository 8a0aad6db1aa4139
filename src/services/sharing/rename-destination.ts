import type { Destination } from '@/domain/sharing/destination';
import { findGrant, mergeGrants } from '@/domain/sharing/grant';
import type { Transaction } from '@/stores/transaction';

/** Updates the name in every entry's grant for `destination`, and sends nothing. */
export function renameDestination(
	transaction: Transaction,
	destination: Destination,
	destinationName: string,
): void {
	for (const entry of transaction.state.entries.values()) {
		const grant = findGrant(entry.grants, destination);
		if (!grant || grant.destinationName === destinationName) continue;
		const grants = mergeGrants(entry.grants, [{ ...grant, destinationName }]);
		transaction.putRow('entries', { ...entry, grants });
	}
}
