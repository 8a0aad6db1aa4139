import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { type BrowserMonitor, monitorBrowser } from './browser-monitor';
import { createPhone, type Phone } from './phone';
import {
	type CommunityStandIn,
	startCommunityStandIn,
} from '../../dev/community/start-community-stand-in';
import type { LaunchOptions } from '../../dev/phone/launch-options';

export { expect };
export { getSampleId } from '../../dev/sample-data/seeded-values';

/** The phones' clocks run on from here in every test. It is a Saturday. */
const START_TIME = Date.parse('2027-01-09T09:41:00Z');

interface PhoneOptions extends Partial<Omit<LaunchOptions, 'reset'>> {
	/** The route at which the app launches. */
	readonly path?: string;
	/** False gives a fresh install, without `sampleData`. */
	readonly isOnboarded?: boolean;
}

interface Fixtures {
	/** The difference between the test's clocks and the real time. */
	readonly clockOffsetMs: number;
	readonly monitor: BrowserMonitor;
	/** Phones with different `device` names have separate data, and find each other on Nearby. */
	readonly openPhone: (options?: PhoneOptions) => Promise<Phone>;
	/** Starts an in-memory community for this test. Phones may contact it after `allowOrigin`. */
	readonly startCommunity: (options?: {
		hasSampleMembers?: boolean;
	}) => Promise<CommunityStandIn>;
}

/** A second phone needs its own window, because Chromium throttles a background tab's frames. */
async function openWindow(context: BrowserContext): Promise<Page> {
	const [firstPage] = context.pages();
	if (!firstPage) return context.newPage();
	const [page] = await Promise.all([
		context.waitForEvent('page'),
		firstPage.evaluate(() => void window.open('about:blank', '', 'popup,noopener')),
	]);
	return page;
}

export const test = baseTest.extend<Fixtures>({
	// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
	clockOffsetMs: ({}, provideFixture) => provideFixture(START_TIME - Date.now()),
	monitor: [
		async ({ context, baseURL }, provideFixture) => {
			const monitor = monitorBrowser(context);
			if (baseURL) monitor.allowOrigin(baseURL);
			await provideFixture(monitor);
			expect(monitor.violations, 'errors and unexpected requests').toEqual([]);
		},
		{ auto: true },
	],
	openPhone: async ({ context, baseURL, clockOffsetMs }, provideFixture) => {
		await provideFixture(async (options = {}) => {
			const { path = '/', isOnboarded = true, sampleData = 'empty', standIns } = options;
			const url = new URL(path, baseURL);
			url.searchParams.set('standIns', JSON.stringify({ clockOffsetMs, ...standIns }));
			if (options.device) url.searchParams.set('device', options.device);
			if (options.displayName) url.searchParams.set('displayName', options.displayName);
			if (isOnboarded) url.searchParams.set('sampleData', sampleData);

			const phone = createPhone(await openWindow(context));
			await phone.restartApp(url.href);
			return phone;
		});
	},
	startCommunity: async ({ context, clockOffsetMs }, provideFixture) => {
		const communities: CommunityStandIn[] = [];
		await provideFixture(async (options) => {
			const community = await startCommunityStandIn({
				...options,
				getCurrentTime: () => Date.now() + clockOffsetMs,
			});
			communities.push(community);
			return community;
		});
		// An open page would log its lost connection as a console error.
		await Promise.all(context.pages().map((page) => page.close()));
		await Promise.all(communities.map((community) => community.close()));
	},
});
