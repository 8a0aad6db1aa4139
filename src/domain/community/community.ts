import type { Destination } from '@/domain/sharing/destination';
import type { CommunityDetails } from '@tare/protocol/community/invitation';
import type { PayloadByKind, RecordKind } from '@tare/protocol/community/records';

import type { RefusalDetails } from './refusal-details';

export interface Community {
	/** The origin that the user confirmed, such as `https://coffee.example.org`. */
	readonly id: string;
	readonly name: string;
	readonly description: string;
	readonly mediaNotice: string;
	readonly joinedAt: number;
	/** Where catch-up resumes. */
	readonly cursor?: string;
	/** The service's latest commit that this phone has seen. A restored database lacks it. */
	readonly checkpoint?: string;
	/** The `before` parameter of the next page of older posts. */
	readonly historyCursor?: number;
	/** Whether the cache reaches back to the community's first post. */
	readonly isHistoryComplete?: boolean;
	/** Whether `discardTruncatedPhotos` has run. */
	readonly arePhotosVerified?: boolean;
}

/** A service that has yet to be told that the user is not a member. */
export interface PendingDeparture {
	/** The service's origin. */
	readonly id: string;
	readonly createdAt: number;
	/** The user's key was sent to join, but the service's response never arrived. */
	readonly isJoinUnconfirmed?: boolean;
}

export type ConnectionStatus =
	| { readonly state: 'connecting' | 'connected' | 'unreachable' }
	/** The service is reachable, but this phone could not store what it sent. */
	| { readonly state: 'write-failed' }
	/** The service no longer counts the user as a member. */
	| ({ readonly state: 'refused' } & RefusalDetails);

/** A row that belongs to one community and is erased on leaving it. */
export interface CommunityRow {
	/** From `getRowId`. */
	readonly id: string;
	readonly communityId: string;
}

/** A reply or a data request: either received, or written on this phone. */
export interface RecordRow<Kind extends RecordKind> extends CommunityRow {
	readonly recordId: string;
	readonly authorKey: string;
	readonly payload: PayloadByKind[Kind];
	/** By the service's clock once `isPublished`, and until then by this phone's. */
	readonly createdAt: number;
	/** Whether this row came from the service. */
	readonly isPublished: boolean;
}

export function hasSameDetails(left: CommunityDetails, right: CommunityDetails): boolean {
	return (
		left.name === right.name &&
		left.description === right.description &&
		left.mediaNotice === right.mediaNotice
	);
}

/** `remoteId`, a record id or a public key, is unique only within its community. */
export function getRowId(communityId: string, remoteId: string): string {
	return `${remoteId}:${communityId}`;
}

export function listCommunityRows<Row extends CommunityRow>(
	rows: { values(): Iterable<Row> },
	communityId: string,
): Row[] {
	return [...rows.values()].filter((row) => row.communityId === communityId);
}

/** Returns whether items for `destination` are sent through the community's service. */
export function isInCommunity(destination: Destination, communityId: string): boolean {
	return destination.kind !== 'peer' && destination.communityId === communityId;
}
