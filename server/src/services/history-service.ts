import { MAX_SAMPLE_COUNT } from '@tare/protocol/community/limits';
import type {
	PageQuery,
	PostPage,
	PostsQuery,
	RecordPage,
	StatisticsQuery,
	TopicSamples,
	TopicStatistics,
} from '@tare/protocol/community/routes';
import { MAX_TIMESTAMP, MIN_TIMESTAMP } from '@tare/protocol/limits';

import { convertToStoredRecord, requireRecord } from './record-rows';
import { truncatePage } from './truncate-page';
import type { RecordRow } from '../store/rows';
import type { HistoryFilter, StoreReader } from '../store/store';

interface RowPage {
	readonly rows: readonly RecordRow[];
	readonly nextBefore?: number;
}

async function getRowPage(reader: StoreReader, filter: HistoryFilter): Promise<RowPage> {
	// The extra row tells whether another page exists.
	const candidates = await reader.listHistory({ ...filter, limit: filter.limit + 1 });
	const rows = truncatePage(candidates.slice(0, filter.limit));
	if (rows.length === candidates.length) return { rows };
	return { rows, nextBefore: rows.at(-1)?.createdSequence };
}

export async function getPostPage(
	reader: StoreReader,
	{ topicId, ...page }: PostsQuery,
): Promise<PostPage> {
	const { rows, nextBefore } = await getRowPage(reader, {
		...page,
		kind: 'post',
		parentId: topicId,
	});
	const replyCountByPostId = await reader.countReplies(rows.map(({ id }) => id));
	return { records: rows.map(convertToStoredRecord), nextBefore, replyCountByPostId };
}

export async function getReplyPage(
	reader: StoreReader,
	postId: string,
	page: PageQuery,
): Promise<RecordPage> {
	await requireRecord(reader, 'post', postId);
	const { rows, nextBefore } = await getRowPage(reader, {
		...page,
		kind: 'reply',
		parentId: postId,
	});
	return { records: rows.map(convertToStoredRecord), nextBefore };
}

export async function getTopicStatistics(
	reader: StoreReader,
	topicId: string,
	{ from = MIN_TIMESTAMP, to = MAX_TIMESTAMP }: StatisticsQuery,
): Promise<TopicStatistics> {
	await requireRecord(reader, 'topic', topicId);
	return reader.computeStatistics({ topicId, from, to });
}

/** Lets a phone compute the statistics of a formula, which the service never learns. */
export async function getTopicSamples(
	reader: StoreReader,
	topicId: string,
	{ from = MIN_TIMESTAMP, to = MAX_TIMESTAMP }: StatisticsQuery,
): Promise<TopicSamples> {
	await requireRecord(reader, 'topic', topicId);
	const posts = await reader.listSamples({ topicId, from, to }, MAX_SAMPLE_COUNT);
	const fieldIds = [...new Set(posts.flatMap((post) => Object.keys(post.numericValues ?? {})))];
	const authorKeys = [...new Set(posts.map((post) => post.authorKey))];
	return {
		fieldIds,
		samples: posts.map(({ authorKey, numericValues }) => [
			authorKeys.indexOf(authorKey),
			fieldIds.map((fieldId) => numericValues?.[fieldId] ?? null),
		]),
	};
}
