import { router } from 'expo-router';

import { navigateBack } from '@/components/layout/navigate-back';
import { getCommunityHref } from '@/hooks/community/community-hrefs';

/** Closes Join first. It is outside the journal's stack, so replacing it would mount a second one. */
export function openCommunity(communityId: string): void {
	navigateBack();
	router.navigate(getCommunityHref(communityId));
}
