import type { Audience } from '@/domain/entry-draft';
import { mergeAudience } from '@/domain/entry-editor/draft-audience';
import type { Grant } from '@/domain/sharing/grant';
import type { Topic } from '@/domain/topic';
import { useStartingAudience } from '@/hooks/shared-topic/use-starting-audience';

import type { DraftForm } from './use-entry-form';
import { useIsSettled } from './use-is-settled';

/** A press on Save this soon after the topic changed may have begun before its partners appeared. */
const READING_DELAY_MS = 1000;

export interface DraftAudienceState {
	/** The audience of the saved entry, or the starting audience of a new one. */
	readonly baseAudience: Audience;
	/** The recipients that a new entry has from its topic, without the user picking them. */
	readonly partnerGrants: readonly Grant[];
	/** Whether `partnerGrants` came with a change of topic a moment ago. */
	readonly hasUnseenPartners: boolean;
	readonly changeAudience: (chosen: Audience) => void;
}

export function useDraftAudience(form: DraftForm, topic: Topic): DraftAudienceState {
	const { draft, savedEntry } = form;
	const startingAudience = useStartingAudience(topic);
	const isTopicSettled = useIsSettled(topic.id, READING_DELAY_MS);
	const { visibility, grants } = savedEntry ?? startingAudience;
	const baseAudience = { visibility, grants };
	const partnerGrants = mergeAudience(baseAudience, draft.audienceEdit).grants.filter(
		({ isStanding }) => draft.isNew && isStanding,
	);

	return {
		baseAudience,
		partnerGrants,
		hasUnseenPartners: partnerGrants.length > 0 && !isTopicSettled,
		changeAudience: (chosen) =>
			form.updateDraft((current) => ({
				...current,
				audienceEdit: { base: baseAudience, chosen },
			})),
	};
}
