import { and, between, count, countDistinct, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { TopicStatistics } from '@tare/protocol/community/routes';

import { type Database, getFirstRow } from './client';
import { records } from './schema';
import type { PostSample } from '../store/rows';
import type { StatisticsFilter } from '../store/store';

function selectQuantile(fraction: number): SQL<number> {
	return sql`percentile_cont(${fraction}::float8) within group (order by sample.value::float8)`;
}

function matchWindow({ topicId, from, to }: StatisticsFilter): SQL | undefined {
	// Only an unremoved post has a measuredAt.
	return and(eq(records.parentId, topicId), between(records.measuredAt, from, to));
}

export function querySamples(
	db: Database,
	filter: StatisticsFilter,
	limit: number,
): Promise<PostSample[]> {
	return db
		.select({ authorKey: records.authorKey, numericValues: records.numericValues })
		.from(records)
		.where(matchWindow(filter))
		.orderBy(desc(records.measuredAt))
		.limit(limit);
}

export async function queryStatistics(
	db: Database,
	filter: StatisticsFilter,
): Promise<TopicStatistics> {
	const isInWindow = matchWindow(filter);
	const sampleSize = {
		postCount: count(),
		memberCount: countDistinct(sql`${records.authorKey} collate "C"`),
	};

	const [totals, fields] = await Promise.all([
		getFirstRow(db.select(sampleSize).from(records).where(isInWindow)),
		db
			.select({
				...sampleSize,
				fieldId: sql<string>`sample.key collate "C"`,
				min: selectQuantile(0),
				lowerQuartile: selectQuantile(0.25),
				median: selectQuantile(0.5),
				upperQuartile: selectQuantile(0.75),
				max: selectQuantile(1),
			})
			.from(records)
			.crossJoinLateral(sql`jsonb_each(${records.numericValues}) as sample`)
			.where(isInWindow)
			.groupBy(({ fieldId }) => fieldId),
	]);
	return { ...totals, fields };
}
