import type { TimeSlicer } from '@/domain/time-slicer';

import type { Pair } from './comparison';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Returns fractions that cover 0 to 1 evenly and never repeat. */
export function getQuasiRandomFraction(index: number): number {
	return (index * GOLDEN_RATIO) % 1;
}

/** Takes one pair from each of `maxCount` stretches. A fixed stride could take only mornings. */
export function samplePairs(pairs: readonly Pair[], maxCount: number): readonly Pair[] {
	if (pairs.length <= maxCount) return pairs;
	const stride = pairs.length / maxCount;
	const sample = new Set<Pair>();
	for (let index = 0; index < maxCount; index += 1) {
		const pair = pairs[Math.floor((index + getQuasiRandomFraction(index)) * stride)];
		if (pair) sample.add(pair);
	}
	return [...sample];
}

/** Returns `samplePairs` and the pairs with the lowest and highest value of each variable. */
export async function thinPairs(
	pairs: readonly Pair[],
	maxCount: number,
	slicer: TimeSlicer,
): Promise<readonly Pair[]> {
	const [firstPair] = pairs;
	if (!firstPair || pairs.length <= maxCount) return pairs;
	const keptPairs = new Set(samplePairs(pairs, maxCount));
	for (const role of ['factor', 'outcome'] as const) {
		let lowest = firstPair;
		let highest = firstPair;
		await slicer.visitItems(pairs, (pair) => {
			if (pair[role].value < lowest[role].value) lowest = pair;
			if (pair[role].value > highest[role].value) highest = pair;
		});
		keptPairs.add(lowest).add(highest);
	}
	return [...keptPairs];
}
