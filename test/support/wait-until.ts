const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 5;

/** Polls `getValue` on real timers, and resolves to its first truthy result. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>): Promise<Value> {
	const deadline = Date.now() + TIMEOUT_MS;
	while (Date.now() < deadline) {
		const value = await getValue();
		if (value) return value;
		await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
	}
	throw new Error(`${getValue.toString()} was not truthy within ${TIMEOUT_MS} ms`);
}
