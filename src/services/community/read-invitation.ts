import type { Community } from '@/domain/community/community';
import type { ServiceContext } from '@/services/service-context';
import {
	decodeInvitation,
	type Invitation,
	InvitationError,
	type InvitationErrorCode,
} from '@tare/protocol/community/invitation';

export type InvitationReading =
	| { readonly status: 'valid'; readonly invitation: Invitation }
	| { readonly status: 'already-joined'; readonly community: Community }
	| { readonly status: InvitationErrorCode };

/** Decodes a scanned, pasted or linked invitation. It uses no network and saves nothing. */
export function readInvitation(
	{ adapters, journal }: ServiceContext,
	text: string,
): InvitationReading {
	try {
		const invitation = decodeInvitation(text, adapters.clock.getTime());
		const community = journal.store.getState().communities.get(invitation.origin);
		return community
			? { status: 'already-joined', community }
			: { status: 'valid', invitation };
	} catch (error) {
		if (error instanceof InvitationError) return { status: error.code };
		throw error;
	}
}
