import { type Column, getTableColumns, lte, type SQL, sql } from 'drizzle-orm';

import { MAX_RECORD_BYTE_LENGTH } from '@tare/protocol/community/limits';

import type { Database } from './client';
import { records } from './schema';
import type { RecordRow } from '../store/rows';

/** Exceeds any response page, so `truncatePage` always omits a row of a list that ended early. */
const MAX_LIST_BYTE_LENGTH = 2 * MAX_RECORD_BYTE_LENGTH;

interface RecordQuery {
	readonly condition: SQL | undefined;
	readonly getOrder: (columns: Record<'sequence' | 'createdSequence', Column>) => SQL;
	readonly limit: number;
}

/** Returns at most `limit` rows, and ends early once their payloads exceed `MAX_LIST_BYTE_LENGTH`. */
export function queryRecords(
	db: Database,
	{ condition, getOrder, limit }: RecordQuery,
): Promise<RecordRow[]> {
	const byteOffset = sql<number>`coalesce(sum(octet_length(${records.payload})) over (
		order by ${getOrder(records)} rows between unbounded preceding and 1 preceding
	), 0)`;
	const candidates = db
		.select({ ...getTableColumns(records), byteOffset: byteOffset.as('byte_offset') })
		.from(records)
		.where(condition)
		.orderBy(getOrder(records))
		.limit(limit)
		.as('candidates');
	return db
		.select()
		.from(candidates)
		.where(lte(candidates.byteOffset, MAX_LIST_BYTE_LENGTH))
		.orderBy(getOrder(candidates));
}
