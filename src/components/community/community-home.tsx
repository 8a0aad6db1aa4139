import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Community } from '@/domain/community/community';
import type { CommunitySection } from '@/hooks/community/community-hrefs';
import { useActiveMembers, useConnectionStatus } from '@/hooks/community/use-community';
import { useFormatter } from '@/hooks/use-formatter';

import { CommunityMenu } from './community-menu';
import { describeConnection } from './community-text';
import { CompareSection } from './compare/compare-section';
import { PostsSection } from './posts/posts-section';
import { RequestsSection } from './requests/requests-section';
import { TopicsSection } from './topics/topics-section';

const SEGMENTS: readonly Segment<CommunitySection>[] = [
	{ value: 'posts', label: 'Posts' },
	{ value: 'topics', label: 'Topics' },
	{ value: 'compare', label: 'Compare' },
	{ value: 'requests', label: 'Requests' },
];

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
	const { id: communityId } = community;
	const section = SEGMENTS.find(({ value }) => value === sectionName)?.value ?? 'posts';
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const subtitle = describeConnection(
		useFormatter(),
		useConnectionStatus(communityId),
		useActiveMembers(communityId).length,
	);

	return (
		<Screen>
			<TopBar
				trailing={
					<>
						<IconButton
							icon={UsersRound}
							accessibilityLabel="Members"
							onPress={() =>
								router.push({
									pathname: '/community/members',
									params: { communityId },
								})
							}
						/>
						<IconButton
							icon={EllipsisVertical}
							accessibilityLabel="Community options"
							onPress={() => setIsMenuOpen(true)}
						/>
					</>
				}
			/>
			<View className="gap-3 px-4 pb-2">
				<View className="px-1">
					<Text role="heading" variant="title" numberOfLines={1}>
						{community.name}
					</Text>
					<Text variant="small" tone="muted" accessibilityLiveRegion="polite">
						{subtitle}
					</Text>
				</View>
				<SegmentedControl
					accessibilityLabel="Section"
					segments={SEGMENTS}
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
			<CommunityMenu
				community={community}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</Screen>
	);
}
