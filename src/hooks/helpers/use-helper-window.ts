import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';

import type { DataPoint } from '@/domain/chart/data-points';
import type { TimeInterval } from '@/domain/chart/time-axis';
import type { Column } from '@/domain/columns';
import type { HelperInput } from '@/domain/helper';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import { getWindowInterval, getWindowPoints } from '@/domain/helpers/window';
import type { Topic } from '@/domain/topic';
import { useLoadedEntryList } from '@/hooks/topics/use-loaded-entry-list';
import { useCurrentTime } from '@/hooks/use-current-time';

export interface HelperWindow {
	readonly column: Column;
	readonly interval: TimeInterval;
	/** Oldest first. */
	readonly points: readonly DataPoint[];
}

/** Returns the values that a helper reads, or undefined until all entries are loaded. */
export function useHelperWindow(
	topic: Topic,
	{ fieldId, windowDays }: HelperInput,
): HelperWindow | undefined {
	const currentDay = startOfDay(useCurrentTime()).getTime();
	const entryList = useLoadedEntryList(topic.id);
	return useMemo(() => {
		const column = findHelperColumn(topic, fieldId);
		if (!column || !entryList) return undefined;
		const interval = getWindowInterval(windowDays, currentDay);
		return { column, interval, points: getWindowPoints(entryList, column, interval) };
	}, [topic, fieldId, windowDays, entryList, currentDay]);
}
