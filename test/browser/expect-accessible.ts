import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

import { waitUntilStable } from './wait-until-stable';

/** Defined in the page by `axeCore.source`. */
declare const axe: typeof axeCore;

/** Fails on the serious and critical violations that axe-core finds on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
	await waitUntilStable(page);
	await page.evaluate(axeCore.source);
	const violations = await page.evaluate(
		async () => (await axe.run({ resultTypes: ['violations'] })).violations,
	);

	const descriptions = violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) =>
			nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
		);
	expect(descriptions, 'accessibility violations').toEqual([]);
}
