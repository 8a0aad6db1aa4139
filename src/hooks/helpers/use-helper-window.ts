import { useMemo } from 'react';

import type { HelperInput } from '@/domain/helper';
import { getHelperWindow, type HelperWindow } from '@/domain/helpers/helper-window';
import { getDayStart } from '@/domain/series/period';
import type { Topic } from '@/domain/topic';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useCurrentTime } from '@/hooks/use-current-time';

/** Returns the values that a helper reads, or undefined until they are loaded. */
export function useHelperWindow(topic: Topic, helper: HelperInput): HelperWindow | undefined {
	const currentDay = getDayStart(useCurrentTime());
	const source = useSeriesSource(topic);
	return useMemo(() => getHelperWindow(source, helper, currentDay), [source, helper, currentDay]);
}
