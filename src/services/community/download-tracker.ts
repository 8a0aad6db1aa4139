import { sum } from 'd3-array';

import { SECOND_MS } from '@/domain/time';

const SLOW_DOWNLOAD_MS = SECOND_MS;

/** The combined progress of a community's slow downloads. */
export interface DownloadProgress {
	/** From 0 to 1. Absent if a response did not state its length. */
	readonly fraction?: number;
}

interface ByteCounts {
	readonly receivedByteLength: number;
	/** 0 if unknown. */
	readonly totalByteLength: number;
}

interface Download {
	reportProgress(counts: ByteCounts): void;
	end(): void;
}

export interface DownloadTracker {
	startDownload(): Download;
}

function combineProgress(countsList: readonly ByteCounts[]): DownloadProgress | undefined {
	if (countsList.length === 0) return undefined;
	// A compressed response states fewer bytes than it yields.
	if (countsList.some((counts) => counts.receivedByteLength > counts.totalByteLength)) return {};
	const receivedByteLength = sum(countsList, (counts) => counts.receivedByteLength);
	return { fraction: receivedByteLength / sum(countsList, (counts) => counts.totalByteLength) };
}

/** Reports the downloads that have lasted over a second, and undefined once they have all ended. */
export function createDownloadTracker(
	onChange: (progress: DownloadProgress | undefined) => void,
): DownloadTracker {
	const countsByDownload = new Map<Download, ByteCounts>();
	const reportChange = (): void => onChange(combineProgress([...countsByDownload.values()]));

	function startDownload(): Download {
		const startTime = performance.now();
		const download: Download = {
			reportProgress(counts) {
				const isSlow = performance.now() - startTime >= SLOW_DOWNLOAD_MS;
				if (!isSlow || counts.receivedByteLength === 0) return;
				countsByDownload.set(download, counts);
				reportChange();
			},
			end() {
				if (countsByDownload.delete(download)) reportChange();
			},
		};
		return download;
	}

	return { startDownload };
}
