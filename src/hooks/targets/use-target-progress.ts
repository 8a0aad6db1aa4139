import { useMemo } from 'react';

import { getDayStart } from '@/domain/series/period';
import type { SeriesSource } from '@/domain/series/series';
import { getTargetProgress, type TargetProgress } from '@/domain/targets/target-progress';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { useTargets } from './use-targets';

/** Returns the current period's progress of each visible column that has one. */
export function useTargetProgress(source: SeriesSource): readonly TargetProgress[] {
	const { firstWeekday } = useFormatter();
	const currentTime = getDayStart(useCurrentTime());
	const targets = useTargets(source.topic.id);
	return useMemo(
		() =>
			targets
				.filter(({ column }) => !column.isHidden)
				.flatMap(
					(target) =>
						getTargetProgress(source, target, { currentTime, firstWeekday }) ?? [],
				),
		[source, targets, currentTime, firstWeekday],
	);
}
