import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import { refusalSchema } from '@tare/protocol/community/refusal';

import type { DownloadTracker } from './download-tracker';
import { fetchFromOrigin } from './fetch-from-origin';
import { ServiceRefusalError } from './service-error';

const MIN_ERROR_STATUS = 400;

function convertErrorResponse(error: unknown): never {
	const response = isAxiosError(error) ? error.response : undefined;
	if (!response || response.status < MIN_ERROR_STATUS) throw error;

	const { data: refusal } = refusalSchema.safeParse(response.data);
	throw new ServiceRefusalError({
		// An error status from a proxy has no refusal in its body.
		...(refusal ?? { code: 'unknown', reason: '' }),
		status: response.status,
	});
}

/** Returns a client that contacts only `origin`, and nothing once `signal` is aborted. */
export function createHttpClient(
	origin: string,
	signal: AbortSignal,
	downloads?: DownloadTracker,
): AxiosInstance {
	const client = createAxios({
		baseURL: origin,
		allowAbsoluteUrls: false,
		adapter: 'fetch',
		env: { fetch: fetchFromOrigin },
		fetchOptions: { downloads },
		signal,
	});
	client.interceptors.response.use(undefined, convertErrorResponse);
	return client;
}
