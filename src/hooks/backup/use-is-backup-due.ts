import { useMemo } from 'react';

import { isBackupDue } from '@/domain/backup/backup-reminder';
import { HOUR_MS } from '@/domain/time';
import { useServices } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { countOwnEntries } from '@/services/backup/own-records';
import { getIdentity, getSettings } from '@/stores/selectors';

/** The check may scan every entry. A save cannot make a backup due, so it is repeated only hourly. */
export function useIsBackupDue(): boolean {
	const { store } = useServices().journal;
	const hourEnd = Math.ceil(useCurrentTime() / HOUR_MS) * HOUR_MS;
	const settings = useJournal(getSettings);
	const journalCreatedAt = useJournal((state) => getIdentity(state).createdAt);
	const hasOwnEntries = useJournal((state) => state.isFullyLoaded && countOwnEntries(state) > 0);

	return useMemo(
		() =>
			hasOwnEntries &&
			isBackupDue({
				settings,
				journalCreatedAt,
				currentTime: hourEnd,
				hasMatchingEntry: (isMatch) =>
					store.getState().entryList.findNewest(isMatch) !== undefined,
			}),
		[hasOwnEntries, settings, journalCreatedAt, hourEnd, store],
	);
}
