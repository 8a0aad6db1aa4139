import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import type { ConnectionStatus } from '@/domain/community/community';
import type { Formatter } from '@/domain/format/formatter';
import {
	useActiveMembers,
	useConnectionStatus,
	useDownloadProgress,
} from '@/hooks/community/use-community';
import { useFormatter } from '@/hooks/use-formatter';
import type { DownloadProgress } from '@/services/community/download-tracker';

import { describeMemberCount } from './count-text';

const STATE_LABELS: Readonly<Record<ConnectionStatus['state'], MessageDescriptor>> = {
	connecting: msg`Connecting…`,
	connected: msg`Connected`,
	unreachable: msg`Unreachable`,
	'write-failed': msg`Can’t save on this phone`,
	refused: msg`No longer a member`,
};

function describeDownload({ translate }: Formatter, { fraction }: DownloadProgress): string {
	if (fraction === undefined) return translate(msg`Receiving…`);
	const percentage = Math.floor(fraction * 100);
	return translate(msg`Receiving… ${percentage}%`);
}

interface ConnectionSummaryProps {
	readonly communityId: string;
}

/** Shows, for example, "Connected · 48 members". */
export function ConnectionSummary({ communityId }: ConnectionSummaryProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { state } = useConnectionStatus(communityId);
	const memberCount = useActiveMembers(communityId).length;
	const countText = describeMemberCount(formatter, memberCount);
	const hasCount = memberCount > 0 && state !== 'refused' && state !== 'write-failed';
	const download = useDownloadProgress(communityId);
	const stateLabel = t(STATE_LABELS[state]);
	const stateText = hasCount ? `${stateLabel} · ${countText}` : stateLabel;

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
				{download ? describeDownload(formatter, download) : stateText}
			</Text>
		</View>
	);
}
