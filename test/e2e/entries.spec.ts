import type { Page } from '@playwright/test';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { getTextbox, pressButton, scrollToTop } from '@test/browser/page-controls';
import { renderScreenshot, RUN_SUMMARY } from '@test/browser/render-screenshot';

const BREW_NOTE = '18 g in, 40 g out in 27 s';

async function expectFieldValues(page: Page, valueByName: Record<string, string>): Promise<void> {
	for (const [name, value] of Object.entries(valueByName)) {
		await expect(getTextbox(page, name)).toHaveValue(value);
	}
}

async function createCoffeeTopic(page: Page): Promise<void> {
	await pressButton(page, 'New topic');
	await page.getByRole('button', { name: 'Start from scratch' }).click();
	await getTextbox(page, 'Topic name').fill('Coffee');
	const fields = Object.entries({ Dose: 'g', Yield: 'g', Time: 's' });
	for (const [index, [name, unit]] of fields.entries()) {
		if (index > 0) await pressButton(page, 'Add field');
		await getTextbox(page, 'Field name').fill(name);
		await getTextbox(page, 'Unit').fill(unit);
	}
	await pressButton(page, 'Create topic');
}

test('a new user turns a note into an entry that survives a restart', async ({ openPhone }) => {
	const phone = await openPhone({ isOnboarded: false, standIns: { connectionType: 'none' } });
	const { page } = phone;
	await getTextbox(page, 'Display name').fill('Home barista');
	await pressButton(page, 'Start my journal');
	await createCoffeeTopic(page);

	await expect(getTextbox(page, 'Note')).toBeFocused();
	await page.keyboard.type(BREW_NOTE);
	await expectFieldValues(page, { Dose: '18', Yield: '40', Time: '27' });
	await expectAccessible(page);
	await pressButton(page, 'Save entry');
	await expect(page.getByRole('heading', { name: 'This morning' })).toBeVisible();
	await expectAccessible(page);
	await phone.restartApp();

	await expect(
		page.getByRole('button', { name: '18 g Dose 40 g Yield 27 s Time' }),
	).toBeVisible();
});

test('reads a run from a screenshot with real text recognition', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await pressButton(page, 'Log Running');

	await phone.pickFile(await renderScreenshot(page, RUN_SUMMARY), () =>
		pressButton(page, 'Read from screenshot'),
	);

	await expect(page.getByText('Found 3 values')).toBeVisible({ timeout: 120_000 });
	await expectFieldValues(page, { Distance: '8.24', Time: '43m 10s', 'Heart rate': '152' });
	await expectAccessible(page);
});

test('types with the digit row without losing the caret', async ({ openPhone }) => {
	const { page } = await openPhone({ isOnboarded: false, path: '/example' });
	await getTextbox(page, 'Note').fill(' in');
	await page.keyboard.press('Home');

	await pressButton(page, '1');
	await pressButton(page, '9');
	await page.keyboard.type(' g');

	await expectFieldValues(page, { Note: '19 g in', Dose: '19' });
});

test('makes each digit a tenth of the screen wide, like a system key', async ({ openPhone }) => {
	const { page } = await openPhone({ isOnboarded: false, path: '/example' });

	await expect(page.getByRole('button', { name: '1', exact: true })).toHaveCSS('width', '39px');
});

test('keeps typing in the note after the time chip is pressed', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year' });
	await pressButton(page, 'Log Espresso');
	await getTextbox(page, 'Note').pressSequentially('yesterday 7pm');

	await pressButton(page, 'Time from your note: Yesterday, 19:00');
	await page.keyboard.type(' 18 g in');

	await expectFieldValues(page, { Note: 'yesterday 7pm 18 g in', Dose: '18' });
});

test('keeps typing while the note picks its topic and splits', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year' });
	await pressButton(page, 'New entry');
	await expect(getTextbox(page, 'Note')).toBeFocused();

	await page.keyboard.type('squat 5x5 85\nbench 60x8, 62.5x6');
	await expect(
		page.getByRole('button', { name: 'Topic: Lifting, from your note' }),
	).toBeVisible();
	await expectAccessible(page);
	await pressButton(page, 'Save 3 entries');

	await expect(page.getByText('Saved 3 entries in Lifting').first()).toBeVisible();
});

test('continues at the end of the note after a change of topic', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year' });
	await pressButton(page, 'Log Espresso');
	await getTextbox(page, 'Note').pressSequentially('8 km');

	await pressButton(page, 'Topic: Espresso');
	await page.getByRole('radio', { name: 'Running' }).click();
	await expectFieldValues(page, { Distance: '8' });
	await page.keyboard.type(' in 40:00');

	await expectFieldValues(page, { Note: '8 km in 40:00' });
});

for (const { behavior, fieldName, typedText, expectedText } of [
	{ behavior: 'replaces a number', fieldName: 'Grind', typedText: '12', expectedText: '12' },
	{
		behavior: 'continues a text',
		fieldName: 'Bean',
		typedText: ' 2',
		expectedText: 'Ethiopia Guji 2',
	},
]) {
	test(`${behavior} after a press on its row`, async ({ openPhone }) => {
		const { page } = await openPhone({ sampleData: 'year' });
		await pressButton(page, 'Log Espresso');

		await page
			.getByText(fieldName, { exact: true })
			.filter({ visible: true })
			.last()
			.locator('..')
			.click();
		await page.keyboard.type(typedText);

		await expectFieldValues(page, { [fieldName]: expectedText });
	});
}

test('scrolls the Feed to its topic pills when its tab is pressed again', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year' });
	const pill = page.getByRole('button', { name: 'Log Espresso' });
	await scrollToTop(page.getByRole('heading', { name: 'Today' }));
	await expect(pill).not.toBeInViewport();

	await page.getByRole('tab', { name: 'Feed' }).click();

	await expect(pill).toBeInViewport();
});

test('saves a draft with its photo after the app is killed', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await pressButton(page, 'Log Espresso');
	await getTextbox(page, 'Note').fill(BREW_NOTE);
	await pressButton(page, 'Photo');
	await pressButton(page, 'Take a photo');
	await pressButton(page, 'Take photo');
	await page.waitForFunction(() => {
		const status = window.tarePhone.app.statusStore.getState();
		if (status.phase !== 'running') return false;
		const { drafts } = status.services.journal.store.getState();
		return [...drafts.values()].some(({ photoFileName }) => photoFileName);
	});

	await phone.restartApp();
	await pressButton(page, 'New entry');
	await expect(page.getByText('Draft restored')).toBeVisible();
	await pressButton(page, 'Save entry');
	await pressButton(page, 'View data');

	await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
	await expect(
		page.getByText(BREW_NOTE, { exact: true }).filter({ visible: true }),
	).toBeVisible();
	await expectAccessible(page);
});
