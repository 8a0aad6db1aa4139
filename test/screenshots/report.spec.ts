import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { pressButton, scrollToTop } from '@test/browser/page-controls';
import type { Phone } from '@test/browser/phone';
import { openPressureReport } from '@test/browser/report-steps';
import { chooseOption } from '@test/browser/topic-steps';

async function savePdf(phone: Phone, name: string): Promise<void> {
	const download = await phone.receiveFile(() => pressButton(phone.page, 'Share PDF'));
	await download.saveAs(`screenshots/${name}.pdf`);
}

test('report of 5 entries', async ({ openPhone }) => {
	const phone = await openPhone();
	const { page } = phone;
	await openPressureReport(phone, 5);
	await chooseOption(page, /^Split by:/, 'Time of day');
	await pressButton(page, /^Notes/);
	await page.getByRole('radio', { name: /^With notes/ }).click();
	await captureScreen(page, 'report');
	await savePdf(phone, 'report-5');

	await scrollToTop(page.getByText('Summary'));
	await captureScreen(page, 'report-tables');

	await pressButton(page, /^Fields/);
	await captureScreen(page, 'report-fields');
});

test('report of 2,000 entries', async ({ openPhone }) => {
	const phone = await openPhone();
	await openPressureReport(phone, 2000);
	await chooseOption(phone.page, /^Dates/, 'All time');
	await savePdf(phone, 'report-2000');

	await phone.evaluateInApp(({ adapters }) => {
		Object.assign(adapters.printer, { repeatsTableHeaders: false });
	});
	await savePdf(phone, 'report-2000-blocks');
});

test('report of too many entries', async ({ openPhone }) => {
	const phone = await openPhone();
	await openPressureReport(phone, 5001);
	await chooseOption(phone.page, /^Dates/, 'All time');
	await expect(phone.page.getByText('Too many entries')).toBeVisible();
	await captureScreen(phone.page, 'report-too-many');
});

test('report of long content', async ({ openPhone }) => {
	const path = `/topic/${getSampleId('Long')}/report`;
	const phone = await openPhone({ sampleData: 'long-content', path });
	await savePdf(phone, 'report-long');
	await captureScreen(phone.page, 'report-long');

	await phone.restartApp(`${path}?from=2020-01-01&to=2020-01-31`);
	await captureScreen(phone.page, 'report-empty');
});
