import { reloadAppAsync, requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { getCalendars, getLocales, type Locale, Weekday } from 'expo-localization';
import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Linking, Platform } from 'react-native';

import type { System } from '@/adapters/system';
import type { LocaleSettings } from '@/domain/locale-settings';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
	excludeDirectoriesFromBackup(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

/**
 * `languageTag` ignores the phone's region, which decides the keypad's decimal separator:
 * British English on an iPhone set to Germany is `en-GB` there, and `en-DE` here.
 */
function getFormattingLocale({ languageCode, regionCode, languageTag }: Locale): string {
	return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
}

function getLocaleSettings(): LocaleSettings {
	const [locale] = getLocales();
	const [calendar] = getCalendars();
	const firstWeekday = (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
	return {
		locale: getFormattingLocale(locale),
		measurementSystem: locale.measurementSystem ?? 'metric',
		temperatureUnit: locale.temperatureUnit === 'fahrenheit' ? '°F' : '°C',
		uses24HourClock: calendar.uses24hourClock ?? true,
		firstWeekday: firstWeekday as LocaleSettings['firstWeekday'],
	};
}

/**
 * Android can recreate the activity, as after a change of text size, and its new window is not
 * secure. The library ignores a second request until the first is withdrawn.
 */
async function setWindowSecure(isSecure: boolean): Promise<void> {
	await allowScreenCaptureAsync();
	if (isSecure) await preventScreenCaptureAsync();
}

function setAppSwitcherCover(isEnabled: boolean): Promise<void> {
	if (Platform.OS === 'android') return setWindowSecure(isEnabled);
	return isEnabled
		? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
		: disableAppSwitcherProtectionAsync();
}

async function excludeDirectoriesFromBackup(): Promise<void> {
	if (Platform.OS !== 'ios') return;
	const backupExclusion = requireNativeModule<BackupExclusionModule>('BackupExclusion');
	await backupExclusion.excludeDirectoriesFromBackup();
}

export function createNativeSystem(): System {
	return {
		appVersion: Constants.expoConfig?.version ?? '',
		getLocaleSettings,
		getTimeZone: () => getCalendars()[0].timeZone ?? undefined,
		reloadApp: reloadAppAsync,
		openSettings: () => Linking.openSettings(),
		hideSplashScreen,
		setBackgroundColor: setBackgroundColorAsync,
		setAppSwitcherCover,
		excludeDirectoriesFromBackup,
	};
}
