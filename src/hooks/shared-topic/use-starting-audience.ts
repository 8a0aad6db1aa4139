import type { Audience } from '@/domain/entry-draft';
import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';

export function useStartingAudience(topic: Topic): Audience {
	const partnerLinks = useJournal((state) => state.partnerLinks);
	return getStartingAudience({ partnerLinks }, topic);
}
