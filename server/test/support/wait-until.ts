import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 60_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
	const deadline = Date.now() + TIMEOUT_MS;
	while (!(await condition())) {
		if (Date.now() > deadline) {
			throw new Error(`condition was false for ${TIMEOUT_MS} ms: ${condition.toString()}`);
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
}
