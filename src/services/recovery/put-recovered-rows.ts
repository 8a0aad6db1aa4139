import type { CollectionName, Rows } from '@/db/schema';
import { mergeTopics } from '@/domain/backup/merge-topics';
import { getRowId } from '@/domain/community/community';
import { narrowGrant } from '@/domain/shared-topic/link-terms';
import { isOpenLink } from '@/domain/shared-topic/partner-link';
import type { Destination } from '@/domain/sharing/destination';
import type { Grant } from '@/domain/sharing/grant';
import { findTarget } from '@/domain/targets/topic-targets';
import { findIdentity, getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { PLACEHOLDER_SETTINGS } from './salvage-settings';

/** Returns the row to store, or undefined if `recovered` is obsolete. `saved` has the same id. */
type RowResolver<Row> = (
	recovered: Row,
	saved: Row | undefined,
	transaction: Transaction,
) => Row | undefined;

/** Unpairing, leaving and blocking revoke only the grants of the entries that are readable then. */
function isActiveDestination(transaction: Transaction, destination: Destination): boolean {
	if (destination.kind === 'peer')
		return transaction.findRow('peers', destination.publicKey) !== undefined;
	const { communityId } = destination;
	if (!transaction.findRow('communities', communityId)) return false;
	return (
		destination.kind === 'community' ||
		!transaction.findRow('blockedMembers', getRowId(communityId, destination.publicKey))
	);
}

/** Applies to a recovered grant what the user has since stopped sharing through its link. */
function restrictToLink(transaction: Transaction, grant: Grant): Grant | undefined {
	if (grant.linkId === undefined) return grant;
	const link = transaction.findRow('partnerLinks', grant.linkId);
	if (!link || !isOpenLink(link) || link.terms.direction === 'receive') return undefined;
	return grant.isStanding ? narrowGrant(grant, link.terms) : grant;
}

/** Without a resolver, the saved row wins. Most of these replace a placeholder. */
const RESOLVERS: { readonly [Name in CollectionName]?: RowResolver<Rows[Name]> } = {
	identities: (recovered, _saved, { state }) => {
		const identity = findIdentity(state);
		return identity && identity.displayName === identity.placeholderName
			? { ...recovered, id: identity.id }
			: identity;
	},
	// Only the user turns App lock off.
	settings: (recovered, saved) =>
		JSON.stringify(saved) === JSON.stringify(PLACEHOLDER_SETTINGS)
			? { ...recovered, isAppLockEnabled: true }
			: saved,
	topics: (recovered, saved, { state, currentTime }) =>
		saved
			? mergeTopics(
					saved,
					recovered,
					getTopicEntryList(state, saved.id).getAll(),
					currentTime,
				)
			: recovered,
	conversations: (recovered, saved = recovered) =>
		saved.name === saved.placeholderName ? { ...saved, name: recovered.name } : saved,
	communities: ({ name, description, mediaNotice, joinedAt }, saved) =>
		saved?.joinedAt === 0 ? { ...saved, name, description, mediaNotice, joinedAt } : saved,
	entries: (recovered, saved, transaction) =>
		saved ?? {
			...recovered,
			grants: recovered.grants
				.filter(({ destination }) => isActiveDestination(transaction, destination))
				.flatMap((grant) => restrictToLink(transaction, grant) ?? []),
		},
	drafts: (recovered, saved, transaction) =>
		recovered.isNew && transaction.findRow('entries', recovered.id)
			? saved
			: (saved ?? recovered),
	// The user may have set the column's target again.
	helpers: (recovered, saved, transaction) =>
		recovered.kind === 'target' && findTarget(transaction.getRows('helpers'), recovered)
			? saved
			: (saved ?? recovered),
	// `rebuildOutbox` has replaced the items.
	outbox: (_recovered, saved) => saved,
	// The service sends these again, without what has been removed since.
	communityMembers: (_recovered, saved) => saved,
	communityTopics: (_recovered, saved) => saved,
	communityPosts: (_recovered, saved) => saved,
	communityReplies: (recovered, saved) =>
		saved ?? (recovered.isPublished ? undefined : recovered),
};

function isDeleted(transaction: Transaction, row: Rows[CollectionName]): boolean {
	const { deletedEntries, deletedRecords } = transaction.state;
	return (
		deletedEntries.has(row.id) ||
		deletedRecords.has(row.id) ||
		('topicId' in row && deletedRecords.has(row.topicId)) ||
		('communityId' in row && !transaction.findRow('communities', row.communityId))
	);
}

/** Adds the rows of a quarantined page that has become readable. What the user did since then stays. */
export function putRecoveredRows<Name extends CollectionName>(
	transaction: Transaction,
	name: Name,
	recoveredRows: readonly Rows[Name][],
): void {
	const resolveRow: RowResolver<Rows[Name]> =
		RESOLVERS[name] ?? ((recovered, saved) => saved ?? recovered);
	for (const recovered of recoveredRows) {
		if (isDeleted(transaction, recovered)) continue;
		const saved = transaction.findRow(name, recovered.id);
		const row = resolveRow(recovered, saved, transaction);
		if (row && row !== saved) transaction.putRow(name, row);
	}
}
