import { listCommunityRows } from '@/domain/community/community';
import type { PostSample } from '@/domain/community/formula-comparison';
import {
	topicSamplesSchema,
	type TopicStatistics,
	topicStatisticsSchema,
} from '@tare/protocol/community/routes';

import type { CommunitySession } from './session';

// Each request names only the topic and the start of the window.

export async function fetchTopicStatistics(
	{ http }: CommunitySession,
	topicRecordId: string,
	from: number | undefined,
): Promise<TopicStatistics> {
	const response = await http.get(`/topics/${topicRecordId}/statistics`, { params: { from } });
	return topicStatisticsSchema.parse(response.data);
}

function listCachedSamples(
	{ journal, communityId }: CommunitySession,
	topicRecordId: string,
	from = -Infinity,
): PostSample[] {
	return listCommunityRows(journal.store.getState().communityPosts, communityId)
		.filter(({ payload }) => payload.topicId === topicRecordId && payload.measuredAt >= from)
		.map(({ authorKey, payload }) => ({ authorId: authorKey, values: payload.values }));
}

/** API version 1 has no samples, so the cached posts replace them. */
export async function fetchPostSamples(
	session: CommunitySession,
	topicRecordId: string,
	from: number | undefined,
): Promise<PostSample[]> {
	if (session.apiVersion < 2) return listCachedSamples(session, topicRecordId, from);

	const response = await session.http.get(`/topics/${topicRecordId}/samples`, {
		params: { from },
	});
	const { fieldIds, samples } = topicSamplesSchema.parse(response.data);
	return samples.map(([authorId, sampleValues]) => {
		const values: Record<string, number> = {};
		for (const [index, fieldId] of fieldIds.entries()) {
			const value = sampleValues[index];
			if (typeof value === 'number') values[fieldId] = value;
		}
		return { authorId, values };
	});
}
