import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/messages/avatar';
import { openConversation } from '@/components/messages/open-conversation';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { Formatter } from '@/domain/format/formatter';
import type { Peer } from '@/domain/peer';
import { useIsPeerPresent, useQueuedItemCount } from '@/hooks/nearby/use-nearby';
import { useFormatter } from '@/hooks/use-formatter';

import { PeerMenu } from './peer-menu';

function describeLastSeen(formatter: Formatter, lastSeenAt: number, currentTime: number): string {
	const elapsedDayCount = differenceInCalendarDays(currentTime, lastSeenAt);
	if (elapsedDayCount === 0) return `Seen at ${formatter.formatTime(lastSeenAt)}`;
	if (elapsedDayCount === 1) return 'Seen yesterday';
	return `Seen ${formatter.formatRelativeDay(lastSeenAt, currentTime)}`;
}

interface PeerRowProps {
	readonly peer: Peer;
	readonly currentTime: number;
}

export function PeerRow({ peer, currentTime }: PeerRowProps): ReactNode {
	const { id, displayName, lastSeenAt } = peer;
	const formatter = useFormatter();
	const isPresent = useIsPeerPresent(id);
	const queuedItemCount = useQueuedItemCount(id);
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	const presenceText = isPresent
		? 'Here now'
		: describeLastSeen(formatter, lastSeenAt, currentTime);
	const description =
		queuedItemCount > 0
			? `${presenceText} · ${formatter.formatNumber(queuedItemCount)}\u00a0waiting to send`
			: presenceText;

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
						accessibilityLabel={`Message ${displayName}`}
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
