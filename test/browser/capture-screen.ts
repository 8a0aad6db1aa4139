import path from 'node:path';

import type { Page } from '@playwright/test';

import { waitUntilStable } from './wait-until-stable';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const DEFAULT_VARIANT = { colorScheme: 'light', width: 390, height: 844 } as const;
const VARIANTS = [
	DEFAULT_VARIANT,
	{ colorScheme: 'dark', width: 390, height: 844 },
	{ colorScheme: 'dark', width: 320, height: 568 },
	{ colorScheme: 'light', width: 320, height: 568 },
] as const;

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
	const { colorScheme, width, height } = variant;
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize({ width, height });
	await waitUntilStable(page);
}

/** Writes screenshots/<name>-{light,dark}-{390,320}.png, then returns to light at 390 points. */
export async function captureScreen(page: Page, name: string): Promise<void> {
	// A phone has no hover state.
	await page.mouse.move(0, 0);
	for (const variant of VARIANTS) {
		await applyVariant(page, variant);
		const fileName = `${name}-${variant.colorScheme}-${variant.width}.png`;
		await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
	}
	await applyVariant(page, DEFAULT_VARIANT);
}
