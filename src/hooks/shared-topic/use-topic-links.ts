import { useShallow } from 'zustand/react/shallow';

import { listTopicLinks, type PartnerLink } from '@/domain/shared-topic/partner-link';
import type { Person } from '@/domain/sharing/destination';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';

export function useTopicLinks(topicId: string): readonly PartnerLink[] {
	return useJournal(useShallow((state: JournalState) => listTopicLinks(state, topicId)));
}

/** Returns the links of a topic whose phone `person` could replace. */
export function useReplaceableLinks(topicId: string, person: Person): readonly PartnerLink[] {
	return useTopicLinks(topicId).filter(
		(link) => link.lastContactAt !== undefined && link.person.publicKey !== person.publicKey,
	);
}

/** Returns a failed item of the link, or else any that is queued. */
export function useUnsentLinkItem(linkId: string): OutboxItem | undefined {
	const outbox = useJournal((state) => state.outbox);
	const items = [...outbox.values()].filter((item) => item.linkId === linkId);
	return items.find(({ failure }) => failure) ?? items[0];
}
