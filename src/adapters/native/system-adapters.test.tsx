import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState } from 'react-native';

import { describeOnPlatform } from '@test/native/describe-on-platform';

import { createNativeAppLifecycle } from './native-app-lifecycle';
import { createNativeClipboard } from './native-clipboard';
import { NativeDateTimePicker } from './native-date-time-picker';
import { createNativeHaptics } from './native-haptics';
import { createNativeSystem } from './native-system';

const mockBackupExclusion = { excludeDirectoriesFromBackup: jest.fn() };

jest.mock('expo', () => {
	const expo = jest.requireActual('expo');
	return {
		...expo,
		requireNativeModule: (name) =>
			name === 'BackupExclusion' ? mockBackupExclusion : expo.requireNativeModule(name),
	};
});
jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: () => null,
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-screen-capture');

afterEach(() => jest.clearAllMocks());

describe('app lifecycle', () => {
	function recordForegroundChanges(statuses) {
		const changes = [];
		AppState.currentState = 'active';
		createNativeAppLifecycle().subscribeToForeground((isForeground) =>
			changes.push(isForeground),
		);
		const [, handleChange] = AppState.addEventListener.mock.lastCall;
		for (const status of statuses) handleChange(status);
		return changes;
	}

	test('stays in the foreground during a Face ID prompt', () => {
		expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
	});

	test('reports leaving and resuming once each', () => {
		const statuses = ['inactive', 'background', 'inactive', 'active'];

		expect(recordForegroundChanges(statuses)).toEqual([false, true]);
	});

	test('reads the current state without a subscription', () => {
		AppState.currentState = 'background';

		expect(createNativeAppLifecycle().isForeground()).toBe(false);
	});
});

describe('clipboard', () => {
	test('does not read until asked, since iOS prompts on each read', () => {
		createNativeClipboard();

		expect(getStringAsync).not.toHaveBeenCalled();
	});

	test('returns the copied text', async () => {
		getStringAsync.mockResolvedValue('tare://join');

		expect(await createNativeClipboard().readText()).toBe('tare://join');
	});
});

describe('date and time picker', () => {
	const value = new Date(2026, 0, 31, 7, 42, 15);
	const pickedValue = new Date(2025, 1, 3, 18, 5);
	const cases = [
		['date', new Date(2025, 1, 3, 7, 42, 15)],
		['time', new Date(2026, 0, 31, 18, 5, 15)],
	];
	const onChange = jest.fn();

	function renderPicker(mode) {
		render(
			<NativeDateTimePicker
				mode={mode}
				value={value}
				valueLabel="31 January"
				accessibilityLabel="Measured"
				colorScheme="light"
				onChange={onChange}
			/>,
		);
	}

	describeOnPlatform('ios', () => {
		test.each(cases)('changes only the %s', (mode, expectedValue) => {
			renderPicker(mode);

			screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, pickedValue);

			expect(onChange).toHaveBeenCalledWith(expectedValue);
		});
	});

	describeOnPlatform('android', () => {
		const openDialog = jest.mocked(DateTimePickerAndroid.open);

		test('opens no dialog until it is pressed', () => {
			renderPicker('date');

			expect(openDialog).not.toHaveBeenCalled();
		});

		test.each(cases)('changes only the %s', (mode, expectedValue) => {
			openDialog.mockImplementation(({ onValueChange }) => onValueChange({}, pickedValue));
			renderPicker(mode);

			fireEvent.press(screen.getByRole('button', { name: 'Measured' }));

			expect(onChange).toHaveBeenCalledWith(expectedValue);
		});
	});
});

describe('haptics', () => {
	test.each(['success', 'error'])('plays %s as notification feedback', (effect) => {
		createNativeHaptics().playEffect(effect);

		expect(notificationAsync).toHaveBeenCalledWith(effect);
	});

	test('plays selection feedback', () => {
		createNativeHaptics().playEffect('selection');

		expect(selectionAsync).toHaveBeenCalledTimes(1);
	});
});

describe('system', () => {
	const system = createNativeSystem();

	function getLocaleSettings(locale, calendar = {}) {
		getLocales.mockReturnValue([locale]);
		getCalendars.mockReturnValue([calendar]);
		return system.getLocaleSettings();
	}

	test('converts the locale settings', () => {
		const locale = {
			languageTag: 'en-US',
			measurementSystem: 'us',
			temperatureUnit: 'fahrenheit',
		};

		expect(getLocaleSettings(locale, { uses24hourClock: false, firstWeekday: 1 })).toEqual({
			locale: 'en-US',
			measurementSystem: 'us',
			temperatureUnit: '°F',
			uses24HourClock: false,
			firstWeekday: 0,
		});
	});

	test('defaults the settings that the phone does not report', () => {
		expect(
			getLocaleSettings({ languageTag: 'de', languageCode: 'de', regionCode: '' }),
		).toEqual({
			locale: 'de',
			measurementSystem: 'metric',
			temperatureUnit: '°C',
			uses24HourClock: true,
			firstWeekday: 1,
		});
	});

	test('formats for the region of the phone, not that of its language', () => {
		const locale = { languageTag: 'en-GB', languageCode: 'en', regionCode: 'DE' };

		expect(getLocaleSettings(locale).locale).toBe('en-DE');
	});

	describeOnPlatform('ios', () => {
		test('covers the app switcher with the strongest blur', async () => {
			await system.setAppSwitcherCover(true);

			expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
		});

		test('removes the blur', async () => {
			await system.setAppSwitcherCover(false);

			expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalled();
		});

		test('excludes directories from backup through the local module', async () => {
			await system.excludeDirectoriesFromBackup();

			expect(mockBackupExclusion.excludeDirectoriesFromBackup).toHaveBeenCalled();
		});
	});

	describeOnPlatform('android', () => {
		test('covers the app switcher by preventing screen capture', async () => {
			await system.setAppSwitcherCover(true);

			expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
		});

		test('withdraws an earlier request first, so that a recreated activity is covered', async () => {
			await system.setAppSwitcherCover(true);

			const [allowOrder] = ScreenCapture.allowScreenCaptureAsync.mock.invocationCallOrder;
			const [preventOrder] = ScreenCapture.preventScreenCaptureAsync.mock.invocationCallOrder;
			expect(allowOrder).toBeLessThan(preventOrder);
		});

		test('allows screen capture again', async () => {
			await system.setAppSwitcherCover(false);

			expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalled();
			expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
		});

		test('does not call the iOS-only backup module', async () => {
			await system.excludeDirectoriesFromBackup();

			expect(mockBackupExclusion.excludeDirectoriesFromBackup).not.toHaveBeenCalled();
		});
	});
});
