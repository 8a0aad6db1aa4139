import type { TargetRange } from '@/domain/helper';

export function listBounds(ranges: readonly TargetRange[]): number[] {
	return ranges.flatMap(({ min, max }) => [min, max].filter((bound) => bound !== undefined));
}
