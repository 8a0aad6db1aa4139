import type { Page } from '@playwright/test';

import { pressButton } from './page-controls';

/** Opens Keep together from a topic's screen. */
export async function openPartners(page: Page): Promise<void> {
	await pressButton(page, 'Topic actions');
	await pressButton(page, 'Keep together with…');
}

export function openPersonRow(page: Page, name: string): Promise<void> {
	return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
