import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import { SECOND_MS } from '@/domain/time';
import { refusalSchema } from '@tare/protocol/community/refusal';

import { ServiceRefusalError } from './service-error';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const MIN_ERROR_STATUS = 400;
/** For an error status that comes from a proxy, without the service's refusal. */
const DEFAULT_REFUSAL_REASON = 'The community’s service turned this down.';

function convertErrorResponse(error: unknown): never {
	const response = isAxiosError(error) ? error.response : undefined;
	if (!response || response.status < MIN_ERROR_STATUS) throw error;

	const { data: refusal } = refusalSchema.safeParse(response.data);
	throw new ServiceRefusalError({
		...(refusal ?? { code: 'unknown', reason: DEFAULT_REFUSAL_REASON }),
		status: response.status,
	});
}

/**
 * Follows no redirect and keeps no cookie. React Native's XMLHttpRequest cannot refuse a redirect,
 * and axios drops `withCredentials` for its `Request` class.
 */
function fetchFromOrigin(input: URL | Request | string, init?: RequestInit): Promise<Response> {
	return fetch(input, { ...init, redirect: 'error', credentials: 'omit' });
}

/** Returns a client that contacts only `origin`, and nothing once `signal` is aborted. */
export function createHttpClient(origin: string, signal?: AbortSignal): AxiosInstance {
	const client = createAxios({
		baseURL: origin,
		allowAbsoluteUrls: false,
		adapter: 'fetch',
		env: { fetch: fetchFromOrigin },
		timeout: REQUEST_TIMEOUT_MS,
		signal,
	});
	client.interceptors.response.use(undefined, convertErrorResponse);
	return client;
}
