import { base64urlnopad, utf8 } from '@scure/base';
import { z } from 'zod';

import { parseJson } from '../json';
import { nameSchema, timestampSchema } from '../primitives';
import { MAX_DESCRIPTION_LENGTH } from './limits';
import { isSecureOrigin, originSchema } from './origin';
import { tokenSchema } from './primitives';

const LINK_PREFIX = 'tare://join?invitation=';
const ENCODED_INVITATION_PATTERN = /^[\w-]{1,8192}/;

export const communityDetailsSchema = z.object({
	name: nameSchema,
	description: z.string().max(MAX_DESCRIPTION_LENGTH),
	mediaNotice: z.string().max(MAX_DESCRIPTION_LENGTH),
});

const invitationSchema = communityDetailsSchema.extend({
	origin: originSchema,
	token: tokenSchema,
	expiresAt: timestampSchema,
});

export type CommunityDetails = Readonly<z.infer<typeof communityDetailsSchema>>;
export type Invitation = Readonly<z.infer<typeof invitationSchema>>;
export type InvitationErrorCode = 'malformed' | 'expired' | 'insecure-origin';

export class InvitationError extends Error {
	constructor(readonly code: InvitationErrorCode) {
		super(`Invalid invitation: ${code}`);
		this.name = 'InvitationError';
	}
}

export function encodeInvitation(invitation: Invitation): string {
	const json = JSON.stringify(invitationSchema.parse(invitation));
	return LINK_PREFIX + base64urlnopad.encode(utf8.decode(json));
}

function extractJson(text: string): string {
	const [bareValue = '', linkValue = bareValue] = text.trim().split(LINK_PREFIX, 2);
	const [encodedInvitation = ''] = ENCODED_INVITATION_PATTERN.exec(linkValue) ?? [];
	try {
		return utf8.encode(base64urlnopad.decode(encodedInvitation));
	} catch {
		throw new InvitationError('malformed');
	}
}

/**
 * `text` is a link, a message that contains one, or the value of its `invitation` parameter.
 * @throws InvitationError
 */
export function decodeInvitation(text: string, currentTime: number): Invitation {
	const invitation = parseJson(extractJson(text), invitationSchema);
	if (!invitation) throw new InvitationError('malformed');
	if (!isSecureOrigin(invitation.origin)) throw new InvitationError('insecure-origin');
	if (invitation.expiresAt <= currentTime) throw new InvitationError('expired');
	return invitation;
}
