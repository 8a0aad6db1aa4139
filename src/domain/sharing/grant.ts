import type { FieldValues } from '@tare/protocol/field';

import { type Destination, isSameDestination } from './destination';

/** The user's permission to send part of one entry to one destination. */
export interface Grant {
	readonly destination: Destination;
	/** The person's or community's name when the grant was made. */
	readonly destinationName: string;
	readonly fieldIds: readonly string[];
	readonly includesNote: boolean;
	readonly includesPhoto: boolean;
	/** The reading that the user previewed in a data answer. Later edits do not change it. */
	readonly frozenReading?: { readonly measuredAt: number; readonly values: FieldValues };
	/** When the destination first acknowledged the entry. */
	readonly sentAt?: number;
}

export function findGrant(grants: readonly Grant[], destination: Destination): Grant | undefined {
	return grants.find((grant) => isSameDestination(grant.destination, destination));
}
