import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { DestinationAvatar } from '@/components/sharing/destination-avatar';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { getMembersHref } from '@/hooks/community/community-hrefs';
import { useCommunities } from '@/hooks/community/use-community';
import { usePeers } from '@/hooks/nearby/use-nearby';

import { Avatar } from './avatar';
import { openConversation } from './open-conversation';

interface NewMessageButtonProps {
	readonly variant: 'primary' | 'secondary';
}

/** Offers each paired person, and the member list of each community. */
export function NewMessageButton({ variant }: NewMessageButtonProps): ReactNode {
	const { t } = useLingui();
	const peers = usePeers();
	const communities = useCommunities();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function selectPeer(publicKey: string): void {
		setIsSheetOpen(false);
		openConversation({ kind: 'peer', publicKey });
	}

	function selectCommunity(communityId: string): void {
		setIsSheetOpen(false);
		router.push(getMembersHref(communityId));
	}

	return (
		<>
			<Button
				variant={variant}
				icon={Pencil}
				label={t`New message`}
				onPress={() => setIsSheetOpen(true)}
			/>
			<Sheet title={t`Write to`} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
				<SeparatedList>
					{peers.map(({ id, displayName }) => (
						<ListRow
							key={id}
							title={displayName}
							description={t`Nearby`}
							leading={<Avatar name={displayName} colorKey={id} />}
							onPress={() => selectPeer(id)}
						/>
					))}
					{communities.map(({ id: communityId, name }) => (
						<ListRow
							key={communityId}
							title={name}
							description={t`Pick a member`}
							leading={
								<DestinationAvatar
									destination={{ kind: 'community', communityId }}
									name={name}
								/>
							}
							onPress={() => selectCommunity(communityId)}
						/>
					))}
				</SeparatedList>
			</Sheet>
		</>
	);
}
