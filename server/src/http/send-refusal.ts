import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { convertToRefusal } from '../error-reporting';
import { RefusalError } from '../errors';

/** Replaces the errors that Fastify raises while it reads a request. */
function translateFastifyError(error: FastifyError, request: FastifyRequest): Error {
	const { statusCode = 500 } = error;
	if (statusCode >= 500) return error;
	if (statusCode !== 413) return new RefusalError('invalid-input');
	const isUpload = request.routeOptions.url === '/media';
	return new RefusalError(isUpload ? 'media-too-large' : 'record-too-large');
}

export function sendRefusal(
	error: FastifyError,
	request: FastifyRequest,
	reply: FastifyReply,
): void {
	const refusal = convertToRefusal(translateFastifyError(error, request), request.log);
	if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
	// Fastify would close the connection mid-upload, which a client sees as a retryable failure.
	reply.removeHeader('connection');
	reply.code(refusal.status).send(refusal);
}
