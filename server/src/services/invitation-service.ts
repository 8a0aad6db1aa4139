import type { Invitation } from '@tare/protocol/community/invitation';
import { DAY_MS } from '@tare/protocol/time';

import { computeDigest, generateToken } from '../cryptography';
import { RefusalError, UsageError } from '../errors';
import type { ServiceContext } from './context';
import type { InvitationRow } from '../store/rows';
import type { StoreReader, StoreTransaction } from '../store/store';

const INVITATION_ID_BYTE_LENGTH = 6;

type InvitationStatus = 'active' | 'revoked' | 'expired' | 'exhausted';

interface InvitationLimits {
	readonly lifetimeDays: number;
	readonly maxUseCount: number;
}

export function getInvitationStatus(row: InvitationRow, currentTime: number): InvitationStatus {
	if (row.isRevoked) return 'revoked';
	if (row.expiresAt <= currentTime) return 'expired';
	return row.useCount < row.maxUseCount ? 'active' : 'exhausted';
}

/** Only the token's digest is stored, so the result cannot be retrieved again. */
export async function createInvitation(
	{ store, community, getCurrentTime }: ServiceContext,
	{ lifetimeDays, maxUseCount }: InvitationLimits,
): Promise<Invitation & { readonly id: string }> {
	const token = generateToken();
	const createdAt = getCurrentTime();
	const row = {
		id: generateToken(INVITATION_ID_BYTE_LENGTH),
		tokenDigest: computeDigest(token),
		createdAt,
		expiresAt: createdAt + lifetimeDays * DAY_MS,
		maxUseCount,
		useCount: 0,
		isRevoked: false,
	};
	await store.runTransaction((transaction) => transaction.saveInvitation(row));
	return { ...community, id: row.id, token, expiresAt: row.expiresAt };
}

export async function revokeInvitation({ store }: ServiceContext, id: string): Promise<void> {
	await store.runTransaction(async (transaction) => {
		const invitations = await transaction.listInvitations();
		const invitation = invitations.find((row) => row.id === id);
		if (!invitation) throw new UsageError(`No invitation has id ${id}`);
		await transaction.saveInvitation({ ...invitation, isRevoked: true });
	});
}

/** An invitation that a member could have held before their removal must not undo it. */
export async function isIssuedAfterRemoval(
	reader: StoreReader,
	token: string,
	memberKey: string,
): Promise<boolean> {
	const invitation = await reader.findInvitation(computeDigest(token));
	const removal = await reader.findMemberRemoval(memberKey);
	if (!invitation || !removal) return false;
	return invitation.createdAt > removal.removedAt;
}

export async function redeemInvitation(
	transaction: StoreTransaction,
	token: string,
	currentTime: number,
): Promise<void> {
	const invitation = await transaction.findInvitation(computeDigest(token));
	if (!invitation) throw new RefusalError('invitation-not-found');

	const status = getInvitationStatus(invitation, currentTime);
	if (status !== 'active') throw new RefusalError(`invitation-${status}`);
	await transaction.saveInvitation({ ...invitation, useCount: invitation.useCount + 1 });
}
