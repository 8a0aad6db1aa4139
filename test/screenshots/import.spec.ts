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
	await captureScreen(page, 'import-remembered');
	await pressButton(page, 'Continue');
	await captureScreen(page, 'import-preview-duplicates');
	await pressButton(page, 'Finish');
	await captureScreen(page, 'import-report-nothing-new');
});

test('one row per value', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/import' });
	const { page } = phone;
	const rows = [13, 14, 15, 16, 17, 18].flatMap((day) => [
		`BodyMass,kg,2026-01-${day} 07:10,72.${(day * 7) % 9}`,
		`HeartRate,bpm,2026-01-${day} 07:15,${55 + (day % 4)}`,
		`StepCount,,2026-01-${day} 21:00,${6000 + ((day * 917) % 4000)}`,
	]);
	const lines = ['type,unit,startDate,value', ...rows];
	await chooseFile(phone, buildCsvFile('health.csv', lines));
	await captureScreen(page, 'import-topic-per-name');
	await pressButton(page, 'Continue');
	await page.getByRole('switch', { name: 'Heart rate' }).click();
	await captureScreen(page, 'import-parts');
	await pressButton(page, /^Body mass/);
	await captureScreen(page, 'import-part');
	await pressButton(page, 'Done');
	await pressButton(page, 'Preview rows');
	await captureScreen(page, 'import-preview-parts');
	await pressButton(page, 'Import 12 rows');
	await expect(page.getByText('Import finished')).toBeVisible();
	await captureScreen(page, 'import-report-parts');

	await phone.restartApp('/import');
	await chooseFile(
		phone,
		buildCsvFile('health.csv', lines.with(1, 'BodyMass,kg,2026-01-13 07:10,71.9')),
	);
	await pressButton(page, 'Continue');
	await expect(page.getByText('Same time, other values')).toBeVisible();
	await captureScreen(page, 'import-preview-conflict');
});

test('questions and too many columns', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/import' });
	const { page } = phone;
	const probeNumbers = Array.from({ length: 55 }, (_, index) => index + 1);
	const files = {
		questions: ['Timestamp;Day;Time;Density', '20.06.2026 21:14;17.06.2026;23:41;1,025'],
		year: [
			'Lab results 2025',
			'Test,Unit,4 Mar,12 Sep',
			'Ferritin,µg/l,41,55',
			'CRP,mg/l,<0.6,2.1',
		],
		wide: [
			`Date,${probeNumbers.map((number) => `Probe ${number}`)}`,
			`2026-01-13,${probeNumbers}`,
		],
	};
	for (const [name, lines] of Object.entries(files)) {
		await phone.pickFile(buildCsvFile(`${name}.csv`, lines), () =>
			pressButton(page, 'Choose a file'),
		);
		await expect(page.getByText('Match the columns')).toBeVisible();
		await captureScreen(page, `import-mapping-${name}`);
		await phone.restartApp('/import');
	}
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
