import path from 'node:path';

import type { Page, ViewportSize } from '@playwright/test';

import { createPhone } from './phone';
import { waitUntilStable } from './wait-until-stable';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface Variant {
	readonly colorScheme: 'light' | 'dark';
	readonly viewport: ViewportSize;
	readonly fontScale: number;
}

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = {
	'light-390': { colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: 1 },
	'dark-390': { colorScheme: 'dark', viewport: REGULAR_VIEWPORT, fontScale: 1 },
	'dark-320': { colorScheme: 'dark', viewport: SMALL_VIEWPORT, fontScale: 1 },
	'light-320': { colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: 1 },
	'large-text-390': { colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: 2 },
} satisfies Record<string, Variant>;

async function applyVariant(page: Page, variant: Variant): Promise<void> {
	await page.emulateMedia({ colorScheme: variant.colorScheme });
	await page.setViewportSize(variant.viewport);
	await createPhone(page).setStandIns({ fontScale: variant.fontScale });
	await waitUntilStable(page);
}

/** Writes screenshots/<name>-<variant>.png for each variant, then returns to `light-390`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
	// A phone has no hover state.
	await page.mouse.move(0, 0);
	for (const [variantName, variant] of Object.entries(VARIANTS)) {
		await applyVariant(page, variant);
		await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${variantName}.png`) });
	}
	await applyVariant(page, VARIANTS['light-390']);
}
