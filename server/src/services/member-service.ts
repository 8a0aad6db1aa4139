import type { Change } from '@tare/protocol/community/change';
import { MAX_TOPIC_COUNT_PER_MEMBER } from '@tare/protocol/community/limits';
import type { Member } from '@tare/protocol/community/member';
import type { JoinRequest } from '@tare/protocol/community/routes';

import { RefusalError, UsageError } from '../errors';
import { requireMember } from './access-service';
import { closeOrphanedItems } from './cleanup-service';
import { commitChange, type ServiceContext } from './context';
import { isIssuedAfterRemoval, redeemInvitation } from './invitation-service';
import { enforceStorageQuota } from './quota-service';
import { requireRecord } from './record-rows';
import type { StoreTransaction } from '../store/store';

async function saveMemberChange(
	transaction: StoreTransaction,
	member: Omit<Member, 'sequence'>,
): Promise<Change> {
	const data = { ...member, sequence: await transaction.allocateSequence() };
	await transaction.saveMember(data);
	return { type: 'member', data };
}

/** Joining again as an active member changes nothing and does not use the invitation. */
export function joinCommunity(
	context: ServiceContext,
	request: Pick<JoinRequest, 'publicKey' | 'displayName' | 'invitationToken'>,
): Promise<void> {
	const { publicKey, displayName, invitationToken } = request;
	return commitChange(context, async (transaction) => {
		const existingMember = await transaction.findMember(publicKey);
		if (existingMember?.status === 'active') return undefined;
		if (existingMember?.status === 'removed') {
			const isInvitedAgain = await isIssuedAfterRemoval(
				transaction,
				invitationToken,
				publicKey,
			);
			if (!isInvitedAgain) throw new RefusalError('member-removed');
		}

		const joinedAt = context.getCurrentTime();
		await redeemInvitation(transaction, invitationToken, joinedAt);
		return saveMemberChange(transaction, {
			publicKey,
			displayName,
			status: 'active',
			topicIds: [],
			joinedAt,
		});
	});
}

export function renameMember(
	context: ServiceContext,
	memberKey: string,
	displayName: string,
): Promise<void> {
	// PostgreSQL replaces a lone surrogate, so the name as sent would never equal the stored one.
	const storedName = displayName.toWellFormed();
	return commitChange(context, async (transaction) => {
		const member = await requireMember(transaction, memberKey);
		if (member.displayName === storedName) return undefined;
		await enforceStorageQuota(transaction, memberKey);
		return saveMemberChange(transaction, { ...member, displayName: storedName });
	});
}

export function joinTopic(
	context: ServiceContext,
	memberKey: string,
	topicId: string,
): Promise<void> {
	return commitChange(context, async (transaction) => {
		const member = await requireMember(transaction, memberKey);
		await requireRecord(transaction, 'topic', topicId);
		if (member.topicIds.includes(topicId)) return undefined;
		if (member.topicIds.length >= MAX_TOPIC_COUNT_PER_MEMBER) {
			throw new RefusalError('topic-limit-exceeded');
		}
		await enforceStorageQuota(transaction, memberKey);
		const topicIds = [...member.topicIds, topicId];
		return saveMemberChange(transaction, { ...member, topicIds });
	});
}

export function leaveTopic(
	context: ServiceContext,
	memberKey: string,
	topicId: string,
): Promise<void> {
	return commitChange(context, async (transaction) => {
		const member = await requireMember(transaction, memberKey);
		if (!member.topicIds.includes(topicId)) return undefined;
		const topicIds = member.topicIds.filter((id) => id !== topicId);
		return saveMemberChange(transaction, { ...member, topicIds });
	});
}

export async function leaveCommunity(context: ServiceContext, memberKey: string): Promise<void> {
	await commitChange(context, async (transaction) => {
		const member = await requireMember(transaction, memberKey);
		return saveMemberChange(transaction, { ...member, status: 'left', topicIds: [] });
	});
	await closeOrphanedItems(context);
}

/** The organiser's action. Only an invitation that is created afterwards admits the key again. */
export async function removeMember(context: ServiceContext, publicKey: string): Promise<void> {
	await commitChange(context, async (transaction) => {
		const member = await transaction.findMember(publicKey);
		if (!member) throw new UsageError(`No member has key ${publicKey}`);
		const removedAt = context.getCurrentTime();
		await transaction.saveMemberRemoval({ memberKey: publicKey, removedAt });
		return saveMemberChange(transaction, { ...member, status: 'removed', topicIds: [] });
	});
	await closeOrphanedItems(context);
}
