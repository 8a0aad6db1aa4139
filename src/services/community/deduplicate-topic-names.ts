import { listCommunityRows } from '@/domain/community/community';
import type { Transaction } from '@/stores/transaction';
import { getNameKey } from '@tare/protocol/community/name-key';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

function findFreeName(name: string, takenKeys: ReadonlySet<string>, number = 2): string {
	const suffix = ` (${number})`;
	const numberedName = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
	return takenKeys.has(getNameKey(numberedName))
		? findFreeName(name, takenKeys, number + 1)
		: numberedName;
}

/** Calls a second "Coffee" "Coffee (2)". Only a service with API version 1 accepted such a topic. */
export function deduplicateTopicNames(transaction: Transaction, communityId: string): void {
	const takenKeys = new Set<string>();
	for (const topic of listCommunityRows(transaction.getRows('communityTopics'), communityId)) {
		let { name } = topic.snapshot;
		if (takenKeys.has(getNameKey(name))) {
			name = findFreeName(name, takenKeys);
			transaction.putRow('communityTopics', {
				...topic,
				snapshot: { ...topic.snapshot, name },
			});
		}
		takenKeys.add(getNameKey(name));
	}
}
