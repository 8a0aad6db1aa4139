import type { ErrorRecord } from '@/domain/error-record';

/** The latest failures, redacted. The log stays on the phone, apart from the journal. */
export interface ErrorLog {
	/** Never throws, so it can end a promise chain: `operation.catch(errorLog.logError)`. */
	readonly logError: (error: unknown) => void;
	/** Resolves to the records, newest first. */
	readRecords(): Promise<readonly ErrorRecord[]>;
	clearRecords(): Promise<void>;
}
