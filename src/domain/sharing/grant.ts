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
	/** The photo that the user previewed. Without it, that is the photo of the saved entry. */
	readonly photoFileName?: string;
	/** The reading that the user previewed in a data answer. Later edits do not change it. */
	readonly frozenReading?: { readonly measuredAt: number; readonly values: FieldValues };
	/** When the destination first acknowledged the entry. */
	readonly sentAt?: number;
	/** The `PartnerLink` in whose shared topic the entry counts. */
	readonly linkId?: string;
	/** Made from the link's terms rather than a preview of the entry, so it covers a later note or photo. */
	readonly isStanding?: boolean;
	/** A send through the link has begun, so the partner may have a copy even without `sentAt`. */
	readonly isDispatched?: boolean;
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

interface GrantedContent {
	readonly rawText?: string;
	readonly photoFileName?: string;
}

/**
 * Excludes a note or photo that `content` lacks, and a photo that has replaced the previewed one,
 * so that none is sent unseen.
 */
export function restrictGrant(
	grant: Grant,
	content: GrantedContent,
	savedContent = content,
): Grant {
	if (grant.isStanding) return grant;
	const { rawText, photoFileName } = content;
	const isPhotoPreviewed = photoFileName === (grant.photoFileName ?? savedContent.photoFileName);
	return {
		...grant,
		includesNote: grant.includesNote && rawText !== undefined,
		includesPhoto: grant.includesPhoto && photoFileName !== undefined && isPhotoPreviewed,
	};
}

/** Adds `removedGrants` to `formerGrants`. A destination that once had the entry keeps its `sentAt`. */
export function addFormerGrants(
	formerGrants: readonly Grant[] | undefined,
	removedGrants: readonly Grant[],
): readonly Grant[] | undefined {
	if (removedGrants.length === 0) return formerGrants;
	const earlierGrants = formerGrants ?? [];
	return mergeGrants(
		earlierGrants,
		removedGrants.map((grant) => ({
			...grant,
			sentAt: grant.sentAt ?? findGrant(earlierGrants, grant.destination)?.sentAt,
		})),
	);
}
