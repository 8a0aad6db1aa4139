/** Renders assets/images/ from the SVG files in assets/source/. Run it with `npm run icons`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';

interface ImageDefinition {
	readonly name: string;
	/** SVG file names, from back to front. */
	readonly layers: readonly ('banner' | 'scale')[];
	/** Overrides the CSS variables of the SVG files. */
	readonly colors?: string;
	readonly zoom?: number;
	readonly sideLength?: number;
}

const DEFAULT_SIDE_LENGTH = 1024;
/** A launcher shows 72 of an adaptive icon's 108 dp, and may mask that to a circle. */
const ADAPTIVE_ZOOM = 0.6;

const DARK_COLORS = '--body: #e9a877; --dial: #1c0f08; --needle: #fff7ee';
const MONOCHROME_COLORS = '--body: #fff; --dial: none; --needle: #fff';

const IMAGES: readonly ImageDefinition[] = [
	{ name: 'icon', layers: ['banner', 'scale'] },
	{
		name: 'icon-dark',
		layers: ['banner', 'scale'],
		colors: `${DARK_COLORS}; --back: none; --middle: #5c2c13; --front: #381a0b`,
	},
	{
		name: 'icon-tinted',
		layers: ['banner', 'scale'],
		colors: `${MONOCHROME_COLORS}; --dial: #000; --back: #000; --middle: #444; --front: #262626`,
	},
	{ name: 'adaptive-background', layers: ['banner'], zoom: 2 / 3 },
	{ name: 'adaptive-foreground', layers: ['scale'], zoom: ADAPTIVE_ZOOM },
	{
		name: 'adaptive-monochrome',
		layers: ['scale'],
		colors: MONOCHROME_COLORS,
		zoom: ADAPTIVE_ZOOM,
	},
	{
		name: 'notification-icon',
		layers: ['scale'],
		colors: `${MONOCHROME_COLORS}; --ticks: none`,
		zoom: 1.4,
		sideLength: 96,
	},
	{ name: 'splash', layers: ['scale'] },
	{ name: 'splash-dark', layers: ['scale'], colors: DARK_COLORS },
];

function buildHtml({ layers, colors = '', zoom = 1 }: ImageDefinition): string {
	const svgElements = layers.map((layer) =>
		readFileSync(path.join(__dirname, 'source', `${layer}.svg`), 'utf8'),
	);
	const style = `svg { position: fixed; inset: 0; overflow: visible; scale: ${zoom}; ${colors} }`;
	return `<style>${style}</style>${svgElements.join('')}`;
}

async function renderImages(): Promise<void> {
	const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
	const page = await browser.newPage();
	for (const image of IMAGES) {
		const sideLength = image.sideLength ?? DEFAULT_SIDE_LENGTH;
		await page.setViewportSize({ width: sideLength, height: sideLength });
		await page.setContent(buildHtml(image));
		const outputPath = path.join(__dirname, 'images', `${image.name}.png`);
		await page.screenshot({ path: outputPath, omitBackground: true });
	}
	await browser.close();
}

void renderImages();
