import { useMemo } from 'react';

import type { HelperInput } from '@/domain/helper';
import { computeHelperResult, type HelperResult } from '@/domain/helpers/helper-result';
import { getDayStart } from '@/domain/series/period';
import type { Topic } from '@/domain/topic';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useSlicedResult } from '@/hooks/use-sliced-result';

/** Returns undefined until the first result. A result can lag `helper`, so read its own. */
export function useHelperResult(topic: Topic, helper: HelperInput): HelperResult | undefined {
	const { firstWeekday } = useFormatter();
	// Windows are whole days, so the result need not be computed again each minute.
	const currentTime = getDayStart(useCurrentTime());
	const source = useSeriesSource(topic);
	const request = useMemo(
		() => ({ source, helper, currentTime, firstWeekday }),
		[source, helper, currentTime, firstWeekday],
	);
	return useSlicedResult(request, computeHelperResult);
}
