import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

import { waitUntilStable } from './wait-until-stable';

/** Defined in the page by `axeCore.source`. */
declare const axe: typeof axeCore;

/** Exempts two things that are faults in a web page but not on a phone. */
const AXE_CONFIG: axeCore.Spec = {
	// A phone's screen reader scrolls a view without keyboard focus.
	rules: [{ id: 'scrollable-region-focusable', enabled: false }],
	// HeroUI's Switch has an accessibility value, which react-native-web writes as aria-valuetext.
	checks: [{ id: 'aria-allowed-attr', options: { switch: ['aria-valuetext'] } }],
};

/** Fails on the serious and critical violations that axe-core finds on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
	await waitUntilStable(page);
	await page.evaluate(axeCore.source);
	const violations = await page.evaluate(async (config) => {
		axe.configure(config);
		return (await axe.run({ resultTypes: ['violations'] })).violations;
	}, AXE_CONFIG);

	const descriptions = violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) =>
			nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
		);
	expect(descriptions, 'accessibility violations').toEqual([]);
}
