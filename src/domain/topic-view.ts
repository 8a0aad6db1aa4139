import type { ChartSpan } from './chart/chart-span';
import type { BarUnit } from './series/period';

/** "totals" chooses the bars' unit from the length of the span. */
export type ChartMode = 'values' | 'totals' | BarUnit;

export type TopicTab = 'overview' | 'entries' | 'helpers';
export type GroupStat = 'mean' | 'sum' | 'max';

/** What the user last chose on a topic's screen. An absent or outdated choice has a default. */
export interface TopicView {
	readonly tab?: TopicTab;
	readonly entryView?: 'log' | 'cards' | 'table';
	/** The id of a `ChartField`. */
	readonly fieldId?: string;
	readonly span?: ChartSpan;
	readonly mode?: ChartMode;
	/** The id of a `Split`, or `NO_SPLIT_ID`. */
	readonly splitId?: string;
	readonly groupStat?: GroupStat;
}

export const NO_SPLIT_ID = 'none';
