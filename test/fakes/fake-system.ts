export const TEST_LOCALE_SETTINGS = {
	locale: 'en-GB',
	measurementSystem: 'metric',
	temperatureUnit: '°C',
	uses24HourClock: true,
	firstWeekday: 1,
};

export function createFakeSystem() {
	const system = {
		appVersion: '1.0.0',
		localeSettings: TEST_LOCALE_SETTINGS,
		getLocaleSettings: () => system.localeSettings,
		getTimeZone: () => process.env.TZ,
		reloadApp: jest.fn(async () => undefined),
		openSettings: jest.fn(async () => undefined),
		hideSplashScreen: jest.fn(),
		setBackgroundColor: jest.fn(async () => undefined),
		setAppSwitcherCover: jest.fn(async () => undefined),
		excludeDirectoriesFromBackup: jest.fn(async () => undefined),
	};
	return system;
}
