import type { Language } from './language';
import type { TopicView } from './topic-view';

export interface Settings {
	readonly id: 'settings';
	readonly theme: 'system' | 'light' | 'dark';
	/** Absent while the app follows the phone's language. */
	readonly language?: Language;
	readonly isAppLockEnabled: boolean;
	readonly isNearbyEnabled: boolean;
	readonly libraryView: 'cards' | 'table' | 'timeline';
	readonly viewByTopicId?: Readonly<Record<string, TopicView>>;
	readonly lastExportAt?: number;
	readonly backupReminderDismissedAt?: number;
	readonly isBackupOfferAnswered?: boolean;
}

export const INITIAL_SETTINGS: Settings = {
	id: 'settings',
	theme: 'system',
	isAppLockEnabled: false,
	isNearbyEnabled: false,
	libraryView: 'cards',
};
