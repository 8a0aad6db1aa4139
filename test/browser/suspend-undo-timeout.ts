import type { Page } from '@playwright/test';

const UNDO_TIMEOUT_MS = 5000;

/** Keeps later one-tap entries undoable, so that Undo outlasts a capture. */
export function suspendUndoTimeout(page: Page): Promise<void> {
	return page.evaluate((undoTimeoutMs) => {
		const startTimeout = window.setTimeout;
		window.setTimeout = (callback, delayMs, ...rest) =>
			delayMs === undoTimeoutMs ? 0 : startTimeout(callback, delayMs, ...rest);
	}, UNDO_TIMEOUT_MS);
}
