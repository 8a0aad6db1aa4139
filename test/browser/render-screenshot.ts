import type { Page } from '@playwright/test';

interface ImageFile {
	readonly name: string;
	readonly mimeType: string;
	readonly buffer: Buffer;
}

export const RUN_SUMMARY = { Distance: '8.24 km', 'Moving time': '43:10', 'Heart rate': '152 bpm' };

/** Returns a PNG of another app's screen, with a status bar and each value below its label. */
export async function renderScreenshot(
	phonePage: Page,
	valueByLabel: Readonly<Record<string, string>>,
): Promise<ImageFile> {
	const rows = Object.entries(valueByLabel).map(
		([label, value]) =>
			`<p style="margin: 72px 0 8px">${label}</p><div style="font-size: 64px">${value}</div>`,
	);
	const page = await phonePage.context().newPage();
	await page.setViewportSize({ width: 780, height: 1000 });
	await page.setContent(
		`<body style="margin: 16px 48px; font: 32px sans-serif">9:41${rows.join('')}</body>`,
	);
	const buffer = await page.screenshot();
	await page.close();
	return { name: 'screenshot.png', mimeType: 'image/png', buffer };
}
