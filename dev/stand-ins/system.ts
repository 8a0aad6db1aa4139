import type { System } from '@/adapters/system';

import type { AnswerStore } from './answers';
import { getLocaleSettings } from './locales';
import packageManifest from '../../package.json';

/** Records calls that have no effect in a browser as `data-` attributes of `<html>`, for tests. */
export function createPreviewSystem(answerStore: AnswerStore): System {
	const { dataset } = document.documentElement;

	return {
		appVersion: packageManifest.version,
		getLocaleSettings: () => getLocaleSettings(answerStore.getState().locale),
		getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
		reloadApp() {
			location.reload();
			return Promise.resolve();
		},
		openSettings() {
			dataset.systemSettings = 'opened';
			return Promise.resolve();
		},
		hideSplashScreen() {
			dataset.splashScreen = 'hidden';
		},
		setBackgroundColor(color) {
			document.body.style.backgroundColor = color;
			return Promise.resolve();
		},
		setAppSwitcherCover(isEnabled) {
			dataset.appSwitcherCover = isEnabled ? 'enabled' : 'disabled';
			return Promise.resolve();
		},
		excludeDirectoriesFromBackup: () => Promise.resolve(),
	};
}
