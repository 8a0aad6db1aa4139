import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/find-chromium-path';

const exportServer = {
	command: 'npm run export:preview && node dev/serve-export.js',
	// Playwright passes the named group to its workers as PREVIEW_URL.
	wait: { stdout: /Serving the preview at (?<preview_url>\S+)/ },
	timeout: 900_000,
};

export default defineConfig({
	tsconfig: './test/browser/tsconfig.json',
	testMatch: '*.spec.ts',
	projects: [
		{ name: 'e2e', testDir: 'test/e2e' },
		{ name: 'screenshots', testDir: 'test/screenshots' },
		{
			name: 'bench',
			testDir: 'bench/screens',
			timeout: 1_800_000,
			use: { actionTimeout: 180_000 },
		},
	],
	webServer: process.env.PREVIEW_URL ? undefined : exportServer,
	fullyParallel: true,
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	timeout: 240_000,
	expect: { timeout: 20_000 },
	use: {
		baseURL: process.env.PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		locale: 'en-GB',
		timezoneId: 'Europe/London',
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
		launchOptions: { executablePath: findChromiumPath() },
	},
});
