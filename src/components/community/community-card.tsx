import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Community, listCommunityRows } from '@/domain/community/community';
import { getCommunityHref } from '@/hooks/community/community-hrefs';
import { useDataRequests } from '@/hooks/community/use-data-requests';
import { useUnreadReplies } from '@/hooks/community/use-unread-replies';
import { useFormatter } from '@/hooks/use-formatter';

import { ConnectionSummary } from './connection-summary';
import { describeNewReplyCount } from './count-text';
import { MemberAvatars } from './members/member-avatars';

interface CommunityCardProps {
	readonly community: Community;
}

export function CommunityCard({ community }: CommunityCardProps): ReactNode {
	const { t } = useLingui();
	const { id: communityId, name, description } = community;
	const formatter = useFormatter();
	const requestCount = useDataRequests(communityId).filter(
		({ state, isOwn }) => state === 'open' && !isOwn,
	).length;
	const count = formatter.formatNumber(requestCount);
	const replyCount = listCommunityRows(useUnreadReplies(), communityId).length;

	return (
		<ListGroup>
			<Touchable
				className="gap-2 py-4"
				onPress={() => router.push(getCommunityHref(communityId))}
			>
				<View className="flex-row items-center gap-2">
					<Text variant="title" className="flex-1 text-2xl leading-8">
						{name}
					</Text>
					<Icon icon={ChevronRight} size={18} tone="muted" />
				</View>
				{description !== '' && (
					<Text variant="smallNote" tone="muted" numberOfLines={2}>
						{description}
					</Text>
				)}
				<View className="flex-row items-center justify-between gap-1">
					<ConnectionSummary communityId={communityId} />
					<MemberAvatars communityId={communityId} />
				</View>
			</Touchable>
			{replyCount > 0 && (
				<ListRow
					icon={MessageCircle}
					title={describeNewReplyCount(formatter, replyCount)}
					onPress={() => router.push(getCommunityHref(communityId, 'posts'))}
				/>
			)}
			{requestCount > 0 && (
				<ListRow
					icon={Inbox}
					title={t`${plural(requestCount, {
						one: `${count} open request`,
						other: `${count} open requests`,
					})}`}
					onPress={() => router.push(getCommunityHref(communityId, 'requests'))}
				/>
			)}
		</ListGroup>
	);
}
