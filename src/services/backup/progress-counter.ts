import type { ProgressListener } from '@/domain/progress-listener';

/** Returns a function that adds completed units. It reports whole percents, to limit renders. */
export function createProgressCounter(
	totalCount: number,
	onProgress?: ProgressListener,
): (unitCount: number) => void {
	let completedCount = 0;
	let reportedPercent = 0;
	return (unitCount) => {
		completedCount += unitCount;
		const percent = Math.floor((100 * completedCount) / totalCount);
		if (percent > reportedPercent) onProgress?.(percent / 100);
		reportedPercent = percent;
	};
}
