import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useCommunities } from '@/hooks/community/use-community';

import { CommunityCard } from './community-card';

function openJoinScreen(): void {
	router.push('/join');
}

/** The joined communities. Its parent is a padded scroll view. */
export function CommunityList(): ReactNode {
	const { t } = useLingui();
	const communities = useCommunities();

	if (communities.length === 0) {
		return (
			<StateMessage
				icon={Globe}
				title={t`No communities yet`}
				description={t`Each community runs its own small service. Ask its organiser for an invitation.`}
			>
				<Button isCompact label={t`Join a community`} onPress={openJoinScreen} />
			</StateMessage>
		);
	}
	return (
		<>
			{communities.map((community) => (
				<CommunityCard key={community.id} community={community} />
			))}
			<Button
				variant="secondary"
				icon={QrCode}
				label={t`Join a community`}
				onPress={openJoinScreen}
			/>
		</>
	);
}
