/** Returns a date on `weekday`, in a week that starts on a Sunday and has no clock change. */
export function getSampleDay(weekday: number): number {
	return new Date(2026, 0, 4 + weekday).getTime();
}
