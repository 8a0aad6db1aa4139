/**
 * Counts `request` towards its rate limit `requestCount` times. It freezes `Date.now`, which the
 * rate limit plugin reads, so that the window cannot end. Restore the mocks after the test.
 */
export async function consumeRateLimit(app, request, requestCount) {
	jest.spyOn(Date, 'now').mockReturnValue(Date.now());
	for (let index = 0; index < requestCount; index += 1) await app.inject(request);
}
