import type { Entry } from '@/domain/entry';
import type { Audience } from '@/domain/entry-draft';
import type { Person } from '@/domain/sharing/destination';
import { excludeGrants, findGrant, type Grant } from '@/domain/sharing/grant';

import type { PartnerLink } from './partner-link';

export function findLinkGrant(grants: readonly Grant[], linkId: string): Grant | undefined {
	return grants.find((grant) => grant.linkId === linkId);
}

/** Returns the entries that "Earlier entries" would add for `person`. */
export function listEarlierEntries(entries: readonly Entry[], person: Person): Entry[] {
	return entries.filter(
		({ grants, isWithheld }) => !isWithheld && findGrant(grants, person)?.linkId === undefined,
	);
}

/**
 * Returns the grant that `person` takes over from `formerLink`. After that link has ended, only a
 * new phone does: the same phone still has its copies.
 */
export function findInheritedGrant(
	{ grants, formerGrants = [], visibility, isWithheld }: Entry,
	formerLink: PartnerLink,
	person: Person,
): Grant | undefined {
	const isNewPhone = person.publicKey !== formerLink.person.publicKey;
	const includesFormerGrants = isNewPhone && visibility === 'public' && !isWithheld;
	return findLinkGrant(
		includesFormerGrants ? [...grants, ...formerGrants] : grants,
		formerLink.id,
	);
}

/** Returns whether `audience` lacks, by the user's choice, someone who would otherwise be in it. */
export function isWithheldAudience(
	audience: Audience,
	startingAudience: Audience,
	savedEntry: Entry | undefined,
): boolean {
	const isPrivate = audience.visibility === 'private';
	const missingGrants = excludeGrants(startingAudience.grants, audience.grants);
	if (savedEntry?.isWithheld)
		return isPrivate || missingGrants.length > 0 || audience.grants.length === 0;

	const { visibility, grants } = savedEntry ?? startingAudience;
	return (
		(isPrivate && visibility === 'public') ||
		missingGrants.some(({ destination }) => findGrant(grants, destination))
	);
}
