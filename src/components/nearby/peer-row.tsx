import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/messages/avatar';
import { openConversation } from '@/components/messages/open-conversation';
import { describeLastSeen } from '@/components/sharing/sharing-text';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { Peer } from '@/domain/peer';
import { useIsPeerPresent } from '@/hooks/nearby/use-nearby';
import { useUnsentCounts } from '@/hooks/sharing/use-unsent-item';
import { useFormatter } from '@/hooks/use-formatter';

import { PeerMenu } from './peer-menu';

interface PeerRowProps {
	readonly peer: Peer;
	readonly currentTime: number;
}

export function PeerRow({ peer, currentTime }: PeerRowProps): ReactNode {
	const { t } = useLingui();
	const { id, displayName, lastSeenAt } = peer;
	const formatter = useFormatter();
	const isPresent = useIsPeerPresent(id);
	const { queuedCount, failedCount } = useUnsentCounts({ kind: 'peer', publicKey: id });
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	const presenceText = isPresent
		? t`Here now`
		: describeLastSeen(formatter, lastSeenAt, currentTime);
	const queuedCountText = formatter.formatNumber(queuedCount);
	const failedCountText = formatter.formatNumber(failedCount);
	const description = [
		presenceText,
		queuedCount > 0 &&
			t`${plural(queuedCount, {
				one: `${queuedCountText}\u00a0waiting to send`,
				other: `${queuedCountText}\u00a0waiting to send`,
			})}`,
		failedCount > 0 &&
			t`${plural(failedCount, {
				one: `${failedCountText}\u00a0not sent`,
				other: `${failedCountText}\u00a0not sent`,
			})}`,
	]
		.filter(Boolean)
		.join(' · ');

	return (
		<>
			<ListRow
				title={displayName}
				description={description}
				leading={<Avatar name={displayName} colorKey={id} isPresent={isPresent} />}
				onPress={() => setIsMenuOpen(true)}
				trailing={
					<IconButton
						icon={MessageCircle}
						accessibilityLabel={t`Message ${displayName}`}
						onPress={() => openConversation({ kind: 'peer', publicKey: id })}
					/>
				}
			/>
			<PeerMenu
				peer={peer}
				description={description}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</>
	);
}
