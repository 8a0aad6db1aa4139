import type { FastifyBaseLogger } from 'fastify';
import { ZodError } from 'zod';

import type { Refusal } from '@tare/protocol/community/refusal';

import { RefusalError } from './errors';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

interface ErrorSummary {
	readonly name: string;
	readonly code?: string;
	readonly stackFrames?: string;
}

/** Describes the root cause without its message, in which database errors quote parameters. */
export function summarizeError(error: unknown): ErrorSummary {
	if (!(error instanceof Error)) return { name: typeof error };
	if (error.cause) return summarizeError(error.cause);

	const messageLineCount = error.message.split('\n').length;
	return {
		name: error.name,
		code: 'code' in error ? String(error.code) : undefined,
		stackFrames: error.stack?.split('\n').slice(messageLineCount).join('\n'),
	};
}

/** Logs an unexpected error, such as a database outage, and reports it as a retryable 503. */
export function convertToRefusal(error: unknown, logger: FastifyBaseLogger): Refusal {
	if (error instanceof RefusalError) return error.refusal;
	if (error instanceof ZodError) return new RefusalError('invalid-input').refusal;

	logger.error({ error: summarizeError(error) }, 'Request failed');
	const retryAfterSeconds = OUTAGE_RETRY_AFTER_SECONDS;
	return new RefusalError('unavailable', { retryAfterSeconds }).refusal;
}
