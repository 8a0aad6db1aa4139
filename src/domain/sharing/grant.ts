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

/** Returns the grants whose destinations have none in `excludedGrants`. */
export function excludeGrants(grants: readonly Grant[], excludedGrants: readonly Grant[]): Grant[] {
	return grants.filter(({ destination }) => !findGrant(excludedGrants, destination));
}

/** Adds `addedGrants`, each of which replaces in place any grant for the same destination. */
export function mergeGrants(grants: readonly Grant[], addedGrants: readonly Grant[]): Grant[] {
	return [
		...grants.map((grant) => findGrant(addedGrants, grant.destination) ?? grant),
		...excludeGrants(addedGrants, grants),
	];
}

/** Excludes a note or photo that `content` lacks, so that one added later is not sent unseen. */
export function restrictGrant(
	grant: Grant,
	content: { readonly rawText?: string; readonly photoFileName?: string },
): Grant {
	return {
		...grant,
		includesNote: grant.includesNote && content.rawText !== undefined,
		includesPhoto: grant.includesPhoto && content.photoFileName !== undefined,
	};
}
