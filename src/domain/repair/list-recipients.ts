import type { Entry } from '@/domain/entry';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Grant } from '@/domain/sharing/grant';

/** Returns the grants under which a change of `fieldIds` is sent. A data answer is frozen. */
export function listUpdatedGrants({ grants }: Entry, fieldIds: readonly string[]): Grant[] {
	return grants.filter(
		(grant) =>
			grant.destination.kind !== 'requester' &&
			grant.fieldIds.some((id) => fieldIds.includes(id)),
	);
}

/** Returns the grants whose copies show a value of `fieldIds`, and so a unit that can be wrong. */
export function listRelabelledGrants(entry: Entry, fieldIds: readonly string[]): Grant[] {
	return listUpdatedGrants(
		entry,
		fieldIds.filter((id) => id in entry.values),
	);
}

/** Keeps one grant per destination. */
export function listDistinctGrants(grants: readonly Grant[]): Grant[] {
	const grantByKey = new Map(
		grants.map((grant) => [getDestinationKey(grant.destination), grant]),
	);
	return [...grantByKey.values()];
}
