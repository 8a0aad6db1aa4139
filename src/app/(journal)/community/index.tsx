import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CommunityHome } from '@/components/community/community-home';
import { CommunityRoute } from '@/components/community/community-route';

export default function CommunityScreen(): ReactNode {
	const { section } = useLocalSearchParams<{ section?: string }>();
	return (
		<CommunityRoute>
			{(community) => <CommunityHome community={community} sectionName={section} />}
		</CommunityRoute>
	);
}
