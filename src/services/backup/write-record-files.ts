import type { Adapters } from '@/adapters/adapters';
import { getRecordFilePath, type RecordDirectoryName } from '@/domain/backup/archive-paths';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

/** About 400 typical entries, which are written or validated in about one frame. */
const TARGET_FILE_LENGTH = 200_000;

interface RecordFileOptions<Row> {
	readonly outputDirectoryUri: string;
	readonly directoryName: RecordDirectoryName;
	readonly convertRow: (row: Row) => unknown;
	readonly onRowsWritten: (rowCount: number) => void;
}

/** Writes `rows` as JSON arrays with one record per line, and returns the number of files. */
export async function writeRecordFiles<Row>(
	{ fileSystem }: Adapters,
	rows: readonly Row[],
	{ outputDirectoryUri, directoryName, convertRow, onRowsWritten }: RecordFileOptions<Row>,
): Promise<number> {
	let fileCount = 0;
	let lines: string[] = [];
	let fileLength = 0;

	async function flushLines(): Promise<void> {
		const fileUri = `${outputDirectoryUri}/${getRecordFilePath(directoryName, fileCount)}`;
		await fileSystem.writeFile(fileUri, `[\n${lines.join(',\n')}\n]\n`);
		onRowsWritten(lines.length);
		fileCount += 1;
		lines = [];
		fileLength = 0;
	}

	for (const row of rows) {
		const line = JSON.stringify(convertRow(row));
		lines.push(line);
		fileLength += line.length;
		if (fileLength < TARGET_FILE_LENGTH) continue;
		await flushLines();
		await yieldToEventLoop();
	}
	if (lines.length > 0) await flushLines();
	return fileCount;
}
