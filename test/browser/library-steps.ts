import { expect, type Page } from '@playwright/test';

export async function selectRadio(page: Page, name: string): Promise<void> {
	const radio = page.getByRole('radio', { name, exact: true });
	await radio.click();
	await expect(radio).toBeChecked();
}

/** Closes the open filter or sort sheet. */
export async function showResults(page: Page): Promise<void> {
	await page.getByRole('button', { name: /^Show [\d,]+ entr/ }).click();
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function filterByTopic(page: Page, topicName: string | RegExp): Promise<void> {
	await page.getByRole('button', { name: 'All topics' }).click();
	await page.getByRole('checkbox', { name: topicName }).click();
	await showResults(page);
}

/** Resolves to the list's new scroll offset. */
export function scrollResults(page: Page, distance: number): Promise<number> {
	return page.getByTestId('library-results').evaluate((list, addedOffset) => {
		list.scrollTop += addedOffset;
		return list.scrollTop;
	}, distance);
}
