import type { Locator } from '@playwright/test';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { scrollToTop } from '@test/browser/page-controls';
import { chooseOption, openTopicTab } from '@test/browser/topic-steps';

const ESPRESSO_OPTIONS = { sampleData: 'year', path: `/topic/${getSampleId('Espresso')}` } as const;
const TOUCH_MOVE_COUNT = 10;

/** Drags a finger from the centre of `locator`. Playwright's own touchscreen can only tap. */
async function dragFinger(locator: Locator, offsetX: number, offsetY: number): Promise<void> {
	const page = locator.page();
	const session = await page.context().newCDPSession(page);
	const { x, y, width, height } = await locator.evaluate((element) =>
		element.getBoundingClientRect(),
	);
	for (let index = 0; index <= TOUCH_MOVE_COUNT; index++) {
		const fraction = index / TOUCH_MOVE_COUNT;
		await session.send('Input.dispatchTouchEvent', {
			type: index === 0 ? 'touchStart' : 'touchMove',
			touchPoints: [
				{ x: x + width / 2 + offsetX * fraction, y: y + height / 2 + offsetY * fraction },
			],
		});
	}
	await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a template leads to its first entry in two taps', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topic/new' });

	await page.getByRole('button', { name: /^Blood pressure/ }).click();
	await page.getByRole('button', { name: 'Start logging' }).click();

	await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeVisible();
});

test('dragging along the chart reads a value and opens its entry', async ({ openPhone }) => {
	const { page } = await openPhone(ESPRESSO_OPTIONS);
	const chart = page.getByRole('img', { name: /Alert above 30 s/ });
	await expect(chart).toBeVisible();

	await dragFinger(chart, 150, 0);
	await page.getByRole('button', { name: 'Open entry' }).click();

	await expect(page).toHaveURL(new RegExp(`/entry/${getSampleId('Espresso', 0)}`));
});

test('dragging up from the chart scrolls the screen', async ({ openPhone }) => {
	const { page } = await openPhone(ESPRESSO_OPTIONS);

	await dragFinger(page.getByRole('img', { name: /Alert above 30 s/ }), 0, -200);

	await expect(page.getByRole('heading', { name: 'Espresso' }).last()).not.toBeInViewport();
	await expect(page.getByRole('button', { name: 'Open entry' })).toBeHidden();
});

test('the top bar names the topic once its title has scrolled away', async ({ openPhone }) => {
	const { page } = await openPhone(ESPRESSO_OPTIONS);
	await expect(page.getByRole('img', { name: /Alert above 30 s/ })).toBeVisible();

	await scrollToTop(page.getByRole('button', { name: /^Split by/ }));

	await expect(page.getByRole('heading', { name: 'Espresso' }).first()).toBeInViewport();
});

test('chosen dates limit the chart', async ({ openPhone }) => {
	const { page } = await openPhone(ESPRESSO_OPTIONS);
	await chooseOption(page, /^Split by/, 'Weekday');
	await page.getByRole('button', { name: /^Period/ }).click();
	await page.getByRole('radio', { name: 'Choose dates' }).click();

	await page.getByLabel('First day').fill('2026-06-01');
	await page.getByLabel('Last day').fill('2026-06-20');
	await page.getByRole('button', { name: 'Done' }).click();

	await expect(page.getByRole('img', { name: /^Chart from 1 Jun 2026 to 20 Jun/ })).toBeVisible();
	await expectAccessible(page);
});

test('a topic’s table is accessible', async ({ openPhone }) => {
	const { page } = await openPhone(ESPRESSO_OPTIONS);

	await openTopicTab(page, 'Entries');
	await page.getByRole('radio', { name: 'Table' }).click();

	await expectAccessible(page);
});

test('a topic started from scratch has its name focused', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topic/new' });

	await page.getByRole('button', { name: 'Start from scratch' }).click();

	await expect(page.getByRole('textbox', { name: 'Topic name' })).toBeFocused();
});

test('a new formula has its name focused', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: `${ESPRESSO_OPTIONS.path}/edit` });

	await page.getByRole('button', { name: 'Add formula' }).click();

	await expect(page.getByRole('textbox', { name: 'Formula name' })).toBeFocused();
});

test('a new formula can be the headline of the card', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/topics' });
	const { page } = phone;
	await phone.navigateTo(`${ESPRESSO_OPTIONS.path}/edit`);

	await page.getByRole('button', { name: 'Add formula' }).click();
	await page.getByRole('textbox', { name: 'Formula name' }).fill('Total');
	for (const name of ['Insert Dose', 'Plus', 'Insert Yield']) {
		await page.getByRole('button', { name, exact: true }).click();
	}
	await page.getByRole('button', { name: 'Main value' }).click();
	await page.getByRole('radio', { name: 'Total' }).click();
	await page.getByRole('button', { name: 'Save topic' }).click();

	await expect(page.getByRole('button', { name: /^Espresso/ })).toContainText('58 g');
});

const PATH_BY_SCREEN = {
	Topics: '/topics',
	'the topic screen': ESPRESSO_OPTIONS.path,
	'the template gallery': '/topic/new',
};

for (const [screenName, path] of Object.entries(PATH_BY_SCREEN)) {
	test(`${screenName} is accessible`, async ({ openPhone }) => {
		const { page } = await openPhone({ sampleData: 'year', path });

		await expectAccessible(page);
	});
}

test('a template’s sheet is accessible', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topic/new' });

	await page.getByRole('button', { name: /^Blood pressure/ }).click();

	await expectAccessible(page);
});

test('the topic editor’s expanded fields are accessible', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: `${ESPRESSO_OPTIONS.path}/edit` });

	await page.getByRole('button', { name: /^Dose/ }).click();
	await page.getByRole('button', { name: /^Ratio/ }).click();

	await expectAccessible(page);
});
