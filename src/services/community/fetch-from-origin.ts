import { utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { SECOND_MS } from '@/domain/time';
import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';

import type { DownloadTracker } from './download-tracker';

/** A request fails after this long without progress. */
export const IDLE_TIMEOUT_MS = 10 * SECOND_MS;

const MAX_RESPONSE_BYTE_LENGTH = MAX_PHOTO_BYTE_LENGTH;

interface FetchOptions extends RequestInit {
	/** Replaces `IDLE_TIMEOUT_MS` until the response starts, since fetch reports no upload progress. */
	readonly responseTimeoutMs?: number;
	readonly downloads?: DownloadTracker;
}

async function readBody(
	{ body }: Response,
	onProgress: (receivedByteLength: number) => void,
): Promise<Uint8Array> {
	const reader = body?.getReader();
	const chunks: Uint8Array[] = [];
	let byteLength = 0;
	for (;;) {
		onProgress(byteLength);
		const chunk = (await reader?.read())?.value;
		if (!chunk) return concatBytes(...chunks);
		chunks.push(chunk);
		byteLength += chunk.length;
		if (byteLength > MAX_RESPONSE_BYTE_LENGTH) {
			throw new RangeError(
				`a response must be at most ${MAX_RESPONSE_BYTE_LENGTH} bytes, received ${byteLength}`,
			);
		}
	}
}

/** Node's fetch can leave a read pending after an abort, once its Request is garbage-collected. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
	return new Promise((_resolve, reject) => {
		signal.addEventListener('abort', () => reject(new Error('the download was aborted')));
	});
}

function createBufferedResponse({ status, headers }: Response, bytes: Uint8Array): Response {
	if (bytes.length === 0) return new Response(null, { status, headers });
	// React Native's Response would decode the bytes as Latin-1.
	const isJson = headers.get('content-type')?.startsWith('application/json');
	return new Response(isJson ? utf8toString(bytes) : new Uint8Array(bytes), { status, headers });
}

/**
 * Fetches a whole response, and aborts after `IDLE_TIMEOUT_MS` without a received byte. It reads the
 * stream of Expo's fetch itself: axios reports no progress on a phone, whose Response has no `body`.
 */
export async function fetchFromOrigin(
	input: URL | Request | string,
	{ responseTimeoutMs = IDLE_TIMEOUT_MS, downloads, ...init }: FetchOptions = {},
): Promise<Response> {
	const abortController = new AbortController();
	const abortRequest = (): void => abortController.abort();
	const callerSignal = input instanceof Request ? input.signal : init.signal;
	callerSignal?.addEventListener('abort', abortRequest);
	if (callerSignal?.aborted) abortRequest();
	let idleTimer = setTimeout(abortRequest, responseTimeoutMs);
	const download = downloads?.startDownload();

	try {
		const response = await fetch(input, {
			...init,
			// XMLHttpRequest cannot refuse a redirect, and axios drops `withCredentials` on a phone.
			redirect: 'error',
			credentials: 'omit',
			signal: abortController.signal,
		});
		const totalByteLength = Number(response.headers.get('content-length'));
		const body = readBody(response, (receivedByteLength) => {
			clearTimeout(idleTimer);
			idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
			download?.reportProgress({ receivedByteLength, totalByteLength });
		});
		const bytes = await Promise.race([body, rejectOnAbort(abortController.signal)]);
		return createBufferedResponse(response, bytes);
	} catch (error) {
		abortRequest();
		throw error;
	} finally {
		clearTimeout(idleTimer);
		callerSignal?.removeEventListener('abort', abortRequest);
		download?.end();
	}
}
