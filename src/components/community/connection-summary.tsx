import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import type { ConnectionStatus } from '@/domain/community/community';
import { useActiveMembers, useConnectionStatus } from '@/hooks/community/use-community';
import { useFormatter } from '@/hooks/use-formatter';

const STATE_LABELS: Readonly<Record<ConnectionStatus['state'], string>> = {
	connecting: 'Connecting…',
	connected: 'Connected',
	unreachable: 'Unreachable',
	refused: 'No longer a member',
};

interface ConnectionSummaryProps {
	readonly communityId: string;
}

/** Shows, for example, "Connected · 48 members". */
export function ConnectionSummary({ communityId }: ConnectionSummaryProps): ReactNode {
	const { state } = useConnectionStatus(communityId);
	const memberCount = useActiveMembers(communityId).length;
	const countText = useFormatter().formatCount(memberCount, 'member', 'members');
	const hasCount = memberCount > 0 && state !== 'refused';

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
				accessibilityLiveRegion="polite"
				className="shrink"
			>
				{hasCount ? `${STATE_LABELS[state]} · ${countText}` : STATE_LABELS[state]}
			</Text>
		</View>
	);
}
