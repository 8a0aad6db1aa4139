import type { Download, FileChooser, Page } from '@playwright/test';

import type { NotificationContent } from '@/adapters/notifications';
import type { App } from '@/services/app/app';
import type { Journal } from '@/stores/journal';

import type { StandInAnswers } from '../../dev/stand-ins/answers';
import type { NotificationLists } from '../../dev/stand-ins/notifications';

/** Covers a Metro server's first bundle, and writing 100,000 entries. */
const START_TIMEOUT_MS = 120_000;

/** A path, or `{ name, mimeType, buffer }`. */
type PickedFile = Parameters<FileChooser['setFiles']>[0];

export interface Phone {
	readonly page: Page;
	setStandIns(answers: Partial<StandInAnswers>): Promise<void>;
	advanceClock(durationMs: number): Promise<void>;
	/** Pushes a route onto the navigation stack, without a restart. */
	navigateTo(path: string): Promise<void>;
	/** Kills the app and launches it at `path`. Data and stand-in answers are kept. */
	restartApp(path?: string): Promise<void>;
	listNotifications(): Promise<NotificationLists>;
	tapNotification(notification: NotificationContent): Promise<void>;
	/** Answers the document or image picker that `openPicker` opens. */
	pickFile(file: PickedFile, openPicker: () => Promise<void>): Promise<void>;
	/** Resolves to the file that the app saves after `startSaving`. */
	receiveFile(startSaving: () => Promise<void>): Promise<Download>;
	/** Corrupts the largest stored value and restarts the app. */
	damageStore(): Promise<void>;
	/** Deletes the store's key and restarts the app. */
	deleteDatabaseKey(): Promise<void>;
	/** Runs `callback` in the page, so it can use only its parameters. */
	evaluateInApp<Result, Argument>(
		callback: (app: App, argument: Argument) => Result | Promise<Result>,
		argument?: Argument,
	): Promise<Result>;
	/** Like `evaluateInApp`, with the running app's journal. */
	evaluateInJournal<Result, Argument>(
		callback: (journal: Journal, argument: Argument) => Result | Promise<Result>,
		argument?: Argument,
	): Promise<Result>;
}

export function createPhone(page: Page): Phone {
	async function restartApp(path = '/'): Promise<void> {
		await page.goto(path);
		await page
			.locator('html[data-splash-screen="hidden"]')
			.waitFor({ state: 'attached', timeout: START_TIMEOUT_MS });
	}

	return {
		page,
		restartApp,
		setStandIns: (answers) =>
			page.evaluate((changes) => window.tarePhone.answerStore.setState(changes), answers),
		advanceClock: (durationMs) =>
			page.evaluate((addedMs) => {
				const { getState, setState } = window.tarePhone.answerStore;
				setState({ clockOffsetMs: getState().clockOffsetMs + addedMs });
			}, durationMs),
		navigateTo: (path) => page.evaluate((href) => window.tarePhone.pushRoute(href), path),
		listNotifications: () =>
			page.evaluate(() => window.tarePhone.adapters.notifications.listStore.getState()),
		tapNotification: (notification) =>
			page.evaluate(
				(target) => window.tarePhone.adapters.notifications.emitTap(target),
				notification.target,
			),
		async pickFile(file, openPicker) {
			const choice = page
				.waitForEvent('filechooser')
				.then((chooser) => chooser.setFiles(file));
			await Promise.all([choice, openPicker()]);
		},
		async receiveFile(startSaving) {
			const [download] = await Promise.all([page.waitForEvent('download'), startSaving()]);
			return download;
		},
		async damageStore() {
			await page.evaluate(() => window.tarePhone.damageStore());
			await restartApp();
		},
		async deleteDatabaseKey() {
			await page.evaluate(() => window.tarePhone.deleteDatabaseKey());
			await restartApp();
		},
		async evaluateInApp(callback, argument) {
			const appHandle = await page.evaluateHandle(() => window.tarePhone.app);
			return appHandle.evaluate(callback, argument as never);
		},
		async evaluateInJournal(callback, argument) {
			const journalHandle = await page.evaluateHandle(() => {
				const status = window.tarePhone.app.statusStore.getState();
				if (status.phase !== 'running')
					throw new Error(`status.phase must be "running", received "${status.phase}"`);
				return status.services.journal;
			});
			return journalHandle.evaluate(callback, argument as never);
		},
	};
}
