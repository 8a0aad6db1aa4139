import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { Avatar } from '@/components/messages/avatar';
import { openConversation } from '@/components/messages/open-conversation';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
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
import { computeSafetyNumber } from '@tare/protocol/community/safety-number';

interface SafetyNumberProps {
	readonly ownKey: string;
	readonly memberKey: string;
}

function SafetyNumber({ ownKey, memberKey }: SafetyNumberProps): ReactNode {
	return (
		<Section
			title="Safety number"
			footnote="If their phone shows the same number, only the two of you can read your messages."
		>
			<Card className="flex-row flex-wrap gap-y-2 px-2 py-4">
				{computeSafetyNumber(ownKey, memberKey).map((digits, groupIndex) => (
					<Text
						key={groupIndex}
						variant="label"
						maxFontSizeMultiplier={1.3}
						className="w-1/4 text-center tabular-nums"
					>
						{digits}
					</Text>
				))}
			</Card>
		</Section>
	);
}

interface MemberProfileProps {
	readonly member: CommunityMember;
}

export function MemberProfile({ member }: MemberProfileProps): ReactNode {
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

	const unblockAction = useAsyncAction(() => unblockMember(services, id), 'Couldn’t unblock');
	const blockAction = useAsyncAction(async () => {
		const isConfirmed = await showDialog({
			title: `Block ${name}?`,
			description:
				'Their posts, replies and requests are hidden on this phone, and their messages are discarded. They aren’t told, and can still see your posts.',
			confirmLabel: 'Block',
			isDestructive: true,
		});
		if (isConfirmed) await blockMember(services, id);
	}, 'Couldn’t block');

	const footer = isOtherMember && isActive && !isBlocked && (
		<Button
			icon={MessageCircle}
			label="Message"
			onPress={() => openConversation({ kind: 'member', communityId, publicKey })}
		/>
	);
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={footer}>
				<PageTitle
					title={name}
					subtitle={`${isActive ? 'Member' : 'No longer a member'} of ${communityName}`}
					trailing={<Avatar name={name} colorKey={publicKey} />}
				/>
				{topics.length > 0 && (
					<Section title="Topics">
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
								title={isBlocked ? 'Unblock member' : 'Block member'}
								description={
									isBlocked ? 'You don’t see their posts or messages.' : undefined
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
