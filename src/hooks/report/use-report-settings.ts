import { useMemo, useState } from 'react';

import type { ChartSpan } from '@/domain/chart/chart-span';
import {
	type ReportChoices,
	type ReportSettings,
	resolveReportSettings,
} from '@/domain/report/report-settings';
import { getDayStart } from '@/domain/series/period';
import type { Topic } from '@/domain/topic';
import { useTargets } from '@/hooks/targets/use-targets';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useTopicView } from '@/hooks/topics/use-topic-view';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

export interface ReportControls {
	readonly settings: ReportSettings;
	readonly updateChoices: (changes: Partial<ReportChoices>) => void;
}

/** Starts from what the topic's screen shows, without notes. No choice is stored. */
export function useReportSettings(topic: Topic, initialSpan?: ChartSpan): ReportControls {
	const { firstWeekday } = useFormatter();
	const currentTime = getDayStart(useCurrentTime());
	const source = useSeriesSource(topic);
	const targets = useTargets(topic.id);
	const { view } = useTopicView(topic.id);
	const [choices, setChoices] = useState<ReportChoices>({
		...view,
		span: initialSpan ?? view.span,
		excludedColumnIds: [],
		includesNotes: false,
	});
	const settings = useMemo(
		() => resolveReportSettings(source, choices, { currentTime, firstWeekday }, targets),
		[source, choices, currentTime, firstWeekday, targets],
	);
	return {
		settings,
		updateChoices: (changes) =>
			setChoices((currentChoices) => ({ ...currentChoices, ...changes })),
	};
}
