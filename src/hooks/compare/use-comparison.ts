import { useDeferredValue, useMemo, useState } from 'react';

import { type ChartSpan, getSpanInterval } from '@/domain/chart/chart-span';
import { compareVariables, isComparisonLoaded } from '@/domain/compare/compare-variables';
import type { Comparison, Pairing } from '@/domain/compare/comparison';
import {
	type ResolvedVariables,
	resolveVariables,
	type VariableChoice,
} from '@/domain/compare/resolve-variables';
import { getLoggedInterval } from '@/domain/compare/variable';
import { addPeriods, getDayStart, type TimeInterval } from '@/domain/series/period';
import type { SeriesSource } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useSlicedResult } from '@/hooks/use-sliced-result';

export interface SecondChoice extends VariableChoice {
	readonly topicId: string;
}

export interface ComparisonControls extends ResolvedVariables {
	readonly span: ChartSpan;
	readonly interval: TimeInterval;
	/** Whether the first topic may have entries before `interval`. */
	readonly hasEarlierEntries: boolean;
	/** Absent while the entries are loading. It can lag the choices, so read its own request. */
	readonly comparison?: Comparison;
	readonly selectFirst: (choice: VariableChoice) => void;
	readonly selectSecond: (choice: SecondChoice) => void;
	readonly selectPairing: (pairing: Pairing) => void;
	readonly selectSpan: (span: ChartSpan) => void;
}

function chooseInitialSpan(source: SeriesSource, currentTime: number): ChartSpan {
	const lastTime = getLoggedInterval(source)?.end ?? currentTime;
	return { kind: lastTime < addPeriods(currentTime, 'month', -2) ? 'all' : '3-months' };
}

export function useComparison(topic: Topic, initialChoice: VariableChoice): ComparisonControls {
	const { firstWeekday } = useFormatter();
	const currentTime = getDayStart(useCurrentTime());
	const [firstChoice, selectFirst] = useState(initialChoice);
	const [latestChoice, setLatestChoice] = useState<SecondChoice>();
	const [chosenPairing, selectPairing] = useState<Pairing>();
	const secondTopic = useJournal(({ topics }) => topics.get(latestChoice?.topicId ?? ''));
	const firstSource = useSeriesSource(topic);
	const secondSource = useSeriesSource(secondTopic ?? topic);
	// Deferred like `secondSource`, so that the two change in the same render.
	const secondChoice = useDeferredValue(secondTopic && latestChoice);
	const [span, selectSpan] = useState(() => chooseInitialSpan(firstSource, currentTime));

	const variables = useMemo(
		() =>
			resolveVariables(
				{ ...firstChoice, source: firstSource },
				secondChoice && { ...secondChoice, source: secondSource },
				chosenPairing,
			),
		[firstChoice, firstSource, secondChoice, secondSource, chosenPairing],
	);
	const interval = useMemo(() => {
		const start = Math.min(getLoggedInterval(firstSource)?.start ?? Infinity, currentTime);
		return getSpanInterval(span, {
			currentTime,
			firstWeekday,
			entryInterval: { start, end: currentTime },
		});
	}, [span, firstSource, currentTime, firstWeekday]);
	const request = useMemo(() => {
		const { first, second, pairing } = variables;
		return second && { first, second, pairing, interval };
	}, [variables, interval]);
	const isStartKnown = span.kind !== 'all' || firstSource.newestUnloadedTimestamp === undefined;
	const isLoaded = request !== undefined && isStartKnown && isComparisonLoaded(request);
	const comparison = useSlicedResult(isLoaded ? request : undefined, compareVariables);

	return {
		...variables,
		span,
		interval,
		hasEarlierEntries:
			firstSource.newestUnloadedTimestamp !== undefined ||
			(getLoggedInterval(firstSource)?.start ?? Infinity) < interval.start,
		comparison: isLoaded ? comparison : undefined,
		selectFirst,
		selectSecond(choice) {
			if (choice.topicId !== latestChoice?.topicId) selectPairing(undefined);
			setLatestChoice(choice);
		},
		selectPairing,
		selectSpan,
	};
}
