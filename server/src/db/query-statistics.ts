import { and, between, count, countDistinct, eq, type SQL, sql } from 'drizzle-orm';

import type { TopicStatistics } from '@tare/protocol/community/routes';

import { type Database, getFirstRow } from './client';
import { records } from './schema';
import type { StatisticsFilter } from '../store/store';

function selectQuantile(fraction: number): SQL<number> {
	return sql`percentile_cont(${fraction}::float8) within group (order by sample.value::float8)`;
}

export async function queryStatistics(
	db: Database,
	{ topicId, from, to }: StatisticsFilter,
): Promise<TopicStatistics> {
	// Only an unremoved post has a measuredAt.
	const isInWindow = and(eq(records.parentId, topicId), between(records.measuredAt, from, to));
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
