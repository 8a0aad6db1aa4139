import { startOfDay } from 'date-fns/startOfDay';

import type { Entry } from '@/domain/entry';

export type FeedRow =
	| { readonly kind: 'day'; readonly key: string; readonly dayStart: number }
	| { readonly kind: 'entry'; readonly key: string; readonly entry: Entry };

/** Inserts a heading before the first of each local day's entries. `entries` is sorted by time. */
export function createFeedRows(entries: readonly Entry[]): FeedRow[] {
	const rows: FeedRow[] = [];
	let previousDayStart: number | undefined;
	for (const entry of entries) {
		const dayStart = startOfDay(entry.measuredAt).getTime();
		if (dayStart !== previousDayStart)
			rows.push({ kind: 'day', key: String(dayStart), dayStart });
		rows.push({ kind: 'entry', key: entry.id, entry });
		previousDayStart = dayStart;
	}
	return rows;
}
