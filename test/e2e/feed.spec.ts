import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { pressButton } from '@test/browser/page-controls';

test('keeps a tap if the app is killed while Undo is offered', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	await pressButton(phone.page, 'Add 250 ml to Water');
	await expect(phone.page.getByRole('button', { name: 'Undo' })).toBeVisible();

	await phone.restartApp();

	await expect(phone.page.getByRole('button', { name: 'Water 3 entries 750 ml' })).toBeVisible();
	await expectAccessible(phone.page);
});

test('hides the round button while the Feed scrolls down', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year' });
	const button = page.getByRole('button', { name: 'New entry' });
	await page.getByRole('heading', { name: 'Today' }).hover();

	await page.mouse.wheel(0, 600);
	await expect(button).toBeHidden();

	await page.mouse.wheel(0, -100);
	await expect(button).toBeVisible();
});

test('reorders topics by dragging', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/topics' });
	await pressButton(page, 'Reorder topics');
	const handles = page.getByTestId('drag-handle');

	await handles.nth(3).dragTo(handles.first(), { steps: 20 });

	await expect(page.getByRole('button', { name: /^Move / }).first()).toHaveText('Water');
	await expectAccessible(page);
});
