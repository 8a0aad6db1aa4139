import { useMemo, useState } from 'react';

import { type ChartSettings, resolveChartSettings } from '@/domain/chart/chart-settings';
import { type ChartSpan, getSpanInterval, widenSpan } from '@/domain/chart/chart-span';
import { type ChartData, type ChartRequest, prepareChart } from '@/domain/chart/prepare-chart';
import { type BarUnit, getDayStart } from '@/domain/series/period';
import { isSeriesLoaded } from '@/domain/series/series';
import type { GroupName } from '@/domain/series/split';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import type { Topic } from '@/domain/topic';
import type { GroupStat } from '@/domain/topic-view';
import { useTargets } from '@/hooks/targets/use-targets';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useSlicedResult } from '@/hooks/use-sliced-result';

import { useSeriesSource } from './use-series-source';
import type { TopicViewControls } from './use-topic-view';

/** The state that the sections of a topic's Overview share. */
export interface Overview {
	readonly topic: Topic;
	readonly settings: ChartSettings;
	readonly request: ChartRequest;
	/** Absent while the period's entries are loading. It can lag `request`, so read its own. */
	readonly chart?: ChartData;
	/** The targets of `request.columns`. */
	readonly targets: readonly ColumnTarget[];
	readonly selectField: (fieldId: string) => void;
	readonly selectSpan: (span: ChartSpan) => void;
	readonly selectMode: (mode: 'values' | BarUnit) => void;
	readonly stepPeriod: (direction: -1 | 1) => void;
	readonly selectSplit: (splitId: string) => void;
	readonly selectGroupStat: (groupStat: GroupStat) => void;
	/** Narrows the chart to `group`, or shows all entries again. */
	readonly selectGroup: (group: GroupName | undefined) => void;
}

export function useOverview(topic: Topic, { view, updateView }: TopicViewControls): Overview {
	const { firstWeekday } = useFormatter();
	// Periods are whole days, so the chart need not be prepared again each minute.
	const currentTime = getDayStart(useCurrentTime());
	const source = useSeriesSource(topic);
	const targets = useTargets(topic.id);
	const [offset, setOffset] = useState(0);
	const [selection, setSelection] = useState<{ readonly group?: GroupName }>();
	const settings = useMemo(
		() => resolveChartSettings(source, view, { currentTime, firstWeekday }, targets),
		[source, view, currentTime, firstWeekday, targets],
	);
	const request = useMemo((): ChartRequest => {
		const { columns, barUnit, span, spanContext, split, initialGroup } = settings;
		const interval = getSpanInterval(span, spanContext, { offset, barUnit });
		const group = split && (selection ? selection.group : initialGroup);
		return { source, columns, interval, barUnit, split, group, currentTime, firstWeekday };
	}, [source, settings, offset, selection, currentTime, firstWeekday]);
	const isLoaded = isSeriesLoaded(source, request.columns[0], request.interval);
	const chart = useSlicedResult(isLoaded ? request : undefined, prepareChart);

	return {
		topic,
		settings,
		request,
		chart: isLoaded ? chart : undefined,
		targets: targets.filter(({ column }) => request.columns.some(({ id }) => id === column.id)),
		selectField: (fieldId) => updateView({ fieldId, mode: undefined, groupStat: undefined }),
		selectSpan(span) {
			setOffset(0);
			updateView({ span, mode: settings.mode === 'values' ? view.mode : 'totals' });
		},
		selectMode(mode) {
			const { spanContext } = settings;
			const span =
				mode === 'values' ? settings.span : widenSpan(settings.span, mode, spanContext);
			if (span !== settings.span) setOffset(0);
			updateView({ mode, span });
		},
		stepPeriod: (direction) => setOffset(offset + direction),
		selectSplit(splitId) {
			setSelection({});
			updateView({ splitId });
		},
		selectGroupStat: (groupStat) => updateView({ groupStat }),
		selectGroup: (group) => setSelection({ group }),
	};
}
