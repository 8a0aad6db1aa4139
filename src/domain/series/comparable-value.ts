import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getShownValue, roundDerivedValue } from '@/domain/format/precision';
import { DAY_MS } from '@/domain/time';
import { createChangeReader, createValueReader } from '@/domain/value-reader';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { getSeriesKind } from './series';

/**
 * Returns a reader of the number by which one entry is compared with another: its shown value or,
 * for a meter, the use per day since the previous reading. Call it with entries oldest first.
 */
export function createComparableReader(
	topic: TopicSnapshot,
	column: Column,
): (entry: Entry) => number | undefined {
	if (getSeriesKind(column) === 'meter') {
		const readChange = createChangeReader(topic, column);
		return (entry) => {
			const change = readChange(entry);
			if (!change || change.startTime === entry.measuredAt) return undefined;
			const dayCount = (entry.measuredAt - change.startTime) / DAY_MS;
			return roundDerivedValue(column, change.amount / dayCount, Infinity);
		};
	}
	const readValue = createValueReader(topic, column);
	return (entry) => {
		const value = readValue(entry);
		return typeof value === 'number' ? getShownValue(column, value) : undefined;
	};
}
