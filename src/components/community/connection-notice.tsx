import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { describeRefusal } from './describe-refusal';

interface ConnectionNoticeProps {
	readonly communityId: string;
}

/** Says what a lost connection means, and offers the next step. Renders nothing otherwise. */
export function ConnectionNotice({ communityId }: ConnectionNoticeProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { communities } = useServices();
	const status = useConnectionStatus(communityId);
	const isNarrowWindow = useIsNarrowWindow();

	if (status.state === 'refused') {
		const refusalSentence = describeRefusal(formatter, status);
		return (
			<Card className="my-1.5 gap-2 p-3">
				<Notice icon={UserRoundX} isError>
					{t`${refusalSentence} What’s saved here stays. To join again, ask for a new invitation.`}
				</Notice>
				<Button
					variant="secondary"
					isCompact
					label={t`Use an invitation`}
					onPress={() => router.push('/join')}
				/>
			</Card>
		);
	}
	const retryButton = (
		<Button
			variant="secondary"
			isCompact
			label={t`Try again`}
			accessibilityLabel={t`Try again to connect`}
			onPress={() => communities.reconnect()}
		/>
	);
	if (status.state === 'write-failed') {
		return (
			<Card className="my-1.5 gap-2 p-3">
				<Notice
					icon={HardDrive}
					isError
				>{t`New posts and messages wait with the community. The error log, under About, has the details.`}</Notice>
				{retryButton}
			</Card>
		);
	}
	if (status.state !== 'unreachable') return null;
	return (
		<Card className={cn('my-1.5 gap-2 p-3', !isNarrowWindow && 'flex-row items-center')}>
			<View className={cn(!isNarrowWindow && 'flex-1')}>
				<Notice icon={CloudOff}>{t`Anything you send waits on this phone.`}</Notice>
			</View>
			{retryButton}
		</Card>
	);
}
