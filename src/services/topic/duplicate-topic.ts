import { getNextVersion } from '@/domain/record-version';
import { mapFieldIds } from '@/domain/revise-topic';
import type { Topic } from '@/domain/topic';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

import { insertTopic } from './topic-service';

/** Copies a topic with its helpers and targets under new ids. Entries, reminders and sharing are not copied. */
export function duplicateTopic(context: ServiceContext, topicId: string): Promise<Topic> {
	return runTransaction(context, (transaction) => {
		const { createUuid, currentTime } = transaction;
		const topic = transaction.getRow('topics', topicId);
		const newIdByOldId = new Map(
			[...topic.fields, ...topic.formulas].map(({ id }) => [id, createUuid()]),
		);
		const getNewId = (id: string): string => newIdByOldId.get(id) ?? id;
		const firstVersion = { editCount: undefined, ...getNextVersion(undefined, currentTime) };
		const input: Topic = {
			...mapFieldIds(topic, getNewId),
			...firstVersion,
			sortIndex: undefined,
			archivedAt: undefined,
			unitChanges: undefined,
		};
		const copy = insertTopic(transaction, input);

		for (const helper of transaction.getRows('helpers')) {
			if (helper.topicId !== topicId) continue;
			transaction.putRow('helpers', {
				...helper,
				...firstVersion,
				lastFiredAt: undefined,
				id: createUuid(),
				topicId: copy.id,
				fieldId: getNewId(helper.fieldId),
			});
		}
		return copy;
	});
}
