import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { buildCsvFile, chooseFile, getImportFixturePath } from '@test/browser/import-actions';
import { pressButton } from '@test/browser/page-controls';

function buildShotsFile(rowCount: number) {
	const rows = Array.from({ length: rowCount }, (_, index) => {
		const date =
			index === 29
				? 'last week'
				: `0${(index % 9) + 1}/03/${2025 - (index % 20)} 07:${10 + (index % 50)}`;
		return `${date},${index % 50 === 2 ? 'lots' : 18},${36 + (index % 5)},0:${25 + (index % 7)}`;
	});
	return buildCsvFile('shots-2025.csv', ['Date,Dose (g),Yield (g),Time', ...rows]);
}

test('importing into a topic', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'year',
		path: `/import?topicId=${getSampleId('Espresso')}`,
	});
	const { page } = phone;
	await captureScreen(page, 'import-start');
	await chooseFile(phone, buildShotsFile(128));
	await captureScreen(page, 'import-topic');
	await pressButton(page, 'Continue');
	await captureScreen(page, 'import-mapping');
	await pressButton(page, /^Dose/);
	await captureScreen(page, 'import-column-sheet');
	await page.getByRole('radio', { name: /^Dose/ }).click();
	await pressButton(page, 'Preview rows');
	await expect(page.getByText('Check your rows')).toBeVisible();
	await captureScreen(page, 'import-preview');
	await pressButton(page, /^Import/);
	await expect(page.getByText('Import finished')).toBeVisible();
	await captureScreen(page, 'import-report');
	await pressButton(page, 'Undo import');
	await captureScreen(page, 'import-undo');
});

test('creating a topic from a workbook', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/import' });
	const { page } = phone;
	const workbookPath = getImportFixturePath('xlsx-title-rows-multiple-sheets.xlsx');
	await chooseFile(phone, workbookPath);
	await pressButton(page, /^Sheet/);
	await captureScreen(page, 'import-sheets');
	await page.getByRole('radio', { name: /Tests 2025/ }).click();
	await pressButton(page, 'Continue');
	await captureScreen(page, 'import-new-topic');
	await pressButton(page, /^Alk/);
	await captureScreen(page, 'import-new-field');
	await pressButton(page, 'Done');
	await pressButton(page, 'Preview rows');
	await pressButton(page, 'Import 5 rows');
	await expect(page.getByText('Import finished')).toBeVisible();

	await phone.restartApp('/import');
	await chooseFile(phone, workbookPath);
	await pressButton(page, 'Continue');
	await pressButton(page, 'Preview rows');
	await captureScreen(page, 'import-preview-duplicates');
	await pressButton(page, 'Finish');
	await captureScreen(page, 'import-report-nothing-new');
});

test('long content and progress', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'long-content',
		path: `/import?topicId=${getSampleId('Long')}`,
	});
	const { page } = phone;
	await chooseFile(
		phone,
		buildCsvFile('greenhouse-sensor-export-north-bench-2025.csv', [
			'Date,Photosynthetic light at the bench surface,Fertiliser supplier and product,Note',
			`2025-01-31,"1,320",${'Slow-release granules '.repeat(4)},${'Long note. '.repeat(200)}`,
			'2025-02-01,980,Liquid feed,',
		]),
	);
	await captureScreen(page, 'import-topic-long');
	await pressButton(page, 'Continue');
	await pressButton(page, /^Note/);
	await page.getByRole('radio', { name: 'No column' }).click();
	await captureScreen(page, 'import-mapping-error');
	await pressButton(page, 'Back');
	await page.getByRole('radio', { name: /New topic/ }).click();
	await pressButton(page, 'Continue');
	await captureScreen(page, 'import-new-topic-long');
	await pressButton(page, 'Preview rows');
	await captureScreen(page, 'import-preview-long');
	await phone.evaluateInApp(({ adapters }) => {
		adapters.keyValueStorage.setMany = () => new Promise(() => undefined);
	});
	await pressButton(page, 'Import 1 row');
	await captureScreen(page, 'import-progress');
});

test('a file without dates', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'year',
		path: `/import?topicId=${getSampleId('Body weight')}`,
	});
	const { page } = phone;
	await chooseFile(phone, buildCsvFile('scale.csv', ['Day,Weight (lbs)', '1,forgot', '2,15000']));
	await pressButton(page, 'Continue');
	await captureScreen(page, 'import-mapping-undated');
	await pressButton(page, 'Preview rows');
	await expect(page.getByRole('button', { name: 'Change the columns' })).toBeVisible();
	await captureScreen(page, 'import-preview-all-skipped');
});

test('file errors and reading', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/import' });
	const { page } = phone;
	await phone.pickFile(buildShotsFile(10_001), () => pressButton(page, 'Choose a file'));
	await expect(page.getByText('This file has too many rows')).toBeVisible();
	await captureScreen(page, 'import-file-error');
	await phone.evaluateInApp(({ adapters }) => {
		adapters.fileSystem.readBytes = () => new Promise(() => undefined);
	});
	await phone.pickFile(buildShotsFile(1), () => pressButton(page, 'Choose another file'));
	await captureScreen(page, 'import-reading');
});
