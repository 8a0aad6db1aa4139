import { computeRetryDelayMs } from './retry-delay';

afterEach(() => jest.restoreAllMocks());

test.each([
	[1, undefined, 1000],
	[4, undefined, 8000],
	[30, undefined, 60_000],
	[1, 90, 90_000],
])(
	'after failure %i with Retry-After %s, waits %i ms before jitter',
	(failureCount, retryAfterSeconds, expectedMs) => {
		jest.spyOn(Math, 'random').mockReturnValue(0);

		expect(computeRetryDelayMs(failureCount, retryAfterSeconds)).toBe(expectedMs);
	},
);
