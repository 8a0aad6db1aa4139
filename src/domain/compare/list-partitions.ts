import { least } from 'd3-array';

import { getTextKey, splitChoices } from '@/domain/fields/choices';
import type { TimeSlicer } from '@/domain/time-slicer';

import type { ComparedVariable, Condition, Pair } from './comparison';
import { listObservedEntries } from './pairs';
import { samplePairs } from './sample-pairs';

export const MAX_CHOICE_GROUP_COUNT = 8;
const MEDIAN_SAMPLE_PAIR_COUNT = 1000;

export interface Partition {
	readonly condition: Condition;
	readonly isMatching: (pair: Pair) => boolean;
}

/** Returns the median, or the next lower value if ties make that the more even division. */
function chooseThreshold(pairs: readonly Pair[]): number {
	const values = samplePairs(pairs, MEDIAN_SAMPLE_PAIR_COUNT)
		.map(({ factor }) => factor.value)
		.sort((left, right) => left - right);
	const median = values[Math.floor((values.length - 1) / 2)] ?? 0;
	const lowerValue = values[values.indexOf(median) - 1] ?? median;
	const getImbalance = (threshold: number): number =>
		Math.abs(values.lastIndexOf(threshold) + 1 - values.length / 2);
	return least([median, lowerValue], getImbalance) ?? median;
}

async function listChoicePartitions(
	factor: ComparedVariable,
	pairs: readonly Pair[],
	slicer: TimeSlicer,
): Promise<Partition[]> {
	const groupByKey = new Map<string, { text: string; members: Set<Pair> }>();
	await slicer.visitItems(pairs, (pair) => {
		for (const { values } of listObservedEntries(factor, pair.factor)) {
			for (const text of splitChoices(
				factor.column,
				String(values[factor.column.id] ?? ''),
			)) {
				const key = getTextKey(text);
				const group = groupByKey.get(key) ?? { text, members: new Set() };
				group.members.add(pair);
				groupByKey.set(key, group);
			}
		}
	});
	return [...groupByKey.values()]
		.sort((left, right) => right.members.size - left.members.size)
		.slice(0, MAX_CHOICE_GROUP_COUNT)
		.map(({ text, members }) => ({
			condition: { kind: 'choice', text },
			isMatching: (pair) => members.has(pair),
		}));
}

/** Returns the ways in which `factor` divides `pairs` in two. */
export async function listPartitions(
	factor: ComparedVariable,
	pairs: readonly Pair[],
	slicer: TimeSlicer,
): Promise<Partition[]> {
	if (pairs.length === 0) return [];
	switch (factor.kind) {
		case 'choice':
			return listChoicePartitions(factor, pairs, slicer);
		case 'event':
			return [{ condition: { kind: 'event' }, isMatching: (pair) => pair.factor.value > 0 }];
		case 'number': {
			const threshold = chooseThreshold(pairs);
			const isMatching = (pair: Pair): boolean => pair.factor.value > threshold;
			return [{ condition: { kind: 'number', threshold }, isMatching }];
		}
	}
}
