import type { LocaleSettings } from '@/domain/locale-settings';

export interface System {
	readonly appVersion: string;
	getLocaleSettings(): LocaleSettings;
	/** The system's current IANA time zone, which `Date` may not have adopted. */
	getTimeZone(): string | undefined;
	/** Replaces the JavaScript runtime, and starts the app again. */
	reloadApp(): Promise<void>;
	/** Opens the app's page in the system settings. */
	openSettings(): Promise<void>;
	hideSplashScreen(): void;
	/** Sets the colour behind the root view, which shows during transitions. */
	setBackgroundColor(color: string): Promise<void>;
	/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
	setAppSwitcherCover(isEnabled: boolean): Promise<void>;
	/** Keeps the store and photos out of iCloud backups. Android's manifest does the same there. */
	excludeDirectoriesFromBackup(): Promise<void>;
}
