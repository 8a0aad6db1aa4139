import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { pressButton, scrollToTop } from '@test/browser/page-controls';
import { chooseOption } from '@test/browser/topic-steps';

function getCompareOptions(topicName: string) {
	return { sampleData: 'year', path: `/topic/${getSampleId(topicName)}/compare` } as const;
}

test('comparison of sleep', async ({ openPhone }) => {
	const { page } = await openPhone(getCompareOptions('Sleep'));
	await captureScreen(page, 'compare-start');

	await page.getByRole('radio', { name: 'Caffeine' }).click();
	await expect(page.getByText(/not a cause/)).toBeVisible();
	await captureScreen(page, 'compare-groups');

	await pressButton(page, /^Water/);
	await page.getByRole('img', { name: /^Scatter plot/ }).waitFor();
	await captureScreen(page, 'compare-no-link');

	await page.getByTestId('pair-plot').click();
	await expect(page.getByRole('dialog')).toBeVisible();
	await captureScreen(page, 'compare-day');
});

test('comparison of two numbers', async ({ openPhone }) => {
	const { page } = await openPhone(getCompareOptions('Running'));
	await page.getByRole('radio', { name: 'Elevation' }).click();
	await page.getByRole('img', { name: /^Scatter plot/ }).waitFor();
	await captureScreen(page, 'compare-scatter');

	await scrollToTop(page.getByText(/other entries$/));
	await captureScreen(page, 'compare-scatter-plot');
});

test('comparison of symptoms', async ({ openPhone }) => {
	const { page } = await openPhone(getCompareOptions('Symptoms'));
	await page.getByRole('radio', { name: 'Symptom', exact: true }).click();
	await chooseOption(page, /^Period/, '30 days');
	await captureScreen(page, 'compare-too-few');

	await pressButton(page, 'Try all time');
	await captureScreen(page, 'compare-choices');

	await pressButton(page, /^Stretching/);
	await captureScreen(page, 'compare-events');

	await pressButton(page, /^Compare:/);
	await captureScreen(page, 'compare-field-sheet');
});
