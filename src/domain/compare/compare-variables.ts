import { greatest } from 'd3-array';

import { getTypeTraits } from '@/domain/fields/field-behavior';
import { isEntryCount } from '@/domain/series/count-columns';
import { countDays, getDayStart, type TimeInterval } from '@/domain/series/period';
import { getReadingColumn, isAdditive, isSeriesLoaded, type Series } from '@/domain/series/series';
import type { TimeSlicer } from '@/domain/time-slicer';

import { type Assessment, assessPartition, NO_PAIRS_CONCLUSION } from './assess-partition';
import type { ComparedVariable, Comparison, ComparisonRequest, VariableKind } from './comparison';
import { listPartitions } from './list-partitions';
import { createVariableSeries, pairDays, pairEntries } from './pairs';
import { getLoggedInterval, type Variable } from './variable';

/** The variable of higher priority is the factor; between equals, the second is. */
const FACTOR_PRIORITIES: Record<VariableKind, number> = { number: 0, event: 1, choice: 2 };

const EMPTY_INTERVAL: TimeInterval = { start: 0, end: -1 };

function shiftDays({ start, end }: TimeInterval, dayOffset: number): TimeInterval {
	return { start: getDayStart(start, dayOffset), end: getDayStart(end + 1, dayOffset) - 1 };
}

/** Returns the requested days that are between the first and last entries of both topics. */
function findSharedInterval({
	first,
	second,
	pairing,
	interval,
}: ComparisonRequest): TimeInterval | undefined {
	const firstInterval = getLoggedInterval(first.source);
	const secondInterval = getLoggedInterval(second.source);
	if (!firstInterval || !secondInterval) return undefined;
	const intervals = [
		interval,
		shiftDays(firstInterval, pairing === 'first-earlier' ? 1 : 0),
		shiftDays(secondInterval, pairing === 'second-earlier' ? 1 : 0),
	];
	const start = Math.max(...intervals.map((days) => days.start));
	const end = Math.min(...intervals.map((days) => days.end));
	return start < end ? { start, end } : undefined;
}

/** An entry count that averages more than one a day is a number, and otherwise an event. */
function getVariableKind({ column }: Variable, { points, interval }: Series): VariableKind {
	const { isText, isNumeric } = getTypeTraits(column.type);
	if (isText) return 'choice';
	if (isEntryCount(column) && points.length > countDays(interval)) return 'number';
	return isNumeric ? 'number' : 'event';
}

/** Whether every entry that the comparison depends on is loaded. */
export function isComparisonLoaded({ first, second, interval }: ComparisonRequest): boolean {
	const start = getDayStart(interval.start, -1);
	return [first, second].every(({ source, column }) => {
		// Zeros begin at the topic's first entry, which may be older than any that is loaded.
		const areZerosKnown =
			!isAdditive(column) ||
			source.newestUnloadedTimestamp === undefined ||
			(source.entryList.getOldest()?.measuredAt ?? Infinity) <= start;
		return areZerosKnown && isSeriesLoaded(source, column, { ...interval, start });
	});
}

/** Pairs two variables, groups the pairs and tests for a link, in time slices. */
export async function compareVariables(
	request: ComparisonRequest,
	slicer: TimeSlicer,
): Promise<Comparison> {
	const isByEntry = request.pairing === 'same-entry';
	const interval = findSharedInterval(request);

	async function readVariable(variable: Variable, isEarlier: boolean): Promise<ComparedVariable> {
		const column = isByEntry ? getReadingColumn(variable.column) : variable.column;
		const days = interval ? shiftDays(interval, isEarlier ? -1 : 0) : EMPTY_INTERVAL;
		const series = await createVariableSeries({ ...variable, column }, days, slicer);
		return { ...variable, column, series, kind: getVariableKind(variable, series), isEarlier };
	}

	const first = await readVariable(request.first, request.pairing === 'first-earlier');
	const second = await readVariable(request.second, request.pairing === 'second-earlier');
	const [factor, outcome] =
		FACTOR_PRIORITIES[first.kind] > FACTOR_PRIORITIES[second.kind]
			? [first, second]
			: [second, first];
	const pairs =
		isByEntry || !interval
			? await pairEntries(factor.series, outcome.series, slicer)
			: await pairDays(factor, outcome, interval, slicer);

	const partitions = await listPartitions(factor, pairs, slicer);
	const assessments: Assessment[] = [];
	for (const partition of partitions) {
		assessments.push(await assessPartition(pairs, partition, partitions.length, slicer));
	}
	const strongest = greatest(assessments, ({ strength }) => strength);
	return {
		request,
		factor,
		outcome,
		pairCount: pairs.length,
		contrasts: assessments.map(({ contrast }) => contrast),
		mainContrast: strongest?.contrast,
		conclusion: strongest?.conclusion ?? NO_PAIRS_CONCLUSION,
	};
}
