import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import type { ConnectionStatus } from '@/domain/community/community';
import {
	useActiveMembers,
	useConnectionStatus,
	useDownloadProgress,
} from '@/hooks/community/use-community';
import { useFormatter } from '@/hooks/use-formatter';
import type { DownloadProgress } from '@/services/community/download-tracker';

const STATE_LABELS: Readonly<Record<ConnectionStatus['state'], string>> = {
	connecting: 'Connecting…',
	connected: 'Connected',
	unreachable: 'Unreachable',
	'write-failed': 'Can’t save on this phone',
	refused: 'No longer a member',
};

function describeDownload({ fraction }: DownloadProgress): string {
	return fraction === undefined ? 'Receiving…' : `Receiving… ${Math.floor(fraction * 100)}%`;
}

interface ConnectionSummaryProps {
	readonly communityId: string;
}

/** Shows, for example, "Connected · 48 members". */
export function ConnectionSummary({ communityId }: ConnectionSummaryProps): ReactNode {
	const { state } = useConnectionStatus(communityId);
	const memberCount = useActiveMembers(communityId).length;
	const countText = useFormatter().formatCount(memberCount, 'member', 'members');
	const hasCount = memberCount > 0 && state !== 'refused' && state !== 'write-failed';
	const download = useDownloadProgress(communityId);
	const stateText = hasCount ? `${STATE_LABELS[state]} · ${countText}` : STATE_LABELS[state];

	return (
		<View className="shrink flex-row items-center gap-1.5">
			<View
				className={cn(
					'size-2 rounded-full',
					state === 'connected' ? 'bg-success' : 'border border-muted',
				)}
			/>
			<Text
				variant="small"
				tone="muted"
				maxFontSizeMultiplier={1.3}
				accessibilityLiveRegion={download ? 'none' : 'polite'}
				className="shrink"
			>
				{download ? describeDownload(download) : stateText}
			</Text>
		</View>
	);
}
