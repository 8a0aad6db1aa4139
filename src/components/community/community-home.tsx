import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { Community } from '@/domain/community/community';
import type { CommunitySection } from '@/hooks/community/community-hrefs';

import { CommunityHeader } from './community-header';
import { CompareSection } from './compare/compare-section';
import { PostsSection } from './posts/posts-section';
import { RequestsSection } from './requests/requests-section';
import { TopicsSection } from './topics/topics-section';

function showSection(section: CommunitySection): void {
	router.setParams({ section });
}

function showTopics(): void {
	showSection('topics');
}

interface CommunityHomeProps {
	readonly community: Community;
	/** The route's `section` parameter. */
	readonly sectionName?: string;
}

export function CommunityHome({ community, sectionName }: CommunityHomeProps): ReactNode {
	const { t } = useLingui();
	const { id: communityId } = community;
	const segments: readonly Segment<CommunitySection>[] = [
		{ value: 'posts', label: t`Posts` },
		{ value: 'topics', label: t`Topics` },
		{ value: 'compare', label: t`Compare` },
		{ value: 'requests', label: t`Requests` },
	];
	const section = segments.find(({ value }) => value === sectionName)?.value ?? 'posts';

	return (
		<Screen>
			<CommunityHeader community={community} />
			<View className="px-4 pt-3 pb-2">
				<SegmentedControl
					accessibilityLabel={t`Section`}
					segments={segments}
					selectedValue={section}
					onSelect={showSection}
				/>
			</View>
			{section === 'posts' && (
				<PostsSection community={community} onShowTopics={showTopics} />
			)}
			{section === 'topics' && <TopicsSection communityId={communityId} />}
			{section === 'compare' && (
				<CompareSection communityId={communityId} onShowTopics={showTopics} />
			)}
			{section === 'requests' && <RequestsSection communityId={communityId} />}
		</Screen>
	);
}
