import type { Audience } from '@/domain/entry-draft';
import { narrowGrant } from '@/domain/shared-topic/link-terms';
import { findGrant, type Grant } from '@/domain/sharing/grant';

interface GrantContext {
	readonly startingAudience: Audience;
	readonly savedGrants: readonly Grant[];
	readonly resentGrants: readonly Grant[];
}

/**
 * Ties each new or resent grant for a partner to their link. A new standing grant was never
 * previewed, so it keeps only what its link allows now, and is dropped without one.
 */
export function resolveLinkGrants(
	grants: readonly Grant[],
	{ startingAudience, savedGrants, resentGrants }: GrantContext,
): Grant[] {
	return grants.flatMap((grant) => {
		const savedGrant = findGrant(savedGrants, grant.destination);
		const standingGrant = findGrant(startingAudience.grants, grant.destination);
		if (grant.isStanding && !savedGrant) {
			const isCurrent = standingGrant && standingGrant.linkId === grant.linkId;
			return isCurrent ? narrowGrant(standingGrant, grant) : [];
		}

		const isNewlyShared = !savedGrant || findGrant(resentGrants, grant.destination);
		const linkId = savedGrant?.linkId ?? (isNewlyShared ? standingGrant?.linkId : undefined);
		return { ...grant, linkId, isDispatched: savedGrant?.isDispatched };
	});
}
