import type { Grant } from '@/domain/sharing/grant';

export const SENT_COPIES_NOTICE =
	'Copies already sent remain with the people and communities that have them.';

/** Returns, for example, "Coach, Kitchen phone and Bar counter". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
	if (names.length <= 1) return names.join('');
	return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function joinGrantNames(grants: readonly Grant[]): string {
	return joinNames(grants.map(({ destinationName }) => destinationName));
}

/** Says which parts of an entry `grant` covers. */
export function describeGrant({ destination, includesNote, includesPhoto }: Grant): string {
	if (destination.kind === 'requester') return 'One value, for a data request';
	if (includesNote) return includesPhoto ? 'Values, note and photo' : 'Values and note';
	return includesPhoto ? 'Values and photo' : 'Values only';
}
