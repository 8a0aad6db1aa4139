import { useLingui } from '@lingui/react/macro';

import { describeEntryCount } from '@/components/ui/common-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getCountedEntryList } from '@/stores/selectors';

/** Describes how many entries count in a topic, once all of them are loaded. */
export function useEntryCountText(topicId: string): string {
	const { t } = useLingui();
	const formatter = useFormatter();
	const entryCount = useJournal((state) =>
		state.isFullyLoaded ? getCountedEntryList(state, topicId).entryCount : undefined,
	);
	if (entryCount === undefined) return t`Counting entries…`;
	return entryCount === 0 ? t`No entries yet` : describeEntryCount(formatter, entryCount);
}
