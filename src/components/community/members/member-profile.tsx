import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { Avatar } from '@/components/messages/avatar';
import { openConversation } from '@/components/messages/open-conversation';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CommunityMember } from '@/domain/community/member';
import { useCommunity } from '@/hooks/community/use-community';
import { useCommunityTopics } from '@/hooks/community/use-joined-topics';
import { useMemberNameLookup, useOwnKey } from '@/hooks/community/use-member-details';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { blockMember, unblockMember } from '@/services/community/membership-service';

import { SafetyNumber } from './safety-number';

interface MemberProfileProps {
	readonly member: CommunityMember;
}

export function MemberProfile({ member }: MemberProfileProps): ReactNode {
	const { t } = useLingui();
	const { id, communityId, publicKey, status, topicIds } = member;
	const services = useServices();
	const showDialog = useShowDialog();
	const ownKey = useOwnKey();
	const name = useMemberNameLookup(communityId)(publicKey);
	const communityName = useCommunity(communityId)?.name ?? '';
	const topics = useCommunityTopics(communityId).filter(({ recordId }) =>
		topicIds.includes(recordId),
	);
	const isBlocked = useJournal((state) => state.blockedMembers.has(id));
	const isOtherMember = ownKey !== undefined && publicKey !== ownKey;
	const isActive = status === 'active';

	const unblockAction = useAsyncAction(() => unblockMember(services, id), t`Couldn’t unblock`);
	const blockAction = useAsyncAction(
		async () => {
			const isConfirmed = await showDialog({
				title: t`Block ${name}?`,
				description: t`Their posts, replies and requests are hidden on this phone, and their messages are discarded. They aren’t told, and can still see your posts.`,
				confirmLabel: t`Block`,
				isDestructive: true,
			});
			if (isConfirmed) await blockMember(services, id);
		},
		t`Couldn’t block`,
	);

	const footer = isOtherMember && isActive && !isBlocked && (
		<Button
			icon={MessageCircle}
			label={t({ message: 'Message', context: 'Verb: write to this member' })}
			onPress={() => openConversation({ kind: 'member', communityId, publicKey })}
		/>
	);
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={footer}>
				<View className="items-center">
					<Avatar size="large" name={name} colorKey={publicKey} />
					<Text role="heading" variant="title" className="mt-3 text-center">
						{name}
					</Text>
					<Text variant="small" tone="muted" className="text-center">
						{isActive
							? t`Member of ${communityName}`
							: t`No longer a member of ${communityName}`}
					</Text>
				</View>
				{topics.length > 0 && (
					<Section title={t`Topics`}>
						<ListGroup>
							{topics.map(({ recordId, snapshot }) => (
								<ListRow
									key={recordId}
									leading={<TopicIcon topic={snapshot} />}
									title={snapshot.name}
								/>
							))}
						</ListGroup>
					</Section>
				)}
				{isOtherMember && (
					<>
						<SafetyNumber ownKey={ownKey} memberKey={publicKey} />
						<ListGroup>
							<ListRow
								icon={Ban}
								title={isBlocked ? t`Unblock member` : t`Block member`}
								description={
									isBlocked
										? t`You don’t see their posts or messages.`
										: undefined
								}
								isDestructive={!isBlocked}
								hasChevron={false}
								onPress={isBlocked ? unblockAction.run : blockAction.run}
							/>
						</ListGroup>
					</>
				)}
			</ScrollBody>
		</Screen>
	);
}
