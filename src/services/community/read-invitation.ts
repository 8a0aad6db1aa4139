import type { Community } from '@/domain/community/community';
import {
	decodeInvitation,
	type Invitation,
	InvitationError,
	type InvitationErrorCode,
} from '@tare/protocol/community/invitation';

import type { CommunityContext } from './community-connections';

export type InvitationReading =
	| { readonly status: 'valid'; readonly invitation: Invitation }
	| {
			readonly status: 'already-joined';
			readonly invitation: Invitation;
			readonly community: Community;
	  }
	| { readonly status: InvitationErrorCode };

/**
 * Decodes a scanned, pasted or linked invitation. It uses no network and saves nothing. A saved
 * community whose service refuses the user does not count as joined.
 */
export function readInvitation(
	{ adapters, journal, communities }: CommunityContext,
	text: string,
): InvitationReading {
	try {
		const invitation = decodeInvitation(text, adapters.clock.getTime());
		const community = journal.store.getState().communities.get(invitation.origin);
		const status = communities.store.getState().statusByCommunityId[invitation.origin];
		return community && status?.state !== 'refused'
			? { status: 'already-joined', invitation, community }
			: { status: 'valid', invitation };
	} catch (error) {
		if (error instanceof InvitationError) return { status: error.code };
		throw error;
	}
}
