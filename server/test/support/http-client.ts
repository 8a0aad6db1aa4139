export interface RequestOptions {
	readonly token?: string;
	/** Bytes are sent as JPEG, and anything else as JSON. */
	readonly body?: unknown;
	readonly headers?: Record<string, string>;
}

export interface HttpResponse {
	readonly status: number;
	readonly headers: Headers;
	readonly body: unknown;
}

export async function sendRequest(
	method: string,
	url: string,
	options: RequestOptions = {},
): Promise<HttpResponse> {
	const { token, body } = options;
	const isJpeg = body instanceof Uint8Array;
	const headers = new Headers(options.headers);
	if (token) headers.set('authorization', `Bearer ${token}`);
	if (body !== undefined && !headers.has('content-type')) {
		headers.set('content-type', isJpeg ? 'image/jpeg' : 'application/json');
	}

	const response = await fetch(url, {
		method,
		headers,
		body: isJpeg ? new Uint8Array(body) : JSON.stringify(body),
	});
	const bytes = Buffer.from(await response.arrayBuffer());
	const isJson = response.headers.get('content-type')?.startsWith('application/json');
	return {
		status: response.status,
		headers: response.headers,
		body: isJson ? JSON.parse(bytes.toString()) : bytes,
	};
}
