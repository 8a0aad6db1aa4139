const MAX_CAUSE_COUNT = 4;
const MAX_FRAME_COUNT = 12;

/** An error's name or code is kept only in this form, which excludes sentences and addresses. */
const IDENTIFIER_PATTERN = /^[A-Za-z][\w-]{0,39}$/;

/** Captures a stack frame's function name and position, without the script's path or host. */
const FRAME_PATTERN =
	/^\s+at (?:(?:async |new )?([\w$.<>?]+) )?.*\.(?:[jt]sx?|(?:js)?bundle)\b.*:(\d+:\d+)\)?$/;

/** An error without its message, which can quote a note, a value, a name, a key or an address. */
export interface RedactedError {
	readonly name: string;
	readonly code?: string;
	readonly frames: readonly string[];
}

export interface ErrorRecord {
	/** The time of the latest occurrence. */
	readonly loggedAt: number;
	readonly occurrenceCount: number;
	readonly appVersion: string;
	/** The error, followed by its causes. */
	readonly errors: readonly RedactedError[];
}

function readIdentifier(value: unknown): string | undefined {
	return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : undefined;
}

function readFrames({ stack = '', message }: Error): string[] {
	return stack
		.replace(`: ${message}`, '')
		.split('\n')
		.flatMap((line) => {
			const [, functionName = 'anonymous', position] = FRAME_PATTERN.exec(line) ?? [];
			return position ? `${functionName} (${position})` : [];
		})
		.slice(0, MAX_FRAME_COUNT);
}

/** Returns the type, code and stack of `error` and of each of its causes. */
export function redactError(error: unknown, maxCauseCount = MAX_CAUSE_COUNT): RedactedError[] {
	if (!(error instanceof Error)) return [{ name: typeof error, frames: [] }];

	const redactedError = {
		name: readIdentifier(error.name) ?? 'Error',
		code: 'code' in error ? readIdentifier(error.code) : undefined,
		frames: readFrames(error),
	};
	return error.cause === undefined || maxCauseCount === 0
		? [redactedError]
		: [redactedError, ...redactError(error.cause, maxCauseCount - 1)];
}

function formatErrorType({ name, code }: RedactedError): string {
	return code ? `${name} (${code})` : name;
}

export function formatErrorStack(errors: readonly RedactedError[]): string {
	return errors
		.map((error) => [formatErrorType(error), ...error.frames].join('\n  at '))
		.join('\nCaused by ');
}

/** Returns the text that the user copies into a bug report. It is English in every locale. */
export function formatErrorRecords(records: readonly ErrorRecord[]): string {
	return records
		.map(({ loggedAt, appVersion, occurrenceCount, errors }) => {
			const time = new Date(loggedAt).toISOString();
			return `${time} Tare ${appVersion} ×${occurrenceCount}\n${formatErrorStack(errors)}`;
		})
		.join('\n\n');
}
