import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/messages/avatar';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { StateMessage } from '@/components/ui/state-message';
import type { Community } from '@/domain/community/community';
import { getCommunityHref } from '@/hooks/community/community-hrefs';
import { useActiveMembers, useConnectionStatus } from '@/hooks/community/use-community';
import { useDataRequests } from '@/hooks/community/use-data-requests';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { describeConnection } from './community-text';

interface CommunityListRowProps {
	readonly community: Community;
}

function CommunityListRow({ community: { id, name } }: CommunityListRowProps): ReactNode {
	const formatter = useFormatter();
	const connectionText = describeConnection(
		formatter,
		useConnectionStatus(id),
		useActiveMembers(id).length,
	);
	const requestCount = useDataRequests(id).filter(
		({ state, isOwn }) => state === 'open' && !isOwn,
	).length;
	const requestText = formatter.formatCount(requestCount, 'open request', 'open requests');
	return (
		<ListRow
			title={name}
			description={requestCount > 0 ? `${connectionText}\n${requestText}` : connectionText}
			leading={<Avatar name={name} colorKey={name} />}
			onPress={() => router.push(getCommunityHref(id))}
		/>
	);
}

function openJoinScreen(): void {
	router.push('/join');
}

/** The joined communities. Its parent is a padded scroll view. */
export function CommunityList(): ReactNode {
	const communities = [...useJournal((state) => state.communities).values()].sort(
		(left, right) => left.joinedAt - right.joinedAt,
	);

	if (communities.length === 0) {
		return (
			<StateMessage
				icon={Globe}
				title="No communities yet"
				description="Each community runs its own small service. Ask its organiser for an invitation."
			>
				<Button isCompact label="Join a community" onPress={openJoinScreen} />
			</StateMessage>
		);
	}
	return (
		<View className="gap-4">
			<ListGroup>
				{communities.map((community) => (
					<CommunityListRow key={community.id} community={community} />
				))}
			</ListGroup>
			<Button
				variant="secondary"
				icon={QrCode}
				label="Join a community"
				onPress={openJoinScreen}
			/>
		</View>
	);
}
