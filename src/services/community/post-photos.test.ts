import { JPEG_BYTES } from '@test/fakes/fake-images';

import { createHttpClient } from './http-client';
import { fetchPhoto } from './post-photos';

const TRUNCATED_BYTES = JPEG_BYTES.slice(0, -2);
const LENGTH_HEADERS = { 'content-length': String(JPEG_BYTES.length) };

afterEach(() => jest.restoreAllMocks());

test.each([
	['accepts a photo of the stated length', JPEG_BYTES, LENGTH_HEADERS, JPEG_BYTES],
	['rejects a photo below the stated length', TRUNCATED_BYTES, LENGTH_HEADERS, undefined],
	['accepts a photo of unstated length that has its end marker', JPEG_BYTES, {}, JPEG_BYTES],
	[
		'rejects a photo of unstated length that lacks its end marker',
		TRUNCATED_BYTES,
		{},
		undefined,
	],
])('%s', async (_title, body, headers, expectedBytes) => {
	jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { headers }));
	const http = createHttpClient('https://community.test', new AbortController().signal);

	expect(await fetchPhoto({ http }, '0'.repeat(64))).toEqual(expectedBytes);
});
