import type { CollectionName } from '@/db/schema';
import { pairFields } from '@/domain/community/field-mapping';
import { InvalidInputError } from '@/domain/errors';
import { getNextVersion } from '@/domain/record-version';
import { listRelabelledGrants } from '@/domain/repair/list-recipients';
import { hasOversizedNumber, planUnitChange } from '@/domain/repair/plan-unit-change';
import type { UnitChange, UnitConversion } from '@/domain/repair/unit-change';
import { pairPartnerFields } from '@/domain/shared-topic/partner-fields';
import { listTopicLinks } from '@/domain/shared-topic/partner-link';
import { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { enqueueEntryUpdates } from '@/services/sharing/entry-sends';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { CONVERTED_COLLECTION_NAMES, convertEntry, convertRow } from './convert-rows';

function convertCollection(
	transaction: Transaction,
	name: CollectionName,
	conversion: UnitConversion,
): void {
	for (const row of transaction.getRows(name)) {
		const convertedRow = convertRow(transaction.state, name, row, [conversion]);
		if (convertedRow !== row) transaction.putRow(name, convertedRow);
	}
}

/** A sent copy stays true after a conversion, so only relabelling queues updates. */
function convertEntries(transaction: Transaction, conversion: UnitConversion): Promise<void> {
	const { topicId, fieldIds, method } = conversion;
	const entries = getTopicEntryList(transaction.state, topicId).getAll();
	return new TimeSlicer().visitItems(entries, (entry) => {
		const convertedEntry = convertEntry(entry, conversion);
		if (convertedEntry === entry) return;
		if (hasOversizedNumber(fieldIds.map((id) => convertedEntry.values[id]))) {
			throw new InvalidInputError('change', [{ code: 'number-too-large' }]);
		}
		transaction.putRow('entries', convertedEntry);
		if (method === 'relabel') {
			enqueueEntryUpdates(transaction, entry, listRelabelledGrants(entry, fieldIds));
		}
	});
}

/** Changes a unit in the topic and in every row that depends on it, or changes nothing. */
export function changeUnit(
	context: ServiceContext,
	topicId: string,
	change: UnitChange,
): Promise<void> {
	return runTransaction(context, async (transaction) => {
		const topic = transaction.getRow('topics', topicId);
		const plan = planUnitChange(topic, change);
		if (plan.error) throw new InvalidInputError('change', [plan.error]);

		// Entries come first, because an update records the recipient's copy in the old unit.
		await convertEntries(transaction, plan.conversion);
		transaction.putRow('topics', {
			...topic,
			...getNextVersion(topic, transaction.currentTime),
		});
		for (const name of CONVERTED_COLLECTION_NAMES) {
			if (name !== 'entries') convertCollection(transaction, name, plan.conversion);
		}
	});
}

/** Returns the partners and communities with a field that pairs with `topic` but not `changedTopic`. */
export function listUnpairedNames(
	state: JournalState,
	topic: Topic,
	changedTopic: Topic,
): string[] {
	const losesPair = (listPairs: (version: Topic) => readonly unknown[]): boolean =>
		listPairs(changedTopic).length < listPairs(topic).length;
	const partners = listTopicLinks(state, topic.id).filter((link) =>
		losesPair((version) =>
			pairPartnerFields(version, link.partnerFields, link.localFieldIdByFieldId),
		),
	);
	const communities = [...state.topicLinks.values()]
		.filter(({ id, localTopicId, localFieldIdByFieldId }) => {
			const snapshot = state.communityTopics.get(id)?.snapshot;
			if (localTopicId !== topic.id || !snapshot) return false;
			return losesPair((version) => pairFields(version, snapshot, localFieldIdByFieldId));
		})
		.flatMap(({ communityId }) => state.communities.get(communityId) ?? []);
	return [...partners, ...communities].map(({ name }) => name);
}
