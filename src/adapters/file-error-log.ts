import { type ErrorRecord, formatErrorStack, redactError } from '@/domain/error-record';

import type { Adapters } from './adapters';
import type { ErrorLog } from './error-log';

export const MAX_ERROR_RECORD_COUNT = 50;

/** Puts `record` first. It absorbs an equal one, so that a retry loop cannot evict other errors. */
function prependRecord(records: readonly ErrorRecord[], record: ErrorRecord): ErrorRecord[] {
	const stack = formatErrorStack(record.errors);
	const equalRecord = records.find(({ errors }) => formatErrorStack(errors) === stack);
	const occurrenceCount = record.occurrenceCount + (equalRecord?.occurrenceCount ?? 0);
	const otherRecords = records.filter((otherRecord) => otherRecord !== equalRecord);
	return [{ ...record, occurrenceCount }, ...otherRecords].slice(0, MAX_ERROR_RECORD_COUNT);
}

/** Keeps the log in memory and in one file, so that it works when the journal or the disk fails. */
export function createFileErrorLog({
	clock,
	fileSystem,
	system,
}: Pick<Adapters, 'clock' | 'fileSystem' | 'system'>): ErrorLog {
	const fileUri = `${fileSystem.documentDirectoryUri}/error-log.json`;
	let records: readonly ErrorRecord[] | undefined;
	const initialLoad = loadRecords();

	async function loadRecords(): Promise<void> {
		try {
			records = JSON.parse(await fileSystem.readText(fileUri)) as ErrorRecord[];
		} catch {
			// The file is absent until the first error.
			records = [];
		}
	}

	function storeRecord(record: ErrorRecord): void {
		records = prependRecord(records ?? [], record);
		void Promise.allSettled([fileSystem.writeFile(fileUri, JSON.stringify(records))]);
	}

	return {
		logError(error) {
			const record = {
				loggedAt: clock.getTime(),
				occurrenceCount: 1,
				appVersion: system.appVersion,
				errors: redactError(error),
			};
			// After a fatal error, only a write that starts in the same tick happens.
			if (records) storeRecord(record);
			else void initialLoad.then(() => storeRecord(record));
		},
		async readRecords() {
			await initialLoad;
			return records ?? [];
		},
		async clearRecords() {
			await initialLoad;
			records = [];
			await fileSystem.deletePath(fileUri);
		},
	};
}
