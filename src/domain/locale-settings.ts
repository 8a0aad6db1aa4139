export interface LocaleSettings {
	/** A BCP 47 tag, such as `en-GB`. */
	readonly locale: string;
	readonly measurementSystem: 'metric' | 'us' | 'uk';
	readonly temperatureUnit: '°C' | '°F';
	readonly uses24HourClock: boolean;
	/** 0 for Sunday, as in `Date.getDay`. */
	readonly firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}
