/** Resolves in a later macrotask, so that touches and renders run in between. */
export function yieldToEventLoop(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}
