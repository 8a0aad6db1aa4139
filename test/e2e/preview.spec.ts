import { readFile } from 'node:fs/promises';

import { expect, test } from '@test/browser/fixtures';

const SAMPLE_NOTE = 'Sweeter than yesterday';

test.describe('a simulated phone', () => {
	test('keeps its data and answers across a restart', async ({ openPhone }) => {
		const phone = await openPhone({ device: 'second', sampleData: 'year' });
		await phone.setStandIns({ confirmResult: 'no-screen-lock' });

		await phone.restartApp();

		await expect(phone.page.getByText(SAMPLE_NOTE)).toBeVisible();
		expect(await phone.evaluateInApp(({ adapters }) => adapters.confirm.hasScreenLock())).toBe(
			false,
		);
	});

	test('shares no data with another phone', async ({ openPhone }) => {
		const emptyPhone = await openPhone();
		await openPhone({ device: 'second', sampleData: 'year' });

		await emptyPhone.restartApp();

		await expect(emptyPhone.page.getByText('No entries yet')).toBeVisible();
	});
});

test.describe('the text size', () => {
	test('scales the font size and line height of a text', async ({ openPhone }) => {
		const phone = await openPhone({ sampleData: 'year' });
		const note = phone.page.getByText(SAMPLE_NOTE);

		await phone.setStandIns({ fontScale: 2 });

		await expect(note).toHaveCSS('font-size', '28px');
		await expect(note).toHaveCSS('line-height', '48px');
	});

	test('stops at the maxFontSizeMultiplier of a text', async ({ openPhone }) => {
		const { page } = await openPhone({ standIns: { fontScale: 2 } });

		await expect(page.getByRole('heading', { name: 'Feed' })).toHaveCSS('font-size', '52.8px');
	});
});

test.describe('the stand-ins', () => {
	test('return a picked file unchanged after archiving, extracting and saving it', async ({
		openPhone,
	}) => {
		const phone = await openPhone();
		const file = { name: 'café notes.csv', mimeType: 'text/csv', buffer: Buffer.from('18,40') };

		const download = await phone.receiveFile(() =>
			phone.pickFile(file, () =>
				phone.evaluateInApp(async ({ adapters }) => {
					const { documentPicker, fileSystem, zipArchive } = adapters;
					const rootUri = fileSystem.documentDirectoryUri;
					const { uri, name } = await documentPicker.pickDocument();
					const encodedPath = `topics/${encodeURIComponent(name)}`;
					await fileSystem.copyFile(uri, `${rootUri}/input/${encodedPath}`);
					await zipArchive.createArchive(`${rootUri}/input`, `${rootUri}/test.zip`);
					const [{ path }] = await zipArchive.listItems(`${rootUri}/test.zip`);
					await zipArchive.extractItems(
						`${rootUri}/test.zip`,
						[path],
						`${rootUri}/output`,
					);
					await documentPicker.saveDocument(`${rootUri}/output/${encodedPath}`);
				}),
			),
		);

		expect(download.suggestedFilename()).toBe(file.name);
		expect(await readFile(await download.path())).toEqual(file.buffer);
	});

	test('recognise text without a request to another origin', async ({ openPhone, page }) => {
		await page.setContent('<h1>Distance 8.2 km</h1>');
		const file = { name: 'run.png', mimeType: 'image/png', buffer: await page.screenshot() };
		const phone = await openPhone();
		let lines;

		await phone.pickFile(file, async () => {
			lines = await phone.evaluateInApp(async ({ adapters }) => {
				const { uri } = await adapters.images.pickImage();
				return adapters.textRecognizer.recognizeText(uri);
			});
		});

		expect(lines).toMatchObject([{ text: 'Distance 8.2 km' }]);
	});
});

test.describe('the dev panel', () => {
	test.use({ viewport: { width: 1280, height: 900 } });

	test.beforeEach(async ({ page, monitor }) => {
		const stateUrl = 'http://127.0.0.1:8787/dev/state';
		const switches = { delayMs: 0, isOffline: false, isRefusing: false };
		monitor.allowOrigin(stateUrl);
		await page.route(stateUrl, (route) =>
			route.fulfill({ json: { invitationLink: '', switches } }),
		);
	});

	test('loads sample data into the phone', async ({ page }) => {
		await page.goto('/');

		await page.getByRole('button', { name: 'A believable year' }).click();

		await expect(page.frameLocator('iframe').getByText(SAMPLE_NOTE)).toBeVisible();
	});

	test('resets the phone to onboarding', async ({ page }) => {
		await page.goto('/?sampleData=year');

		await page.getByRole('button', { name: 'Reset phone' }).click();

		await expect(
			page.frameLocator('iframe').getByRole('textbox', { name: 'Display name' }),
		).toBeVisible();
	});
});
