import path from 'node:path';

import type { Page, ViewportSize } from '@playwright/test';

import { createPhone } from './phone';
import { waitUntilStable } from './wait-until-stable';
import type { PreviewLocale } from '../../dev/stand-ins/locales';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface Variant {
	readonly colorScheme?: 'light' | 'dark';
	readonly viewport?: ViewportSize;
	readonly fontScale?: number;
	readonly locale?: PreviewLocale;
}

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS: Record<string, Variant> = {
	'light-390': {},
	'dark-390': { colorScheme: 'dark' },
	'light-320': { viewport: SMALL_VIEWPORT },
	'large-text-390': { fontScale: 2 },
	'german-320': { locale: 'de-DE', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
	'spanish-320': { locale: 'es-ES', viewport: SMALL_VIEWPORT },
	'french-320': { locale: 'fr-FR', viewport: SMALL_VIEWPORT },
};

const SELECTED_VARIANT_NAMES = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function applyVariant(page: Page, variant: Variant): Promise<void> {
	const { colorScheme = 'light', viewport = REGULAR_VIEWPORT, fontScale = 1, locale } = variant;
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize(viewport);
	await createPhone(page).setStandIns({ fontScale, locale });
	await waitUntilStable(page);
}

/** Writes screenshots/<name>-<variant>.png for each selected variant, then returns to `light-390`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
	const locale = await page.evaluate(() => window.tarePhone.answerStore.getState().locale);
	// A phone has no hover state.
	await page.mouse.move(0, 0);
	for (const variantName of SELECTED_VARIANT_NAMES) {
		await applyVariant(page, { locale, ...VARIANTS[variantName] });
		await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${variantName}.png`) });
	}
	await applyVariant(page, { locale });
}
