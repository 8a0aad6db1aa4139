import { getRowId } from '@/domain/community/community';
import { pairFields } from '@/domain/community/field-mapping';
import { InvalidInputError } from '@/domain/errors';
import { inferSharedMeanings } from '@/domain/fields/infer-shared-meanings';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import { findGrant } from '@/domain/sharing/grant';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import type { Topic } from '@/domain/topic';
import { createTranslator } from '@/i18n/create-i18n';
import { getLanguage } from '@/services/get-language';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { revokeGrant } from '@/services/sharing/entry-sends';
import { insertTopic } from '@/services/topic/topic-service';
import { getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import { deriveRecordId } from '@tare/protocol/community/records';
import { signRecord } from '@tare/protocol/community/signatures';

import { findJoinedTopic } from './joined-topics';
import { reconcilePostEntries } from './post-entries';
import { type CommunitySession, runSessionTransaction } from './session';

function linkTopic(transaction: Transaction, topicId: string, localTopic: Topic): void {
	const { communityId, recordId, snapshot } = transaction.getRow('communityTopics', topicId);
	const pairs = pairFields(localTopic, snapshot);
	if (pairs.length === 0)
		throw new InvalidInputError('localTopic', [{ code: 'no-matching-field' }]);
	if (findJoinedTopic(transaction.state, communityId, localTopic.id)) {
		throw new InvalidInputError('localTopic', [{ code: 'already-linked' }]);
	}

	transaction.putRow('topicLinks', {
		id: topicId,
		communityId,
		recordId,
		localTopicId: localTopic.id,
		localFieldIdByFieldId: Object.fromEntries(
			pairs.map(({ communityField, localField }) => [communityField.id, localField.id]),
		),
	});
	reconcilePostEntries(transaction, communityId);
}

/**
 * Links a community topic to the local topic `localTopicId`, or to a new private one of the same
 * shape. It shares no entry, and works offline: the service learns of it in the next session.
 */
export async function joinCommunityTopic(
	context: ServiceContext,
	topicId: string,
	localTopicId?: string,
): Promise<void> {
	const templates = createTranslatedTemplates({
		...context.adapters.system.getLocaleSettings(),
		...createTranslator(getLanguage(context)),
	});
	await runTransaction(context, (transaction) => {
		const { snapshot } = transaction.getRow('communityTopics', topicId);
		const localTopic = localTopicId
			? transaction.getRow('topics', localTopicId)
			: insertTopic(transaction, {
					...copyTopicSnapshot(
						inferSharedMeanings(snapshot, templates),
						transaction.createUuid,
					),
					defaultVisibility: 'private',
				});
		linkTopic(transaction, topicId, localTopic);
	});
}

/** Removes a topic link with the grants and the received entries that depend on it. */
export function unlinkTopic(transaction: Transaction, topicId: string): void {
	const { communityId, localTopicId } = transaction.getRow('topicLinks', topicId);
	const destination = { kind: 'community', communityId } as const;
	for (const entry of getTopicEntryList(transaction.state, localTopicId).getAll()) {
		if (findGrant(entry.grants, destination)) revokeGrant(transaction, entry, destination);
	}
	transaction.removeRow('topicLinks', topicId);
	reconcilePostEntries(transaction, communityId);
}

/** The local topic and its entries stay. Their posts remain in the community, and get no updates. */
export async function leaveCommunityTopic(context: ServiceContext, topicId: string): Promise<void> {
	await runTransaction(context, (transaction) => unlinkTopic(transaction, topicId));
}

/** Publishes the names, types and units of a local topic's fields as a community topic, and joins it. */
export async function publishTopic(session: CommunitySession, localTopic: Topic): Promise<void> {
	const { http, signer, communityId } = session;
	const snapshot = restrictTopic(
		localTopic,
		localTopic.fields.map(({ id }) => id),
	);
	// Members link their topics by field, and version 1.0 ignores a topic that has none.
	if (snapshot.fields.length === 0) {
		throw new InvalidInputError('localTopic', [{ code: 'no-visible-field' }]);
	}
	// The id depends on the content, so a retry after a lost response creates no second topic.
	const payloadId = deriveRecordId('topic', localTopic.id, JSON.stringify(snapshot));
	await http.post('/topics', signRecord('topic', { id: payloadId, snapshot }, signer));

	const recordId = deriveRecordId('topic', signer.keyPair.publicKey, payloadId);
	const id = getRowId(communityId, recordId);
	await runSessionTransaction(session, (transaction) => {
		transaction.putRow('communityTopics', { id, communityId, recordId, snapshot });
		linkTopic(transaction, id, localTopic);
	});
}
