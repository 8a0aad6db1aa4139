import type { Locator, Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
	return page.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(page: Page, name: string): Locator {
	return page.getByRole('textbox', { name, exact: true });
}

export function scrollToTop(locator: Locator): Promise<void> {
	return locator.evaluate((element) => element.scrollIntoView());
}
