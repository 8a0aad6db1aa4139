import type { Audience, AudienceEdit } from '@/domain/entry-draft';
import { findGrant } from '@/domain/sharing/grant';

/**
 * Applies only what the user changed in `edit` to `current`, so a grant that was added, changed or
 * revoked elsewhere since then stays that way.
 */
export function mergeAudience(current: Audience, edit?: AudienceEdit): Audience {
	if (!edit) return current;
	const { base, chosen } = edit;
	const { visibility } = chosen.visibility === base.visibility ? current : chosen;
	if (visibility === 'private') return { visibility, grants: [] };

	const retainedGrants = current.grants.flatMap((grant) => {
		const baseGrant = findGrant(base.grants, grant.destination);
		const chosenGrant = findGrant(chosen.grants, grant.destination);
		const isUntouched = JSON.stringify(chosenGrant) === JSON.stringify(baseGrant);
		return isUntouched ? grant : (chosenGrant ?? []);
	});
	const addedGrants = chosen.grants.filter(
		({ destination }) => !findGrant([...base.grants, ...current.grants], destination),
	);
	return { visibility, grants: [...retainedGrants, ...addedGrants] };
}

export function removeAddedGrants({ base, chosen }: AudienceEdit): AudienceEdit {
	const grants = chosen.grants.filter(({ destination }) => findGrant(base.grants, destination));
	return { base, chosen: { ...chosen, grants } };
}
