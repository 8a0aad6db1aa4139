import type { Page } from '@playwright/test';

const STABILITY_LIMITS = { stableFrameCount: 12, timeoutMs: 4000 };

/**
 * Waits for fonts and images, and until the DOM has been unchanged for `stableFrameCount` frames:
 * Reanimated animates by writing styles. A spinner never stops, so `timeoutMs` is not an error.
 */
export async function waitUntilStable(page: Page): Promise<void> {
	await page.evaluate(async ({ stableFrameCount, timeoutMs }) => {
		const deadline = performance.now() + timeoutMs;
		let frameCount = 0;
		const observer = new MutationObserver(() => (frameCount = 0));
		observer.observe(document, {
			subtree: true,
			childList: true,
			attributes: true,
			characterData: true,
		});

		while (frameCount < stableFrameCount && performance.now() < deadline) {
			await new Promise(requestAnimationFrame);
			const isAnimating = document
				.getAnimations()
				.some(({ playState }) => playState === 'running');
			frameCount = isAnimating ? 0 : frameCount + 1;
		}
		observer.disconnect();

		await document.fonts.ready;
		await Promise.allSettled([...document.images].map((image) => image.decode()));
	}, STABILITY_LIMITS);
}
