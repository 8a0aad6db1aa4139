import { group } from 'd3-array';

import type { Member } from '@tare/protocol/community/member';
import { getNameKey } from '@tare/protocol/community/name-key';
import { computeSafetyNumber } from '@tare/protocol/community/safety-number';

import type { CommunityRow } from './community';

export type CommunityMember = CommunityRow & Member;

/** Returns a name that no other member of the community has. */
export type MemberNameLookup = (publicKey: string) => string;

/** Catch-up can deliver a record before its author. Stored rows get this untranslated name. */
const UNKNOWN_MEMBER_NAME = 'Member';
const TAG_SEPARATOR = '·';
const LONG_TAG_GROUP_COUNT = 4;

function computeTag(publicKey: string, groupCount: number): string {
	return computeSafetyNumber(publicKey, publicKey).slice(0, groupCount).join(' ');
}

/** A name that is shared, or that imitates a tagged one, gets digits derived from the key. */
export function createMemberNameLookup(
	members: readonly Member[],
	unknownMemberName = UNKNOWN_MEMBER_NAME,
): MemberNameLookup {
	const nameByKey = new Map(members.map((member) => [member.publicKey, member.displayName]));
	const membersByName = group(members, ({ displayName }) => getNameKey(displayName));

	for (const [name, sameNameMembers] of membersByName) {
		if (sameNameMembers.length === 1 && !name.includes(TAG_SEPARATOR)) continue;
		const shortTags = new Set(sameNameMembers.map(({ publicKey }) => computeTag(publicKey, 1)));
		const groupCount = shortTags.size === sameNameMembers.length ? 1 : LONG_TAG_GROUP_COUNT;
		for (const { publicKey, displayName } of sameNameMembers) {
			const tag = computeTag(publicKey, groupCount);
			nameByKey.set(publicKey, `${displayName} ${TAG_SEPARATOR} ${tag}`);
		}
	}
	return (publicKey) => nameByKey.get(publicKey) ?? unknownMemberName;
}
