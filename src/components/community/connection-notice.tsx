import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useServices } from '@/hooks/use-app';

interface ConnectionNoticeProps {
	readonly communityId: string;
}

/** Says what a lost connection means, and offers a retry. Renders nothing otherwise. */
export function ConnectionNotice({ communityId }: ConnectionNoticeProps): ReactNode {
	const { communities } = useServices();
	const status = useConnectionStatus(communityId);

	if (status.state === 'refused') {
		return (
			<Notice icon={UserRoundX} isError>
				{`${status.reason} You can read what’s saved here until you leave.`}
			</Notice>
		);
	}
	if (status.state !== 'unreachable') return null;
	return (
		<View className="flex-row flex-wrap items-center gap-2 pb-1.5">
			<View className="min-w-40 flex-1">
				<Notice icon={CloudOff}>Anything you send waits on this phone.</Notice>
			</View>
			<Button
				variant="secondary"
				isCompact
				label="Try again"
				accessibilityLabel="Try again to connect"
				onPress={() => communities.reconnect()}
			/>
		</View>
	);
}
