import { getVisibleFields } from '@/domain/columns';
import type { Topic } from '@/domain/topic';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type FieldPair, isSameName, pairFields } from './field-mapping';

interface LinkCandidate {
	readonly localTopic: Topic;
	readonly fieldPairs: readonly FieldPair[];
	readonly hasSameName: boolean;
}

/**
 * Returns the local topics that may measure the same thing as `communityTopic`, best match first.
 * Unless the names are equal, most fields of the smaller topic must pair: many topics have a Time.
 */
export function findLinkCandidates(
	localTopics: readonly Topic[],
	communityTopic: TopicSnapshot,
): LinkCandidate[] {
	const communityFieldCount = getVisibleFields(communityTopic).length;
	return localTopics
		.flatMap((localTopic) => {
			const fieldPairs = pairFields(localTopic, communityTopic);
			const hasSameName = isSameName(localTopic.name, communityTopic.name);
			const fieldCount = Math.min(getVisibleFields(localTopic).length, communityFieldCount);
			const isCandidate = fieldPairs.length > (hasSameName ? 0 : fieldCount / 2);
			return isCandidate ? { localTopic, fieldPairs, hasSameName } : [];
		})
		.sort((left, right) => right.fieldPairs.length - left.fieldPairs.length);
}
