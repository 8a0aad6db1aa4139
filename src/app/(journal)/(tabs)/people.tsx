import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { CommunityList } from '@/components/community/community-list';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { ConversationList } from '@/components/messages/conversation-list';
import { NearbySection } from '@/components/nearby/nearby-section';
import { InvitationList } from '@/components/shared-topic/invitation-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useUnreadReplies } from '@/hooks/community/use-unread-replies';
import { useJournal } from '@/hooks/use-journal';
import { getUnreadCount } from '@/stores/selectors';

const sectionSchema = z.enum(['nearby', 'messages', 'communities']).catch('nearby');

export default function PeopleScreen(): ReactNode {
	const { t } = useLingui();
	const section = sectionSchema.parse(useLocalSearchParams().section);
	const hasUnreadMessages = useJournal(getUnreadCount) > 0;
	const hasUnreadReplies = useUnreadReplies().length > 0;
	return (
		<Screen>
			<ScrollBody>
				<View className="gap-1 pt-4">
					<PageTitle title={t`People`} />
					<SegmentedControl
						accessibilityLabel={t`Section`}
						segments={[
							{ value: 'nearby', label: t`Nearby` },
							{
								value: 'messages',
								label: t({ message: 'Messages', context: 'Section of People' }),
								hasUnread: hasUnreadMessages,
							},
							{
								value: 'communities',
								label: t`Communities`,
								hasUnread: hasUnreadReplies,
							},
						]}
						selectedValue={section}
						onSelect={(selectedSection) =>
							router.setParams({ section: selectedSection })
						}
					/>
				</View>
				<View className="grow gap-4">
					<InvitationList />
					{section === 'nearby' && <NearbySection />}
					{section === 'messages' && <ConversationList />}
					{section === 'communities' && <CommunityList />}
				</View>
			</ScrollBody>
		</Screen>
	);
}
