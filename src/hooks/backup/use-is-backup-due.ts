import { useMemo } from 'react';

import { isBackupDue } from '@/domain/backup/backup-reminder';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { getIdentity, getSettings } from '@/stores/selectors';

export function useIsBackupDue(): boolean {
	const currentTime = useCurrentTime();
	const settings = useJournal(getSettings);
	const journalCreatedAt = useJournal((state) => getIdentity(state).createdAt);
	const entryList = useJournal((state) => (state.isFullyLoaded ? state.entryList : undefined));

	return useMemo(
		() =>
			isBackupDue({
				settings,
				journalCreatedAt,
				currentTime,
				hasMatchingEntry: (isMatch) => entryList?.findNewest(isMatch) !== undefined,
			}),
		[settings, journalCreatedAt, currentTime, entryList],
	);
}
