import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import type { Community } from '@/domain/community/community';
import { useCommunity } from '@/hooks/community/use-community';
import { useJournal } from '@/hooks/use-journal';

interface CommunityRouteProps {
	readonly children: (community: Community) => ReactNode;
}

/** Renders `children` for the route's `communityId` parameter, after the full load. */
export function CommunityRoute({ children }: CommunityRouteProps): ReactNode {
	const { t } = useLingui();
	const community = useCommunity(useLocalSearchParams<{ communityId?: string }>().communityId);
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	if (!community || !isFullyLoaded) {
		return (
			<NotFoundScreen title={t`Community not found`} description={t`You may have left it.`} />
		);
	}
	return children(community);
}
