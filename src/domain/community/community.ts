import type { Destination } from '@/domain/sharing/destination';

export interface Community {
	/** The origin that the user confirmed, such as `https://coffee.example.org`. */
	readonly id: string;
	readonly name: string;
	readonly description: string;
	readonly mediaNotice: string;
	readonly joinedAt: number;
	/** Where catch-up resumes. */
	readonly cursor?: string;
	/** The `before` parameter of the next page of older posts. */
	readonly historyCursor?: number;
	/** Whether the cache reaches back to the community's first post. */
	readonly isHistoryComplete?: boolean;
}

export type ConnectionStatus =
	| { readonly state: 'connecting' | 'connected' | 'unreachable' }
	/** The service no longer counts the user as a member. `reason` is fit to show to the user. */
	| { readonly state: 'refused'; readonly reason: string };

/** A row that belongs to one community and is erased on leaving it. */
export interface CommunityRow {
	/** From `getRowId`. */
	readonly id: string;
	readonly communityId: string;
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

/** Returns whether items for `destination` travel through the community's service. */
export function isInCommunity(destination: Destination, communityId: string): boolean {
	return destination.kind !== 'peer' && destination.communityId === communityId;
}
