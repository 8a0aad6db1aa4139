import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Pill, PillRow } from '@/components/ui/pill';
import { DEFAULT_QUERY, findColumn, isOldestFirst } from '@/domain/query/library-query';
import { toggleItem } from '@/domain/toggle-item';
import type { QueryControls } from '@/hooks/library/use-library';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { ConditionPills } from './condition-pills';
import {
	DATE_LABELS,
	describeDateRange,
	describeTimeRange,
	DIRECTION_LABELS,
	ORIGIN_LABELS,
} from './filter-text';
import type { SheetName } from './query-sheets';
import { RemovablePill } from './removable-pill';

/** Renders nothing for the default order. */
function SortPill({ query: { sortOrder }, updateQuery }: QueryControls): ReactNode {
	const { t } = useLingui();
	const topics = useJournal((state) => state.topics);
	const column = sortOrder.field && findColumn(topics, sortOrder.field);
	if (!column && !isOldestFirst(sortOrder)) return null;

	const directionLabel = t(DIRECTION_LABELS[column?.type ?? 'date'][sortOrder.direction]);
	return (
		<RemovablePill
			label={column ? `${column.name}: ${directionLabel}` : directionLabel}
			onRemove={() => updateQuery({ sortOrder: DEFAULT_QUERY.sortOrder })}
		/>
	);
}

interface FilterPillsProps extends QueryControls {
	readonly onOpenSheet: (sheetName: SheetName) => void;
}

/** A removable pill for each active filter, then shortcuts to the common unused ones. */
export function FilterPills({ query, updateQuery, onOpenSheet }: FilterPillsProps): ReactNode {
	const { t } = useLingui();
	const { topicIds, origins, dateRange, timeRange } = query;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const topics = useJournal((state) => state.topics);
	const hasTopics = topics.size > 0;
	return (
		<PillRow>
			{topicIds.map((topicId) => (
				<RemovablePill
					key={topicId}
					label={topics.get(topicId)?.name ?? ''}
					onRemove={() => updateQuery({ topicIds: toggleItem(topicIds, topicId) })}
				/>
			))}
			<ConditionPills query={query} updateQuery={updateQuery} />
			{dateRange && (
				<RemovablePill
					label={describeDateRange(formatter, dateRange, currentTime)}
					onRemove={() => updateQuery({ dateRange: undefined })}
				/>
			)}
			{timeRange && (
				<RemovablePill
					label={describeTimeRange(formatter, timeRange)}
					onRemove={() => updateQuery({ timeRange: undefined })}
				/>
			)}
			{origins.map((origin) => (
				<RemovablePill
					key={origin}
					label={t(ORIGIN_LABELS[origin])}
					onRemove={() => updateQuery({ origins: toggleItem(origins, origin) })}
				/>
			))}
			<SortPill query={query} updateQuery={updateQuery} />
			{hasTopics && topicIds.length === 0 && (
				<Pill label={t`All topics`} onPress={() => onOpenSheet('topics')} />
			)}
			{!dateRange && <Pill label={t(DATE_LABELS.any)} onPress={() => onOpenSheet('date')} />}
			{hasTopics && (
				<Pill label={t`Filter by value`} onPress={() => onOpenSheet('condition')} />
			)}
		</PillRow>
	);
}
