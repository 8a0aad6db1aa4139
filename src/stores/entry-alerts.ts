import type { Entry } from '@/domain/entry';
import { type Alert, findMatchingAlerts } from '@/domain/helpers/alert';
import type { Weekday } from '@/domain/series/period';

import type { JournalState } from './journal-state';
import { getEntryValues } from './selectors';
import { getSeriesSource } from './series-source';

/** Returns the enabled alerts and alerting targets that a saved entry meets. */
export function listEntryAlerts(state: JournalState, entry: Entry, firstWeekday: Weekday): Alert[] {
	const topic = state.topics.get(entry.topicId);
	if (!topic) return [];
	return findMatchingAlerts([...state.helpers.values()], {
		source: getSeriesSource(state, topic),
		entry: { ...entry, values: getEntryValues(state, entry) },
		firstWeekday,
	});
}
