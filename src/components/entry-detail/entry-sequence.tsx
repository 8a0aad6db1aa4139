import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Entry } from '@/domain/entry';
import { createDayInterval } from '@/domain/series/period';
import type { Topic } from '@/domain/topic';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getCountedEntryList } from '@/stores/selectors';

interface EntrySequenceProps {
	readonly entry: Entry;
	readonly topic: Topic;
}

/** For an entry without a number to compare: its ordinal in its day, and the previous entry's time. */
export function EntrySequence({ entry, topic }: EntrySequenceProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const previousEntry = useJournal((state) => {
		const [olderEntry] = getCountedEntryList(state, topic.id).iterateOlder(entry);
		return olderEntry;
	});
	const index = useJournal((state) =>
		getCountedEntryList(state, topic.id)
			.getBetween(createDayInterval(entry.measuredAt))
			.reverse()
			.findIndex(({ id }) => id === entry.id),
	);
	if (!previousEntry || index < 0) return null;

	const date = formatter.formatShortDate(previousEntry.measuredAt, currentTime);
	const time = formatter.formatTime(previousEntry.measuredAt);
	const entryNumber = formatter.formatNumber(index + 1);
	return (
		<ListGroup>
			<ListRow
				icon={History}
				title={index === 0 ? t`First entry of the day` : t`Entry ${entryNumber} of the day`}
				description={
					index === 0
						? t`The one before was on ${date} at ${time}.`
						: t`The one before was at ${time}.`
				}
			/>
		</ListGroup>
	);
}
